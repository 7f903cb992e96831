import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import express from 'express';
import { createApp } from '../backend/app.js';
import { bodyOf } from '../dev/apiClient.js';
import { button, press } from './support/controls.js';
import { markOf } from './support/coursePages.js';
import { expect, expectStored, signIn, submitLogin, test } from './support/fixtures.js';
import { bannerOf, getReadyForField, rename } from './support/offline.js';
import { opensByPassword, storedFiles, storedNames } from './support/storedFiles.js';

const nameOnServer = async ({ admin }, { id }) => (await bodyOf(admin.get(`/students/${id}`))).fullName;

/** Gives the one student of a register that is stored in the browser. */
const readyWithStudent = async (page, backend) => {
  const student = await backend.make.student();
  await getReadyForField(page, backend);
  return student;
};

test('acceptance 11: attendance taken in airplane mode, on a device closed and reopened, reaches a second device', async ({
  page: office,
  backend,
  playwright,
}, testInfo) => {
  const [awa, binta] = await backend.make.students(2);
  const course = await backend.make.course({ students: [awa, binta] });
  const rollCall = `${backend.url}/courses/${course.id}/attendance`;
  const openPhone = async (offline) =>
    (await playwright.chromium.launchPersistentContext(testInfo.outputPath('phone'), { offline })).pages()[0];

  await getReadyForField(office, backend, 'admin');
  let phone = await openPhone(false);
  await getReadyForField(phone, backend);
  await phone.context().setOffline(true);
  await phone.goto(rollCall);
  await markOf(phone, awa, 'Present').click();
  await markOf(phone, binta, 'Excused').click();
  await press(phone, 'Save');
  await expect(bannerOf(phone)).toContainText('Offline · 1 change to send');
  await phone.context().close();

  phone = await openPhone(true);
  await phone.goto(rollCall);
  await expect(markOf(phone, binta, 'Excused')).toBeChecked();
  await expect(phone.getByRole('img', { name: 'Not sent' })).toHaveCount(2);
  await phone.context().setOffline(false);
  await expect(bannerOf(phone)).toHaveCount(0);
  await phone.context().close();

  await press(office, 'Sync now');
  await expect(office.getByText('Sync finished')).toBeVisible();
  await office.context().setOffline(true);
  await office.goto(rollCall);
  await expect(markOf(office, awa, 'Present')).toBeChecked();
  await expect(markOf(office, binta, 'Excused')).toBeChecked();
});

test('a half-filled student form and roll call survive the app being killed', async ({ page, context, backend }) => {
  const awa = await backend.make.student();
  const rollCall = `/courses/${(await backend.make.course({ students: [awa] })).id}/attendance`;
  const killAndOpen = async (tab, kept, address) => {
    await expect.poll(() => storedNames(tab, backend, [kept])).toEqual([kept]);
    await tab.close();
    const next = await context.newPage();
    await next.goto(address);
    return next;
  };

  await getReadyForField(page, backend);
  await context.setOffline(true);
  await page.goto('/students/new');
  await page.getByLabel('Full name').fill('Coumba Di');
  let tab = await killAndOpen(page, 'Coumba Di', rollCall);
  await markOf(tab, awa, 'Excused').click();
  tab = await killAndOpen(tab, '"status":"excused"', rollCall);
  await expect(markOf(tab, awa, 'Excused')).toBeChecked();
  tab = await killAndOpen(tab, 'Coumba Di', '/students/new');
  await expect(tab.getByLabel('Full name')).toHaveValue('Coumba Di');
});

test('with full storage the screen says that nothing was saved, and keeps what was typed', async ({
  page,
  context,
  backend,
}) => {
  const students = await backend.make.students(120);
  const course = await backend.make.course({ students, capacity: 120 });
  await getReadyForField(page, backend);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: backend.url, quotaSize: 1 });
  await page.goto(`/courses/${course.id}/attendance`);
  await press(page, 'All present');
  await press(page, 'Save');

  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await expect(markOf(page, { fullName: /^Student 1$/ }, 'Present')).toBeChecked();

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: backend.url });
  await press(page, 'Save');
  await expectStored(backend, `/courses/${course.id}/attendance`).toMatchObject({ total: 120 });
});

test('a new version of the web app is taken up with queued work, which is then sent', async ({ page, backend }) => {
  const awa = await backend.make.student();
  const worker = await readFile(new URL('../mobile/dist/sw.js', import.meta.url), 'utf8');
  const site = { release: 1, takesWrites: false };
  const server = express()
    .get('/sw.js', (_req, res) => res.type('js').send(`${worker}\n// release ${site.release}`))
    .post('/api/writes', (_req, res, next) => (site.takesWrites ? next() : res.sendStatus(503)))
    .use(createApp(backend.site))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  site.url = `http://127.0.0.1:${server.address().port}`;

  await getReadyForField(page, site);
  await rename(page, site, awa, 'Awa Sow');
  site.release = 2;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const offer = await page.getByText('A new version').boundingBox();
  expect(offer.y).toBeGreaterThan(page.viewportSize().height / 2);
  await press(page, 'Close');
  await expect(page.getByText('A new version')).toHaveCount(0);
  await page.reload();
  await Promise.all([page.waitForEvent('load'), press(page, 'Reload')]);
  await expect(bannerOf(page)).toContainText('1 change to send');
  await expect(page.getByText('A new version')).toHaveCount(0);

  site.takesWrites = true;
  await expect.poll(() => nameOnServer(backend, awa), { timeout: 40_000 }).toBe('Awa Sow');
  server.close().closeAllConnections();
});

