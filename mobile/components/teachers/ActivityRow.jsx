import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import { ActionRow, Rows, useAction, useLanguage } from '../ui';

// Takes a teacher out of the course form's pickers, or brings them back. Their history stays either way.
const ActivityRow = ({ teacher }) => {
  const { id, updatedAt, active, gender } = teacher;
  const { t } = useLanguage();
  const [toggle, busy] = useAction(() =>
    announceSaved(save('updateTeacher', { id, active: !active, updatedAt, seen: teacher })),
  );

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
