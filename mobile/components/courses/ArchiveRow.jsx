import { send } from '../../stores/register';
import { ActionRow, useLanguage } from '../ui';
import { useConfirmedAction } from './useConfirmedAction';

// Archives a finished course. Until then it says when that will be possible.
const ArchiveRow = ({ course }) => {
  const { t, format } = useLanguage();
  const isTooEarly = course.status !== 'finished';
  const [archive, isArchiving] = useConfirmedAction({
    question: {
      title: t('courses.archive.title'),
      message: t('courses.archive.message'),
      confirmLabel: t('courses.archive.action'),
    },
    act: () => send('post', `/courses/${course.id}/archive`),
    done: t('courses.archive.done'),
  });

  return (
    <ActionRow
      icon="archive-outline"
      title={t('courses.archive.action')}
      note={isTooEarly && t('courses.archive.tooEarly', { date: format.date(course.endDate) })}
      disabled={isTooEarly}
      loading={isArchiving}
      onPress={archive}
    />
  );
};

export default ArchiveRow;
