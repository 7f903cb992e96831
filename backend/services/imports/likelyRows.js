import { sql } from 'kysely';
import { byKey } from '../../../common/queries/rows.js';
import { createMatcher, yearsNear } from '../../../common/rules/duplicates.js';
import { searchKey } from '../../../common/rules/text.js';
import { inBatches, rowsAmong, rowsAmongPairs } from '../storage/batches.js';
import { COMPARED_COLUMNS } from '../duplicates/likelyPairs.js';

/** For an import's new rows: those likely to be a registered student, or an earlier row, each with that `match`. */
export const likelyAmongRows = async (db, rows) => {
  const people = rows.map(({ row, fields }) => ({ row, ...fields }));
  const phones = people.map(({ phone }) => phone);
  const sharing = async (columns, pairsOf) =>
    rowsAmongPairs(db, 'students', columns, await inBatches(people, (some) => some.flatMap(pairsOf)), COMPARED_COLUMNS);
  const candidates = [
    await sharing(['villageId', sql`concat(gender, substr(birthDate, 1, 4))`], ({ villageId, gender, birthDate }) =>
      yearsNear(birthDate).map((year) => `${villageId}/${gender}${year}`),
    ),
    await rowsAmong(db, 'students', 'phone', phones, COMPARED_COLUMNS),
    await sharing(
      ['nameKey', sql.ref('birthDate')],
      ({ fullName, birthDate }) => `${searchKey(fullName)}/${birthDate}`,
    ),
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
