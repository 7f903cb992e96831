import { useState } from 'react';
import { send } from '../../stores/register';
import { ActionRow, confirm, notify, Rows, useAction, useLanguage } from '../ui';
import TemporaryPasswordSheet from './TemporaryPasswordSheet';
import { updateUser } from './updateUser';

// What an administrator can do to someone else's account.
const UserActions = ({ user, onDeleted }) => {
  const { t } = useLanguage();
  const [isSettingPassword, setSettingPassword] = useState(false);

  const agreesTo = (action) =>
    confirm({
      title: t(`users.${action}Title`, { name: user.name }),
      message: t(`users.${action}Message`),
      confirmLabel: t(`users.${action}`),
      danger: true,
    });

  const [toggleActive, isToggling] = useAction(async () => {
    if (user.active && !(await agreesTo('deactivate'))) return;
    await updateUser(user, { active: !user.active });
    notify.success(t('shell.saved'));
  });

  const [remove, isRemoving] = useAction(async () => {
    if (!(await agreesTo('delete'))) return;
    await send('delete', `/users/${user.id}`);
    notify.success(t('users.deleted'));
    onDeleted();
  });

  return (
    <>
      <Rows>
        {user.active && (
          <ActionRow icon="key-outline" title={t('users.setTemporary')} onPress={() => setSettingPassword(true)} />
        )}
        <ActionRow
          icon={user.active ? 'pause-circle-outline' : 'checkmark-circle-outline'}
          title={t(user.active ? 'users.deactivate' : 'users.reactivate')}
          loading={isToggling}
          onPress={toggleActive}
        />
        <ActionRow danger icon="trash-outline" title={t('users.delete')} loading={isRemoving} onPress={remove} />
      </Rows>
      {isSettingPassword && <TemporaryPasswordSheet user={user} onClose={() => setSettingPassword(false)} />}
    </>
  );
};

export default UserActions;
