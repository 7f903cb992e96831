import { randomBytes } from 'node:crypto';
import { PNG } from 'pngjs';
import { bytesOf } from '../backend/__tests__/support/files.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { attachDocument, greyPng, pdfOfSize } from '../dev/sampleFiles.js';
import { button, press, shown } from './support/controls.js';
import { bytesFrom, pickFileBy } from './support/files.js';
import { expect, PHONE, test } from './support/fixtures.js';
import { bannerOf, getReadyForField } from './support/offline.js';

test.use({ viewport: PHONE });

const takePhoto = (page, buffer = greyPng()) =>
  pickFileBy(page, () => press(page, 'Take a photo'), { name: 'photo.png', mimeType: 'image/png', buffer });

test('undertakings take a tap each with no signal, outlast a restart, and arrive once', async ({ page, backend }) => {
  const { admin, make } = backend;
  const course = await make.course({ students: await make.students(4) });
  const roll = (await bodyOf(admin.get(`/courses/${course.id}/enrollments`))).items;
  const noise = PNG.sync.write({ width: 1200, height: 1700, data: randomBytes(1200 * 1700 * 4) }, { filterType: 0 });
  await getReadyForField(page, backend);
  await page.context().setOffline(true);
  await page.goto(`/courses/${course.id}`);

  await press(page, 'Photograph undertakings');
  for (const [index, { fullName }] of roll.entries()) {
    await expect(page.getByTestId('next-undertaking')).toHaveText(fullName);
    if (index === 2) await page.reload();
    await expect(button(page, 'Skip')).toBeEnabled();
    await takePhoto(page, index === 0 ? noise : undefined);
  }
  await expect(shown(page, 'Everyone has an undertaking')).toBeVisible();
  for (const step of [/Press to check the photo/, 'Remove the file', 'Remove']) await press(page, step);
  await expect(page.getByTestId('next-undertaking')).toHaveText(roll.at(-1).fullName);
  await takePhoto(page);
  await expect(shown(page, 'Everyone has an undertaking')).toBeVisible();
  await expect(bannerOf(page)).toContainText('4 changes to send');

  await page.context().setOffline(false);
  await expect(bannerOf(page)).toBeHidden({ timeout: 60_000 });
  expect((await bodyOf(admin.get('/history', { entity: 'documents' }))).total).toBe(4);
  const [first] = (await bodyOf(admin.get(`/students/${roll[0].studentId}`))).documents;
  expect(first.mimeType).toBe('image/jpeg');
  expect(first.sizeBytes).toBeLessThanOrEqual(150_000);
});

test('a kept file can be viewed or removed, and waits for review when a colleague’s came first', async ({
  page,
  backend,
}) => {
  const { admin, make } = backend;
  const [student, course] = [await make.student(), await make.course()];
  const scan = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: pdfOfSize(200_000) };
  const keep = async () => {
    await expect(page.getByRole('alert').getByText('No connection')).toBeVisible();
    await press(page, 'Keep to send later');
    await expect(button(page, /Waiting to be sent/)).toBeVisible();
  };
  const addSheet = async () => {
    await press(page, 'Add an attachment');
    // A programme with no items has no handover lists.
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
    await takePhoto(page);
    await keep();
  };
  await getReadyForField(page, backend);
  await page.context().setOffline(true);

  await page.goto(`/courses/${course.id}`);
  await press(page, 'Attachments');
  await addSheet();
  await press(page, /Waiting to be sent/);
  await expect(page.getByRole('img', { name: 'Signed sheet' })).toBeVisible();
  await press(page, 'Remove the file');
  await press(page, 'Remove');
  await expect(shown(page, 'No attachments yet')).toBeVisible();
  await addSheet();

  await page.goto(`/students/${student.id}`);
  await press(page, 'Upload the undertaking');
  await pickFileBy(page, () => press(page, 'Choose a file'), scan);
  await keep();
  await attachDocument(admin, student, 'undertaking');

  await page.context().setOffline(false);
  await page.goto('/review');
  await press(page, 'View my file');
  expect((await bytesFrom(button(page, 'Download'))).equals(scan.buffer)).toBe(true);
  await press(page, 'Close');
  await press(page, 'Apply mine');
  const undertaking = () => bytesOf(admin.get(`/students/${student.id}/documents/undertaking`));
  await expect.poll(async () => (await undertaking()).equals(scan.buffer)).toBe(true);
  const { items } = await bodyOf(admin.get(`/courses/${course.id}/attachments`));
  expect(items).toMatchObject([{ kind: 'signedSheet', sessionDate: day() }]);
});
