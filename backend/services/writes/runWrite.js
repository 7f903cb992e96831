import { Refusal } from '../../../common/rules/refusal.js';
import { requirePlaceWithin, requireWithinReach } from '../../../common/scope/reach.js';
import { everywhere, within } from '../../../common/scope/within.js';
import { createWriter } from '../../../common/writes/writer.js';
import { markReleasedFiles, removeReleasedFiles } from '../storage/fileStore.js';
import { lookedUpBy } from '../students/lookup.js';
import { inTurn } from './commitGroups.js';
import { newId } from './newId.js';
import { recallAnswered } from './removedQuestions.js';
import { presentAnswer } from './storedAnswers.js';
import { claimId } from './tombstones.js';

/** What each write of a long job gives but the last, so that the key is left to the real answer. */
export const MORE_TO_COME = Symbol('more to come');

const openWrite = ({ db, ledger, stamp }, { user, scope, savedAt }) => {
  const events = [];
  const writer = createWriter(db, { stamp, now: new Date().toISOString(), userId: user?.id ?? null, newId });
  const note = (action, entity, details) => events.push({ action, entity, ...details });
  const lookedUp = scope && ((studentIds) => lookedUpBy(db, user, studentIds));
  return { ...writer, db: within(db, scope), user, savedAt, ledger, events, note, lookedUp };
};

const unlimited = (tx) => ({ ...tx, db: everywhere(tx.db) });

/** A refusal undoes the work, but is an answer like any other, to be stored under its key. */
const attempt = async (tx, status, work, undo) => {
  try {
    const body = await work(tx);
    await requireWithinReach(tx);
    await tx.ledger.addChanges(unlimited(tx));
    return { status, body, changes: tx.changes };
  } catch (error) {
    if (!(error instanceof Refusal) || ![400, 404, 409].includes(error.status)) throw error;
    await undo();
    return { status: error.status, body: error };
  }
};

const writeOnce = async (turn, request, work) => {
  const { writeKey, epoch, status = 200 } = request;
  if (epoch && epoch !== turn.epoch) throw new Refusal(409, 'other_epoch');
  const earlier = turn.ledger.answerRowOf(request);
  if (earlier) return presentAnswer(within(turn.db, request.scope), earlier);

  const outcome = { ...(await attempt(openWrite(turn, request), status, work, turn.undo)), stamp: turn.stamp };
  if (writeKey && outcome.body !== MORE_TO_COME) turn.ledger.addAnswer(request, outcome);
  return outcome;
};

/**
 * Every write on the server goes through here, so that none can miss its stamp, tombstones, history or key.
 * `work(tx)` gets the writer of `common/writes`, with `user` and `note(action, entity, details)` for what changes no row.
 * It may be run twice, so it must change nothing but the database. Gives `{ status, body, stamp }`.
 */
export const answerWrite = async (site, request, work) => {
  const workAndMarkFiles = async (tx) => {
    const body = await work(tx);
    // So that they go even if the server dies as it commits.
    await markReleasedFiles(site, tx.changes);
    return body;
  };
  const run = (turn) => writeOnce(turn, { ...request, scope: site.scope }, workAndMarkFiles);
  const { changes = [], ...answer } = await inTurn(site, request, run);
  await removeReleasedFiles(site, changes);
  return answer;
};

/** For a write that is not itself the answer to a request: gives the result of `work`, and throws its refusal. */
export const runWrite = async (site, user, work) => {
  const { body } = await answerWrite(site, { user }, work);
  if (body instanceof Refusal) throw body;
  return body;
};

/** Checks and applies one of `WRITES`, and gives its answer. Only `apply` reads beyond the user's places. */
export const performWrite = async (tx, write, input) => {
  const known = { isNewId: Boolean(write.creates) };
  const given = write.creates ? { ...input, id: await claimId(unlimited(tx), write.creates, input) } : input;
  const check = async () => write.check(tx, given, known);
  const values = await check().catch(async (refusal) => {
    if (await recallAnswered(unlimited(tx), refusal, given)) return check();
    throw refusal;
  });
  await requirePlaceWithin(tx.db, write.queued?.table ?? write.creates, values);
  await write.apply(unlimited(tx), values, known);
  return write.answer?.(tx, values, known);
};
