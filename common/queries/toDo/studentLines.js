import { sql } from 'kysely';
import { countOf, hasRows, pageOf } from '../rows.js';

/** A line of students, each with the course that it concerns. `enrollmentsOf(db, asked)` gives the query for them. */
const ofEnrollments = (enrollmentsOf) => ({
  count: (db, asked) => countOf(enrollmentsOf(db, asked)),
  list: (db, asked) =>
    pageOf(enrollmentsOf(db, asked), asked, (page) =>
      page
        .innerJoin('students', 'students.id', 'enrollments.studentId')
        .innerJoin('courses', 'courses.id', 'enrollments.courseId')
        .select(['enrollments.studentId', 'fullName', 'phone', 'students.villageId'])
        .select(['enrollments.courseId', 'title', 'lastPresentOn'])
        .orderBy('courses.startDate', 'desc')
        .orderBy('courses.id')
        .orderBy('students.nameKey')
        .orderBy('students.id')
        .execute(),
    ),
});

/** Those who have come to a course and have no undertaking on file. One paper serves for all of a person's courses. */
export const undertakings = {
  isUsed: (db) => hasRows(db, 'documents', { kind: 'undertaking' }),
  touchesReports: true,
  ...ofEnrollments((db, { courses }) =>
    db.selectFrom(
      db
        .selectFrom('enrollments')
        .select(({ fn }) => [
          'studentId',
          fn.max('courseId').as('courseId'),
          fn.max('lastPresentOn').as('lastPresentOn'),
        ])
        .where('courseId', 'in', courses.select('id'))
        .where(
          sql`presentCount > 0 and not exists
            (select 1 from documents where documents.studentId = enrollments.studentId and kind = 'undertaking')`,
        )
        .groupBy('studentId')
        .as('enrollments'),
    ),
  ),
};

/** Present once, then absent from the last two sessions of a running course. An excuse is no absence. */
export const dropouts = ofEnrollments((db, { courses, terms }) => {
  const sessions = db
    .selectFrom('attendance')
    .select(['courseId', 'sessionDate'])
    .select(sql`row_number() over (partition by courseId order by sessionDate desc)`.as('fromLast'))
    .where('courseId', 'in', courses.select('id').where('endDate', '>=', terms.today))
    .groupBy(['courseId', 'sessionDate']);
  return db
    .selectFrom(sessions.as('held'))
    .innerJoin('enrollments', 'enrollments.courseId', 'held.courseId')
    .where(
      sql`fromLast = 2 and lastPresentOn < held.sessionDate and 2 = (select count(*) from attendance
        where attendance.courseId = enrollments.courseId and attendance.studentId = enrollments.studentId
        and attendance.sessionDate >= held.sessionDate and status = 'absent')`,
    );
});
