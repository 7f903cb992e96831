import { sql } from 'kysely';

// Marks are most of the history, and those of one roll call differ only in their student and values. So each after the
// first is stored short: with just those, and in `likeId` the entry that says the rest.

const SHARED = ['at', 'savedAt', 'userId', 'userName', 'action', 'entity', 'courseId'];
const DATE_PART = '/YYYY-MM-DD'.length;

const rollCallOf = ({ entity, stamp, action, courseId, rowKey }) =>
  entity === 'attendance' && [stamp, action, courseId, rowKey.slice(-DATE_PART)].join();

export const areOfOneRollCall = (row, other) => Boolean(rollCallOf(row)) && rollCallOf(row) === rollCallOf(other);

export const shorten = ({ studentId, oldValues, newValues, batchSize, stamp }, likeId) => ({
  ...{ at: '', action: '', entity: '' },
  ...{ studentId, oldValues, newValues, batchSize, stamp, likeId },
});

/** Selects from the history with every entry in full. Only `id` and `studentId` are indexed in it. */
export const selectFullEntries = (db) => {
  const rowKey = sql`case when model.id is null then entry.rowKey else concat(model.courseId, '/',
    coalesce(entry.rowKey, entry.studentId), substr(model.rowKey, ${sql.lit(-DATE_PART)})) end`;
  return db.selectFrom(
    db
      .selectFrom('history as entry')
      .leftJoin('history as model', 'model.id', 'entry.likeId')
      .select(['id', 'studentId', 'oldValues', 'newValues', 'batchSize', 'stamp'].map((column) => `entry.${column}`))
      .select(({ fn }) => SHARED.map((column) => fn.coalesce(`model.${column}`, `entry.${column}`).as(column)))
      .select(rowKey.as('rowKey'))
      .as('history'),
  );
};

/** Before a merge files a student's entries under another, has the short ones remember whose they were. */
export const keepStudentInEntries = (db, studentId) =>
  db
    .updateTable('history')
    .set({ rowKey: studentId })
    .where(sql`studentId = ${studentId} and likeId is not null and rowKey is null`)
    .execute();
