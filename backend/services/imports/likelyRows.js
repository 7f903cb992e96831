import { sql } from 'kysely';
import { PERSON_COLUMNS, phoneEndsIn } from '../../../common/queries/duplicates.js';
import { createMatcher, dayOf, yearsNear } from '../../../common/rules/duplicates.js';
import { phoneTail } from '../../../common/rules/phones.js';
import { perStatement } from '../../../common/writes/writer.js';
import { groupBy } from '../figures/breakdowns.js';
import { rowsAmong, rowsAmongPairs } from '../storage/batches.js';

const COHORT = ['villageId', sql`concat(gender, substr(birthDate, 1, 4))`];

const cohortsNear = ({ villageId, gender, birthDate }) =>
  yearsNear(birthDate).map((year) => `${villageId}/${gender}${year}`);

/** The matcher's clues, the most telling first. `read` gives the students who share one of these people's `values`. */
const CLUES = {
  phone: {
    valueIn: ({ phone }) => phone && phoneTail(phone),
    read: (db, values) => db.selectFrom('students').select(PERSON_COLUMNS).where(phoneEndsIn(values)).execute(),
  },
  day: { valueIn: dayOf, read: (db, values) => rowsAmong(db, 'students', 'birthDate', values, PERSON_COLUMNS) },
  village: {
    valueIn: ({ villageId }) => villageId,
    read: (db, _values, people) => rowsAmongPairs(db, 'students', COHORT, people.flatMap(cohortsNear), PERSON_COLUMNS),
  },
};

/** For an import's new rows: those likely to be a registered student, or an earlier row, each with that `match`. */
export const likelyAmongRows = async (db, rows) => {
  const people = rows.map(({ row, fields }) => ({ row, ...fields }));
  const matches = new Map();
  for (const [clue, { valueIn, read }] of Object.entries(CLUES)) {
    const [matcher, groups] = [createMatcher([clue]), groupBy(people, valueIn)];
    // A few values at a time, since a long list shares some clue with most of the register.
    for (const values of perStatement([...groups.keys()])) {
      const some = values.flatMap((value) => groups.get(value)).sort((a, b) => a.row - b.row);
      matcher.forget();
      (await read(db, values, some)).forEach(matcher.remember);
      for (const person of some) {
        const [match] = matcher.meet(person);
        if (match && !matches.has(person)) matches.set(person, match);
      }
    }
  }
  return people
    .filter((person) => matches.has(person))
    .map((person) => ({ row: person.row, name: person.fullName, match: matches.get(person) }));
};
