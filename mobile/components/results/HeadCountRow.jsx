import { useState } from 'react';
import { ActionRow, useLanguage } from '../ui';
import HeadCountSheet, { HEAD_COUNT_FIELDS } from './HeadCountSheet';

// An awareness course's crowd, and the way to record it.
const HeadCountRow = ({ course, mayChange }) => {
  const { t, format } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const counts = HEAD_COUNT_FIELDS.filter((field) => course[field] !== null).map((field) =>
    t(`headCount.counted.${field}`, { count: course[field], number: format.number(course[field]) }),
  );
  return (
    <>
      <ActionRow
        icon="people-outline"
        title={t('headCount.title')}
        note={format.parts(...counts) || t('headCount.none')}
        onPress={mayChange ? () => setOpen(true) : undefined}
      />
      {isOpen && <HeadCountSheet course={course} onClose={() => setOpen(false)} />}
    </>
  );
};

export default HeadCountRow;
