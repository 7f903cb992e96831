import { teacherSchema } from '../../../common/rules/teachers.js';
import { useReference } from '../../hooks/useReference';
import { useEditor } from '../forms/useEditor';
import { referenceOptions } from '../places/referenceOptions';
import { genderOptions } from '../students/genderOptions';
import { ChoiceField, Columns, FormField, MultiSelectField, useLanguage } from '../ui';
import { roleOptions } from './roleOptions';

const toInputs = (teacher) => ({
  name: teacher.name ?? '',
  gender: teacher.gender ?? null,
  role: teacher.role ?? 'teacher',
  phone: teacher.phone ?? '',
  specialtyIds: teacher.specialtyIds ?? [],
  qualifications: teacher.qualifications?.join('\n') ?? '',
});

// Without `active`, whose default would bring an inactive teacher back at each edit.
const schema = teacherSchema.omit(['active']);

export const useTeacherEditor = (options) => useEditor({ ...options, table: 'teachers', schema, toInputs });

// The inputs of a `useTeacherEditor`, to go in a Form.
const TeacherFields = ({ form: { control }, autoFocus }) => {
  const { t } = useLanguage();
  const reference = useReference();

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('field.fullName')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <Columns
        start={
          <FormField
            control={control}
            name="gender"
            as={ChoiceField}
            label={t('field.gender')}
            options={genderOptions(t)}
          />
        }
        end={
          <FormField control={control} name="role" as={ChoiceField} label={t('field.role')} options={roleOptions(t)} />
        }
      />
      <FormField control={control} name="phone" label={t('field.phone')} optional keypad="tel" autoComplete="off" />
      <FormField
        control={control}
        name="specialtyIds"
        as={MultiSelectField}
        label={t('field.specialties')}
        optional
        options={referenceOptions(reference, reference.specialties)}
      />
      <FormField
        control={control}
        name="qualifications"
        label={t('field.qualifications')}
        hint={t('teachers.qualificationsHint')}
        optional
        multiline
      />
    </>
  );
};

export default TeacherFields;
