import { bodyOf } from '../dev/apiClient.js';
import { endedCourse } from '../dev/endedCourse.js';
import { TEST_USERS } from '../dev/logins.js';
import { button, listedNames } from './support/controls.js';
import { DESK, expect, signIn, test } from './support/fixtures.js';

test.use({ viewport: DESK });

const NAMES = Object.values(TEST_USERS)
  .map(({ name }) => name)
  .sort();

test('users sort by keyboard, and the order outlives a reload', async ({ page, backend }) => {
  await signIn(page, backend, 'admin');
  await page.goto('/settings/users');
  await button(page.getByRole('table'), 'Role').press('Enter');
  const byRole = ['admin', 'clerk', 'viewer'].map((role) => TEST_USERS[role].name);
  await expect(page).toHaveURL(/sort=role/);
  await expect(listedNames(page)).toHaveText(byRole);

  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/order=desc/);
  await page.reload();
  await expect(listedNames(page)).toHaveText(byRole.reverse());
});

test('devices sort by their user', async ({ page, backend }) => {
  await signIn(page, backend, 'admin');
  await page.goto('/settings/devices');
  await button(page, 'User').click();
  await expect(listedNames(page)).toHaveText([...NAMES, TEST_USERS.admin.name].sort());
  await expect(page).toHaveURL(/sort=userName/);
});

test('results sort by a score, with those who have none last either way', async ({ page, backend }) => {
  const course = await endedCourse(backend.make, { 'Awa Sy': 'p', 'Binta Ba': 'p', 'Coumba Dia': 'p' });
  const records = [100, 9].map((scoreAfter, index) => ({ studentId: course.students[index + 1].id, scoreAfter }));
  await bodyOf(backend.admin.put(`/courses/${course.id}/scores`, { records }));
  await signIn(page, backend, 'viewer');
  await page.goto(`/courses/${course.id}/results`);
  await button(page, 'After').press('Enter');
  await expect(listedNames(page)).toHaveText(['Coumba Dia', 'Binta Ba', 'Awa Sy']);

  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/sort=scoreAfter&order=desc/);
  await page.reload();
  await expect(listedNames(page)).toHaveText(['Binta Ba', 'Coumba Dia', 'Awa Sy']);
});
