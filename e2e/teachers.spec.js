import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { button, choose, input, listedNames, pickFrom, shown } from './support/controls.js';
import { DESK, expect, expectStored, signIn, test } from './support/fixtures.js';

test('acceptance 10: evaluations of 4 and 5 show as both courses, newest first, and a 4.5 average', async ({
  page,
  backend,
}) => {
  const { id } = await backend.make.teacher();
  const teach = async (fields, evaluation) => {
    const course = await backend.make.course(fields);
    await bodyOf(backend.admin.put(`/courses/${course.id}/evaluations/${id}`, evaluation));
  };
  await teach({ title: 'Pond basics', startDate: day(-30), assistantIds: [id] }, { score: 4, comment: 'Patient' });
  await teach({ title: 'Pond harvest', leadTeacherId: id }, { score: 5, comment: 'Very clear' });
  await signIn(page, backend, 'viewer');
  await page.goto(`/teachers/${id}`);

  const courses = button(page, /^Pond/);
  await expect(courses.first()).toHaveAccessibleName(/^Pond harvest 5 out of 5 .* Lead teacher Very clear$/);
  await expect(courses.last()).toHaveAccessibleName(/^Pond basics 4 out of 5 .* Assistant Patient$/);
  await expect(shown(page, '4.5')).toBeVisible();
});

test('a teacher who has taught is marked inactive in place of deleted, and stays so when edited', async ({
  page,
  backend,
}) => {
  const { id } = await backend.make.teacher();
  await backend.make.course({ leadTeacherId: id });
  await signIn(page, backend, 'clerk');
  await page.goto(`/teachers/${id}`);
  await button(page, /^Mark inactive/).click();
  await expect(shown(page, 'Inactive')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);

  await button(page, 'Edit').click();
  await input(page, 'Phone').fill('46123456');
  await button(page, 'Save').click();
  await expectStored(backend, `/teachers/${id}`).toMatchObject({ phone: '46123456', active: false });

  await button(page, /^Reactivate/).click();
  await expectStored(backend, `/teachers/${id}`).toMatchObject({ phone: '46123456', active: true });
});

test('a teacher is added, found by each of the four filters, and deleted', async ({ page, backend }) => {
  await backend.make.specialty('Smoking');
  await backend.make.teacher({ name: 'Oumar Kane', qualifications: ['Skipper'] });
  await page.setViewportSize(DESK);
  await signIn(page, backend, 'clerk');
  await button(page, 'Teachers').click();
  await button(page, 'Add teacher').click();
  await input(page, 'Full name').fill('Awa Sow');
  await choose(page, 'Female');
  await choose(page, 'Assistant');
  await button(page, 'Specialties').click();
  await page.getByRole('checkbox', { name: 'Smoking' }).click();
  await button(page, 'Done').click();
  await input(page, 'Qualifications').fill('Food hygiene\n\nFirst aid');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Awa Sow' })).toBeVisible();
  await button(page, 'Back').click();

  const filters = { Specialty: 'Smoking', Gender: 'Female', Role: 'Assistant', Qualification: 'First aid' };
  for (const [pill, option] of Object.entries(filters)) {
    await expect(listedNames(page)).toHaveCount(2);
    await pickFrom(page, pill, option);
    await expect(listedNames(page)).toHaveText(['Awa Sow']);
    await button(page, `Remove ${option}`).click();
  }

  await shown(page, 'Awa Sow').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(listedNames(page)).toHaveText(['Oumar Kane']);
});

test('an edit of a teacher who changed meanwhile is shown for review, and loses neither change', async ({
  page,
  backend,
}) => {
  const teacher = await backend.make.teacher({ name: 'Oumar Kane' });
  const path = `/teachers/${teacher.id}`;
  await signIn(page, backend, 'clerk');
  await page.getByText('Up to date').waitFor();
  await page.goto(`${path}/edit`);
  await input(page, 'Full name').fill('Oumar Demba Kane');
  await page.context().setOffline(true);
  await bodyOf(backend.admin.put(path, { ...teacher, phone: '46123456' }));

  await button(page, 'Save').click();
  await expect(page).toHaveURL(path);
  await page.context().setOffline(false);
  await button(page, '1 needs review').click();
  await expect(page.getByRole('cell', { name: 'Oumar Kane' })).toBeVisible();
  await expectStored(backend, path).toMatchObject({ name: 'Oumar Kane' });
  await button(page, 'Apply mine').click();
  await expectStored(backend, path).toMatchObject({ name: 'Oumar Demba Kane', phone: '46123456' });
});
