import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { button } from './support/controls.js';
import { openCourse } from './support/coursePages.js';
import { DESK, expect, signIn, test } from './support/fixtures.js';

const storedCourse = (backend, { id }) => bodyOf(backend.admin.get(`/courses/${id}`));

const agree = async (page, wording, answer) => {
  await expect(page.getByRole('dialog')).toContainText(wording);
  await button(page.getByRole('dialog'), answer).click();
};

test('acceptance 4: a third student finds a course of two full', async ({ page, backend }) => {
  const students = await backend.make.students(3);
  const course = await backend.make.course({ capacity: 2 });
  const tickBox = ({ fullName }) => page.getByRole('checkbox', { name: fullName });
  await openCourse(page, backend, 'clerk', course);
  await button(page, 'Enroll students').click();
  await expect(page.getByText('2 seats left')).toBeVisible();
  await tickBox(students[0]).click();
  await page.getByRole('searchbox').fill(students[1].fullName);
  await expect(tickBox(students[0])).toBeHidden();
  await tickBox(students[1]).click();
  await button(page, 'Enroll 2 students').click();
  await expect(page.getByTestId('course-figures')).toContainText('2 / 2');

  await button(page, 'Enroll students').click();
  await expect(page.getByText('Course full')).toBeVisible();
  await tickBox(students[2]).click();
  await expect(tickBox(students[2])).not.toBeChecked();
  expect((await storedCourse(backend, course)).enrolledCount).toBe(2);
});

test('acceptance 6: an archived course changes tab and is read-only until unarchived', async ({ page, backend }) => {
  const students = await backend.make.students(1);
  const course = await backend.make.course({ students, endDate: day(-1) });
  await backend.make.session(course, day(-2), students, ['present']);
  await openCourse(page, backend, 'admin', course);
  await expect(button(page, 'Take attendance')).toBeVisible();
  await button(page, 'Archive').click();
  await page.getByLabel('How many sessions were held?').fill('1');
  await button(page, 'Continue').click();
  await agree(page, 'read-only', 'Archive');
  await expect(button(page, 'Unarchive')).toBeVisible();
  await expect(button(page, /Take attendance|Enroll|Un-enroll|Edit|Delete/)).toHaveCount(0);

  await page.goto('/courses');
  await expect(page.getByText('No courses yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Archived' }).click();
  await page.getByText(course.title).click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await button(page, /1 present/).click();
  await expect(page.getByText('Present', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio').or(button(page, 'Save'))).toHaveCount(0);

  await button(page, 'Back').click();
  await button(page, 'Unarchive').click();
  await expect(button(page, 'Take attendance')).toBeVisible();
});

test('a new course keeps its subjects through a change of specialty', async ({ page, backend }) => {
  const { specialtyId } = await backend.make.basics();
  const subject = await bodyOf(backend.admin.post('/subjects', { name: 'Knots', specialtyId }));
  const other = await backend.make.specialty('Fish farming');
  await signIn(page, backend, 'clerk');
  await page.goto('/courses/new');
  await page.getByLabel('Title').fill('Tilapia pond basics');
  await page.getByLabel('Specialty').selectOption('Net mending');
  await button(page, 'Subjects').click();
  await page.getByRole('checkbox', { name: 'Knots' }).click();
  await button(page, 'Done').click();
  await page.getByLabel('Specialty').selectOption('Fish farming');
  await expect(page.getByText('Kept from another specialty: Knots')).toBeVisible();
  await button(page, 'Village').click();
  await page.getByRole('radio', { name: 'Breun' }).click();
  await page.getByLabel('Capacity').fill('501');
  await page.getByLabel('Start date').fill('10/03/2091');
  await page.getByLabel('End date').fill('09/03/2091');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/from 1 to 500/, /cannot be before/]);

  await page.getByLabel('Capacity').fill('٣٠');
  await page.getByLabel('Start date').fill('01/03/2091');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Attendance can be taken from 1 Mar 2091.')).toBeVisible();
  await expect(button(page, /^Archive/)).toHaveCount(0);
  const { items } = await bodyOf(backend.admin.get('/courses'));
  expect(items).toMatchObject([{ specialtyId: other.id, subjectIds: [subject.id], capacity: 30 }]);
});

