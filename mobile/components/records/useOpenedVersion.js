import { useState } from 'react';

const changedFields = (before, after) =>
  Object.keys(after).filter((name) => String(before[name]) !== String(after[name]));

/**
 * Holds the `updatedAt` that a form was opened with, whatever arrives meanwhile, so that no unseen change is overwritten.
 * Once a save is refused for that, `catchUp(current)` lays the user's changes over the newer record, and `theirs` has
 * the values that were changed elsewhere.
 */
export const useOpenedVersion = (form, record, toFormValues) => {
  const [updatedAt, setUpdatedAt] = useState(record?.updatedAt);
  const [theirs, setTheirs] = useState(null);

  const reopen = ({ opened, updatedAt: version, values = opened }) => {
    form.reset(opened, { keepFieldsRef: true });
    form.reset(values, { keepFieldsRef: true, keepDefaultValues: true });
    setUpdatedAt(version);
    setTheirs(null);
  };

  const catchUp = (current) => {
    const changesIn = (values) =>
      Object.fromEntries(changedFields(form.formState.defaultValues, values).map((name) => [name, values[name]]));
    const opened = toFormValues(current);
    const [mine, elsewhere] = [changesIn(form.getValues()), changesIn(opened)];
    reopen({ opened, updatedAt: current.updatedAt, values: { ...opened, ...mine } });
    setTheirs(elsewhere);
  };

  return { updatedAt, theirs, reopen, catchUp };
};
