import { userCan } from '../../common/rules/permissions.js';
import { useSession } from '../stores/sessionStore';

/** Whether the user may `read` about people, `edit` or `administer`. */
export const useCan = (permission) => useSession(({ user }) => userCan(user, permission));
