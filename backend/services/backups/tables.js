import { setImmediate as nextTurn } from 'node:timers/promises';
import { countOf } from '../../../common/queries/rows.js';
import { FILE_TABLES } from '../storage/fileStore.js';

// What an archive holds: every table but these, and the files of those in FILE_TABLES.
const SHORT_LIVED = ['recoveryCodes', 'downloadLinks', 'requestCounts', 'snapshotLock', 'importLock', 'mailResults'];
const BATCH_ROWS = 2000;
const BATCH_CHARACTERS = 1_000_000;

/** The tables that an archive holds, by name, as `{ columns, rows }`. A new table is in unless it is listed above. */
export const describeTables = async (db) => {
  const tables = {};
  for (const { name, columns, isView } of await db.introspection.getTables()) {
    if (isView || SHORT_LIVED.includes(name)) continue;
    tables[name] = { columns: columns.map((column) => column.name), rows: await countOf(db.selectFrom(name)) };
    await nextTurn();
  }
  return tables;
};

/** Those of the named tables whose rows have files. An older database or archive may lack some. */
export const fileTablesIn = (names) => FILE_TABLES.filter((table) => names.includes(table));

/** A table's rows, in batches of a bounded size. */
export async function* readBatches(db, table, { columns, rows: expected }) {
  let [batch, characters, total] = [[], 0, 0];
  for await (const row of db.selectFrom(table).select(columns).stream()) {
    batch.push(row);
    total++;
    for (const column of columns) characters += row[column]?.length ?? 0;
    if (batch.length < BATCH_ROWS && characters < BATCH_CHARACTERS) continue;
    yield batch;
    [batch, characters] = [[], 0];
    await nextTurn();
  }
  // MySQL's driver ends the stream without an error when its connection is cut.
  if (total !== expected) throw new Error(`Read ${total} of the ${expected} rows of ${table}.`);
  if (batch.length > 0) yield batch;
}
