import { useCallback, useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { read, refresh, save } from '../../stores/register';
import { notify, useAction, useLanguage, useLeaveGuard } from '../ui';
import { faultyFields, recordsOf, withNewerScores, withScore } from './scoreEdits';

/** The unsaved scores of a course. `onFault(index, field)` gets the first cell that stops a save. */
export const useScoreEdits = (courseId, roll, { onFault, onSaved }) => {
  const { t } = useLanguage();
  const [edits, setEdits] = useState({});
  const [isRestored, setRestored] = useState(false);
  const records = recordsOf(edits, roll);
  const isDirty = records.length > 0;
  const leave = useLeaveGuard(isDirty);

  const openOn = (draft) => {
    setEdits(draft ?? {});
    setRestored(Boolean(draft));
  };
  useDraft(`scores:${courseId}`, { value: edits, isDirty, onRestore: openOn });

  const showNewerScores = async (rows) => {
    await refresh();
    const { items } = await read('/courses/:id/results', { id: courseId });
    const stale = items.filter((item) => rows.some((row) => row.studentId === item.studentId));
    setEdits((current) => withNewerScores(current, stale));
  };

  const [submit, isSaving] = useAction(async () => {
    const faults = roll.map(({ studentId }) => faultyFields(edits[studentId])[0]);
    if (faults.some(Boolean)) return onFault(faults.findIndex(Boolean), faults.find(Boolean));
    try {
      const { queued } = isDirty && (await save('saveScores', { courseId, records }));
      notify.success(t(queued ? 'forms.savedOnDevice' : 'shell.saved'));
    } catch (refusal) {
      if (refusal.rows) await showNewerScores(refusal.rows.filter(({ code }) => code === 'updated_elsewhere'));
      throw refusal;
    }
    leave(onSaved);
  });

  const type = useCallback((...cell) => setEdits((current) => withScore(current, ...cell)), []);

  return { edits, type, save: submit, isSaving, isRestored, startOver: () => openOn(null) };
};
