import { markDormantCourses } from '../../../../backend/services/sync/dormantCourses.js';
import {
  amend,
  changeRecord,
  day,
  deleteSession,
  expectSameAsServer,
  fieldPerTest,
  openRollCall,
  rollOf,
  takeAttendance,
  unenroll,
} from './support/field.js';

const field = fieldPerTest();

const LONG_AGO = { startDate: day(-400), endDate: day(-390) };
const sessionDate = LONG_AGO.startDate;

const inDays = (days) => markDormantCourses(field.site, `${day(days)}T12:00:00.000Z`);
const coursesWithMarks = (phone) => [...new Set(phone.rows('attendance').map(({ courseId }) => courseId))];

const heldCourse = async (dates) => {
  const students = [field.awa, field.binta];
  const course = await field.make.course({ students, ...dates });
  for (const date of Object.values(dates)) await field.make.session(course, date, students, ['present', 'absent']);
  return course;
};

const withDormantCourse = async () => {
  const course = await heldCourse(LONG_AGO);
  await inDays(62);
  return [course, await field.phone()];
};

const expectSettled = async (phone) => {
  await phone.reconnect();
  expect(phone.reasons()).toEqual([]);
  await expectSameAsServer(field, phone);
};

test('devices drop the marks only of a course that is long over and untouched, and keep its counts', async () => {
  const [old, recent] = [await heldCourse(LONG_AGO), await heldCourse({ startDate: day(-110), endDate: day(-100) })];
  const onPaper = await field.make.course({ students: [field.awa], ...LONG_AGO });
  const phone = await field.phone();
  await inDays(58);
  await phone.sync();
  expect(coursesWithMarks(phone)).toHaveLength(2);

  await inDays(62);
  await phone.sync();
  expect([phone, await field.phone()].map(coursesWithMarks)).toEqual([[recent.id], [recent.id]]);
  expect((await phone.read('/courses/:id/sessions', { id: old.id })).total).toBe(2);

  phone.network = 'down';
  expect(await rollOf(phone, old)).toMatchObject([{ presentCount: 2 }, { absentCount: 2 }]);
  await takeAttendance(phone, onPaper, { [field.awa.id]: 'present' }, { sessionDate });
  await unenroll(phone, old, field.binta);
  expect(await phone.read('/courses/:id', { id: old.id })).toMatchObject({ sessionCount: 2, enrolledCount: 1 });
  await expectSettled(phone);
});

test('a corrected mark brings a dormant course back, even if the signal went with the roll call open', async () => {
  const [course, phone] = await withDormantCourse();
  const save = await openRollCall(phone, course, { sessionDate });
  phone.network = 'down';
  await save({ [field.binta.id]: 'excused' });
  await expectSettled(phone);
  expect(phone.rows('attendance')).toHaveLength(4);
  expect(await field.marks(sessionDate, course)).toMatchObject({ [field.binta.id]: 'excused' });
});

test('a mark of a dormant course that is corrected twice with no signal does not conflict with itself', async () => {
  const [course, phone] = await withDormantCourse();
  const save = await openRollCall(phone, course, { sessionDate });
  phone.network = 'down';
  for (const status of ['excused', 'present']) await save({ [field.binta.id]: status });
  await expectSettled(phone);
  expect(await field.marks(sessionDate, course)).toMatchObject({ [field.binta.id]: 'present' });
});

test('an edit of a dormant course brings it back too', async () => {
  const [course, phone] = await withDormantCourse();
  await amend(field, `/courses/${course.id}`, { endDate: day(5) });
  await expectSettled(phone);
  expect(coursesWithMarks(phone)).toEqual([course.id]);
});

test('a session of a dormant course, and then the course, are deleted with nothing to review', async () => {
  const [course, phone] = await withDormantCourse();
  await deleteSession(phone, course, sessionDate);
  await expectSettled(phone);
  expect(await field.marks(sessionDate, course)).toEqual({});
  await changeRecord(phone, 'deleteCourse', course);
  await expectSettled(phone);
  await field.admin.get(`/courses/${course.id}`).expect(404);
});

test('an outdated app is still sent a dormant course’s marks', async () => {
  await withDormantCourse();
  const { body } = await field.clerk.get('/changes');
  expect(body.batches.find(({ table }) => table === 'attendance').rows).toHaveLength(4);
});

test('a deleted course takes its marks off other devices, though the feed names none', async () => {
  const course = await heldCourse(LONG_AGO);
  const phone = await field.phone('down');
  await takeAttendance(phone, course, { [field.binta.id]: 'excused' }, { sessionDate });
  await field.admin.delete(`/courses/${course.id}`).expect(204);
  await phone.reconnect();
  expect(phone.rows('attendance')).toEqual([]);
  expect(await field.site.db.selectFrom('tombstones').selectAll().execute()).toHaveLength(3);
});
