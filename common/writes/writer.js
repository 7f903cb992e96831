import { CompiledQuery } from 'kysely';
import { matching } from '../queries/conditions.js';
import { dependentsOf } from '../queries/pointers.js';
import { findRow, findRows } from '../queries/rows.js';
import { nextVersion } from '../rules/dates.js';
import { keyOf } from '../schema/tables.js';

const ROWS_PER_STATEMENT = 200;

/** Splits a long list, so that no statement nears an engine's limit on parameters. */
export const perStatement = (items, size = ROWS_PER_STATEMENT) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, part) => items.slice(part * size, (part + 1) * size));

export const columnsIn = (rows) => {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
};

// Both engines take MySQL's quotes.
const quoted = (name) => `\`${name.replace(/`/g, '``')}\``;

/** Words the statement itself, since Kysely's cost goes by the value. */
export const insertRows = async (db, table, rows) => {
  for (const some of perStatement(rows)) {
    const columns = columnsIn(some);
    const values = [];
    for (const row of some) for (const column of columns) values.push(row[column] ?? null);
    const places = Array(some.length).fill(`(${columns.map(() => '?')})`);
    await db.executeQuery(
      CompiledQuery.raw(`insert into ${quoted(table)} (${columns.map(quoted)}) values ${places}`, values),
    );
  }
};

/**
 * The only way that a write touches the register, on the server and on a device alike. `db` is a transaction.
 * It stamps each row, moves `updatedAt`, and lists what it did in `changes`, as `{ table, before, after }`.
 */
export const createWriter = (db, { stamp, now, userId, newId }) => {
  const changes = [];
  const set = (table, match, values) =>
    db
      .updateTable(table)
      .set({ ...values, stamp })
      .where(matching(match))
      .execute();
  const edit = async (table, match, rows, values) => {
    const newest = rows
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1);
    const edited = { ...(newest && { updatedAt: nextVersion(now, newest) }), ...values };
    await set(table, match, edited);
    for (const before of rows) changes.push({ table, before, after: { ...before, ...edited, stamp } });
  };

  return {
    db,
    stamp,
    now,
    userId,
    newId,
    changes,

    async insert(table, rows) {
      const stamped = rows.map((row) => ({ ...row, stamp }));
      await insertRows(db, table, stamped);
      for (const after of stamped) changes.push({ table, after });
    },

    /** A user's edit of the stored row `before`. */
    update: (table, before, values) => edit(table, keyOf(table, before), [before], values),

    /** The same edit of each row that `match` finds, in one statement. Gives them as they were. */
    async updateAll(table, match, values) {
      const rows = await findRows(db, table, match);
      await edit(table, match, rows, values);
      return rows;
    },

    /** Like `update`, for the row that `match` finds. Gives whether there was one. */
    async updateIfThere(table, match, values) {
      const before = await findRow(db, table, match);
      if (before) await this.update(table, before, values);
      return Boolean(before);
    },

    async remove(table, match) {
      const rows = await findRows(db, table, match);
      if (rows.length > 0) await db.deleteFrom(table).where(matching(match)).execute();
      for (const before of rows) changes.push({ table, before });
      return rows;
    },

    /** On the server, removes rows with no tombstones or history, when those of their owner stand for them. */
    discard: (table, match) => db.deleteFrom(table).where(matching(match)).execute(),

    /** Sets counters and the like: devices get the rows again, but nobody edited them. */
    derive: set,
  };
};

/** Removes records with all that goes with them. Gives the rows removed, by table. */
export const removeWithDependents = async (tx, table, ids) => {
  const removed = {};
  for (const dependent of [...(await dependentsOf(tx.db, table, ids)), { table, match: { id: ids } }])
    removed[dependent.table] = await tx.remove(dependent.table, dependent.match);
  return removed;
};
