import { PNG } from 'pngjs';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { button, press, shown } from './support/controls.js';
import { DESK, expect, PHONE, signIn, test } from './support/fixtures.js';

const topOf = async (locator) => (await locator.boundingBox()).y;

const lineCountOf = (text) =>
  text.evaluate((node) => Math.round(node.offsetHeight / parseFloat(getComputedStyle(node).lineHeight)));

const inkHeightOf = async (locator) => {
  const { data, width } = PNG.sync.read(await locator.screenshot());
  const isInk = (value, index) => index % 4 === 2 && value < 140;
  return Math.floor(data.findLastIndex(isInk) / 4 / width) - Math.floor(data.findIndex(isInk) / 4 / width) + 1;
};

// Runs in the page.
const wholeHeightOf = (node) => {
  const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font: getComputedStyle(node).font });
  const { actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(node.value ?? node.textContent);
  return actualBoundingBoxAscent + actualBoundingBoxDescent;
};

test.use({ locale: 'fr-FR', viewport: PHONE });

test('a year’s report on a phone has even tiles, and shows all its months', async ({ page, backend }) => {
  const students = await backend.make.students(1);
  const course = await backend.make.course({ students, startDate: '2024-12-02', endDate: '2024-12-02' });
  await backend.make.session(course, '2024-12-02', students, ['present']);
  await signIn(page, backend, 'viewer');
  await page.goto('/reports?from=2024-01-01&to=2024-12-31');

  const labelOf = (word) => button(page, `1 ${word}`).getByText(word);
  expect(await topOf(labelOf('Participation'))).toBe(await topOf(labelOf('Achèvement')));
  expect(await lineCountOf(labelOf('Personne formée'))).toBe(1);
  const december = await button(page, '1 déc. 2024').boundingBox();
  expect(december.x + december.width).toBeLessThan(PHONE.width);
});

test('a birth date in a narrow table and a title at 150% each keep to one line', async ({ page, backend }) => {
  const { id: specialtyId } = await backend.make.specialty('Transformation du poisson');
  await backend.make.student({ fullName: 'Maïmouna Fall', birthDate: '1987-09-28', specialtyId });
  await page.setViewportSize({ ...DESK, width: 1024 });
  await signIn(page, backend, 'clerk');
  await press(page, 'Apprenants');
  expect(await lineCountOf(shown(page, '28 sept. 1987'))).toBe(1);
  await expect(page.getByRole('table')).toBeInViewport({ ratio: 1 });

  await shown(page, 'Maïmouna Fall').click();
  await page.setViewportSize({ ...PHONE, width: PHONE.width / 1.5 });
  await expect(button(page, 'Modifier')).not.toContainText('Modifier');
  expect(await lineCountOf(shown(page, 'Apprenante'))).toBe(1);
});

test('a limited clerk’s first tick doesn’t move the names to enroll', async ({ page, backend }) => {
  const { admin, make, sessions } = backend;
  await make.student({ fullName: 'Awa Ba' });
  const course = await make.course();
  await bodyOf(admin.put(`/users/${sessions.clerk.user.id}`, { ...sessions.clerk.user, regionIds: [course.stateId] }));
  await signIn(page, backend, 'clerk');
  await shown(page, 'À jour').waitFor();
  await page.goto(`/courses/${course.id}/enroll`);

  const name = page.getByRole('checkbox', { name: 'Awa Ba' });
  const before = await topOf(name);
  await name.click();
  await expect(name).toBeChecked();
  expect(await topOf(name)).toBe(before);
});

test('a merge that lacks a choice scrolls to it', async ({ page, backend }) => {
  const students = await backend.make.students(2, { fullName: 'Awa Diallo' });
  await backend.make.session(await backend.make.course({ students }), day(0), students, ['absent', 'present']);
  await page.setViewportSize({ ...PHONE, height: 480 });
  await signIn(page, backend, 'admin');
  await page.goto(`/duplicates/compare?id=${students[0].id}&otherId=${students[1].id}`);

  const choice = page.getByRole('radio', { name: 'Absent' });
  await choice.waitFor();
  await expect(choice).not.toBeInViewport();
  await press(page, 'Fusionner');
  await expect(choice).toBeInViewport();
});

test('a toast keeps clear of a dialog’s buttons', async ({ page, backend }) => {
  await page.setViewportSize({ ...DESK, height: 500 });
  await signIn(page, backend, 'admin');
  await page.goto('/settings/specialties');
  await press(page, 'Ajouter une spécialité');
  await page.getByRole('textbox', { name: 'Nom' }).fill('Fumage');
  await press(page, 'Enregistrer et continuer');
  const buttonsTop = await topOf(button(page, 'Enregistrer'));
  expect(await topOf(shown(page, /^Ajout effectué/))).toBeLessThan(buttonsTop - 100);
});

test('an input and a title draw the dots under a final ي', async ({ page, backend }) => {
  const { id } = await bodyOf(backend.admin.post('/projects', { name: 'السنوسي', startDate: day(-9) }));
  await signIn(page, backend, 'admin');
  await page.goto(`/reports/projects/${id}`);
  const expectWhole = async (text) =>
    expect(await inkHeightOf(text)).toBeGreaterThanOrEqual((await text.evaluate(wholeHeightOf)) - 1);

  await expectWhole(page.getByRole('heading', { name: 'السنوسي' }));
  await press(page, 'Modifier');
  await expectWhole(page.getByRole('textbox', { name: 'Nom', exact: true }));
});
