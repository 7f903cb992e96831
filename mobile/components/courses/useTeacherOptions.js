import { useEffect } from 'react';
import { MAX_PAGE_SIZE } from '../../../common/rules/filters.js';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useLanguage } from '../ui';

/** Every active teacher, and then those of a course's `staff` who no longer are. */
export const useTeacherOptions = (staff = []) => {
  const { t } = useLanguage();
  const { query, records, total } = usePagedRead('/teachers', { active: true, pageSize: MAX_PAGE_SIZE });
  const { hasNextPage, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage) fetchNextPage();
  }, [hasNextPage, fetchNextPage, records]);

  const unlisted = staff.filter(({ teacherId }) => !records.some(({ id }) => id === teacherId));
  return [
    ...records.map(({ id, name }) => ({ value: id, label: name })),
    ...unlisted.map(({ teacherId, name, gender }) => ({
      value: teacherId,
      label: records.length === total ? t(`courses.form.inactive.${gender}`, { name }) : name,
    })),
  ];
};
