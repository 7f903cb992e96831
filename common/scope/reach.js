import { countRows, findRows } from '../queries/rows.js';
import { POINTERS, RECORDS } from '../records/index.js';
import { invalidField, Refusal } from '../rules/refusal.js';
import { liesWithin, PLACED_TABLES, readRegions } from './places.js';
import { everywhere, scopeOf } from './within.js';

// A student's own records, such as a visit, only name their course. Their writes say who may change them.
const COURSE_FIELDS = new Map(
  POINTERS.filter(({ table, pointsAt }) => pointsAt === 'courses' && RECORDS[table].seenWith !== 'studentId').map(
    ({ table, field }) => [table, field],
  ),
);

// A student may be registered anywhere, and may move anywhere.
const PLACE_FIELDS = new Map(
  POINTERS.filter(({ table, pointsAt, isList }) => pointsAt === 'regions' && !isList && table !== 'students').map(
    ({ table, field }) => [table, field],
  ),
);

/** Refuses the `values` of a row of `table` that would put it outside the user's places. A device can tell this too. */
export const requirePlaceWithin = async (db, table, values) => {
  const field = PLACE_FIELDS.get(table);
  if (!scopeOf(db) || !values?.[field]) return;
  const [region] = await readRegions(db, [values[field]]);
  if (region && !liesWithin(scopeOf(db), region)) throw invalidField(field, 'outside_places');
};

/** Refuses a write whose `changes` put a course or a village outside its user's places, or touch what lies there. */
export const requireWithinReach = async ({ db, changes }) => {
  const scope = scopeOf(db);
  if (!scope?.places) return;
  const isOutside = (row) => !liesWithin(scope, row);
  const courseIds = new Set();
  for (const { table, before, after } of changes) {
    if (after && PLACE_FIELDS.has(table) && isOutside(after))
      throw invalidField(PLACE_FIELDS.get(table), 'outside_places');
    if (table === 'students' && !after && isOutside(before) && before.createdBy !== scope.userId)
      throw new Refusal(409, 'reaches_outside');
    if (COURSE_FIELDS.has(table)) courseIds.add((before ?? after)[COURSE_FIELDS.get(table)]);
  }
  const courses = await findRows(everywhere(db), 'courses', { id: [...courseIds] });
  if (courses.some(isOutside)) throw new Refusal(409, 'reaches_outside');
};

/** Whether any of the ids is that of a student or a course which is in the register, but which the user does not see. */
export const isAnyOutOfSight = async (db, ids) => {
  if (!scopeOf(db)?.places) return false;
  const match = { id: ids.filter((given) => typeof given === 'string') };
  for (const table of PLACED_TABLES)
    if ((await countRows(everywhere(db), table, match)) > (await countRows(db, table, match))) return true;
  return false;
};

/** A queue takes "not found" to mean that its deletion is done, which is untrue of a record that has only moved away. */
export const requireInSight = async (db, { id, courseId, studentId }) => {
  if (await isAnyOutOfSight(db, [id, courseId ?? studentId])) throw new Refusal(404, 'out_of_sight');
};
