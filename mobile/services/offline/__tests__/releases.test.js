import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { bytesOf } from '../../../../backend/__tests__/support/files.js';
import { backendOnDisk, emptyFolder, signInAgain } from '../../../../backend/__tests__/support/operator.js';
import { TEST_PASSWORD, TEST_USERS } from '../../../../dev/logins.js';
import { createKeyring } from '../keys/keyring.js';
import { bodyOf, expectSameAsServer } from './support/field.js';
import { createPhone } from './support/phone.js';
import { newKey, ringStoreOn } from './support/ringStore.js';

// dev/freezeDevice.js saved these. When one fails, add a migration: phones in the field hold the same.
const RELEASES = fileURLToPath(new URL('../../../../dev/releases', import.meta.url));

const expectItToOpen = async ({ rings, pin, opened }, { deviceKeys }) => {
  const keyring = createKeyring({ store: ringStoreOn(new Map(rings)), newKey });
  expect(await keyring.openByPin(opened.id, pin)).toEqual(opened);
  expect(await keyring.openByPassword(opened.id, TEST_PASSWORD)).toEqual(opened);
  expect(await keyring.signIn({ owner: opened.owner, password: 'reset since', deviceKeys })).toEqual(opened);
};

test.each(readdirSync(RELEASES).filter((version) => existsSync(path.join(RELEASES, version, 'device'))))(
  'a device of release %s keeps its work through the upgrade, and that work reaches the server once',
  async (version) => {
    const frozen = (name) => readFileSync(path.join(RELEASES, version, 'device', name));
    const { unsent, held, drafts, answers, files, lock } = JSON.parse(frozen('expected.json'));
    const dataDir = await emptyFolder();
    await cp(path.join(RELEASES, version, 'data'), dataDir, { recursive: true });
    await writeFile(path.join(dataDir, 'sanara.sqlite'), gunzipSync(frozen('server.sqlite.gz')));
    const backend = await backendOnDisk({ dataDir, databaseUrl: undefined, users: {} });
    const session = await bodyOf(backend.nobody.post('/auth/login', { ...TEST_USERS.clerk, password: TEST_PASSWORD }));
    const phone = await createPhone(backend.url, new Database(gunzipSync(frozen('device.sqlite.gz')))).start(session);

    if (lock) await expectItToOpen(lock, session);
    expect(phone.unsent.map(({ kind }) => kind)).toEqual(unsent);
    expect(new Set(phone.reasons())).toEqual(new Set(held));
    for (const name in drafts) expect(await phone.loadDraft(name)).toEqual(drafts[name]);
    expect(await phone.read('/students', {})).toMatchObject(answers['/students']);
    expect(phone.requests).toEqual([]);

    await phone.sync();
    await phone.sendFiles();
    await phone.sync();
    const admin = await signInAgain(backend);
    for (const route in answers) expect(await bodyOf(admin.get(route))).toMatchObject(answers[route]);
    for (const route in files) expect((await bytesOf(admin.get(route))).toString('base64')).toBe(files[route]);
    expect(new Set(phone.reasons())).toEqual(new Set(held));
    await expectSameAsServer(backend, phone);
  },
);
