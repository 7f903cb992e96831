import { useEveryPage } from '../../hooks/useEveryPage';
import { useLanguage } from '../ui';

/** Every active teacher, and then those of a course's `staff` who no longer are. */
export const useTeacherOptions = (staff = []) => {
  const { t } = useLanguage();
  const { records, total } = useEveryPage('/teachers', { active: true });
  const unlisted = staff.filter(({ teacherId }) => !records.some(({ id }) => id === teacherId));
  return [
    ...records.map(({ id, name }) => ({ value: id, label: name })),
    ...unlisted.map(({ teacherId, name, gender }) => ({
      value: teacherId,
      label: records.length === total ? t(`courses.form.inactive.${gender}`, { name }) : name,
    })),
  ];
};
