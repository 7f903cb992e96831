import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Runs `work(batch, start)` on a batch at a time and joins the results. Other requests get a turn in between. */
export const inBatches = async (items, work) => {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push((await work(items.slice(start, start + BATCH_SIZE), start)) ?? []);
    await nextTurn();
  }
  return results.flat();
};

/** The distinct `columns` of the rows whose `column` is one of `values`, however many those are. */
export const rowsAmong = (db, table, column, values, columns = [column]) =>
  inBatches([...new Set(values)].filter(Boolean), (batch) =>
    db.selectFrom(table).select(columns).distinct().where(column, 'in', batch).execute(),
  );

export const byKey = (rows, key) => new Map(rows.map((row) => [row[key], row]));
