import { useState } from 'react';
import { ActionRow, Button, useLanguage } from '../ui';
import { describeWrite } from './describeWrite';

const MORE = 50;

// Queued writes, a row each. Weeks of work can be hundreds, so they come a few at a time.
const WriteRows = ({ writes, atFirst }) => {
  const language = useLanguage();
  const [limit, setLimit] = useState(atFirst);

  return (
    <>
      {writes.slice(0, limit).map((write) => (
        <ActionRow key={write.id} {...describeWrite(write, language)} />
      ))}
      {writes.length > limit && (
        <Button
          variant="text"
          label={language.t('sync.showMore', { number: writes.length - limit })}
          onPress={() => setLimit(limit + MORE)}
        />
      )}
    </>
  );
};

export default WriteRows;
