import { translator } from '../common/locales/index.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { shown } from './support/controls.js';
import { expect, expectStored, PHONE, signIn, test } from './support/fixtures.js';
import { getReadyForField } from './support/offline.js';
import { BY_POINTER, personAt } from './support/person.js';

const t = translator('en');

test.use({ viewport: PHONE });

const limit = ({ admin, sessions }, role, limits) =>
  bodyOf(admin.put(`/users/${sessions[role].user.id}`, { ...sessions[role].user, ...limits }));

test('Add user asks where they work', async ({ page, backend }) => {
  const { department } = await backend.make.place(['Gorgol', 'Kaédi', 'Djéol', 'Belinabé']);
  const me = personAt(page, t, BY_POINTER);
  await signIn(page, backend, 'admin');
  await page.goto('/settings/users/new');
  await me.write('field.name', 'Ministry');
  await me.write('field.email', 'ministry@example.org');
  await me.choose(new RegExp(`^${t('role.viewer')}`));
  await page.getByRole('checkbox', { name: t('field.figuresOnly') }).click();
  await me.press('actions.save');
  await me.sees('errors.workplace_required');
  await me.choose('access.somePlaces');
  await me.select('level.state', 'Gorgol');
  await me.select('level.department', 'Kaédi');
  await me.confirm('actions.add');
  await me.sees('access.whereHint');
  await me.press('actions.save');
  await me.sees('users.added');
  await expectStored(backend, '/users?search=Ministry').toMatchObject({
    items: [{ regionIds: [department.id], figuresOnly: true }],
  });
});

test('a limited clerk enrolls someone from elsewhere, and settles a clash with an unseen ID', async ({
  page,
  backend,
}) => {
  const { make } = backend;
  const away = { villageId: (await make.place(['Gorgol', 'Kaédi', 'Djéol', 'Belinabé'])).village.id };
  const visitor = await make.student({ ...away, fullName: 'Oumar Kane', nationalId: '1111111111' });
  await make.student({ ...away, fullName: 'Awa Sy', nationalId: '2222222222' });
  await make.course({ ...away, students: [visitor] });
  const course = await make.course();
  await limit(backend, 'clerk', { regionIds: [course.stateId] });
  const me = personAt(page, t, BY_POINTER);
  await getReadyForField(page, backend);

  await page.goto('/courses/new');
  await me.press(new RegExp(`^${t('field.village')}`));
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Breun/]);

  await page.goto(`/courses/${course.id}/enroll`);
  await me.press('access.lookup.title');
  await me.write('field.nationalId', '1111111111');
  await me.press('actions.search');
  await expect(shown(page, 'Oumar Kane')).toHaveCount(1);
  await me.confirm('access.lookup.enroll');
  await expectStored(backend, `/courses/${course.id}`).toMatchObject({ enrolledCount: 1 });
  await page.goto(`/students/${visitor.id}`);
  await expect(page.getByText(t('access.heldElsewhere'))).toBeVisible();

  await page.context().setOffline(true);
  await page.goto('/students/new');
  await me.write('field.fullName', 'Awa Sy');
  await me.choose('gender.female');
  await me.write('students.birth', '1990');
  await me.write(new RegExp(`^${t('field.nationalId')}`), '2222222222');
  await me.press(new RegExp(`^${t('field.village')}`));
  await page.getByPlaceholder(t('places.searchVillages')).fill('Breun');
  await me.choose(/Breun/);
  await me.select('field.mainSpecialty', 'Net mending');
  await me.press('actions.save');
  await page.waitForURL(/students\/[\da-f-]{36}$/);
  await page.context().setOffline(false);
  await page.goto('/review');
  await me.press('review.lookUpHolder');
  await expect(page.getByText(/Awa Sy.*Gorgol/)).toBeVisible();
  await me.confirm('review.sameRecord');
  await me.sees('review.empty');
  await expectStored(backend, '/students').toMatchObject({ total: 2 });
});

test('a viewer who becomes figures-only loses the copy and every name', async ({ page, backend }) => {
  const student = await backend.make.student({ fullName: 'Awa Sy' });
  const course = await backend.make.course({ students: [student] });
  await backend.make.session(course, day(-1), [student], ['present']);
  const me = personAt(page, t, BY_POINTER);
  await getReadyForField(page, backend, 'viewer');
  await limit(backend, 'viewer', { figuresOnly: true, regionIds: [course.stateId] });

  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveCount(3);
  await expect(page.getByText(t('access.figuresOf', { places: 'Trarza' }).split(':')[0])).toBeVisible();
  await page.goto(`/courses/${course.id}`);
  await me.sees('downloads.report');
  await expect(page.getByText('Awa Sy')).toHaveCount(0);
  await page.goto(`/students/${student.id}`);
  await me.sees('errors.forbidden');
});
