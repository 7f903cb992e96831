import { bodyOf } from '../dev/apiClient.js';
import { button } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';

const add = async (page, action, name) => {
  await button(page, action).first().click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await button(page, 'Save').click();
};

const remove = async (page, name) => {
  await button(page, `Delete ${name}`).click();
  await button(page, 'Delete').click();
};

test('acceptance 2: a department is deleted only once nothing is under it', async ({ page, backend }) => {
  await signIn(page, backend, 'admin');
  await page.goto('/settings/regions');
  for (const [level, name] of [
    ['State', 'A'],
    ['Department', 'B'],
    ['Municipality', 'C'],
  ]) {
    await add(page, `Add a ${level.toLowerCase()}`, name);
    await button(page, `${name} ${level}`).click();
  }
  await add(page, 'Add a village', 'D');

  await button(page, 'A').click();
  await remove(page, 'B');
  await expect(page.getByText('In use by 1 record')).toBeVisible();

  await button(page, 'B Department').click();
  await button(page, 'C Municipality').click();
  for (const [name, emptied] of [
    ['D', 'villages'],
    ['C', 'municipalities'],
    ['B', 'departments'],
  ]) {
    await remove(page, name);
    await expect(page.getByText(`No ${emptied} here yet`)).toBeVisible();
    await button(page, 'Back').click();
  }
  expect((await bodyOf(backend.admin.get('/regions'))).items).toMatchObject([{ name: 'A' }]);
});

test('the training fields are added in one tap, and a rename meets namesakes and other edits', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, 'admin');
  await page.goto('/settings/specialties');
  await button(page, 'Add the five training fields').click();
  await add(page, 'Add a specialty', 'Boats');
  await button(page, 'Rename Boats').click();

  const name = page.getByLabel('Name', { exact: true });
  await name.fill('FISH  farming');
  await name.press('Enter');
  await expect(page.getByText('This name is already in the list')).toBeVisible();

  const [boats] = (await bodyOf(backend.admin.get('/specialties', { search: 'Boats' }))).items;
  await backend.admin.put(`/specialties/${boats.id}`, { ...boats, name: 'Canoes' }).expect(200);
  await name.fill('Boat building');
  await name.press('Enter');
  await expect(page.getByText(/as saved elsewhere.*Canoes/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Rename Boat building')).toBeVisible();
});

test('several subjects are added in a row under one specialty', async ({ page, backend }) => {
  const specialty = await backend.make.specialty('Fish farming');
  await signIn(page, backend, 'admin');
  await page.goto('/settings/subjects');
  await button(page, 'Add a subject').first().click();
  const name = page.getByLabel('Name', { exact: true });
  await name.fill('Feeding');
  await page.getByLabel('Specialty').selectOption({ label: 'Fish farming' });
  await button(page, 'Save and add another').click();
  await expect(name).toHaveValue('');
  await page.keyboard.type('Ponds\n');
  await expect(button(page, 'Rename Ponds')).toBeVisible();
  expect((await bodyOf(backend.admin.get('/subjects', { specialtyId: specialty.id }))).total).toBe(2);
});

test('a list is in the order of the names that it shows, and is searched in every language', async ({
  page,
  backend,
}) => {
  await backend.admin.post('/specialties', { name: 'Fumage', nameEn: 'Smoking' }).expect(201);
  await backend.admin.post('/specialties', { name: 'Séchage', nameEn: 'Drying' }).expect(201);
  await signIn(page, backend, 'admin');
  await page.goto('/settings/specialties');
  const names = page.getByText(/^(Smoking|Drying)$/);
  await expect(names).toHaveText(['Drying', 'Smoking']);
  await page.getByRole('searchbox').fill('sechage');
  await expect(names).toHaveText(['Drying']);
});
