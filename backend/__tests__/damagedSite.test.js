import { copyFile, rename, rm, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import winston from 'winston';
import { bodyOf } from '../../dev/apiClient.js';
import { sqliteFileOf } from '../config/database.js';
import { readBackupStatus, takeNightlySnapshot } from '../services/backups/nightly.js';
import { snapshotFiles } from '../services/backups/snapshotFolder.js';
import { documentPath } from '../services/storage/fileStore.js';
import { outcomeOf } from './support/accounts.js';
import { bytesOf, zipEntries } from './support/files.js';
import { contentsOf, emptyFolder, filledBackend, refusal, restore, sanara, serverProcess } from './support/operator.js';

const log = winston.createLogger({ silent: true });
const YESTERDAY = Date.now() - 86_400_000;

const makeAdministrator = (settings) => {
  const running = sanara(settings, 'admin', 'chief@sanara.test');
  running.child.stdin.end('a long password');
  return running;
};

test('an emptied database does not start as a new site, and the snapshot that is named brings it back', async () => {
  const { site, settings } = await filledBackend({ databaseUrl: undefined });
  await sanara(settings, 'backup-key');
  for (const now of [YESTERDAY, Date.now()]) await takeNightlySnapshot(site, { now });
  const latest = path.join(site.config.snapshotDir, (await readBackupStatus(site)).snapshots[0].file);
  await site.close();
  await truncate(sqliteFileOf(site.config));

  expect(await sanara(settings, 'serve')).toEqual(refusal(`empty or missing.*${path.basename(latest)}`));
  expect(await makeAdministrator({ ...settings, SNAPSHOT_DIR: await emptyFolder() })).toEqual(refusal('has documents'));
  expect((await stat(sqliteFileOf(site.config))).size).toBe(0);
  expect((await sanara(settings, 'restore', latest)).stdout).toContain('students: 3');
  await serverProcess(settings);
});

test('sanara admin names the folder of a register that it starts', async () => {
  const SANARA_DATA = path.join(await emptyFolder(), 'mistyped');
  expect((await makeAdministrator({ SANARA_DATA })).stdout).toContain(`new, empty register, in ${SANARA_DATA}.`);
});

const LOSSES = {
  'its data folder is removed': [{}, ({ dataDir }) => rm(dataDir, { recursive: true })],
  'another file takes its database’s place': [
    { databaseUrl: undefined },
    async (config) => {
      const file = sqliteFileOf(config);
      await copyFile(file, `${file}.copy`);
      await rename(`${file}.copy`, file);
    },
  ],
};

test.each(Object.keys(LOSSES))('a server saves nothing, and is not healthy, once %s', async (loss) => {
  const [options, lose] = LOSSES[loss];
  const { site, admin, nobody } = await filledBackend({ log, ...options });
  await lose(site.config);
  await takeNightlySnapshot(site);

  expect(await outcomeOf(admin.post('/specialties', { name: 'Smoking' }))).toBe('503 data_missing');
  expect(await outcomeOf(nobody.get('/health'))).toBe('503 data_missing');
  expect((await bodyOf(admin.get('/students'))).total).toBe(3);
});

test('a document cut to half is named as damaged everywhere, and the snapshots keep its good copy', async () => {
  const { site, settings, admin, students, course } = await filledBackend({ snapshotsKept: 1 });
  const before = await contentsOf(site);
  await takeNightlySnapshot(site, { now: YESTERDAY });
  const { fileKey, sizeBytes, studentId, kind } = await site.db.selectFrom('documents').selectAll().executeTakeFirst();
  const { fullName } = students.find(({ id }) => id === studentId);
  await truncate(documentPath(site, fileKey), Math.floor(sizeBytes / 2));
  await takeNightlySnapshot(site);
  expect((await readBackupStatus(site)).snapshots).toMatchObject([{ damagedFiles: 1 }]);

  expect(await outcomeOf(admin.get(`/students/${studentId}/documents/${kind}`))).toBe('404 file_damaged');
  const entries = await zipEntries(await bytesOf(admin.get(`/courses/${course.id}/documents.zip`)));
  expect(entries).toHaveLength(3);
  expect(entries.at(-1).bytes.toString()).toMatch(new RegExp(`${fullName}.*damaged`));
  const file = path.join(await emptyFolder(), 'backup.zip');
  for (const args of [
    ['backup', file],
    ['restore', file, '--check'],
  ]) {
    expect((await sanara(settings, ...args)).stdout).toContain(`The ${kind} of ${fullName} is damaged`);
  }

  await restore(site, (await snapshotFiles(site.config))[0]);
  expect(await contentsOf(site)).toEqual(before);
});
