import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { pdfPages } from '../backend/__tests__/support/files.js';
import { bodyOf } from '../dev/apiClient.js';
import { endedCourse } from '../dev/endedCourse.js';
import { greyPng } from '../dev/sampleFiles.js';
import { day } from '../dev/records.js';
import { bytesFrom, pickFileBy } from './support/files.js';
import { expect, signIn, test } from './support/fixtures.js';
import { getReadyForField, rename } from './support/offline.js';

const button = (page, name) => page.getByRole('button', { name }).last();

/** What a phone would read from the first page. Needs pdftoppm, from Poppler. */
const scanQr = (pdf) => {
  const picture = execFileSync('pdftoppm', ['-png', '-r', '150', '-singlefile', '-'], {
    input: pdf,
    maxBuffer: Infinity,
  });
  const { data, width, height } = PNG.sync.read(picture);
  return jsQR(data, width, height).data;
};

test('the QR on a printed certificate opens its page, which follows a revocation', async ({ page, backend }) => {
  const course = await endedCourse(
    backend.make,
    { 'Awa Sy': 'pp', 'Binta Ba': 'pe' },
    { title: 'Fish smoking', plannedSessions: 2 },
  );
  await signIn(page, backend, 'admin');
  await page.goto(`/courses/${course.id}/results`);
  await button(page, 'Issue certificates').click();
  await page.getByLabel('Public address').fill(backend.url);
  await button(page, 'Continue').click();
  const address = scanQr(await bytesFrom(button(page, 'Issue and download')));

  const phone = await page.context().newPage();
  await phone.goto(address);
  await expect(phone.getByRole('main')).toContainText(/is valid.*Awa Sy.*Fish smoking/s);

  await button(page, 'Awa Sy').click();
  await button(page, 'Revoke').click();
  await page
    .getByRole('dialog', { name: 'Revoke the certificate of Awa Sy?' })
    .getByText('Revoke', { exact: true })
    .click();
  await expect(page.getByText('Certificate revoked')).toBeVisible();
  await phone.getByRole('link', { name: 'Français' }).click();
  await expect(phone.getByRole('heading')).toHaveText('Ce certificat a été révoqué');
});

test('a clerk sees a flag while offline, and is told who sets the public address', async ({ page, backend }) => {
  const course = await endedCourse(backend.make, { 'Awa Sy': 'p', 'Binta Ba': 'p' });
  await backend.admin.post(`/courses/${course.id}/certificates`);
  await backend.make.session(course, day(-2), course.students, ['present', 'absent']);
  await getReadyForField(page, backend);
  await page.context().setOffline(true);
  await page.goto(`/students/${course.students[1].id}`);
  await expect(button(page, 'To review')).toContainText(course.title);
  await page.goto(`/courses/${course.id}/results`);
  await expect(button(page, 'Binta Ba')).toContainText('To review');
  await button(page, 'Print certificates').click();
  await expect(page.getByText('Ask an administrator to enter it')).toBeVisible();
});

test('a score sheet shows what someone else saved before it replaces it', async ({
  page: firstTab,
  context,
  backend,
}) => {
  const course = await endedCourse(backend.make, { 'Awa Sy': 'p', 'Binta Ba': 'p' }, { kind: 'awareness' });
  await signIn(firstTab, backend, 'clerk');
  await firstTab.getByText('Up to date').waitFor();
  // A second tab has no queue, so its form always waits for the verdict.
  const page = await context.newPage();
  await page.goto(`/courses/${course.id}/results`);
  await button(page, 'Test scores').click();
  await page.getByLabel('Awa Sy · Before').fill('8,5');
  await page.keyboard.press('Enter');
  await page.keyboard.type('120');
  await expect(page.getByRole('alert')).toContainText('from 0 to 100');
  await page.keyboard.press('Backspace');

  const records = [{ studentId: course.students[1].id, scoreBefore: 11, scoreAfter: 17 }];
  await bodyOf(backend.admin.put(`/courses/${course.id}/scores`, { records }));
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else saved: before 11, after 17')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Test scores')).toContainText('from 12 to 17');

  await button(page, 'Head count').click();
  await page.getByLabel('Women').fill('120');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Head count')).toContainText('120 women');
});

