import { formatter } from '../common/locales/format.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { button } from './support/controls.js';
import { markOf, openCourse } from './support/coursePages.js';
import { expect, test } from './support/fixtures.js';
import { typedDay } from './support/forms.js';

const format = formatter('en');

const storedMarks = async (backend, course, sessionDate = day()) => {
  const { items } = await bodyOf(backend.admin.get(`/courses/${course.id}/attendance`, { sessionDate }));
  return Object.fromEntries(items.map(({ studentId, status, marked }) => [studentId, marked ? status : 'unmarked']));
};

const openRollCall = async (page, backend, size, fields) => {
  const students = await backend.make.students(size);
  const course = await backend.make.course({ students, ...fields });
  await openCourse(page, backend, 'clerk', course);
  await button(page, 'Take attendance').click();
  return { course, students };
};

const saveRollCall = async (page) => {
  await button(page, 'Save').click();
  await expect(button(page, 'Take attendance')).toBeVisible();
};

const chooseDate = async (page, date) => {
  await button(page, /^Session date/).click();
  await page.getByRole('radio', { name: format.weekdayDate(date) }).click();
};

const registerWalkIn = async (page, fullName) => {
  await button(page, 'Walk-in').click();
  await page.getByRole('searchbox').fill(fullName);
  await button(page, 'Register a new person').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Birth year or date').fill('1990');
  await button(page, 'Register and mark present').click();
};

test('acceptance 5: three present and one absent give the course a 75.0% rate', async ({ page, backend }) => {
  const { course, students } = await openRollCall(page, backend, 4);
  await expect(markOf(page, students[3], 'Absent')).toBeChecked();
  for (const student of students.slice(0, 3)) await markOf(page, student, 'Present').click();
  await saveRollCall(page);

  await expect(page.getByTestId('course-figures')).toContainText('75.0%');
  expect((await storedMarks(backend, course))[students[3].id]).toBe('unmarked');

  await button(page, 'Take attendance').click();
  await expect(markOf(page, students[0], 'Present')).toBeChecked();
  await saveRollCall(page);
  await expect(page.getByText('Nothing was changed')).toBeVisible();
});

test('a session of 40 with 3 absent takes six taps from the course', async ({ page, backend }) => {
  const { course, students } = await openRollCall(page, backend, 40);
  const absent = students.sort((first, second) => first.fullName.localeCompare(second.fullName)).slice(1, 4);
  await button(page, 'All present').click();
  for (const student of absent) await markOf(page, student, 'Absent').click();
  await saveRollCall(page);

  const expected = students.map((student) => [student.id, absent.includes(student) ? 'absent' : 'present']);
  expect(await storedMarks(backend, course)).toEqual(Object.fromEntries(expected));
});

test('unsaved marks stay with their date, or move to the right one', async ({ page, backend }) => {
  const { course, students } = await openRollCall(page, backend, 1);
  await markOf(page, students[0], 'Excused').click();
  await chooseDate(page, day(-1));
  await button(page, /^Keep them/).click();
  await expect(markOf(page, students[0], 'Absent')).toBeChecked();
  await button(page, 'View').click();
  await expect(markOf(page, students[0], 'Excused')).toBeChecked();

  await chooseDate(page, day(-2));
  await button(page, /^Move them/).click();
  await saveRollCall(page);
  expect(await storedMarks(backend, course, day(-2))).toEqual({ [students[0].id]: 'excused' });
  expect(await storedMarks(backend, course)).toEqual({});
});

test('a date in the future or outside the course is refused, and so is a blank roll call unless meant', async ({
  page,
  backend,
}) => {
  const { course } = await openRollCall(page, backend, 1, { startDate: day(-20) });
  await button(page, 'Save').click();
  await expect(page.getByText('Save everyone as absent?')).toBeVisible();
  await button(page, 'Cancel').click();
  expect(await storedMarks(backend, course)).toEqual({});

  await button(page, /^Session date/).click();
  const typeDay = (offset) => page.getByLabel('Another date').fill(typedDay(offset));
  await typeDay(1);
  await expect(page.getByText('Attendance cannot be taken for a future date')).toBeVisible();
  await typeDay(-21);
  await expect(page.getByText('The date must be within the course’s dates')).toBeVisible();
  await typeDay(-20);
  await expect(button(page, `Session date: ${format.date(day(-20))}`)).toBeVisible();
});

