import { sheetsOf } from '../backend/__tests__/support/files.js';
import { addLists, HEADINGS, line } from '../backend/__tests__/support/importFiles.js';
import { MAX_PAGE_SIZE } from '../common/rules/filters.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { bytesFrom, pickFileBy } from './support/files.js';
import { DESK, expect, signIn, test } from './support/fixtures.js';
import { faultsOf } from './support/inspection.js';

const chooseFile = (page, name, content) => {
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(content.join('\n'));
  return pickFileBy(page, () => page.getByTestId('choose-file').click(), { name, mimeType: 'text/csv', buffer });
};

const press = (page, name) => page.getByRole('button', { name }).click();
const totalOf = async ({ admin }, path, filters) => (await bodyOf(admin.get(path, filters))).total;

test('a clean file of places takes two taps, and can be undone later from the past imports', async ({
  page,
  backend,
}) => {
  await page.setViewportSize(DESK);
  await signIn(page, backend, 'admin');
  await page.goto('/import/places');
  await chooseFile(page, 'scan.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByText('Save it as .xlsx')).toBeVisible();

  await chooseFile(page, 'Localités 2026.csv', ['Wilaya,Moughataa,Commune,Village', 'Trarza,Rosso,Jidr,Garak']);
  await press(page, 'Import 4 places');
  await expect(page.getByRole('heading', { name: '4 places added' })).toBeVisible();
  expect(await totalOf(backend, '/regions')).toBe(4);

  await press(page, 'Import another file');
  await press(page, 'Localités 2026.csv');
  await press(page, 'Undo this import');
  await press(page, 'Undo the import');
  await expect(page.getByText('This import was undone')).toBeVisible();
  expect(await totalOf(backend, '/regions')).toBe(0);
});

test('a clerk settles a column, a default and a village, enrolls everyone and downloads what is left', async ({
  page,
  backend,
}) => {
  await addLists(backend);
  const course = await backend.make.course({ title: 'Smoking fish' });
  // Newer courses fill the largest page that a list can ask for.
  await Promise.all(Array.from({ length: MAX_PAGE_SIZE }, () => backend.make.course({ startDate: day() })));
  await signIn(page, backend, 'clerk');
  await page.goto('/import/students');
  await chooseFile(page, 'list.csv', [
    'Personne;Sexe;Né(e) le;Village',
    'Awa Sy;F;1990;Médina',
    'Hawa Kane;F;1991;Médina',
    'Demba Sow;H;31/02/1990;Garak',
  ]);

  await expect(page.getByTestId('run-import')).toBeDisabled();
  await press(page, 'Choose the columns');
  await page.getByRole('combobox', { name: 'Personne' }).selectOption({ label: 'Full name' });
  await press(page, 'Done');
  await press(page, 'Give one value for every row');
  await page.getByRole('combobox', { name: 'Specialty', exact: true }).selectOption({ label: 'Fish farming' });
  await press(page, 'Done');
  await press(page, /^Médina/);
  await page.getByRole('radio', { name: 'Bababé' }).click();
  await press(page, 'Enroll everyone in a course');
  await page.getByRole('searchbox').fill('smoking');
  await page.getByRole('radio', { name: 'Smoking fish' }).click();
  await expect(page.getByText('Enrollments: 2')).toBeVisible();
  expect(await faultsOf(page)).toEqual([]);

  await press(page, 'Import 2 students');
  await expect(page.getByRole('heading', { name: '2 students added' })).toBeVisible();
  await expect(page.getByText('Demba Sow')).toBeVisible();
  expect(await totalOf(backend, '/students', { courseId: course.id })).toBe(2);

  const sheets = await sheetsOf(await bytesFrom(page.getByRole('button', { name: 'Download the rows to fix' })));
  expect(sheets['Rows to fix'].map(([name]) => name)).toEqual(['Full name', 'Demba Sow']);
});

test('a preview that could not be brought up to date cannot be imported, and keeps its options for a retry', async ({
  page,
  backend,
}) => {
  await addLists(backend);
  await signIn(page, backend, 'clerk');
  await page.goto('/import/students');
  await chooseFile(page, 'list.csv', [HEADINGS, line({ born: '04/05/1988' })]);
  await expect(page.getByText('4 May 1988')).toBeVisible();

  await page.context().setOffline(true);
  await press(page, 'How the file is read');
  await page.getByRole('radio', { name: 'Month first' }).click();
  await press(page, 'Done');
  await expect(page.getByTestId('run-import')).toBeDisabled();

  await page.context().setOffline(false);
  await page.getByRole('alert').getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('5 Apr 1988')).toBeVisible();
});

