import { findRows } from '../queries/rows.js';
import { POINTERS } from '../records/index.js';
import { invalidField, Refusal } from '../rules/refusal.js';
import { liesWithin } from './places.js';
import { everywhere, scopeOf } from './within.js';

const COURSE_FIELDS = new Map(
  POINTERS.filter(({ pointsAt }) => pointsAt === 'courses').map(({ table, field }) => [table, field]),
);

// A student may be registered anywhere, and may move anywhere.
const PLACE_FIELDS = new Map(
  POINTERS.filter(({ table, pointsAt, isList }) => pointsAt === 'regions' && !isList && table !== 'students').map(
    ({ table, field }) => [table, field],
  ),
);

/** Refuses a write whose `changes` put a course or a village outside its user's places, or touch what lies there. */
export const requireWithinReach = async ({ db, changes }) => {
  const scope = scopeOf(db);
  if (!scope?.places) return;
  const isOutside = (row) => !liesWithin(scope, row);
  const courseIds = new Set();
  for (const { table, before, after } of changes) {
    if (after && PLACE_FIELDS.has(table) && isOutside(after))
      throw invalidField(PLACE_FIELDS.get(table), 'outside_places');
    if (table === 'students' && !after && isOutside(before) && before.registeredBy !== scope.userId)
      throw new Refusal(409, 'reaches_outside');
    if (COURSE_FIELDS.has(table)) courseIds.add((before ?? after)[COURSE_FIELDS.get(table)]);
  }
  const courses = await findRows(everywhere(db), 'courses', { id: [...courseIds] });
  if (courses.some(isOutside)) throw new Refusal(409, 'reaches_outside');
};
