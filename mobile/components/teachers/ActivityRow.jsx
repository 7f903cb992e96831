import { send } from '../../stores/register';
import { ActionRow, notify, Rows, useAction, useLanguage } from '../ui';

// Takes a teacher out of the course form's pickers, or brings them back. Their history stays either way.
const ActivityRow = ({ teacher: { id, updatedAt, active, gender } }) => {
  const { t } = useLanguage();
  const [toggle, busy] = useAction(async () => {
    await send('put', `/teachers/${id}`, { active: !active, updatedAt });
    notify.success(t('shell.saved'));
  });

  return (
    <Rows>
      <ActionRow
        icon={active ? 'pause-circle-outline' : 'refresh-circle-outline'}
        title={t(active ? `teachers.deactivate.${gender}` : 'teachers.reactivate')}
        note={t(active ? 'teachers.deactivateHint' : 'teachers.reactivateHint')}
        loading={busy}
        onPress={toggle}
      />
    </Rows>
  );
};

export default ActivityRow;
