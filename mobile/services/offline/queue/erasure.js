import { sql } from 'kysely';
import { RECORDS } from '../../../../common/records/index.js';
import { clearCopy } from '../copy/copy.js';
import { changeCopyState, readCopyState } from '../copy/copyState.js';
import { deletionsIn } from '../copy/sight.js';
import { dropDraft, keepDraft, listDrafts } from '../storage/drafts.js';
import { dropUnusedBytes } from '../storage/fileBytes.js';
import { factsOf, IDS, partsOf, withParts } from './parts.js';

const KEPT_FOR_DAYS = 30;

const idsIn = (text) => text.match(IDS) ?? [];

/** Those of `ids` that name no record, be it merged into another or hidden by a queued deletion. */
export const missingIds = async (db, ids) => {
  const tables = Object.keys(RECORDS).filter((table) => String(RECORDS[table].key) === 'id');
  const absences = tables.map((table) => sql`value not in (select id from ${sql.table(table)})`);
  const { rows } = await sql`select value from json_each(${JSON.stringify([...new Set(ids)])})
    where ${sql.join(absences, sql` and `)} and not exists
    (select 1 from coveredRows where entity in (${sql.join(tables.map(sql.lit))}) and rowKey = value)`.execute(db);
  return new Set(rows.map((row) => row.value));
};

const isObject = (value) => typeof value === 'object' && value !== null;

const keysIn = (value) =>
  Object.entries(isObject(value) ? value : {}).flatMap(([key, inner]) => [key, ...keysIn(inner)]);

/** Gives a test of whether a missing id may only have left a limited user's sight, and so may come back. */
const departureTest = async (tx, batches) => {
  const { places, deletedIds } = await readCopyState(tx);
  const deleted = new Set([...deletedIds, ...deletionsIn(batches).map(({ rowKey }) => rowKey)]);
  return (id) => Boolean(places) && !deleted.has(id);
};

/** Those of the departed `ids` that are still awaited. The device will not hear if they are deleted, so they get 30 days. */
const awaitReturnOf = async (tx, ids) => {
  const { places, syncDays = [], missingSince = {} } = await readCopyState(tx);
  if (!places) return [];
  const awaited = ids
    .map((id) => [id, missingSince[id] ?? tx.now.slice(0, 10)])
    .filter(([, since]) => syncDays.length < KEPT_FOR_DAYS || since >= syncDays[0]);
  await changeCopyState(tx, { missingSince: Object.fromEntries(awaited) });
  return awaited.map(([id]) => id);
};

/**
 * Erases from landed writes and from drafts the records that the server no longer has. The copy must be whole.
 * The parts of a write whose record may only be out of sight become a `departed` write of their own.
 */
export const eraseDeleted = async (tx, batches = []) => {
  const isSettled = (write) => write.state === 'landed' && !write.isDoubted;
  const writes = tx.queue.list('landed', 'held', 'sent', 'pending');
  const idsOf = (write) => partsOf(write).flatMap(({ record }) => idsIn(record));
  // A deletion holds only ids, and must be offered again if a restore brings its record back.
  const kept = writes.filter((write) => isSettled(write) && factsOf(write).does !== 'delete');
  const drafts = await listDrafts(tx);
  const inDrafts = drafts.flatMap(({ name, value }) => [name, ...keysIn(value)].flatMap(idsIn));
  const missing = await missingIds(tx.db, [...kept.flatMap(idsOf), ...inDrafts]);
  for (const write of writes) if (factsOf(write).does === 'create' && !isSettled(write)) missing.delete(write.input.id);
  if (missing.size === 0) return;

  const namesMissing = (text) => idsIn(text).some((id) => missing.has(id));
  const mayHaveLeft = await departureTest(tx, batches);
  for (const write of kept) {
    const gone = partsOf(write).filter(({ record }) => namesMissing(record));
    const left = partsOf(write).filter((part) => !gone.includes(part));
    const departed = gone.filter(({ goesWith }) => goesWith.flatMap(idsIn).every(mayHaveLeft));
    tx.queue.narrow(write, withParts(write, left));
    if (departed.length > 0) tx.queue.add({ ...withParts(write, departed), state: 'departed' });
  }
  const awaited = await awaitReturnOf(
    tx,
    inDrafts.filter((id) => missing.has(id) && mayHaveLeft(id)),
  );
  for (const id of awaited) missing.delete(id);
  for (const { name, value } of drafts) {
    const left = JSON.stringify(value, (key, inner) => (missing.has(key) ? undefined : inner));
    if (namesMissing(name)) await dropDraft(tx, name);
    else if (left !== JSON.stringify(value)) await keepDraft(tx, name, JSON.parse(left));
  }
};

/** In a database that users share, forgets what the others sent before this one's last 30 days of syncing. */
export const forgetOthersWrites = async ({ db, owner }, { syncDays = [] }) => {
  if (syncDays.length < KEPT_FOR_DAYS) return;
  await db.deleteFrom('queue').where('owner', '<>', owner).where('sentAt', '<', syncDays[0]).execute();
};

/**
 * Forgets what any user of this device sent before its last 30 days of syncing.
 * Days are counted and not measured, so that a server whose clock jumps a year ahead costs one of them.
 */
export const forgetOldWrites = async (tx, { syncDays = [] }) => {
  const today = tx.now.slice(0, 10);
  const days = [...syncDays.filter((day) => day < today), today].slice(-KEPT_FOR_DAYS);
  await changeCopyState(tx, { syncDays: days });
  if (days.length < KEPT_FOR_DAYS) return;
  for (const write of tx.queue.list('landed', 'departed')) if (write.sentAt < days[0]) tx.queue.remove(write);
  await forgetOthersWrites(tx, { syncDays: days });
};

/** Removes the register from the device, and from a lost one the sent writes too. Unsent work and drafts stay. */
export const clearDevice = async (db, { isLost }) => {
  await db.transaction().execute(async (trx) => {
    await clearCopy(trx);
    if (isLost) await trx.deleteFrom('queue').where('sentAt', 'is not', null).execute();
    await dropUnusedBytes(trx);
  });
  // Deleted rows stay readable in the file's free pages until it is rewritten.
  await sql`vacuum`.execute(db);
};
