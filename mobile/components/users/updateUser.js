import { queryClient } from '../../stores/queryClient';
import { send } from '../../stores/register';
import { setUser, useSession } from '../../stores/sessionStore';

/** After a conflict the screen shows the server's copy, so that a second try can succeed. */
export const updateUser = async ({ id, updatedAt }, changes) => {
  try {
    const user = await send('put', `/users/${id}`, { ...changes, updatedAt });
    if (id === useSession.getState().user?.id) await setUser(user);
  } catch (refusal) {
    if (refusal.current) queryClient.setQueryData(['/users/:id', { id }], refusal.current);
    throw refusal;
  }
};
