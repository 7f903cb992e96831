import { hasCrowd } from '../../../common/rules/courses.js';
import { useRead } from '../../hooks/useRead';
import { save } from '../../stores/register';
import { describeImpact } from '../records/describeImpact';
import { describeCrowd } from '../results/describeCrowd';
import { ActionRow, useLanguage } from '../ui';
import { goBack } from '../ui/screen/goBack';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

// Deletes a course, after listing what goes with it.
const DeleteCourseRow = ({ course }) => {
  const { t, format } = useLanguage();
  const attachments = useRead('/courses/:id/attachments', { id: course.id }).data?.total;
  const losses = Object.entries({
    enrollments: course.enrolledCount,
    sessions: course.sessionCount,
    evaluations: course.staff.filter((member) => member.evaluation).length,
    attachments,
  })
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `• ${t(`courses.remove.${what}`, { count })}`);
  if (hasCrowd(course)) losses.push(`• ${t('courses.remove.crowd', { crowd: describeCrowd(course, { t, format }) })}`);
  const along = losses.length > 0 ? [t('courses.remove.along'), ...losses, ''] : [];

  const [remove, isRemoving] = useConfirmedAction({
    question: {
      title: t('courses.remove.title', { title: course.title }),
      message: [...along, t('courses.remove.message')].join('\n'),
      confirmLabel: t('actions.delete'),
      danger: true,
    },
    warn: () => losses.length > 0 && describeImpact(t, { courseId: course.id }),
    act: async () => {
      await save('deleteCourse', { id: course.id, updatedAt: course.updatedAt, seen: course });
      goBack('/courses');
    },
    done: t('courses.remove.done'),
  });

  return (
    <ActionRow danger icon="trash-outline" title={t('courses.remove.action')} loading={isRemoving} onPress={remove} />
  );
};

export default DeleteCourseRow;
