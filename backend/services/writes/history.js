import { rowKeyOf } from '../../../common/schema/tables.js';
import { insertRows, perStatement } from '../../../common/writes/writer.js';

// Columns that are derived, secret, or already part of the history row.
const NOT_RECORDED = new Set([
  ...['id', 'stamp', 'updatedAt', 'createdAt', 'createdBy', 'enrolledAt', 'studentId', 'courseId', 'sessionDate'],
  ...['nameKey', 'uniqueKey', 'qualificationsKey', 'stateId', 'departmentId', 'municipalityId'],
  ...['presentCount', 'absentCount', 'excusedCount', 'sessionCount', 'firstPresentOn', 'lastPresentOn'],
  ...['authId', 'passwordHash', 'fileKey'],
]);

const changedColumns = ({ before, after }) =>
  Object.keys(after ?? before).filter(
    (column) => !NOT_RECORDED.has(column) && (before?.[column] ?? null) !== (after?.[column] ?? null),
  );

const isRecorded = (change) => !change.before || !change.after || changedColumns(change).length > 0;

const describeChange = ({ table, before, after }) => {
  const row = after ?? before;
  return {
    action: before ? (after ? 'update' : 'delete') : 'create',
    entity: table,
    studentId: table === 'students' ? row.id : row.studentId,
    courseId: table === 'courses' ? row.id : row.courseId,
    before,
    after,
  };
};

/** Like entries of one write, such as a session's marks, form a batch: a list shows its first row, with its size. */
const inBatches = (entries) => {
  const batches = new Map();
  for (const entry of entries) {
    const likeness = `${entry.action} ${entry.entity} ${entry.courseId}`;
    if (!batches.has(likeness)) batches.set(likeness, []);
    batches.get(likeness).push(entry);
  }
  return [...batches.values()].flatMap(([first, ...others]) => [{ ...first, batchSize: others.length + 1 }, ...others]);
};

export const recordHistory = async ({ db, stamp, now, user, changes, events }) => {
  const asRow = ({ action, entity, before, after, values = after, rowKey, studentId, courseId, batchSize = 0 }) => {
    const columns = after || before ? changedColumns({ before, after }) : undefined;
    return {
      at: now,
      userId: user?.id,
      userName: user?.name,
      action,
      entity,
      rowKey: columns ? rowKeyOf(entity, after ?? before) : rowKey,
      studentId,
      courseId,
      oldValues: JSON.stringify(before, columns),
      newValues: JSON.stringify(values, columns),
      batchSize,
      stamp,
    };
  };
  // Rows are worded a statement at a time, which lets an import give way to other requests.
  for (const entries of perStatement(inBatches([...changes.filter(isRecorded).map(describeChange), ...events]))) {
    await insertRows(db, 'history', entries.map(asRow));
  }
};

/** Keeps who did what and when to deleted students, but none of the values. */
export const eraseFromHistory = (db, studentIds) =>
  db.updateTable('history').set({ oldValues: null, newValues: null }).where('studentId', 'in', studentIds).execute();
