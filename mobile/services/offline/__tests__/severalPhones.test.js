import {
  admitWalkIn,
  amend,
  bodyOf,
  day,
  editStudent,
  expectSameAsServer,
  fieldPerTest,
  openStudent,
  takeAttendance,
} from './support/field.js';

const field = fieldPerTest();

const twoPhonesAway = async () => [await field.phone('down'), await field.phone('down')];

test.each([
  ['first', [0, 1, 0]],
  ['second', [1, 0, 1]],
])('two clerks each mark half the room: both halves stand when the %s syncs first', async (_which, order) => {
  const { awa, binta, course } = field;
  const phones = await twoPhonesAway();
  await takeAttendance(phones[0], course, { [awa.id]: 'present', [binta.id]: null });
  await takeAttendance(phones[1], course, { [awa.id]: null, [binta.id]: 'excused' });
  for (const index of order) await phones[index].reconnect();

  expect(await field.marks()).toEqual({ [awa.id]: 'present', [binta.id]: 'excused' });
  for (const phone of phones) {
    expect(phone.held).toEqual([]);
    await expectSameAsServer(field, phone);
  }
});

test('two phones give the last seat to a walk-in: one waits with their marks until the capacity is raised', async () => {
  const { awa, course, make } = field;
  const [first, second] = await twoPhonesAway();
  const seated = await admitWalkIn(first, course, await make.studentFields({ fullName: 'Coumba Dia' }));
  const waiting = await admitWalkIn(second, course, await make.studentFields({ fullName: 'Dado Lô' }));
  await takeAttendance(second, course, { [awa.id]: 'present', [waiting]: 'absent' }, { sessionDate: day(-1) });
  await first.reconnect();
  await second.reconnect();

  expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba', 'Coumba Dia', 'Dado Lô']);
  expect(await field.marks(day(-1))).toEqual({ [awa.id]: 'present' });
  expect(second.cases()).toMatchObject([{ cause: { refusal: { code: 'course_full' } }, writes: [{}, {}, {}] }]);
  await expectSameAsServer(field, second);

  await amend(field, `/courses/${course.id}`, { capacity: 4 });
  await second.sync();
  expect(second.held).toEqual([]);
  expect(await field.marks()).toEqual({ [seated]: 'present', [waiting]: 'present' });
  expect(await field.marks(day(-1))).toEqual({ [awa.id]: 'present', [waiting]: 'absent' });
});

test('two phones enroll the same student in the last seat: one enrollment, with the marks of both', async () => {
  const { course } = field;
  const { id } = await field.make.student();
  const phones = await twoPhonesAway();
  for (const [index, phone] of phones.entries()) {
    await phone.save('enrollStudents', { courseId: course.id, studentIds: [id] });
    await takeAttendance(phone, course, { [id]: 'present' }, { sessionDate: day(-index) });
  }
  for (const phone of phones) await phone.reconnect();

  expect(await bodyOf(field.admin.get(`/students/${id}`))).toMatchObject({ enrollments: [{ presentCount: 2 }] });
  expect(phones[1].held).toEqual([]);
});

test('of students enrolled together, only those without a seat wait', async () => {
  const course = await field.make.course({ capacity: 2 });
  const [first, second] = await twoPhonesAway();
  await admitWalkIn(first, course, await field.make.studentFields());
  await second.save('enrollStudents', { courseId: course.id, studentIds: [field.awa.id, field.binta.id] });
  await first.reconnect();
  await second.reconnect();

  expect(second.held).toMatchObject([{ input: { studentIds: [field.binta.id] }, refusal: { code: 'course_full' } }]);
});

test('of two marks for one student the server’s wins, the rest of the roll call lands, and mine can be applied', async () => {
  const { awa, binta, course } = field;
  const [first, second] = await twoPhonesAway();
  await takeAttendance(first, course, { [awa.id]: 'absent' });
  await takeAttendance(second, course, { [awa.id]: 'present', [binta.id]: 'present' });
  await takeAttendance(second, course, { [awa.id]: 'excused' });
  await first.reconnect();
  await second.reconnect();

  expect(await field.marks()).toEqual({ [awa.id]: 'absent', [binta.id]: 'present' });
  expect(second.cases()).toMatchObject([
    { rows: [{ about: { name: 'Awa Sy' }, mine: { status: 'excused' }, theirs: { status: 'absent' } }] },
  ]);
  await expectSameAsServer(field, second);

  await second.choose('applyMine');
  expect(await field.marks()).toMatchObject({ [awa.id]: 'excused' });
});

