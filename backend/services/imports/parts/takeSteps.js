import { byKey, findRows } from '../../../../common/queries/rows.js';
import { ANCESTRY } from '../../../../common/records/columns.js';
import { POINTERS } from '../../../../common/records/index.js';
import { ancestryUnder, findNamesake } from '../../../../common/rules/reference.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { everywhere } from '../../../../common/scope/within.js';
import { COUNTERS, recountSessions, recountStudents } from '../../../../common/writes/counters.js';
import { enrollStudents } from '../../../../common/writes/enrollments.js';
import { WRITES } from '../../../../common/writes/index.js';
import { studentColumns } from '../../../../common/writes/students.js';
import { groupBy } from '../../figures/breakdowns.js';
import { rowsAmong } from '../../storage/batches.js';
import { performWrite } from '../../writes/runWrite.js';
import { differingFrom } from '../students/recordChanges.js';
import { seatOf } from '../undo/planEnrollments.js';

// The steps were settled on an earlier state of the register. Each first checks that what it rests on still holds.

/** Another's save has made a step wrong. It is no `Refusal`, which would be stored as the request's answer. */
export class Overtaken extends Error {}

const requireStill = (holds) => {
  if (!holds) throw new Overtaken();
};

/** The `columns` of these records by id. They must all be there. */
const readAll = async (db, table, ids, columns = []) => {
  const records = byKey(await rowsAmong(db, table, 'id', ids, ['id', ...columns]), 'id');
  requireStill(ids.every((id) => !id || records.has(id)));
  return records;
};

/** Nobody may have edited these `{ id, updatedAt }`. */
const requireUnedited = async (db, table, seen) => {
  const ids = seen.map(({ id }) => id);
  const stored = await readAll(db, table, ids, ['updatedAt']);
  requireStill(seen.every(({ id, updatedAt }) => stored.get(id).updatedAt === updatedAt));
};

/** All that these rows of `table` point at must be there. Gives their villages by id. */
const requirePointedAt = async (db, table, rows) => {
  const targets = {};
  for (const { field, pointsAt } of POINTERS.filter((pointer) => pointer.table === table && !pointer.isList)) {
    const ids = rows.map((row) => row[field]);
    targets[field] = await readAll(db, pointsAt, ids, pointsAt === 'regions' ? ['level', ...ANCESTRY] : []);
  }
  return targets.villageId;
};

/** Gives the function from a step's fields to its student's columns. */
const checkPeople = async (db, steps) => {
  const people = steps.map(({ fields }) => fields);
  const nationalIds = people.map(({ nationalId }) => nationalId);
  const holders = await rowsAmong(db, 'students', 'nationalId', nationalIds, ['id', 'nationalId']);
  requireStill(holders.every(({ id, nationalId }) => steps[nationalIds.indexOf(nationalId)].id === id));
  const villages = await requirePointedAt(db, 'students', people);
  return (fields) => studentColumns(fields, villages.get(fields.villageId));
};

/** Each is `(tx, steps, { db, since })`, with all of the register as `db`. They run in this order. */
const TAKERS = {
  async item(tx, steps) {
    for (const { list, ...item } of steps.map((step) => step.item)) {
      const create = Object.values(WRITES).find(({ creates }) => creates === list);
      await performWrite(tx, create, item);
    }
  },

  async place(tx, steps, { db, since }) {
    const regions = steps.map(({ region }) => ({ ...region, updatedAt: tx.now }));
    const later = db.selectFrom('regions').selectAll().where('stamp', '>', since);
    const byOthers = await later.where('updatedAt', '<>', tx.now).execute();
    const siblingsOf = ({ parentId }) => byOthers.filter((other) => other.parentId === parentId);
    requireStill(!regions.some((region) => findNamesake(siblingsOf(region), region)));
    await tx.insert('regions', regions);
    // Only now, since some lie in one another.
    await requirePointedAt(db, 'regions', regions);
  },

  async course(tx, steps, { db }) {
    const courses = steps.map(({ course }) => course);
    const villages = await requirePointedAt(db, 'courses', courses);
    const rowOf = (course) => ({ ...course, ...ancestryUnder(villages.get(course.villageId)), updatedAt: tx.now });
    const ids = courses.map(({ id }) => id);
    await tx.insert('courses', courses.map(rowOf));
    await recountSessions(tx, ids);
  },

  // No edit of anyone's, so the import that added the course can still take it back.
  async seats(tx, steps, { db }) {
    await requireUnedited(db, 'courses', steps);
    for (const { id, capacity } of steps) await tx.derive('courses', { id }, { capacity });
  },

  async newcomer(tx, steps, { db }) {
    const columnsOf = await checkPeople(db, steps);
    const rowOf = ({ id, fields }) => Object.assign(columnsOf(fields), { id, createdBy: tx.userId, updatedAt: tx.now });
    await tx.insert('students', steps.map(rowOf));
  },

  async change(tx, steps, { db }) {
    await requireUnedited(tx.db, 'students', steps);
    const columnsOf = await checkPeople(db, steps);
    const stored = byKey(await findRows(db, 'students', { id: steps.map(({ id }) => id) }), 'id');
    for (const { id, fields } of steps)
      await tx.update('students', stored.get(id), differingFrom(stored.get(id), columnsOf(fields)));
  },

  async roll(tx, [{ courseId, newIds, knownIds }]) {
    // A limited user sees someone whom the file places elsewhere only once they are enrolled.
    const lookedUp = tx.lookedUp && ((studentIds) => studentIds);
    await performWrite({ ...tx, lookedUp }, enrollStudents, { courseId, studentIds: [...newIds, ...knownIds] });
  },

  async participation(tx, steps, { db }) {
    const enrollments = steps.map(({ enrollment }) => ({ ...enrollment, id: tx.newId(), enrolledAt: tx.now }));
    const studentIds = [...new Set(enrollments.map(({ studentId }) => studentId))];
    const courseOf = ({ enrollment, courseVersion = tx.now }) => ({
      id: enrollment.courseId,
      updatedAt: courseVersion,
    });
    await requireUnedited(db, 'courses', steps.map(courseOf));
    await readAll(db, 'students', studentIds);
    // A merge may have given someone a seat.
    const held = await rowsAmong(db, 'enrollments', 'studentId', studentIds, ['courseId', 'studentId']);
    const wanted = new Set(enrollments.map(seatOf));
    requireStill(!held.some((enrollment) => wanted.has(seatOf(enrollment))));

    await tx.insert('enrollments', enrollments);
    await tx.derive('enrollments', { studentId: studentIds, enrolledAt: tx.now }, COUNTERS.enrollments);
    await recountStudents(tx, studentIds);
  },
};

/**
 * Takes a batch of steps, and gives the rows that it changed.
 * They were settled at the stamp `since`, and answer these `questions`.
 */
export const takeSteps = async (tx, steps, { since, questions }) => {
  const [db, changesBefore] = [everywhere(tx.db), tx.changes.length];
  await requireUnedited(db, 'questions', questions);
  const alike = groupBy(steps, ({ what }) => what);
  try {
    for (const what in TAKERS) if (alike.has(what)) await TAKERS[what](tx, alike.get(what), { db, since });
  } catch (error) {
    throw error instanceof Refusal ? new Overtaken(error.code, { cause: error }) : error;
  }
  return tx.changes.slice(changesBefore);
};
