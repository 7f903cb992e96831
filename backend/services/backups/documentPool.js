import { createReadStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { unlessGone } from '../storage/disk.js';
import { newChecksum } from './format.js';
import { writeWholeFile } from './wholeFiles.js';

// A site's snapshots share one copy of each document, named by its checksum.

/** Part of the name of each of a site's snapshots and of its pool, so that it never prunes another site's. */
export const siteMark = (serverId) => serverId.slice(0, 8);

export const poolFolder = (snapshotDir, serverId) => path.join(snapshotDir, `documents-${siteMark(serverId)}`);

const checksumOf = async (file) => {
  const checksum = newChecksum();
  await pipeline(createReadStream(file), checksum);
  return checksum.digest('hex');
};

/** `known` has the checksums of earlier snapshots, by entry name. `guard` is a pipeline stage that copies go through. */
export const openPool = async (folder, known, guard) => {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    /** The checksum of a document that an earlier snapshot copied, if the copy is still there. */
    async find(name) {
      return known.has(name) && (await stat(path.join(folder, known.get(name))).catch(unlessGone)) && known.get(name);
    },

    /** Copies a document unless the pool has it, and gives its checksum. */
    async keep(name, file) {
      const checksum = known.get(name) ?? (await checksumOf(file));
      const copy = path.join(folder, checksum);
      const isKept = (await stat(copy).catch(unlessGone))?.size === (await stat(file)).size;
      if (!isKept) await writeWholeFile(copy, () => createReadStream(file, { highWaterMark: 1024 * 1024 }), guard);
      return checksum;
    },
  };
};

export const prunePool = async (folder, neededChecksums) => {
  for (const name of await readdir(folder)) if (!neededChecksums.has(name)) await rm(path.join(folder, name));
};
