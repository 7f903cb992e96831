import { getCourse } from '../queries/courses.js';
import { byKey, countRows, findRow, findRows } from '../queries/rows.js';
import { getSettings, todayOf } from '../queries/settings.js';
import { toColumns } from '../records/columns.js';
import { courses } from '../records/courses.js';
import { MARKS } from '../rules/attendance.js';
import { courseSchema, courseStatus } from '../rules/courses.js';
import { daysOf } from '../rules/dates.js';
import { validate } from '../rules/fields.js';
import { ancestryUnder } from '../rules/reference.js';
import { conflictOnField, found, invalidField, Refusal } from '../rules/refusal.js';
import { countScores } from '../rules/results.js';
import { resendMarks } from './attendance.js';
import {
  pointerRules,
  requireNoOutcomes,
  requireNoValidCertificate,
  requireOpenCourse,
  requireVillage,
} from './checks.js';
import { recountMarks } from './counters.js';
import { pick, requireNoMore, requireUnchanged } from './edits.js';
import { removeWithDependents } from './writer.js';

const STAFF_FIELDS = { lead: 'leadTeacherId', assistant: 'assistantIds' };
const FIELDS = Object.keys(courseSchema.fields);

const QUEUED_FORM = {
  table: 'courses',
  fields: FIELDS,
  needs: ({ leadTeacherId, assistantIds = [] }) =>
    [leadTeacherId, ...assistantIds].filter(Boolean).map((id) => ['teachers', { id }]),
};

/** How the stored staff differs from the one that a course's form names. */
const compareStaff = async (db, { id: courseId, leadTeacherId, assistantIds }) => {
  // A device may lay its new lead over a pulled copy in which they assist.
  const assisting = assistantIds.filter((teacherId) => teacherId !== leadTeacherId);
  const wanted = assisting.map((teacherId) => ({ courseId, teacherId, role: 'assistant' }));
  if (leadTeacherId) wanted.push({ courseId, teacherId: leadTeacherId, role: 'lead' });
  const stored = await findRows(db, 'courseStaff', { courseId });
  const [wantedById, storedById] = [wanted, stored].map((members) => byKey(members, 'teacherId'));
  return {
    joining: wanted.filter(({ teacherId }) => !storedById.has(teacherId)),
    staying: stored.filter(({ teacherId }) => wantedById.has(teacherId)),
    leaving: stored.filter(({ teacherId }) => !wantedById.has(teacherId)),
    roleOf: ({ teacherId }) => wantedById.get(teacherId).role,
  };
};

const checkStaff = async (db, course) => {
  const { joining, leaving } = await compareStaff(db, course);
  for (const { teacherId, role } of joining) {
    const teacher = await findRow(db, 'teachers', { id: teacherId });
    if (!teacher?.active) throw invalidField(STAFF_FIELDS[role], teacher ? 'teacher_inactive' : 'missing_teachers');
  }
  for (const { courseId, teacherId, role } of leaving) {
    if (await countRows(db, 'evaluations', { courseId, teacherId }))
      throw conflictOnField(STAFF_FIELDS[role], 'teacher_evaluated');
  }
};

const saveStaff = async (tx, course) => {
  const { joining, staying, leaving, roleOf } = await compareStaff(tx.db, course);
  await tx.insert('courseStaff', joining);
  for (const member of staying)
    if (member.role !== roleOf(member)) await tx.update('courseStaff', member, { role: roleOf(member) });
  for (const { courseId, teacherId } of leaving) await tx.remove('courseStaff', { courseId, teacherId });
};

const checkCourse = async (db, input) => {
  const course = { ...validate(courseSchema, input), id: input.id };
  await requireVillage(db, course.villageId, ...pointerRules('courses', course));
  await checkStaff(db, course);
  return course;
};

const requireRoomForRecords = async (db, { id: courseId, capacity, startDate, endDate }) => {
  if (capacity < (await countRows(db, 'enrollments', { courseId })))
    throw conflictOnField('capacity', 'capacity_below_enrolled');
  const { first, last } = await db
    .selectFrom('attendance')
    .select(({ fn }) => [fn.min('sessionDate').as('first'), fn.max('sessionDate').as('last')])
    .where('courseId', '=', courseId)
    .executeTakeFirst();
  if (first && first < startDate) throw conflictOnField('startDate', 'dates_leave_out_session');
  if (last && last > endDate) throw conflictOnField('endDate', 'dates_leave_out_session');
};

const requirePastDates = async ({ db, now }, course, importedSessions) => {
  if (course.endDate >= (await todayOf(db, now))) throw invalidField('endDate', 'course_not_past');
  if (daysOf(course) < importedSessions) throw conflictOnField('endDate', 'dates_leave_out_session');
};

const columnsFor = async (db, course) => ({
  ...toColumns(courses, course),
  ...ancestryUnder(await findRow(db, 'regions', { id: course.villageId })),
});

export const savedCourse = ({ db, now }, { id }) => getCourse(db, { id }, now);

