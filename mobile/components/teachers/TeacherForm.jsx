import { router } from 'expo-router';
import { teacherSchema } from '../../../common/rules/teachers.js';
import { useReference } from '../../hooks/useReference';
import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorForm from '../forms/EditorForm';
import { recordSaver } from '../forms/recordSaver';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { referenceOptions } from '../places/referenceOptions';
import { genderOptions } from '../students/genderOptions';
import { Button, ChoiceField, Columns, FormField, MultiSelectField, Screen, useLanguage, useLeaveGuard } from '../ui';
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

const saveTeacher = recordSaver('/teachers/:id', {
  create: (teacher) => save('createTeacher', teacher),
  update: (changes, seen) => save('updateTeacher', { ...changes, seen }),
});

// The screen that edits `teacher`, or without one, adds a teacher.
const TeacherForm = ({ teacher }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const draft = `teacher:${teacher?.id ?? 'new'}`;
  const editor = useEditor({ draft, table: 'teachers', record: teacher, schema, toInputs });
  const leave = useLeaveGuard(editor.isDirty);
  const { id, form } = editor;
  const { control } = form;

  const [submit, busy] = useSave(editor, async (edit) => {
    const saving = saveTeacher({ ...edit, seen: editor.shown });
    if (!(await announceSaved(saving))) return leave(() => router.replace('/review'));
    leave(() => router[teacher ? 'dismissTo' : 'replace'](`/teachers/${id}`));
  });

  return (
    <Screen
      title={t(teacher ? 'teachers.editTitle' : 'teachers.newTitle')}
      back={teacher ? `/teachers/${id}` : '/teachers'}
      width="form"
      footer={<Button label={t('actions.save')} loading={busy} onPress={submit} />}
    >
      <EditorForm editor={editor} onSubmit={submit}>
        <FormField
          control={control}
          name="name"
          label={t('field.fullName')}
          autoFocus={!teacher}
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
            <FormField
              control={control}
              name="role"
              as={ChoiceField}
              label={t('field.role')}
              options={roleOptions(t)}
            />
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
      </EditorForm>
    </Screen>
  );
};

export default TeacherForm;
