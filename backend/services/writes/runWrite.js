import { v7 as timeOrderedId } from 'uuid';
import { Refusal } from '../../../common/rules/refusal.js';
import { createWriter } from '../../../common/writes/writer.js';
import { inBatches } from '../batches.js';
import { removeReleasedFiles } from '../fileStore.js';
import { inTurn } from './commitGroups.js';
import { eraseFromHistory, recordHistory } from './history.js';
import { eraseFromAnswers, findAnswer, storeAnswer } from './storedAnswers.js';
import { recordTombstones } from './tombstones.js';

const recordChanges = async (tx) => {
  const erasedIds = tx.changes
    .filter(({ table, after }) => table === 'students' && !after)
    .map(({ before }) => before.id);
  await inBatches(erasedIds, async (studentIds) => {
    await eraseFromHistory(tx.db, studentIds);
    await eraseFromAnswers(tx.db, studentIds);
  });
  await recordTombstones(tx);
  await recordHistory(tx, new Set(erasedIds));
};

/** A refusal undoes the work, but is an answer like any other, to be stored under its key. */
const attempt = async (tx, status, work, undo) => {
  try {
    const body = await work(tx);
    await recordChanges(tx);
    return { status, body, changes: tx.changes };
  } catch (error) {
    if (!(error instanceof Refusal) || ![400, 404, 409].includes(error.status)) throw error;
    await undo();
    return { status: error.status, body: error };
  }
};

const writeOnce =
  ({ user, writeKey, epoch, status = 200 }, work) =>
  async (db, state, undo) => {
    if (epoch && epoch !== state.epoch) throw new Refusal(409, 'other_epoch');
    const earlier = writeKey && (await findAnswer(db, user, writeKey));
    if (earlier) return earlier;

    const events = [];
    const writer = createWriter(db, {
      stamp: state.stamp,
      now: new Date().toISOString(),
      userId: user?.id ?? null,
      // New rows then fill an index page after page, instead of touching all of it.
      newId: () => timeOrderedId(),
    });
    const tx = {
      ...writer,
      user,
      events,
      note: (action, entity, details) => events.push({ action, entity, ...details }),
    };
    const outcome = { ...(await attempt(tx, status, work, undo)), stamp: state.stamp };
    if (writeKey) await storeAnswer(db, user, writeKey, outcome);
    return outcome;
  };

/**
 * Every write on the server goes through here, so that none can miss its stamp, tombstones, history or key.
 * `work(tx)` gets the writer of `common/writes`, with `user` and `note(action, entity, details)` for what changes no row.
 * Gives `{ status, body, stamp }`.
 */
export const answerWrite = async (site, request, work) => {
  const { changes = [], ...answer } = await inTurn(site, writeOnce(request, work));
  await removeReleasedFiles(site, changes);
  return answer;
};

/** For a write that is not itself the answer to a request: gives the result of `work`, and throws its refusal. */
export const runWrite = async (site, user, work) => {
  const { body } = await answerWrite(site, { user }, work);
  if (body instanceof Refusal) throw body;
  return body;
};
