import { translator } from '../common/locales/index.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { expect, expectStored, PHONE, signIn, test } from './support/fixtures.js';
import { getReadyForField } from './support/offline.js';
import { BY_POINTER, personAt } from './support/person.js';

const t = translator('en');

test.use({ viewport: PHONE });

test('a village and its cooperative are proposed with no signal, then merged and confirmed', async ({
  page,
  backend,
}) => {
  const { villageId } = await backend.make.basics();
  const me = personAt(page, t, BY_POINTER);
  await getReadyForField(page, backend, 'admin');
  await page.context().setOffline(true);

  await page.goto('/students/new');
  await me.write('field.fullName', 'Awa Sy');
  await me.choose('gender.female');
  await me.write('students.birth', '1990');
  await me.press(/^Village/);
  await page.getByPlaceholder(t('places.searchVillages')).fill('Breune');
  await me.press('proposals.add.regions');
  await expect(page.getByRole('radio', { name: /^Breun\b/ })).toBeVisible();
  await me.press('actions.save');
  await me.sees('errors.required');
  await me.select('level.state', 'Trarza');
  await me.select('level.department', 'Tékane');
  await me.select('level.municipality', 'Lexeiba');
  await me.confirm('actions.save');
  await me.press(/^Cooperative/);
  await me.press('proposals.add.cooperatives');
  await me.write('field.name', 'Bokk Jom');
  await me.confirm('actions.save');
  await me.select('field.mainSpecialty', 'Net mending');
  await me.press('actions.save');
  await page.waitForURL(/students\/[\da-f-]{36}$/);

  await page.goto('/settings');
  await me.press('proposals.open');
  await me.sees('forms.needsConnection');
  await page.context().setOffline(false);
  await expectStored(backend, '/students').toMatchObject({ total: 1 });
  await me.press('proposals.confirm');
  await expect(page.getByRole('heading', { name: 'Bokk Jom' })).toBeHidden();
  await me.press('proposals.merge');
  await me.choose(/^Breun\b/);
  await me.confirm('proposals.merge');
  await me.sees('proposals.empty');
  await expectStored(backend, '/students').toMatchObject({ items: [{ villageId }] });
  await expectStored(backend, '/cooperatives').toMatchObject({ items: [{ villageId, proposed: false }] });
});

test('one roll of five days earns no certificate: Issue first asks how many sessions were held', async ({
  page,
  backend,
}) => {
  const students = await backend.make.students(2);
  const course = await backend.make.course({ students, endDate: day(-1) });
  await backend.make.session(course, day(-5), students, ['present', 'present']);
  const me = personAt(page, t, BY_POINTER);
  await signIn(page, backend, 'clerk');

  await page.goto(`/courses/${course.id}/results`);
  await me.sees('results.rollsMayBeMissing');
  await me.press('certificates.issue');
  await me.write('results.sessionsHeld', '5');
  await me.confirm('actions.continue');
  await me.sees('results.rollsMissing');
  await expect(page.getByRole('button', { name: t('certificates.issue') })).toBeHidden();
  await expectStored(backend, `/courses/${course.id}`).toMatchObject({ plannedSessions: 5 });
  expect(await bodyOf(backend.admin.get(`/courses/${course.id}/certificates`))).toMatchObject({ total: 0 });
});
