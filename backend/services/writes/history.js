import { rowKeyOf } from '../../../common/schema/tables.js';
import { insertRows } from '../../../common/writes/writer.js';

// Columns that are derived, secret, or already part of the history row.
const NOT_RECORDED = new Set([
  ...['id', 'stamp', 'updatedAt', 'createdAt', 'createdBy', 'enrolledAt', 'studentId', 'courseId'],
  ...['nameKey', 'uniqueKey', 'qualificationsKey', 'stateId', 'departmentId', 'municipalityId'],
  ...['presentCount', 'absentCount', 'excusedCount', 'sessionCount', 'firstPresentOn', 'lastPresentOn'],
  ...['authId', 'passwordHash', 'fileKey'],
]);

const describeChange = ({ table, before, after }) => {
  const row = after ?? before;
  const columns = Object.keys(row).filter(
    (column) => !NOT_RECORDED.has(column) && (before?.[column] ?? null) !== (after?.[column] ?? null),
  );
  if (before && after && columns.length === 0) return [];
  return {
    action: before ? (after ? 'update' : 'delete') : 'create',
    entity: table,
    rowKey: rowKeyOf(table, row),
    studentId: table === 'students' ? row.id : row.studentId,
    courseId: table === 'courses' ? row.id : row.courseId,
    oldValues: before && JSON.stringify(before, columns),
    newValues: after && JSON.stringify(after, columns),
  };
};

const describeEvent = ({ values, ...event }) => ({ ...event, newValues: values && JSON.stringify(values) });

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

export const recordHistory = ({ db, stamp, now, user, changes, events }) => {
  const rows = inBatches([...changes.flatMap(describeChange), ...events.map(describeEvent)]).map((entry) => ({
    at: now,
    userId: user?.id ?? null,
    userName: user?.name ?? null,
    action: entry.action,
    entity: entry.entity,
    rowKey: entry.rowKey ?? null,
    studentId: entry.studentId ?? null,
    courseId: entry.courseId ?? null,
    oldValues: entry.oldValues ?? null,
    newValues: entry.newValues ?? null,
    batchSize: entry.batchSize ?? 0,
    stamp,
  }));
  return insertRows(db, 'history', rows);
};

/** Keeps who did what and when to a deleted student, but none of the values. */
export const eraseFromHistory = (db, studentId) =>
  db.updateTable('history').set({ oldValues: null, newValues: null }).where('studentId', '=', studentId).execute();
