import { useCan } from '../../hooks/useCan';
import { ScreenGate } from '../ui';

// Draws `as` with its `frame` and each query's data. Unless `readable`, it is for those who may change the course.
// One that `needsRoll` is not for an imported summary.
const CourseTask = ({ as: Content, frame, queries, readable, needsRoll }) => {
  const course = queries.course?.data;
  const refusal = useCan('edit') ? course?.archivedAt && 'course_archived' : 'forbidden';
  const hasNoRoll = needsRoll && Boolean(course?.importedSessions) && 'course_imported';
  return (
    <ScreenGate staysOpen frame={frame} queries={queries} refusal={hasNoRoll || (!readable && refusal)}>
      {(data) => <Content frame={frame} {...data} />}
    </ScreenGate>
  );
};

export default CourseTask;
