import { createScheduler } from '../link/scheduler.js';
import {
  admitWalkIn,
  amend,
  bodyOf,
  day,
  editStudent,
  evaluate,
  expectSameAsServer,
  fieldPerTest,
  openStudent,
  takeAttendance,
} from './support/field.js';

const field = fieldPerTest();

const register = async (phone, fullName, more) =>
  phone.save('createStudent', await field.make.studentFields({ fullName, ...more }));

test('unsent work shows in lists, counts and rates after a cold start with no network', async () => {
  const phone = await field.phone('down');
  await admitWalkIn(phone, field.course, await field.make.studentFields({ fullName: 'Aïssata Kane' }));
  await takeAttendance(phone, field.course, { [field.awa.id]: 'absent' });
  await phone.start();

  expect(await phone.read('/students', { search: 'aissata' })).toMatchObject({ total: 1 });
  expect(await phone.read('/dashboard', {})).toMatchObject({ students: 3, attendanceRate: 50 });
  expect(await phone.read('/courses/:id', field.course)).toMatchObject({ enrolledCount: 3, sessionCount: 1 });
  expect(phone.unsent).toHaveLength(4);

  await phone.reconnect();
  expect(await bodyOf(field.admin.get('/dashboard'))).toMatchObject({ students: 3, attendanceRate: 50 });
  await expectSameAsServer(field, phone);
});

test('the server commits and the reply is lost: one record', async () => {
  const phone = await field.phone('replyLost');
  expect(await register(phone, 'Coumba Dia')).toMatchObject({ queued: true });
  expect(await field.names()).toContain('Coumba Dia');

  await phone.reconnect();
  expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba', 'Coumba Dia']);
  expect(phone.held).toEqual([]);
  await expectSameAsServer(field, phone);
});

test.each(['captivePortal', 'proxyError', 'serverError', 'busy'])(
  'a write that meets %s is sent again',
  async (network) => {
    const phone = await field.phone(network);
    expect(await register(phone, 'Coumba Dia')).toMatchObject({ queued: true });
    await expect(phone.sync()).rejects.toHaveProperty('code');
    expect(phone.unsent).toHaveLength(1);

    await phone.reconnect();
    expect(await field.names()).toContain('Coumba Dia');
  },
);

test('the server goes down and returns while the network stays up: the queue resumes by itself', async () => {
  const phone = await field.phone(() => (phone.requests.length <= 4 ? 'down' : 'up'));
  await register(phone, 'Coumba Dia');
  const controller = new AbortController();
  await new Promise((resolve) => {
    const onChange = ({ problem }) => problem === null && resolve();
    createScheduler(phone.sync, { signal: controller.signal, onChange, link: phone.link, firstRetry: 1 })();
  });
  controller.abort();

  expect(await field.names()).toContain('Coumba Dia');
});

test('with a connection a form gets the refusal of the server, and nothing stays queued', async () => {
  const phone = await field.phone();
  await field.make.student({ nationalId: '123' });

  await expect(register(phone, 'Coumba Dia', { nationalId: '123' })).rejects.toMatchObject({
    fieldCodes: { nationalId: 'national_id_taken' },
    held: false,
  });
  expect(phone.held).toEqual([]);
  await expectSameAsServer(field, phone);
});

test('with a connection, a copy that is behind refuses nothing that the server would take', async () => {
  const phone = await field.phone();
  const { village } = await field.make.place();
  expect(await register(phone, 'Coumba Dia', { villageId: village.id })).toMatchObject({ queued: false });
});

test('writes saved together are all queued or none is', async () => {
  const phone = await field.phone('down');
  await admitWalkIn(phone, field.course, await field.make.studentFields());

  await expect(admitWalkIn(phone, field.course, await field.make.studentFields())).rejects.toMatchObject({
    code: 'course_full',
  });
  expect(phone.rows('queue')).toHaveLength(3);
  expect(phone.rows('students')).toHaveLength(3);
});

