import { useEffect } from 'react';
import { showFaults } from '../../hooks/useSubmit';
import { decide } from '../../stores/reviewStore';
import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import { Notice, notify, useAction } from '../ui';
import { describeObjection } from './explainCase';
import { fixFormOf } from './fixForms';

// A record's form, opened on a held write with the server's objection on its field. Saving takes the `decision`.
const FixSheet = ({ reviewCase, decision, title, onClose }) => {
  const { values, decisions } = reviewCase;
  const { refusal } = reviewCase.cause;
  const { useRecordEditor, Fields } = fixFormOf(reviewCase);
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
      <Fields form={form} id={editor.id} onSame={decisions.includes('sameRecord') ? join : undefined} />
    </EditorSheet>
  );
};

export default FixSheet;
