import { sql } from 'kysely';
import { perStatement } from '../../../common/writes/writer.js';

const BATCH_SIZE = 1000;

/** Runs `work(batch)` on as many items at a time as a statement can take, and joins the results. */
export const inBatches = async (items, work) => {
  const results = [];
  for (const batch of perStatement(items, BATCH_SIZE)) results.push((await work(batch)) ?? []);
  return results.flat();
};

/** The distinct `columns` of the rows whose `column` is one of `values`, however many those are. */
export const rowsAmong = (db, table, column, values, columns = [column]) =>
  inBatches([...new Set(values)].filter(Boolean), (batch) =>
    db.selectFrom(table).select(columns).distinct().where(column, 'in', batch).execute(),
  );

/** Like `rowsAmong`, for the rows whose indexed `column` and `other` expression are one of `pairs`, each `first/second`. */
export const rowsAmongPairs = (db, table, [column, other], pairs, columns) =>
  // In order, so that the rows under one value of the index are visited once.
  inBatches([...new Set(pairs)].sort(), (batch) =>
    db
      .selectFrom(table)
      .select(columns)
      .where(column, 'in', [...new Set(batch.map((pair) => pair.slice(0, pair.indexOf('/'))))])
      .where(sql`concat(${sql.ref(column)}, '/', ${other})`, 'in', batch)
      .execute(),
  );

/** Plain columns, each `name` or `name as other`, as `readColumns` takes them. */
export const namedColumns = (columns) =>
  Object.fromEntries(
    columns.map((column) => column.split(' as ')).map(([name, alias = name]) => [alias, sql.ref(name)]),
  );

/**
 * Each of the named `columns`, which are expressions, as an array with a value for every row of `query`.
 * SQLite hands over one long text far more quickly than many short rows.
 */
export const readColumns = async (query, columns, engine) => {
  const names = Object.keys(columns);
  const isPacked = engine === 'sqlite';
  const selected = names.map((name) => (isPacked ? sql`json_group_array(${columns[name]})` : columns[name]).as(name));
  const rows = await query.select(selected).execute();
  return Object.fromEntries(
    names.map((name) => [name, isPacked ? JSON.parse(rows[0][name]) : rows.map((row) => row[name])]),
  );
};
