import { once } from 'node:events';
import { readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { bodyOf } from '../../dev/apiClient.js';
import { attachDocument, pdfOfSize } from '../../dev/sampleFiles.js';
import { checkArchive, withArchive } from '../services/backups/readArchive.js';
import { makeScratchFolder } from '../services/backups/scratch.js';
import { archiveChunks } from '../services/backups/writeArchive.js';
import { documentPath } from '../services/storage/fileStore.js';
import { eventually } from './support/eventually.js';
import { bytesOf, zipEntries } from './support/files.js';
import {
  addTombstones,
  backendOnDisk,
  backUp,
  contentsOf,
  emptyFolder,
  filledBackend,
  refusal,
  restore,
  sanara,
  serverProcess,
  storedFiles,
} from './support/operator.js';
import { createTestDatabase } from './support/testDatabase.js';

const scratchFolders = async (site) => (await readdir(site.dataDir)).filter((name) => name.includes('scratch'));
const textOf = async (zip) => Buffer.concat((await zipEntries(zip)).map(({ bytes }) => bytes)).toString();

test('the command writes a private archive while the server runs, and replaces a file only when told to', async () => {
  const backend = await filledBackend();
  const folder = await emptyFolder();
  const file = path.join(folder, 'register.zip');
  await writeFile(file, 'the only good copy');

  expect(await sanara(backend.settings, 'backup', file)).toEqual(refusal('already exists'));
  expect(await readFile(file, 'utf8')).toBe('the only good copy');
  expect((await sanara(backend.settings, 'backup', file, '--force')).stdout).toContain('students: 3, documents: 3');
  expect((await stat(file)).mode & 0o077).toBe(0);
  expect(await readdir(folder)).toEqual(['register.zip']);
  expect(await scratchFolders(backend.site)).toEqual([]);
});

test('a setting that leads to no register gives no archive', async () => {
  const [folder, { databaseUrl = '', drop }] = [await emptyFolder(), await createTestDatabase()];
  const outcome = await sanara(
    { SANARA_DATA: folder, DATABASE_URL: databaseUrl },
    'backup',
    path.join(folder, 'a.zip'),
  );
  await drop();
  expect(outcome).toEqual(refusal('no register'));
  expect(await readdir(folder)).toEqual([]);
});

test('an archive holds the moment when it began, whatever is replaced or deleted before it ends', async () => {
  const { students, ...backend } = await filledBackend();
  for (const student of students) await bodyOf(attachDocument(backend.admin, student, 'certificate', pdfOfSize(3e6)));
  const before = await contentsOf(backend.site);
  const archive = Readable.from(archiveChunks(backend.site));
  await once(archive, 'readable');

  for (const student of students) await bodyOf(attachDocument(backend.admin, student, 'undertaking'));
  for (const { id } of students) await bodyOf(backend.admin.delete(`/students/${id}`));
  await backend.make.student();
  expect(await storedFiles(backend.site)).toEqual([]);

  const file = path.join(await emptyFolder(), 'backup.zip');
  await writeFile(file, archive);
  await restore(backend.site, file);
  expect(await contentsOf(backend.site)).toEqual(before);
});

test('archives begun while documents are replaced without pause lack no file', async () => {
  const { students, ...backend } = await filledBackend();
  let replacing = true;
  const clerks = students.map(async (student) => {
    while (replacing) await bodyOf(attachDocument(backend.clerk, student, 'undertaking'));
  });
  try {
    for (let round = 0; round < 8; round++) {
      await withArchive(await backUp(backend.site), async (archive) => {
        await checkArchive(archive);
        expect(archive.header).toMatchObject({ lostFiles: [], tables: { documents: { rows: 3 } } });
      });
    }
  } finally {
    replacing = false;
    await Promise.all(clerks);
  }
});

test('a file that was already lost is counted, and the rest is still backed up', async () => {
  const backend = await filledBackend();
  await rm(documentPath(backend.site, (await storedFiles(backend.site))[0]));
  const { stdout } = await sanara(backend.settings, 'restore', await backUp(backend.site), '--force');
  expect(stdout).toContain('already lost: 1');
  expect(await storedFiles(backend.site)).toHaveLength(2);
});

test('every column holds text or a number, which is all that an archive can carry', async () => {
  const { site } = await backendOnDisk();
  const types = (await site.db.introspection.getTables()).flatMap(({ columns }) => columns.map((c) => c.dataType));
  expect(types.filter((type) => !/^(varchar|mediumtext|int|bigint|double)/i.test(type))).toEqual([]);
});

test('a server sweeps what a backup killed over a day ago left, but not what a running one uses', async () => {
  const { site, settings } = await backendOnDisk();
  const [abandoned, inUse] = [await makeScratchFolder(site), await makeScratchFolder(site)];
  await utimes(abandoned, new Date(), new Date(Date.now() - 25 * 3_600_000));
  const server = await serverProcess(settings);
  await eventually(async () => expect(await scratchFolders(site)).not.toContain(path.basename(abandoned)));
  await server.stop();
  expect(await scratchFolders(site)).toEqual([path.basename(inUse)]);
});

describe('the download', () => {
  test('is for administrators only, like the rest of Backups', async () => {
    const { clerk, viewer, nobody } = await backendOnDisk();
    for (const [client, status] of [
      [clerk, 403],
      [viewer, 403],
      [nobody, 401],
    ]) {
      const calls = [client.get('/backups'), client.get('/backups/archive.zip'), client.post('/backups/snapshots')];
      for (const call of calls) expect((await call).status).toBe(status);
    }
  });

  test('restores, and holds neither the token secret nor the mail password', async () => {
    const backend = await filledBackend({ sqliteFile: ':memory:' });
    const { admin, site } = backend;
    const mail = { host: '127.0.0.1', port: 25, username: 'office', password: 'mail-secret', sender: 'a@sanara.test' };
    await bodyOf(admin.put('/settings/email', mail));
    const zip = await bytesOf(admin.get('/backups/archive.zip'));

    const [downloaded, written] = [await textOf(zip), await textOf(await readFile(await backUp(site)))];
    expect(downloaded + written).not.toContain(site.tokenKey.export().toString('hex'));
    expect(downloaded).not.toContain(mail.password);
    expect(written).toContain(mail.password);

    const [other, file] = [await backendOnDisk(), path.join(await emptyFolder(), 'download.zip')];
    await writeFile(file, zip);
    await restore(other.site, file);
    expect(await contentsOf(other.site)).toEqual({ ...(await contentsOf(site)), mailSettings: [expect.any(String)] });
  });

  test('waits for a stalled client without holding up others, and leaves nothing when that client goes', async () => {
    const backend = await backendOnDisk();
    for (const student of await backend.make.students(4))
      await bodyOf(attachDocument(backend.admin, student, 'undertaking', pdfOfSize(9e6)));
    const headers = { Authorization: `Bearer ${backend.sessions.admin.token}` };
    const [stalled] = await once(http.get(`${backend.url}/api/backups/archive.zip`, { headers }), 'response');

    await backend.make.student();
    expect((await bodyOf(backend.viewer.get('/students'))).total).toBe(5);
    await sleep(1000);
    expect(await scratchFolders(backend.site)).toHaveLength(1);
    stalled.destroy();
    await eventually(async () => expect(await scratchFolders(backend.site)).toEqual([]));
  });

  test('has let go of the site by the time it is abandoned in the middle of a table', async () => {
    const { site } = await backendOnDisk();
    await addTombstones(site, 20_000);
    for await (const chunk of archiveChunks(site)) if (chunk.includes('records/tombstones/2')) break;
    expect(await scratchFolders(site)).toEqual([]);
  });
});
