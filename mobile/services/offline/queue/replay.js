import { changeCopyState, readCopyState } from '../copy/copyState.js';
import { reconsiderWrite } from '../review/holding.js';
import { layWrite, liftOverlay } from './overlay.js';
import { listWrites } from './queue.js';

/** Lays the queue, in order, over a copy that holds only the server's rows. Gives how many held writes it released. */
export const replayQueue = async (tx, { reconsider = false } = {}) => {
  let released = 0;
  for (const stored of await listWrites(tx, { state: ['sent', 'pending', ...(reconsider ? ['held'] : [])] })) {
    const write = stored.state === 'held' ? await reconsiderWrite(tx, stored) : stored;
    if (write.state === 'held') continue;
    if (stored.state === 'held') released++;
    await layWrite(tx, write);
  }
  await changeCopyState(tx, { isLaid: true });
  return released;
};

/** Makes the copy show the queue as it now stands, if it doesn't. */
export const ensureLaid = async (tx) => {
  if ((await readCopyState(tx)).isLaid) return;
  await liftOverlay(tx);
  await replayQueue(tx);
};
