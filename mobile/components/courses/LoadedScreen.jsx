import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { describeError, EmptyState, Screen, WaitingScreen } from '../ui';

// Draws `as` with its `frame` and each query's data once all have some. Unless `readable`, it is for those who may change the course.
const LoadedScreen = ({ as: Content, frame, queries, readable }) => {
  const mayEdit = useCan('edit');
  const [isOpen, setOpen] = useState(false);
  const data = Object.fromEntries(Object.entries(queries).map(([name, query]) => [name, query.data]));
  const awaited = Object.values(queries).find((query) => query.data === undefined);
  const refusal = mayEdit ? data.course?.archivedAt && 'course_archived' : 'forbidden';

  if (awaited) return <WaitingScreen {...frame} query={awaited} />;
  // A form that is already open stays open, so that a pull never takes away what was typed.
  if (refusal && !readable && !isOpen) {
    return (
      <Screen {...frame}>
        <EmptyState icon="lock-closed-outline" title={describeError({ code: refusal })} />
      </Screen>
    );
  }

  if (!isOpen) setOpen(true);
  return <Content frame={frame} {...data} />;
};

export default LoadedScreen;
