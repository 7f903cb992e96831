import { day } from '../dev/records.js';
import { expect, signIn, test } from './support/fixtures.js';

test('a student’s history shows the old and new values, and a course’s opens a session', async ({ page, backend }) => {
  const students = [await backend.make.student({ fullName: 'Awa Ba' }), await backend.make.student()];
  const course = await backend.make.course({ students });
  await backend.make.session(course, day(0), students, ['excused', 'present']);
  const { village } = await backend.make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye']);
  await backend.admin.put(`/students/${students[0].id}`, { ...students[0], villageId: village.id }).expect(200);

  await signIn(page, backend, 'viewer');
  await page.goto(`/history?studentId=${students[0].id}`);
  await expect(page.getByRole('img', { name: 'changed to' }).locator('..')).toHaveText(/Breun.*Guiraye/);
  await expect(page.getByRole('main')).toContainText(/Full name.*Gender.*Specialty/);

  await page.goto(`/history?courseId=${course.id}`);
  await page.getByRole('button', { name: 'See all 2' }).first().click();
  await expect(page.getByText('Excused')).toBeVisible();
});

test('the administrator filters the whole history down to sign-ins', async ({ page, backend }) => {
  await backend.make.student({ fullName: 'Awa Ba' });
  await signIn(page, backend, 'admin');
  await page.goto('/history');
  await expect(page.getByText('Awa Ba').first()).toBeVisible();
  await page.getByRole('button', { name: 'Action' }).click();
  await page.getByRole('dialog').getByText('Signed in').click();
  await expect(page.getByText('Awa Ba')).toHaveCount(0);
  await expect(page).toHaveURL(/action=signIn/);
});
