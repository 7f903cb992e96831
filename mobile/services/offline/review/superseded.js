import { readAliases } from '../../../../common/queries/lookups.js';
import { flatten, unflatten } from '../../../../common/records/answers.js';
import { factsOf, IDS, mapParts, partsOf } from '../queue/parts.js';

// What a user typed last stands: a write that is sent late never brings back what they have since replaced or deleted.

export const UNDATED = 'date_unconfirmed';

/** A write whose date is in doubt may be about other records than those that it names. */
export const isUndated = ({ refusal }) => refusal?.code === UNDATED;

/** Gives a function from a record's name to the one that it has since any merge. */
export const followingMerges = async ({ db }) => {
  const aliases = await readAliases(db);
  return (record) => (aliases.size > 0 ? record.replace(IDS, (id) => aliases.get(id) ?? id) : record);
};

/** Gives a function from a write to what is left of it after those of `others` that were typed later, or null. */
export const remainderAfter = async (tx, others) => {
  const follow = await followingMerges(tx);
  const [setAt, deletedAt, usedAt] = [new Map(), new Map(), new Map()];
  const edited = new Set();
  const note = (serials, key, serial) => serials.set(key, Math.max(serial, serials.get(key) ?? 0));
  for (const other of others) {
    for (const { does, record, needs, values } of partsOf(other)) {
      for (const key of [record, ...needs]) note(usedAt, `${other.kind} ${key}`, other.serial);
      if (does === 'delete') note(deletedAt, record, other.serial);
      if (does !== 'edit') continue;
      edited.add(follow(record));
      for (const field in values) note(setAt, `${follow(record)} ${field}`, other.serial);
    }
  }

  return (write) =>
    mapParts(write, ({ does, row, record, goesWith, values }) => {
      if (goesWith.some((key) => deletedAt.get(follow(key)) > write.serial)) return null;
      if (usedAt.get(`${factsOf(write).undoneBy} ${record}`) > write.serial) return null;
      const isRetyped = (field) => setAt.get(`${follow(record)} ${field}`) > write.serial;
      if (does !== 'edit' || !edited.has(follow(record)) || !Object.keys(values).some(isRetyped)) return row;
      if (Object.keys(values).every(isRetyped)) return null;
      return unflatten(Object.fromEntries(Object.entries(flatten(row)).filter(([field]) => !isRetyped(field))));
    });
};

/** Takes out of queued `writes` what the later of `others` supersede. */
export const dropSuperseded = async (tx, writes, others) => {
  if (writes.length === 0 || others.length === 0) return;
  const remainderOf = await remainderAfter(tx, others);
  for (const write of writes) if (!isUndated(write)) tx.queue.narrow(write, remainderOf(write));
};
