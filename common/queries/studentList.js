import { sql } from 'kysely';
import { UUID } from '../rules/fields.js';
import { inAnyPlace, scopeOf } from '../scope/within.js';
import { whereAll } from './conditions.js';
import { LISTED_SPECIALTY, MANY_BIRTH_DATES, READING_ORDERS, SORTED_GENDER } from './plannerHints.js';
import { boundsOf, byNameOf, counting, pageOf, sorted } from './rows.js';
import { mayBeNationalId, presentStudent, studentConditions } from './students.js';

const courseCount = sql`(select count(*) from ${inAnyPlace('enrollments')} where studentId = students.id)`;
const documentKinds = sql`(select group_concat(kind) from documents where studentId = students.id)`;

const SORTS = {
  name: 'students.nameKey',
  gender: SORTED_GENDER,
  birthDate: MANY_BIRTH_DATES,
  village: byNameOf('regions', 'students.villageId'),
  specialty: byNameOf('specialties', 'students.specialtyId'),
  courseCount,
};

export const inListOrder = (query, params) =>
  sorted(query, SORTS, params).orderBy('students.nameKey').orderBy('students.id');

const matchesOf = async (db, { specialtyId, ...params }) =>
  whereAll(db.selectFrom('students'), [
    ...(await studentConditions(db, params)),
    specialtyId && sql`${params.regionId ? sql.ref('specialtyId') : LISTED_SPECIALTY} = ${specialtyId}`,
    !params.answer && READING_ORDERS.get(params.sort),
  ]);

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

const readPage = async (db, query, params, total) => {
  const page = await pageOf(query, params, (bounded) => pageQuery(db, bounded, params).select(total).execute());
  return { ...page, items: page.items.map(presentListed) };
};

/** The ids at the head of a list, which MySQL takes in a condition only in this shape. */
const headOf = (db, list) =>
  db.selectFrom(list.select('students.id').limit(sql.lit(FEW_MATCHES)).as('head')).select('id');

// No index holds answers, so the table is read once, to count. The page is then sought among as few as can be.
const listByAnswer = async (db, params) => {
  const query = await matchesOf(db, params);
  const { total, ids } = await countMatches(query);
  const readAmong = (some) => readPage(db, some, params, sql.lit(total).as('total'));
  if (total === 0) return { items: [], total };
  if (ids) return readAmong(db.selectFrom('students').where('id', 'in', ids));
  if (total > 10 * FEW_MATCHES) {
    const anyAnswer = inListOrder(await matchesOf(db, { ...params, answer: null }), params);
    const { items } = await readAmong(query.where('id', 'in', headOf(db, anyAnswer)));
    if (items.length === boundsOf(params).pageSize) return { items, total };
  }
  return readAmong(query);
};

// One pass through the names gives both: the page is filled from their start, and the count goes on from where it ends.
const searchByName = async (db, params) => {
  const [query, { pageSize }] = [await matchesOf(db, params), boundsOf(params)];
  const first = await query.select('nameKey').orderBy('nameKey').limit(sql.lit(pageSize)).execute();
  const names = first.map(({ nameKey }) => nameKey);
  if (names.length === 0) return { items: [], total: 0 };
  const fromLastOn = counting(query.where('nameKey', '>=', names.at(-1)));
  const total = names.length < pageSize ? sql`${names.length}` : sql`${names.indexOf(names.at(-1))} + ${fromLastOn}`;
  return readPage(db, query.where('nameKey', 'in', names), params, total.as('total'));
};

export const listStudents = async (db, params) => {
  const { answer, search, sort, order } = params;
  if (answer) return listByAnswer(db, params);
  const isById = mayBeNationalId(search ?? '');
  const startsFromA = (sort ?? 'name') === 'name' && order !== 'desc' && boundsOf(params).offset === 0;
  // Someone who is limited to places has their students found by those, and not through the names.
  if (search && !isById && startsFromA && !scopeOf(db)) return searchByName(db, params);
  const query = await matchesOf(db, params);
  // Counted along with the page, since on a device a second statement waits for the screen. An ID seldom fills a page.
  return readPage(db, query, params, isById ? [] : counting(query).as('total'));
};
