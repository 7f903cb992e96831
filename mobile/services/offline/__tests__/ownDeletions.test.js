import {
  amend,
  bodyOf,
  changeRecord,
  day,
  deleteSession,
  deleteStudent,
  enterScores,
  expectSameAsServer,
  fieldPerTest,
  takeAttendance,
  unenroll,
} from './support/field.js';

const field = fieldPerTest();

describe.each([
  ['the session', (phone, course) => deleteSession(phone, course, day(-1))],
  [
    'the enrollment',
    async (phone, course, student) => {
      await unenroll(phone, course, student);
      await phone.save('enrollStudents', { courseId: course.id, studentIds: [student.id] });
    },
  ],
])('a mark made again after deleting %s is not deleted with the first', (_what, remove) => {
  const finishedCourse = () => field.make.course({ students: [field.awa], endDate: day(-1) });

  const markTwice = async (phone, course) => {
    const mark = () => takeAttendance(phone, course, { [field.awa.id]: 'present' }, { sessionDate: day(-1) });
    await mark();
    await remove(phone, course, field.awa);
    await mark();
  };

  const expectMarked = async (phone) => {
    await phone.sync();
    expect(phone.reasons()).toEqual([]);
    expect(phone.rows('attendance')).toMatchObject([{ status: 'present' }]);
    await expectSameAsServer(field, phone);
  };

  test('when all of it is sent again after a restore', async () => {
    const course = await finishedCourse();
    const [phone, restore] = [await field.phone(), await field.backUp()];
    await markTwice(phone, course);
    await restore();
    await phone.start(await field.signIn());
    await phone.sync();
    await phone.choose('sendAgain');
    await expectMarked(phone);
  });

  test('when all of it waited for an archived course', async () => {
    const course = await finishedCourse();
    const phone = await field.phone('down');
    await markTwice(phone, course);
    await bodyOf(field.admin.post(`/courses/${course.id}/archive`));
    await phone.reconnect();
    await bodyOf(field.admin.post(`/courses/${course.id}/unarchive`));
    await expectMarked(phone);
  });
});

test('deleting a teacher leaves the held course that names them, and its roll call, to be corrected', async () => {
  const { awa, make } = field;
  const teacher = await make.teacher();
  const phone = await field.phone('down');
  const course = await phone.save('createCourse', await make.courseFields({ leadTeacherId: teacher.id }));
  await phone.save('enrollStudents', { courseId: course.id, studentIds: [awa.id] });
  await takeAttendance(phone, course, { [awa.id]: 'present' });
  await amend(field, `/teachers/${teacher.id}`, { active: false });
  await phone.reconnect();
  await changeRecord(phone, 'deleteTeacher', teacher);
  await phone.sync();
  expect(phone.cases()).toMatchObject([{ table: 'courses', writes: { length: 3 } }]);

  await phone.choose('edit', { leadTeacherId: field.teacher.id });
  await phone.sync();
  expect(await field.marks(day(), course)).toEqual({ [awa.id]: 'present' });
});

test('taking a student off a course leaves their held visit under review', async () => {
  const { awa, course } = field;
  const phone = await field.phone('down');
  const visit = { studentId: awa.id, courseId: course.id, visitDate: course.startDate, outcome: 'moved' };
  await phone.save('createFollowUp', visit);
  await amend(field, `/courses/${course.id}`, { startDate: day() });
  await phone.reconnect();
  await unenroll(phone, course, awa);
  await phone.sync();
  expect(phone.reasons()).toEqual(['createFollowUp: not_enrolled']);
});

test.each([
  ['a student', (phone) => deleteStudent(phone, field.awa)],
  ['a course', (phone) => changeRecord(phone, 'deleteCourse', field.course)],
])('deleting %s waits for review when a colleague has since entered scores', async (_what, remove) => {
  const [phone, colleague] = [await field.phone('down'), await field.phone()];
  await remove(phone);
  await enterScores(colleague, field.course, { [field.awa.id]: { scoreBefore: 0, scoreAfter: 70 } });
  await phone.reconnect();
  expect(phone.held).toMatchObject([{ refusal: { attached: { scores: 2 } } }]);

  await phone.choose('applyMine');
  await phone.sync();
  expect(phone.rows('enrollments').map(({ studentId }) => studentId)).not.toContain(field.awa.id);
  await expectSameAsServer(field, phone);
});
