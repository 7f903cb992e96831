import { can } from '../../../../common/rules/permissions.js';
import { COPIED_TABLES } from '../../../../common/schema/tables.js';
import { applyBatches, clearCopy, refreshStatistics } from './copy.js';
import { changeCopyState, readCopyState } from './copyState.js';
import { eraseDeletedStudents, forgetOldWrites } from '../queue/erasure.js';
import { liftOverlay } from '../queue/overlay.js';
import { ACCEPTED, changeWrites, listWrites } from '../queue/queue.js';
import { replayQueue } from '../queue/replay.js';

const fetchPage = async (device, cursor) => (await device.request({ url: '/changes', params: { cursor } })).data;

/** Ends a pull: the server's rows go back, its changes go in, and the queue goes on top. Gives the writes released. */
const land = async (tx, batches, { cursor, stamp, user }) => {
  const before = await readCopyState(tx);
  const reached = (await listWrites(tx, { state: 'sent' })).filter((write) => write.stamp <= stamp);
  const isNewDay = before.syncedAt?.slice(0, 10) !== tx.now.slice(0, 10);
  const isDue = isNewDay || !before.isReviewed || before.role !== user.role;
  const { now: syncedAt, clockOffset } = tx;
  await changeCopyState(tx, {
    cursor,
    stamp,
    syncedAt,
    clockOffset,
    role: user.role,
    isComplete: true,
    isReviewed: true,
  });
  if (batches.length === 0 && reached.length === 0 && !isDue) return 0;

  await liftOverlay(tx);
  tx.touch(await applyBatches(tx.db, batches));
  await changeWrites(tx, { id: reached.map((write) => write.id) }, { state: 'landed' });
  if (isDue || batches.some((batch) => batch.table === 'tombstones')) await eraseDeletedStudents(tx);
  if (isNewDay) await forgetOldWrites(tx);
  await refreshStatistics(tx.db);
  return replayQueue(tx, { reconsider: can(user.role, 'edit') });
};

const startCopy = async (tx, { epoch, total }) => {
  await clearCopy(tx.db);
  await changeCopyState(tx, { epoch, rowsTotal: total });
  await changeWrites(tx, { state: ACCEPTED }, { doubted: 1 });
};

const storePage = async (tx, { batches, cursor }) => {
  await liftOverlay(tx);
  await applyBatches(tx.db, batches);
  const rowsDone = batches.reduce((count, batch) => count + batch.rows.length, (await readCopyState(tx)).rowsDone);
  await changeCopyState(tx, { cursor, rowsDone, clockOffset: tx.clockOffset, isLaid: false });
};

/** Each page is stored by itself, so that the download resumes, while the next is on its way. */
const download = async (device, cursor, onProgress) => {
  let page = await fetchPage(device, cursor);
  for (let isFirst = !cursor; ; isFirst = false) {
    const storing = device.transact(async (tx) => {
      if (isFirst) await startCopy(tx, page);
      if (page.more) return storePage(tx, page);
      tx.touch(Object.keys(COPIED_TABLES));
      return land(tx, page.batches, page);
    });
    if (!page.more) return storing.then(() => ({ user: page.user, hasWork: true }));
    const steps = [fetchPage(device, page.cursor), storing.then(onProgress)];
    await Promise.allSettled(steps);
    [page] = await Promise.all(steps);
  }
};

const catchUp = async (device, cursor) => {
  const pages = [await fetchPage(device, cursor)];
  while (pages.at(-1).more) pages.push(await fetchPage(device, pages.at(-1).cursor));
  const batches = pages.flatMap((page) => page.batches);
  const released = await device.transact((tx) => land(tx, batches, pages.at(-1)));
  return { user: pages.at(-1).user, hasWork: released > 0 };
};

/** Brings the copy up to date. Gives the `user` as the server has them, and whether the queue now `hasWork`. */
export const pullChanges = async (device, onProgress) => {
  const { cursor, isComplete } = await readCopyState(device);
  try {
    return await (isComplete ? catchUp(device, cursor) : download(device, cursor, onProgress));
  } catch (error) {
    if (error.code !== 'other_epoch' && !error.fieldCodes?.cursor) throw error;
    return download(device, null, onProgress);
  }
};
