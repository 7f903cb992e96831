import { randomUUID } from 'node:crypto';
import { bodyOf, day, editStudent, expectSameAsServer, fieldPerTest, takeAttendance } from './support/field.js';

const field = fieldPerTest();

const storedText = (phone) => JSON.stringify(['queue', 'drafts', 'students', 'coveredRows'].map(phone.rows));

test('signing out clears the register; the next user neither sees nor sends the queue, which waits for its own', async () => {
  const phone = await field.phone('down');
  await phone.save('createStudent', await field.make.studentFields({ fullName: 'Coumba Dia' }));
  await phone.keepDraft('student:new', { fullName: 'Da' });
  await phone.clear();
  expect(phone.database.serialize().includes('Awa Sy')).toBe(false);

  await phone.start(await field.signIn('admin'));
  await phone.reconnect();
  expect(await phone.loadDraft('student:new')).toBeUndefined();
  expect(await field.names()).not.toContain('Coumba Dia');
  await expectSameAsServer(field, phone);

  await phone.start(await field.signIn('clerk'));
  await phone.sync();
  expect(await field.names()).toContain('Coumba Dia');
  expect(await phone.loadDraft('student:new')).toEqual({ fullName: 'Da' });
  await expectSameAsServer(field, phone);
});

test('after an expired sign-in, another user does not see the unsent work laid over the copy', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  await phone.start(await field.signIn('admin'));
  expect(phone.rows('students')).toEqual([]);
});

test('a queue is not sent to another server that has a user with the same e-mail', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  await phone.start({ ...phone.session, serverId: 'another' });
  await phone.reconnect();
  expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba']);
});

test('a lost device keeps nothing but unsent work', async () => {
  const phone = await field.phone();
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  phone.network = 'down';
  await phone.save('createStudent', await field.make.studentFields({ fullName: 'Coumba Dia' }));
  await phone.clear({ isLost: true });

  const file = phone.database.serialize();
  expect(['Awa S', 'Binta Ba', 'Coumba Dia'].filter((name) => file.includes(name))).toEqual(['Coumba Dia']);
});

test.each(['at the next pull', 'after signing in again'])(
  'a deleted student leaves sent writes and drafts %s',
  async (when) => {
    const { awa, binta, course } = field;
    const phone = await field.phone();
    await editStudent(phone, awa, { phone: '22334455' });
    await takeAttendance(phone, course, { [awa.id]: 'present', [binta.id]: 'present' });
    await phone.keepDraft(`student:${awa.id}`, { fullName: 'Awa Sy' });
    await phone.keepDraft(`sheet:${course.id}`, { [day()]: { edits: { [awa.id]: 'absent', [binta.id]: 'absent' } } });
    if (when === 'after signing in again') await phone.clear().then(() => phone.start());
    await bodyOf(field.admin.delete(`/students/${awa.id}`));
    await phone.sync();

    expect(storedText(phone)).not.toMatch(new RegExp(`Awa|22334455|${awa.id}`));
    expect(phone.rows('queue')[0].input).toContain(binta.id);
    expect(await phone.loadDraft(`sheet:${course.id}`)).toEqual({ [day()]: { edits: { [binta.id]: 'absent' } } });
  },
);

test('the draft of a new student outlives a kill, unless they had already been saved', async () => {
  const [phone, newId] = [await field.phone('down'), randomUUID()];
  await phone.keepDraft('student:new', { newId });
  await phone.start();
  expect(await phone.loadDraft('student:new')).toEqual({ newId });

  await phone.save('createStudent', await field.make.studentFields({ id: newId }));
  await phone.start();
  expect(await phone.loadDraft('student:new')).toBeUndefined();
});

test('sent writes are kept for 30 days', async () => {
  const phone = await field.phone();
  for (const [student, age] of [
    [field.awa, 31],
    [field.binta, 29],
  ]) {
    await editStudent(phone, student, { phone: '22334455' });
    phone.database.prepare('update queue set sentAt = ? where instr(input, ?)').run(day(-age), student.id);
  }
  await phone.clear();
  await phone.start();
  await phone.sync();
  expect(phone.rows('queue').map(({ input }) => JSON.parse(input).id)).toEqual([field.binta.id]);
});
