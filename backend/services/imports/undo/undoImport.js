import { findRow } from '../../../../common/queries/rows.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { removeEnrollments } from '../../../../common/writes/enrollments.js';
import { groupBy } from '../../figures/breakdowns.js';
import { readAtLength } from '../../readers/pool.js';
import { PART_MS, STEPS_PER_BATCH } from '../parts/sizes.js';
import { writeInParts } from '../parts/writeInParts.js';
import { columnsFor, doneBy } from '../pastImports.js';
import { takeBackSeats } from './addedSeats.js';
import { planUndo } from './planUndo.js';
import { countsOf, idsOf, keyOf, planUndoInBatches } from './previewUndo.js';

/** What an import did, as far as these steps are about it. */
const narrowedTo = (steps, past) => {
  const tables = new Set(steps.filter(({ what }) => what === 'record').map(({ table }) => table));
  return {
    ...past,
    added: Object.fromEntries([...tables].map((table) => [table, idsOf(steps, 'record', table)])),
    updatedIds: idsOf(steps, 'change', 'students'),
    courseIds: [...new Set(steps.flatMap(({ courseId }) => courseId ?? []))],
  };
};

/** These steps as they stand now: one may have gained a `reason` to stay, or have nothing left to take back. */
const planAgain = async (db, past, steps) => {
  const keys = new Set(steps.map(keyOf));
  // The first plan settled both, and neither changes during a turn.
  const current = await planUndo(db, narrowedTo(steps, past), { mayChangeLists: true, isListed: () => false });
  return current.filter((step) => keys.has(keyOf(step)));
};

const takeBack = async (tx, going) => {
  for (const [courseId, steps] of groupBy(going, (step) => step.courseId))
    await removeEnrollments(tx, courseId, idsOf(steps, 'enrollment', 'students'));
  for (const { edit } of going) if (edit) await tx.update('students', edit.stored, edit.columns);
  for (const [table, steps] of groupBy(going, (step) => step.what === 'record' && step.table))
    await tx.remove(table, { id: idsOf(steps, 'record', table) });
};

const isGoing = ({ reason }) => !reason;

/**
 * Takes back what the import `id` did, as far as nobody has built on it. Run again, it takes back what has since come
 * free. With a `shownPlan`, it does not begin unless that is still what it would do.
 */
export const undoImport = async (turn, { id, shownPlan, isResumed }) => {
  const { id: userId, name, role, regionIds } = turn.request.user;
  const plan = await readAtLength(turn.site, planUndoInBatches, { id, role, isResumed, batchSize: STEPS_PER_BATCH });
  if (shownPlan && shownPlan !== plan.digest) throw new Refusal(409, 'undo_changed');
  const past = doneBy(await findRow(turn.site.reader, 'imports', { id }));
  const record = (tx, columns) => tx.db.updateTable('imports').set(columns).where('id', '=', id).execute();

  return writeInParts(turn, {
    id,
    undoer: { id: userId, name, role, regionIds },
    batches: plan.batches,
    // Deleting leaves more for the end of a write: tombstones, and a history to blank.
    partMs: PART_MS / 2,

    async take(tx, planned, isFirstPart) {
      const steps = await planAgain(tx.db, past, planned);
      const going = steps.filter(isGoing);
      if (shownPlan && isFirstPart && going.length < planned.length) throw new Refusal(409, 'undo_changed');
      await takeBack(tx, going);
      return steps.map(({ edit, ...step }) => step);
    },

    // A value that was put back must not later be taken for somebody's edit.
    async pause(tx, steps) {
      const putBack = new Set(idsOf(steps.filter(isGoing), 'change', 'students'));
      const updatedIds = past.updatedIds.filter((updatedId) => !putBack.has(updatedId));
      if (putBack.size > 0) await record(tx, columnsFor({ ...past, updatedIds }));
    },

    async finish(tx, steps) {
      const [counts, kept] = [countsOf(steps.filter(isGoing)), plan.kept.concat(steps.filter(({ reason }) => reason))];
      const removed = counts[past.kind === 'participations' ? 'enrollments' : past.kind] ?? 0;
      const addedSeats = await takeBackSeats(tx, past);
      await record(tx, {
        ...columnsFor({ ...narrowedTo(kept, past), courseIds: past.courseIds, addedSeats }),
        undoneAt: tx.now,
        listedIds: null,
        kept: JSON.stringify(kept),
        keptCount: kept.length,
      });
      tx.note('undoImport', past.kind, { rowKey: id, values: { removed, kept: kept.length } });
      return { id, removed, counts, kept };
    },
  });
};
