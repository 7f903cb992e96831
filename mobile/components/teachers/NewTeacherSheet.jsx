import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import { useLanguage } from '../ui';
import TeacherFields, { useTeacherEditor } from './TeacherFields';
import { saveTeacher } from './TeacherForm';

// Adds a teacher whom a picker lacks, from the values in `start`, and gives their id to `onPick`.
const NewTeacherSheet = ({ start, onPick, onClose }) => {
  const { t } = useLanguage();
  const editor = useTeacherEditor({ draft: 'teacher:new', start });
  const [submit, isSaving] = useSave(editor, async (edit) => {
    await saveTeacher(edit);
    onPick(edit.id);
  });

  return (
    <EditorSheet
      tall
      editor={editor}
      title={t('teachers.newTitle')}
      isSaving={isSaving}
      onSubmit={submit}
      onClose={onClose}
    >
      <TeacherFields form={editor.form} autoFocus />
    </EditorSheet>
  );
};

export default NewTeacherSheet;
