import { PERSON_COLUMNS } from '../../../common/queries/duplicates.js';
import { byKey, findRow, findRows, pageOfList } from '../../../common/queries/rows.js';
import { createMatcher } from '../../../common/rules/duplicates.js';
import { requireTwoStudents } from '../../../common/queries/mergePlan.js';

const STUDENTS_PER_READ = 1000;
export const COMPARED_COLUMNS = [...PERSON_COLUMNS, 'nameKey'];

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
