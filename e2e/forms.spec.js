import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { attachDocument, pdfOfSize } from '../dev/sampleFiles.js';
import { choose, input, press, shown } from './support/controls.js';
import { pickFileBy } from './support/files.js';
import { expect, expectStored, PHONE, signIn, test } from './support/fixtures.js';
import { fillBasics, fillPerson } from './support/forms.js';

const KEPT = 'What you were typing was kept.';

const startAs = async (page, backend, role) => {
  await signIn(page, backend, role);
  await expect(shown(page, 'Up to date')).toBeVisible();
};

test('each form comes back after the app is killed, without its password and over a colleague’s change', async ({
  page,
  backend,
}) => {
  const { admin, make } = backend;
  const [student, teacher] = [await make.student(), await make.teacher()];
  const course = await make.course({ kind: 'awareness', leadTeacherId: teacher.id, students: [student] });
  const forms = [
    { path: `/students/${student.id}/edit`, field: 'Full name', text: 'Awa Sow' },
    { path: `/courses/${course.id}/attendance`, first: ['Walk-in', 'Register a new person'], field: 'Full name' },
    { path: `/courses/${course.id}/evaluate`, field: 'Comment' },
    { path: `/courses/${course.id}/results`, opener: /^Head count/, field: 'Women', text: '1 20' },
    { path: '/courses/new', field: 'Title' },
    { path: '/teachers/new', field: 'Full name' },
    { path: '/settings/email', field: 'SMTP server', password: 'hunter22' },
  ].map((form) => ({ first: [], text: 'Half typ', ...form }));
  const open = async ({ path, opener }) => {
    await page.goto(path);
    if (opener) await page.getByRole('button', { name: opener }).click();
  };
  page.on('dialog', (leaving) => leaving.accept());
  await startAs(page, backend, 'admin');

  for (const form of forms) {
    await open(form);
    for (const name of form.first) await press(page, name);
    await input(page, form.field).fill(form.text);
    if (form.password) await page.getByLabel('Password').fill(form.password);
    // A draft is written once typing pauses, and nothing on screen says when.
    await page.waitForTimeout(1500);
    if (form === forms[0]) await bodyOf(admin.put(`/students/${student.id}`, { ...student, phone: '46123456' }));
  }
  for (const form of forms.toReversed()) {
    await open(form);
    await expect(shown(page, KEPT)).toBeVisible();
    await expect(input(page, form.field)).toHaveValue(form.text);
    if (form.password) await expect(page.getByLabel('Password')).toBeEmpty();
  }

  await expect(page.getByText(/Phone.*as saved elsewhere.*46123456/)).toBeVisible();
  await press(page, 'Save');
  await expectStored(backend, `/students/${student.id}`).toMatchObject({ fullName: 'Awa Sow', phone: '46123456' });
});

test('the next student can be typed during a slow save, and waits if the first is refused', async ({
  page,
  context,
  backend,
}) => {
  await backend.make.student({ fullName: 'Zeinabou Kane', nationalId: '77' });
  await signIn(page, backend, 'clerk');
  // A second tab has no queue, so it waits for the server however long that takes.
  const tab = await context.newPage();
  await tab.setViewportSize(PHONE);
  await tab.goto('/students/new');
  await fillPerson(tab, 'Awa Sow', 'Female', '1994');
  await fillBasics(tab);
  await input(tab, 'National ID').fill('77');
  const request = new Promise((resolve) => context.route('**/api/writes', resolve, { times: 1 }));
  await press(tab, 'Save and add another');
  await expect(input(tab, 'Full name')).toBeFocused();
  await tab.keyboard.type('Demba Ba');
  await (await request).continue();

  await expect(shown(tab, 'Another student has this national ID')).toBeInViewport({ ratio: 1 });
  await expect(input(tab, 'Full name')).toHaveValue('Awa Sow');
  await input(tab, 'National ID').fill('78');
  await press(tab, 'Save');
  await expect(tab.getByText(/is registered/)).toBeVisible();
  await expect(input(tab, 'Full name')).toHaveValue('Demba Ba');
  await expect(input(tab, 'National ID')).toBeEmpty();
});

test('settings and an upload stop at what a colleague saved meanwhile', async ({ page, backend }) => {
  const student = await backend.make.student();
  await startAs(page, backend, 'admin');
  await page.goto('/settings/organisation');
  await page.getByRole('textbox').fill('Pêche continentale');
  await bodyOf(backend.admin.put('/settings', { timeZone: 'Africa/Dakar' }));
  await press(page, 'Save');
  await expect(page.getByText(/Time zone.*as saved elsewhere.*Africa\/Dakar/)).toBeVisible();
  await press(page, 'Save');
  await expectStored(backend, '/settings').toMatchObject({
    organisationName: 'Pêche continentale',
    timeZone: 'Africa/Dakar',
  });

  const path = `/students/${student.id}`;
  await page.goto(path);
  await press(page, 'Upload the undertaking');
  const mine = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: pdfOfSize(3000) };
  const colleagueUploads = () => bodyOf(attachDocument(backend.admin, student, 'undertaking', pdfOfSize(2000)));
  await pickFileBy(page, () => press(page, 'Choose a file').then(colleagueUploads), mine);
  await expect(shown(page, 'Updated elsewhere – review')).toBeVisible();
  await expectStored(backend, path).toMatchObject({ documents: [{ sizeBytes: 2000 }] });
  await press(page, 'Replace');
  await expectStored(backend, path).toMatchObject({ documents: [{ sizeBytes: 3000 }] });
});

test('a rename shows, a wrong date is never dropped, and Keep takes only the figures on screen', async ({
  page,
  backend,
}) => {
  const student = await backend.make.student();
  const course = await backend.make.course({ students: [student] });
  await bodyOf(backend.admin.post('/specialties/training-fields'));
  await startAs(page, backend, 'admin');
  await page.goto('/settings/specialties');
  await page.getByRole('button', { name: /^Rename .?Fish farming/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('Aquaculture');
  await press(page, 'Save');
  await expect(shown(page, 'Aquaculture')).toBeVisible();
  await expectStored(backend, '/specialties?search=Aquaculture').toMatchObject({
    items: [{ name: 'Aquaculture', nameEn: 'Aquaculture', nameFr: 'Pisciculture' }],
  });

  await page.goto('/history');
  await press(page, 'Dates');
  await input(page, 'From').fill('31/11/2026');
  await press(page, 'Apply');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Enter the day, month and year');

  await page.goto('/reports');
  const keep = page.getByRole('button', { name: /^Keep/ });
  await expect(keep).toBeVisible();
  await choose(page, 'Dates');
  await input(page, 'End date').fill('31/11/2999');
  await expect(keep).toBeHidden();
  await input(page, 'End date').fill('30/11/2999');
  await expect(keep).toBeVisible();
  // Until Keep is pressed, the device hears nothing of the marks.
  await page.route('**/api/changes*', (route) => route.fulfill({ status: 503, json: {} }));
  await backend.make.session(course, day(), [student], ['present']);
  await keep.click();
  await expect(page.getByText('The figures have just changed')).toBeVisible();
  await keep.click();
  await expectStored(backend, '/reports/kept').toMatchObject({ total: 1, items: [{ to: '2999-11-30' }] });
});
