import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { press } from './support/controls.js';
import { markOf } from './support/coursePages.js';
import { expect, signIn, test } from './support/fixtures.js';
import { faultsOf } from './support/inspection.js';
import { getReadyForField } from './support/offline.js';

test('a clerk with no connection is warned of a likely match, and can look at it', async ({
  page,
  context,
  backend,
}) => {
  await backend.make.student({ fullName: 'Mohamed Ould Ahmed', gender: 'male', phone: '22000001' });
  await getReadyForField(page, backend);
  await context.setOffline(true);

  await page.setViewportSize({ width: 360, height: 480 });
  await page.goto('/students/new');
  await page.getByLabel('Full name').fill('Med Ahmed');
  await page.getByLabel('Phone').fill('22 00 00 01');
  await expect(page.getByText('This person may already be registered')).toBeInViewport();
  await page.getByRole('button', { name: /^Mohamed Ould Ahmed/ }).click();
  await page.getByRole('button', { name: 'Open the record' }).click();
  await expect(page).toHaveURL(/students\/[\da-f-]{36}/);
});

test('a walk-in who is already registered is marked present under their own record', async ({ page, backend }) => {
  const student = await backend.make.student({ fullName: 'Mohamed Ould Ahmed', gender: 'male' });
  const course = await backend.make.course({ students: [await backend.make.student()] });
  await getReadyForField(page, backend);

  await page.goto(`/courses/${course.id}/attendance`);
  await press(page, 'Walk-in');
  await press(page, 'Register a new person');
  await page.getByLabel('Full name').fill('Med Ahmed');
  await press(page, /^Mohamed Ould Ahmed/);
  await expect(page.getByRole('button', { name: 'Use this record' })).toBeVisible();
  expect(await faultsOf(page)).toEqual([]);
  await press(page, 'Use this record');
  await expect(markOf(page, student, 'Present')).toBeChecked();
});

test('an administrator merges one pair side by side, and dismisses another', async ({ page, backend }) => {
  const students = [];
  for (const fullName of ['Awa Diallo', 'Awa Jallo', 'Hawa Sy', 'SY Hawa'])
    students.push(await backend.make.student({ fullName }));
  await backend.make.session(await backend.make.course({ students }), day(0), students.slice(0, 2), [
    'absent',
    'present',
  ]);
  await signIn(page, backend, 'admin');
  await page.goto('/duplicates');

  await page.getByRole('button', { name: /Awa Jallo/ }).click();
  await page.getByRole('radio', { name: 'Awa Diallo' }).click();
  await page.getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByText('Choose what to keep wherever')).toBeVisible();
  await page.getByRole('radio', { name: 'Present' }).click();
  await page.getByRole('button', { name: 'Merge' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();

  await page.getByRole('button', { name: /SY Hawa/ }).click();
  await page.getByRole('button', { name: 'Different people' }).click();
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  expect((await bodyOf(backend.admin.get('/students'))).items).toMatchObject([
    { fullName: 'Awa Diallo', attendanceRate: 100 },
    {},
    {},
  ]);
});
