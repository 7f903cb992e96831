import { readdir, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import { unlessGone } from '../storage/disk.js';
import { readServerState } from '../sync/serverState.js';
import { openPool, poolFolder, siteMark } from './documentPool.js';
import { encrypted, ENCRYPTED_ENDING } from './encryption.js';
import { DOCUMENTS } from './format.js';
import { WrongKey } from './openZip.js';
import { DamagedArchive, withArchive } from './readArchive.js';
import { currentKey, readKeys } from './recoveryKey.js';
import { fileChunks, isUnfinished, writeWholeFile } from './wholeFiles.js';
import { archiveChunks } from './writeArchive.js';

const MEGABYTE = 1024 * 1024;
const SNAPSHOT_NAME = /^sanara-\d{4}-[\dTZ-]+-\w{8}\.zip(\.age)?(\.\w{8}\.unfinished)?$/;

// An encrypted snapshot must be read whole for its header, which Settings asks for every minute.
const headers = new LRUCache({ max: 500 });

const endingFor = (serverId) => `-${siteMark(serverId)}.zip`;

export const isPlain = (file) => file.endsWith('.zip');

/** The paths of any site's snapshots, finished or not, latest date first. */
export const snapshotFiles = async ({ snapshotDir }) =>
  ((await readdir(snapshotDir).catch(unlessGone)) ?? [])
    .filter((name) => SNAPSHOT_NAME.test(name))
    .sort()
    .reverse()
    .map((name) => path.join(snapshotDir, name));

const ownFiles = async ({ config, reader }) => {
  const ending = endingFor((await readServerState(reader)).serverId);
  return (await snapshotFiles(config)).filter((file) => path.basename(file).includes(ending));
};

const unlessUnreadable = (error) => {
  if (!(error instanceof DamagedArchive || error instanceof WrongKey)) unlessGone(error);
};

const headerOf = async (file, keys) => {
  const { size, mtimeMs } = await stat(file);
  const version = [file, size, mtimeMs, ...keys].join();
  if (!headers.has(version)) headers.set(version, await withArchive(file, ({ header }) => header, { keys }));
  return headers.get(version);
};

/** The `{ file, header }` of each snapshot that opens, the last taken first, whatever the clock said then. */
export const readSnapshots = async (site) => {
  const [keys, snapshots] = [await readKeys(site), []];
  for (const file of (await ownFiles(site)).filter((name) => !isUnfinished(name))) {
    const header = await headerOf(file, keys).catch(unlessUnreadable);
    if (header) snapshots.push({ file, header: { sequence: 0, damagedFiles: [], ...header } });
  }
  return snapshots.sort((first, second) => second.header.sequence - first.header.sequence);
};

/** The checksums that the snapshots need, and the latest `known` for each document. */
const pooledChecksums = async (site, keys) => {
  const [known, needed] = [new Map(), new Set()];
  const note = ({ checksums }) => {
    for (const name of Object.keys(checksums).filter((entry) => entry.startsWith(DOCUMENTS))) {
      needed.add(checksums[name]);
      if (!known.has(name)) known.set(name, checksums[name]);
    }
  };
  for (const { file } of await readSnapshots(site)) await withArchive(file, note, { keys }).catch(unlessUnreadable);
  return { known, needed };
};

/** A pipeline stage that fails as a full disk would, while the reserve is still free. */
const keepingReserve = ({ snapshotDir, snapshotReserveMb }, signal) =>
  async function* (chunks) {
    for await (const chunk of chunks) {
      signal?.throwIfAborted();
      const { bavail, bsize } = await statfs(snapshotDir);
      if (bavail * bsize - chunk.length < snapshotReserveMb * MEGABYTE) {
        throw Object.assign(new Error('A snapshot would use the reserve of the disk.'), { code: 'ENOSPC' });
      }
      yield chunk;
    }
  };

/** Adds a snapshot, and only then removes the oldest. Whoever calls it holds the lock. */
export const addSnapshot = async (site, { now, signal }) => {
  const { snapshotDir, snapshotsKept } = site.config;
  const { serverId } = await readServerState(site.reader);
  const moment = new Date(now).toISOString().replace(/:|\.\d+/g, '');
  const guard = keepingReserve(site.config, signal);
  // It would make the folder again, empty, or open a database that is not the one being served.
  if (!site.hasItsData()) throw Object.assign(new Error('The data has gone.'), { code: 'ENOENT', path: site.dataDir });
  const recoveryKey = (await currentKey(site)) ?? null;
  const keys = await readKeys(site);
  const file = path.join(snapshotDir, `sanara-${moment}${endingFor(serverId)}${recoveryKey ? ENCRYPTED_ENDING : ''}`);

  for (const leftover of (await ownFiles(site)).filter(isUnfinished)) await rm(leftover);
  const { known } = await pooledChecksums(site, keys);
  const pool = await openPool(poolFolder(snapshotDir, serverId), { known, keys, guard });
  if (recoveryKey) {
    for (const plain of (await ownFiles(site)).filter(isPlain)) {
      await writeWholeFile(plain + ENCRYPTED_ENDING, encrypted(fileChunks(plain), recoveryKey), guard);
      await rm(plain);
    }
    await pool.encryptPlainCopies();
  }

  const earlier = await readSnapshots(site);
  // Those that do not open come last.
  const others = new Set([...earlier.map((snapshot) => snapshot.file), ...(await ownFiles(site))]);
  others.delete(file);
  try {
    const sequence = (earlier[0]?.header.sequence ?? 0) + 1;
    await writeWholeFile(file, archiveChunks(site, { recoveryKey, pool, sequence, now }), guard);
    for (const oldest of [...others].slice(snapshotsKept - 1)) await rm(oldest);
  } finally {
    await pool.prune((await pooledChecksums(site, keys)).needed);
  }
};
