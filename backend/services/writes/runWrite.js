import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../../common/rules/refusal.js';
import { createWriter, perStatement } from '../../../common/writes/writer.js';
import { givingWay, withRightOfWay } from '../../config/givingWay.js';
import { removeReleasedFiles } from '../fileStore.js';
import { eraseFromHistory, recordHistory } from './history.js';
import { eraseFromAnswers, findAnswer, storeAnswer } from './storedAnswers.js';
import { recordTombstones } from './tombstones.js';

// Coming first, this update makes writes take turns on both engines: no check races, and stamps commit in order.
const takeStamp = async (db) => {
  await sql`update serverState set stamp = stamp + 1`.execute(db);
  return db.selectFrom('serverState').select(['stamp', 'epoch']).executeTakeFirstOrThrow();
};

const recordChanges = async (tx) => {
  await recordTombstones(tx);
  await recordHistory(tx);
  const erased = tx.changes.filter(({ table, after }) => table === 'students' && !after);
  for (const studentIds of perStatement(erased.map(({ before }) => before.id))) {
    await eraseFromHistory(tx.db, studentIds);
    await eraseFromAnswers(tx.db, studentIds);
  }
};

/** A refusal undoes the work, but is an answer like any other, to be stored under its key. */
const attempt = async (tx, status, work) => {
  await sql`savepoint attempt`.execute(tx.db);
  try {
    const body = await work(tx);
    await recordChanges(tx);
    return { status, body, changes: tx.changes };
  } catch (error) {
    if (!(error instanceof Refusal) || ![400, 404, 409].includes(error.status)) throw error;
    await sql`rollback to savepoint attempt`.execute(tx.db);
    return { status: error.status, body: error };
  }
};

const writeOnce = async (db, { user, writeKey, epoch, status = 200 }, work) => {
  const state = await takeStamp(db);
  if (epoch && epoch !== state.epoch) throw new Refusal(409, 'other_epoch');
  const earlier = writeKey && (await findAnswer(db, user, writeKey));
  if (earlier) return earlier;

  const events = [];
  const writer = createWriter(db, {
    stamp: state.stamp,
    now: new Date().toISOString(),
    userId: user?.id ?? null,
    newId: randomUUID,
  });
  const tx = {
    ...writer,
    user,
    events,
    note: (action, entity, details) => events.push({ action, entity, ...details }),
  };
  const outcome = { ...(await attempt(tx, status, work)), stamp: state.stamp };
  if (writeKey) await storeAnswer(db, user, writeKey, outcome);
  return outcome;
};

/**
 * Every write on the server goes through here, so that none can miss its stamp, tombstones, history or key.
 * `work(tx)` gets the writer of `common/writes`, with `user` and `note(action, entity, details)` for what changes no row.
 * Gives `{ status, body, stamp }`.
 */
export const answerWrite = async (site, request, work) => {
  const transaction = site.db.withPlugin(givingWay()).transaction();
  const { changes = [], ...answer } = await withRightOfWay(transaction.execute((db) => writeOnce(db, request, work)));
  await removeReleasedFiles(site, changes);
  return answer;
};

/** For a write that is not itself the answer to a request: gives the result of `work`, and throws its refusal. */
export const runWrite = async (site, user, work) => {
  const { body } = await answerWrite(site, { user }, work);
  if (body instanceof Refusal) throw body;
  return body;
};
