import { findRows } from '../../../../common/queries/rows.js';
import { rowKeyOf } from '../../../../common/schema/tables.js';
import { QUEUED_WRITES } from '../../../../common/writes/index.js';
import { createWriter } from '../../../../common/writes/writer.js';
import { addNewRows, deleteRows, putRows } from '../copy/copy.js';

// Queued writes are applied to the copy itself, so every query sees them. The server's rows wait in `coveredRows`.

/** Shows a queued write in the copy. The rows that it edits take its `version` as their `updatedAt`. */
export const layWrite = async ({ db, userId, touch }, { kind, input, savedAt, version }) => {
  const writer = createWriter(db, { stamp: 0, now: savedAt, userId, newId: () => version });
  const versioned = (row) => row.updatedAt && { updatedAt: version };
  const covered = [];
  const cover = (entity, rows, existed = true) =>
    rows.forEach((row) =>
      covered.push({ entity, rowKey: rowKeyOf(entity, row), serverRow: existed ? JSON.stringify(row) : null }),
    );

  const coveringWriter = {
    ...writer,
    insert(table, rows) {
      cover(table, rows, false);
      return writer.insert(
        table,
        rows.map((row) => ({ ...row, ...versioned(row) })),
      );
    },
    update(table, before, values) {
      cover(table, [before]);
      return writer.update(table, { ...before, updatedAt: null }, { ...values, ...versioned(before) });
    },
    async remove(table, match) {
      const rows = await writer.remove(table, match);
      cover(table, rows);
      return rows;
    },
    async derive(table, match, values) {
      cover(table, await findRows(db, table, match));
      return writer.derive(table, match, values);
    },
  };

  await QUEUED_WRITES[kind].apply(coveringWriter, input);
  touch(covered.map((row) => row.entity));
  // Only the first cover of a row is the server's.
  if (covered.length > 0) await addNewRows(db, 'coveredRows', Object.keys(covered[0]), covered.map(Object.values));
};

/** Puts the server's rows back. */
export const liftOverlay = async ({ db, touch }) => {
  const covered = await db.selectFrom('coveredRows').selectAll().execute();
  const tables = [...new Set(covered.map((row) => row.entity))];
  const added = covered.filter((row) => !row.serverRow);
  await deleteRows(db, added);
  for (const table of tables) {
    const rows = covered.filter((row) => row.entity === table && row.serverRow).map((row) => JSON.parse(row.serverRow));
    if (rows.length > 0) await putRows(db, table, Object.keys(rows[0]), rows.map(Object.values));
  }
  if (covered.length > 0) await db.deleteFrom('coveredRows').execute();
  touch(tables);
};
