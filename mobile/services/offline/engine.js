import { COPIED_TABLES } from '../../../common/schema/tables.js';
import { clearCopy } from './copy/copy.js';
import { readCopyState } from './copy/copyState.js';
import { createDevice } from './device.js';
import { dropDraft, dropSavedDrafts, keepDraft, loadDraft } from './storage/drafts.js';
import { enqueue } from './queue/enqueue.js';
import { settleOutcome } from './queue/outcome.js';
import { createSyncLoop } from './link/syncLoop.js';
import { sendNextWrite } from './queue/push.js';
import { deleteWrites } from './queue/queue.js';
import { isInCopy, readFromCopy, readFromServer } from './copy/reads.js';
import { ensureLaid } from './queue/replay.js';
import { replaceHeld, retryHeld } from './review/review.js';
import { createSender } from './queue/sender.js';
import { ignore, waitAtMost } from './tasks.js';
import { isVerdict } from './queue/verdicts.js';
import { partsOf, withNewIds } from './queue/writeKinds.js';

const SERVER_ROWS = 'rows that only the server has';
// How long a form waits for the server.
const FORM_PATIENCE = 8000;

export const ownerOf = ({ serverId, user }) => `${serverId} ${user.email}`;

/**
 * The register of one user on a device that has a local database. See docs/offline.md.
 * `requestSync` asks for a sync in the background. The engine does nothing more once `signal` is aborted.
 */
export const openEngine = async ({ onUser, requestSync, ...parts }) => {
  const { db, link, newId } = parts;
  const device = createDevice(parts);
  const sendNow = createSender(device.request, newId);

  const { cursor, clockOffset } = await readCopyState(device);
  link.recallOffset(clockOffset);
  // Whatever the tables hold is then another user's.
  if (!cursor) await device.transact((tx) => clearCopy(tx.db));
  // Full storage must not keep the register shut.
  await dropSavedDrafts(device).catch(ignore);
  await device.reportStatus();

  const { push, pull, sync, tryToPush } = createSyncLoop(device, {
    onUser,
    async sendBatch() {
      const hasSent = await sendNextWrite(device);
      // Screens are reading from the server, whose rows have just changed.
      if (hasSent && !device.copy.isComplete) device.touch([SERVER_ROWS]);
      return hasSent;
    },
  });

  const isCurrent = () => link.isUp && device.copy.isComplete;

  /** Queues through `work(tx)`, which gives positions. Resolves to whether they still wait to be sent. */
  const submit = async (work, options) => {
    const positions = await device.transact(work).catch(async (refusal) => {
      if (!isCurrent() || !(refusal.status < 500)) throw refusal;
      // The copy may only be behind.
      await waitAtMost(FORM_PATIENCE, pull());
      return device.transact(work);
    });

    if (link.isUp) {
      positions.forEach((position) => device.awaited.add(position));
      await waitAtMost(FORM_PATIENCE, push());
    }
    // The writes are stored by now, so a failure from here on must not read as "nothing was saved".
    const outcome = await device
      .transact((tx) => settleOutcome(tx, positions, options))
      .catch(() => ({ queued: true }));
    positions.forEach((position) => device.awaited.delete(position));
    if (outcome.refusal && isCurrent()) await waitAtMost(FORM_PATIENCE, pull());
    await device.report().catch(ignore);
    requestSync();
    if (outcome.refusal) throw outcome.refusal;
    return outcome.queued;
  };

  return {
    sync,

    async read(route, params) {
      const fromServer = () => readFromServer(device.request, route, params);
      const fromCopy = async () => {
        if (!device.copy.isComplete || !device.copy.isLaid) await device.transact(ensureLaid);
        return readFromCopy(db, route, params, link.now());
      };
      if (!(await isInCopy(db, route, params))) return fromServer();
      if (device.copy.isComplete) return fromCopy();
      if (device.copy.cursor && !link.isUp) return fromCopy();
      try {
        // During the first download the server answers, once it has all that was saved here.
        await push();
        return await fromServer();
      } catch (error) {
        // Failing that, the part that has come is better than nothing.
        if (device.copy.cursor && !isVerdict(error)) return fromCopy();
        throw error;
      }
    },

    async saveAll(given) {
      const writes = withNewIds(given, newId);
      const queueAll = async (tx) => {
        const positions = [];
        for (const write of writes) positions.push(await enqueue(tx, write));
        return positions;
      };
      const queued = await submit(queueAll, { partsInForm: writes.flatMap(partsOf).length });
      return writes.map(({ input }) => ({ id: input.id, queued }));
    },

    async send(config) {
      await tryToPush();
      try {
        return await sendNow({ ...config, headers: { 'Sanara-Epoch': device.copy.epoch, ...config.headers } });
      } finally {
        // Screens that read from the server need telling even when the copy does not change.
        device.touch(device.copy.isComplete ? [SERVER_ROWS] : Object.keys(COPIED_TABLES));
        const isBehind = await (isCurrent() ? pull() : device.report().then(() => true)).catch(() => true);
        if (isBehind) requestSync();
      }
    },

    retry: (ids) => submit((tx) => retryHeld(tx, ids)),
    replace: (ids, change) => submit((tx) => replaceHeld(tx, ids, change)),
    async discard(ids) {
      await device.transact((tx) => deleteWrites(tx, { id: ids, state: 'held' }));
      await device.report();
    },

    loadDraft: (name) => loadDraft(device, name),
    keepDraft: (name, value) => keepDraft(device, name, value),
    dropDraft: (name) => dropDraft(device, name),
  };
};