export const createCourse = {
  method: 'post',
  path: '/courses',
  status: 201,
  access: 'edit',
  queued: { does: 'create', ...QUEUED_FORM },
  creates: 'courses',
  schema: courseSchema,
  check: ({ db }, input) => checkCourse(db, input),

  async apply(tx, course) {
    if (await findRow(tx.db, 'courses', { id: course.id })) return;
    await tx.insert('courses', [{ id: course.id, ...(await columnsFor(tx.db, course)), updatedAt: tx.now }]);
    await saveStaff(tx, course);
  },

  answer: savedCourse,
};

export const updateCourse = {
  method: 'put',
  path: '/courses/:id',
  status: 200,
  access: 'edit',
  queued: { does: 'edit', ...QUEUED_FORM },
  schema: courseSchema,

  async check(tx, input) {
    await requireOpenCourse(tx.db, input.id);
    const current = await savedCourse(tx, input);
    requireUnchanged(current, input, FIELDS);
    const course = await checkCourse(tx.db, { ...current, ...input });
    await requireRoomForRecords(tx.db, course);
    if (current.importedSessions) await requirePastDates(tx, course, current.importedSessions);
    return { ...course, updatedAt: input.updatedAt };
  },

  async apply(tx, { id, ...changes }, known) {
    const stored = await findRow(tx.db, 'courses', { id });
    if (!stored) return;
    const course = pick(known ? changes : { ...(await savedCourse(tx, { id })), ...changes }, FIELDS);
    await tx.update('courses', stored, await columnsFor(tx.db, course));
    await saveStaff(tx, { ...course, id });
    if (stored.dormant && known) await resendMarks(tx, id);
    // A summary's days count on the end date.
    if (stored.importedSessions && course.endDate !== stored.endDate) {
      const studentIds = (await findRows(tx.db, 'enrollments', { courseId: id })).map(({ studentId }) => studentId);
      await recountMarks(tx, id, studentIds);
    }
  },

  answer: savedCourse,
};

/** How much goes with a course. Its marks, scores and attachments are left out with no `db` to count them in. */
const attachedTo = async (db, course) => {
  const roll = db && (await findRows(db, 'enrollments', { courseId: course.id }));
  const marks = MARKS.map((mark) => [mark, db && roll.reduce((total, row) => total + row[`${mark}Count`], 0)]);
  return {
    enrollments: course.enrolledCount,
    sessions: course.sessionCount,
    evaluations: course.staff.filter(({ evaluation }) => evaluation).length,
    crowd: course.headCountFemale + course.headCountMale,
    scores: db && countScores(roll),
    // By id: in a count, a file that still waits on the device would hide one that a colleague has added.
    attachments: db && (await findRows(db, 'attachments', { courseId: course.id })).map(({ id }) => id),
    ...Object.fromEntries(marks),
  };
};

export const deleteCourse = {
  method: 'delete',
  path: '/courses/:id',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'courses',
    doneCode: 'not_found',
    clean: async ({ db }, { id, updatedAt, seen }) => ({
      id,
      updatedAt,
      seen: pick(seen, FIELDS),
      attached: await attachedTo(db, seen),
    }),
  },

  async check(tx, { id, attached, ...edit }) {
    await requireOpenCourse(tx.db, id);
    await requireNoValidCertificate(tx.db, { courseId: id });
    await requireNoOutcomes(tx.db, { courseId: id });
    const current = await savedCourse(tx, { id });
    requireNoMore(current, await attachedTo(tx.db, current), attached);
    if (edit.updatedAt) requireUnchanged(current, edit, FIELDS);
    return { id };
  },

  async apply(tx, { id }, known) {
    // Listing up to 90,000 marks would hold up every other write. A device must list them, to take the write back.
    if (known) await tx.discard('attendance', { courseId: id });
    const { enrollments } = await removeWithDependents(tx, 'courses', id);
    const studentIds = enrollments.map(({ studentId }) => studentId);
    await recountMarks(tx, id, studentIds);
  },
};

export const archiveCourse = {
  method: 'post',
  path: '/courses/:id/archive',
  status: 200,
  access: 'edit',

  async check({ db, now }, { id }) {
    const status = courseStatus(await requireOpenCourse(db, id), await todayOf(db, now));
    if (status !== 'finished') throw new Refusal(409, 'course_not_finished');
    return { id };
  },

  async apply(tx, { id }) {
    // So that a later change of the setting alters nobody's completion of it.
    const { completionPercent } = await getSettings(tx.db);
    await tx.updateIfThere('courses', { id, archivedAt: null }, { archivedAt: tx.now, completionPercent });
  },

  answer: savedCourse,
};

export const unarchiveCourse = {
  method: 'post',
  path: '/courses/:id/unarchive',
  status: 200,
  access: 'administer',

  async check({ db }, { id }) {
    if (!found(await findRow(db, 'courses', { id })).archivedAt) throw new Refusal(409, 'course_not_archived');
    return { id };
  },

  async apply(tx, { id }) {
    await tx.updateIfThere('courses', { id }, { archivedAt: null, completionPercent: null });
    await resendMarks(tx, id);
  },

  answer: savedCourse,
};
