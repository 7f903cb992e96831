import { sql } from 'kysely';
import { MARK_COUNTS } from '../records/columns.js';
import { MARKS } from '../rules/attendance.js';

const ofMarks = (figure, status) =>
  sql.raw(`(select ${figure} from attendance where attendance.courseId = enrollments.courseId
    and attendance.studentId = enrollments.studentId and status = '${status}')`);

const counters = (expressionFor) =>
  Object.fromEntries(MARKS.map((status) => [`${status}Count`, expressionFor(status)]));

const ofCourse = (column) => sql.raw(`(select ${column} from courses where courses.id = enrollments.courseId)`);

// An imported summary has no marks, and its days all count on its course's last.
const unlessImported = (summary, marks) => sql`case when importedDays is null then ${marks} else ${summary} end`;
const SUMMARY = {
  present: sql`importedDays`,
  absent: sql`${ofCourse('importedSessions')} - importedDays`,
  excused: sql`0`,
};
const SUMMARY_DATE = sql`case when importedDays > 0 then ${ofCourse('endDate')} end`;

const ENROLLMENT_COUNTERS = {
  ...counters((status) => unlessImported(SUMMARY[status], ofMarks('count(*)', status))),
  firstPresentOn: unlessImported(SUMMARY_DATE, ofMarks('min(sessionDate)', 'present')),
  lastPresentOn: unlessImported(SUMMARY_DATE, ofMarks('max(sessionDate)', 'present')),
};

const ofEnrollments = (figure) => sql.raw(`(select ${figure} from enrollments where studentId = students.id)`);

const STUDENT_COUNTERS = {
  ...counters((status) => ofEnrollments(`coalesce(sum(enrollments.${status}Count), 0)`)),
  firstPresentEver: ofEnrollments('min(firstPresentOn)'),
};

const COURSE_COUNTERS = {
  sessionCount: sql`coalesce(importedSessions,
    (select count(distinct sessionDate) from attendance where courseId = courses.id))`,
};

/** Each table's counters, after those that they add up. */
export const COUNTERS = { enrollments: ENROLLMENT_COUNTERS, students: STUDENT_COUNTERS, courses: COURSE_COUNTERS };

/** How many marks a student or an enrollment has. */
export const countMarks = (row) => MARK_COUNTS.reduce((total, column) => total + row[column], 0);

// Counters are counted again, never moved by a difference, so applying a write twice cannot skew them.

export const recountStudents = (tx, studentIds) => tx.derive('students', { id: studentIds }, STUDENT_COUNTERS);

export const recountSessions = (tx, courseIds) => tx.derive('courses', { id: courseIds }, COURSE_COUNTERS);

/** Call it after any change to these students' marks in a course. The change feed relies on it too. */
export const recountMarks = async (tx, courseId, studentIds) => {
  await tx.derive('enrollments', { courseId, studentId: studentIds }, ENROLLMENT_COUNTERS);
  await recountStudents(tx, studentIds);
  await recountSessions(tx, [courseId]);
};
