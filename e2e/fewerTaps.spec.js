import { translator } from '../common/locales/index.js';
import { birthYearAt } from '../common/rules/students.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { button, input } from './support/controls.js';
import { openCourse } from './support/coursePages.js';
import { DESK, expect, expectStored, PHONE, signIn, test } from './support/fixtures.js';
import { typedDay } from './support/forms.js';
import { faultsOf } from './support/inspection.js';
import { countingHands, personAt } from './support/person.js';

const t = translator('en');

test('a session is started in six taps, filled from a search and a student’s page, and run again', async ({
  page,
  backend,
}) => {
  const { make } = backend;
  const [teacher, student] = [await make.teacher({ name: 'Khadija Sow' }), await make.student()];
  const { village } = await make.place(['Gorgol', 'Kaédi', 'Djéol', 'Gani']);
  await make.course({ title: 'Running' });
  await make.course({ title: 'Over', endDate: day(-1) });
  await make.course({ title: 'To come', startDate: day(1) });
  const hands = countingHands();
  const me = personAt(page, t, hands);
  await page.setViewportSize(PHONE);
  await signIn(page, backend, 'clerk');
  await expect(button(page, /^(Running|Over|To come)/)).toHaveText([/Running/]);

  const toRoll = await hands.tapsFor(async () => {
    await me.press('today.start');
    for (const answer of [/^Gani/, /^Net mending/, 'courseKind.training', /^Khadija/]) await me.choose(answer);
    await me.press('today.confirm');
  });
  await me.press('courses.enroll.action');
  await page.getByRole('searchbox').fill('Coumba Sy');
  await me.press('attendance.walkIn.register');
  await me.choose('gender.female');
  await me.write('students.birth', '32');
  await expect(page.getByText(`32 years old: saved as born in ${birthYearAt(32, day())}`)).toBeVisible();
  await me.confirm('actions.save');
  await me.press('courses.enroll.confirm', { count: 1 });
  await expect(page.getByRole('radiogroup', { name: 'Coumba Sy' })).toBeVisible();

  await me.goTo('dashboard');
  await expect(button(page, /Roll not taken yet/)).toHaveText([/Gani/, /Running/]);
  const toVillage = await hands.tapsFor(async () => {
    await me.press('field.place');
    await hands.write(page.getByRole('searchbox'), 'gan');
    await me.choose(/^Gani/);
  });
  await expect(page).toHaveURL(new RegExp(`regionId=${village.id}`));
  expect({ toRoll, toVillage }).toEqual({ toRoll: 6, toVillage: 3 });

  await page.goto(`/students/${student.id}`);
  await me.press('students.enroll');
  await me.choose(/^Net mending.*29 seats left/);
  await button(page, 'Enroll').click();
  await me.press(/Net mending/);
  await me.press('runAgain.title');
  await me.press('field.village');
  await me.choose(/^Breun/);
  await me.write('field.startDate', typedDay(7));
  await expect(input(page, 'End date')).toHaveValue(typedDay(7));
  await me.confirm('actions.save');
  const alike = { kind: 'training', capacity: 30, leadTeacherId: teacher.id };
  await expectStored(backend, '/courses?search=mending').toMatchObject({
    items: [
      { ...alike, villageId: student.villageId, startDate: day(7), endDate: day(7), enrolledCount: 0 },
      { ...alike, villageId: village.id, startDate: day(), endDate: day(), enrolledCount: 2 },
    ],
  });
});

test('a paper register is keyed into the grid, and a day left empty is no session', async ({ page, backend }) => {
  const students = [];
  for (const fullName of ['Awa Ba', 'Binta Sy', 'Coumba Sow']) students.push(await backend.make.student({ fullName }));
  const course = await backend.make.course({ students, startDate: day(-4) });
  await backend.make.session(course, day(-4), students, ['present', 'present', 'present']);
  await page.setViewportSize(DESK);
  await openCourse(page, backend, 'clerk', course);
  await button(page, 'Attendance grid').click();
  await expect(button(page, /^Awa Ba/).nth(1)).toBeFocused();

  await page.keyboard.type('1a3');
  for (const key of ['Enter', '1', '1', 'Enter', 'Backspace', 'ArrowUp', 'Delete', 'ArrowRight', '2'])
    await page.keyboard.press(key);
  await button(page, 'All others present').click();
  expect(await faultsOf(page)).toEqual([]);
  await button(page, 'Save').click();

  await expect(button(page, 'Take attendance')).toBeVisible();
  await expectStored(backend, `/courses/${course.id}/sessions`).toMatchObject({
    items: [
      { sessionDate: day(-1), present: 2, absent: 1, excused: 0 },
      { sessionDate: day(-3), present: 1, absent: 1, excused: 1 },
      { sessionDate: day(-4), present: 3, absent: 0, excused: 0 },
    ],
  });
});

test('with no signal, unarchiving and a certificate’s actions say so before the tap', async ({ page, backend }) => {
  const { admin, make } = backend;
  const students = await make.students(1);
  const course = await make.course({ students, startDate: day(-1), endDate: day(-1) });
  await make.session(course, day(-1), students, ['present']);
  for (const step of ['certificates', 'archive']) await bodyOf(admin.post(`/courses/${course.id}/${step}`));
  await openCourse(page, backend, 'admin', course);
  await expect(button(page, 'Unarchive')).toBeEnabled();
  await page.context().setOffline(true);

  await expect(button(page, /^Unarchive.*needs a connection/)).toBeDisabled();
  await button(page, new RegExp(`^${students[0].fullName}`)).click();
  await button(page, /Valid/).click();
  await expect(page.getByRole('dialog')).toContainText(t('forms.needsConnection'));
  await expect(button(page, 'Revoke')).toBeDisabled();
});
