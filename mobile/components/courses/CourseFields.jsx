import { useWatch } from 'react-hook-form';
import { COURSE_KINDS } from '../../../common/rules/courses.js';
import { useEveryPage } from '../../hooks/useEveryPage';
import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import VillageField from '../places/VillageField';
import { ChoiceField, Columns, DateField, FormField, MultiSelectField, SelectField, useLanguage } from '../ui';
import SubjectsField from './SubjectsField';

/** Every active teacher, and then those of a course's `staff` who no longer are. */
const useTeacherOptions = (staff = []) => {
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

// The inputs of a course.
const CourseFields = ({ form, staff, autoFocus }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const { control, getValues, setValue } = form;
  const [specialtyId, startDate, leadTeacherId] = useWatch({
    control,
    name: ['specialtyId', 'startDate', 'leadTeacherId'],
  });
  const teachers = useTeacherOptions(staff);
  const kinds = COURSE_KINDS.map((value) => ({ value, label: t(`courseKind.${value}`), icon: null }));

  const field = (name, label, props) => (
    <FormField control={control} name={name} label={t(`field.${label}`)} {...props} />
  );

  const recheckEnd = () => form.getFieldState('endDate').invalid && form.trigger('endDate');
  const promote = (teacherId) =>
    setValue(
      'assistantIds',
      getValues('assistantIds').filter((id) => id !== teacherId),
      { shouldDirty: true },
    );

  return (
    <>
      {field('title', 'title', { autoFocus, autoComplete: 'off' })}
      {field('kind', 'kind', { as: ChoiceField, options: kinds })}
      <Columns
        start={field('specialtyId', 'specialty', {
          as: SelectField,
          options: referenceOptions(reference, reference.specialties),
          hint: reference.query.data?.specialties.length === 0 && t('courses.form.noSpecialties'),
        })}
        end={field('subjectIds', 'subjects', { as: SubjectsField, specialtyId })}
      />
      <Columns
        start={field('villageId', 'village', { as: VillageField, ownOnly: true })}
        end={field('capacity', 'capacity', { keypad: 'numeric', autoComplete: 'off' })}
      />
      <Columns
        start={field('startDate', 'startDate', { as: DateField, onChange: recheckEnd })}
        end={field('endDate', 'endDate', { as: DateField, min: startDate, openAt: startDate })}
      />
      {field('plannedSessions', 'plannedSessions', {
        optional: true,
        keypad: 'numeric',
        autoComplete: 'off',
        hint: t('courses.form.plannedHint'),
      })}
      {reference.projects.length > 0 &&
        field('projectId', 'project', {
          as: SelectField,
          optional: true,
          options: referenceOptions(reference, reference.projects),
        })}
      <Columns
        start={field('leadTeacherId', 'leadTeacher', {
          as: SelectField,
          optional: true,
          options: teachers,
          placeholder: t('courses.form.noLead'),
          hint: teachers.length === 0 && t('courses.form.noTeachers'),
          onChange: promote,
        })}
        end={field('assistantIds', 'assistants', {
          as: MultiSelectField,
          optional: true,
          options: teachers.filter(({ value }) => value !== leadTeacherId),
          emptyMessage: t('courses.form.noTeachers'),
        })}
      />
    </>
  );
};

export default CourseFields;
