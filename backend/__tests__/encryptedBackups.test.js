import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateIdentity } from 'age-encryption';
import fc from 'fast-check';
import { keyLines } from '../../common/rules/recoveryKey.js';
import { bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD } from '../../dev/logins.js';
import { attachDocument, pdfOfSize } from '../../dev/sampleFiles.js';
import { commandEnv, SANARA_COMMAND } from '../../dev/serverProcess.js';
import { OperatorError } from '../config/faults.js';
import { readBackupStatus, takeNightlySnapshot } from '../services/backups/nightly.js';
import { checkArchive, withArchive } from '../services/backups/readArchive.js';
import { adoptKey, currentKey, keyFile, readKeys } from '../services/backups/recoveryKey.js';
import { snapshotFiles } from '../services/backups/snapshotFolder.js';
import { archiveChunks } from '../services/backups/writeArchive.js';
import { outcomeOf } from './support/accounts.js';
import { eventually } from './support/eventually.js';
import { bytesOf, pdfText, zipEntries } from './support/files.js';
import {
  backendOnDisk,
  backUp,
  contentsOf,
  emptyFolder,
  filledBackend,
  refusal,
  restore,
  sanara,
} from './support/operator.js';
import { tableText } from './support/tableText.js';

const password = TEST_PASSWORD;
const daysAgo = (days) => Date.now() - days * 86_400_000;
const isEncrypted = (bytes) => bytes.toString('latin1').startsWith('age-encryption.org/v1\n');
const testWith = (program) => (spawnSync(program, ['--version']).status === 0 ? test : test.skip);

const backendWithKey = async (options) => {
  const [backend, key] = [await filledBackend(options), await generateIdentity()];
  await adoptKey(backend.site, key);
  return { ...backend, key };
};

const filesUnder = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));

test('an administrator sees and prints the key with their password, and it is used once they have stored it', async () => {
  const backend = await filledBackend();
  const { admin, site } = backend;
  for (const route of ['/backups/key', '/backups/key.pdf']) {
    expect(await outcomeOf(admin.post(route, { password: 'a guess' }))).toBe('400 wrong_password');
  }
  const { key } = await bodyOf(admin.post('/backups/key', { password }).set('Idempotency-Key', 'show'));
  const page = await pdfText(await bytesOf(admin.post('/backups/key.pdf?lang=ar', { password })));
  expect(page.replace(/\s/g, '')).toContain(key);

  const plain = await zipEntries(await readFile(await backUp(site)));
  expect(plain.filter(({ bytes }) => bytes.includes(key))).toEqual([]);
  expect(await outcomeOf(admin.post('/backups/key/confirm', { key: await generateIdentity() }))).toBe(
    '409 recovery_key_changed',
  );
  expect((await bodyOf(admin.get('/backups'))).encrypted).toBe(false);

  await takeNightlySnapshot(site, { now: daysAgo(1) });
  await admin.post('/backups/key/confirm', { key }).expect(204);
  const allEncrypted = {
    encrypted: true,
    running: false,
    due: false,
    snapshots: [{ encrypted: true }, { encrypted: true }],
  };
  await eventually(async () => expect(await bodyOf(admin.get('/backups'))).toMatchObject(allEncrypted), 1000);
  expect(isEncrypted(await bytesOf(admin.get('/backups/archive.zip').expect('Sanara-File-Name', /\.zip\.age$/)))).toBe(
    true,
  );
  expect(await bodyOf(admin.post('/backups/key', { password }))).toEqual({ key });
  expect((await stat(keyFile(site))).mode & 0o077).toBe(0);
  expect(await tableText(backend, ['history', 'storedAnswers'])).not.toContain(key);
});

