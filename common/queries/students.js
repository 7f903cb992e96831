import { sql } from 'kysely';
import { ANCESTRY, presenterOf } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { attendanceRate } from '../rules/attendance.js';
import { courseStatus } from '../rules/courses.js';
import { searchedPhone } from '../rules/phones.js';
import { found } from '../rules/refusal.js';
import { cleanNationalId } from '../rules/text.js';
import { liesWithin } from '../scope/places.js';
import { everywhere, scopeOf } from '../scope/within.js';
import { contains, givenFilters, hasWords, inRegion, keptItemId, phoneWhere } from './conditions.js';
import { presentEnrollment } from './enrollments.js';
import { answerConditions } from './questions.js';
import { findRows } from './rows.js';
import { todayOf } from './settings.js';

export const mayBeNationalId = (search) => /\d/.test(cleanNationalId(search));

const hasPhone = ({ digits, localForms }) => {
  const isSearched = sql`${contains('phone', digits)} or phone in (${sql.join([digits, ...localForms])})`;
  return sql`students.id in (select id from students where ${phoneWhere(isSearched)})`;
};

const isFoundBy = (search) => {
  const phone = searchedPhone(search);
  const ways = [
    hasWords('students.nameKey', search),
    mayBeNationalId(search) && contains('students.nationalId', cleanNationalId(search)),
    phone && hasPhone(phone),
  ];
  return sql`(${sql.join(ways.filter(Boolean), sql` or `)})`;
};

const presentFields = presenterOf(RECORDS.students);

export const presentStudent = (row) =>
  Object.assign(presentFields(row), { attendanceRate: attendanceRate(row.presentCount, row.absentCount) });

export const presentDocument = presenterOf(RECORDS.documents);

/** The filters of the list, the dashboard and the spreadsheet, as conditions for `whereAll`. */
export const studentConditions = async (
  db,
  { search, regionId, courseId, gender, cooperativeId, specialtyId, extraSpecialtyId, answer },
) => [
  ...givenFilters({ gender, cooperativeId: cooperativeId && keptItemId(cooperativeId), specialtyId, extraSpecialtyId }),
  regionId && (await inRegion(db, 'students', regionId)),
  courseId && sql`students.id in (select studentId from enrollments where courseId = ${courseId})`,
  search && isFoundBy(search),
  ...(await answerConditions(db, answer)),
];

/** A student's row. The id of a record that was merged away gives the record that was kept. */
export const findSurvivor = (db, id) =>
  db
    .selectFrom('students')
    .selectAll()
    .where('id', '=', sql`coalesce((select studentId from merges where id = ${id}), ${id})`)
    .executeTakeFirst();

const presentCourseTaken = (row, student, scope, today) => {
  const { villageId, stateId, departmentId, municipalityId, ...shown } = presentEnrollment(row);
  const ifElsewhere = !liesWithin(scope, row) && { elsewhere: true, scoreBefore: null, scoreAfter: null };
  const mayVisit = !ifElsewhere || liesWithin(scope, student);
  return {
    ...shown,
    subjectIds: JSON.parse(row.subjectIds),
    status: courseStatus(row, today),
    mayVisit,
    ...ifElsewhere,
  };
};

export const getStudent = async (db, params, now) => {
  const student = presentStudent(found(await findSurvivor(db, params.id)));
  const { id } = student;
  const today = await todayOf(db, now);
  const enrollments = await everywhere(db)
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .selectAll('enrollments')
    .select(['title', 'kind', 'startDate', 'endDate', 'archivedAt', 'sessionCount', 'subjectIds'])
    .select(['villageId', ...ANCESTRY])
    .where('studentId', '=', id)
    .orderBy('startDate', 'desc')
    .orderBy('courseId')
    .execute();
  const documents = await db.selectFrom('documents').selectAll().where('studentId', '=', id).orderBy('kind').execute();
  return {
    ...student,
    enrollments: enrollments.map((row) => presentCourseTaken(row, student, scopeOf(db), today)),
    documents: documents.map(presentDocument),
  };
};

/** Gives a function from a student's id to the id of the record that it was merged into, or to itself. */
export const survivorsOf = async (db, studentIds) => {
  const merged = new Map(
    (await findRows(db, 'merges', { id: studentIds })).map(({ id, studentId }) => [id, studentId]),
  );
  return (studentId) => merged.get(studentId) ?? studentId;
};
