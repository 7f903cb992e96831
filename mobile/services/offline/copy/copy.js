import { sql } from 'kysely';
import { pruneCopy } from '../../../../common/queries/deviceCopy.js';
import { invalidField } from '../../../../common/rules/refusal.js';
import { asObjects, restorePlaces } from '../../../../common/schema/packing.js';
import { COPIED_TABLES, keyFromText } from '../../../../common/schema/tables.js';
import { changeCopyState, NO_COPY } from './copyState.js';

// More come at once only from a download or an import, whose rows are new.
const MOST_COMPARED = 2000;

// Rows cross to SQLite as one JSON text: a statement for each would be fifteen times slower in a browser.
const selectFrom = (rows, positions) =>
  sql`select ${sql.raw(positions.map((position) => `value ->> ${position}`).join())} from json_each(${JSON.stringify(rows)})`;

const list = (columns) => sql.join(columns.map((column) => sql.id(column)));

/** The columns in which any of the rows differs from the one stored. `valueOf` reads a column of a `given` row. */
const differingColumns = async (db, table, rows, columns, valueOf) => {
  const stored = (column) => sql.id(table, column);
  const tests = columns.map((column) => sql`max(${stored(column)} is not ${valueOf(column)}) as ${sql.id(column)}`);
  const sameKey = COPIED_TABLES[table].key.map((column) => sql`${stored(column)} = ${valueOf(column)}`);
  const compared = await sql`select ${sql.join(tests)} from json_each(${JSON.stringify(rows)}) as given
    cross join ${sql.id(table)} on ${sql.join(sameKey, sql` and `)}`.execute(db);
  return columns.filter((column) => compared.rows[0][column]);
};

/** Adds or replaces rows given as arrays. Columns that only a newer server has are left out. */
export const putRows = async (db, table, columns, rows) => {
  const known = (await sql`select name from pragma_table_info(${table})`.execute(db)).rows.map(({ name }) => name);
  const kept = columns.filter((column) => known.includes(column));
  const positions = kept.map((column) => columns.indexOf(column));
  const valueOf = (column) => sql.raw(`given.value ->> ${columns.indexOf(column)}`);
  // Setting a column rewrites its indexes even when its value stays, and most changes move only counters.
  const changed = rows.length > MOST_COMPARED ? kept : await differingColumns(db, table, rows, kept, valueOf);
  const updates = changed.map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);
  await sql`insert into ${sql.id(table)} (${list(kept)}) ${selectFrom(rows, positions)} where true
    on conflict do ${updates.length > 0 ? sql`update set ${sql.join(updates)}` : sql`nothing`}`.execute(db);
};

/** Adds rows given as arrays, but for those whose key is taken. */
export const addNewRows = (db, table, columns, rows) =>
  sql`insert or ignore into ${sql.id(table)} (${list(columns)}) ${selectFrom(rows, [...columns.keys()])}`.execute(db);

/** Deletes rows named as `{ entity, rowKey }`. Gives the tables touched. */
export const deleteRows = async (db, named) => {
  const tables = Object.keys(COPIED_TABLES).filter((table) => named.some(({ entity }) => entity === table));
  for (const table of tables) {
    const { key } = COPIED_TABLES[table];
    const keys = named
      .filter(({ entity }) => entity === table)
      .map(({ rowKey }) => Object.values(keyFromText(table, rowKey)));
    await sql`delete from ${sql.id(table)} where (${list(key)}) in (${selectFrom(keys, [...key.keys()])})`.execute(db);
  }
  return tables;
};

const findByShortIds = async (db, table, shortIds) => {
  // In this order, the server's row wins over one that was made here and happens to start alike.
  const { rows } = await sql`select short.value as shortId, found.* from json_each(${JSON.stringify(shortIds)}) as short
    cross join ${sql.id(table)} as found on found.id between short.value and short.value || '~'
    order by found.stamp`.execute(db);
  const found = new Map(rows.map((row) => [row.shortId, row]));
  // The copy isn't what its cursor says, so it must be downloaded again.
  if (found.size < shortIds.length) throw invalidField('cursor', 'invalid');
  return found;
};

/** Applies batches of the change feed in order. Gives the tables touched. */
export const applyBatches = async (db, batches) => {
  const tables = [];
  for (const batch of batches) {
    await pruneCopy(db, batch);
    if (batch.table === 'tombstones') tables.push(...(await deleteRows(db, asObjects(batch))));
    if (!COPIED_TABLES[batch.table]) continue;
    const { rows } = await restorePlaces(batch, (table, shortIds) => findByShortIds(db, table, shortIds));
    await putRows(db, batch.table, batch.columns, rows);
    tables.push(batch.table);
  }
  return tables;
};

export const COPY_TABLES = [...Object.keys(COPIED_TABLES), 'coveredRows', 'waitingPages'];

/** Empties the register, whoever downloaded it. Queues and drafts stay. */
export const clearCopy = async (db) => {
  for (const table of COPY_TABLES) await db.deleteFrom(table).execute();
  const owners = await db.selectFrom('copyStates').select('owner').execute();
  for (const { owner } of owners) await changeCopyState({ db, owner }, NO_COPY);
};

/** Lets SQLite choose among the indexes. It looks again only at tables whose size has changed a lot. */
export const refreshStatistics = (db) => sql`pragma optimize = 0x10012`.execute(db);
