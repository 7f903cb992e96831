import { combine, flatten, holderOf, unflatten } from '../../../common/records/answers.js';

// A form's inputs are an object of what is typed or picked, by field name.

export const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));

export const asText = (schema) => (record) =>
  Object.fromEntries(
    Object.keys(schema.fields).map((name) => [
      name,
      name === 'answers' ? { ...record.answers } : String(record[name] ?? ''),
    ]),
  );

/** Each answer is named on its own. */
export const changedNames = (before, after) => {
  const [was, is] = [flatten(before), flatten(after)];
  return Object.keys({ ...is, ...was }).filter(
    (name) => holderOf(name) in after && String(was[name] ?? '') !== String(is[name] ?? ''),
  );
};

export const withoutPasswords = (inputs) =>
  pick(
    inputs,
    Object.keys(inputs).filter((name) => !/password/i.test(name)),
  );

/** The checked `values` whose input was changed, each with any field that is `partOf` it. */
export const changesIn = (values, changed, fields = {}) => {
  const names = Object.keys(flatten(values)).filter((name) => changed.includes(fields[name]?.partOf ?? name));
  return unflatten(pick(flatten(values), names));
};

/**
 * Moves what the user changed between `opened` and `values` onto the `newer` inputs of the same record.
 * Gives the `values` to show, and the names of `theirs`: those that were given another value elsewhere.
 */
export const rebase = ({ opened, values }, newer) => {
  const mine = pick(
    flatten(values),
    changedNames(opened, values).filter((name) => holderOf(name) in newer),
  );
  const differing = changedNames({ ...newer, ...values }, newer);
  return {
    values: { ...newer, ...combine(newer, mine) },
    theirs: changedNames(opened, newer).filter((name) => differing.includes(name)),
  };
};
