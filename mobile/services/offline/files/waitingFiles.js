import { enqueue, settle } from '../queue/enqueue.js';
import { carriesFile, cleanWrite } from '../queue/parts.js';
import { storeBytes } from '../storage/fileBytes.js';

// A waiting file is a queued write like any other, whose input's `id` also names its bytes.

/** Takes a file out of the queue unless it has left. Gives its write if it did so. */
export const withdrawFile = ({ queue }, id) => {
  const write = queue.list('pending').find((other) => carriesFile(other) && other.input.id === id);
  if (write) queue.remove(write);
  return write;
};

/** A file that replaces a waiting one goes instead of it. The server may have got that one all the same. */
const insteadOfWaiting = (tx, input) => {
  const { id, seen, insteadOf = [] } = withdrawFile(tx, input.seen?.id)?.input ?? {};
  return id ? { ...input, seen, insteadOf: [...insteadOf, id] } : input;
};

/** Queues a file, and gives what `settle` does. A refused one is held, since no form could give it back. */
export const keepFile = async (tx, { kind, input }, bytes) => {
  const [write] = await cleanWrite({ kind, input: insteadOfWaiting(tx, input) }, tx);
  await storeBytes(tx, input.id, bytes);
  return settle(tx, new Set(await enqueue(tx, write)), { canGoBack: false });
};

/** Gives up the files that the server has, which are otherwise kept in case it is restored without them. */
export const forgetSentFiles = ({ queue }) =>
  queue
    .list('landed', 'departed')
    .filter((write) => carriesFile(write) && !write.isDoubted)
    .forEach(queue.remove);
