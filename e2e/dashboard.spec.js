import { apiClient, bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { button, listedNames, pickFrom, select, shown } from './support/controls.js';
import { DESK, expect, signIn, test } from './support/fixtures.js';

const EDIT_CONTROL =
  /^(Add|Edit|Delete|Import|Upload|Replace|Remove|Enroll|Take attendance|Evaluate|Archive|Mark|Save)\b/;

test('acceptance 1: a fresh install shows zeros, the next step and each list’s empty state', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, 'admin');
  for (const tile of [/^0 Students/, /^0 Courses/, /^0 Teachers/]) await expect(button(page, tile)).toBeVisible();
  await expect(button(page, 'Add places')).toBeVisible();

  const emptyStates = {
    Students: 'No students yet – add the first one',
    Courses: /^No courses yet/,
    Teachers: 'No teachers yet',
  };
  for (const [name, text] of Object.entries(emptyStates)) {
    await page.getByRole('tab', { name }).click();
    await expect(shown(page, text)).toBeVisible();
  }
  for (const list of ['regions', 'cooperatives', 'specialties', 'subjects']) {
    await page.goto(`/settings/${list}`);
    await expect(shown(page, /^No \w+ yet/)).toBeVisible();
  }

  await page.goto('/');
  await button(page, 'Add the five training fields').click();
  await expect(shown(page, 'Specialties').locator('..')).toContainText('Done');
  expect(await bodyOf(backend.admin.get('/specialties'))).toMatchObject({ total: 5 });
});

test('a clerk on an empty register is sent to an administrator for the lists', async ({ page, backend }) => {
  await signIn(page, backend, 'clerk');
  await expect(shown(page, 'Ask an administrator to add them.')).toHaveCount(2);
  await expect(button(page, EDIT_CONTROL)).toHaveCount(0);
});

test('a new device asks for no places while the register’s own are still on their way', async ({ page, backend }) => {
  await backend.make.basics();
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  await page.route(/\/api\/(changes|reference)/, (route) => arrival.then(() => route.continue()));
  await signIn(page, backend, 'admin');
  await expect(button(page, /^0 Students/)).toBeVisible();
  await expect(button(page, 'Add places')).toHaveCount(0);
  arrive();
  await expect(button(page, 'Add student')).toBeVisible();
});

test('acceptance 12: a viewer sees no add or edit button, and a crafted write gets 403', async ({ page, backend }) => {
  const { make } = backend;
  const student = await make.student({ fullName: 'Aïssata Diallo' });
  const teacher = await make.teacher({ name: 'Oumar Kane' });
  await make.course({ title: 'Pond basics', students: [student], leadTeacherId: teacher.id });
  const expectReadOnly = async (landmark) => {
    await expect(landmark).toBeVisible();
    await expect(button(page, EDIT_CONTROL)).toHaveCount(0);
  };

  await signIn(page, backend, 'viewer');
  await expectReadOnly(button(page, /^1 Student$/));
  for (const [name, record] of Object.entries({ Students: /^Aïssata/, Courses: /^Pond basics/, Teachers: /^Oumar/ })) {
    await page.getByRole('tab', { name }).click();
    await expectReadOnly(button(page, record));
    await button(page, record).click();
    await expect(button(page, 'Back')).toBeVisible();
    await expectReadOnly(shown(page, record).first());
    await button(page, 'Back').click();
  }
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expectReadOnly(button(page, /^Sign out/));
  for (const form of ['/students/new', `/teachers/${teacher.id}/edit`]) {
    await page.goto(form);
    await expectReadOnly(shown(page, 'Your role does not allow this'));
  }

  await apiClient(backend.url, backend.sessions.viewer.token)
    .post('/students', await make.studentFields())
    .expect(403);
});

test('places cascade, and a bar opens the students that it counts', async ({ page, backend }) => {
  const { make, admin } = backend;
  const { villageId } = await make.basics();
  const { village: far } = await make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye']);
  const { id: cooperativeId } = await bodyOf(admin.post('/cooperatives', { name: 'Bamtaare', villageId }));
  const students = [
    await make.student({ fullName: 'Aïssata Diallo', cooperativeId }),
    await make.student({ gender: 'male', cooperativeId }),
    await make.student(),
    await make.student({ villageId: far.id }),
  ];
  await make.session(await make.course({ students }), day(), students, ['present', 'absent', 'present', 'present']);
  await page.setViewportSize(DESK);
  await signIn(page, backend, 'viewer');
  await expect(button(page, /^4 Students/)).toBeVisible();

  await button(page, 'Place').click();
  await select(page, 'State', 'Trarza');
  await expect(page.getByRole('combobox', { name: 'Department' }).getByRole('option')).toHaveText([
    'All departments',
    'Tékane',
  ]);
  await button(page, 'Done').click();
  await expect(button(page, /^3 Students/)).toBeVisible();
  await pickFrom(page, 'Cooperative', 'Bamtaare');
  await pickFrom(page, 'Gender', 'Female');
  await expect(button(page, /^1 Course .*Not filtered by cooperative or gender/)).toBeVisible();

  await button(page, 'Net mending 1').click();
  await expect(listedNames(page)).toHaveText(['Aïssata Diallo']);
  for (const pill of ['Place: Trarza', 'Cooperative: Bamtaare', 'Specialty: Net mending', 'Gender: Female']) {
    await expect(button(page, pill)).toBeVisible();
  }

  await page.goBack();
  await expect(button(page, /^1 Student$/)).toBeVisible();
  await button(page, 'Clear filters').click();
  await button(page, 'Net mending 4').click();
  await expect(listedNames(page)).toHaveCount(4);
});
