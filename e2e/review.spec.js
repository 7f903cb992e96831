import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { press } from './support/controls.js';
import { markOf } from './support/coursePages.js';
import { expect, expectStored, test } from './support/fixtures.js';
import { bannerOf, getReadyForField, rename } from './support/offline.js';

test('a conflict shows mine beside the server’s and can be applied; a taken national ID is fixed in place', async ({
  page,
  context,
  backend,
}) => {
  const { admin, make } = backend;
  const [awa, binta] = await make.students(2);
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await rename(page, backend, awa, 'Awa Mine');
  await page.goto(`/students/${binta.id}/edit`);
  await page.getByLabel('National ID').fill('77');
  await press(page, 'Save');
  await expect(bannerOf(page)).toContainText('2 changes to send');
  await bodyOf(admin.put(`/students/${awa.id}`, { ...awa, fullName: 'Awa Theirs' }));
  await make.student({ nationalId: '77' });

  await context.setOffline(false);
  await expect(bannerOf(page)).toContainText('2 need review');
  await bannerOf(page).click();
  await expect(page.getByText('Updated elsewhere – review')).toBeVisible();
  await expect(page.getByRole('cell')).toHaveText(['Awa Mine', 'Awa Theirs']);
  await press(page, 'Apply mine');

  await press(page, 'Fix and send');
  await page.getByLabel('National ID').fill('78');
  await press(page, 'Save');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expectStored(backend, `/students/${binta.id}`).toMatchObject({ nationalId: '78' });
  expect(await bodyOf(admin.get(`/students/${awa.id}`))).toMatchObject({ fullName: 'Awa Mine' });
});

test('a sheet dated by a clock two days slow waits until its date is confirmed', async ({ page, context, backend }) => {
  const awa = await backend.make.student();
  const course = await backend.make.course({ students: [awa] });
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() - 2 * 86_400_000);
  await page.goto(`/courses/${course.id}/attendance`);
  await markOf(page, awa, 'Present').click();
  await press(page, 'Save');
  await expect(bannerOf(page)).toContainText('1 change to send');

  await context.setOffline(false);
  await expect(bannerOf(page)).toContainText('1 needs review');
  await bannerOf(page).click();
  await press(page, 'Confirm the date');
  await expectStored(backend, `/courses/${course.id}/sessions`).toMatchObject({
    items: [{ sessionDate: day(), present: 1 }],
  });
});
