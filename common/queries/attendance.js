import { sql } from 'kysely';
import { MARKS } from '../rules/attendance.js';
import { found } from '../rules/refusal.js';
import { givenFilters, whereAll } from './conditions.js';
import { findRow } from './rows.js';

const countOfMark = (status) => sql`count(case when status = ${sql.lit(status)} then 1 end)`;

/** A course's marks, all of them or those of one date or student. */
export const readMarks = async (db, { courseId, sessionDate, studentId }) => {
  const marks = db
    .selectFrom('enrollments')
    .innerJoin('attendance', (join) =>
      join
        .onRef('attendance.courseId', '=', 'enrollments.courseId')
        .onRef('attendance.studentId', '=', 'enrollments.studentId'),
    )
    .select([
      'attendance.id',
      'enrollments.id as enrollmentId',
      'attendance.studentId',
      'sessionDate',
      'status',
      'marked',
      'updatedAt',
    ]);
  const rows = await whereAll(
    marks,
    givenFilters({ 'enrollments.courseId': courseId, 'enrollments.studentId': studentId, sessionDate }),
  )
    .orderBy('sessionDate')
    .orderBy('enrollments.studentId')
    .execute();
  return rows.map((row) => ({ ...row, marked: Boolean(row.marked) }));
};

export const listMarks = async (db, { id, sessionDate, studentId }) => {
  found(await findRow(db, 'courses', { id }));
  const items = await readMarks(db, { courseId: id, sessionDate, studentId });
  return { items, total: items.length };
};

/** The dates on which attendance was taken, newest first, each with its count of every mark. */
export const listSessions = async (db, { id }) => {
  found(await findRow(db, 'courses', { id }));
  const items = await db
    .selectFrom('attendance')
    .select(['sessionDate', ...MARKS.map((status) => countOfMark(status).as(status))])
    .where('courseId', '=', id)
    .groupBy('sessionDate')
    .orderBy('sessionDate', 'desc')
    .execute();
  return { items, total: items.length };
};
