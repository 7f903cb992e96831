// A form's inputs are an object of what is typed or picked, by field name.

export const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));

export const asText = (schema) => (record) =>
  Object.fromEntries(Object.keys(schema.fields).map((name) => [name, String(record[name] ?? '')]));

export const changedNames = (before, after) =>
  Object.keys(after).filter((name) => String(before[name] ?? '') !== String(after[name] ?? ''));

export const withoutPasswords = (inputs) =>
  pick(
    inputs,
    Object.keys(inputs).filter((name) => !/password/i.test(name)),
  );

/** The checked `values` whose input was changed, each with any field that is `partOf` it. */
export const changesIn = (values, changed, fields = {}) =>
  pick(
    values,
    Object.keys(values).filter((name) => changed.includes(fields[name]?.partOf ?? name)),
  );

/**
 * Moves what the user changed between `opened` and `values` onto the `newer` inputs of the same record.
 * Gives the `values` to show, and the names of `theirs`: those that were given another value elsewhere.
 */
export const rebase = ({ opened, values }, newer) => {
  const mine = pick(
    values,
    changedNames(opened, values).filter((name) => name in newer),
  );
  const differing = changedNames({ ...newer, ...values }, newer);
  return {
    values: { ...newer, ...mine },
    theirs: changedNames(opened, newer).filter((name) => differing.includes(name)),
  };
};
