import {
  admitWalkIn,
  amend,
  bodyOf,
  changeRecord,
  day,
  deleteSession,
  enterScores,
  evaluate,
  expectSameAsServer,
  fieldPerTest,
  mergeInto,
  rollOf,
  takeAttendance,
  unenroll,
} from './support/field.js';

const field = fieldPerTest();

const ASSISTANT = { name: 'Demba Sow', gender: 'male', role: 'assistant' };

const atOffice = (url) => bodyOf(field.admin.get(url));
const officeRoll = async ({ id } = field.course) => (await atOffice(`/courses/${id}/enrollments`)).items;

const startCourse = async (phone, fields) => {
  const { villageId, specialtyId } = field.course;
  const usual = { title: 'Safe nets', kind: 'awareness', startDate: day(-1), endDate: day(), capacity: 2 };
  return phone.save('createCourse', { ...usual, villageId, specialtyId, ...fields });
};

const expectSettled = async (phone) => {
  await phone.reconnect();
  expect(phone.reasons()).toEqual([]);
  await expectSameAsServer(field, phone);
};

test('an unplanned course is run with no signal and across a restart, and arrives whole', async () => {
  const { awa, make } = field;
  const phone = await field.phone('down');
  const assistant = await phone.save('createTeacher', ASSISTANT);
  const course = await startCourse(phone, { assistantIds: [assistant.id] });
  await changeRecord(phone, 'updateTeacher', assistant, { phone: '22334455' });
  await phone.save('enrollStudents', { courseId: course.id, studentIds: [awa.id] });
  const admit = async (fullName) => admitWalkIn(phone, course, await make.studentFields({ fullName }));
  const first = await admit('Coumba Dia');
  await expect(admit('Dado Lô')).rejects.toMatchObject({ code: 'course_full' });
  await changeRecord(phone, 'updateCourse', course, { capacity: 3, leadTeacherId: field.teacher.id });
  await admit('Dado Lô');
  await phone.start();

  await unenroll(phone, course, awa);
  await takeAttendance(phone, course, { [first]: 'present' }, { sessionDate: day(-1) });
  await deleteSession(phone, course, day(-1));
  await changeRecord(phone, 'saveHeadCount', course, { headCountFemale: 40, headCountMale: 9 });
  await changeRecord(phone, 'saveHeadCount', course, { headCountMale: 12 });
  await enterScores(phone, course, { [first]: { scoreBefore: '30' } });
  await enterScores(phone, course, { [first]: { scoreBefore: '35', scoreAfter: '72,5' } });
  await changeRecord(phone, 'updateCourse', course, { title: 'Safer nets' });

  const whole = { title: 'Safer nets', capacity: 3, enrolledCount: 2, sessionCount: 1, assistantIds: [assistant.id] };
  Object.assign(whole, { leadTeacherId: field.teacher.id, headCountFemale: 40, headCountMale: 12 });
  expect(await phone.read('/courses/:id', { id: course.id })).toMatchObject(whole);
  await expectSettled(phone);
  expect(await atOffice(`/courses/${course.id}`)).toMatchObject(whole);
  expect(await officeRoll(course)).toMatchObject([{ scoreBefore: 35, scoreAfter: 72.5 }, { fullName: 'Dado Lô' }]);
  expect(await atOffice(`/teachers/${assistant.id}`)).toMatchObject({ ...ASSISTANT, phone: '22334455' });
});

test('what was made by mistake and deleted with no signal leaves nothing', async () => {
  const phone = await field.phone('down');
  const teacher = await phone.save('createTeacher', ASSISTANT);
  const course = await startCourse(phone, { leadTeacherId: teacher.id });
  await phone.save('enrollStudents', { courseId: course.id, studentIds: [field.awa.id] });
  await takeAttendance(phone, course, { [field.awa.id]: 'present' });
  await changeRecord(phone, 'deleteCourse', course);
  await changeRecord(phone, 'deleteTeacher', teacher);
  await evaluate(phone, field.course, { score: 2 });
  const [{ evaluation }] = (await phone.read('/courses/:id', { id: field.course.id })).staff;
  await phone.save('deleteEvaluation', { seen: evaluation });

  await expectSettled(phone);
  expect(['courses', 'teachers', 'attendance', 'evaluations'].map((table) => phone.rows(table).length)).toEqual([
    1, 1, 0, 0,
  ]);
});

test('a refused teacher holds their course and its work as one case, and correcting them sends it all', async () => {
  const { admin, awa, binta } = field;
  const specialty = await bodyOf(admin.post('/specialties', { name: 'Smoking' }));
  const phone = await field.phone('down');
  const teacher = await phone.save('createTeacher', { ...ASSISTANT, specialtyIds: [specialty.id] });
  const course = await startCourse(phone, { leadTeacherId: teacher.id });
  await changeRecord(phone, 'saveHeadCount', course, { headCountFemale: 5 });
  await phone.save('enrollStudents', { courseId: course.id, studentIds: [awa.id, binta.id] });
  await enterScores(phone, course, { [binta.id]: { scoreBefore: 10 } });
  await takeAttendance(phone, course, { [awa.id]: 'present', [binta.id]: null });
  await admin.delete(`/specialties/${specialty.id}`).expect(204);
  await phone.reconnect();
  expect(phone.cases()).toMatchObject([{ table: 'teachers', decisions: ['discard', 'edit'] }]);

  await phone.choose('edit', { specialtyIds: [] });
  await expectSettled(phone);
  expect(await field.marks(day(), course)).toEqual({ [awa.id]: 'present', [binta.id]: null });
  expect(await officeRoll(course)).toMatchObject([{}, { scoreBefore: 10 }]);
  expect(await atOffice(`/courses/${course.id}`)).toMatchObject({ headCountFemale: 5, leadTeacherId: teacher.id });
});

