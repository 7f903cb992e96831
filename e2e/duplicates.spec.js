import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { attachDocument } from '../dev/sampleFiles.js';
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

test('a clerk flags two records that look nothing alike', async ({ page, backend }) => {
  const student = await backend.make.student({ fullName: 'Awa Diallo' });
  await backend.make.student({ fullName: 'Mame Sy', phone: '46001122' });
  await signIn(page, backend, 'clerk');
  await page.goto(`/students/${student.id}`);
  await press(page, 'Flag as a duplicate');
  await page.getByPlaceholder('Name, national ID or phone').fill('+222 46 00 11 22');
  await press(page, /^Mame Sy/);
  await press(page, 'Flag them');
  await expect(page.getByText('Flagged for an administrator')).toBeVisible();
  expect((await bodyOf(backend.admin.get('/duplicates'))).items).toMatchObject([{ flagged: true }]);
});

test('an administrator merges from a student’s page, after undoing a dismissal and looking at the documents', async ({
  page,
  backend,
}) => {
  const students = [];
  for (const fullName of ['Awa Diallo', 'Mame Sy', 'Awa Jallo'])
    students.push(await backend.make.student({ fullName }));
  const [kept, other, third] = students;
  for (const student of [kept, other])
    await bodyOf(attachDocument(backend.admin, student, 'undertaking', Buffer.from(`%PDF-1.4\n${student.id}\n%%EOF`)));
  await bodyOf(backend.admin.post(`/duplicates/${kept.id}/${other.id}/dismiss`));
  await signIn(page, backend, 'admin');

  await page.goto(`/students/${kept.id}`);
  await press(page, 'Merge with another record');
  await press(page, /^Mame Sy/);
  await press(page, 'Undo the decision');
  await expect(page.getByRole('button', { name: 'Different people', exact: true })).toBeVisible();
  const download = page.waitForResponse(new RegExp(`${other.id}/documents/undertaking`));
  await page.getByRole('button', { name: 'View', exact: true }).last().click();
  expect((await download).ok()).toBe(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  for (const name of ['Full name', 'Undertaking'])
    await page.getByRole('radiogroup', { name }).getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  await expect(page).toHaveURL(`/students/${kept.id}`);

  await page.goto(`/students/${other.id}`);
  await expect(page).toHaveURL(`/students/${kept.id}`);

  await page.goto(`/duplicates/compare?id=${kept.id}&otherId=${third.id}`);
  await press(page, 'Second record');
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No likely duplicates')).toBeVisible();
});
