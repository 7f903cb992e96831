import { useEffect, useRef, useState } from 'react';
import { RECORDS } from '../../../common/records/index.js';
import { useSubmit } from '../../hooks/useSubmit';
import { newId } from '../../services/ids';
import { changedNames, changesIn, pick } from './inputs';

/**
 * Gives `[submit, busy]` for a `useEditor`. `onSave(edit, …submit's arguments)` does the saving, from the edit's:
 * - `id`, and the checked `values` of the whole form
 * - `changes`: only those that the user changed, and `seen` and `updatedAt`: the record that they were shown
 * - `startNext(start)`: empties the form for another record. Called before saving, it lets the user type on meanwhile.
 *   If the save is then refused, the first record comes back, and the next waits behind it, as `hasNext` tells.
 * - `goOnFrom(saved)`: for a form that stays open
 */
export const useSave = (editor, onSave) => {
  const { form, id, shown, table } = editor;
  const waiting = useRef(null);
  const savingId = useRef(null);
  const [askedWith, setAskedWith] = useState(null);

  const [save, busy] = useSubmit(form, async (values, ...args) => {
    savingId.current = id;
    const sent = editor.inputs();
    let next;
    const edit = {
      id,
      values,
      changes: changesIn(values, changedNames(sent.opened, sent.values), RECORDS[table]?.fields),
      seen: pick(shown, Object.keys(values)),
      updatedAt: shown.updatedAt,
      hasNext: Boolean(waiting.current),
      startNext(start) {
        next = editor.open(waiting.current ?? { id: newId(), shown: start });
        waiting.current = null;
        form.setFocus(Object.keys(sent.values)[0]);
      },
      goOnFrom: (saved) => editor.goOnFrom(saved, sent.values),
    };

    try {
      return await onSave(edit, ...args);
    } catch (error) {
      if (next) {
        const begun = form.getValues();
        if (changedNames(next.opened, begun).length > 0) waiting.current = { ...next, values: begun };
        editor.open({ id, shown, ...sent });
        setAskedWith(null);
      }
      if (error.current) editor.catchUp(error.current);
      throw error;
    }
  });

  // The next record can be finished before the first is saved. Its turn then comes straight after.
  useEffect(() => {
    if (!askedWith || busy) return;
    setAskedWith(null);
    save(...askedWith);
  }, [askedWith, busy, save]);

  const submit = (...args) => (busy && savingId.current !== id && editor.isDirty ? setAskedWith(args) : save(...args));

  return [submit, busy];
};