test('a restore needs nothing on the same machine, and on another the key, which that site then keeps', async () => {
  const [source, target] = [await filledBackend(), await backendWithKey()];
  const file = path.join(await emptyFolder(), 'backup.zip.age');
  expect((await sanara(source.settings, 'backup', file)).stdout).toContain('not encrypted');
  const { stdout: key } = await sanara(source.settings, 'backup-key');
  expect(key).toMatch(/^AGE-SECRET-KEY-1\w{58}\n$/);
  expect((await sanara(source.settings, 'backup', file, '--force')).stdout).toContain('is encrypted');
  expect((await sanara(source.settings, 'restore', file, '--force')).code).toBe(0);

  const restoreWith = (SANARA_BACKUP_KEY) =>
    sanara({ ...target.settings, SANARA_BACKUP_KEY }, 'restore', file, '--force');
  const stateOf = async ({ site }) => [await contentsOf(site), await readKeys(site), await filesUnder(site.dataDir)];
  const before = await stateOf(target);
  expect(await restoreWith('')).toEqual(refusal('is encrypted.*SANARA_BACKUP_KEY'));
  expect(await restoreWith(await generateIdentity())).toEqual(refusal('wrong key'));
  expect(await restoreWith(key.slice(0, -2))).toEqual(refusal('mistyped'));
  expect(await stateOf(target)).toEqual(before);

  const fromPaper = keyLines(key.trim()).join(' ').toLowerCase().replaceAll('0', 'o');
  expect((await restoreWith(fromPaper)).stdout).toContain('need the recovery key of this archive');
  expect(await contentsOf(target.site)).toEqual(await contentsOf(source.site));
  expect(await readKeys(target.site)).toEqual([key.trim(), target.key]);
});

test('a damaged key file stops backups, without showing the key, until the key is typed into it again', async () => {
  const { site, settings, key } = await backendWithKey();
  const file = await backUp(site);
  for (const remains of ['', key.slice(0, -1)]) {
    await writeFile(keyFile(site), remains);
    await expect(backUp(site)).rejects.toThrow(/recovery-key.txt is damaged/);
  }
  expect(await sanara(settings, 'backup-key')).toEqual(refusal('recovery-key.txt is damaged'));
  expect(await sanara(settings, 'restore', file, '--check')).toEqual(refusal('is encrypted'));
  await takeNightlySnapshot({ ...site, log: { error: () => {} } });
  expect(await readBackupStatus(site)).toMatchObject({ failure: { reason: 'keyDamaged' }, snapshots: [] });

  await writeFile(keyFile(site), `${keyLines(key).join(' ').toLowerCase()}\r\n`);
  await expect(withArchive(await backUp(site), ({ recoveryKey }) => recoveryKey, { keys: [key] })).resolves.toBe(key);
});

test('no key is made where there is no register', async () => {
  const SANARA_DATA = await emptyFolder();
  expect(await sanara({ SANARA_DATA }, 'backup-key')).toEqual(refusal('no register'));
  expect(await readdir(SANARA_DATA)).toEqual([]);
});

