import { router } from 'expo-router';
import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorForm from '../forms/EditorForm';
import { recordSaver } from '../forms/recordSaver';
import { useSave } from '../forms/useSave';
import { Button, Screen, useLanguage, useLeaveGuard } from '../ui';
import TeacherFields, { useTeacherEditor } from './TeacherFields';

export const saveTeacher = recordSaver('/teachers/:id', {
  create: (teacher) => save('createTeacher', teacher),
  update: (changes, seen) => save('updateTeacher', { ...changes, seen }),
});

// The screen that edits `teacher`, or without one, adds a teacher.
const TeacherForm = ({ teacher }) => {
  const { t } = useLanguage();
  const editor = useTeacherEditor({ draft: `teacher:${teacher?.id ?? 'new'}`, record: teacher });
  const leave = useLeaveGuard(editor.isDirty);
  const { id, form } = editor;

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
        <TeacherFields form={form} autoFocus={!teacher} />
      </EditorForm>
    </Screen>
  );
};

export default TeacherForm;