test('an administrator’s own text is printed on a student’s undertaking', async ({ page, backend }) => {
  const course = await endedCourse(backend.make, { 'Awa Sy': '', 'Binta Ba': '' });
  await signIn(page, backend, 'admin');
  await page.goto('/settings/certificates');
  const text = page.getByRole('textbox', { name: 'Text of the undertaking' });
  await text.clear();
  await text.pressSequentially('Promised by ');
  await button(page, /^name$/).click();

  const logo = { name: 'logo.png', mimeType: 'image/png', buffer: greyPng(60, 20) };
  await pickFileBy(page, () => button(page, 'Add a logo').click(), logo);
  await expect(button(page, 'Replace')).toBeVisible();
  await Promise.all([
    page.waitForResponse((reply) => reply.request().method() === 'PUT'),
    button(page, 'Save').click(),
  ]);
  expect(await bodyOf(backend.admin.get('/settings'))).toMatchObject({
    undertakingEn: 'Promised by {name}',
    undertakingFr: null,
  });

  await page.goto(`/courses/${course.id}`);
  await button(page, 'Paper for the field').click();
  await button(page, 'One student’s undertaking').click();
  const file = await bytesFrom(page.getByRole('radio', { name: 'Binta Ba' }));
  expect(await pdfPages(file)).toEqual([expect.stringContaining('Promised by Binta Ba')]);
});

test('Archive offers the certificates first, and Cancel at the warning issues none', async ({ page, backend }) => {
  const course = await endedCourse(backend.make, { 'Awa Si': 'p' }, { plannedSessions: 1 });
  const [student] = course.students;
  const issued = async () => (await bodyOf(backend.admin.get(`/courses/${course.id}/certificates`))).total;
  await bodyOf(backend.admin.put('/settings', { publicUrl: backend.url }));
  await getReadyForField(page, backend, 'admin');
  await page.context().setOffline(true);
  await rename(page, backend, student, 'Awa Sy');
  await bodyOf(backend.admin.put(`/students/${student.id}`, { ...student, fullName: 'Hawa Si' }));
  await page.context().setOffline(false);

  await page.goto(`/courses/${course.id}`);
  await button(page, 'Archive').click();
  await button(page, 'Issue certificates').click();
  await button(page, 'Issue and download').click();
  await expect(page.getByText('without the corrections')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Issue and download').click();
  await expect(button(page, 'Issue anyway')).toBeVisible();
  expect(await issued()).toBe(0);
  await bytesFrom(button(page, 'Issue anyway'));
  expect(await issued()).toBe(1);

  await expect(page.getByText('Certificates still to issue')).toBeHidden();
  await button(page, 'Archive').click();
  await button(page, 'Archive anyway').click();
  await expect(button(page, 'Unarchive')).toBeVisible();
  await page.goto(`/courses/${course.id}/results`);
  await button(page, 'Hawa Si').click();
  await expect(button(page, 'Revoke')).toBeVisible();
  await expect(button(page, 'Issue a new one')).toBeHidden();
});

test('a crowd is not reported as nobody, and leaves the reports only after a question', async ({ page, backend }) => {
  const { id, updatedAt } = await backend.make.course({ kind: 'awareness', startDate: day(0), endDate: day(0) });
  await bodyOf(backend.admin.put(`/courses/${id}/head-count`, { headCountFemale: 205, updatedAt }));
  await signIn(page, backend, 'clerk');
  await page.goto(`/reports?from=${day(0)}&to=${day(0)}`);
  await expect(page.getByText('205', { exact: true })).toBeVisible();
  await expect(page.getByText('Nobody attended')).toBeHidden();

  await page.goto(`/courses/${id}`);
  await button(page, 'Delete course').click();
  await expect(page.getByRole('dialog').last()).toContainText('205 women');
  await page.goto(`/courses/${id}/edit`);
  await page.getByRole('radio', { name: 'Training' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').last()).toContainText('205 women');
  await button(page, 'Cancel').click();
  expect((await bodyOf(backend.admin.get(`/courses/${id}`))).kind).toBe('awareness');
});
