import { Piscina } from 'piscina';
import { getReference } from '../../../common/queries/reference.js';
import { todayOf } from '../../../common/queries/settings.js';
import { Refusal } from '../../../common/rules/refusal.js';

// The heap limit stops a file that no other check caught. The worker stays up between a preview and its import.
const workers = new Piscina({
  filename: new URL('./plans/planWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 448 },
});

/** Reads and checks a file away from the main thread, and outside any write. */
export const planImport = async ({ reader }, { file, ...request }) => {
  const reference = await getReference(reader);
  const today = await todayOf(reader, new Date().toISOString());
  const { refusal, ...plan } = await workers
    .run({ ...request, bytes: file.buffer, reference, today })
    .catch((error) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(413, 'import_too_large') : error;
    });
  if (refusal) throw new Refusal(refusal.status, refusal.code, { values: refusal.values });
  return plan;
};
