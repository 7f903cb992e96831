import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { perStatement } from '../../../common/writes/writer.js';

const BATCH_SIZE = 1000;

/** Runs `work(batch)` on a batch at a time and joins the results. Other requests get a turn in between. */
export const inBatches = async (items, work) => {
  const results = [];
  for (const batch of perStatement(items, BATCH_SIZE)) {
    results.push((await work(batch)) ?? []);
    await nextTurn();
  }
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
