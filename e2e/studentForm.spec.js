import { bodyOf } from '../dev/apiClient.js';
import { button, input, pickFrom, select, shown } from './support/controls.js';
import { DESK, expect, expectStored, PHONE, signIn, test } from './support/fixtures.js';
import { fillBasics, fillPerson } from './support/forms.js';

const openForm = async (page, backend) => {
  await backend.make.basics();
  await signIn(page, backend, 'clerk');
  await expect(shown(page, 'Up to date')).toBeVisible();
  await button(page, 'Add student').click();
};

test('acceptance 3: an additional specialty equal to the main one is refused on its field', async ({
  page,
  backend,
}) => {
  await backend.make.specialty('Smoking');
  await openForm(page, backend);
  await fillPerson(page, 'Awa Sow', 'Female', '1994');
  await fillBasics(page);
  await select(page, 'Additional specialty', 'Net mending');
  await button(page, 'Save').click();

  const message = shown(page, 'The additional specialty must differ from the main one');
  await expect(message).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Additional specialty' })).toHaveAttribute('aria-invalid', 'true');
  await expectStored(backend, '/students').toMatchObject({ total: 0 });

  await select(page, 'Main specialty', 'Smoking');
  await expect(message).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Awa Sow' })).toBeVisible();
});

test('a phone scrolls to each first error in turn, and stays there when a warning appears above it', async ({
  page,
  backend,
}) => {
  await backend.make.student({ fullName: 'Zeinabou Kane', nationalId: '7712345678' });
  await page.setViewportSize(PHONE);
  await signIn(page, backend, 'clerk');
  await shown(page, 'Up to date').waitFor({ timeout: 45_000 });
  await page.getByRole('tab', { name: 'Students' }).click();
  await button(page, 'Add student').click();
  await fillPerson(page, '--', 'Female', '1994');
  await fillBasics(page);
  await input(page, 'National ID').fill('7712345678');
  await button(page, 'Save').click();
  await expect(input(page, 'Full name')).toHaveAttribute('aria-invalid', 'true');
  await expect(input(page, 'Full name')).toBeInViewport({ ratio: 1 });

  await input(page, 'Full name').fill('Awa Sow');
  await button(page, 'Save').click();
  const message = shown(page, 'Another student has this national ID');
  await expect(message).toBeVisible();
  await expect(shown(page, 'Zeinabou Kane')).toBeVisible();
  // The focus shows the field for a moment by itself, before the form scrolls.
  await page.waitForTimeout(500);
  await expect(message).toBeInViewport({ ratio: 1 });
});

test('after “Save and add another”, the next student takes a name, a gender and a year', async ({ page, backend }) => {
  const { specialtyId } = await backend.make.basics();
  const { village } = await backend.make.place(['Gorgol', 'Kaédi', 'Djéol', 'Breun']);
  const cooperative = await bodyOf(backend.admin.post('/cooperatives', { name: 'Bamtaare', villageId: village.id }));
  await page.setViewportSize(DESK);
  await openForm(page, backend);
  await fillPerson(page, 'Awa Sow', 'Female', '25031994');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('breun djeol\n');
  await expect(shown(page, 'Djéol · Kaédi · Gorgol')).toBeVisible();
  await expect(button(page, 'Village: Breun')).toBeFocused();
  await pickFrom(page, 'Cooperative', 'Bamtaare');
  await select(page, 'Main specialty', 'Net mending');
  await input(page, 'Phone').fill('+222 46 12 34 56');
  await button(page, 'Save and add another').click();

  await expect(input(page, 'Full name')).toBeFocused();
  await page.keyboard.type('Demba Ba');
  for (const key of ['Tab', 'Tab', 'Space', 'Tab']) await page.keyboard.press(key);
  await page.keyboard.type('1988\n');
  await expect(shown(page, /Demba Ba is registered|Saved on this device: Demba Ba/)).toBeVisible();
  await expect(input(page, 'Full name')).toBeEmpty();

  const kept = { villageId: village.id, cooperativeId: cooperative.id, specialtyId };
  await expectStored(backend, '/students').toMatchObject({
    items: [
      { ...kept, fullName: 'Awa Sow', birthDate: '1994-03-25', birthYearOnly: false, phone: '22246123456' },
      { ...kept, fullName: 'Demba Ba', gender: 'male', birthDate: '1988-07-01', birthYearOnly: true, phone: null },
    ],
  });

  await page.reload();
  await button(page, 'Village').click();
  await expect(page.getByRole('dialog')).toContainText(/Recent.*Djéol.*Other villages.*Lexeiba/);
});

