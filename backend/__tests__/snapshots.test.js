import { cp, readdir, rm, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import winston from 'winston';
import { bodyOf } from '../../dev/apiClient.js';
import { attachDocument } from '../../dev/sampleFiles.js';
import { openSite } from '../config/site.js';
import { readBackupStatus, startDueSnapshot, takeNightlySnapshot } from '../services/backups/nightly.js';
import { takeSnapshotLock } from '../services/backups/snapshotLock.js';
import { documentsDir } from '../services/storage/fileStore.js';
import { eventually } from './support/eventually.js';
import {
  atTheEnd,
  backendOnDisk,
  contentsOf,
  emptyFolder,
  filledBackend,
  restore,
  sanara,
} from './support/operator.js';

const log = winston.createLogger({ silent: true });
const march = (day, time = '03:00') => Date.parse(`2026-03-0${day}T${time}Z`);

const setUp = async (options) => {
  const backend = await filledBackend({ log, ...options });
  const { site } = backend;
  const { snapshotDir } = site.config;
  const filesIn = async (pattern) =>
    (await readdir(snapshotDir, { recursive: true }))
      .filter((name) => pattern.test(name))
      .sort()
      .map((name) => path.join(snapshotDir, name));
  return {
    ...backend,
    statusAfter: (now) => takeNightlySnapshot(site, { now }).then(() => readBackupStatus(site, now)),
    snapshotFiles: () => filesIn(/^sanara-/),
    pooledFiles: () => filesIn(/^documents-\w+[/\\]/),
  };
};

test('one is taken a night, from 02:00 in the organisation’s time zone or whenever the machine is next on', async () => {
  const { admin, statusAfter } = await setUp();
  await bodyOf(admin.put('/settings', { timeZone: 'Africa/Nairobi' }));
  const counts = [];
  for (const now of [march(1, '09:00'), march(1, '22:59'), march(1, '23:00'), march(2, '12:00'), march(5, '07:30')]) {
    counts.push((await statusAfter(now)).snapshots.length);
  }
  expect(counts).toEqual([1, 1, 2, 2, 3]);
});

test('none is taken when they are turned off, or of a site that nobody has set up', async () => {
  for (const options of [{ snapshotsKept: 0 }, { users: {} }]) {
    const { site } = await backendOnDisk(options);
    await takeNightlySnapshot(site);
    expect(await readBackupStatus(site)).toMatchObject({ snapshots: [], due: false, failure: null });
  }
});

test('a bounded number is kept, an unchanged document is copied once, and a replaced one leaves in time', async () => {
  const { admin, students, statusAfter, pooledFiles } = await setUp({ snapshotsKept: 2 });
  const copies = async () => Promise.all((await pooledFiles()).map(async (file) => file + (await stat(file)).mtimeMs));
  await statusAfter(march(1));
  const first = await copies();
  await bodyOf(attachDocument(admin, students[0], 'undertaking'));
  await statusAfter(march(2));
  expect(await copies()).toEqual(expect.arrayContaining(first));
  expect(await copies()).toHaveLength(4);

  const { snapshots } = await statusAfter(march(3));
  expect(snapshots.map(({ createdAt }) => Date.parse(createdAt))).toEqual([march(3), march(2)]);
  expect(await copies()).toHaveLength(3);
});

test('the command restores one, but not when it is parted from its documents', async () => {
  const { admin, site, settings, students, statusAfter, snapshotFiles, pooledFiles } = await setUp();
  await statusAfter(march(1));
  const before = await contentsOf(site);
  await bodyOf(admin.delete(`/students/${students[0].id}`));
  await statusAfter(march(2));
  const [oldest] = await snapshotFiles();

  const alone = path.join(await emptyFolder(), 'alone.zip');
  await cp(oldest, alone);
  await expect(restore(site, alone)).rejects.toThrow('needs a document');
  expect((await sanara(settings, 'restore', oldest, '--force')).code).toBe(0);
  expect(await contentsOf(site)).toEqual(before);
  await statusAfter(march(3));
  expect(await pooledFiles()).toHaveLength(3);
});

test('one that would use the disk’s reserve fails, harms no earlier one, and is tried again an hour later', async () => {
  const { site, statusAfter, snapshotFiles, pooledFiles } = await setUp({ snapshotsKept: 1 });
  await statusAfter(march(1));
  const before = [await snapshotFiles(), await pooledFiles()];

  site.config.snapshotReserveMb = 1e9;
  expect((await statusAfter(march(2))).failure).toEqual({ reason: 'noRoom', at: '2026-03-02T03:00:00.000Z' });
  expect([await snapshotFiles(), await pooledFiles()]).toEqual(before);

  site.config.snapshotReserveMb = 0;
  expect(await statusAfter(march(2, '03:50'))).toMatchObject({ due: true, failure: { reason: 'noRoom' } });
  expect(await statusAfter(march(2, '04:00'))).toMatchObject({ due: false, failure: null });
});

test('an administrator sees why one failed, and takes it once that is put right', async () => {
  const { admin, site } = await setUp();
  const expectAfterAsking = async (status) => {
    await admin.post('/backups/snapshots').expect(202);
    await eventually(async () => expect(await bodyOf(admin.get('/backups'))).toMatchObject(status), 1000);
  };
  await writeFile(site.config.snapshotDir, 'not a folder');
  await expectAfterAsking({ failure: { reason: 'unwritable' }, snapshots: [] });
  await rm(site.config.snapshotDir);
  await expectAfterAsking({ running: false, failure: null, snapshots: [{ students: 3, documents: 3 }] });
});

test('of two backends, one takes it', async () => {
  const { site, snapshotFiles } = await setUp();
  const twin = await openSite(site.config, log);
  atTheEnd(twin.close);
  await Promise.all(
    [site, twin].map((backend, index) => takeNightlySnapshot(backend, { now: march(1) + index * 1000 })),
  );
  expect(await snapshotFiles()).toHaveLength(1);
});

test('after a kill, the lock lapses, Settings says so, and the next one clears what was left', async () => {
  const { site, statusAfter, snapshotFiles } = await setUp();
  await statusAfter(march(1));
  await writeFile(`${(await snapshotFiles())[0]}.0badf00d.unfinished`, 'half');
  const release = await takeSnapshotLock(site, march(2));
  atTheEnd(() => release(null));

  expect(await statusAfter(march(2, '03:05'))).toMatchObject({ running: true, failure: null });
  expect((await readBackupStatus(site, march(2, '03:15'))).failure.reason).toBe('interrupted');
  expect(await statusAfter(march(2, '03:15'))).toMatchObject({ failure: null, due: false });
  expect(await snapshotFiles()).toHaveLength(2);
});

test('stopping the server gives up the one under way', async () => {
  const { site, snapshotFiles } = await setUp();
  await (
    await startDueSnapshot(site, { signal: AbortSignal.abort() })
  ).ended;
  expect(await snapshotFiles()).toEqual([]);
  expect((await readBackupStatus(site)).failure.reason).toBe('interrupted');
});

test('a damaged snapshot or copy does not spoil the next one', async () => {
  const { site, statusAfter, snapshotFiles, pooledFiles } = await setUp();
  const before = await contentsOf(site);
  await statusAfter(march(1));
  for (const [file] of [await snapshotFiles(), await pooledFiles()]) await truncate(file, 100);
  expect((await statusAfter(march(2))).snapshots).toHaveLength(1);
  await restore(site, (await snapshotFiles()).at(-1));
  expect(await contentsOf(site)).toEqual(before);
});

test('a document that the site has lost stays in its snapshots', async () => {
  const { site, statusAfter, snapshotFiles } = await setUp({ snapshotsKept: 1 });
  const before = await contentsOf(site);
  await statusAfter(march(1));
  await rm(documentsDir(site), { recursive: true });
  await statusAfter(march(2));
  await restore(site, (await snapshotFiles())[0]);
  expect(await contentsOf(site)).toEqual(before);
});

test('those taken while the clock was a year ahead are neither the last nor kept for longer', async () => {
  const { site, statusAfter } = await setUp({ snapshotsKept: 2 });
  const nextYear = Date.parse('2027-03-01T03:00Z');
  await statusAfter(nextYear);
  const release = await takeSnapshotLock(site, nextYear);
  atTheEnd(() => release(null));
  const datesAfter = async (now) => (await statusAfter(now)).snapshots.map(({ createdAt }) => Date.parse(createdAt));
  expect(await datesAfter(march(2))).toEqual([march(2), nextYear]);
  expect(await datesAfter(march(3))).toEqual([march(3), march(2)]);
});

test('a new site in the same folder never prunes the snapshots of the one before', async () => {
  const former = await setUp();
  await former.statusAfter(march(1));
  const { site, statusAfter, snapshotFiles } = await setUp({
    snapshotDir: former.site.config.snapshotDir,
    snapshotsKept: 1,
  });
  for (const day of [2, 3]) await statusAfter(march(day));
  await restore(site, (await snapshotFiles())[0]);
  expect(await contentsOf(site)).toEqual(await contentsOf(former.site));
});
