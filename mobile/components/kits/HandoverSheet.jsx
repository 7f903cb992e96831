import { nthTimeAfter } from '../../../common/rules/outcomes.js';
import { useReference } from '../../hooks/useReference';
import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import { Button, useLanguage } from '../ui';
import { confirmRepeat } from './confirmRepeat';
import DeleteHandovers from './DeleteHandovers';
import HandoverFields, { useHandoverEditor } from './HandoverFields';

// Corrects or deletes one `handover`, among `all` those of a student.
const HandoverSheet = ({ student, handover, all, onClose }) => {
  const wording = useLanguage();
  const { t } = wording;
  const { nameOf } = useReference();
  const editor = useHandoverEditor({ draft: `handover:${handover.id}`, record: handover });

  const [submit, isSaving] = useSave(editor, async ({ id, changes, updatedAt }) => {
    const earlier = all.filter((other) => other.id !== id && other.itemId === changes.itemId);
    if (earlier.length > 0 && !(await confirmRepeat(nameOf(changes.itemId), [student.fullName], wording))) return;
    const count = changes.itemId && { nthTime: nthTimeAfter(earlier) };
    await announceSaved(save('updateHandover', { ...changes, ...count, id, updatedAt, seen: editor.shown }));
    onClose();
  });

  return (
    <EditorSheet
      editor={editor}
      title={t('history.entity.handovers')}
      isSaving={isSaving}
      onSubmit={submit}
      onClose={onClose}
      otherButton={
        <DeleteHandovers
          as={Button}
          variant="danger"
          label={t('actions.delete')}
          handovers={[editor.shown]}
          onDone={onClose}
        />
      }
    >
      <HandoverFields form={editor.form} />
    </EditorSheet>
  );
};

export default HandoverSheet;
