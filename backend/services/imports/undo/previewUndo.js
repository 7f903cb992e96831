import { hash } from 'node:crypto';
import { byKey, findRow } from '../../../../common/queries/rows.js';
import { can } from '../../../../common/rules/permissions.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { found, Refusal } from '../../../../common/rules/refusal.js';
import { everywhere, scopeOf } from '../../../../common/scope/within.js';
import { countReportsOfCourses } from '../../keptReports/impact.js';
import { rowsAmong } from '../../storage/batches.js';
import { asBatches } from '../parts/steps.js';
import { doneBy, seenImports, withNames } from '../pastImports.js';
import { laterLists, planUndo } from './planUndo.js';

// The readers' jobs that plan all of an undo.

const MOST_NAMED = 500;

const requireAllSeen = async (db, studentIds = []) => {
  const countIn = async (handle) => (await rowsAmong(handle, 'students', 'id', studentIds)).length;
  if ((await countIn(db)) < (await countIn(everywhere(db)))) throw new Refusal(409, 'reaches_outside');
};

export const keyOf = ({ what, id, courseId }) => `${what} ${id} ${courseId}`;

const planFor = async (db, { id, role, isResumed }) => {
  const past = doneBy(found(await findRow(db, 'imports', { id, ...seenImports(db) })));
  if (scopeOf(db) && !isResumed) await requireAllSeen(db, past.added.students);
  const mayChangeLists = can(role, 'administer');
  if (past.kind === 'regions' && !mayChangeLists) throw new Refusal(403, 'forbidden');
  const steps = await planUndo(db, past, { mayChangeLists, isListed: await laterLists(db, past) });
  const outcomes = steps.map((step) => `${keyOf(step)} ${step.reason}`);
  return {
    past,
    going: steps.filter(({ reason }) => !reason).map(({ edit, ...step }) => step),
    kept: steps.filter(({ reason }) => reason),
    digest: hash('sha1', outcomes.sort().join()),
  };
};

export const idsOf = (steps, what, table) =>
  steps.filter((step) => step.what === what && step.table === table).map(({ id }) => id);

/** How many of each sort go: records by their table, then `enrollments` and `changes`. */
export const countsOf = (going) => {
  const counts = {};
  for (const { what, table } of going) {
    const sort = what === 'record' ? table : `${what}s`;
    counts[sort] = (counts[sort] ?? 0) + 1;
  }
  return counts;
};

/** What undoing the import `id` would do now, for this `role`. `plan` lets the undoing check that it still does that. */
export const previewUndo = async (db, params) => {
  const { past, going, kept, digest } = await planFor(db, params);
  // Any other import leaves the enrollments that have marks, and so alters no figure.
  const summaryIds = past.kind === 'participations' ? going.map(({ courseId }) => courseId) : [];
  const deleted = new Set(idsOf(going, 'record', 'students'));
  // Whoever is deleted leaves the course too, and is named once. The fewer sorts come first.
  const named = going.filter((step) => step.what !== 'enrollment' || !deleted.has(step.id));
  const first = named.toSorted((a, b) => deleted.has(a.id) - deleted.has(b.id)).slice(0, MOST_NAMED);
  return {
    plan: digest,
    counts: countsOf(going),
    keptReports: await countReportsOfCourses(db, summaryIds),
    going: await withNames(db, first),
    kept: await withNames(db, kept),
  };
};

/** The same plan, with what goes in `batches`. Each step frees those after it, so a part can end anywhere. */
export const planUndoInBatches = async (db, { batchSize, ...params }) => {
  const { going, kept, digest } = await planFor(db, params);
  const placeIds = idsOf(going, 'record', 'regions');
  const places = byKey(await rowsAmong(db, 'regions', 'id', placeIds, ['id', 'level']), 'id');
  const upwards = LEVELS.toReversed();
  const heightOf = ({ id }) => upwards.indexOf(places.get(id)?.level);
  // Changes come first: a limited user sees someone whom the import moved away only through their enrollment.
  going.sort((a, b) => (b.what === 'change') - (a.what === 'change') || heightOf(a) - heightOf(b));
  return { batches: asBatches(going, batchSize), kept, digest };
};
