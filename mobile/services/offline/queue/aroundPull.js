import { RECORDS } from '../../../../common/records/index.js';
import { can } from '../../../../common/rules/permissions.js';
import { applyBatches, refreshStatistics } from '../copy/copy.js';
import { dropUnseen } from '../copy/sight.js';
import { reconsiderHeld } from '../review/release.js';
import { eraseDeleted, forgetOldWrites } from './erasure.js';
import { applyQueue, revertOutdated, revertQueue, revertUnder } from './overlay.js';
import { AT_RISK, SHOWN } from './queue.js';

/** The emptied copy shows no write any more. */
export const forgetApplied = ({ queue }) => {
  for (const write of queue.list(...SHOWN)) if (write.covers) queue.change(write, { covers: null });
};

/** The server may have been restored: it may lack what it accepted, and its stamps may have gone back. */
export const afterCopyCleared = ({ queue }) => {
  forgetApplied({ queue });
  for (const write of queue.list(...AT_RISK)) queue.change(write, { isDoubted: true });
  for (const write of queue.list('held')) queue.change(write, { refusal: { ...write.refusal, stamp: undefined } });
};

export const beforeDownloadPage = revertQueue;

/** The rows that batches of the feed change and delete, each as `{ entity, rowKey }`. */
const rowsIn = (batches) =>
  batches.flatMap(({ table, columns, rows }) => {
    const cellsOf = (names) => rows.map((row) => names.map((column) => row[columns.indexOf(column)]));
    if (table === 'tombstones') return cellsOf(['entity', 'rowKey']).map(([entity, rowKey]) => ({ entity, rowKey }));
    return RECORDS[table] ? cellsOf(RECORDS[table].key).map((key) => ({ entity: table, rowKey: key.join('/') })) : [];
  });

/**
 * Ends a pull: the writes that it bears on are reverted, its rows go in, and those writes are applied again.
 * `before` is the copy's state as the last pull left it. Gives how many held writes were released.
 */
export const landChanges = async (tx, batches, { stamp, user, before }) => {
  const { queue } = tx;
  const isNewDay = before.syncedAt?.slice(0, 10) !== tx.now.slice(0, 10);
  for (const write of queue.list('sent')) if (write.stamp <= stamp) queue.change(write, { state: 'landed' });

  const pulled = rowsIn(queue.list(...SHOWN, 'held').length > 0 ? batches : []);
  const hasRemovals = batches.some(({ table }) => table === 'tombstones');
  const mayLoseSight = before.places && (hasRemovals || !before.isComplete);
  if (!before.isComplete || mayLoseSight) await revertQueue(tx);
  else if (batches.length > 0) await revertUnder(tx, pulled);
  else await revertOutdated(tx);
  tx.touch(await applyBatches(tx.db, batches));
  if (mayLoseSight) await dropUnseen(tx, before, batches);

  if (isNewDay || hasRemovals) await eraseDeleted(tx, batches);
  if (isNewDay) await forgetOldWrites(tx, before);
  if (isNewDay || batches.length > 0) await refreshStatistics(tx.db);
  await applyQueue(tx);
  if (!can(user.role, 'edit')) return 0;
  const records = pulled.map(({ entity, rowKey }) => `${entity}/${rowKey}`);
  return reconsiderHeld(tx, { stamp, pulled: isNewDay || !before.isComplete ? null : new Set(records) });
};
