import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import StudentFields from '../students/StudentFields';
import { fieldSearchedBy, saveStudent, useStudentEditor } from '../students/useStudentEditor';
import { useLanguage } from '../ui';

// Registers someone whom a `search` for a course's students didn't find. `onPick` gets them, or the record that they had.
const NewCandidateSheet = ({ course: { id, villageId, specialtyId }, search = '', onPick, onClose }) => {
  const { t } = useLanguage();
  const start = { villageId, specialtyId, [fieldSearchedBy(search)]: search };
  const editor = useStudentEditor({ draft: `candidate:${id}`, start });
  const [submit, isSaving] = useSave(editor, async (edit) => {
    await saveStudent(edit);
    onPick({ ...edit.values, id: edit.id });
  });

  return (
    <EditorSheet
      tall
      width={640}
      editor={editor}
      title={t('students.newTitle')}
      isSaving={isSaving}
      onSubmit={submit}
      onClose={onClose}
    >
      <StudentFields form={editor.form} autoFocus studentId={editor.id} onPickMatch={onPick} />
    </EditorSheet>
  );
};

export default NewCandidateSheet;
