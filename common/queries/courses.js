import { sql } from 'kysely';
import { attendanceRate } from '../rules/attendance.js';
import { courseStatus } from '../rules/courses.js';
import { found } from '../rules/refusal.js';
import { givenFilters, hasWords, inRegion, matching, whereAll } from './conditions.js';
import { presentEvaluation } from './evaluations.js';
import { byNameOf, findRow, findRows, pageOf, sorted } from './rows.js';
import { todayOf } from './settings.js';

const SORTS = {
  title: 'nameKey',
  kind: 'kind',
  startDate: 'startDate',
  village: byNameOf('regions', 'courses.villageId'),
  specialty: byNameOf('specialties', 'courses.specialtyId'),
  enrolledCount: sql`(select count(*) from enrollments where courseId = courses.id)`,
};

const readRollTotals = (db, courseId) =>
  db
    .selectFrom('enrollments')
    .select(({ fn }) => [
      'courseId',
      fn.countAll().as('enrolled'),
      fn.sum('presentCount').as('present'),
      fn.sum('absentCount').as('absent'),
    ])
    .where(matching({ courseId }))
    .groupBy('courseId')
    .execute();

const readStaff = (db, courseId) =>
  db
    .selectFrom('courseStaff')
    .innerJoin('teachers', 'teachers.id', 'teacherId')
    .select(['courseId', 'teacherId', 'courseStaff.role', 'name', 'gender'])
    .where(matching({ courseId }))
    .orderBy('courseStaff.role', 'desc')
    .orderBy('nameKey')
    .orderBy('teacherId')
    .execute();

const presentCourses = async (db, rows, now) => {
  const ids = rows.map((row) => row.id);
  const today = await todayOf(db, now);
  const totals = new Map((await readRollTotals(db, ids)).map((total) => [total.courseId, total]));
  const allStaff = await readStaff(db, ids);
  return rows.map(({ nameKey, stamp, ...course }) => {
    const { enrolled = 0, present = 0, absent = 0 } = totals.get(course.id) ?? {};
    const staff = allStaff.filter((member) => member.courseId === course.id);
    const idsOf = (role) => staff.filter((member) => member.role === role).map((member) => member.teacherId);
    return {
      ...course,
      subjectIds: JSON.parse(course.subjectIds),
      status: courseStatus(course, today),
      enrolledCount: enrolled,
      attendanceRate: attendanceRate(present, absent),
      leadTeacherId: idsOf('lead')[0] ?? null,
      assistantIds: idsOf('assistant'),
      staff,
    };
  });
};

export const courseConditions = async (
  db,
  { search, regionId, specialtyId, kind, archived, imported, heldOn, projectId, unassigned },
) => [
  ...givenFilters({ 'courses.specialtyId': specialtyId, 'courses.kind': kind, 'courses.projectId': projectId }),
  unassigned && sql`courses.projectId is null`,
  regionId && (await inRegion(db, 'courses', regionId)),
  archived != null && (archived ? sql`archivedAt is not null` : sql`archivedAt is null`),
  imported != null && (imported ? sql`importedSessions is not null` : sql`importedSessions is null`),
  heldOn && sql`${heldOn} between courses.startDate and courses.endDate`,
  search && hasWords('courses.nameKey', search),
];

export const listCourses = async (db, params, now) =>
  pageOf(whereAll(db.selectFrom('courses'), await courseConditions(db, params)), params, async (page) =>
    presentCourses(
      db,
      await sorted(page, SORTS, params).orderBy('startDate', 'desc').orderBy('id').selectAll().execute(),
      now,
    ),
  );

/** The course as a list gives it, with each member of its staff's evaluation, or null. */
export const getCourse = async (db, { id }, now) => {
  const [course] = await presentCourses(db, [found(await findRow(db, 'courses', { id }))], now);
  if (course.staff.length === 0) return course;
  const evaluations = (await findRows(db, 'evaluations', { courseId: id })).map(presentEvaluation);
  const evaluationOf = (member) => evaluations.find(({ teacherId }) => teacherId === member.teacherId) ?? null;
  return { ...course, staff: course.staff.map((member) => ({ ...member, evaluation: evaluationOf(member) })) };
};
