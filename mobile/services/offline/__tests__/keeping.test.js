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

test('after an expired sign-in, another user does not see the unsent work applied to the copy', async () => {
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
    expect(phone.rows('queue')[0].write).toContain(binta.id);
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

test('sent writes are kept for 30 days of syncing, even if the server’s clock jumps a year ahead and back', async () => {
  const phone = await field.phone();
  const syncOn = (days) => {
    phone.link.now = () => `${day(days)}T12:00:00.000Z`;
    return phone.sync();
  };
  const keptIds = () => phone.rows('queue').map(({ write }) => JSON.parse(write).input.id);
  await editStudent(phone, field.awa, { phone: '22334455' });
  await syncOn(1);
  await editStudent(phone, field.binta, { phone: '22334455' });
  await syncOn(365);
  for (let days = 2; days < 30; days++) await syncOn(days);
  expect(keptIds()).toEqual([field.awa.id, field.binta.id]);

  await syncOn(30);
  expect(keptIds()).toEqual([field.binta.id]);
});
