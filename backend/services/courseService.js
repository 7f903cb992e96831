import { getCourse } from '../../common/queries/courses.js';
import { byKey, countRows, findRow, findRows } from '../../common/queries/rows.js';
import { todayOf } from '../../common/queries/settings.js';
import { courseSchema, courseStatus } from '../../common/rules/courses.js';
import { validate } from '../../common/rules/fields.js';
import { ancestryUnder } from '../../common/rules/reference.js';
import { conflictOnField, found, invalidField, Refusal, requireVersion } from '../../common/rules/refusal.js';
import { searchKey } from '../../common/rules/text.js';
import {
  requireExisting,
  requireNoValidCertificate,
  requireOpenCourse,
  requireVillage,
} from '../../common/writes/checks.js';
import { recountMarks } from '../../common/writes/counters.js';
import { removeWithDependents } from '../../common/writes/writer.js';
import { claimId } from './writes/tombstones.js';

const STAFF_FIELDS = { lead: 'leadTeacherId', assistant: 'assistantIds' };

const checkedCourse = async (db, courseId, input) => {
  const { leadTeacherId, assistantIds, ...course } = validate(courseSchema, input);
  const village = await requireVillage(db, course.villageId);
  await requireExisting(db, 'specialties', 'specialtyId', course.specialtyId);
  await requireExisting(db, 'subjects', 'subjectIds', course.subjectIds);
  const staff = assistantIds.map((teacherId) => ({ courseId, teacherId, role: 'assistant' }));
  if (leadTeacherId) staff.push({ courseId, teacherId: leadTeacherId, role: 'lead' });
  return {
    columns: {
      ...course,
      nameKey: searchKey(course.title),
      subjectIds: JSON.stringify(course.subjectIds),
      ...ancestryUnder(village),
    },
    staff,
  };
};

const setStaff = async (tx, courseId, staff) => {
  const former = byKey(await findRows(tx.db, 'courseStaff', { courseId }), 'teacherId');
  for (const member of staff) {
    const stored = former.get(member.teacherId);
    if (former.delete(member.teacherId)) {
      if (stored.role !== member.role) await tx.update('courseStaff', stored, { role: member.role });
      continue;
    }
    const teacher = await findRow(tx.db, 'teachers', { id: member.teacherId });
    if (!teacher?.active)
      throw invalidField(STAFF_FIELDS[member.role], teacher ? 'teacher_inactive' : 'missing_teachers');
    await tx.insert('courseStaff', [member]);
  }
  for (const { teacherId, role } of former.values()) {
    if (await countRows(tx.db, 'evaluations', { courseId, teacherId }))
      throw conflictOnField(STAFF_FIELDS[role], 'teacher_evaluated');
    await tx.remove('courseStaff', { courseId, teacherId });
  }
};

const requireRoomForRecords = async (db, courseId, { capacity, startDate, endDate }) => {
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

export const createCourse = async (tx, input) => {
  const id = await claimId(tx, 'courses', input);
  const { columns, staff } = await checkedCourse(tx.db, id, input);
  await tx.insert('courses', [{ id, ...columns, updatedAt: tx.now }]);
  await setStaff(tx, id, staff);
  return getCourse(tx.db, { id }, tx.now);
};

export const updateCourse = async (tx, id, input) => {
  const stored = await requireOpenCourse(tx.db, id);
  const current = await getCourse(tx.db, { id }, tx.now);
  requireVersion(current, input.updatedAt);
  const { columns, staff } = await checkedCourse(tx.db, id, { ...current, ...input });
  await requireRoomForRecords(tx.db, id, columns);
  await tx.update('courses', stored, columns);
  await setStaff(tx, id, staff);
  return getCourse(tx.db, { id }, tx.now);
};

export const deleteCourse = async (tx, id) => {
  await requireOpenCourse(tx.db, id);
  await requireNoValidCertificate(tx.db, { courseId: id });
  const { enrollments } = await removeWithDependents(tx, 'courses', id);
  await recountMarks(
    tx,
    id,
    enrollments.map((row) => row.studentId),
  );
};

export const archiveCourse = async (tx, id) => {
  const course = await requireOpenCourse(tx.db, id);
  if (courseStatus(course, await todayOf(tx.db, tx.now)) !== 'finished') throw new Refusal(409, 'course_not_finished');
  await tx.update('courses', course, { archivedAt: tx.now });
  return getCourse(tx.db, { id }, tx.now);
};

export const unarchiveCourse = async (tx, id) => {
  const course = found(await findRow(tx.db, 'courses', { id }));
  if (!course.archivedAt) throw new Refusal(409, 'course_not_archived');
  await tx.update('courses', course, { archivedAt: null });
  // Devices dropped these marks when the course was archived.
  await tx.derive('attendance', { courseId: id }, {});
  return getCourse(tx.db, { id }, tx.now);
};
