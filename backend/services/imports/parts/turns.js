import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { findRows, hasRows } from '../../../../common/queries/rows.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { everywhere } from '../../../../common/scope/within.js';
import { siteSeenBy } from '../../../config/database.js';
import { takeLock } from '../../storage/locks.js';
import { readServerState } from '../../sync/serverState.js';
import { answerWrite } from '../../writes/runWrite.js';
import { findAnswer } from '../../writes/storedAnswers.js';
import { undoImport } from '../undo/undoImport.js';

// Imports and undos take turns, on every backend. So none is planned on half of another, and one that is
// unfinished when a turn begins has lost its server.

const LOCK = { table: 'importLock', heldForMs: 10_000 };
const ASK_AGAIN_MS = 200;

const oneAtATime = pLimit(1);

/** Undoes what is left of an import that was not saved, or not undone, to its end. */
export const undoUnfinished = async ({ site, lock }) => {
  const whole = { ...site, reader: everywhere(site.reader), scope: undefined, seenBy: undefined };
  const { epoch } = await readServerState(whole.reader);
  for (const { id, undoer } of await findRows(whole.reader, 'unfinishedImports', {})) {
    const user = JSON.parse(undoer);
    await undoImport({ site: await siteSeenBy(whole, user), request: { user, epoch }, lock }, { id, isResumed: true });
  }
};

const inTurn = (site, work) =>
  oneAtATime(async () => {
    let lock;
    while (!(lock = await takeLock(site, LOCK, { holder: randomUUID() }))) await sleep(ASK_AGAIN_MS);
    const turn = undoUnfinished({ site, lock })
      .then(() => work(lock))
      .finally(() => lock.release({ holder: null }));
    // A server that is told to stop finishes it first.
    site.unfinished.add(turn);
    return turn.finally(() => site.unfinished.delete(turn));
  });

/** Gives the answer of `work({ site, request, lock })`, or the one that the request's key got while it waited. */
export const answerInTurn = (site, caller, work) =>
  inTurn(site, async (lock) => {
    // With an epoch, no part can land on a register that has been restored since the one before.
    const request = { ...caller, epoch: caller.epoch ?? (await readServerState(site.reader)).epoch };
    try {
      return (await findAnswer(site.reader, request)) ?? (await work({ site, request, lock }));
    } catch (error) {
      if (!(error instanceof Refusal) || ![404, 409].includes(error.status)) throw error;
      // What the register refused is an answer, to be stored as any write's is.
      return await answerWrite(site, request, () => Promise.reject(error));
    } finally {
      await undoUnfinished({ site, lock });
    }
  });

/** Undoes an import whose server died, or that a restored backup caught half way. */
export const undoAbandonedImports = async (site) => {
  if (await hasRows(site.reader, 'unfinishedImports', {})) await inTurn(site, () => {});
};
