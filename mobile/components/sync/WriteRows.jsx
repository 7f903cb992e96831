import { useShowMore } from '../records/useShowMore';
import { ActionRow, useLanguage } from '../ui';
import { describeWrite } from './describeWrite';

// Queued writes, a row each. Weeks of work can be hundreds, so they come a few at a time.
const WriteRows = ({ writes, atFirst }) => {
  const wording = useLanguage();
  const [shown, showMore] = useShowMore(writes, atFirst);

  return (
    <>
      {shown.map((write) => (
        <ActionRow key={write.id} {...describeWrite(write, wording)} />
      ))}
      {showMore}
    </>
  );
};

export default WriteRows;
