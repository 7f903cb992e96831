import { can } from '../../../../common/rules/permissions.js';
import { applyBatches, refreshStatistics } from '../copy/copy.js';
import { changeCopyState } from '../copy/copyState.js';
import { eraseDeletedStudents, forgetOldWrites } from './erasure.js';
import { liftOverlay } from './overlay.js';
import { ACCEPTED, changeWrites, listWrites } from './queue.js';
import { replayQueue } from './replay.js';

export const afterCopyCleared = (tx) => changeWrites(tx, { state: ACCEPTED }, { doubted: 1 });

export const beforeDownloadPage = async (tx) => {
  await liftOverlay(tx);
  await changeCopyState(tx, { isLaid: false });
};

/**
 * Ends a pull: the server's rows go back, its changes go in, and the queue goes on top.
 * `before` is the copy's state as the last pull left it. Gives how many held writes were released.
 */
export const landChanges = async (tx, batches, { stamp, user, before }) => {
  const reached = (await listWrites(tx, { state: 'sent' })).filter((write) => write.stamp <= stamp);
  const isNewDay = before.syncedAt?.slice(0, 10) !== tx.now.slice(0, 10);
  const isDue = isNewDay || !before.isReviewed || before.role !== user.role;
  if (batches.length === 0 && reached.length === 0 && !isDue) return 0;

  await changeCopyState(tx, { isReviewed: true });
  await liftOverlay(tx);
  tx.touch(await applyBatches(tx.db, batches));
  await changeWrites(tx, { id: reached.map((write) => write.id) }, { state: 'landed' });
  if (isDue || batches.some((batch) => batch.table === 'tombstones')) await eraseDeletedStudents(tx);
  if (isNewDay) await forgetOldWrites(tx);
  await refreshStatistics(tx.db);
  return replayQueue(tx, { reconsider: can(user.role, 'edit') });
};
