import { hash } from 'node:crypto';
import { findRow } from '../../../../common/queries/rows.js';
import { can } from '../../../../common/rules/permissions.js';
import { found, Refusal } from '../../../../common/rules/refusal.js';
import { everywhere, scopeOf } from '../../../../common/scope/within.js';
import { removeEnrollments } from '../../../../common/writes/enrollments.js';
import { updateStudent } from '../../../../common/writes/students.js';
import { groupBy } from '../../figures/breakdowns.js';
import { countReportsOfCourses } from '../../keptReports/impact.js';
import { inBatches, rowsAmong } from '../../storage/batches.js';
import { seenImports, tableOf, withNames } from '../pastImports.js';
import { planUndo } from './planUndo.js';

const MOST_NAMED = 500;

const requireAllSeen = async (db, studentIds) => {
  const countIn = async (handle) => (await rowsAmong(handle, 'students', 'id', studentIds)).length;
  if ((await countIn(db)) < (await countIn(everywhere(db)))) throw new Refusal(409, 'reaches_outside');
};

const planFor = async (db, user, id) => {
  const past = found(await findRow(db, 'imports', { id, ...seenImports(db) }));
  if (scopeOf(db)) await requireAllSeen(db, JSON.parse(past.recordIds));
  const mayChangeLists = can(user.role, 'administer');
  if (past.kind === 'regions' && !mayChangeLists) throw new Refusal(403, 'forbidden');
  const steps = await planUndo(db, past, mayChangeLists);
  const going = steps.filter(({ reason }) => !reason);
  const digest = hash(
    'sha1',
    steps
      .map(({ what, id: recordId, courseId, reason }) => `${what} ${recordId} ${courseId} ${reason}`)
      .sort()
      .join(),
  );
  return { past, going, kept: steps.filter(({ reason }) => reason), digest };
};

const idsOf = (steps, what, table) =>
  steps.filter((step) => step.what === what && step.table === table).map(({ id }) => id);

/** How many of each sort go: records by their table, then `enrollments` and `changes`. */
const countsOf = (going) => {
  const counts = {};
  for (const { what, table } of going) {
    const sort = what === 'record' ? table : `${what}s`;
    counts[sort] = (counts[sort] ?? 0) + 1;
  }
  return counts;
};

/** What undoing an import would do now. `plan` lets the undoing check that this is still what it does. */
export const previewUndo = async (db, user, id) => {
  const { past, going, kept, digest } = await planFor(db, user, id);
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
    going: await withNames(
      db,
      first.map(({ what, table, id: recordId, courseId }) => ({ what, table, id: recordId, courseId })),
    ),
    kept: await withNames(db, kept),
  };
};

/** Takes back what an import did, as far as nobody has built on it. Run again, it takes back what has since come free. */
export const undoImport = async (tx, id, shownPlan) => {
  const { past, going, kept, digest } = await planFor(tx.db, tx.user, id);
  const [{ kind }, ownTable] = [past, tableOf(past)];
  if (shownPlan && shownPlan !== digest) throw new Refusal(409, 'undo_changed');

  const enrollments = going.filter(({ what }) => what === 'enrollment');
  for (const [courseId, steps] of groupBy(enrollments, (step) => step.courseId)) {
    const studentIds = steps.map((step) => step.id);
    await removeEnrollments(tx, courseId, studentIds);
  }
  for (const { values } of going.filter(({ what }) => what === 'change')) await updateStudent.apply(tx, values);
  for (const table of new Set(going.map((step) => step.table)))
    await inBatches(idsOf(going, 'record', table), async (batch) => void (await tx.remove(table, { id: batch })));

  const counts = countsOf(going);
  const removed = counts[kind === 'participations' ? 'enrollments' : kind] ?? 0;
  const itemIds = {};
  for (const { what, table, id: itemId } of kept)
    if (what === 'record' && table !== ownTable) (itemIds[table] ??= []).push(itemId);
  await tx.db
    .updateTable('imports')
    .set({
      undoneAt: tx.now,
      recordIds: JSON.stringify(idsOf(kept, 'record', ownTable)),
      otherIds: JSON.stringify({
        ...JSON.parse(past.otherIds),
        updatedIds: idsOf(kept, 'change', 'students'),
        itemIds,
      }),
      listedIds: null,
      kept: JSON.stringify(kept),
      keptCount: kept.length,
    })
    .where('id', '=', id)
    .execute();
  tx.note('undoImport', kind, { rowKey: id, values: { removed, kept: kept.length } });
  return { id, removed, counts, kept };
};
