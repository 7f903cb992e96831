import { MENTIONS } from '../../../../common/queries/pointers.js';
import { byKey } from '../../../../common/queries/rows.js';
import { RECORDS } from '../../../../common/records/index.js';
import { everywhere } from '../../../../common/scope/within.js';
import { rowsAmong } from '../../storage/batches.js';
import { findEditedSince, planChanges } from './importedValues.js';
import { planEnrollments, pointersAt, seatOf } from './planEnrollments.js';

// Each may use the ones after it.
const LISTS = ['cooperatives', 'specialties', 'regions'];

/** Gives `isListed(id, courseId)`: whether a later import that still stands named that record, for that course if one is given. */
export const laterLists = async (db, { stamps }) => {
  const later = await db
    .selectFrom('imports')
    .select(['courseId', 'listedIds'])
    .where('stamp', '>', stamps.at(-1))
    .where('listedIds', 'is not', null)
    .execute();
  const lists = later.map(({ courseId, listedIds }) => ({ courseId, ids: new Set(JSON.parse(listedIds)) }));
  return (id, courseId) => lists.some((list) => list.ids.has(id) && list.courseId === (courseId ?? list.courseId));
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
  for (const { table: user, field } of MENTIONS)
    for (const row of await db.selectFrom(user).select(field).execute())
      for (const id of row[field]?.match(/[\da-f-]{36}/g) ?? []) used.add(id);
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
 * How to undo now what was `doneBy` an import, as steps of `{ what, table, id, reason }`. `what` is a `record` to delete,
 * an `enrollment` to end, or a `change` to take back. A step with a `reason` is not taken. It writes nothing.
 */
export const planUndo = async (db, past, { mayChangeLists, isListed }) => {
  const { added, updatedIds, courseIds } = past;
  const enrollments = await planEnrollments(db, past, courseIds, isListed);
  const seats = new Set(enrollments.map(({ id, courseId }) => seatOf({ courseId, studentId: id })));
  // An enrollment that stays holds its student and its course, for the same reason.
  const staying = enrollments.filter(({ reason }) => reason);
  const holding = new Map([...byKey(staying, 'id'), ...byKey(staying, 'courseId')]);
  const changes = await planChanges(db, past, updatedIds);
  // A record that is put back as it was no longer names what the import created.
  const leaving = new Set(changes.filter(({ reason }) => !reason).map(({ id }) => id));
  const goes = (table, row) => (table === 'enrollments' ? seats.has(seatOf(row)) : leaving.has(row.id));

  const records = [];
  for (const table of ['students', 'courses', ...LISTS].filter((name) => added[name])) {
    // A newcomer from elsewhere leaves a limited user's sight with their enrollment, which goes first.
    const reader = table === 'students' ? everywhere(db) : db;
    const stored = await rowsAmong(reader, table, 'id', added[table], ['id', 'updatedAt']);
    const edited = await findEditedSince(reader, past, table, stored);
    const used = await findUsed(everywhere(db), table, added[table], goes);
    const reasonFor = (id) => {
      if (table === 'courses' && holding.has(id)) return holding.get(id).reason === 'archived' ? 'archived' : 'used';
      if (edited.has(id)) return 'changed';
      if (used.has(id)) return 'used';
      if (isListed(id)) return 'listed';
      return !LISTS.includes(table) || mayChangeLists ? holding.get(id)?.reason : 'administrator';
    };
    const steps = stored.map(({ id }) => ({ what: 'record', table, id, reason: reasonFor(id) }));
    if (table === 'regions') await keepAncestors(db, steps);
    for (const { id, reason } of steps) if (!reason) leaving.add(id);
    records.push(steps);
  }

  // A wrong summary must leave the figures even if its person stays.
  if (past.kind === 'participations') return [...enrollments, ...changes, ...records.flat()];

  const enrollmentOf = byKey(enrollments, 'id');
  // Whoever the import added and is kept, is kept whole: their one step stands for their enrollment too.
  const keptWhole = records.flat().filter(({ id, reason }) => reason && enrollmentOf.has(id));
  for (const step of keptWhole) {
    step.enrolled = true;
    enrollmentOf.delete(step.id);
  }
  return [...enrollmentOf.values(), ...changes, ...records.flat()];
};
