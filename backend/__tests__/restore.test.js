import { readdir, readFile, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import yazl from 'yazl';
import { insertRows } from '../../common/writes/writer.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { attachToCourse } from '../../dev/sampleFiles.js';
import { closeDatabase, openDatabase } from '../config/database.js';
import { OperatorError } from '../config/faults.js';
import { migrate } from '../config/migrate.js';
import { checkArchive, withArchive } from '../services/backups/readArchive.js';
import { readServerState } from '../services/sync/serverState.js';
import { signedInAs } from './support/accounts.js';
import { eventually } from './support/eventually.js';
import { bytesOf, zipEntries } from './support/files.js';
import {
  addTombstones,
  atTheEnd,
  backendOnDisk,
  backUp,
  contentsOf,
  emptyFolder,
  filledBackend,
  refusal,
  restore,
  sanara,
  signInAgain,
  storedFiles,
} from './support/operator.js';
import { createTestDatabase, MYSQL_SERVER } from './support/testDatabase.js';

const ENGINES = { SQLite: { databaseUrl: undefined }, ...(MYSQL_SERVER && { MySQL: {} }) };
const ENGINE_PAIRS = Object.keys(ENGINES).flatMap((from) => Object.keys(ENGINES).map((to) => [from, to]));

/** A well-formed copy of an archive in which `change(text)` has rewritten one entry, or dropped it. */
const altered = async (file, start, change) => {
  const entries = await zipEntries(await readFile(file));
  const target = entries.find(({ name }) => name.startsWith(start));
  const zip = new yazl.ZipFile();
  for (const entry of entries) {
    const content = entry === target ? change(entry.bytes.toString()) : entry.bytes;
    if (content) zip.addBuffer(Buffer.from(content), entry.name);
  }
  zip.end();
  await writeFile(`${file}.altered`, zip.outputStream);
  return `${file}.altered`;
};

test.each(ENGINE_PAIRS)('an archive of %s restores into %s with the same records and bytes', async (from, to) => {
  const [source, target] = [await filledBackend(ENGINES[from]), await filledBackend(ENGINES[to])];
  await source.site.db.updateTable('enrollments').set({ scoreBefore: 0, scoreAfter: 12.35 }).execute();
  await bodyOf(attachToCourse(source.admin, source.course));
  await addTombstones(source.site, 4100);
  await restore(target.site, await backUp(source.site));

  expect(await contentsOf(target.site)).toEqual(await contentsOf(source.site));
  expect(await storedFiles(target.site)).toHaveLength(4);
  const [admin, [student]] = [await signInAgain(target), source.students];
  const undertakingAt = (client) => bytesOf(client.get(`/students/${student.id}/documents/undertaking`));
  expect(await undertakingAt(admin)).toEqual(await undertakingAt(source.admin));
  expect((await admin.post('/students', await source.make.studentFields())).status).toBe(201);
});

test('the command fills an empty site, but replaces data only when told to', async () => {
  const file = await backUp((await filledBackend()).site);
  const { databaseUrl = '', drop } = await createTestDatabase();
  atTheEnd(drop);
  const settings = { SANARA_DATA: await emptyFolder(), DATABASE_URL: databaseUrl };

  expect((await sanara(settings, 'restore', file, '--check')).stdout).toContain('is whole');
  expect(await readdir(settings.SANARA_DATA)).toEqual([]);
  expect((await sanara(settings, 'restore', file)).stdout).toMatch(/^Restored .*students: 3/);
  expect(await sanara(settings, 'restore', file)).toEqual(refusal('already holds data'));
});

test('a restore under a running server keeps its id, begins an epoch and ends every sign-in', async () => {
  const backend = await filledBackend();
  const keyed = (client, key) => client.post('/specialties', { name: key }).set('Idempotency-Key', key);
  const kept = await bodyOf(keyed(backend.admin, 'kept'));
  const file = await backUp(backend.site);
  await bodyOf(keyed(backend.admin, 'lost'));
  const { cursor, serverId, epoch } = await bodyOf(backend.admin.get('/changes'));

  expect((await sanara(backend.settings, 'restore', file, '--force')).code).toBe(0);
  expect((await backend.admin.get('/students')).body.code).toBe('signed_out');
  const admin = await signInAgain(backend);
  expect((await admin.get('/changes', { cursor })).body.code).toBe('other_epoch');
  expect((await bodyOf(admin.get('/changes'))).serverId).toBe(serverId);
  expect((await keyed(admin, 'kept').set('Sanara-Epoch', epoch)).body).toEqual(kept);
  expect((await keyed(admin, 'lost').set('Sanara-Epoch', epoch)).body.code).toBe('other_epoch');
});

test('a lost device is still told so, whether it was reported after the backup or the site has moved', async () => {
  const [backend, newMachine] = [await backendOnDisk(), await backendOnDisk()];
  const devices = (await bodyOf(backend.admin.get('/devices'))).items;
  const revoke = (role) =>
    bodyOf(backend.admin.delete(`/devices/${devices.find(({ userName }) => userName === TEST_USERS[role].name).id}`));
  const heard = async ({ url }, role) => (await apiClient(url, backend.sessions[role].token).get('/changes')).body.code;
  await revoke('clerk');
  const file = await backUp(backend.site);
  await revoke('viewer');

  for (const { site } of [backend, newMachine]) await restore(site, file);
  expect(await heard(backend, 'viewer')).toBe('device_revoked');
  expect(await heard(newMachine, 'admin')).toBe('signed_out');
  expect(await heard(newMachine, 'clerk')).toBe('device_revoked');
});

test('devices stay listed on a new machine, where they can be marked lost, and one that the backup lacks keeps no copy', async () => {
  const [backend, newMachine] = [await backendOnDisk(), await backendOnDisk({ users: {} })];
  await restore(newMachine.site, await backUp(backend.site));
  const heard = async ({ token }) => (await apiClient(newMachine.url, token).get('/changes')).body;
  expect(await heard(await signedInAs(backend, TEST_USERS.clerk))).toMatchObject({ unlisted: true });
  expect(await heard(backend.sessions.clerk)).toEqual({ code: 'signed_out', message: expect.any(String) });

  const admin = await signedInAs(newMachine, TEST_USERS.admin, TEST_PASSWORD, {
    previousToken: backend.sessions.admin.token,
  });
  const { items } = await bodyOf(admin.get('/devices'));
  expect(items.map(({ status }) => status).sort()).toEqual(['ended', 'ended', 'signedIn']);
  await bodyOf(admin.delete(`/devices/${items.find(({ userName }) => userName === TEST_USERS.clerk.name).id}`));
  expect((await heard(backend.sessions.clerk)).code).toBe('device_revoked');
});

test('a restore that is killed half-way leaves the site as it was', async () => {
  const [source, target] = [await filledBackend(ENGINES.SQLite), await filledBackend()];
  await addTombstones(source.site, 100_000);
  const [file, before] = [await backUp(source.site), await contentsOf(target.site)];

  const restoring = sanara(target.settings, 'restore', file, '--force');
  // The three old files, and the three new ones with their marks.
  await eventually(async () => expect((await storedFiles(target.site)).length).toBeGreaterThanOrEqual(9), 1600);
  await sleep(100);
  restoring.child.kill('SIGKILL');

  expect((await restoring).code).toBeNull();
  expect(await contentsOf(target.site)).toEqual(before);
  expect((await target.admin.post('/specialties', { name: 'Smoking' })).status).toBe(201);
});

test('an archive from before later migrations goes through them', async () => {
  const dataDir = await emptyFolder();
  const old = { ...openDatabase({ dataDir }), dataDir };
  atTheEnd(() => closeDatabase(old));
  await migrate(old, '002-writes');
  await insertRows(old.db, 'settings', [{ id: 'organisationName', value: '"Pêche"', stamp: 0 }]);

  const { site } = await filledBackend();
  await restore(site, await backUp(old));
  expect(await contentsOf(site)).toMatchObject({ ...(await contentsOf(old)), users: [] });
  expect((await readServerState(site.db)).serverId).toBe((await readServerState(old.db)).serverId);
});

describe('an archive is refused', () => {
  test('before anything is touched, when it is cut short or absent', async () => {
    const file = await backUp((await filledBackend()).site);
    const settings = { SANARA_DATA: await emptyFolder() };
    await writeFile(file, (await readFile(file)).subarray(0, -1));
    expect(await sanara(settings, 'restore', file, '--force')).toEqual(refusal('cut short'));
    expect(await sanara(settings, 'restore', `${file}.typo`)).toEqual(refusal('no such file'));
    expect(await readdir(settings.SANARA_DATA)).toEqual([]);
  });

  test('wherever it is cut, and whichever bit flips, unless that leaves its contents the same', async () => {
    const file = await backUp((await filledBackend()).site);
    const whole = await readFile(file);
    const verdictOn = async (bytes) => {
      await writeFile(file, bytes);
      return withArchive(file, (archive) => checkArchive(archive).then(() => archive.checksums)).catch(
        (error) => error,
      );
    };
    const checksums = await verdictOn(whole);
    const property = fc.asyncProperty(fc.nat(whole.length - 1), fc.nat(7), async (position, bit) => {
      expect(await verdictOn(whole.subarray(0, position))).toBeInstanceOf(OperatorError);
      const flipped = Buffer.from(whole);
      flipped[position] ^= 1 << bit;
      const verdict = await verdictOn(flipped);
      if (!(verdict instanceof OperatorError)) expect(verdict).toEqual(checksums);
    });
    await fc.assert(property, { seed: 7, numRuns: 100, unbiased: true });
  });

  test('when a part of it was changed or removed, or it is newer than the program', async () => {
    const file = await backUp((await filledBackend()).site);
    for (const [start, change, words] of [
      ['records/students/', (text) => text.replace('Aïssata', 'Mariem'), 'altered'],
      ['records/attendance/', () => null, 'damaged'],
      ['documents/', (text) => text.replace('PDF', 'FDP'), 'altered'],
      ['documents/', () => null, 'damaged'],
      ['checksums', (text) => text.replace(/"records\/students\/1.json":"\w+",/, ''), 'students are missing'],
      ['sanara', (text) => text.replace('"rows":3', '"rows":2'), 'altered'],
      ['sanara', (text) => text.replace(/"format":\d+/, '"format":99'), 'newer version'],
      ['sanara', (text) => text.replace(/"level":"\d+/, '"level":"999'), 'newer version'],
    ]) {
      await expect(withArchive(await altered(file, start, change), checkArchive)).rejects.toThrow(words);
    }
  });
});