test('full storage refuses the save, and leaves the queue whole', async () => {
  const phone = await field.phone('down');
  phone.database.pragma(`max_page_count = ${phone.database.pragma('page_count', { simple: true })}`);
  let saved = 0;
  const fill = async () => {
    for (; ; saved++) await register(phone, `Student number ${saved}`);
  };
  await expect(fill()).rejects.toMatchObject({ code: 'device_storage' });
  expect(await phone.read('/students', {})).toMatchObject({ total: 2 + saved });

  phone.database.pragma('max_page_count = 100000');
  await phone.reconnect();
  expect(await field.names()).toHaveLength(2 + saved);
});

test('a write that is not queued goes after the queue, and the copy shows it on return', async () => {
  const phone = await field.phone('down');
  const id = await admitWalkIn(phone, field.course, await field.make.studentFields());
  const unenroll = () => phone.send({ method: 'delete', url: `/courses/${field.course.id}/enrollments/${id}` });
  await expect(unenroll()).rejects.toMatchObject({ code: 'no_connection' });

  phone.network = 'up';
  await unenroll();
  expect(await phone.read('/students/:id', { id })).toMatchObject({ enrollments: [] });
});

test('repeating a write that is not queued, after its reply was lost, applies it once', async () => {
  const phone = await field.phone('replyLost');
  const add = () =>
    phone.send({ method: 'post', url: '/teachers', data: { name: 'Sidi Fall', gender: 'male', role: 'teacher' } });
  await expect(add()).rejects.toMatchObject({ code: 'no_connection' });

  phone.network = 'up';
  await add();
  expect(await phone.read('/teachers', { search: 'Sidi' })).toMatchObject({ total: 1 });
});

describe('a second edit never conflicts with the first from the same device', () => {
  test('when both are made offline', async () => {
    const phone = await field.phone('down');
    const student = await register(phone, 'Coumba Dia');
    for (const [score, status] of [
      [3, 'present'],
      [4, 'absent'],
      [5, 'excused'],
    ]) {
      await evaluate(phone, field.course, { score });
      await editStudent(phone, student, { fullName: `Coumba ${status}` });
      await takeAttendance(phone, field.course, { [field.awa.id]: status });
    }
    await phone.reconnect();

    expect(phone.held).toEqual([]);
    expect(await field.names()).toContain('Coumba excused');
    expect(await field.marks()).toEqual({ [field.awa.id]: 'excused' });
    expect(await bodyOf(field.admin.get(`/teachers/${field.teacher.id}`))).toMatchObject({ averageScore: 5 });
  });

  test('when its form was opened before the first was sent', async () => {
    const phone = await field.phone('down');
    await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
    const saveForm = await openStudent(phone, field.awa);
    await phone.reconnect();
    await phone.start();

    expect(await saveForm({ fullName: 'Awa Sow Ba' })).toMatchObject({ queued: false });
    expect(await field.names()).toContain('Awa Sow Ba');
  });

  test('but it does conflict with an edit that came between them', async () => {
    const phone = await field.phone('replyLost');
    await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
    await editStudent(phone, field.awa, { fullName: 'Awa Sow Ba' });
    await amend(field, `/students/${field.awa.id}`, { fullName: 'Awa Office' });
    await phone.reconnect();

    expect(phone.reasons()).toEqual(['updateStudent: updated_elsewhere']);
    expect(await field.names()).toContain('Awa Office');
  });
});

test('a mark does not take its version from the reply to an unmarked row', async () => {
  const phone = await field.phone('down');
  await takeAttendance(phone, field.course, { [field.awa.id]: null });
  await takeAttendance(phone, field.course, { [field.awa.id]: 'excused' });
  await field.make.session(field.course, day(), [field.awa], ['present']);
  await phone.reconnect();

  expect(await field.marks()).toEqual({ [field.awa.id]: 'present' });
  expect(phone.reasons()).toEqual(['saveAttendance: updated_elsewhere']);
});
