import { button, choose, pickFrom, shown } from './support/controls.js';
import { DESK, expect, signIn, test } from './support/fixtures.js';

test.use({ viewport: DESK });

const openSection = (page, name) => button(page.getByRole('navigation'), name).click();
const expectHeading = (page, name) => expect(page.getByRole('heading', { level: 1 })).toHaveText(name);

test('Back retraces a dashboard bar, and the sidebar keeps a list’s filters', async ({ page, backend }) => {
  await backend.make.student({ fullName: 'Awa Ba' });
  await signIn(page, backend, 'clerk');
  await openSection(page, 'Students');
  await pickFrom(page, 'Gender', 'Female');
  await expect(page).toHaveURL('/students?gender=female');
  await openSection(page, 'Teachers');
  await expectHeading(page, 'Teachers');
  await openSection(page, 'Students');
  await expect(page).toHaveURL('/students?gender=female');
  await shown(page, 'Awa Ba').click();
  await expectHeading(page, 'Student');
  await openSection(page, 'Students');
  await expect(button(page, 'Gender: Female')).toBeVisible();
  await expect(page).toHaveURL('/students?gender=female');

  await openSection(page, 'Dashboard');
  await button(page, /^Net mending/).click();
  await expect(page).toHaveURL(/\/students\?specialtyId=[\w-]+$/);
  await page.goBack();
  await expectHeading(page, 'Dashboard');

  await page.goto('/history');
  await expect(page.getByText(/allow|permission/).first()).toBeVisible();
  await expect(button(page, /Try again|Dates/)).toHaveCount(0);
});

test('every Back climbs one level of Regions, and the trail climbs several', async ({ page, backend }) => {
  await backend.make.basics();
  await signIn(page, backend, 'admin');
  await openSection(page, 'Settings');
  await button(page, /^Regions/).click();
  const descend = async () => {
    for (const name of ['Trarza', 'Tékane', 'Lexeiba']) await shown(page, name).click();
    await expect(shown(page, 'Breun')).toBeVisible();
  };

  await descend();
  await page.goBack();
  await expect(shown(page, 'Municipality')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Department')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'State')).toBeVisible();

  await descend();
  await button(page, 'All states').click();
  await expect(page).toHaveURL('/settings/regions');
  await page.goBack();
  await expectHeading(page, 'Settings');
});

test('a report’s quarter outlasts a look at its year', async ({ page, backend }) => {
  await signIn(page, backend, 'viewer');
  await page.goto('/reports?from=2025-07-01&to=2025-09-30');
  await choose(page, 'Year');
  await expect(page).toHaveURL(/from=2025-01-01&to=2025-12-31/);
  await page.getByRole('radio', { name: 'Quarter' }).press('Space');
  await expect(page).toHaveURL(/from=2025-07-01&to=2025-09-30/);
});
