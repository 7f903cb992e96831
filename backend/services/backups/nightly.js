import path from 'node:path';
import { getSettings } from '../../../common/queries/settings.js';
import { dateIn } from '../../../common/rules/dates.js';
import { DISK_FULL, isFileFault } from '../../config/faults.js';
import { describeForLog } from '../../config/logger.js';
import { readServerState } from '../sync/serverState.js';
import { DamagedKey, isKeyHeld } from './recoveryKey.js';
import { addSnapshot, isPlain, readSnapshots } from './snapshotFolder.js';
import { readLastTry, takeSnapshotLock } from './snapshotLock.js';

const HOUR_MS = 60 * 60_000;
const DUE_AFTER_MIDNIGHT_MS = 2 * HOUR_MS;
const RETRY_AFTER_MS = HOUR_MS;

const reasonOf = (error) => {
  if (DISK_FULL.includes(error.code)) return 'noRoom';
  if (isFileFault(error)) return 'unwritable';
  if (error instanceof DamagedKey) return 'keyDamaged';
  return error.name === 'AbortError' ? 'interrupted' : 'unexpected';
};

const presentSnapshot = ({ file, header }) => ({
  file: path.basename(file),
  createdAt: header.createdAt,
  encrypted: !isPlain(file),
  students: header.tables.students.rows,
  documents: header.tables.documents.rows,
  lostFiles: header.lostFiles.length,
  damagedFiles: header.damagedFiles.length,
});

// A folder that cannot be read lists as empty, so that the next try reports it.
const listSnapshots = async (site) =>
  (await readSnapshots(site).catch((error) => (isFileFault(error) ? [] : Promise.reject(error)))).map(presentSnapshot);

/** Whether none was taken since the last 02:00 in the organisation's time zone, so a machine that was off catches up. */
const isDue = async (site, now, snapshots) => {
  if (site.config.snapshotsKept === 0 || (await readServerState(site.reader)).stamp === 0) return false;
  const { timeZone } = await getSettings(site.reader);
  const nightOf = (ms) => dateIn(timeZone, ms - DUE_AFTER_MIDNIGHT_MS);
  const taken = snapshots ?? (await listSnapshots(site));
  // Taking one encrypts those from before the key.
  if (taken.some(({ encrypted }) => !encrypted) && (await isKeyHeld(site))) return true;
  return !taken.some(({ createdAt }) => nightOf(Date.parse(createdAt)) === nightOf(now));
};

/** Starts the night's snapshot unless it is taken or under way. Gives `{ ended }`, a promise that never rejects. */
export const startDueSnapshot = async (site, { now = Date.now(), signal } = {}) => {
  const release = (await isDue(site, now)) && (await takeSnapshotLock(site, now));
  if (!release) return {};
  const take = async () => {
    // Another backend may have finished it just before letting the lock go.
    if (!(await isDue(site, now))) return;
    await addSnapshot(site, { now, signal });
    site.log.info('snapshot taken');
  };
  const report = (error) => {
    site.log.error('snapshot failed', describeForLog(error));
    return reasonOf(error);
  };
  return {
    ended: take()
      .then(() => null, report)
      .then(release)
      .catch(report),
  };
};

export const takeNightlySnapshot = async (site, { now = Date.now(), signal } = {}) => {
  const { failure } = await readLastTry(site.reader, now);
  if (failure && failure.reason !== 'interrupted' && Math.abs(now - Date.parse(failure.at)) < RETRY_AFTER_MS) return;
  const { ended } = await startDueSnapshot(site, { now, signal });
  await ended;
};

export const readBackupStatus = async (site, now = Date.now()) => {
  const lastTry = await readLastTry(site.reader, now);
  const snapshots = await listSnapshots(site);
  const { snapshotDir: folder, snapshotsKept: kept } = site.config;
  const encrypted = await isKeyHeld(site);
  return { ...lastTry, encrypted, due: await isDue(site, now, snapshots), folder, kept, snapshots };
};
