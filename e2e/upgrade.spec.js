import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { apiClient, bodyOf } from '../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../dev/logins.js';
import { startStandIn } from '../dev/standIn.js';
import { input, press } from './support/controls.js';
import { expect, test as base } from './support/fixtures.js';
import { bannerOf, unlock } from './support/offline.js';
import { HEADER_BYTES, storedFiles } from './support/storedFiles.js';

const RELEASE = new URL('../dev/releases/0.2.1/', import.meta.url);

const frozen = async (name) => gunzipSync(await readFile(new URL(`device/${name}.sqlite.gz`, RELEASE)));

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  backend: async ({}, provide, testInfo) => {
    const dataDir = testInfo.outputPath('data');
    await cp(new URL('data', RELEASE), dataDir, { recursive: true });
    await writeFile(path.join(dataDir, 'sanara.sqlite'), await frozen('server'));
    const standIn = await startStandIn({ dataDir, sqliteFile: undefined, users: {} });
    await provide(standIn);
    await standIn.stop();
  },
});

const logIn = ({ url }, role) =>
  bodyOf(apiClient(url).post('/auth/login', { ...TEST_USERS[role], password: TEST_PASSWORD }));

// These two run in the page.
const replacePlainFile = async ({ base64, start }) => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const header = await (await handle.getFile()).slice(0, start).arrayBuffer();
    if (!new TextDecoder().decode(header).startsWith('/sanara.db\0')) continue;
    const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    await new Blob([header, bytes]).stream().pipeTo(await handle.createWritable());
  }
};

const isConverted = () => localStorage.getItem('sanara.session').includes('sealedToken');

/** Leaves in the browser the session and the database that release 0.2.1 left, and no connection. */
const leaveAsReleased = async (page, { token, user, serverId }) => {
  await page.goto('/sign-in');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  const session = JSON.stringify({ token, user, serverId, sharedComputer: false });
  await page.evaluate((text) => localStorage.setItem('sanara.session', text), session);
  await page.goto('/sync');
  await expect(page.getByText('Last sync')).toBeVisible();
  await page.goto('/icon-192.png');
  const file = { base64: (await frozen('device')).toString('base64'), start: HEADER_BYTES };
  await expect(() => page.evaluate(replacePlainFile, file)).toPass();
};

test('a device of 0.2.1 works on offline, is encrypted once online despite a kill, and sends its work', async ({
  page,
  context,
  backend,
}) => {
  const { unsent, drafts, answers } = JSON.parse(await readFile(new URL('device/expected.json', RELEASE)));
  const session = await logIn(backend, 'clerk');
  const isReadable = async (tab) =>
    (await storedFiles(tab)).some((file) => file.includes(answers['/students'].items[0].fullName));
  const expectWork = async (tab) => {
    await tab.goto('/students/new');
    await expect(input(tab, 'Full name')).toHaveValue(drafts['student:new'].values.fullName);
    await expect(bannerOf(tab)).toContainText(`Offline · ${unsent.length} changes to send`);
  };
  await leaveAsReleased(page, session);
  await expectWork(page);
  expect(await isReadable(page)).toBe(true);

  await context.route('**/api/writes', (route) =>
    route.fulfill({ status: 429, headers: { 'Sanara-Time': `${Date.now()}` }, json: { code: 'too_many_requests' } }),
  );
  await context.setOffline(false);
  await page.goto('/sync');
  await expect(page.getByRole('heading', { name: 'Protect this device' })).toBeVisible();
  await context.setOffline(true);
  await press(page, 'Not now');
  await expect(page.getByText('Last sync')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await unlock(page);
  await page.waitForFunction(isConverted);
  await page.close();

  await context.setOffline(true);
  const reopened = await context.newPage();
  await expectWork(reopened);
  expect(await isReadable(reopened)).toBe(false);

  await context.unrouteAll();
  await context.setOffline(false);
  const admin = apiClient(backend.url, (await logIn(backend, 'admin')).token);
  for (const route in answers) await expect.poll(() => bodyOf(admin.get(route))).toMatchObject(answers[route]);
  // The old token was stored in the clear.
  await expect.poll(async () => (await apiClient(backend.url, session.token).get('/auth/me')).status).toBe(401);
});
