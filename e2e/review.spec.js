import { bodyOf } from '../dev/apiClient.js';
import { backUp } from '../dev/backUp.js';
import { day } from '../dev/records.js';
import { attachDocument } from '../dev/sampleFiles.js';
import { button, input, press, shown } from './support/controls.js';
import { markOf } from './support/coursePages.js';
import { expect, expectStored, submitLogin, test } from './support/fixtures.js';
import { fillPerson, typedDay } from './support/forms.js';
import { bannerOf, getReadyForField, rename, unlock } from './support/offline.js';

const amend = async ({ admin }, path, change) =>
  bodyOf(admin.put(path, { ...(await bodyOf(admin.get(path))), ...change }));

const mark = async (page, course, marks) => {
  await page.goto(`/courses/${course.id}/attendance`);
  for (const [student, word] of marks) await markOf(page, student, word).click();
  await press(page, 'Save');
  await page.waitForURL(`/courses/${course.id}*`);
};

const expectMarks = ({ admin }, course, sessionDate = day()) =>
  expect.poll(async () => {
    const { items } = await bodyOf(admin.get(`/courses/${course.id}/attendance`, { sessionDate }));
    return Object.fromEntries(items.filter(({ marked }) => marked).map((row) => [row.studentId, row.status]));
  });

const openReview = async (page, banner = '1 needs review') => {
  await page.context().setOffline(false);
  await expect(bannerOf(page)).toContainText(banner);
  await expect(bannerOf(page)).not.toContainText('to send');
  await bannerOf(page).click();
};

const expectAllSettled = (page) => expect(shown(page, 'Nothing to review')).toBeVisible();

test('applying or editing mine keeps a colleague’s other fields, even from a form that was open through their sync', async ({
  page,
  context,
  backend,
}) => {
  const [awa, binta, coumba] = await backend.make.students(3);
  await getReadyForField(page, backend);
  await page.goto(`/students/${awa.id}/edit`);
  await input(page, 'Full name').fill('Awa Mine');
  await amend(backend, `/students/${awa.id}`, { phone: '22222222', nationalId: '71' });
  const pulled = page.waitForResponse(/changes/);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await pulled;
  await press(page, 'Save');
  await expect(page.getByRole('cell')).toHaveText(['Awa Mine', awa.fullName]);
  await press(page, 'Apply mine');
  await expectStored(backend, `/students/${awa.id}`).toMatchObject({
    fullName: 'Awa Mine',
    phone: '22222222',
    nationalId: '71',
  });

  await context.setOffline(true);
  await rename(page, backend, binta, 'Binta Mine');
  await page.goto(`/students/${coumba.id}/edit`);
  await input(page, 'National ID').fill('72');
  await press(page, 'Save');
  await expect(bannerOf(page)).toContainText('2 changes to send');
  await amend(backend, `/students/${binta.id}`, { phone: '33333333', nationalId: '72' });
  await openReview(page, '2 need review');

  const second = await context.newPage();
  await second.goto('/review');
  await expect(second.getByText('2 changes wait on this device')).toBeVisible();
  await second.close();

  await press(page, 'Edit');
  await input(page, 'Full name').fill('Binta Edited');
  await press(page, 'Save');
  await expectStored(backend, `/students/${binta.id}`).toMatchObject({
    fullName: 'Binta Edited',
    phone: '33333333',
    nationalId: '72',
  });

  await expect(button(page, 'Fix and send')).toBeVisible();
  await expect(page.getByText(/same person/)).toHaveCount(0);
  await press(page, 'Fix and send');
  await page.getByRole('button', { name: /Binta Edited/ }).click();
  await expect(shown(page, '33333333')).toBeVisible();
  await expect(button(page, 'Open the record')).toHaveCount(0);
  await press(page, 'Close');
  await input(page, 'National ID').fill('73');
  await press(page, 'Save');
  await expectAllSettled(page);
  await expectStored(backend, `/students/${coumba.id}`).toMatchObject({ nationalId: '73' });
});

test('after a restore, sending again ends on the newest values', async ({ page, context, backend }) => {
  const awa = await backend.make.student();
  const course = await backend.make.course({ students: [awa] });
  const change = async (fullName, word) => {
    await rename(page, backend, awa, fullName);
    await mark(page, course, [[{ fullName }, word]]);
  };
  await getReadyForField(page, backend);
  const restore = await backUp(backend);
  await change('Awa First', 'Present');
  await change('Awa Middle', 'Absent');
  await expectMarks(backend, course).toEqual({ [awa.id]: 'absent' });
  await context.setOffline(true);
  await change('Awa Newest', 'Excused');

  await restore();
  await context.setOffline(false);
  await submitLogin(page, 'clerk');
  await expect(bannerOf(page)).toContainText('review');
  await bannerOf(page).click();
  await press(page, 'Send again');
  await expectAllSettled(page);
  const stored = () => backend.site.db.selectFrom('students').selectAll().executeTakeFirst();
  await expect.poll(stored).toMatchObject({ fullName: 'Awa Newest', absentCount: 0, excusedCount: 1 });
});

