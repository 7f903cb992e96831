import { isInCopy } from '../../../common/queries/deviceCopy.js';
import { RECORDS } from '../../../common/records/index.js';
import { clearCopy } from './copy/copy.js';
import { readCopyState } from './copy/copyState.js';
import { isLeftToDownload, readFromCopy, readFromServer } from './copy/reads.js';
import { seenIn } from './copy/sight.js';
import { createDevice } from './device.js';
import { createFileSender } from './files/fileSender.js';
import { forgetSentFiles, keepFile, withdrawFile } from './files/waitingFiles.js';
import { createSyncLoop } from './link/syncLoop.js';
import { forgetApplied } from './queue/aroundPull.js';
import { createAttempts, isVerdict, sendOnce } from './queue/delivery.js';
import { enqueue, settle } from './queue/enqueue.js';
import { applyQueue } from './queue/overlay.js';
import { withNewIds } from './queue/parts.js';
import { batchedWrites, sendBatch } from './queue/send.js';
import { decide } from './review/release.js';
import { dropDraft, dropSavedDrafts, keepDraft, loadDraft } from './storage/drafts.js';
import { countReusableBytes, loadBytes } from './storage/fileBytes.js';
import { ignore, waitAtMost } from './tasks.js';

const SERVER_ROWS = 'rows that only the server has';

export const ownerOf = ({ serverId, user }) => `${serverId} ${user.email}`;

/**
 * The register of one user on a device that has a local database. See docs/offline.md.
 * `requestSync` asks for a sync in the background, and `patience` is how many ms a form waits for the server.
 * The engine does nothing more once `signal` is aborted.
 */
export const openEngine = async ({ onUser, requestSync, patience = 1500, ...parts }) => {
  const { db, link, newId } = parts;
  const device = createDevice(parts);
  const attempt = createAttempts(newId);

  const { cursor, isComplete, clockOffset } = await readCopyState(device);
  link.recallOffset(clockOffset);
  // Whatever the tables hold is then another user's.
  if (!cursor) await device.transact((tx) => clearCopy(tx.db).then(() => forgetApplied(tx)));
  // Full storage must not keep the register shut.
  if (isComplete) await device.transactWithRoom(applyQueue).catch(ignore);
  await dropSavedDrafts(device).catch(ignore);
  await device.reportStatus();

  const { sendAll, push, pull, sync, tryToPush } = createSyncLoop(device, {
    onUser,
    async sendBatch() {
      const hasSent = await sendBatch(device);
      // Screens are reading from the server, whose rows have just changed.
      if (hasSent && !device.copy.isComplete) device.touch([SERVER_ROWS]);
      return hasSent;
    },
  });

  const isCurrent = () => link.isUp && device.copy.isComplete;

  /**
   * Queues through `work(tx)`, which gives tickets. Resolves to whether they still wait to be sent.
   * The form waits for the verdict only if it can come soon: the link has been quick, and nothing is queued ahead.
   */
  const submit = async (work, options) => {
    const deadline = performance.now() + patience;
    const wait = (step) => waitAtMost(Math.max(deadline - performance.now(), 0), step);
    const canPull = () => link.isQuick && isCurrent();
    let tickets = new Set();
    const stopWaiting = () => tickets.forEach((ticket) => device.awaited.delete(ticket));

    const queueAll = async (tx) => {
      const isFirst = batchedWrites(tx.queue).length === 0;
      tickets = new Set(await work(tx));
      if (!link.isQuick || !isFirst || batchedWrites(tx.queue).length === 0) return settle(tx, tickets, options);
      tickets.forEach((ticket) => device.awaited.add(ticket));
    };
    const queueAfterPull = async (refusal) => {
      stopWaiting();
      if (!canPull() || !(refusal.status < 500)) throw refusal;
      // The copy may only be behind.
      await wait(pull());
      return device.transact(queueAll);
    };
    const awaitVerdict = async () => {
      await wait(sendAll());
      const settleNow = (tx) => {
        stopWaiting();
        return settle(tx, tickets, options);
      };
      // The writes are stored by now, so a failure must not read as "nothing was saved".
      return device.transact(settleNow).catch(() => ({ queued: true }));
    };

    const { queued, refusal } = await device
      .transact(queueAll)
      .catch(queueAfterPull)
      .then((outcome) => outcome ?? awaitVerdict())
      .finally(stopWaiting);
    if (!refusal) options.onSaved?.({ queued });
    else if (canPull()) await wait(pull());
    await device.report().catch(ignore);
    requestSync();
    if (refusal) throw refusal;
    return queued;
  };

  return {
    ...createFileSender(device, { syncRecords: sync, requestSync }),

    async read(route, params) {
      const fromServer = () => readFromServer(device.request, route, params);
      const fromCopy = async () => {
        if (!device.copy.isComplete) await device.transact(applyQueue);
        return readFromCopy(seenIn(db, device.copy), route, params, link.now());
      };
      if (!(await isInCopy(db, route, params))) return fromServer();
      if (device.copy.isComplete || (device.copy.hasLists && isLeftToDownload(route, link))) return fromCopy();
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

    async saveAll(given, onSaved) {
      const writes = withNewIds(given, newId);
      const enqueueEach = async (tx) => {
        const tickets = [];
        for (const write of writes) tickets.push(...(await enqueue(tx, { ...write, isTyped: true })));
        return tickets;
      };
      const queued = await submit(enqueueEach, { canGoBack: true, onSaved });
      return writes.map(({ input }) => ({ id: input.id, queued }));
    },

    async send(config) {
      await tryToPush();
      try {
        const headers = { 'Sanara-Epoch': device.copy.epoch, ...config.headers };
        return await sendOnce(attempt, device.request, { ...config, headers });
      } finally {
        // Screens that read from the server need telling even when the copy does not change.
        device.touch(device.copy.isComplete ? [SERVER_ROWS] : Object.keys(RECORDS));
        const isBehind = await (isCurrent() ? pull() : device.report().then(() => true)).catch(() => true);
        if (isBehind) requestSync();
      }
    },

    decide: (decision) => submit((tx) => decide(tx, decision), { canGoBack: false }),

    async keepFile(write, bytes) {
      const { refusal } = await device.transact((tx) => keepFile(tx, write, bytes));
      await device.report().catch(ignore);
      requestSync();
      if (refusal) throw refusal;
    },
    withdrawFile: (id) => device.transactWithRoom((tx) => Boolean(withdrawFile(tx, id))).finally(device.report),
    loadFile: (id) => loadBytes(device, id),
    /** Resolves to the bytes that are then free inside the database. */
    makeRoom: () => device.transactWithRoom(forgetSentFiles).then(() => countReusableBytes(db)),

    loadDraft: (name) => loadDraft(device, name),
    keepDraft: (name, value) => keepDraft(device, name, value),
    dropDraft: (name) => dropDraft(device, name),
  };
};