test('a second tab works through the server, and takes over the copy when the first closes', async ({
  page,
  context,
  backend,
}) => {
  const awa = await readyWithStudent(page, backend);
  const second = await context.newPage();
  await rename(second, backend, awa, 'Awa Sow');
  expect(await nameOnServer(backend, awa)).toBe('Awa Sow');

  await second.goto('/sync');
  await expect(second.getByText('Another Sanara tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('Ready for the field')).toBeVisible();
});

test('a shared computer keeps no register, and no sign-in once the tab closes', async ({ page, context, backend }) => {
  const awa = await backend.make.student();
  await page.goto(`/students/${awa.id}`);
  await page.getByRole('checkbox', { name: /shared computer/ }).click();
  await submitLogin(page, 'clerk');
  await page.waitForURL(`/students/${awa.id}`);
  await rename(page, backend, awa, 'Awa Sow');
  expect(await nameOnServer(backend, awa)).toBe('Awa Sow');
  expect(await storedFiles(page)).toEqual([]);

  await page.close();
  const next = await context.newPage();
  await next.goto('/students');
  await next.waitForURL('/sign-in');
});

test('signing out warns of unsent work and clears the register; the work waits for its own user', async ({
  page,
  context,
  backend,
}) => {
  const awa = await backend.make.student({ fullName: 'Awa Sy' });
  await backend.make.student({ fullName: 'Binta Ba' });
  const signOut = async () => {
    await page.goto('/settings');
    await press(page, 'Sign out');
  };
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await rename(page, backend, awa, 'Awa Sow');
  await signOut();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  await press(page, 'Sign out');
  await expect.poll(() => storedNames(page, backend, ['Awa Sow', 'Binta Ba'])).toEqual(['Awa Sow']);

  await expect(page.getByText('1 change waits on this device')).toBeVisible();

  await context.setOffline(false);
  await page.getByRole('checkbox', { name: /shared computer/ }).click();
  await submitLogin(page, 'clerk');
  await expect(bannerOf(page)).toContainText('1 change waits on this device');
  await bannerOf(page).click();
  await expect(page.getByText(/sign in without ticking/)).toBeVisible();
  await signOut();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.waitForURL('/sign-in');

  await getReadyForField(page, backend, 'admin');
  await page.goto('/students');
  await expect(page.getByText('Awa Sy')).toBeVisible();
  await signOut();
  await page.waitForURL('/sign-in');

  await signIn(page, backend, 'clerk');
  await expect.poll(() => nameOnServer(backend, awa)).toBe('Awa Sow');
});

test('signing out in a second tab warns of the first tab’s unsent work, until it is sent', async ({
  page,
  context,
  backend,
}) => {
  const awa = await readyWithStudent(page, backend);
  await context.setOffline(true);
  await rename(page, backend, awa, 'Awa Sow');
  const second = await context.newPage();
  await second.goto('/settings');
  await press(second, 'Sign out');
  await expect(second.getByRole('dialog')).toContainText(/1 change has not reached.*need a connection/);
  await press(second, 'Cancel');

  await context.setOffline(false);
  await expect(bannerOf(page)).toHaveCount(0);
  await expect(bannerOf(second)).toHaveCount(0);
  await press(second, 'Sign out');
  await second.waitForURL('/sign-in');
});

for (const hasExpired of [false, true]) {
  const outcome = hasExpired ? 'whose sign-in expired no longer opens by its password' : 'clears its register';
  test(`at the next contact, a lost device ${outcome}`, async ({ page, backend }) => {
    await backend.make.student({ fullName: 'Binta Ba' });
    await getReadyForField(page, backend);
    const endSignIn = async (change) => {
      await backend.site.db
        .updateTable('signIns')
        .set(change)
        .where('userId', '=', backend.sessions.clerk.user.id)
        .execute();
      await page.reload();
      await page.waitForURL('/sign-in');
    };

    if (hasExpired) await endSignIn({ lastUsedAt: '2020-01-01T00:00:00.000Z' });
    expect(await storedNames(page, backend, ['Binta Ba'])).toEqual(['Binta Ba']);
    expect(await opensByPassword(page)).toBe(true);
    await endSignIn({ revokedAt: new Date().toISOString() });
    await expect.poll(() => opensByPassword(page)).toBe(false);
    if (!hasExpired) await expect.poll(() => storedNames(page, backend, ['Binta Ba'])).toEqual([]);
  });
}
