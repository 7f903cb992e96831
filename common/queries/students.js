import { sql } from 'kysely';
import { ANCESTRY, presenterOf } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { attendanceRate } from '../rules/attendance.js';
import { courseStatus } from '../rules/courses.js';
import { UUID } from '../rules/fields.js';
import { searchedPhone } from '../rules/phones.js';
import { found } from '../rules/refusal.js';
import { cleanNationalId } from '../rules/text.js';
import { liesWithin } from '../scope/places.js';
import { everywhere, inAnyPlace, scopeOf } from '../scope/within.js';
import { contains, givenFilters, hasWords, inRegion, keptItemId, phoneWhere, whereAll } from './conditions.js';
import { presentEnrollment } from './enrollments.js';
import { LISTED_SPECIALTY, MANY_BIRTH_DATES, READING_ORDERS } from './plannerHints.js';
import { answerConditions } from './questions.js';
import { byNameOf, counting, findRows, pageOf, sorted } from './rows.js';
import { todayOf } from './settings.js';

const courseCount = sql`(select count(*) from ${inAnyPlace('enrollments')} where studentId = students.id)`;
const documentKinds = sql`(select group_concat(kind) from documents where studentId = students.id)`;

const SORTS = {
  name: 'students.nameKey',
  gender: 'students.gender',
  birthDate: MANY_BIRTH_DATES,
  village: byNameOf('regions', 'students.villageId'),
  specialty: byNameOf('specialties', 'students.specialtyId'),
  courseCount,
};

const mayBeNationalId = (search) => /\d/.test(cleanNationalId(search));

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

export const inListOrder = (query, params) =>
  sorted(query, SORTS, params).orderBy('students.nameKey').orderBy('students.id');

const listConditions = async (db, { specialtyId, ...params }) => [
  ...(await studentConditions(db, params)),
  specialtyId && sql`${params.regionId ? sql.ref('specialtyId') : LISTED_SPECIALTY} = ${specialtyId}`,
  !params.answer && READING_ORDERS.get(params.sort),
];

const pageQuery = (db, page, params) => {
  // Ids first: sorting whole rows, each with its subqueries, is several times slower.
  const ids = inListOrder(page, params).select('students.id').as('page');
  return inListOrder(db.selectFrom(ids).innerJoin('students', 'students.id', 'page.id'), params)
    .selectAll('students')
    .select([courseCount.as('courseCount'), documentKinds.as('documentKinds')]);
};

const presentListed = (row) =>
  Object.assign(presentStudent(row), {
    courseCount: row.courseCount,
    documentKinds: row.documentKinds?.split(',').sort() ?? [],
  });

const FEW_MATCHES = 1000;

/** The `total` of a query's rows and, if they are few, their `ids`, from one pass over the table. */
const countMatches = async (query) => {
  const fewIds = sql`case when count(*) <= ${FEW_MATCHES} then group_concat(id) end`;
  const { count: total, list } = await counting(query).select(fewIds.as('list')).executeTakeFirst();
  if (!list) return { total };
  const ids = list.split(',').filter((id) => UUID.test(id));
  // MySQL cuts a long list short.
  return { total, ids: ids.length === total ? ids : query.select('id') };
};

// No index holds answers. Going by name soon fills a page with a common one, but would visit every row for a rare one.
const listByAnswer = async (db, query, params) => {
  const { total, ids } = await countMatches(query);
  if (total === 0) return { items: [], total };
  const matches = ids ? db.selectFrom('students').where('id', 'in', ids) : query;
  const { items } = await pageOf(matches, params, (page) =>
    pageQuery(db, page, params).select(sql.lit(total).as('total')).execute(),
  );
  return { items: items.map(presentListed), total };
};

export const listStudents = async (db, params) => {
  const query = whereAll(db.selectFrom('students'), await listConditions(db, params));
  if (params.answer) return listByAnswer(db, query, params);
  // Counted along with the page, since on a device a second statement waits for the screen. An ID seldom fills a page.
  const count = mayBeNationalId(params.search ?? '') ? [] : counting(query).as('total');
  const { items, total } = await pageOf(query, params, (page) => pageQuery(db, page, params).select(count).execute());
  return { items: items.map(presentListed), total };
};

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
