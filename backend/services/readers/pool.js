import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { MessageChannel } from 'node:worker_threads';
import { WriteStream } from 'fs-capacitor';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { Refusal } from '../../../common/rules/refusal.js';
import { everywhere } from '../../../common/scope/within.js';
import { workerPool } from '../../config/workers.js';
import { makeScratchFolder } from '../backups/scratch.js';
import { removeFolder } from '../storage/disk.js';
import { runTask } from './tasks.js';

const poolOf = (options) =>
  workerPool(new URL('./worker.js', import.meta.url), {
    // Under 2 GB, V8 also collects garbage sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 1536 },
    ...options,
  });

let readers, counter;

/** Makes the pool, which otherwise waits for its first job. `ready` workers stay up even when idle. */
export const startReaders = (ready = 0) => (readers ??= poolOf({ minThreads: ready, maxThreads: 3 }));

// A count of ten years fills a heap of hundreds of megabytes, so all counts take turns in the same one.
const startCounter = () => (counter ??= poolOf({ idleTimeout: 3_600_000 }));

/** Gives the function that runs a job on the workers of `start()`, with so many `atOnce`. */
const laneOf = (start, atOnce) => {
  const inTurn = pLimit(atOnce);
  return (site, job, params, hasLeft, port) =>
    inTurn(() => {
      // Nobody would hear the answer, and those who try again must not lengthen the queue.
      if (hasLeft?.()) throw new Refusal(400, 'unreadable_request');
      return runTask(start(), site, { job: job.name, params, port }, { transferList: port && [port] });
    });
};

/**
 * Gives `job(db, params, { now, engine })`, run in a worker on one state of the database, as `site.reader` sees it.
 * The job is one of jobs.js, and takes and gives plain data.
 */
export const readBriefly = laneOf(startReaders, Infinity);

/**
 * Like `readBriefly`, for a job that may take seconds. It leaves a worker to the brief ones, waits its turn, and is
 * dropped if its caller `hasLeft()` by then.
 */
export const readAtLength = laneOf(startReaders, 2);

/** Like `readAtLength`, for a job that holds a period's facts in memory. */
export const readToCount = laneOf(startCounter, 1);

/** Whether there are so many students that a read which grows with them needs a worker. On MySQL none does. */
export const isLarge = async ({ reader, engine }, students = 20_000) => {
  const roughCount = sql`select max(rowid) as count from students`;
  return engine === 'sqlite' && (await roughCount.execute(everywhere(reader))).rows[0].count > students;
};

/** What a job says of its file, and then the file's chunks. Leaving early stops the job. */
async function* partsOfFile(start) {
  const { port1: toWorker, port2: port } = new MessageChannel();
  const outcome = Promise.allSettled([start(port)]);
  outcome.then(() => toWorker.close());
  try {
    for await (const [part] of on(toWorker, 'message', { close: ['close'] })) {
      yield part;
      toWorker.postMessage('more');
    }
    const [{ reason }] = await outcome;
    if (reason) throw reason;
  } finally {
    toWorker.close();
  }
}

/**
 * Like `readAtLength` or another `lane`, for a job that gives `{ body, ...facts }` with an async iterable as its body.
 * What the download has not yet taken waits on disk, so a slow one holds neither a worker nor a transaction.
 */
export const readAsFile = async (site, job, params, hasLeft, lane = readAtLength) => {
  const folder = await makeScratchFolder(site);
  // What can't be removed now is swept later.
  const cleanUp = () => removeFolder(folder).catch(() => {});
  const parts = partsOfFile((port) => lane(site, job, params, hasLeft, port));
  const { value: facts } = await parts.next().catch((error) => cleanUp().then(() => Promise.reject(error)));

  const waiting = new WriteStream({ tmpdir: () => folder });
  const body = waiting.createReadStream({ highWaterMark: 256 * 1024 });
  waiting.once('close', cleanUp).release();
  pipeline(parts, waiting).catch((error) => body.destroy(error));
  return { ...facts, body };
};
