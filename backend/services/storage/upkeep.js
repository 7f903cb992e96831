import { setTimeout as sleep } from 'node:timers/promises';
import { refreshStatistics } from '../../config/database.js';
import { describeForLog } from '../../config/logger.js';
import { takeNightlySnapshot } from '../backups/nightly.js';
import { sweepScratch } from '../backups/scratch.js';
import { undoAbandonedImports } from '../imports/parts/turns.js';
import { markDormantCourses } from '../sync/dormantCourses.js';
import { sweepStrayFiles } from './fileStore.js';
import { sweepUploads } from './partialUploads.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const CHORES = [
  { name: 'statistics', everyMs: HOUR_MS, run: (site) => refreshStatistics(site) },
  { name: 'stray files', everyMs: 24 * HOUR_MS, run: (site) => sweepStrayFiles(site) },
  { name: 'unfinished uploads', everyMs: HOUR_MS, run: (site) => sweepUploads(site) },
  { name: 'abandoned imports', everyMs: MINUTE_MS, run: (site) => undoAbandonedImports(site) },
  { name: 'scratch folders', everyMs: 24 * HOUR_MS, run: (site) => sweepScratch(site) },
  { name: 'dormant courses', everyMs: 24 * HOUR_MS, run: (site) => markDormantCourses(site) },
  // Not at once: after a restart, the devices that were waiting come first.
  { name: 'snapshot', firstMs: MINUTE_MS, everyMs: 10 * MINUTE_MS, run: takeNightlySnapshot },
];

const repeat = async (site, { name, firstMs = 0, everyMs, run }, signal) => {
  const waited = (ms) => sleep(ms, true, { signal }).catch(() => false);
  for (let wait = firstMs; await waited(wait); wait = everyMs) {
    await run(site, { signal }).catch((error) =>
      site.log.error('chore failed', { chore: name, ...describeForLog(error) }),
    );
  }
};

/** Does a running server's chores. Gives a function that stops them, and waits for any under way. */
export const startUpkeep = (site) => {
  const stopping = new AbortController();
  const loops = CHORES.map((chore) => repeat(site, chore, stopping.signal));
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
};
