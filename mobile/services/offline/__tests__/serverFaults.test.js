import { sql } from 'kysely';
import { admitWalkIn, editStudent, expectSameAsServer, fieldPerTest, takeAttendance } from './support/field.js';
import { failingOn, stuckIn } from './support/network.js';

const HOUR = 3_600_000;
const field = fieldPerTest();

const syncOften = async (phone) => {
  for (let round = 0; round < 6; round++) await phone.sync().catch((error) => expect(error.status).toBeDefined());
};

describe('the server fails on one write and takes others', () => {
  const mendServer = () => sql`drop trigger fault`.execute(field.site.db);
  let phone, walkIn;

  beforeEach(async () => {
    field.site.log.silent = true;
    // Repeats a primary key, which both engines refuse.
    await sql`create trigger fault after insert on students for each row
      begin insert into snapshotLock (id) select id from serverState where new.fullName = 'Coumba Dia'; end`.execute(
      field.site.db,
    );
    phone = await field.phone('down');
    walkIn = await admitWalkIn(phone, field.course, await field.make.studentFields({ fullName: 'Coumba Dia' }));
    await takeAttendance(phone, field.course, { [field.awa.id]: 'present', [walkIn]: 'excused' });
    await editStudent(phone, field.binta, { fullName: 'Binta Sow' });
    phone.network = 'up';
    await syncOften(phone);
  });

  test('the phone tells the server how much it has not sent', async () => {
    const reported = field.site.db.selectFrom('signIns').select('unsentCount').where('unsentCount', '>', 0);
    expect(await reported.execute()).toEqual([{ unsentCount: phone.held.length }]);
  });

  test('it waits under review with what depends on it, and the rest is sent', async () => {
    expect(await field.names()).toEqual(['Awa Sy', 'Binta Sow']);
    expect(await field.marks()).toEqual({ [field.awa.id]: 'present' });
    expect(phone.cases()).toMatchObject([{ cause: { kind: 'createStudent', refusal: { code: 'server_error' } } }]);
    await expectSameAsServer(field, phone);
  });

  test('it is tried again only now and then, and goes by itself once the server is mended', async () => {
    await field.make.teacher();
    phone.requests = [];
    await phone.sync();
    expect(phone.requests.map(({ url }) => url)).toEqual(['/changes']);

    await mendServer();
    await phone.start();
    phone.link.now = () => new Date(Date.now() + HOUR).toISOString();
    await phone.sync();
    expect(phone.held).toEqual([]);
    expect(await field.marks()).toEqual({ [field.awa.id]: 'present', [walkIn]: 'excused' });
  });

  test('its user can try it again, and hears at once if it still fails', async () => {
    await expect(phone.choose('sendAgain')).rejects.toMatchObject({ code: 'server_error', held: true });
    await mendServer();
    await phone.choose('sendAgain');
    expect(await field.names()).toEqual(['Awa Sy', 'Binta Sow', 'Coumba Dia']);
  });
});

test.each([
  ['every request', () => 'serverError'],
  ['every write', ({ method }) => (method === 'get' ? 'up' : 'serverError')],
  ['whatever needs room on its disk', ({ data }) => (data ? 'diskFull' : 'up')],
  ['a write that it has in fact applied', ({ data }) => (data ? 'appliedThenError' : 'up')],
])('the server fails on %s: the queue only waits', async (_what, network) => {
  const phone = await field.phone(network);
  await admitWalkIn(phone, field.course, await field.make.studentFields({ fullName: 'Coumba Dia' }));
  await syncOften(phone);
  expect([phone.unsent.length, phone.held.length]).toEqual([3, 0]);

  await phone.reconnect();
  expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba', 'Coumba Dia']);
  expect(phone.held).toEqual([]);
});

test.each([
  ['goes after its own user’s later edit', null, 'Awa Diallo', []],
  ['still clashes with someone else’s', { nationalId: '1234567890' }, 'Awa Sy', ['updateStudent: updated_elsewhere']],
])('an edit that is tried again %s', async (_what, theirs, fullName, reasons) => {
  const { awa } = field;
  const phone = await field.phone('down');
  await editStudent(phone, awa, { fullName: 'Awa Diallo' });
  const fault = failingOn(phone.unsent[0].key, { isApplied: false });
  phone.network = () => fault;
  await syncOften(phone);
  expect(phone.reasons()).toEqual(['updateStudent: server_error']);
  await editStudent(phone, awa, { phone: '22334455' });
  await phone.reconnect();
  if (theirs) await editStudent(await field.phone(), awa, theirs);

  phone.network = 'down';
  await phone.choose('sendAgain');
  await phone.reconnect();
  expect(phone.reasons()).toEqual(reasons);
  expect(await phone.read('/students/:id', awa)).toMatchObject({ fullName, phone: '22334455' });
  await expectSameAsServer(field, phone);
});

describe('a registration lands late, after the server failed on its other tries', () => {
  const landLate = async (meanwhile) => {
    const [phone, stuck] = [await field.phone('down'), []];
    const id = await admitWalkIn(phone, field.course, await field.make.studentFields({ fullName: 'Coumba Dia' }));
    phone.network = ({ url }) => (url === '/writes' ? stuckIn(stuck) : 'up');
    await Promise.allSettled([phone.sync()]);
    await meanwhile?.(phone, { id });
    const fault = failingOn(phone.unsent[0].key, { isApplied: false });
    phone.network = () => fault;
    await syncOften(phone);
    expect(phone.cases()).toMatchObject([{ situation: 'server_error' }]);
    await stuck[0]();
    phone.network = 'down';
    await phone.choose('sendAgain');
    await phone.reconnect();
    return phone;
  };

  test('trying again finds it done', async () => {
    const phone = await landLate();
    expect(phone.held).toEqual([]);
    expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba', 'Coumba Dia']);
    await expectSameAsServer(field, phone);
  });

  test('an edit that has joined it is not taken for sent', async () => {
    const phone = await landLate((device, student) => editStudent(device, student, { fullName: 'Coumba Sow' }));
    expect(phone.held[0].input.fullName).toBe('Coumba Sow');
  });
});
