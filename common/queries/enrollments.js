import { attendanceRate } from '../rules/attendance.js';
import { MAX_CAPACITY } from '../rules/courses.js';
import { found } from '../rules/refusal.js';
import { findRow, pageOf } from './rows.js';

export const presentEnrollment = ({ stamp, ...row }) => ({
  ...row,
  attendanceRate: attendanceRate(row.presentCount, row.absentCount),
});

/** A course's roll by name: all of it, unless a page is asked for. */
export const listEnrollments = async (db, { id, page, pageSize }) => {
  const roll = db
    .selectFrom('enrollments')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .where('courseId', '=', id);
  return pageOf(roll, { page, pageSize: pageSize ?? MAX_CAPACITY }, async (query) => {
    const rows = await query
      .selectAll('enrollments')
      .select(['fullName', 'gender', 'birthDate', 'birthYearOnly', 'nationalId', 'phone', 'villageId'])
      .orderBy('nameKey')
      .orderBy('studentId')
      .execute();
    if (rows.length === 0) found(await findRow(db, 'courses', { id }));
    return rows.map((row) => ({ ...presentEnrollment(row), birthYearOnly: Boolean(row.birthYearOnly) }));
  });
};
