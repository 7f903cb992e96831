import { sql } from 'kysely';
import { PERSON_COLUMNS, phoneEndsIn } from '../../../common/queries/duplicates.js';
import { byKey } from '../../../common/queries/rows.js';
import { createMatcher, dayOf, yearsNear } from '../../../common/rules/duplicates.js';
import { phoneTail } from '../../../common/rules/phones.js';
import { inBatches, rowsAmong, rowsAmongPairs } from '../storage/batches.js';

/** For an import's new rows: those likely to be a registered student, or an earlier row, each with that `match`. */
export const likelyAmongRows = async (db, rows) => {
  const people = rows.map(({ row, fields }) => ({ row, ...fields }));
  const tails = people.filter(({ phone }) => phone).map(({ phone }) => phoneTail(phone));
  const sharing = async (columns, pairsOf) =>
    rowsAmongPairs(db, 'students', columns, await inBatches(people, (some) => some.flatMap(pairsOf)), PERSON_COLUMNS);
  const candidates = [
    await sharing(['villageId', sql`concat(gender, substr(birthDate, 1, 4))`], ({ villageId, gender, birthDate }) =>
      yearsNear(birthDate).map((year) => `${villageId}/${gender}${year}`),
    ),
    await inBatches(tails, (some) =>
      db.selectFrom('students').select(PERSON_COLUMNS).where(phoneEndsIn(some)).execute(),
    ),
    await rowsAmong(db, 'students', 'birthDate', people.map(dayOf), PERSON_COLUMNS),
  ];

  const matcher = createMatcher();
  await inBatches([...byKey(candidates.flat(), 'id').values()], (some) => some.forEach(matcher.remember));
  return inBatches(people, (some) =>
    some.flatMap((person) =>
      matcher
        .meet(person)
        .slice(0, 1)
        .map((match) => ({ row: person.row, name: person.fullName, match })),
    ),
  );
};