test('an edit that meets another keeps both, and an inactive teacher stays on the course', async ({
  page,
  backend,
}) => {
  const lead = await backend.make.teacher({ name: 'Oumar Kane' });
  await backend.make.teacher({ active: false });
  const course = await backend.make.course({ leadTeacherId: lead.id });
  await bodyOf(backend.admin.put(`/teachers/${lead.id}`, { ...lead, active: false }));
  await openCourse(page, backend, 'clerk', course);
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Lead teacher').getByRole('option')).toHaveText([
    'Not chosen yet',
    'Oumar Kane (inactive)',
  ]);
  await page.getByLabel('Title').fill('Smoking and drying');
  await bodyOf(backend.admin.put(`/courses/${course.id}`, { ...course, title: 'Salting', capacity: 12 }));
  await button(page, 'Save').click();

  // A quick verdict opens Needs review, and a slow one shows in the banner.
  const theirs = page.getByRole('cell', { name: 'Salting' });
  await theirs.or(button(page, '1 needs review')).first().click();
  await expect(theirs).toBeVisible();
  await button(page, 'Apply mine').click();
  await expect
    .poll(() => storedCourse(backend, course))
    .toMatchObject({
      title: 'Smoking and drying',
      capacity: 12,
      leadTeacherId: lead.id,
    });
});

test('a teacher is evaluated offline, and the evaluation can be deleted', async ({ page, backend, context }) => {
  const [lead, assistant] = [await backend.make.teacher(), await backend.make.teacher()];
  const course = await backend.make.course({ leadTeacherId: lead.id, assistantIds: [assistant.id] });
  const evaluations = async () => (await storedCourse(backend, course)).staff.map(({ evaluation }) => evaluation);
  await openCourse(page, backend, 'clerk', course);
  await button(page, 'Evaluate').click();
  await context.setOffline(true);
  await page.getByLabel(`Comment · ${lead.name}`).fill('Clear and patient');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a score from 1 to 5')).toHaveCount(1);
  await page.getByLabel(`Score · ${lead.name}`).getByRole('radio', { name: '4' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: '4 out of 5' })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(evaluations).toMatchObject([{ score: 4, comment: 'Clear and patient' }, null]);
  await button(page, `Delete the evaluation of ${lead.name}`).click();
  await agree(page, 'no longer count in the average', 'Delete');
  await expect.poll(evaluations).toEqual([null, null]);
});

test('un-enrolling, deleting a session and deleting the course each name what goes', async ({ page, backend }) => {
  const students = await backend.make.students(4);
  const course = await backend.make.course({ students });
  for (const date of [day(-1), day()]) await backend.make.session(course, date, students, Array(4).fill('present'));
  await openCourse(page, backend, 'clerk', course);

  await button(page, `Un-enroll ${students[0].fullName}`).click();
  await agree(page, '2 attendance marks', 'Un-enroll');
  await expect(page.getByTestId('course-figures')).toContainText('3 / 50');
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await button(page, /^Delete the session/)
    .first()
    .click();
  await agree(page, '3 attendance marks', 'Delete');
  await expect(button(page, /^Delete the session/)).toHaveCount(1);
  await button(page, 'Delete course').click();
  await agree(page, /3 enrollments\s+• The attendance of 1 session/, 'Delete');
  await expect(page.getByText('No courses yet')).toBeVisible();
});

test('a viewer reads a course and its reports, and finds no way to change it', async ({ page, backend }) => {
  const course = await backend.make.course({
    students: await backend.make.students(1),
    leadTeacherId: (await backend.make.teacher()).id,
  });
  await openCourse(page, backend, 'viewer', course);
  await expect(button(page, 'Download PDF report')).toBeVisible();
  await expect(button(page, /^Student \d/)).toBeVisible();
  await expect(button(page, /Take attendance|nroll|Edit|Delete|Evaluate|Archive|all documents/)).toHaveCount(0);
  await page.goto(`/courses/${course.id}/edit`);
  await expect(page.getByText('Your role does not allow this')).toBeVisible();
});

test('the table keeps its search and order through a reload', async ({ page, backend }) => {
  for (const title of ['Pêche au filet', 'Pêche responsable', 'Fumage']) await backend.make.course({ title });
  await page.setViewportSize(DESK);
  await signIn(page, backend, 'viewer');
  await page.goto('/courses');
  await page.getByRole('searchbox').fill('peche');
  await expect(page).toHaveURL(/sealedSearch=/);
  await button(page, 'Title').click();
  await button(page, 'Title').click();
  await expect(page).toHaveURL(/order=desc/);
  await page.reload();
  await expect(page.getByRole('rowgroup').getByRole('row')).toHaveText([/^Pêche responsable/, /^Pêche au filet/]);
});
