import { RECORDS } from '../../../../common/records/index.js';
import { REFERENCE_LISTS } from '../../../../common/records/reference.js';
import { unpackBatch } from '../../../../common/schema/packing.js';
import { afterCopyCleared, beforeDownloadPage, landChanges } from '../queue/aroundPull.js';
import { unsealedWrites } from '../queue/departed.js';
import { applyBatches, clearCopy } from './copy.js';
import { changeCopyState, readCopyState } from './copyState.js';

const TABLES = Object.keys(RECORDS);

const comesAfterLists = ({ table }) =>
  Object.keys(REFERENCE_LISTS).every((list) => TABLES.indexOf(list) < TABLES.indexOf(table));

const fetchPage = async ({ link, request, readQueue }, cursor) => {
  // So that an administrator knows what is at stake if this device falls silent.
  const unsent = await readQueue((queue) => queue.count('pending') + queue.count('held'));
  const { data } = await link.paces.rows.run((limit) =>
    request({ url: '/changes', params: { cursor, limit, unsent } }),
  );
  return { ...data, batches: data.batches.map(unpackBatch) };
};

const startCopy = async (tx, { epoch, places = null }) => {
  await clearCopy(tx.db);
  await changeCopyState(tx, { epoch, places });
  await afterCopyCleared(tx);
};

/** A first download fills the tables at once. A whole copy must never show half of a write, so its pages wait. */
const storePage = async (tx, { batches, cursor, total }) => {
  const { isComplete, hasLists, rowsDone, rowsTotal } = await readCopyState(tx);
  if (isComplete) {
    await tx.db
      .insertInto('waitingPages')
      .values({ batches: JSON.stringify(batches) })
      .execute();
  } else {
    await beforeDownloadPage(tx);
    await applyBatches(tx.db, batches);
  }
  await changeCopyState(tx, {
    cursor,
    clockOffset: tx.clockOffset,
    hasLists: hasLists || batches.some(comesAfterLists),
    rowsDone: batches.reduce((count, batch) => count + batch.rows.length, rowsDone),
    rowsTotal: total ? rowsDone + total : rowsTotal,
  });
};

const takeWaitingBatches = async (db) => {
  const pages = await db.selectFrom('waitingPages').select('batches').orderBy('id').execute();
  if (pages.length > 0) await db.deleteFrom('waitingPages').execute();
  return pages.flatMap((page) => JSON.parse(page.batches));
};

/** Applies the last page with all that waited for it. Resolves to whether the queue may now have work. */
const finishPull = async (tx, { batches, cursor, stamp, user, isAppOutdated }) => {
  const before = await readCopyState(tx);
  await changeCopyState(tx, {
    cursor,
    stamp,
    syncedAt: tx.now,
    clockOffset: tx.clockOffset,
    isAppOutdated,
    isComplete: true,
    rowsDone: 0,
    rowsTotal: 0,
  });
  if (!before.isComplete) tx.touch(TABLES);
  const released = await landChanges(tx, [...(await takeWaitingBatches(tx.db)), ...batches], { stamp, user, before });
  return released > 0 || !before.isComplete || unsealedWrites(tx.queue).length > 0;
};

/** Each page is stored with its cursor, so that a cut loses none, while the next is on its way. */
const pullFrom = async (device, cursor, betweenPages) => {
  let page = await fetchPage(device, cursor);
  for (let isFirst = !cursor; ; isFirst = false) {
    const store = async (arrived) => {
      const hasWork = await device.transact(async (tx) => {
        if (isFirst) await startCopy(tx, arrived);
        return arrived.more ? storePage(tx, arrived) : finishPull(tx, arrived);
      });
      if (arrived.batches.length > 0) device.link.progress++;
      return hasWork;
    };
    if (!page.more) {
      device.link.paces.rows.reset();
      return { user: page.user, hasWork: await store(page) };
    }
    const steps = [fetchPage(device, page.cursor), store(page).then(betweenPages)];
    await Promise.allSettled(steps);
    [page] = await Promise.all(steps);
  }
};

/** Brings the copy up to date. Gives the `user` as the server has them, and whether the queue now `hasWork`. */
export const pullChanges = async (device, betweenPages) => {
  try {
    return await pullFrom(device, (await readCopyState(device)).cursor, betweenPages);
  } catch (error) {
    if (error.code !== 'other_epoch' && !error.fieldCodes?.cursor) throw error;
    return pullFrom(device, null, betweenPages);
  }
};