test('an archive is refused wherever it is cut and whichever bit flips, and leaves no file', async () => {
  const { site, key } = await backendWithKey();
  const [file, parent] = [await backUp(site), await emptyFolder()];
  const scratchDir = path.join(parent, 'new', 'data');
  const whole = await readFile(file);
  const anywhere = fc.oneof(fc.nat(200), fc.nat(whole.length - 1));
  const property = fc.asyncProperty(anywhere, fc.nat(7), async (position, bit) => {
    const flipped = Buffer.from(whole);
    flipped[position] ^= 1 << bit;
    for (const bytes of [flipped, whole.subarray(0, position)]) {
      await writeFile(file, bytes);
      await expect(withArchive(file, checkArchive, { keys: [key], scratchDir })).rejects.toThrow(OperatorError);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 60, unbiased: true });
  expect(await readdir(parent)).toEqual([]);
});

test('snapshots and their documents are encrypted, those from before the key too, and each restores', async () => {
  const { site, admin, students } = await filledBackend();
  const { snapshotDir } = site.config;
  await takeNightlySnapshot(site, { now: daysAgo(1) });
  const before = await contentsOf(site);
  await adoptKey(site, await generateIdentity());
  expect(await readBackupStatus(site, daysAgo(1))).toMatchObject({ due: true, snapshots: [{ encrypted: false }] });
  await bodyOf(attachDocument(admin, students[0], 'undertaking', pdfOfSize(200_000)));
  await takeNightlySnapshot(site);

  const files = await filesUnder(snapshotDir);
  expect(files).toHaveLength(2 + 4);
  for (const file of files) expect(isEncrypted(await readFile(file))).toBe(true);
  const changeTimes = () => Promise.all(files.map(async (file) => (await stat(file)).mtimeMs));
  const written = await changeTimes();
  await takeNightlySnapshot(site, { now: daysAgo(-1) });
  expect(await changeTimes()).toEqual(written);

  const [latest, , oldest] = await snapshotFiles(site.config);
  expect((await sanara({ SANARA_DATA: await emptyFolder() }, 'restore', latest)).stdout).toContain('documents: 3');
  await restore(site, oldest);
  expect(await contentsOf(site)).toEqual(before);
});

test('a site that has lost its key leaves the documents of the snapshots that it can no longer open', async () => {
  const { site, key } = await backendWithKey();
  await takeNightlySnapshot(site, { now: daysAgo(1) });
  await rm(keyFile(site));
  await takeNightlySnapshot(site);

  const [, locked] = await snapshotFiles(site.config);
  await expect(withArchive(locked, checkArchive, { keys: [key] })).resolves.toEqual([]);
});

test('an encrypted download that is abandoned lets go of the site', async () => {
  const { site, admin, students } = await backendWithKey();
  await bodyOf(attachDocument(admin, students[0], 'certificate', pdfOfSize(5e6)));
  for await (const chunk of archiveChunks(site)) if (chunk.length > 1000) break;
  expect((await readdir(site.dataDir)).filter((name) => name.includes('scratch'))).toEqual([]);
});

testWith('age')('the standard tool opens every backup, and a site restored from its output keeps the key', async () => {
  const [{ site, key }, other] = [await backendWithKey(), await backendOnDisk()];
  const opened = (file) => execFileSync('age', ['--decrypt', '-i', keyFile(site), file]);
  const file = await backUp(site);
  await writeFile(file, opened(file));
  await restore(other.site, file);
  expect(await contentsOf(other.site)).toEqual(await contentsOf(site));
  expect(await currentKey(other.site)).toBe(key);

  await takeNightlySnapshot(site);
  const starts = (await filesUnder(site.config.snapshotDir)).map((kept) => opened(kept).toString('latin1', 0, 2));
  expect(starts.sort()).toEqual(['%P', '%P', '%P', 'PK']);
});

testWith('script')(
  'at a terminal, a first backup hands the key over, and a restore elsewhere asks for it',
  async () => {
    const atTerminal = async (settings, args, question, answerTo) => {
      const command = [process.execPath, SANARA_COMMAND, ...args].map((word) => `'${word}'`).join(' ');
      const child = spawn('script', ['--quiet', '--return', '--command', command, '/dev/null'], {
        env: commandEnv(settings),
      });
      let shown = '';
      child.stdout.on('data', (text) => {
        const wasAsked = shown.includes(question);
        shown += text;
        if (!wasAsked && shown.includes(question)) child.stdin.write(`${answerTo(shown)}\r`);
      });
      expect(await once(child, 'exit')).toEqual([0, null]);
    };
    const { site, settings } = await filledBackend();
    const [file, dataDir] = [path.join(await emptyFolder(), 'backup.zip.age'), await emptyFolder()];

    await atTerminal(settings, ['backup', file], 'last 6 characters', (shown) => shown.match(/AGE-\S+/)[0].slice(-6));
    expect(isEncrypted(await readFile(file))).toBe(true);
    const key = await currentKey(site);
    await atTerminal({ SANARA_DATA: dataDir }, ['restore', file], 'Recovery key', () => key);
    expect(await currentKey({ dataDir })).toBe(key);
  },
);
