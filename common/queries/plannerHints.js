import { sql } from 'kysely';

// Every place where we overrule SQLite's choice of a plan. None changes a result, and MySQL needs none.

/** A + before a column keeps SQLite off the indexes that start with it. */
const unindexed = (column) => sql`+${sql.ref(column)}`;

/** From the specialty's index, a list would fetch and sort a fifth of the register. */
export const LISTED_SPECIALTY = unindexed('specialtyId');

/** The dashboard's index holds genders, but not the names that a sort by gender needs too. */
export const SORTED_GENDER = unindexed('students.gender');

/** The index of births visits the table for each student, so it suits a single day, but not some years or a sort. */
export const MANY_BIRTH_DATES = unindexed('birthDate');

/** By sort, a test that all pass. It has students read in the order of what that sort looks up for each. */
export const READING_ORDERS = new Map([
  ['village', sql`students.villageId > ''`],
  ['courseCount', sql`students.id > ''`],
]);

/** Deaths have an index of their own, which holds their date too. */
export const DATE_OF_DEATH = unindexed('visitDate');

/** To group enrollments by student, reading the rolls as they are stored is quicker than going by that index. */
export const ENROLLED_STUDENT = unindexed('enrollments.studentId');

/** Only the index of villages holds all that a count needs, and not if it must also tell who is in a user's places. */
export const groupingBy = (column, scope) => (column === 'villageId' && !scope?.places ? column : unindexed(column));

/** A few covered rows are found sooner by their ids than by their table. */
export const COVERED_TABLE = unindexed('entity');

/** SQLite would rather take the primary key, and then visit the table. */
export const reportedStudents = (engine) =>
  engine === 'sqlite' ? sql`students indexed by students_reported` : 'students';

/** The column in whose order a table is stored. All of its rows are read twice as fast by it as by an index. */
export const storageOrder = (engine) => (engine === 'sqlite' ? 'rowid' : 'id');

/** A cross join keeps its order, so each roll is read as it is stored. */
export const selectRollsByCourse = (db) =>
  db.selectFrom('courses').crossJoin('enrollments').whereRef('enrollments.courseId', '=', 'courses.id');
