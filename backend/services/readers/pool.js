import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { MessageChannel } from 'node:worker_threads';
import { WriteStream } from 'fs-capacitor';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Refusal } from '../../../common/rules/refusal.js';
import { makeScratchFolder } from '../backups/scratch.js';
import { removeFolder } from '../storage/disk.js';
import { runTask } from './tasks.js';

const WORKERS = 4;

let workers;

/** Makes the pool, which otherwise waits for its first job. `ready` workers stay up even when idle. */
export const startReaders = (ready = 0) =>
  (workers ??= new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: ready,
    maxThreads: WORKERS,
    idleTimeout: 60_000,
    // Or an idle worker would sleep too deeply to give its memory back.
    atomics: 'disabled',
    // Under 2 GB, V8 also collects garbage sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 1536 },
  }));

// Neither counts nor files can take every worker from the other, and one is always left for brief reads.
const longWork = pLimit(WORKERS - 1);
const longLane = () => {
  const ofItsKind = pLimit(WORKERS - 2);
  return (work) => ofItsKind(longWork, work);
};
const [counting, filing] = [longLane(), longLane()];

const run = async (site, job, params, { hasLeft, port } = {}) => {
  // Nobody would hear the answer, and those who try again must not lengthen the queue.
  if (hasLeft?.()) throw new Refusal(400, 'unreadable_request');
  return runTask(startReaders(), site, { job: job.name, params, port }, { transferList: port && [port] });
};

/**
 * Gives `job(db, params, { now, engine })`, run in a worker on one state of the database, as `site.reader` sees it.
 * The job is one of jobs.js, and takes and gives plain data.
 */
export const readBriefly = (site, job, params) => run(site, job, params);

/** Like `readBriefly`, for a job that may take seconds. It waits its turn, and is dropped if its caller `hasLeft()` by then. */
export const readAtLength = (site, job, params, hasLeft) => counting(() => run(site, job, params, { hasLeft }));

/** What a job says of its file, and then the file's chunks. Leaving early stops the job. */
async function* partsOfFile(site, job, params, hasLeft) {
  const { port1: toWorker, port2: port } = new MessageChannel();
  const outcome = Promise.allSettled([filing(() => run(site, job, params, { hasLeft, port }))]);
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
 * Like `readAtLength`, for a job that gives `{ body, ...facts }` with an async iterable as its body.
 * What the download has not yet taken waits on disk, so a slow one holds neither a worker nor a transaction.
 */
export const readAsFile = async (site, job, params, hasLeft) => {
  const folder = await makeScratchFolder(site);
  // What can't be removed now is swept later.
  const cleanUp = () => removeFolder(folder).catch(() => {});
  const parts = partsOfFile(site, job, params, hasLeft);
  const { value: facts } = await parts.next().catch((error) => cleanUp().then(() => Promise.reject(error)));

  const waiting = new WriteStream({ tmpdir: () => folder });
  const body = waiting.createReadStream({ highWaterMark: 256 * 1024 });
  waiting.once('close', cleanUp).release();
  pipeline(parts, waiting).catch((error) => body.destroy(error));
  return { ...facts, body };
};