test('an edit does not take its version from a pull that its user has not seen', async () => {
  const [mine, other] = [await field.phone(), await field.phone()];
  const saveForm = await openStudent(mine, field.awa);
  await editStudent(other, field.awa, { fullName: 'Awa Theirs' });
  await mine.sync();

  await expect(saveForm({ fullName: 'Awa Mine' })).rejects.toMatchObject({
    code: 'updated_elsewhere',
    held: true,
  });
  expect(mine.held).toMatchObject([
    { input: { fullName: 'Awa Mine' }, refusal: { current: { fullName: 'Awa Theirs' } } },
  ]);

  await editStudent(other, field.awa, { fullName: 'Awa Latest' });
  await mine.sync();
  expect(mine.held[0].refusal.current.fullName).toBe('Awa Latest');

  await mine.choose('discard');
  expect(mine.held).toEqual([]);
  expect(await field.names()).toContain('Awa Latest');
});

test('applying mine keeps what someone else put in the fields that I left alone', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Mine' });
  await editStudent(phone, field.awa, { phone: '22334455' });
  await amend(field, `/students/${field.awa.id}`, { fullName: 'Awa Theirs', nationalId: '77' });
  await phone.reconnect();
  await phone.choose('applyMine');

  expect(await bodyOf(field.admin.get(`/students/${field.awa.id}`))).toMatchObject({
    fullName: 'Awa Mine',
    phone: '22334455',
    nationalId: '77',
  });
});

test('mine can be applied before a pull has brought the other edit, and that releases nothing else', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Mine' });
  await editStudent(phone, field.binta, { nationalId: '77' });
  await amend(field, `/students/${field.awa.id}`, { fullName: 'Awa Theirs', nationalId: '77' });
  phone.network = ({ url }) => (url === '/changes' ? 'down' : 'up');
  await expect(phone.sync()).rejects.toMatchObject({ code: 'no_connection' });

  await phone.choose('applyMine');
  expect(phone.reasons()).toEqual(['updateStudent: national_id_taken']);
  await phone.reconnect();
  expect(await field.names()).toContain('Awa Mine');
});

test('a changed mark whose session was deleted meanwhile is a conflict, not a new session', async () => {
  const { awa, course } = field;
  await field.make.session(course, day(), [awa], ['absent']);
  const phone = await field.phone('down');
  await takeAttendance(phone, course, { [awa.id]: 'present' });
  await bodyOf(field.admin.delete(`/courses/${course.id}/attendance`, { sessionDate: day() }));
  await phone.reconnect();

  expect(phone.cases()).toMatchObject([{ situation: 'updated_elsewhere', rows: [{ mine: { status: 'present' } }] }]);
  expect(await field.marks()).toEqual({});
});

test('forms opened on different versions of a record don’t conflict with their own phone’s edits', async () => {
  const { awa, admin } = field;
  const phone = await field.phone();
  const saveOlder = await openStudent(phone, awa);
  await editStudent(phone, awa, { phone: '11111111' });
  await phone.sync();
  const saveNewer = await openStudent(phone, awa);
  await saveOlder({ fullName: 'Awa Sow' });
  await saveNewer({ nationalId: '77' });

  const stored = await bodyOf(admin.get(`/students/${awa.id}`));
  expect(stored).toMatchObject({ fullName: 'Awa Sow', phone: '11111111', nationalId: '77' });
});

test('a decision leaves the other cases as the same objects, and costs no statement for each mark', async () => {
  const students = await field.make.students(12);
  const [large, small] = [await field.make.course({ students }), await field.make.course({ students: [field.awa] })];
  const phone = await field.phone('down');
  for (const [course, roll] of [
    [large, students],
    [small, [field.awa]],
    [field.course, [field.binta]],
  ]) {
    await takeAttendance(phone, course, Object.fromEntries(roll.map(({ id }) => [id, 'present'])));
    await field.make.session(course, day(), roll, Array(roll.length).fill('excused'));
  }
  await phone.reconnect();
  const last = phone.cases().at(-1);

  const countStatements = async () => {
    phone.statementsToLive = 1000;
    await phone.choose('applyMine');
    return 1000 - phone.statementsToLive;
  };
  expect(await countStatements()).toBe(await countStatements());
  expect(phone.cases()).toHaveLength(1);
  expect(phone.cases()[0]).toBe(last);
});
