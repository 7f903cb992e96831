import { sql } from 'kysely';
import { PERSON_COLUMNS } from '../../../common/queries/duplicates.js';
import { byKey, findRow, findRows, pageOfList } from '../../../common/queries/rows.js';
import { createMatcher, yearsNear } from '../../../common/rules/duplicates.js';
import { searchKey } from '../../../common/rules/text.js';
import { inBatches, rowsAmong, rowsAmongPairs } from '../batches.js';
import { requireTwoStudents } from './mergePlan.js';

const STUDENTS_PER_READ = 1000;
const COMPARED_COLUMNS = [...PERSON_COLUMNS, 'nameKey'];

const pairId = (first, second) => [first.id, second.id].sort().join('/');

/** The pairs of records that are likely to be one person, less those that an administrator has dismissed. */
export const listLikelyPairs = async (db, params) => {
  const dismissed = byKey(await findRows(db, 'dismissedPairs', {}), 'id');
  const students = db.selectFrom('students').select(COMPARED_COLUMNS).orderBy('id').limit(STUDENTS_PER_READ);
  const matcher = createMatcher();
  const pairs = [];
  for (
    let some = await students.execute();
    some.length > 0;
    some = await students.where('id', '>', some.at(-1).id).execute()
  ) {
    pairs.push(
      ...some.flatMap((second) => matcher.meet(second).map((first) => ({ id: pairId(first, second), first, second }))),
    );
  }
  return pageOfList(
    pairs.filter(({ id }) => !dismissed.has(id)),
    params,
  );
};

export const dismissPair = async (tx, ids) => {
  const id = pairId(...(await requireTwoStudents(tx.db, ids)));
  if (!(await findRow(tx.db, 'dismissedPairs', { id }))) await tx.insert('dismissedPairs', [{ id }]);
};

/** For an import's new rows: those likely to be a registered student, or an earlier row, each with that `match`. */
export const likelyAmongRows = async (db, rows) => {
  const people = rows.map(({ row, fields }) => ({ row, ...fields }));
  const sharing = async (columns, pairsOf) =>
    rowsAmongPairs(db, 'students', columns, await inBatches(people, (some) => some.flatMap(pairsOf)), COMPARED_COLUMNS);
  const candidates = [
    await sharing(['villageId', sql`concat(gender, substr(birthDate, 1, 4))`], ({ villageId, gender, birthDate }) =>
      yearsNear(birthDate).map((year) => `${villageId}/${gender}${year}`),
    ),
    await rowsAmong(
      db,
      'students',
      'phone',
      people.map(({ phone }) => phone),
      COMPARED_COLUMNS,
    ),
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
