import { Refusal } from '../../../../common/rules/refusal.js';
import { changeCopyState, readCopyState } from '../copy/copyState.js';
import { enqueue } from '../queue/enqueue.js';
import { CONFLICT, isAheadOfCopy, releaseWrite } from './holding.js';
import { liftOverlay } from '../queue/overlay.js';
import { dropOvertaken, remainderOf } from './overtaking.js';
import { deleteWrites, listWrites } from '../queue/queue.js';
import { replayQueue } from '../queue/replay.js';

const writesBesides = async (tx, ids) => (await listWrites(tx)).filter(({ id }) => !ids.includes(id));

/** Queues held writes again as they are. Gives their positions. */
export const retryHeld = async (tx, ids) => {
  const writes = [];
  for (const held of await listWrites(tx, { id: ids, state: 'held' })) writes.push(await releaseWrite(tx, held));
  await dropOvertaken(tx, writes, await writesBesides(tx, ids));
  await changeCopyState(tx, { isLaid: false });
  return writes.map((write) => write.position);
};

/** A sheet that is moved to another day may meet marks made there since it was held. */
const withoutOvertakenRows = async (tx, write, { position }, others) => {
  const remainder = write.input.records && (await remainderOf(tx, { ...write, position }, others));
  if (!remainder) return write;
  return remainder.parts.length > 0 ? { ...write, input: { ...write.input, records: remainder.parts } } : null;
};

/** Queues `change(write)`, one `{ kind, input }` or several, instead of each held write. What waited on them follows. */
export const replaceHeld = async (tx, ids, change) => {
  const writes = await listWrites(tx, { id: ids, state: 'held' });
  // A pull has just released one, so this change could only be lost.
  if (writes.length < ids.length) throw new Refusal(409, CONFLICT);
  const others = await writesBesides(tx, ids);
  const positions = [];
  for (const held of writes) {
    const isCopyBehind = await isAheadOfCopy(tx, held);
    await deleteWrites(tx, { id: held.id });
    // A registration stays ahead of the writes that name its student.
    const position = held.kind === 'createStudent' ? held.position : undefined;
    for (const changed of [change(held)].flat()) {
      const write = await withoutOvertakenRows(tx, changed, held, others);
      if (write) positions.push(await enqueue(tx, { ...write, position, isCopyBehind }));
    }
  }
  await liftOverlay(tx);
  await replayQueue(tx, { reconsider: (await readCopyState(tx)).isComplete });
  return positions;
};
