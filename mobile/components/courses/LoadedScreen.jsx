import { useCan } from '../../hooks/useCan';
import { ScreenLoader } from '../ui';

// Draws `as` with its `frame` and each query's data. Unless `readable`, it is for those who may change the course.
const LoadedScreen = ({ as: Content, frame, queries, readable }) => {
  const refusal = useCan('edit') ? queries.course?.data?.archivedAt && 'course_archived' : 'forbidden';
  return (
    <ScreenLoader staysOpen frame={frame} queries={queries} refusal={!readable && refusal}>
      {(data) => <Content frame={frame} {...data} />}
    </ScreenLoader>
  );
};

export default LoadedScreen;
