import { buffer } from 'node:stream/consumers';
import { PNG } from 'pngjs';
import { bytesOf, pdfText, sheetsOf, zipEntries } from '../backend/__tests__/support/files.js';
import { attachDocument, greyPng, pdfOfSize } from '../dev/sampleFiles.js';
import { button } from './support/controls.js';
import { downloadBy, pickFileBy } from './support/files.js';
import { expect, signIn, test } from './support/fixtures.js';

const MEGABYTE = 1024 * 1024;

const pdf = (bytes) => ({ name: 'scan.pdf', mimeType: 'application/pdf', buffer: bytes });

const pick = (page, source, file) => pickFileBy(page, () => button(page, source).click(), file);

const fileFrom = async (page, name) => {
  const download = await downloadBy(page, () => button(page, name).click());
  return {
    name: download.suggestedFilename(),
    url: download.url(),
    bytes: await buffer(await download.createReadStream()),
  };
};

test('acceptance 7: an 11 MB undertaking is rejected, and a 2 MB one is shown and downloadable', async ({
  page,
  backend,
}) => {
  const student = await backend.make.student({ fullName: 'Aissata Diallo' });
  await signIn(page, backend, 'clerk');
  await page.goto(`/students/${student.id}`);

  await button(page, 'Upload the undertaking').click();
  await pick(page, 'Choose a file', pdf(pdfOfSize(11 * MEGABYTE)));
  await expect(page.getByText('This file is larger than 10 MB')).toBeVisible();

  const scan = pdfOfSize(2 * MEGABYTE);
  await pick(page, 'Choose a file', pdf(scan));
  await button(page, /Undertaking.*2 MB/).click();
  const { name, bytes } = await fileFrom(page, 'Download');
  expect(name).toBe('Undertaking - Aissata Diallo.pdf');
  expect(bytes.equals(scan)).toBe(true);
});

test('acceptance 8: three students, one with no certificate, give five files and the missing list', async ({
  page,
  backend,
}) => {
  const students = await backend.make.students(3);
  const course = await backend.make.course({ students });
  for (const student of students) await attachDocument(backend.admin, student, 'undertaking');
  for (const student of students.slice(1)) await attachDocument(backend.admin, student, 'certificate');
  await signIn(page, backend, 'clerk');
  await page.goto(`/courses/${course.id}`);

  const archive = await fileFrom(page, 'Download all documents');
  const files = await zipEntries(archive.bytes);
  expect(files.map(({ name }) => name.split('.').pop())).toEqual(['pdf', 'pdf', 'pdf', 'pdf', 'pdf', 'txt']);
  expect(String(files[5].bytes)).toContain(`${students[0].fullName} - Certificate`);
  await expect(page.getByText('The download has started')).toBeVisible();
  expect((await page.request.get(archive.url)).status()).toBe(401);

  const report = await fileFrom(page, 'Download PDF report');
  expect(await pdfText(report.bytes)).toContain(course.title);
});

test('acceptance 9: the export of women in fish farming holds only those rows', async ({ page, backend }) => {
  const { make } = backend;
  const { id: specialtyId } = await make.specialty('Fish farming');
  await make.student({ fullName: 'Aïssata Diallo', specialtyId });
  await make.student({ fullName: 'خديجة منت سالم', specialtyId });
  await make.student({ fullName: 'Oumar Kane', gender: 'male', specialtyId });
  await make.student({ fullName: 'Coumba Sow' });
  await signIn(page, backend, 'viewer');
  await page.goto('/students');

  for (const [filter, name] of Object.entries({ Gender: 'Female', Specialty: 'Fish farming' })) {
    await button(page, filter).click();
    await page.getByRole('radio', { name }).click();
  }
  const { Students } = await sheetsOf((await fileFrom(page, 'Export spreadsheet')).bytes);
  expect(Students.map(([name]) => name)).toEqual(['Full name', 'Aïssata Diallo', 'خديجة منت سالم']);
});

test('a photo replaces a document after a warning, is shrunk, outlasts a lost connection, and can be deleted', async ({
  page,
  backend,
}) => {
  const student = await backend.make.student();
  const stored = () => backend.admin.get(`/students/${student.id}/documents/certificate`);
  await attachDocument(backend.admin, student, 'certificate');
  await signIn(page, backend, 'clerk');
  await page.goto(`/students/${student.id}`);

  await button(page, 'Replace the certificate').click();
  await expect(page.getByText('The current file is deleted')).toBeVisible();
  await page.context().setOffline(true);
  await pick(page, 'Choose a photo', { name: 'photo.png', mimeType: 'image/png', buffer: greyPng(4000, 200) });
  await expect(page.getByRole('alert').getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Document saved')).toBeVisible();
  const { width, height } = PNG.sync.read(await bytesOf(stored()));
  expect([width, height]).toEqual([1600, 80]);

  await button(page, /Certificate.*KB/).click();
  await expect(page.getByRole('img', { name: 'Certificate' })).toBeVisible();
  await button(page, 'Delete the certificate').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Upload the certificate')).toBeVisible();
  await stored().expect(404);
});

test('a file gets through a cut, and past a proxy that refuses large bodies', async ({ page, backend }) => {
  const student = await backend.make.student();
  await signIn(page, backend, 'clerk');
  await page.goto(`/students/${student.id}`);
  let pieces = 0;
  await page.context().route('**/uploads/*', (route) => {
    if (++pieces === 3) return route.abort();
    const isTooLarge = route.request().postDataBuffer()?.length > MEGABYTE / 2;
    return isTooLarge ? route.fulfill({ status: 413, body: '<html>' }) : route.continue();
  });

  await button(page, 'Upload the undertaking').click();
  await pick(page, 'Choose a file', pdf(pdfOfSize(2 * MEGABYTE)));
  await expect(page.getByText('Document saved')).toBeVisible();
  const { body } = await backend.admin.get(`/students/${student.id}`);
  expect(body.documents).toMatchObject([{ sizeBytes: 2 * MEGABYTE }]);
});

test('a linked download that fails says why, and leaves the app in place', async ({ page, backend }) => {
  const course = await backend.make.course();
  await signIn(page, backend, 'clerk');
  await page.goto(`/courses/${course.id}`);
  const download = button(page, 'Download all documents');

  await page.context().route(
    '**/download-links',
    async (route) => {
      const response = await route.fetch();
      await backend.site.db.deleteFrom('downloadLinks').execute();
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await download.click();
  await expect(page.getByText('This download link has expired')).toBeVisible();

  await page.context().setOffline(true);
  await download.click();
  await expect(page.getByText('No connection')).toBeVisible();
});