test('a course edited at the office keeps its copy, takes the head count, and "Apply mine" changes only the capacity', async () => {
  const course = await field.make.course({ kind: 'awareness', capacity: 5 });
  const phone = await field.phone('down');
  await changeRecord(phone, 'updateCourse', course, { capacity: 35 });
  await changeRecord(phone, 'saveHeadCount', course, { headCountMale: 7 });
  await amend(field, `/courses/${course.id}`, { title: 'Renamed' });
  await phone.reconnect();
  expect(phone.cases()).toMatchObject([
    { rows: [{ field: 'capacity', mine: { capacity: 35 }, theirs: { capacity: 5 } }] },
  ]);

  await phone.choose('applyMine');
  await expectSettled(phone);
  expect(await atOffice(`/courses/${course.id}`)).toMatchObject({ title: 'Renamed', capacity: 35, headCountMale: 7 });
});

test('of two lists of scores, only the score that differs waits, beside the other clerk’s', async () => {
  const { awa, binta, course } = field;
  const [first, second] = [await field.phone(), await field.phone('down')];
  await enterScores(second, course, { [awa.id]: { scoreBefore: 20 }, [binta.id]: { scoreAfter: 80 } });
  await enterScores(first, course, { [awa.id]: { scoreBefore: 25 }, [binta.id]: { scoreBefore: 40 } });
  await second.reconnect();
  expect(second.cases()).toMatchObject([
    { rows: [{ about: { name: 'Awa Sy' }, mine: { scoreBefore: 20 }, theirs: { scoreBefore: 25 } }] },
  ]);
  expect(await officeRoll()).toMatchObject([{ scoreBefore: 25 }, { scoreBefore: 40, scoreAfter: 80 }]);

  await second.choose('applyMine');
  await expectSettled(second);
  expect(await officeRoll()).toMatchObject([{ scoreBefore: 20 }, {}]);
});

test('applying my score before the other clerk’s have been pulled leaves the score that I never typed', async () => {
  const { awa, course } = field;
  const [first, second] = [await field.phone(), await field.phone('down')];
  await enterScores(second, course, { [awa.id]: { scoreAfter: 80 } });
  await enterScores(first, course, { [awa.id]: { scoreBefore: 40, scoreAfter: 70 } });
  second.network = ({ url }) => (url === '/changes' ? 'down' : 'up');
  await expect(second.sync()).rejects.toMatchObject({ status: 0 });
  await second.choose('applyMine');
  await second.reconnect();
  expect(second.cases()).toMatchObject([{ rows: [{ field: 'scoreAfter', theirs: { scoreAfter: 70 } }] }]);

  await second.choose('applyMine');
  await expectSettled(second);
  expect(await officeRoll()).toMatchObject([{ scoreBefore: 40, scoreAfter: 80 }, {}]);
});

describe('a deletion that would take marks that its user never saw', () => {
  const deleteBeforeOthersMark = async (remove) => {
    const { awa, binta, course, make } = field;
    await make.session(course, day(), [binta], ['present']);
    const phone = await field.phone('down');
    await remove(phone, course, awa);
    await make.session(course, day(), [awa], ['present']);
    await phone.reconnect();
    expect(phone.cases()).toMatchObject([{ situation: 'attached_since' }]);
    expect(await field.marks()).toEqual({ [awa.id]: 'present', [binta.id]: 'present' });
    return phone;
  };

  test.each([
    ['an enrollment', unenroll, 1],
    ['a session', (phone, course) => deleteSession(phone, course), 0],
    ['a course', (phone, course) => changeRecord(phone, 'deleteCourse', course), 0],
  ])('waits for review, and can then go ahead: %s', async (_what, remove, marksLeft) => {
    const phone = await deleteBeforeOthersMark(remove);
    await phone.choose('applyMine');
    await expectSettled(phone);
    expect(phone.rows('attendance')).toHaveLength(marksLeft);
  });

  test('is dropped once its user takes that roll again, and so never deletes the new one', async () => {
    const { awa, binta, course } = field;
    const phone = await deleteBeforeOthersMark((away) => deleteSession(away, course));
    await takeAttendance(phone, course, { [binta.id]: 'excused' });
    await expectSettled(phone);
    expect(await field.marks()).toEqual({ [awa.id]: 'present', [binta.id]: 'excused' });
  });
});

test('after a merge, scores follow the student, but removing the duplicate from the roll is asked about', async () => {
  const { awa, binta, course } = field;
  const [scoring, removing] = [await field.phone('down'), await field.phone('down')];
  await enterScores(scoring, course, { [binta.id]: { scoreAfter: 60 } });
  await unenroll(removing, course, binta);
  await mergeInto(field, awa, binta);
  await expectSettled(scoring);
  await removing.reconnect();
  expect(await officeRoll()).toMatchObject([{ studentId: awa.id, scoreAfter: 60 }]);

  await removing.choose('applyMine');
  await expectSettled(removing);
  expect(await rollOf(removing, course)).toEqual([]);
});
