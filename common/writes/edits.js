import { combine, flatten, holderOf, questionIdOf, unflatten } from '../records/answers.js';
import { validate } from '../rules/fields.js';
import { Refusal, requireVersion } from '../rules/refusal.js';

// An edit may carry `seen`: the record's fields as its user was shown them. A device can't know the `updatedAt` that
// its last edit will get, but it does know how that edit leaves the record.

const asText = (value) => JSON.stringify(value === '' ? null : (value ?? null));

export const isSame = (first, second) => first === second || asText(first) === asText(second);

export const pick = (values, fields) =>
  Object.fromEntries(fields.filter((field) => values?.[field] !== undefined).map((field) => [field, values[field]]));

/** The fields of `flatten` in which two copies of a record differ. */
const differences = (first, second, fields) => {
  const [one, other] = [flatten(first), flatten(second)];
  return Object.keys({ ...one, ...other }).filter(
    (field) => fields.includes(holderOf(field)) && !isSame(one[field], other[field]),
  );
};

export const readsAs = (current, seen, fields) => Boolean(seen) && differences(current, seen, fields).length === 0;

/** An answer clashes only with another answer to its question. The other fields stand or fall together. */
const clashes = (current, { seen, ...edit }, fields) => {
  const [mine, theirs] = [flatten(pick(edit, fields)), flatten(current)];
  const changed = differences(current, seen, fields);
  // An edit with no fields is a deletion, which takes them all.
  if (Object.keys(mine).length === 0) return changed.length > 0;
  return changed.some((field) =>
    questionIdOf(field) ? field in mine && !isSame(mine[field], theirs[field]) : !Object.keys(mine).every(questionIdOf),
  );
};

/** Refuses an edit of a record that has changed since its user read it. */
export const requireUnchanged = (current, edit, fields) => {
  if (!edit.seen || clashes(current, edit, fields)) requireVersion(current, edit.updatedAt);
};

const countUnseen = (now, shown) => {
  if (typeof shown !== typeof now) return 0;
  const known = new Set([shown].flat());
  return Array.isArray(now) ? now.filter((key) => !known.has(key)).length : now - shown;
};

/** Refuses a deletion that would take more than its user was `shown`. Both that and `now` hold counts or lists of keys. */
export const requireNoMore = (current, now, shown) => {
  const unseen = Object.keys(now).map((name) => [name, countUnseen(now[name], shown?.[name])]);
  const more = unseen.filter(([, count]) => count > 0);
  if (more.length > 0) throw new Refusal(409, 'attached_since', { current, attached: Object.fromEntries(more) });
};

/** What a device queues of a form's `input`: only the `fields` of the `record` that differ from what the form showed. */
export const cleanEdit = ({ schema, record, fields }, { seen: shown, updatedAt = null, ...input }, context) => {
  if (shown === undefined) return { ...pick(validate(schema, input, context), fields), updatedAt };
  const seen = pick(schema.cast(shown ?? {}, { assert: false }), fields);
  const values = validate(schema, combine(seen, input), context);
  const wholeOf = (field) => record.fields[field]?.partOf ?? field;
  const changed = differences(values, seen, fields).map(wholeOf);
  const typed = flatten(pick(values, fields));
  const kept = Object.keys(typed).filter((field) => changed.includes(wholeOf(field)));
  return { ...unflatten(pick(typed, kept)), updatedAt, seen };
};
