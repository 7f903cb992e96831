import { apiClient, bodyOf } from '../dev/apiClient.js';
import { expect, signIn, submitLogin, test } from './support/fixtures.js';

const storedSession = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('sanara.session')));
const signInHeading = (page) => page.getByRole('heading', { name: 'Sign in' });

const endSignIn = async (page, backend, role) => {
  const { id } = backend.sessions[role].user;
  await backend.site.db
    .updateTable('signIns')
    .set({ endedAt: new Date().toISOString() })
    .where('userId', '=', id)
    .execute();
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(signInHeading(page)).toBeVisible({ timeout: 1000 });
  }).toPass();
};

test('after a forced sign-out only the same user returns to their screen', async ({ page, backend }) => {
  const { id } = await backend.make.student({ fullName: 'Mariem Diallo' });
  await page.goto('/students?search=Mariem');
  await submitLogin(page, 'clerk');
  await page.getByText('Mariem Diallo').click();
  await expect(page).toHaveURL(new RegExp(id));

  await endSignIn(page, backend, 'clerk');
  await submitLogin(page, 'viewer');
  await expect(page).toHaveURL(`${backend.url}/`);
  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(page).toHaveURL(`${backend.url}/students`);
  await expect(page.locator('input[value="Mariem"]')).toHaveCount(0);

  await endSignIn(page, backend, 'viewer');
  await submitLogin(page, 'viewer');
  await expect(page).toHaveURL(`${backend.url}/students`);
});

test('a device left at the sign-in screen clears itself when its user is deactivated', async ({ page, backend }) => {
  await page.clock.install();
  await signIn(page, backend, 'clerk');
  await endSignIn(page, backend, 'clerk');
  const { id, updatedAt } = backend.sessions.clerk.user;
  await bodyOf(backend.admin.put(`/users/${id}`, { active: false, updatedAt }));

  await page.clock.fastForward(30_000);
  await expect(page.getByText('An administrator signed this device out')).toBeVisible();
  expect(await storedSession(page)).toEqual({ clearedBy: 'device_revoked' });
});

test('a sign-out with no connection reaches the server later, and leaves no token', async ({ page, backend }) => {
  const login = page.waitForResponse('**/auth/login').then((reply) => reply.json());
  await signIn(page, backend, 'clerk');
  const { token } = await login;
  await page.route('**/auth/logout{,/late}', (route) => route.abort());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(signInHeading(page)).toBeVisible();
  const statusOfToken = async () => (await apiClient(backend.url, token).get('/auth/me')).status;
  expect(await statusOfToken()).toBe(200);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(statusOfToken).toBe(401);
});
