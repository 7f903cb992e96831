import { amend, bodyOf, day, editStudent, expectSameAsServer, fieldPerTest, takeAttendance } from './support/field.js';
import { createPhone } from './support/phone.js';

const field = fieldPerTest();

const onlyPulls = ({ method }) => (method === 'get' ? 'up' : 'serverError');
const upFor = (count) => () => (count-- > 0 ? 'up' : 'down');

const halfDownloaded = async () => {
  await field.make.students(6);
  const phone = await createPhone(field.url).start(await field.signIn());
  Object.assign(phone, { pageSize: 5, network: upFor(2) });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'no_connection' });
  return phone;
};

test('the first download resumes where it stopped, after a restart too', async () => {
  const phone = await halfDownloaded();
  await phone.start();
  expect(phone.copy).toMatchObject({ isComplete: false, rowsDone: 10, rowsTotal: 18 });

  await amend(field, `/students/${field.awa.id}`, { fullName: 'Awa Sow' });
  phone.requests = [];
  await phone.reconnect();
  expect(phone.requests.filter((request) => !request.params.cursor)).toEqual([]);
  await expectSameAsServer(field, phone);
});

test('during the first download reads come from the server, and a save made with no signal is queued and shown', async () => {
  const phone = await halfDownloaded();
  const { id } = await phone.save('createStudent', await field.make.studentFields({ fullName: ' Coumba  Dia ' }));
  expect(await phone.read('/students/:id', { id })).toMatchObject({ fullName: 'Coumba Dia' });
  await expect(phone.save('createStudent', { fullName: 'X' })).rejects.toMatchObject({ code: 'invalid_input' });

  phone.network = ({ url }) => (url === '/changes' ? 'serverError' : 'up');
  await expect(phone.sync()).rejects.toMatchObject({ code: 'server_error' });
  expect(await phone.read('/dashboard', {})).toMatchObject({ students: 9 });

  await phone.reconnect();
  await expectSameAsServer(field, phone);
});

test('during the first download, a second edit neither hides nor conflicts with the first', async () => {
  const phone = await halfDownloaded();
  await phone.save('updateStudent', { ...field.awa, seen: field.awa, fullName: 'Awa Sow' });
  await phone.save('updateStudent', { ...field.awa, seen: field.awa, fullName: 'Awa Sow Ba' });
  phone.network = 'up';
  await phone.start();

  expect(await phone.read('/students/:id', { id: field.awa.id })).toMatchObject({ fullName: 'Awa Sow Ba' });
  expect(phone.held).toEqual([]);
});

test('during the first download, a change to a reference list has that list read again', async () => {
  const phone = await createPhone(field.url).start(await field.signIn('admin'));
  await phone.send({ method: 'post', url: '/specialties', data: { name: 'Smoking' } });
  expect(phone.changes.flat()).toContain('specialties');
});

test('a later pull lands whole or not at all', async () => {
  const phone = await field.phone();
  await field.make.students(5);
  Object.assign(phone, { pageSize: 2, network: upFor(2) });

  await expect(phone.sync()).rejects.toMatchObject({ code: 'no_connection' });
  expect(phone.rows('students')).toHaveLength(2);
  await phone.reconnect();
  await expectSameAsServer(field, phone);
});

test('a pull never hides a pending write, and the counters hold both', async () => {
  const { awa, course } = field;
  const phone = await field.phone(onlyPulls);
  await editStudent(phone, awa, { fullName: 'Awa Sow' });
  await takeAttendance(phone, course, { [awa.id]: 'present' });
  await field.make.session(course, day(-1), [awa], ['absent']);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'server_error' });

  expect(await phone.read('/students/:id', awa)).toMatchObject({
    fullName: 'Awa Sow',
    presentCount: 1,
    absentCount: 1,
  });
});

test('a sent write stays applied to the copy until a pull reaches it', async () => {
  const phone = await field.phone();
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  await phone.start();

  expect(await phone.read('/students/:id', field.awa)).toMatchObject({ fullName: 'Awa Sow' });
  expect(phone.rows('coveredRows')[0].serverRow).toContain('Awa Sy');
  await phone.sync();
  await expectSameAsServer(field, phone);
});

test('a pull that brings nothing changes no screen, and one that brings a student leaves the lists alone', async () => {
  const phone = await field.phone();
  await phone.sync();
  expect([phone.requests.length, phone.changes]).toEqual([1, []]);

  await field.make.student();
  await phone.sync();
  expect(phone.changes).toEqual([['students']]);
});

test('the marks of an archived course leave the device, are read from the server, and return when it is unarchived', async () => {
  const { awa, admin, make } = field;
  const course = await make.course({ students: [awa], endDate: day(-1) });
  await make.session(course, day(-1), [awa], ['present']);
  const phone = await field.phone();
  await bodyOf(admin.post(`/courses/${course.id}/archive`));
  await phone.sync();

  expect(phone.rows('attendance')).toEqual([]);
  expect(await phone.read('/courses/:id/sessions', { id: course.id })).toMatchObject({ items: [{ present: 1 }] });
  phone.network = 'down';
  expect(await phone.read('/courses/:id', course)).toMatchObject({ attendanceRate: 100 });

  await bodyOf(admin.post(`/courses/${course.id}/unarchive`));
  await phone.reconnect();
  expect(phone.rows('attendance')).toHaveLength(1);
});

test('a column that only a newer server has is left out', async () => {
  await field.site.db.schema.alterTable('students').addColumn('nickname', 'text').execute();
  const phone = await field.phone();
  expect(await phone.read('/students', {})).toMatchObject({ total: 2 });
});

test('teachers who are many enough to come packed are downloaded whole', async () => {
  for (let count = 0; count < 60; count++) await field.make.teacher({ qualifications: ['BTS Pêche', 'CAP'] });
  const phone = await createPhone(field.url).start(await field.signIn());
  await phone.sync();
  await expectSameAsServer(field, phone);
});
