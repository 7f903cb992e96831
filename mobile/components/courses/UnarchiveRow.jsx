import { send } from '../../stores/register';
import { ActionRow, notify, useAction, useLanguage } from '../ui';

// Returns an archived course to finished.
const UnarchiveRow = ({ course }) => {
  const { t } = useLanguage();
  const [unarchive, isBusy] = useAction(async () => {
    await send('post', `/courses/${course.id}/unarchive`);
    notify.success(t('courses.archive.undone'));
  });
  return <ActionRow icon="arrow-undo-outline" title={t('courses.archive.undo')} loading={isBusy} onPress={unarchive} />;
};

export default UnarchiveRow;
