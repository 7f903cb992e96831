import { combine, unflatten } from '../../../../common/records/answers.js';
import { factsOf, faultOf, fieldsOf, mapParts, partsOf, withParts } from '../queue/parts.js';
import { asTyped } from '../queue/queue.js';
import { followingMerges, isUndated, UNDATED } from './superseded.js';

export const CONFLICT = 'updated_elsewhere';
export const LOST = 'not_in_backup';
export const SERVER_FAULT = 'server_error';
export { UNDATED };

const holdParts = ({ queue, now }, write, parts, refusal) => {
  if (parts.length === 0) return [];
  const held = { state: 'held', refusal: { status: 409, ...refusal, heldAt: now }, sentAt: null };
  const others = partsOf(write).filter((part) => !parts.includes(part));
  if (others.length === 0) return [queue.change(write, held)];
  queue.narrow(write, withParts(write, others));
  return [queue.add({ ...withParts(write, parts), ...held })];
};

/** Puts a refused write under review, or only its rows at fault. Gives a list of what is now held. */
export const hold = (tx, write, refusal) => {
  const atFault = partsOf(write).filter((part) => faultOf({ ...write, refusal }, part));
  // The other rows go again, and the server has kept its refusal under the old key.
  if (atFault.length < partsOf(write).length) tx.queue.change(write, { key: tx.newKey() });
  return holdParts(tx, write, atFault, refusal);
};

/**
 * Call it when writes have just been held, so that the user decides once about each record.
 * A later edit of a held record joins the held write, and a write that needs a refused record waits with it.
 * No edit joins across a deletion, which would then take that edit too.
 */
export const gatherHeld = async (tx, justHeld) => {
  if (justHeld.length === 0) return;
  const { queue } = tx;
  const [follow, newIds] = [await followingMerges(tx), new Set(justHeld.map(({ id }) => id))];
  const [holders, deletedAt] = [new Map(), new Map()];
  const isDeletedSince = ({ part, turn }) => part.goesWith.some((record) => deletedAt.get(follow(record)) > turn);

  const join = ({ id, part: earlier }, { values }) => {
    const holder = queue.get(id);
    const joined = mapParts(holder, ({ record, row }) => (record === earlier.record ? combine(row, values) : row));
    queue.narrow(holder, joined);
  };

  for (const [turn, write] of asTyped(queue.list('held', 'pending')).entries()) {
    if (factsOf(write).does === 'delete') for (const { record } of partsOf(write)) deletedAt.set(follow(record), turn);
    // A form that is waiting may yet take its write back.
    if (isUndated(write) || tx.awaited.has(write.ticket)) continue;
    const isHeld = write.state === 'held';
    // A pending write was typed on top of those just held, and without those that were held before.
    const holderOf = (record) => [holders.get(follow(record))].find((holder) => isHeld || newIds.has(holder?.id));
    const waits = ({ does, record, needs }) =>
      does !== 'delete' && [record, ...needs].some((other) => holderOf(other)?.part.does === 'create');

    const left = mapParts(write, (part) => {
      const holder = part.does === 'edit' && holderOf(part.record);
      const fits = holder && Object.keys(unflatten(part.values)).every((field) => holder.fields.includes(field));
      if (fits && !isDeletedSince(holder)) return join(holder, part);
      return isHeld && part.isBlank && write.refusal.rows && !waits(part) ? null : part.row;
    });
    const narrowed = queue.narrow(write, left);
    if (!narrowed) continue;

    const [held] = isHeld ? [narrowed] : holdParts(tx, narrowed, partsOf(narrowed).filter(waits), { code: 'waiting' });
    if (held && !isHeld) newIds.add(held.id);
    for (const part of held ? partsOf(held) : []) {
      const record = follow(part.record);
      const isUnmade = part.does === 'edit' && holders.get(record)?.part.does === 'create';
      if (part.does !== 'delete' && !isUnmade) holders.set(record, { id: held.id, part, turn, fields: fieldsOf(held) });
    }
  }
};
