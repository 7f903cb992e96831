import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { memoBesides, NamedPill, Sheet, useLanguage } from '../ui';
import CourseOptions from './CourseOptions';

// The filter by course.
const CourseFilter = ({ value, onChange }) => {
  const { t } = useLanguage();
  const { nameOf } = useReference();
  const { data: course } = useRead('/courses/:id', { id: value }, { enabled: Boolean(value) });
  const [isOpen, setOpen] = useState(false);

  const pick = (id) => {
    setOpen(false);
    onChange(id);
  };

  return (
    <>
      <NamedPill
        label={t('field.course')}
        name={course?.title}
        value={value}
        onChange={onChange}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('field.course')} scroll={false} tall onClose={() => setOpen(false)}>
        <CourseOptions value={value} detailOf={(found) => nameOf(found.villageId)} onPick={pick} />
      </Sheet>
    </>
  );
};

export default memoBesides('onChange', CourseFilter);
