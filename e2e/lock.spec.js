import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { bytesOf } from '../backend/__tests__/support/files.js';
import { bodyOf } from '../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../dev/logins.js';
import { button, choose, input, press, select, shown } from './support/controls.js';
import { pickFileBy } from './support/files.js';
import { expect, expectStored, signIn, submitLogin, test } from './support/fixtures.js';
import { fillBasics, fillPerson } from './support/forms.js';
import { bannerOf, getReadyForField, rename, unlock } from './support/offline.js';
import { opensByPassword } from './support/storedFiles.js';

const MINUTE = 60_000;
const PICTURE = new URL('../mobile/public/icon-192.png', import.meta.url);

const lockOf = (page) => page.getByRole('heading', { name: 'Sanara is locked' });
const typePin = (page, pin) => page.getByLabel(/^(New )?PIN$/).fill(pin);

const everyByteIn = async (folder) => {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
  return Buffer.concat(await Promise.all(files.map((file) => readFile(file))));
};

test('a closed browser’s files hold no name, ID, photo or token, and a quick restart asks nothing', async ({
  backend,
  playwright,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  const openBrowser = async () => (await playwright.chromium.launchPersistentContext(profile)).pages()[0];
  const downloaded = await backend.make.student({ fullName: 'Khadijetou Mint Brahim', nationalId: '7391845062' });
  const course = await backend.make.course({ students: [downloaded] });

  let page = await openBrowser();
  const login = page.waitForResponse('**/auth/login').then((reply) => reply.json());
  await getReadyForField(page, backend);
  await page.context().setOffline(true);
  await page.goto(`${backend.url}/students`);
  await page.getByRole('searchbox').fill(downloaded.nationalId);
  await page.waitForURL(/search=/i);
  await shown(page, downloaded.fullName).click();
  await expect(page.getByRole('heading', { name: downloaded.fullName })).toBeVisible();
  await page.goto(`${backend.url}/courses/${course.id}/undertakings`);
  await expect(page.getByTestId('next-undertaking')).toHaveText(downloaded.fullName);
  const picture = { name: 'photo.png', mimeType: 'image/png', buffer: await readFile(PICTURE) };
  await pickFileBy(page, () => press(page, 'Take a photo'), picture);
  await expect(bannerOf(page)).toContainText('1 change to send');
  await page.goto(`${backend.url}/students/new`);
  await fillPerson(page, 'Ramatoulaye Gueye', 'Female', '1994');
  await input(page, 'National ID').fill('5820473916');
  await fillBasics(page);
  await press(page, 'Save');
  await expect(bannerOf(page)).toContainText('2 changes to send');
  await page.context().close();
  const stored = await everyByteIn(profile);

  page = await openBrowser();
  await page.goto(backend.url);
  await expectStored(backend, `/students/${downloaded.id}`).toMatchObject({ documents: [{ kind: 'undertaking' }] });
  await expectStored(backend, '/students').toMatchObject({ total: 2 });
  await page.context().close();

  const { token, deviceKeys } = await login;
  const photo = await bytesOf(backend.admin.get(`/students/${downloaded.id}/documents/undertaking`));
  const people = [downloaded.fullName, downloaded.nationalId, 'Ramatoulaye', '5820473916', photo.subarray(-900, -860)];
  const secrets = [...people, TEST_PASSWORD, token.slice(-21), ...Object.values(deviceKeys)];
  const isStored = (secret) => stored.includes(secret) || stored.includes(Buffer.from(secret, 'utf16le'));
  expect(secrets.filter(isStored)).toEqual([]);
  // The user's own address is on the lock screen, and shows that the search works.
  expect(isStored(TEST_USERS.clerk.email)).toBe(true);
});

test('the app locks over a half-filled form, goes on sending, and opens offline by password or PIN', async ({
  page,
  context,
  backend,
}) => {
  const awa = await backend.make.student();
  await page.clock.install();
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await rename(page, backend, awa, 'Awa Sow');
  await page.goto('/students/new');
  await input(page, 'Full name').fill('Coumba Di');
  await button(page, 'Village').click();
  // The time away starts again when the register opens.
  await page
    .getByRole('radio', { name: /^Breun/ })
    .first()
    .waitFor();
  await page.clock.fastForward(29 * MINUTE);
  await expect(lockOf(page)).toBeHidden();
  await page.clock.fastForward(MINUTE);
  await expect(lockOf(page)).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(/Full name|Breun/);

  await unlock(page, 'not my password');
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await unlock(page);
  await typePin(page, '٢٧١٨٢٨');
  await press(page, 'Save PIN');
  await choose(page, 'Breun');
  await expect(input(page, 'Full name')).toHaveValue('Coumba Di');

  await test.step('a clock set back locks it too, and a restart does not open it', async () => {
    await page.clock.setSystemTime(new Date('2001-01-01'));
    await expect(lockOf(page)).toBeVisible();
    await page.reload();
    await press(page, 'Use my password');
    await press(page, 'Forgot it, or not you?');
    await press(page, 'Go to sign-in');
    await expect(page.getByRole('alert')).toContainText('No connection');
    expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain('heldKey');
    await press(page, 'Use my PIN');
    await typePin(page, '271828');
    await expect(input(page, 'Full name')).toHaveValue('Coumba Di');
  });

  await page.goto('/settings/lock');
  await press(page, 'Lock now');
  await context.setOffline(false);
  await expectStored(backend, `/students/${awa.id}`).toMatchObject({ fullName: 'Awa Sow' });
  for (let tries = 0; tries < 5; tries++) {
    await expect(page.getByLabel('PIN', { exact: true })).toBeEmpty();
    await expect(button(page, 'Unlock')).not.toHaveAttribute('aria-busy', 'true');
    await typePin(page, '000000');
  }
  await expect(page.getByText('Five wrong tries removed the PIN')).toBeVisible();
  await unlock(page);
  await expect(button(page, 'Choose a PIN')).toBeVisible();
});

test('a temporary password opens a locked device and its work, and a lost one hears of it while locked', async ({
  page,
  context,
  backend,
}) => {
  const awa = await backend.make.student();
  const { id: userId } = backend.sessions.clerk.user;
  const restartLocked = async () => {
    await page.goto('/settings/lock');
    await press(page, 'Lock now');
    await expect(lockOf(page)).toBeVisible();
    await page.goto('/students');
  };
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await rename(page, backend, awa, 'Awa Sow');
  await restartLocked();

  await bodyOf(backend.admin.post(`/users/${userId}/password`, { password: 'a temporary one' }));
  await context.setOffline(false);
  await unlock(page, 'a temporary one');
  await page.getByLabel('New password', { exact: true }).fill('my new password');
  await press(page, 'Save password');
  await expectStored(backend, `/students/${awa.id}`).toMatchObject({ fullName: 'Awa Sow' });

  await context.setOffline(true);
  await restartLocked();
  await unlock(page, 'my new password');
  await press(page, 'Not now');
  await expect(shown(page, 'Awa Sow')).toBeVisible();

  await restartLocked();
  const revokedAt = new Date().toISOString();
  await backend.site.db.updateTable('signIns').set({ revokedAt }).where('userId', '=', userId).execute();
  await context.setOffline(false);
  await expect(page.getByText('An administrator signed this device out')).toBeVisible({ timeout: 40_000 });
  await expect.poll(() => opensByPassword(page)).toBe(false);
});

test('an administrator’s time to lock holds for every tab, and on a shared computer', async ({
  page,
  context,
  backend,
}) => {
  await context.clock.install();
  await signIn(page, backend, 'admin');
  await page.goto('/settings/lock');
  await select(page, 'Lock after', '5 minutes');
  await expect(page.getByText('Lock time saved')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/settings');
  await expect(button(second, 'Sign out')).toBeVisible();
  await context.clock.fastForward(5 * MINUTE);
  await expect(lockOf(page)).toBeVisible();
  await unlock(second);
  await expect(lockOf(page)).toBeHidden();
  await press(second, 'Not now');
  await press(second, 'Sign out');
  await page.waitForURL('/sign-in');
  await second.close();

  await page.getByRole('checkbox', { name: /shared computer/ }).click();
  await submitLogin(page, 'clerk');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await context.clock.fastForward(6 * MINUTE);
  await expect(lockOf(page)).toBeVisible();
  await page.reload();
  await unlock(page);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
