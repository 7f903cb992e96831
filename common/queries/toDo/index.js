import { sql } from 'kysely';
import { openPeriodSchema } from '../../rules/dataOut.js';
import { filterSchema } from '../../rules/filters.js';
import { found } from '../../rules/refusal.js';
import { matching, whereAll } from '../conditions.js';
import { courseConditions } from '../courses.js';
import { countOverdueVisits } from '../dueVisits.js';
import { listDoubleHandovers } from '../kits.js';
import { completionTerms } from '../settings.js';
import { certificates, rolls, signedSheets } from './courseLines.js';
import { dropouts, undertakings } from './studentLines.js';

/**
 * What may need action in the register, in the order shown. `asked` is what `readAsked` gives.
 * - `count(db, asked)`, and `list(db, asked)` unless its records have a route of their own
 * - `isUsed(db)`: false keeps it quiet in a programme that has never used such a paper
 * - `touchesReports`: it bears on a period's figures or their proof. Only these lines are given for a period.
 */
export const TO_DO_LINES = {
  dropouts,
  rolls,
  certificates,
  undertakings,
  signedSheets,
  overdueVisits: { count: (db, { now }) => countOverdueVisits(db, now) },
  doubleHandovers: { count: async (db) => (await listDoubleHandovers(db, { pageSize: 1 })).total },
};

export const toDoSchema = openPeriodSchema
  .pick(['from', 'to', 'projectId', 'regionId', 'placeBy', 'specialtyId', 'kind'])
  .concat(filterSchema.pick(['page', 'pageSize']));

/** `courses` is a query for those that work can still be done on: an archived one is closed, an imported one has no papers. */
const readAsked = async (db, { from, to, kind, placeBy, regionId, projectId, specialtyId, ...paging }, now) => ({
  ...paging,
  now,
  terms: await completionTerms(db, now),
  courses: whereAll(db.selectFrom('courses'), [
    ...(await courseConditions(db, {
      projectId,
      specialtyId,
      archived: false,
      regionId: placeBy !== 'home' && regionId,
    })),
    sql`importedSessions is null`,
    kind && matching({ kind: kind.split(',') }),
    from && sql`endDate >= ${from}`,
    to && sql`startDate <= ${to}`,
  ]),
});

const isInUse = async (db, { isUsed }) => !isUsed || isUsed(db);

/** The lines that have something to do, each as `{ line, count }`. */
export const getToDo = async (db, params, now) => {
  const asked = await readAsked(db, params, now);
  const items = [];
  for (const [line, rule] of Object.entries(TO_DO_LINES)) {
    if ((params.from || params.to) && !rule.touchesReports) continue;
    const count = (await isInUse(db, rule)) ? await rule.count(db, asked) : 0;
    if (count > 0) items.push({ line, count });
  }
  return { items, total: items.length };
};

export const listToDo = async (db, { line, ...params }, now) => {
  const [, rule] = found(Object.entries(TO_DO_LINES).find(([name, { list }]) => name === line && list));
  return (await isInUse(db, rule)) ? rule.list(db, await readAsked(db, params, now)) : { items: [], total: 0 };
};
