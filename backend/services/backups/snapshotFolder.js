import { readdir, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { unlessGone } from '../storage/disk.js';
import { readServerState } from '../sync/serverState.js';
import { openPool, poolFolder, prunePool, siteMark } from './documentPool.js';
import { DOCUMENTS } from './format.js';
import { DamagedArchive, withArchive } from './readArchive.js';
import { isUnfinished, writeWholeFile } from './wholeFiles.js';
import { archiveChunks } from './writeArchive.js';

const MEGABYTE = 1024 * 1024;

const endingFor = (serverId) => `-${siteMark(serverId)}.zip`;

/** The paths of the site's own snapshots, finished or not, newest first. */
const ownFiles = async ({ config, reader }) => {
  const ending = endingFor((await readServerState(reader)).serverId);
  const names = (await readdir(config.snapshotDir).catch(unlessGone)) ?? [];
  return names
    .filter(
      (name) => /^sanara-\d{4}-/.test(name) && (isUnfinished(name) ? name.includes(ending) : name.endsWith(ending)),
    )
    .sort()
    .reverse()
    .map((name) => path.join(config.snapshotDir, name));
};

/** What `read(archive)` gives for each snapshot that opens, newest first. */
export const readSnapshots = async (site, read) => {
  const results = [];
  for (const file of (await ownFiles(site)).filter((name) => !isUnfinished(name))) {
    await withArchive(file, (archive) => results.push(read(archive))).catch(
      (error) => error instanceof DamagedArchive || unlessGone(error),
    );
  }
  return results;
};

const pooledChecksums = async (site) => {
  const known = new Map();
  await readSnapshots(site, ({ checksums }) => {
    for (const name in checksums) if (name.startsWith(DOCUMENTS)) known.set(name, checksums[name]);
  });
  return known;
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
  const file = path.join(snapshotDir, `sanara-${moment}${endingFor(serverId)}`);
  const guard = keepingReserve(site.config, signal);

  for (const leftover of (await ownFiles(site)).filter(isUnfinished)) await rm(leftover);
  const pool = await openPool(poolFolder(snapshotDir, serverId), await pooledChecksums(site), guard);
  try {
    await writeWholeFile(file, () => archiveChunks(site, { pool, now }), guard);
    const others = (await ownFiles(site)).filter((other) => other !== file);
    for (const oldest of others.slice(snapshotsKept - 1)) await rm(oldest);
  } finally {
    await prunePool(poolFolder(snapshotDir, serverId), new Set((await pooledChecksums(site)).values()));
  }
};
