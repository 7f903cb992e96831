import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { unlessGone } from '../storage/disk.js';
import { decrypt, encrypted, ENCRYPTED_ENDING, sizesUnder } from './encryption.js';
import { newChecksum } from './format.js';
import { fileChunks, isUnfinished, writeWholeFile } from './wholeFiles.js';

// A site's snapshots share one copy of each document, named by its checksum and by the key that opens it.

const CHECKSUM_LENGTH = 64;

/** Part of the name of each of a site's snapshots and of its pool, so that it never prunes another site's. */
export const siteMark = (serverId) => serverId.slice(0, 8);

export const poolFolder = (snapshotDir, serverId) => path.join(snapshotDir, `documents-${siteMark(serverId)}`);

const endingUnder = (key) => (key ? `.${newChecksum().update(key).digest('hex').slice(0, 8)}${ENCRYPTED_ENDING}` : '');

const checksumOf = async (file) => {
  const checksum = newChecksum();
  await pipeline(fileChunks(file), checksum);
  return checksum.digest('hex');
};

/** A document's bytes, from a copy that is plain or under one of `keys`. Nothing if the pool has none. */
export const readPooled = async (folder, checksum, keys) => {
  for (const key of [...keys, undefined]) {
    const bytes = await readFile(path.join(folder, path.basename(checksum) + endingUnder(key))).catch(unlessGone);
    if (bytes) return key ? decrypt(bytes, key) : bytes;
  }
};

/** `known` has the checksums of earlier snapshots, by entry name. `guard` is a pipeline stage that copies go through. */
export const openPool = async (folder, { known, keys, guard }) => {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const [key] = keys;
  const sizeOfCopy = await sizesUnder(key);
  const copyPath = (checksum) => path.join(folder, checksum + endingUnder(key));
  const sizeKept = async (checksum) => checksum && (await stat(copyPath(checksum)).catch(unlessGone))?.size;
  const copy = (file, checksum) => writeWholeFile(copyPath(checksum), encrypted(fileChunks(file), key), guard);

  return {
    /** The checksum of a document that an earlier snapshot copied, if the copy is still there. */
    find: async (name) => (await sizeKept(known.get(name))) && known.get(name),

    /** Copies a document unless the pool has it, and gives its checksum. */
    async keep(name, file) {
      const size = sizeOfCopy((await stat(file)).size);
      if ((await sizeKept(known.get(name))) === size) return known.get(name);
      const checksum = await checksumOf(file);
      if ((await sizeKept(checksum)) !== size) await copy(file, checksum);
      return checksum;
    },

    async encryptPlainCopies() {
      for (const name of (await readdir(folder)).filter(({ length }) => length === CHECKSUM_LENGTH)) {
        await copy(path.join(folder, name), name);
        await rm(path.join(folder, name));
      }
    },

    /** Copies under a key that the site has lost stay, since it cannot tell which of them its snapshots need. */
    async prune(neededChecksums) {
      const endings = ['', ...keys.map(endingUnder)];
      const isSpare = (name) =>
        endings.includes(name.slice(CHECKSUM_LENGTH)) && !neededChecksums.has(name.slice(0, CHECKSUM_LENGTH));
      for (const name of await readdir(folder))
        if (isUnfinished(name) || isSpare(name)) await rm(path.join(folder, name));
    },
  };
};
