import { Refusal } from '../../../common/rules/refusal.js';
import { workerPool } from '../../config/workers.js';
import { runTask } from '../readers/tasks.js';

const LARGE_FILE_BYTES = 2 * 1024 * 1024;

const workersKeptFor = (idleTimeout, maxThreads) =>
  workerPool(new URL('./plans/planWorker.js', import.meta.url), {
    maxThreads,
    idleTimeout,
    // Stops a file that no other check caught.
    resourceLimits: { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 48 },
  });

// Some stay up between a preview and its import. The other gives its memory back before the writes begin.
const [forSmallFiles, forLargeFiles] = [workersKeptFor(60_000, 2), workersKeptFor(0, 1)];

/** Runs the `job` of plans/settleFile.js that has this name, away from the main thread and outside any write. */
export const planImport = (site, job, { file, ...request }) => {
  const workers = file.buffer.length > LARGE_FILE_BYTES ? forLargeFiles : forSmallFiles;
  return runTask(workers, site, { job, params: { ...request, bytes: file.buffer } }).catch((error) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(413, 'import_too_large') : error;
  });
};
