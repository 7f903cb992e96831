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
  await chooseFile(page, 'old.xls', Buffer.from('d0cf11e0a1b11ae10000', 'hex'));
  await expect(page.getByText('save it as .xlsx')).toBeVisible();

  await chooseFile(page, 'places.csv', ['Wilaya,Moughataa,Commune,Village', 'Trarza,Rosso,Jidr,Garak']);
  await press(page, 'Import 4 places');
  await expect(page.getByRole('heading', { name: '4 places added' })).toBeVisible();
  expect(await totalOf(backend, '/regions')).toBe(4);

  await press(page, 'Import another file');
  await press(page, 'places.csv');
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
  await press(page, 'Médina');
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
  expect(sheets['Rows to fix'].map(([name]) => name)).toEqual(['Personne', 'Demba Sow']);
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
