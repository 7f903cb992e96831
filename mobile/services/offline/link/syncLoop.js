import { pullChanges } from '../copy/pull.js';
import { batchedWrites } from '../queue/send.js';
import { ignore, oneAtATime } from '../tasks.js';

const BATCHES_PER_TURN = 5;
// A released write can release another in turn. What is left after these rounds goes with the next sync.
const MOST_ROUNDS = 4;

/** Gives the failure of a server that did answer, since other requests may still work. */
const unlessUnanswered = (error) => (error.status === 0 ? Promise.reject(error) : error);

/**
 * Sending and pulling, which take turns so that neither waits for all of the other.
 * `sendBatch` sends one batch of the queue, and resolves to false if there was nothing to send.
 */
export const createSyncLoop = (device, { sendBatch, onUser }) => {
  const { link } = device;
  // These outlive a sync, which a cut can end at any point.
  let batchesThisTurn = 0;
  let isFirstBatch = true;
  let sendingFailure = null;

  const hasMoreToSend = () => device.readQueue((queue) => batchedWrites(queue).length > 0);

  const sendNext = oneAtATime(async () => {
    sendingFailure = null;
    const hasSent = await sendBatch().catch((error) => Promise.reject((sendingFailure = error)));
    if (hasSent) {
      link.progress++;
      // The first turn is short: what colleagues did is quickest to fetch before this device's own rows join it.
      batchesThisTurn += isFirstBatch && (await hasMoreToSend()) ? BATCHES_PER_TURN : 1;
      await device.reportStatus();
    } else {
      batchesThisTurn = 0;
      link.paces.writes.reset();
    }
    isFirstBatch = !hasSent;
    return hasSent;
  });

  /** Resolves to whether more may be waiting. */
  const sendWhile = async (mayGoOn) => {
    while (mayGoOn()) if (!(await sendNext())) return false;
    return true;
  };
  const sendForATurn = () => sendWhile(() => batchesThisTurn < BATCHES_PER_TURN);

  const betweenPages = async () => {
    batchesThisTurn = 0;
    await device.reportStatus();
    if (!sendingFailure) await sendForATurn().catch(ignore);
  };

  const sendAll = () => sendWhile(() => true);
  const push = () => sendAll().finally(device.report);

  const pull = oneAtATime(async () => {
    try {
      const { user, hasWork } = await pullChanges(device, betweenPages).finally(device.report);
      await onUser(user);
      return hasWork;
    } finally {
      batchesThisTurn = 0;
    }
  });

  const sync = async (round = 1) => {
    const sent = await sendForATurn().finally(device.report).catch(unlessUnanswered);
    if (sent === true) {
      // A pull that can't be stored or understood must not keep the rest of the queue on the device.
      await pull().catch(unlessUnanswered);
      return sync(round);
    }
    if ((await pull()) && round < MOST_ROUNDS) return sync(round + 1);
    if (sent) throw sent;
  };

  return { sendAll, push, pull, sync: () => sync(), tryToPush: () => push().then(ignore, unlessUnanswered) };
};
