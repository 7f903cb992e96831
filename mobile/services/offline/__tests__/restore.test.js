import { admitWalkIn, day, editStudent, expectSameAsServer, fieldPerTest, takeAttendance } from './support/field.js';

const field = fieldPerTest();

test.each(['stayed signed in', 'had signed out'])(
  'a device that %s rebuilds, sends its queue, and offers again only what the backup lacks',
  async (state) => {
    const { awa, binta, course } = field;
    const phone = await field.phone();
    await editStudent(phone, awa, { fullName: 'Awa Backed Up' });
    const restore = await field.backUp();
    const id = await admitWalkIn(phone, course, await field.make.studentFields({ fullName: 'Coumba' }));
    await phone.sync();
    await editStudent(phone, { id }, { fullName: 'Coumba Dia' });
    await takeAttendance(phone, course, { [id]: 'excused' });
    phone.network = 'down';
    await editStudent(phone, binta, { fullName: 'Binta Unsent' });
    if (state === 'had signed out') await phone.clear();

    await restore();
    await phone.start(await field.signIn());
    await phone.reconnect();
    const namesOnPhone = async () => (await phone.read('/students', {})).items.map((student) => student.fullName);
    expect(await namesOnPhone()).toEqual(['Awa Backed Up', 'Binta Unsent']);
    expect(phone.cases()).toMatchObject([{ cause: { refusal: { code: 'not_in_backup' } }, writes: { length: 3 } }]);
    await expectSameAsServer(field, phone);

    await phone.choose('sendAgain');
    await phone.sync();
    expect(phone.held).toEqual([]);
    expect(await phone.read('/students/:id', { id })).toMatchObject({ fullName: 'Coumba Dia', excusedCount: 1 });
    await expectSameAsServer(field, phone);
  },
);

test('an unsent mark waits with the registration that the backup lacks, and goes with it', async () => {
  const { course } = field;
  const [phone, restore] = [await field.phone(), await field.backUp()];
  const id = await admitWalkIn(phone, course, await field.make.studentFields());
  phone.network = 'down';
  await takeAttendance(phone, course, { [id]: 'excused' }, { sessionDate: day(-1) });
  await restore();
  await phone.start(await field.signIn());
  await phone.reconnect();
  expect(phone.cases()).toMatchObject([{ situation: 'not_in_backup', writes: { length: 4 } }]);

  await phone.choose('sendAgain');
  await phone.sync();
  expect(await phone.read('/students/:id', { id })).toMatchObject({ presentCount: 1, excusedCount: 1 });
  await expectSameAsServer(field, phone);
});
