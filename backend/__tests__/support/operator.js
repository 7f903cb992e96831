import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { insertRows } from '../../../common/writes/writer.js';
import { apiClient, bodyOf } from '../../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../../dev/logins.js';
import { commandEnv, SANARA_COMMAND, startServerProcess } from '../../../dev/serverProcess.js';
import { checkArchive, withArchive } from '../../services/backups/readArchive.js';
import { readKeys } from '../../services/backups/recoveryKey.js';
import { restoreArchive } from '../../services/backups/restore.js';
import { describeTables } from '../../services/backups/tables.js';
import { writeWholeFile } from '../../services/backups/wholeFiles.js';
import { archiveChunks } from '../../services/backups/writeArchive.js';
import { documentPath, documentsDir } from '../../services/storage/fileStore.js';
import { startBackend } from './backend.js';
import { addSmallRegister } from './smallRegister.js';

// Whatever these start or create is gone when the test ends.
const endings = [];
afterEach(async () => {
  for (const end of endings.splice(0).reverse()) await end();
});

export const atTheEnd = (end) => endings.push(end);

export const emptyFolder = async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'sanara-'));
  atTheEnd(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

export const settingsOf = ({ config }) => ({ SANARA_DATA: config.dataDir, DATABASE_URL: config.databaseUrl ?? '' });

/** A backend whose database other processes can open too, with the `settings` that lead them there. */
export const backendOnDisk = async (options) => {
  const backend = await startBackend({ sqliteFile: undefined, logLevel: 'warn', ...options });
  atTheEnd(backend.stop);
  return { ...backend, settings: settingsOf(backend.site) };
};

export const filledBackend = async (options) => {
  const backend = await backendOnDisk(options);
  return { ...backend, ...(await addSmallRegister(backend)) };
};

/** The quickest way to a large archive. */
export const addTombstones = ({ db }, length) => {
  const rows = Array.from({ length }, () => ({ stamp: 1, entity: 'students', rowKey: randomUUID() }));
  return db.transaction().execute((trx) => insertRows(trx, 'tombstones', rows));
};

export const serverProcess = async (settings) => {
  const server = await startServerProcess(settings);
  atTheEnd(() => server.stop());
  return server;
};

/** Runs the command to its end, and gives `{ code, stdout, stderr }`. The promise has the process as `child`. */
export const sanara = ({ cwd, ...settings }, ...args) => {
  const env = commandEnv(settings);
  let child;
  const ended = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      [SANARA_COMMAND, ...args],
      { cwd, env, timeout: 50_000 },
      (_error, stdout, stderr) => resolve({ code: child.exitCode, stdout, stderr }),
    );
  });
  return Object.assign(ended, { child });
};

/** What a command gives when it refuses with one sentence that has these words. */
export const refusal = (words) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^(?=.*${words}).*\\.\\n$`)),
});

export const backUp = async (site) => {
  const file = path.join(await emptyFolder(), 'backup.zip');
  await writeWholeFile(file, () => archiveChunks(site));
  return file;
};

export const restore = async (site, file, keys) =>
  withArchive(file, (archive) => checkArchive(archive).then(() => restoreArchive(site, archive, { replace: true })), {
    keys: keys ?? (await readKeys(site)),
  });

export const signInAgain = async ({ nobody, url }) => {
  const { token } = await bodyOf(nobody.post('/auth/login', { ...TEST_USERS.admin, password: TEST_PASSWORD }));
  return apiClient(url, token);
};

export const digest = (bytes) => createHash('sha1').update(bytes).digest('hex');

export const storedFiles = (site) => readdir(documentsDir(site)).catch(() => []);

/** Every row that a restore must bring back, with each document's bytes in the place of its key. */
export const contentsOf = async (site) => {
  const { serverState, signIns, siteKeys, ...tables } = await describeTables(site.reader);
  const contents = {};
  for (const table of Object.keys(tables)) {
    const rows = await site.reader.selectFrom(table).selectAll().execute();
    for (const row of rows) if (row.fileKey) row.fileKey = digest(await readFile(documentPath(site, row.fileKey)));
    contents[table] = rows
      .filter(({ entity }) => entity !== 'backup')
      .map((row) => JSON.stringify(row))
      .sort();
  }
  return contents;
};
