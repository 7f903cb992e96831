import { useState } from 'react';
import { ActionRow, useLanguage } from '../ui';
import { describeHeadCount } from './headCount';
import HeadCountSheet from './HeadCountSheet';

// An awareness course's crowd, and the way to record it.
const HeadCountRow = ({ course, mayChange }) => {
  const { t, format } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon="people-outline"
        title={t('headCount.title')}
        note={describeHeadCount(t, format, course)}
        onPress={mayChange ? () => setOpen(true) : undefined}
      />
      {isOpen && <HeadCountSheet course={course} onClose={() => setOpen(false)} />}
    </>
  );
};

export default HeadCountRow;
