import { button } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getReadyForField } from './support/offline.js';

test('a clerk with no connection searches the help, and follows a topic to its screen', async ({ page, backend }) => {
  await getReadyForField(page, backend);
  await page.context().setOffline(true);
  await page.goto('/settings');
  await button(page, 'Help').click();
  await expect(button(page, 'Register a student')).toBeVisible();
  await expect(button(page, 'Back up the register')).toHaveCount(0);

  await page.getByRole('searchbox').fill('ALL present');
  await expect(button(page, 'Register a student')).toHaveCount(0);
  await button(page, 'Take attendance').click();
  await expect(page.getByText('All present marks the whole sheet at once')).toBeVisible();
  await button(page, 'Open: Courses').click();
  await expect(page.getByRole('heading', { name: 'Courses' })).toBeVisible();
});
