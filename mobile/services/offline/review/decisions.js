import { combine, flatten, unflatten } from '../../../../common/records/answers.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { pick } from '../../../../common/writes/edits.js';
import { factsOf, faultOf, fieldsOf, kindThat, mapParts, partsOf, withParts, withRows } from '../queue/parts.js';
import { CONFLICT } from './hold.js';

// What the user can decide for a case. Each gives the engine's `decide` the `writes` to take out of review, and a
// `change` from those to the writes that are queued in their place.

const deciding = ({ writes }, change) => ({ writes, change });

/** Replaces the cause with what `change(cause, followers, newId)` gives. */
const replacingCause = (reviewCase, change) =>
  deciding(reviewCase, ([cause, ...followers], newId) => {
    // A pull has just released it, so what was typed for it could only be lost.
    if (cause?.id !== reviewCase.cause.id) throw new Refusal(409, CONFLICT);
    return change(cause, followers, newId);
  });

const unseen = (row) => ({ ...row, updatedAt: null, seen: undefined });

/** The write as it would be had it been made for the record `to`. Of two rows that are now one, the description picks. */
const repointed = (write, from, to) => {
  const swapped = (value) => JSON.parse(JSON.stringify(value).replaceAll(from, to));
  const { rows, either } = factsOf(write);
  const fresh = mapParts(write, ({ row, record }) => (rows && record.includes(from) ? unseen(row) : row));
  const moved = { ...write, input: swapped(fresh.input), names: swapped(write.names) };
  const kept = new Map();
  for (const { record, row } of partsOf(moved)) kept.set(record, either?.(kept.get(record) ?? row, row) ?? row);
  return withRows(moved, [...kept.values()]);
};

/** The writes that put right what these were refused for, each once. */
const remediesFor = (writes) => {
  const remedies = new Map();
  for (const write of writes) {
    for (const part of partsOf(write)) {
      const [kind, input] = factsOf(write).remedies?.[faultOf(write, part).code]?.(part.whole) ?? [];
      const { serial, names, refusal } = write;
      if (kind && !remedies.has(JSON.stringify(input)))
        remedies.set(JSON.stringify(input), { kind, input, serial, names, refusal });
    }
  }
  return [...remedies.values()];
};

const discard = (reviewCase) => deciding(reviewCase, () => []);

const sendAgain = (reviewCase) => ({ ...deciding(reviewCase, (writes) => writes), isUnchecked: true });

/** The same changes, made on the server's copy that the user was shown. */
const overTheirs = (write) =>
  mapParts(write, (part) => {
    const { current } = faultOf(write, part);
    // Until a pull brings the server's values, the user has seen nothing to override.
    if (current === undefined) return part.row;
    const seen = part.does === 'delete' ? current : pick(current, fieldsOf(write));
    // With no record left, the fields that were not changed must come back too.
    return combine(!current && part.row.seen, part.row, { seen, updatedAt: current?.updatedAt ?? null });
  });

const applyMine = (reviewCase) =>
  deciding(reviewCase, (writes) => writes.map((write) => ({ ...overTheirs(write), isTyped: true })));

/** `choices` has `mine` or `theirs` under the `record` of some of the case's rows. The others stay under review. */
const chooseRows = ({ writes }, choices) => {
  const keeping = (wanted) => (write) =>
    withParts(
      write,
      partsOf(write).filter(({ record }) => wanted.includes(choices[record])),
    ) ?? [];
  const chosen = applyMine({ writes: writes.flatMap(keeping(['mine', 'theirs'])) });
  return deciding(chosen, (taken) => chosen.change(taken.flatMap(keeping(['mine']))));
};

/** `values` are the fields that the user changed in a form opened on the case's. */
const edit = (reviewCase, values) =>
  replacingCause(reviewCase, (cause, followers) => {
    const { input } = cause.refusal.code === CONFLICT ? overTheirs(cause) : cause;
    // It is now the latest thing typed, but a new record must stay ahead of the writes that need it.
    const serial = factsOf(cause).does === 'create' ? cause.serial : undefined;
    return [{ ...cause, input: combine(input, pick(values, fieldsOf(cause))), serial, isTyped: true }, ...followers];
  });

/** The new record is the `existing` one. What waited follows it, and what it lacks is filled in from the new one. */
const sameRecord = (reviewCase, existing) =>
  replacingCause(reviewCase, (cause, followers) => {
    const seen = pick(existing, fieldsOf(cause));
    const [typed, stored] = [partsOf(cause)[0].values, flatten(seen)];
    const isHeldElsewhere = (value) => typeof value === 'string' && Object.values(seen).includes(value);
    const lacking = Object.keys(typed).filter((field) => stored[field] == null && !isHeldElsewhere(typed[field]));
    const input = { ...unflatten(pick(typed, lacking)), ...pick(existing, ['id', 'updatedAt']), seen };
    return [
      { ...cause, kind: kindThat('edit', cause), input, isTyped: true },
      ...followers.map((write) => repointed(write, cause.input.id, existing.id)),
    ];
  });

/** The same for a record from elsewhere, of which the user knows only the id. The copy can't judge what follows it. */
const sameAsUnseen = (reviewCase, { id }) => ({
  ...replacingCause(reviewCase, (cause, followers) => followers.map((write) => repointed(write, cause.input.id, id))),
  isUnchecked: true,
});

/** A deleted record's id cannot come back, so it is made again under another, with whatever its followers need. */
const createAgain = (reviewCase, values) =>
  replacingCause(reviewCase, (cause, followers, newId) => {
    const id = newId();
    const input = { ...pick(combine(reviewCase.values, values), fieldsOf(cause)), id };
    const serial = Math.min(cause.serial, ...followers.map((write) => write.serial));
    const following = [...remediesFor(followers), ...followers].map((write) => repointed(write, cause.input.id, id));
    return [{ kind: kindThat('create', cause), input, serial, isTyped: true }, ...following];
  });

const remedy = (reviewCase) =>
  deciding(reviewCase, (writes) => [...remediesFor(writes).map((write) => ({ ...write, isTyped: true })), ...writes]);

const changeDate = (reviewCase, date) => {
  const { field, saved } = reviewCase.date;
  const [{ record: redated }] = partsOf(reviewCase.cause);
  // A later edit of the record would otherwise take the new date for someone else's change.
  const following = ({ record, row }) =>
    record === redated && row.seen?.[field] === saved ? { ...row, seen: { ...row.seen, [field]: date } } : row;
  const dated = (write) => {
    if (write.kind !== reviewCase.cause.kind) return mapParts(write, following);
    const { input } = mapParts(write, ({ row }) => unseen(row));
    return { ...write, input: { ...input, [field]: date }, isTyped: true };
  };
  return date === saved ? sendAgain(reviewCase) : deciding(reviewCase, (writes) => writes.map(dated));
};

export const DECISIONS = {
  discard,
  sendAgain,
  applyMine,
  chooseRows,
  edit,
  sameRecord,
  sameAsUnseen,
  createAgain,
  remedy,
  changeDate,
};
