import { validate } from '../rules/fields.js';
import { Refusal, requireVersion } from '../rules/refusal.js';

// An edit may carry `seen`: the record's fields as its user was shown them. A device can't know the `updatedAt` that
// its last edit will get, but it does know how that edit leaves the record.

const asText = (value) => JSON.stringify(value === '' ? null : (value ?? null));

export const isSame = (first, second) => first === second || asText(first) === asText(second);

export const pick = (values, fields) =>
  Object.fromEntries(fields.filter((field) => values?.[field] !== undefined).map((field) => [field, values[field]]));

export const readsAs = (current, seen, fields) =>
  Boolean(seen) && fields.every((field) => isSame(current?.[field], seen[field]));

/** Refuses an edit of a record that has changed since its user read it. */
export const requireUnchanged = (current, { updatedAt, seen }, fields) => {
  if (!readsAs(current, seen, fields)) requireVersion(current, updatedAt);
};

/** Refuses a deletion that would take more than its user was `shown`. Both that and `now` are counts, by name. */
export const requireNoMore = (current, now, shown) => {
  const more = Object.keys(now).filter((name) => typeof shown?.[name] === 'number' && now[name] > shown[name]);
  const attached = Object.fromEntries(more.map((name) => [name, now[name] - shown[name]]));
  if (more.length > 0) throw new Refusal(409, 'attached_since', { current, attached });
};

/** What a device queues of a form's `input`: only the `fields` of the `record` that differ from what the form showed. */
export const cleanEdit = ({ schema, record, fields }, { seen: shown, updatedAt = null, ...input }, context) => {
  if (shown === undefined) return { ...pick(validate(schema, input, context), fields), updatedAt };
  const seen = pick(schema.cast(shown ?? {}, { assert: false }), fields);
  const values = validate(schema, { ...seen, ...input }, context);
  const wholeOf = (field) => record.fields[field]?.partOf ?? field;
  const changed = fields.filter((field) => !isSame(values[field], seen[field])).map(wholeOf);
  const kept = fields.filter((field) => changed.includes(wholeOf(field)));
  return { ...pick(values, kept), updatedAt, seen };
};