test('a half-filled roll call survives the app being killed, and goes once discarded', async ({
  page,
  backend,
  context,
}) => {
  const { course, students } = await openRollCall(page, backend, 2);
  await markOf(page, students[0], 'Excused').click();
  // A draft is written once the taps pause, and nothing on screen says when.
  await page.waitForTimeout(1500);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`/courses/${course.id}`);
  await button(reopened, 'View').click();
  await expect(markOf(reopened, students[0], 'Excused')).toBeChecked();

  await button(reopened, 'Back').click();
  await button(reopened, 'Discard').click();
  await expect(button(reopened, 'Take attendance')).toBeVisible();
  await expect(reopened.getByText('isn’t saved yet')).toBeHidden();
});

test('walk-ins are found or registered, enrolled and marked present, offline and on an empty roll', async ({
  page,
  backend,
  context,
}) => {
  const known = await backend.make.student({ fullName: 'Aïssata Diallo' });
  const { course } = await openRollCall(page, backend, 0);
  await context.setOffline(true);

  await registerWalkIn(page, 'Coumba Sy');
  await expect(markOf(page, { fullName: 'Coumba Sy' }, 'Present')).toBeChecked();
  await button(page, 'Walk-in').click();
  await page.getByRole('searchbox').fill('aissata');
  await button(page, /^Aïssata Diallo/).click();
  await expect(markOf(page, known, 'Present')).toBeChecked();
  await saveRollCall(page);
  await expect(page.getByTestId('course-figures')).toContainText('100.0%');

  await context.setOffline(false);
  await expect.poll(async () => Object.values(await storedMarks(backend, course))).toEqual(['present', 'present']);
  const { items } = await bodyOf(backend.admin.get('/students', { search: 'Coumba' }));
  expect(items).toMatchObject([{ villageId: course.villageId, specialtyId: course.specialtyId }]);
});

test('a walk-in who finds the course full is still registered, once', async ({ page, backend }) => {
  await openRollCall(page, backend, 1, { capacity: 1 });
  await registerWalkIn(page, 'Coumba Sy');
  await expect(button(page, /^Coumba Sy/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Course full');
  const { items } = await bodyOf(backend.admin.get('/students', { search: 'Coumba' }));
  expect(items).toMatchObject([{ courseCount: 0 }]);
});

test('a mark made elsewhere wins, the other rows are saved, and mine waits for review', async ({ page, backend }) => {
  const { course, students } = await openRollCall(page, backend, 2);
  const [first, second] = students.map(({ id }) => id);
  await button(page, 'All present').click();
  await backend.make.session(course, day(), [students[0]], ['excused']);
  // Longer than a form waits, so the verdict comes after it has closed.
  await page.route('**/api/writes', (route) => setTimeout(() => route.continue(), 2000));
  await button(page, 'Save').click();

  await expect(page.getByText('Updated elsewhere – review')).toBeVisible();
  await expect.poll(() => storedMarks(backend, course)).toEqual({ [first]: 'excused', [second]: 'present' });
  await page.goto('/review');
  await expect(page.getByText(students[0].fullName).first()).toBeVisible();
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in a browser at ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a session keeps its date, whether it is today or chosen', async ({ page, backend }) => {
      const { course, students } = await openRollCall(page, backend, 1);
      await button(page, 'All present').click();
      await saveRollCall(page);
      await button(page, 'Take attendance').click();
      await chooseDate(page, day(-3));
      await button(page, 'All present').click();
      await saveRollCall(page);

      for (const date of [day(), day(-3)]) {
        await expect(page.getByText(format.weekdayDate(date), { exact: true })).toBeVisible();
        expect(await storedMarks(backend, course, date)).toEqual({ [students[0].id]: 'present' });
      }
    });
  });
}
