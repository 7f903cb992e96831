import { sql } from 'kysely';
import { PHONE_TAIL_LENGTH } from '../rules/phones.js';
import { searchWords, splitsOf } from '../rules/text.js';

const NOTHING = sql`1 = 0`;

/** Each column equals its value, is one of a list, or is null. */
export const matching = (match) => (eb) =>
  eb.and(
    Object.entries(match).map(([column, value]) => {
      if (Array.isArray(value)) return value.length > 0 ? eb(column, 'in', value) : NOTHING;
      return eb(column, value === null ? 'is' : '=', value);
    }),
  );

/** One condition for each filter that was given. */
export const givenFilters = (filters) =>
  Object.entries(filters)
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(column)} = ${typeof value === 'boolean' ? Number(value) : value}`);

/** `phoneTail` of a row's phone. */
export const storedPhoneTail = sql`substr(phone, ${sql.lit(-PHONE_TAIL_LENGTH)})`;

export const contains = (column, text) => sql`instr(${sql.ref(column)}, ${text})`;

const hasWord = (key, word) => {
  // `like` is quicker than `instr`, and a folded word holds no wildcard.
  const holds = (text, part) => sql`${text} like concat('%', ${part}, '%')`;
  const splits = splitsOf(word).map((split) => holds(sql`concat(' ', ${key})`, split));
  const runsOn = sql`${holds(sql`replace(${key}, ' ', '')`, word)} and (${sql.join([NOTHING, ...splits], sql` or `)})`;
  // Few keys have even its letters in order, which is the quickest to test.
  return sql`${holds(key, [...word].join('%'))} and (${holds(key, word)} or (${runsOn}))`;
};

/** `holdsWords`, of a column. A search with no letter or digit in it finds nothing. */
export const hasWords = (column, search) => {
  const tests = searchWords(search).map((word) => hasWord(sql.ref(column), word));
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : NOTHING;
};

/** A student's phone passes this test. The subquery reads the index of phones, not the table. */
export const phoneWhere = (test) => sql`phone in (select phone from students where ${test})`;

/** The id of a village or cooperative, or of the one that it was merged into. */
export const keptItemId = (id) => sql`coalesce((select intoId from listMerges where id = ${id}), ${id})`;

/** The row lies in the region, at any level, by the ancestry columns of `table`. */
export const inRegion = async (db, table, regionId) => {
  const region = await db
    .selectFrom('regions')
    .select(['id', 'level'])
    .where('id', '=', keptItemId(regionId))
    .executeTakeFirst();
  if (!region || (table === 'regions' && region.level === 'village')) return NOTHING;
  const liesIn = (rows) => sql`${sql.ref(`${rows}.${region.level}Id`)} = ${region.id}`;
  // Students are indexed by state and by village only, since each index slows an import and a first download.
  const isIndexed = table !== 'students' || ['state', 'village'].includes(region.level);
  return isIndexed ? liesIn(table) : sql`students.villageId in (select id from regions where ${liesIn('regions')})`;
};

/** `hasCompleted`, for a row of `enrollments` and its ended course in `courses`. */
export const reachesCompletion = (completionPercent) => {
  const reaches = (sessions) =>
    sql`enrollments.presentCount * 100 >= ${sessions} * coalesce(courses.completionPercent, ${completionPercent})`;
  return sql`(courses.sessionCount > 0 and ${reaches(sql`courses.sessionCount`)}
    and ${reaches(sql`coalesce(courses.plannedSessions, 0)`)})`;
};

/** Adds the conditions that are present, so that a list of them can be written with `&&`. */
export const whereAll = (query, conditions) =>
  conditions.filter(Boolean).reduce((narrowed, condition) => narrowed.where(condition), query);
