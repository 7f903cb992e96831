import { sql } from 'kysely';
import { COVERED_TABLE } from '../../../../common/queries/plannerHints.js';
import { findRows } from '../../../../common/queries/rows.js';
import { RECORDS } from '../../../../common/records/index.js';
import { rowKeyOf } from '../../../../common/schema/tables.js';
import { COUNTERS } from '../../../../common/writes/counters.js';
import { QUEUED_WRITES } from '../../../../common/writes/index.js';
import { columnsIn, createWriter } from '../../../../common/writes/writer.js';
import { deleteRows, putRows } from '../copy/copy.js';
import { findOutlines } from '../copy/sight.js';
import { factsOf, partsOf } from './parts.js';
import { SHOWN } from './queue.js';

// Queued writes are applied to the copy itself, so that every query sees them. The server's rows wait in `coveredRows`,
// and a write's `covers` lists, by their ids there, the rows that it `edited` and those whose counters it `counted`.

const among = (values) => sql`(select value from json_each(${JSON.stringify([...values])}))`;

const rowsUnder = ({ covers }) => [...covers.edited, ...covers.counted];

const coversAny = ({ covers }, ids) =>
  covers.edited.some((id) => ids.has(id)) || covers.counted.some((id) => ids.has(id));

const appliedWrites = ({ queue }) => queue.list(...SHOWN).filter((write) => write.covers);

/** Keeps the server's rows, unless an earlier write has. Gives the write's `covers`. */
const keepCovered = async (db, covered) => {
  if (covered.size === 0) return { edited: [], counted: [] };
  const { rows } = await sql`insert into coveredRows (entity, rowKey, serverRow)
    select value ->> 'entity', value ->> 'rowKey', value ->> 'row' from json_each(${JSON.stringify([...covered.values()])})
    where true on conflict do update set serverRow = serverRow returning id, entity, rowKey`.execute(db);
  const covers = { edited: [], counted: [] };
  for (const { id, entity, rowKey } of rows) covers[covered.get(`${entity}/${rowKey}`).how].push(id);
  return covers;
};

const applyWrite = async ({ db, queue, userId, newId, touch }, write) => {
  const writer = createWriter(db, { stamp: 0, now: write.savedAt, userId, newId });
  const covered = new Map();
  const cover = (entity, rows, { how = 'edited', isNew } = {}) => {
    for (const row of rows) {
      const rowKey = rowKeyOf(entity, row);
      const first = covered.get(`${entity}/${rowKey}`) ?? { entity, rowKey, how, row: isNew ? null : row };
      covered.set(`${entity}/${rowKey}`, how === 'edited' ? { ...first, how } : first);
    }
    if (rows.length > 0) touch([entity]);
    return rows;
  };
  const covering = {
    ...writer,
    insert: (table, rows) => writer.insert(table, cover(table, rows, { isNew: true })),
    update: (table, before, values) => writer.update(table, cover(table, [before])[0], values),
    updateAll: async (table, match, values) => cover(table, await writer.updateAll(table, match, values)),
    remove: async (table, match) => cover(table, await writer.remove(table, match)),
    async derive(table, match, values) {
      cover(table, await findRows(db, table, match), { how: 'counted' });
      return writer.derive(table, match, values);
    },
  };
  await QUEUED_WRITES[write.kind].apply(covering, write.input);
  queue.change(write, { covers: await keepCovered(db, covered) });
};

/** Puts back the server's rows that the SQL `condition` picks. Gives their tables. */
export const restoreRows = async (db, condition = sql`true`) => {
  const { rows: covered } = await sql`delete from coveredRows where ${condition} returning *`.execute(db);
  const tables = [...new Set(covered.map((row) => row.entity))];
  await deleteRows(
    db,
    covered.filter((row) => !row.serverRow),
  );
  for (const table of tables) {
    const rows = covered.filter((row) => row.entity === table && row.serverRow).map((row) => JSON.parse(row.serverRow));
    // A migration may have added a column since the oldest was kept.
    const columns = columnsIn(rows);
    const valuesOf = (row) => columns.map((column) => row[column]);
    if (rows.length > 0) await putRows(db, table, columns, rows.map(valuesOf));
  }
  return tables;
};

const recount = async ({ db, touch }, ids) => {
  if (ids.size === 0) return;
  for (const [table, counters] of Object.entries(COUNTERS)) {
    const { key } = RECORDS[table];
    const keyParts = key.map((_, index) => sql`('["' || replace(rowKey, '/', '","') || '"]') ->> ${sql.lit(index)}`);
    const isAmong = sql`(${sql.join(key.map((column) => sql.id(column)))}) in
      (select ${sql.join(keyParts)} from coveredRows where id in ${among(ids)} and ${COVERED_TABLE} = ${table})`;
    await db.updateTable(table).set(counters).where(isAmong).execute();
  }
  touch(Object.keys(COUNTERS));
};

