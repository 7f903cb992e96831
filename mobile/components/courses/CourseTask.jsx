import { useCan } from '../../hooks/useCan';
import { ScreenGate } from '../ui';

// Draws `as` with its `frame` and each query's data. Unless `readable`, it is for those who may change the course.
const CourseTask = ({ as: Content, frame, queries, readable }) => {
  const refusal = useCan('edit') ? queries.course?.data?.archivedAt && 'course_archived' : 'forbidden';
  return (
    <ScreenGate staysOpen frame={frame} queries={queries} refusal={!readable && refusal}>
      {(data) => <Content frame={frame} {...data} />}
    </ScreenGate>
  );
};

export default CourseTask;
