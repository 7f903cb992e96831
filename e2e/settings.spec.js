import { apiClient, bodyOf } from '../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../dev/logins.js';
import { startMailServer } from '../dev/mailServer.js';
import { expect, signIn, test } from './support/fixtures.js';

const press = (within, name) => within.getByRole('button', { name }).click();
const logIn = ({ url }, email, password) => apiClient(url).post('/auth/login', { email, password });

const openSettings = async (page, backend, role) => {
  await signIn(page, backend, role);
  await page.getByRole('tab', { name: 'Settings' }).click();
};

test('an administrator adds a user, changes their role and password, deactivates and deletes them', async ({
  page,
  backend,
}) => {
  await openSettings(page, backend, 'admin');
  await press(page, 'Users');
  await press(page, 'Add user');
  await page.getByLabel('Name', { exact: true }).fill('Oumar Kane');
  await page.getByRole('radio', { name: 'Everywhere' }).click();
  await page.getByTestId('email').fill(TEST_USERS.clerk.email);
  await press(page, 'Save');
  await expect(page.getByText('Another user has this e-mail address')).toBeVisible();
  await page.getByTestId('email').fill('oumar@sanara.test');
  const suggested = await page.getByLabel('Temporary password').inputValue();
  await press(page, 'Save');

  const oumar = page.getByRole('button', { name: 'Oumar Kane' });
  await oumar.click();
  await logIn(backend, 'oumar@sanara.test', suggested).expect(200);
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await press(page, 'Set a temporary password');
  await page.getByLabel('Temporary password', { exact: true }).fill('handed-over');
  await press(page, 'Save password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await logIn(backend, 'oumar@sanara.test', 'handed-over').expect(200);
  await press(page, 'Deactivate');
  await press(page.getByRole('dialog'), 'Deactivate');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await press(page, /^Save$/);
  await expect(oumar).toContainText(/Viewer.*Deactivated/);

  await oumar.click();
  await press(page, 'Delete user');
  await press(page.getByRole('dialog'), 'Delete user');
  await expect(page.getByRole('heading', { name: 'Users' })).toBeVisible();
  await expect(oumar).toBeHidden();

  await press(page, TEST_USERS.admin.name);
  await page.getByRole('radio', { name: 'Data clerk' }).click();
  await press(page, /^Save$/);
  await press(page.getByRole('dialog'), 'Confirm');
  await expect(page.getByText('The last active administrator cannot be demoted')).toBeVisible();
});

test('an administrator names the organisation, tests the e-mail settings and signs a device out', async ({
  page,
  backend,
}) => {
  const mail = await startMailServer();
  await openSettings(page, backend, 'admin');
  await press(page, 'Organisation');
  await page.getByLabel('Organisation’s name').fill('Centre de Rosso');
  await press(page, /^Save$/);

  await press(page, 'E-mail');
  await page.getByRole('radio', { name: 'None' }).click();
  const labels = {
    sender: 'Sender’s address',
    host: 'SMTP server',
    port: 'Port',
    username: 'Username',
    password: 'Password',
  };
  for (const [name, label] of Object.entries(labels)) {
    await page.getByLabel(label, { exact: true }).fill(String(mail.settings[name]));
  }
  await press(page, 'Send a test');
  await expect(page.getByText(/Test sent to .?admin@sanara.test/)).toBeVisible();
  expect((await mail.nextLetter()).from.value[0].name).toBe('Centre de Rosso');
  await mail.stop();
  await press(page, /^Save$/);
  await press(page, /^E-mail/);
  await expect(page.getByText('Last message sent')).toBeVisible();
  await press(page, 'Send a test');
  await expect(page.getByText('The last message failed')).toBeVisible();
  await press(page, /^Back$/);

  await press(page, 'Devices');
  expect(await bodyOf(backend.admin.get('/settings/email'))).toMatchObject({ configured: true, hasPassword: true });
  await press(page, TEST_USERS.clerk.name);
  await press(page.getByRole('dialog'), 'Sign out and clear');
  await expect(page.getByText('Waiting for contact')).toBeVisible();
  expect((await apiClient(backend.url, backend.sessions.clerk.token).get('/changes')).body.code).toBe('device_revoked');
});

test('a clerk changes their password, is refused an administrator’s address, and signs out', async ({
  page,
  backend,
}) => {
  await openSettings(page, backend, 'clerk');
  await press(page, 'Change password');
  await page.getByLabel('Current password').fill('a guess');
  await page.getByLabel('New password').fill('known only to me');
  await press(page, 'Save password');
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await press(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Users' })).toBeHidden();
  await logIn(backend, TEST_USERS.clerk.email, 'known only to me').expect(200);

  await page.goto('/settings/users');
  await expect(page.getByText('Your role does not allow this')).toBeVisible();

  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('choosing Arabic mirrors the screen at once, and lasts', async ({ page, backend }) => {
  await openSettings(page, backend, 'viewer');
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'العربية' }).click();

  const back = page.getByRole('button', { name: 'رجوع' });
  await expect.poll(async () => (await back.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'اللغة' })).toBeVisible();
});