/** Gives a test of whether a write comes after one of `writes`, and either of the two needs or writes the other's record. */
const followsAny = (writes) => {
  const [writtenAt, usedAt] = [new Map(), new Map()];
  const note = (firstIds, record, { id }) => firstIds.set(record, Math.min(id, firstIds.get(record) ?? id));
  for (const write of writes) {
    for (const { record, needs } of partsOf(write)) {
      note(writtenAt, record, write);
      for (const used of [record, ...needs]) note(usedAt, used, write);
    }
  }
  return (write) =>
    partsOf(write).some(
      ({ record, needs }) => usedAt.get(record) < write.id || needs.some((needed) => writtenAt.get(needed) < write.id),
    );
};

/**
 * Takes writes out of the copy, along with the outdated ones, any that build on a row of theirs, and any that must be
 * applied after them. Writes that share only a counter with them stay, and that counter is counted again.
 */
const revert = async (tx, writes = []) => {
  const [edited, rows] = [new Set(), new Set()];
  for (let next = [...writes, ...tx.queue.outdated.splice(0)]; next.length > 0;) {
    for (const write of next) {
      write.covers.edited.forEach((id) => edited.add(id));
      rowsUnder(write).forEach((id) => rows.add(id));
      if (tx.queue.get(write.id)?.covers) tx.queue.change(write, { covers: null });
    }
    const follows = followsAny(next);
    next = appliedWrites(tx).filter((write) => coversAny(write, edited) || follows(write));
  }
  if (rows.size === 0) return;
  const sharing = appliedWrites(tx).filter((write) => coversAny(write, rows));
  const shared = new Set(sharing.flatMap(rowsUnder).filter((id) => rows.has(id)));
  tx.touch(await restoreRows(tx.db, sql`id in ${among([...rows].filter((id) => !shared.has(id)))}`));
  await recount(tx, shared);
};

export const revertOutdated = (tx) => revert(tx);

export const revertQueue = (tx) => revert(tx, appliedWrites(tx));

/** The records that pulled `rows` show to be others, or may: merged ones, and new ones that could now have a namesake. */
const replacedBy = (tx, rows) => {
  const tables = new Set(rows.map(({ entity }) => entity));
  const mayJoin = (write) => factsOf(write).joinsNamesake && tables.has(factsOf(write).table);
  const merged = Object.entries(RECORDS).flatMap(([table, { aliases }]) =>
    tables.has(aliases?.table)
      ? rows.filter(({ entity }) => entity === aliases.table).map(({ rowKey }) => `${table}/${rowKey}`)
      : [],
  );
  const joining = appliedWrites(tx).filter(mayJoin).flatMap(partsOf);
  return [...merged, ...joining.map(({ record }) => record)];
};

/** Reverts the writes that change or read a row which a pull changes or deletes. Each is `{ entity, rowKey }`. */
export const revertUnder = async (tx, pulled) => {
  const { rows } = await sql`select id from coveredRows where (entity, rowKey) in
    (select value ->> 'entity', value ->> 'rowKey' from json_each(${JSON.stringify(pulled)}))`.execute(tx.db);
  const ids = new Set(rows.map(({ id }) => id));
  const records = new Set([...pulled.map(({ entity, rowKey }) => `${entity}/${rowKey}`), ...replacedBy(tx, pulled)]);
  const readsPulled = ({ record, needs }) => records.has(record) || needs.some((other) => records.has(other));
  // One that changed nothing may only have lacked a row that is now coming, and a deletion may have more to take.
  const mayReadAny = (write) => write.covers.edited.length === 0 || factsOf(write).does === 'delete';
  const isAffected = (write) => mayReadAny(write) || coversAny(write, ids) || partsOf(write).some(readsPulled);
  await revert(tx, appliedWrites(tx).filter(isAffected));
};

/** Makes the copy show the queue as it now stands. */
export const applyQueue = async (tx) => {
  await revertOutdated(tx);
  const unapplied = tx.queue.unapplied();
  const outlines = unapplied.length > 0 && (await findOutlines(tx));
  const isOnOutline = ({ record, owners }) => [record, ...owners].some((owner) => outlines.has(owner));
  for (const write of unapplied) {
    if (outlines.size > 0 && partsOf(write).some(isOnOutline))
      tx.queue.change(write, { covers: { edited: [], counted: [] } });
    else await applyWrite(tx, write);
  }
};
