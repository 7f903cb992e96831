import { Refusal } from '../../../common/rules/refusal.js';
import { pick } from '../../../common/writes/edits.js';
import { refreshStatistics } from '../../config/database.js';
import { describeForLog } from '../../config/logger.js';
import { newId } from '../writes/newId.js';
import { PART_MS, STEPS_PER_BATCH } from './parts/sizes.js';
import { Overtaken, takeSteps } from './parts/takeSteps.js';
import { answerInTurn, undoUnfinished } from './parts/turns.js';
import { writeInParts } from './parts/writeInParts.js';
import { recordImport, recordProgress, tracesOf } from './pastImports.js';
import { planImport } from './planImport.js';

const MOST_TRIES = 3;

const importOnce = async (turn, asked) => {
  const planned = await planImport(turn.site, 'forSaving', { ...asked, batchSize: STEPS_PER_BATCH });
  const { batches, basis, ...outcome } = planned;
  // Every part saves as of this instant, by which an undo knows what is still as it was imported.
  const about = { id: newId(), kind: asked.kind, fileName: asked.file.originalname, now: new Date().toISOString() };
  return writeInParts(turn, {
    id: about.id,
    // With no limit of place, so that nothing stays for having moved out of sight.
    undoer: pick(turn.request.user, ['id', 'name', 'role']),
    batches,
    partMs: PART_MS,
    async take(tx, steps) {
      for (const { what, row, id } of steps) if (what === 'newcomer') asked.savedIds.set(row, id);
      return tracesOf(steps, await takeSteps({ ...tx, now: about.now }, steps, basis));
    },
    pause: (tx, traces) => recordProgress(tx, about, traces),
    finish: (tx, traces) => recordImport(tx, about, traces, outcome),
  });
};

/**
 * If another's save gets in the way, the import starts over, as if its file had been sent after that save.
 * A newcomer whom a colleague has corrected stays, and may no longer be like their row. So `savedIds` holds their ids by row.
 */
const importInTurn = async (turn, asked, tries = 1) => {
  try {
    return await importOnce(turn, asked);
  } catch (error) {
    if (!(error instanceof Overtaken)) throw error;
    if (tries === MOST_TRIES) throw error.cause ?? new Refusal(409, 'import_overtaken');
    await undoUnfinished(turn);
    return importInTurn(turn, asked, tries + 1);
  }
};

/** Imports the file that was `asked` for, and gives the answer to the `request`. */
export const runImport = (site, request, asked) =>
  answerInTurn(site, request, async (turn) => {
    const answer = await importInTurn(turn, { ...asked, savedIds: new Map() });
    // Or SQLite would go on planning for the near-empty tables of a new register.
    await refreshStatistics(site).catch((error) => site.log.error('statistics not refreshed', describeForLog(error)));
    return answer;
  });