test('leaving a half-filled form asks first, and what is discarded does not come back', async ({ page, backend }) => {
  await openForm(page, backend);
  await input(page, 'Full name').fill('Awa');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'Full name')).toHaveValue('Awa');
  await expect(page).toHaveURL('/students/new');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Add student').click();
  await fillBasics(page);
  await expect(input(page, 'Full name')).toBeEmpty();
});

test('a half-filled form survives the app being killed', async ({ page, context, backend }) => {
  await openForm(page, backend);
  await fillBasics(page);
  await fillPerson(page, 'Awa Sow', 'Female', '250319');
  // A draft is written once typing pauses, and nothing on screen says when.
  await page.waitForTimeout(1500);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/students/new');
  await expect(shown(reopened, 'What you were typing was kept.')).toBeVisible();
  await expect(input(reopened, 'Birth year or date')).toHaveValue('25/03/19');
  await input(reopened, 'Birth year or date').fill('25/03/1994');
  await button(reopened, 'Save').click();
  await expectStored(backend, '/students').toMatchObject({ items: [{ fullName: 'Awa Sow', gender: 'female' }] });
});

test('a pull neither resets an open form nor lets it overwrite the change that it brought', async ({
  page,
  context,
  backend,
}) => {
  const student = await backend.make.student({ fullName: 'Awa Sow' });
  const path = `/students/${student.id}`;
  await signIn(page, backend, 'clerk');
  await expect(shown(page, 'Up to date')).toBeVisible();
  await page.goto(`${path}/edit`);
  await input(page, 'Full name').fill('Awa Demba Sow');
  await bodyOf(backend.admin.put(path, { ...student, phone: '46123456' }));
  await context.setOffline(true);
  await Promise.all([page.waitForResponse(/\/api\/changes/), context.setOffline(false)]);

  await button(page, 'Save').click();
  await expect(page).toHaveURL('/review');
  await expect(shown(page, 'Updated elsewhere – review').first()).toBeVisible();
  await expect(shown(page, /Awa Demba Sow/).first()).toBeVisible();
  await expectStored(backend, path).toMatchObject({ fullName: 'Awa Sow', phone: '46123456' });
});

test('in a tab with no queue, saving again after a lost reply makes one student', async ({
  page,
  context,
  backend,
}) => {
  await openForm(page, backend);
  const secondTab = await context.newPage();
  await secondTab.goto('/students/new');
  await context.route('**/api/writes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await fillPerson(secondTab, 'Awa Sow', 'Female', '1994');
  await fillBasics(secondTab);
  await button(secondTab, 'Save').click();
  await expect(shown(secondTab, 'No connection')).toBeVisible();

  await input(secondTab, 'Phone').fill('46123456');
  await button(secondTab, 'Save').click();
  await expectStored(backend, '/students').toMatchObject({ items: [{ fullName: 'Awa Sow', phone: '46123456' }] });
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a birth date is stored, shown and edited as typed', async ({ page, backend }) => {
      await openForm(page, backend);
      await fillPerson(page, 'Awa Sow', 'Female', '01011990');
      await fillBasics(page);
      await button(page, 'Save').click();
      await expect(shown(page, '1 Jan 1990')).toBeVisible();
      await expectStored(backend, '/students').toMatchObject({ items: [{ birthDate: '1990-01-01' }] });
      await button(page, 'Edit').click();
      await expect(input(page, 'Birth year or date')).toHaveValue('01/01/1990');
    });
  });
}