test('a list is mended in its preview, survives a lost reply, and its undoing is told beforehand', async ({
  page,
  backend,
}) => {
  await addLists(backend);
  const awa = await backend.make.student({ fullName: 'Awa Sy', nationalId: '77' });
  await backend.make.student({ fullName: 'Coumba Tall' });
  await signIn(page, backend, 'admin');
  await page.goto('/import/students');
  await chooseFile(page, 'list.csv', [
    HEADINGS,
    line({ id: '77', phone: '22000001' }),
    line({ name: 'Demba Sow', born: '31/02/1990' }),
    line({ name: 'Hawa Kane', municipality: 'Boghé', village: 'Bakaw', specialty: 'Couture' }),
    line({ name: 'Néné Dia' }),
    line({ name: 'Total Diallo' }),
  ]);
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const pick = (name) => page.getByRole('dialog').last().getByRole('radio', { name }).click();

  await press(page, 'Create all that are new (2)');
  await press(page, 'Demba Sow');
  await page.getByRole('textbox', { name: 'Birth date' }).fill('28/02/1990');
  expect(await faultsOf(page)).toEqual([]);
  await press(page, 'Done');
  await openTab('Left out');
  await press(page, 'Total Diallo');
  await pick('Import');
  await press(page, 'Done');
  await openTab('To add');
  await press(page, 'Néné Dia');
  await pick('The same person as…');
  await pick('Coumba Tall');
  await expect(page.getByRole('radio', { name: 'The same person as Coumba Tall' })).toBeChecked();
  await press(page, 'Done');
  await openTab('Already registered');
  await press(page, 'Awa Sy');
  await pick('Fill in what is missing');
  await press(page, 'Done');
  await expect(page.getByText('Records updated: 1')).toBeVisible();

  // The server gets the whole request, and the app hears only of a failure.
  await page.context().route('**/imports/students?*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().includes('/imports/students'));
  await press(page, 'Import 3 students');
  await lost;
  await expect(page.getByRole('heading', { name: '3 students added' })).toBeVisible();
  expect(await bodyOf(backend.admin.get(`/students/${awa.id}`))).toMatchObject({
    phone: '22000001',
    villageId: awa.villageId,
  });

  await press(page, 'Undo this import');
  await expect(page.getByText('Records put back: 1')).toBeVisible();
  await press(page, 'Undo the import');
  await expect(page.getByText('This import was undone')).toBeVisible();
  expect(await totalOf(backend, '/students')).toBe(2);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a phone is drawn with its groups in the order typed', async ({ page, backend }) => {
    await addLists(backend);
    await signIn(page, backend, 'clerk');
    await page.goto('/import/students');
    await chooseFile(page, 'قائمة.csv', [HEADINGS, line({ phone: '22 33 4' })]);

    const lefts = await page.getByText('22 33 4').evaluate(({ firstChild: text }) =>
      ['22', '33', '4'].map((group) => {
        const range = new Range();
        range.setStart(text, text.data.indexOf(group));
        range.setEnd(text, text.data.indexOf(group) + group.length);
        return range.getBoundingClientRect().left;
      }),
    );
    expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
    expect(await faultsOf(page)).toEqual([]);
  });
});

test('a clerk mends and imports a past course, which is then labelled and takes no roll call', async ({
  page,
  backend,
}) => {
  await addLists(backend);
  await signIn(page, backend, 'clerk');
  await page.goto('/courses');
  await press(page, 'Import past courses');
  await chooseFile(page, '2023.csv', [
    `${HEADINGS};Formation;Du;Au;Séances;Présences`,
    `${line({})};Fumage;13/03/2023;17/03/2023;5;5`,
    `${line({ name: 'Hawa Kane' })};;;;;7`,
  ]);
  await press(page, 'Hawa Kane');
  await page.getByLabel('Days present').fill('4');
  await press(page, 'Done');
  await press(page, 'Import 2 participations');
  await press(page, 'See the courses');
  await press(page, 'Fumage');
  await expect(page.getByText('imported as a summary')).toBeVisible();
  await expect(page.getByTestId('course-figures')).toContainText('90.0%');
  await expect(page.getByRole('button', { name: 'Take attendance' })).toHaveCount(0);
});

test('a kept report puts a later import down to the import, and a phone lists its dates apart from its days', async ({
  page,
  backend,
}) => {
  await addLists(backend);
  const report = await bodyOf(backend.admin.post('/reports/kept', { from: '2023-01-01', to: '2023-12-31' }));
  await signIn(page, backend, 'clerk');
  await page.goto('/import/participations');
  await chooseFile(page, '2023.csv', [
    `${HEADINGS};Formation;Du;Au;Séances;Présences`,
    `${line({})};Fumage;30/03/2023;03/04/2023;5;4`,
  ]);
  await press(page, 'Import 1 participation');
  await press(page, 'See the courses');

  await page.goto(`/reports/differences?id=${report.id}&figure=people`);
  await expect(page.getByText(/Imported summary.*Ibrahima Sall/)).toBeVisible();

  await page.goto('/reports/names?figure=people&from=2023-01-01&to=2023-12-31');
  await expect(page.getByText(/^30\u00a0Mar – 3\u00a0Apr 2023$/)).toBeVisible();
  await expect(page.getByText(/^\W*4 of 5\W+Imported summary\W*$/)).toBeVisible();
});
