import { byKey, findRow, findRows } from '../../../../common/queries/rows.js';
import { fieldsWhere } from '../../../../common/records/columns.js';
import { POINTERS, RECORDS } from '../../../../common/records/index.js';
import { everywhere } from '../../../../common/scope/within.js';
import { rowsAmong } from '../../storage/batches.js';
import { findEditedSince, planChanges } from './importedValues.js';

// Each may use the ones after it.
const LISTS = ['cooperatives', 'specialties', 'regions'];
const RESULT_FIELDS = fieldsWhere(RECORDS.enrollments, ({ pointsAt }) => !pointsAt);

const pointersAt = (table) => POINTERS.filter(({ pointsAt }) => pointsAt === table);

/** The tables whose rows tie a student to a course, with their two fields. */
const TIES = pointersAt('students').flatMap(({ table, field }) =>
  pointersAt('courses')
    .filter((course) => course.table === table && table !== 'enrollments')
    .map((course) => ({ table, studentField: field, courseField: course.field })),
);

/** Gives `isListed(id, courseId)`: whether a later import that still stands named that record, for that course if one is given. */
const laterLists = async (db, { stamp }) => {
  const later = await db
    .selectFrom('imports')
    .select(['courseId', 'listedIds'])
    .where('stamp', '>', stamp)
    .where('listedIds', 'is not', null)
    .execute();
  const lists = later.map(({ courseId, listedIds }) => ({ courseId, ids: new Set(JSON.parse(listedIds)) }));
  return (id, courseId) => lists.some((list) => list.ids.has(id) && list.courseId === (courseId ?? list.courseId));
};

/** The import's enrollments, each with the `reason` why it must stay, if it must. */
const planEnrollments = async (db, { courseId, importedAt }, isListed) => {
  const course = courseId && (await findRow(db, 'courses', { id: courseId }));
  if (!course) return [];
  const tied = new Set();
  for (const { table, studentField, courseField } of TIES)
    for (const row of await rowsAmong(db, table, courseField, [courseId], [studentField])) tied.add(row[studentField]);

  const reasonFor = (enrollment) => {
    if (course.archivedAt) return 'archived';
    if (tied.has(enrollment.studentId) || RESULT_FIELDS.some((field) => enrollment[field] !== null)) return 'used';
    return isListed(enrollment.studentId, courseId) ? 'listed' : undefined;
  };
  return (await findRows(db, 'enrollments', { courseId, enrolledAt: importedAt })).map((enrollment) => ({
    ...{ what: 'enrollment', table: 'students', id: enrollment.studentId, courseId },
    reason: reasonFor(enrollment),
  }));
};

/** The ids, among these, at which a row of another table points. `goes(table, row)` is true of a row that is itself going. */
const findUsed = async (db, table, ids, goes) => {
  const used = new Set();
  for (const { table: user, field, isList, foundThrough } of pointersAt(table)) {
    // Rows that are found through another table keep their row of that table, which is looked at.
    if (foundThrough || user === table) continue;
    const columns = [...new Set([field, ...RECORDS[user].key])];
    const rows = await (isList
      ? db.selectFrom(user).select(columns).execute()
      : rowsAmong(db, user, field, ids, columns));
    for (const row of rows)
      if (!goes(user, row)) for (const id of isList ? JSON.parse(row[field]) : [row[field]]) used.add(id);
  }
  return used;
};

/** A place stays while any place under it does, whether the import made that one or not. */
const keepAncestors = async (db, steps) => {
  const stepOf = byKey(steps, 'id');
  const children = byKey(await rowsAmong(db, 'regions', 'parentId', [...stepOf.keys()], ['id', 'parentId']), 'id');
  for (const child of children.values()) {
    if (stepOf.has(child.id) && !stepOf.get(child.id).reason) continue;
    for (let place = child; place; place = children.get(place.parentId)) stepOf.get(place.parentId).reason ??= 'used';
  }
};

/**
 * What undoing an import would do now, as steps of `{ what, table, id, reason }`. `what` is a `record` to delete, an
 * `enrollment` to end, or a `change` to take back. A step with a `reason` is not taken. It writes nothing.
 */
export const planUndo = async (db, past, mayChangeLists) => {
  const { updatedIds = [], itemIds = {} } = JSON.parse(past.otherIds) ?? {};
  const isListed = await laterLists(db, past);
  const enrollments = await planEnrollments(db, past, isListed);
  const enrollmentOf = byKey(enrollments, 'id');
  const changes = await planChanges(db, past, updatedIds);
  // A record that is put back as it was no longer names what the import created.
  const leaving = new Set(changes.filter(({ reason }) => !reason).map(({ id }) => id));
  const goes = (table, { id, studentId, courseId }) =>
    table === 'enrollments' ? courseId === past.courseId && enrollmentOf.has(studentId) : leaving.has(id);

  const added = { ...itemIds, [past.kind]: JSON.parse(past.recordIds) };
  const records = [];
  for (const table of ['students', ...LISTS].filter((name) => added[name])) {
    const stored = await rowsAmong(db, table, 'id', added[table], ['id', 'updatedAt']);
    const edited = await findEditedSince(db, past, table, stored);
    const used = await findUsed(everywhere(db), table, added[table], goes);
    const reasonFor = (id) => {
      if (edited.has(id)) return 'changed';
      if (used.has(id)) return 'used';
      if (isListed(id)) return 'listed';
      return table === 'students' || mayChangeLists ? enrollmentOf.get(id)?.reason : 'administrator';
    };
    const steps = stored.map(({ id }) => ({ what: 'record', table, id, reason: reasonFor(id) }));
    if (table === 'regions') await keepAncestors(db, steps);
    for (const { id, reason } of steps) if (!reason) leaving.add(id);
    records.push(steps);
  }

  // Whoever the import added and is kept, is kept whole: their one step stands for their enrollment too.
  const keptWhole = records.flat().filter(({ id, reason }) => reason && enrollmentOf.has(id));
  for (const step of keptWhole) {
    step.enrolled = true;
    enrollmentOf.delete(step.id);
  }
  return [...enrollmentOf.values(), ...changes, ...records.flat()];
};
