import { Piscina } from 'piscina';
import { getReference } from '../../../common/queries/reference.js';
import { todayOf } from '../../../common/queries/settings.js';
import { Refusal } from '../../../common/rules/refusal.js';

const LARGE_FILE_BYTES = 2 * 1024 * 1024;

const workerKeptFor = (idleTimeout) =>
  new Piscina({
    filename: new URL('./plans/planWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    // Stops a file that no other check caught.
    resourceLimits: { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 48 },
  });

// One stays up between a preview and its import. The other gives its memory back before the write begins.
const [forSmallFiles, forLargeFiles] = [workerKeptFor(60_000), workerKeptFor(0)];

/** Reads and checks a file away from the main thread, and outside any write. */
export const planImport = async ({ reader }, { file, ...request }) => {
  const reference = await getReference(reader);
  const today = await todayOf(reader, new Date().toISOString());
  const workers = file.buffer.length > LARGE_FILE_BYTES ? forLargeFiles : forSmallFiles;
  const { refusal, ...plan } = await workers
    .run({ ...request, bytes: file.buffer, reference, today })
    .catch((error) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(413, 'import_too_large') : error;
    });
  if (refusal) throw new Refusal(refusal.status, refusal.code, { values: refusal.values });
  return plan;
};
