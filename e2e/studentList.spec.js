import { day } from '../dev/records.js';
import { button, listedNames, pickFrom, shown } from './support/controls.js';
import { DESK, expect, expectStored, signIn, test } from './support/fixtures.js';
import { getReadyForField } from './support/offline.js';

test.use({ viewport: DESK });

test('search ignores accents, apostrophes, hamza forms, spacing and word order', async ({ page, backend }) => {
  const searches = {
    'diallo aissata': 'Aïssata Diallo',
    ndiaye: 'Coumba N’Diaye',
    احمد: 'أحمد سالم',
    عبدالله: 'عبد الله الشيخ',
  };
  for (const fullName of Object.values(searches)) await backend.make.student({ fullName });
  await backend.make.student({ fullName: 'Oumar Kane', nationalId: '0012345678' });
  await signIn(page, backend, 'clerk');
  await button(page, 'Students').click();

  for (const [typed, name] of Object.entries({ ...searches, '٠٠١٢٣': 'Oumar Kane' })) {
    await page.getByRole('searchbox').clear();
    await page.getByRole('searchbox').pressSequentially(typed);
    await expect(listedNames(page)).toHaveText([name]);
    await expect(page.getByRole('searchbox')).toHaveValue(typed);
  }
});

test('filters, search and sort stay in the address through a reload and Back', async ({ page, backend }) => {
  const { make } = backend;
  const { id: extraSpecialtyId } = await make.specialty('Smoking');
  const students = [
    await make.student({ fullName: 'Awa Sow', birthDate: '1999', extraSpecialtyId }),
    await make.student({ fullName: 'Binta Sow', birthDate: '1970', extraSpecialtyId }),
    await make.student({ fullName: 'Coumba Sow' }),
    await make.student({ fullName: 'Demba Sow', gender: 'male', extraSpecialtyId }),
    await make.student({ fullName: 'Fatou Kane', extraSpecialtyId }),
  ];
  await make.student({ fullName: 'Hawa Sow', extraSpecialtyId });
  await make.course({ title: 'Pond basics', students });
  await signIn(page, backend, 'clerk');
  await page.goto('/students?gender=other&regionId=mistyped');
  await expect(listedNames(page)).toHaveCount(6);

  await pickFrom(page, 'Gender', 'Female');
  await pickFrom(page, 'Course', 'Pond basics');
  await pickFrom(page, 'Additional specialty', 'Smoking');
  await button(page, 'Born').click();
  await page.getByRole('searchbox').fill('sow');
  await expect(page).toHaveURL(/sealedSearch=/);
  await page.reload();
  await expect(listedNames(page)).toHaveText(['Binta Sow', 'Awa Sow']);

  await shown(page, 'Awa Sow').click();
  await expect(page.getByRole('heading', { name: 'Awa Sow' })).toBeVisible();
  await page.goBack();
  await expect(listedNames(page)).toHaveText(['Binta Sow', 'Awa Sow']);
  await expect(page.getByRole('searchbox')).toHaveValue('sow');

  await button(page, 'Clear filters').click();
  await expect(listedNames(page)).toHaveCount(6);
  await expect(page).toHaveURL('/students?sort=birthDate');
  await button(page, 'Teachers').click();
  await expect(page).toHaveURL('/teachers');
});

test('the device’s copy sorts students by village', async ({ page, backend }) => {
  const { village } = await backend.make.place(['Brakna', 'Boghé', 'Boghé', 'Ziré']);
  await backend.make.student({ fullName: 'Awa Sow', villageId: village.id });
  await backend.make.student({ fullName: 'Binta Sow' });
  await getReadyForField(page, backend);
  await page.context().setOffline(true);

  await button(page, 'Students').click();
  await button(page, 'Village').click();
  await expect(listedNames(page)).toHaveText(['Binta Sow', 'Awa Sow']);
});

test('a student’s page shows their attendance, and deleting names what goes with them', async ({ page, backend }) => {
  const student = await backend.make.student({ fullName: 'Awa Sow' });
  const course = await backend.make.course({ title: 'Pond basics', students: [student] });
  await backend.make.session(course, day(-1), [student], ['present']);
  await backend.make.session(course, day(), [student], ['absent']);
  await signIn(page, backend, 'clerk');
  await page.goto(`/students/${student.id}`);
  await expect(button(page, /^Pond basics 50\.0%.*1 present 1 absent$/)).toBeVisible();

  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(/1 enrollment\s+• 2 attendance records/);
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'No students yet – add the first one')).toBeVisible();
  await expectStored(backend, '/students').toMatchObject({ total: 0 });
});

test('a long story starts with its latest entries', async ({ page, backend }) => {
  const student = await backend.make.student();
  for (let week = 1; week <= 8; week++)
    await backend.make.course({ students: [student], title: `Week ${week}`, startDate: day(7 * (week - 9)) });
  await signIn(page, backend, 'viewer');
  await page.goto(`/students/${student.id}`);

  const weeks = page.getByText(/^Week \d$/);
  await expect(weeks).toHaveText([8, 7, 6, 5, 4, 3].map((week) => `Week ${week}`));
  await button(page, 'Show more (2)').click();
  await expect(weeks).toHaveCount(8);
});

test('a search scrolls through every page, and the next starts at the top', async ({ page, backend }) => {
  await backend.make.students(60, { fullName: 'Awa Diallo' });
  for (const fullName of ['Zeinab Diallo', 'Oumar Kane']) await backend.make.student({ fullName });
  await signIn(page, backend, 'clerk');
  await button(page, 'Students').click();
  await expect(page.getByText('62 students')).toBeVisible();
  await page.getByRole('searchbox').fill('diallo');
  await expect(page.getByText('61 students')).toBeVisible();

  await page.getByRole('rowgroup').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(listedNames(page).last()).toHaveText('Zeinab Diallo', { timeout: 200 });
  }).toPass({ intervals: [200] });

  await page.getByRole('searchbox').fill('awa');
  await expect(page.getByText('60 students')).toBeVisible();
  await expect(page.getByRole('rowgroup')).toHaveJSProperty('scrollTop', 0);
  await expect(listedNames(page).first()).toBeInViewport();
});

test('a row opens once for two quick clicks, from the keyboard, and not for a selection', async ({ page, backend }) => {
  await backend.make.student({ fullName: 'Awa Sow' });
  await signIn(page, backend, 'clerk');
  await page.getByText('Up to date').waitFor();
  await button(page, 'Students').click();
  const row = page.getByRole('row', { name: /Awa Sow/ });

  const clickTwice = () => row.evaluate((element) => [element.click(), element.click()]);
  for (const open of [clickTwice, () => row.press('Enter'), () => row.press('Space')]) {
    await open();
    await button(page, 'Back').click();
    await expect(row).toBeVisible();
  }

  const { x, y, width } = await row.getByText('Awa Sow').boundingBox();
  await page.mouse.move(x + 1, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + width, y + 10, { steps: 3 });
  await page.mouse.up();
  await button(page, 'Name').click();
  await expect(page).toHaveURL('/students?sort=name');
});
