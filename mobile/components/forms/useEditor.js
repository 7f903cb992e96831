import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { newId } from '../../services/ids';
import { asText, changedNames, rebase } from './inputs';

/**
 * The state of a form that edits a `record` of `table`, or without one, makes a new record from the values in `start`.
 * Draw it in an EditorForm, which keeps its draft under the name `draft`, and save it with `useSave`.
 * `toInputs` turns a record into the form's inputs, by default the text of each field of `schema`.
 * Any other option is `useForm`'s.
 *
 * It stays on the record as it was `shown`, whatever arrives meanwhile, so that no unseen change is overwritten.
 */
export const useEditor = ({ draft, table, record, start = {}, schema, toInputs = asText(schema), ...options }) => {
  const [page, setPage] = useState(() => ({ id: record?.id ?? newId(), shown: record ?? start }));
  const form = useForm({ defaultValues: toInputs(page.shown), resolver: yupResolver(schema), ...options });

  const open = ({ id = page.id, shown, opened = toInputs(shown), values = opened, ...notices }) => {
    form.reset(opened, { keepFieldsRef: true });
    form.reset(values, { keepFieldsRef: true, keepDefaultValues: true });
    setPage({ id, shown, ...notices });
    return { id, shown, opened };
  };

  const inputs = () => ({ opened: form.formState.defaultValues, values: form.getValues() });

  const restoreNew = (kept) => {
    const blank = toInputs(start);
    open({
      shown: start,
      opened: { ...blank, ...kept.opened },
      values: { ...blank, ...kept.values },
      isRestored: true,
    });
  };

  const restoreEdit = (kept) => {
    const { values, theirs } = rebase(kept, toInputs(record));
    // The app may have been killed just after saving.
    if (changedNames(toInputs(record), values).length === 0) return;
    open({ shown: record, values, theirs: theirs.length > 0 && theirs, isRestored: true });
  };

  return {
    ...page,
    form,
    draft,
    table,
    isNew: !record,
    isDirty: form.formState.isDirty,
    inputs,
    open,
    restore: record ? restoreEdit : restoreNew,
    startOver: () => open({ shown: record ?? start }),
    /** Shows a newer copy under the user's changes, and says what was changed in it. */
    catchUp: (newer) => open({ shown: newer, ...rebase(inputs(), toInputs(newer)) }),
    /** Goes on from the record that was `saved` from the inputs `sent`. What was typed since then stays. */
    goOnFrom: (saved, sent) =>
      open({ shown: saved, values: rebase({ ...inputs(), opened: sent }, toInputs(saved)).values }),
  };
};
