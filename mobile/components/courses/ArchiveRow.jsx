import { send } from '../../stores/register';
import { ActionRow, Icon, useLanguage } from '../ui';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

// Archives a finished course. Until then it says when that will be possible.
const ArchiveRow = ({ course }) => {
  const { t, format } = useLanguage();
  const title = t('courses.archive.action');
  const [archive, isArchiving] = useConfirmedAction({
    question: {
      title: t('courses.archive.title'),
      message: t('courses.archive.message'),
      confirmLabel: title,
    },
    act: () => send('post', `/courses/${course.id}/archive`),
    done: t('courses.archive.done'),
  });

  if (course.status === 'finished')
    return <ActionRow icon="archive-outline" title={title} loading={isArchiving} onPress={archive} />;

  const note = t('courses.archive.tooEarly', { date: format.date(course.endDate) });
  return <ActionRow start={<Icon name="archive-outline" size={22} tone="pale" />} title={title} note={note} />;
};

export default ArchiveRow;
