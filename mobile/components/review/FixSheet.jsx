import { useEffect } from 'react';
import { showFaults } from '../../hooks/useSubmit';
import { decide } from '../../stores/reviewStore';
import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import StudentFields from '../students/StudentFields';
import { useStudentEditor } from '../students/useStudentEditor';
import { Notice, notify, useAction } from '../ui';
import { describeObjection } from './explainCase';

const FORMS = {
  students: {
    useRecordEditor: useStudentEditor,
    Fields: ({ editor, onSame }) => <StudentFields form={editor.form} studentId={editor.id} onPickMatch={onSame} />,
  },
};

export const hasFixSheet = ({ table }) => table in FORMS;

// A record's form, opened on a held write with the server's objection on its field. Saving takes the `decision`.
const FixSheet = ({ reviewCase, decision, title, onClose }) => {
  const { table, values, decisions } = reviewCase;
  const { refusal } = reviewCase.cause;
  const { useRecordEditor, Fields } = FORMS[table];
  const editor = useRecordEditor({ draft: `review:${values.id}`, record: values });
  const { form } = editor;

  const finish = async (name, choice) => {
    await decide(name, reviewCase, choice).catch((error) => {
      if (!error.held) throw error;
      notify.failure(error);
    });
    onClose();
  };
  const [submit, busy] = useSave(editor, ({ changes }) => finish(decision, changes));
  const [join] = useAction((existing) => finish('sameRecord', existing));

  useEffect(() => {
    showFaults(form, refusal.fieldCodes);
  }, [form, refusal.fieldCodes]);

  return (
    <EditorSheet tall title={title} editor={editor} isSaving={busy} onSubmit={submit} onClose={onClose}>
      {refusal.fieldCodes && <Notice tone="warning" message={describeObjection(refusal)} />}
      <Fields editor={editor} onSame={decisions.includes('sameRecord') ? join : undefined} />
    </EditorSheet>
  );
};

export default FixSheet;
