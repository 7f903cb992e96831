import { useState } from 'react';
import { ActionRow, useLanguage } from '../ui';
import { describeCrowd } from './describeCrowd';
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
        note={describeCrowd(course, { t, format }) || t('headCount.none')}
        onPress={mayChange ? () => setOpen(true) : undefined}
      />
      {isOpen && <HeadCountSheet course={course} onClose={() => setOpen(false)} />}
    </>
  );
};

export default HeadCountRow;
