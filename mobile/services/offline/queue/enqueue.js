import { namesOf } from '../../../../common/queries/lookups.js';
import { todayOf } from '../../../../common/queries/settings.js';
import { flatten, unflatten } from '../../../../common/records/answers.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { requirePlaceWithin } from '../../../../common/scope/reach.js';
import { isSame } from '../../../../common/writes/edits.js';
import { QUEUED_WRITES } from '../../../../common/writes/index.js';
import { readCopyState } from '../copy/copyState.js';
import { mayBeElsewhere, seenIn } from '../copy/sight.js';
import { CONFLICT, gatherHeld, hold, UNDATED } from '../review/hold.js';
import { dropSuperseded } from '../review/superseded.js';
import { clockToCheck } from './clockDates.js';
import { missingIds } from './erasure.js';
import { applyQueue } from './overlay.js';
import { cleanWrite, factsOf, faultOf, mapParts, partsOf } from './parts.js';
import { ACCEPTED, asTyped } from './queue.js';

const ownersOf = (write) => [...new Set(partsOf(write).flatMap(({ owners }) => owners))].map((key) => key.split('/'));

/** Kept with the write, so that it can still be explained once its records are gone. */
const namesIn = async (db, write) => {
  const [owners, names] = [ownersOf(write), { ...write.names }];
  for (const table of new Set(owners.map(([name]) => name))) {
    const ids = owners.filter(([name, id]) => name === table && !names[id]).map(([, id]) => id);
    if (ids.length > 0) Object.assign(names, await namesOf(db, table, ids));
  }
  return names;
};

/** What the server would say if it were as the copy is, with the ids of the write's records that are `missing`. */
export const refusalByCopy = async (tx, write) => {
  await applyQueue(tx);
  const copy = await readCopyState(tx);
  const db = seenIn(tx.db, copy);
  try {
    await QUEUED_WRITES[write.kind].check({ ...tx, db }, write.input, { isCopy: true });
    await requirePlaceWithin(db, factsOf(write).table, write.input);
    return null;
  } catch (refusal) {
    if (!(refusal.status < 500)) throw refusal;
    const ids = ownersOf(write).map(([, id]) => id);
    const missing = await missingIds(db, ids);
    const isOutOfSight = ownersOf(write).some((owner) => missing.has(owner[1]) && mayBeElsewhere(copy, owner));
    if (isOutOfSight && !refusal.rows) refusal.code = 'out_of_sight';
    return Object.assign(refusal, { isByCopy: true, missing: [...missing] }, isOutOfSight && { isOutOfSight });
  }
};

/** A form that stayed open, or a write that was held, while this device edited its record has in effect seen that edit. */
export const afterOwnEdits = ({ queue }, write, refusal) => {
  const records = new Set(partsOf(write).map(({ record }) => record));
  const ownParts = asTyped(queue.list(...ACCEPTED, 'pending'))
    .filter((other) => factsOf(other).table === factsOf(write).table && factsOf(other).does === 'edit')
    .flatMap((other) =>
      partsOf(other).flatMap((part) => (records.has(part.record) ? { ...part, savedAt: other.savedAt } : [])),
    );

  return mapParts(write, (part) => {
    const { row } = part;
    const isSince = (own) =>
      own.record === part.record &&
      [own.row.updatedAt ?? '', own.savedAt].some((time) => time >= (row.updatedAt ?? ''));
    const seen = flatten(row.seen);
    for (const own of ownParts.filter(isSince))
      for (const field in own.values)
        if (isSame(flatten(own.row.seen)[field], seen[field])) seen[field] = own.values[field];
    const isAtFault = !refusal || faultOf({ ...write, refusal }, part)?.code === CONFLICT;
    return isAtFault && !isSame(seen, flatten(row.seen)) ? { ...row, seen: unflatten(seen) } : row;
  });
};

/** Adds a write to the end of the queue, and holds what the copy's `refusal` is about. Gives its ticket. */
export const append = (tx, { kind, input, names, savedAt, serial, clock, releasedFrom }, refusal) => {
  const fields = { kind, input, names, savedAt, clock, releasedFrom, ...(serial && { serial }) };
  const added = tx.queue.add({ ...fields, state: 'pending', key: tx.newKey() });
  if (refusal && refusal.code !== factsOf(added).doneCode) hold(tx, added, refusal);
  return added.ticket;
};

/**
 * Checks a write against the copy and queues it. Gives the tickets of what it became.
 * One that `isTyped` comes from a form: it is cleaned, and a refusal that the form can put right is thrown.
 */
export const enqueue = async (tx, { isTyped, ...given }) => {
  const copy = await readCopyState(tx);
  // Until a pull reaches the server's refusal, the copy cannot see its cause.
  const canJudge = copy.isComplete && !(given.refusal?.stamp > copy.stamp);
  const judge = (write) => (canJudge ? refusalByCopy(tx, write) : null);
  const clock = clockToCheck(tx, given.input, copy);
  const tickets = [];

  for (const clean of isTyped ? await cleanWrite(given, { ...tx, today: await todayOf(tx.db, tx.now) }) : [given]) {
    const isDisputed = (refusal) => refusal?.code === CONFLICT || refusal?.rows;
    let refusal = await judge(clean);
    const mayClash = !canJudge || isDisputed(refusal) || (await factsOf(clean).isBeyondCopy?.(tx.db, clean.input));
    const write = mayClash ? afterOwnEdits(tx, clean, refusal) : clean;
    if (write !== clean) refusal = await judge(write);
    if (refusal && isTyped && !isDisputed(refusal)) throw refusal;
    tickets.push(append(tx, { savedAt: tx.now, ...write, clock, names: await namesIn(tx.db, write) }, refusal));
  }
  return tickets;
};

/**
 * What became of the writes just queued as `tickets`: whether any is still `queued`, and the `refusal` to show.
 * When `canGoBack` and all were refused for something that their form can put right, they leave the queue.
 */
export const settle = async (tx, tickets, { canGoBack }) => {
  const { queue } = tx;
  const own = queue.from(Math.min(...tickets)).filter(({ ticket, seal }) => tickets.has(ticket) && !seal);
  const [held, others] = [own.filter(({ state }) => state === 'held'), own.filter(({ state }) => state !== 'held')];
  const [refused] = held.filter((write) => !write.refusal.rows || partsOf(write).some(({ isBlank }) => !isBlank));
  const { status, code, ...details } = refused?.refusal ?? {};
  const isWhole = held.length === tickets.size && others.length === 0 && !details.rows;
  const goesBack = refused && canGoBack && isWhole && ![CONFLICT, UNDATED].includes(code);

  if (goesBack) held.forEach(queue.remove);
  else {
    // A deletion takes earlier work with it only once the server has agreed.
    const edits = others.filter((write) => factsOf(write).does !== 'delete');
    await dropSuperseded(tx, queue.list('held'), edits);
    await gatherHeld(tx, held);
  }
  if (!refused) return { queued: others.some(({ state }) => state === 'pending') };
  const rows = details.rows && held.flatMap((write) => write.refusal.rows ?? []);
  return { refusal: new Refusal(status, code, { ...details, rows, held: !goesBack }) };
};
