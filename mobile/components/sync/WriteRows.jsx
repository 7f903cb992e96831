import { useShowMore } from '../records/useShowMore';
import WriteRow from './WriteRow';

// Queued writes, a row each. Weeks of work can be hundreds, so they come a few at a time.
const WriteRows = ({ writes, atFirst }) => {
  const [shown, showMore] = useShowMore(writes, atFirst);

  return (
    <>
      {shown.map((write) => (
        <WriteRow key={write.id} write={write} />
      ))}
      {showMore}
    </>
  );
};

export default WriteRows;
