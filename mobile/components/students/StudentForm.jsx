import { router } from 'expo-router';
import { useState } from 'react';
import EditorForm from '../forms/EditorForm';
import { useSave } from '../forms/useSave';
import { Button, notify, Screen, useLanguage, useLeaveGuard } from '../ui';
import MissingLists from './MissingLists';
import SaveButtons from './SaveButtons';
import StudentFields from './StudentFields';
import { keptForNext, saveStudent, useStudentEditor } from './useStudentEditor';

// The screen that edits `student`, or without one, registers people one after another.
const StudentForm = ({ student }) => {
  const { t } = useLanguage();
  const editor = useStudentEditor({ draft: `student:${student?.id ?? 'new'}`, record: student });
  const { id } = editor;
  const leave = useLeaveGuard(editor.isDirty);
  const [isSeries, setSeries] = useState(false);

  const [submit, busy] = useSave(editor, async (edit, addsAnother) => {
    const { fullName, gender } = edit.values;
    const goesOn = addsAnother || edit.hasNext;
    if (goesOn) edit.startNext(keptForNext(edit.values));
    try {
      const { queued } = await saveStudent(edit);
      const saved = student ? 'shell.saved' : `students.registered.${gender}`;
      notify.success(t(queued ? 'students.savedOnDevice' : saved, { name: fullName }));
      if (!goesOn) leave(() => router[student ? 'dismissTo' : 'replace'](`/students/${id}`));
    } catch (error) {
      if (!error.held) throw error;
      notify.failure(error);
      if (!goesOn) leave(() => router.replace('/review'));
    }
  });

  const finish = (addsAnother = isSeries) => {
    setSeries(addsAnother);
    submit(addsAnother);
  };

  return (
    <Screen
      title={t(student ? 'students.editTitle' : 'students.newTitle')}
      back={student ? `/students/${id}` : '/students'}
      width="form"
      footer={
        student ? (
          <Button label={t('actions.save')} loading={busy} onPress={finish} />
        ) : (
          <SaveButtons isSeries={isSeries} busy={busy} onSave={finish} />
        )
      }
    >
      <MissingLists />
      <EditorForm editor={editor} onSubmit={finish}>
        <StudentFields form={editor.form} autoFocus={!student} studentId={id} />
      </EditorForm>
    </Screen>
  );
};

export default StudentForm;
