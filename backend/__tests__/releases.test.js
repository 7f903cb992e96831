import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { VERSION } from '../config/version.js';
import { readKeys } from '../services/backups/recoveryKey.js';
import { describeTables } from '../services/backups/tables.js';
import { bytesOf } from './support/files.js';
import { backendOnDisk, emptyFolder, restore, signInAgain } from './support/operator.js';

// dev/freezeRelease.js saved these. When one fails, add a migration: sites in use hold the same.
const RELEASES = fileURLToPath(new URL('../../dev/releases', import.meta.url));

const columnsOf = async ({ site }) =>
  Object.entries(await describeTables(site.db)).map(([table, { columns }]) => ({ table, columns }));

// Devices are encrypted under the one, and partners' programs hold the other.
const expectKeysToHold = async ({ nobody, url }, { deviceKeys, dataKey }) => {
  const session = await bodyOf(nobody.post('/auth/login', { ...TEST_USERS.clerk, password: TEST_PASSWORD }));
  expect(session.deviceKeys).toMatchObject(deviceKeys);
  expect((await apiClient(url, dataKey.key).get('/data/people.csv').expect(200)).text).toContain(dataKey.studentId);
};

test('what this release stores is saved for later ones to open', () => {
  expect(readdirSync(RELEASES)).toContain(VERSION);
});

describe.each(readdirSync(RELEASES))('what release %s stored', (version) => {
  const frozen = (...names) => path.join(RELEASES, version, ...names);
  const backupIn = (folder) => `${folder}/${readdirSync(frozen(folder)).find((name) => /\.zip(\.age)?$/.test(name))}`;

  const expectItWhole = async (backend) => {
    const { answers, files, keys } = JSON.parse(await readFile(frozen('expected.json')));
    const admin = await signInAgain(backend);
    for (const route in answers) expect(await bodyOf(admin.get(route))).toMatchObject(answers[route]);
    for (const route in files) expect((await bytesOf(admin.get(route))).toString('base64')).toBe(files[route]);
    if (keys) await expectKeysToHold(backend, keys);
    const [student] = answers['/students'].items;
    await bodyOf(admin.put(`/students/${student.id}`, { ...student, phone: '22334455' }));
  };

  test('opens whole from its data folder, with the tables of a new site', async () => {
    const dataDir = await emptyFolder();
    await cp(frozen('data'), dataDir, { recursive: true });
    const backend = await backendOnDisk({ dataDir, databaseUrl: undefined, users: {} });
    await expectItWhole(backend);
    expect(await columnsOf(backend)).toEqual(await columnsOf(await backendOnDisk({ databaseUrl: undefined })));
  });

  test.each(['.', 'data/snapshots'].map(backupIn))('restores whole from %s', async (file) => {
    const backend = await backendOnDisk({ users: {} });
    await restore(backend.site, frozen(file), await readKeys({ dataDir: frozen('data') }));
    await expectItWhole(backend);
  });
});