test('a walk-in whom a colleague has also registered is the same person, and her enrollment and mark follow', async ({
  page,
  context,
  backend,
}) => {
  const course = await backend.make.course({ students: await backend.make.students(1) });
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await page.goto(`/courses/${course.id}/attendance`);
  await press(page, 'Walk-in');
  await press(page, 'Register a new person');
  await fillPerson(page, 'Mariem Sow', 'Female', '1990');
  await input(page, 'National ID').fill('77');
  await input(page, 'Phone').fill('44444444');
  await press(page, 'Register and mark present');
  await expect(markOf(page, { fullName: 'Mariem Sow' }, 'Present')).toBeChecked();
  await press(page, 'Save');
  await expect(bannerOf(page)).toContainText('3 changes to send');
  const mariem = await backend.make.student({ fullName: 'Maryam Sow', nationalId: '77', phone: null });

  await openReview(page);
  await expect(page.getByText(/^If this is the same person/)).toBeVisible();
  await press(page, 'This is the same person');
  await expect(page.getByRole('dialog')).toContainText('Maryam Sow');
  await press(page, 'Use this record');
  await expectAllSettled(page);
  await expectMarks(backend, course).toEqual({ [mariem.id]: 'present' });
  await expectStored(backend, `/students/${mariem.id}`).toMatchObject({ fullName: 'Maryam Sow', phone: '44444444' });
  await expectStored(backend, '/students').toMatchObject({ total: 2 });
});

test('a deletion waits for review when a colleague has added to the record', async ({ page, context, backend }) => {
  const awa = await backend.make.student();
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await page.goto(`/students/${awa.id}`);
  await press(page, 'Delete');
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(bannerOf(page)).toContainText('1 change to send');
  await backend.make.course({ students: [awa] });
  await bodyOf(attachDocument(backend.admin, awa, 'undertaking'));

  await openReview(page);
  await expect(page.getByText(/someone has added/)).toContainText(/(?=.*1 enrollment)(?=.*1 document)/s);
  await expectStored(backend, '/students').toMatchObject({ total: 1 });
  await press(page, 'Delete anyway');
  await expectAllSettled(page);
  await expectStored(backend, '/students').toMatchObject({ total: 0 });
});

test('a roll call’s disputed rows are decided one by one, its unmarked rows never come up, and it can be re-dated', async ({
  page,
  context,
  backend,
}) => {
  const { admin, make } = backend;
  const students = await make.students(4);
  const [awa, binta, coumba, unmarked] = students;
  const [course, shortened] = [await make.course({ students }), await make.course({ students })];
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await mark(
    page,
    course,
    [awa, binta, coumba].map((student) => [student, 'Present']),
  );
  await mark(page, shortened, [[awa, 'Excused']]);
  await make.session(course, day(), [awa, binta], ['absent', 'absent']);
  for (const { id } of [coumba, unmarked]) await bodyOf(admin.delete(`/courses/${course.id}/enrollments/${id}`));
  await amend(backend, `/courses/${shortened.id}`, { endDate: day(-1) });

  await openReview(page, '3 need review');
  await page.getByRole('radio', { name: new RegExp(`${awa.fullName}.*Mine`) }).click();
  await page.getByRole('radio', { name: new RegExp(`${binta.fullName}.*On the server`) }).click();
  await press(page, 'Confirm my choices');
  await expectMarks(backend, course).toEqual({ [awa.id]: 'present', [binta.id]: 'absent' });

  await page.reload();
  await press(page, 'Enroll again');
  await expect(page.getByText(/^(Sent|Saved on this device)/)).toBeVisible();
  await expectMarks(backend, course).toMatchObject({ [coumba.id]: 'present' });

  await expect(page.getByRole('row')).toHaveText([`${awa.fullName}Excused`]);
  await input(page, 'Session date').fill(typedDay(-400));
  await press(page, 'Confirm the date');
  await expect(input(page, 'Session date')).toHaveAttribute('aria-invalid', 'true');
  await input(page, 'Session date').fill(typedDay(-1));
  await press(page, 'Confirm the date');
  await expectAllSettled(page);
  await expectMarks(backend, shortened, day(-1)).toEqual({ [awa.id]: 'excused' });
});

for (const when of ['before', 'after']) {
  test(`a roll call dated by a clock two days slow waits for its date, if the signal returns ${when} Save`, async ({
    page,
    context,
    backend,
  }) => {
    const awa = await backend.make.student();
    const course = await backend.make.course({ students: [awa] });
    await getReadyForField(page, backend);
    await context.setOffline(true);
    await page.clock.setSystemTime(Date.now() - 2 * 86_400_000);
    await page.goto(`/courses/${course.id}/attendance`);
    await unlock(page);
    await press(page, 'Not now');
    await markOf(page, awa, 'Present').click();
    if (when === 'before') await Promise.all([page.waitForResponse(/changes/), context.setOffline(false)]);
    await press(page, 'Save');
    if (when === 'after') await expect(bannerOf(page)).toContainText('1 change to send');

    await context.setOffline(false);
    await expect(bannerOf(page)).toContainText('1 needs review');
    await bannerOf(page).click();
    await press(page, 'Confirm the date');
    await expectStored(backend, `/courses/${course.id}/sessions`).toMatchObject({
      items: [{ sessionDate: day(), present: 1 }],
    });
  });
}
