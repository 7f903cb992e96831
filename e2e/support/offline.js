import { TEST_PASSWORD } from '../../dev/logins.js';
import { press } from './controls.js';
import { expect, signIn } from './fixtures.js';

/** Signs in and waits until the app and the register are both stored in the browser. */
export const getReadyForField = async (page, backend, role = 'clerk') => {
  await signIn(page, backend, role);
  await page.goto(`${backend.url}/sync`);
  await expect(page.getByText('Ready for the field')).toBeVisible({ timeout: 45_000 });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
};

export const unlock = async (page, password = TEST_PASSWORD) => {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
};

export const bannerOf = (page) => page.getByTestId('sync-banner').filter({ visible: true });

export const rename = async (page, backend, student, fullName) => {
  await page.goto(`${backend.url}/students/${student.id}/edit`);
  await page.getByLabel('Full name').fill(fullName);
  await press(page, 'Save');
  await page.waitForURL(`${backend.url}/students/${student.id}`);
};
