import { sql } from 'kysely';
import { attendanceRate } from '../rules/attendance.js';
import { MAX_CAPACITY } from '../rules/courses.js';
import { found } from '../rules/refusal.js';
import { findRow, pageOf } from './rows.js';

export const presentEnrollment = ({ stamp, ...row }) => ({
  ...row,
  attendanceRate: attendanceRate(row.presentCount, row.absentCount),
});

const SAME_NAME = sql`partition by replace(nameKey, ' ', '')`;
const NAMESAKE_COUNTS = [
  sql`count(*) over (${SAME_NAME})`.as('ofThatName'),
  sql`count(*) over (${SAME_NAME}, birthDate)`.as('ofThatBirth'),
  sql`row_number() over (${SAME_NAME}, birthDate order by studentId)`.as('number'),
];
const UNDERTAKINGS = sql`(select count(*) from documents
  where documents.studentId = enrollments.studentId and documents.kind = 'undertaking')`.as('undertakings');

// Namesakes are told apart by their birth. If that is the same too, they are numbered.
const presentOnRoll = ({ ofThatName, ofThatBirth, number, undertakings, ...row }) => {
  const birth = { birthDate: row.birthDate, birthYearOnly: Boolean(row.birthYearOnly) };
  const more = ofThatBirth > 1 && { lastDigits: (row.nationalId ?? row.phone)?.slice(-3) ?? null, number };
  return {
    ...presentEnrollment(row),
    ...birth,
    hasUndertaking: undertakings > 0,
    namesake: ofThatName > 1 ? { ...birth, ...more } : null,
  };
};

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
      .select([...NAMESAKE_COUNTS, UNDERTAKINGS])
      .orderBy('nameKey')
      .orderBy('studentId')
      .execute();
    if (rows.length === 0) found(await findRow(db, 'courses', { id }));
    return rows.map(presentOnRoll);
  });
};
