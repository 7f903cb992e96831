import { mkdtemp, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { removeFolder, unlessGone } from '../storage/disk.js';

// Longer than any backup or restore, which another process may be running.
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const PREFIX = 'sanara-scratch-';

/** A new folder on the same disk as the documents. */
export const makeScratchFolder = (site) => mkdtemp(path.join(site.dataDir, PREFIX));

/** Removes what a killed backup, restore or export left. */
export const sweepScratch = async (site, now = Date.now()) => {
  for (const name of (await readdir(site.dataDir)).filter((entry) => entry.startsWith(PREFIX))) {
    const folder = path.join(site.dataDir, name);
    const stats = await stat(folder).catch(unlessGone);
    if (stats && now - stats.mtimeMs > ABANDONED_AFTER_MS) await removeFolder(folder);
  }
};
