import { sql } from 'kysely';
import { storedPhoneTail } from '../../../common/queries/conditions.js';
import { PERSON_COLUMNS, phoneEndsIn } from '../../../common/queries/duplicates.js';
import { createMatcher } from '../../../common/rules/duplicates.js';

const STUDENTS_AT_ONCE = 2000;

const columnClue = (column) => ({ value: sql.ref(column), isAmong: (values) => (eb) => eb(column, 'in', values) });

// What two records must share to be compared, by the matcher's name for it.
const CLUES = {
  phone: { value: storedPhoneTail, isAmong: phoneEndsIn },
  day: { ...columnClue('birthDate'), only: { birthYearOnly: 0 } },
  village: columnClue('villageId'),
};

export const pairId = (...studentIds) => studentIds.sort().join('/');

/** The values that several students share, in lots that a bounded number of students have. */
const sharedValues = async (db, value) => {
  const shared = await db
    .selectFrom('students')
    .select([value.as('value'), sql`count(*)`.as('count')])
    .where(value, 'is not', null)
    .groupBy('value')
    .having(sql`count(*) > 1`)
    .execute();
  const lots = [];
  let room = 0;
  for (const { value, count } of shared) {
    if (room < count) {
      lots.push([]);
      room = STUDENTS_AT_ONCE;
    }
    lots.at(-1).push(value);
    room -= count;
  }
  return lots;
};

/** The id of each pair of records that are likely to be one person. The register is never in memory whole. */
export const findLikelyPairs = async (db) => {
  const ids = new Set();
  for (const [clue, { value, isAmong, only = {} }] of Object.entries(CLUES)) {
    const matcher = createMatcher([clue]);
    const students = db
      .selectFrom('students')
      .select(PERSON_COLUMNS)
      .where((eb) => eb.and(only))
      .orderBy('id');
    for (const values of await sharedValues(db, value)) {
      for (const student of await students.where(isAmong(values)).execute()) {
        for (const match of matcher.meet(student)) ids.add(pairId(match.id, student.id));
      }
      matcher.forget();
    }
  }
  return [...ids];
};
