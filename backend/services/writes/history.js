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

export const recordHistory = ({ db, stamp, now, user, changes, events }) =>
  insertRows(
    db,
    'history',
    [...changes.flatMap(describeChange), ...events.map(describeEvent)].map(
      ({ action, entity, rowKey = null, studentId = null, courseId = null, oldValues = null, newValues = null }) => ({
        at: now,
        userId: user?.id ?? null,
        userName: user?.name ?? null,
        action,
        entity,
        rowKey,
        studentId,
        courseId,
        oldValues,
        newValues,
        stamp,
      }),
    ),
  );

/** Keeps who did what and when to a deleted student, but none of the values. */
export const eraseFromHistory = (db, studentId) =>
  db.updateTable('history').set({ oldValues: null, newValues: null }).where('studentId', '=', studentId).execute();
