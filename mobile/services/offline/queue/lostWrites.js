import { changeCopyState } from '../copy/copyState.js';
import { holdWrite } from '../review/holding.js';
import { changeWrites, listWrites } from './queue.js';
import { isOnServer } from './verdicts.js';
import { noteReply } from './versions.js';

/** After a rebuild, offers again the sent writes that the server lacks. A backup that has one has all before it. */
export const findLostWrites = async (device) => {
  const doubted = await listWrites(device, { doubted: 1 });
  if (doubted.length === 0) return;
  for (const write of doubted.sort((first, second) => second.stamp - first.stamp)) {
    if (await isOnServer(device, write)) break;
    await device.transact(async (tx) => {
      await noteReply(tx, write, null);
      await holdWrite(tx, write, { code: 'not_in_backup' });
    });
  }
  await device.transact(async (tx) => {
    await changeWrites(tx, { doubted: 1 }, { doubted: 0 });
    await changeCopyState(tx, { isReviewed: false });
  });
};
