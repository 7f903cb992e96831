import { sql } from 'kysely';
import {
  admitWalkIn,
  editStudent,
  enterScores,
  expectSameAsServer,
  fieldPerTest,
  rollOf,
  takeAttendance,
} from './support/field.js';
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

describe('a first try is stuck in the link, while the server fails on the others', () => {
  let phone, stuck;

  const tryOnce = async () => {
    phone.network = ({ url }) => (url === '/writes' ? stuckIn(stuck) : 'up');
    await Promise.allSettled([phone.sync()]);
  };

  /** `onWithdrawal` runs as the phone gives the write up, and names the network for that request. */
  const keepFailing = (onWithdrawal = () => 'up') => {
    const fault = failingOn(phone.unsent[0].key, { isApplied: false });
    phone.network = ({ method }) => (method === 'delete' ? onWithdrawal() : fault);
    return syncOften(phone);
  };

  const scoreOfAwa = async () => (await rollOf(phone, field.course))[0].scoreAfter;

  beforeEach(async () => ([phone, stuck] = [await field.phone('down'), []]));

  describe('scores', () => {
    beforeEach(() => enterScores(phone, field.course, { [field.awa.id]: { scoreAfter: 15 } }).then(tryOnce));

    test('that are under review can no longer arrive by it', async () => {
      await keepFailing();
      await stuck[0]();
      await phone.reconnect();
      expect([phone.reasons(), await scoreOfAwa()]).toEqual([['saveScores: server_error'], null]);

      await phone.choose('sendAgain');
      await phone.sync();
      expect([phone.reasons(), await scoreOfAwa()]).toEqual([[], 15]);
    });

    test('that arrive by it at the last moment are not held', async () => {
      await keepFailing(() => stuck[0]().then(() => 'up'));
      expect([phone.reasons(), await scoreOfAwa()]).toEqual([[], 15]);
      await expectSameAsServer(field, phone);
    });

    test('are held even if the phone never hears that the server gave them up', async () => {
      await keepFailing(() => 'replyLost');
      await phone.reconnect();
      expect(phone.reasons()).toEqual(['saveScores: server_error']);
    });
  });

  test('a registration that a later edit has joined is sent once, with that edit', async () => {
    const id = await admitWalkIn(phone, field.course, await field.make.studentFields({ fullName: 'Coumba Dia' }));
    await tryOnce();
    await editStudent(phone, { id }, { fullName: 'Coumba Sow' });
    await keepFailing();
    await stuck[0]();
    await phone.reconnect();
    await phone.choose('sendAgain');
    await phone.sync();

    expect([phone.held, await field.names()]).toEqual([[], ['Awa Sy', 'Binta Ba', 'Coumba Sow']]);
    expect(await field.marks()).toEqual({ [id]: 'present' });
    await expectSameAsServer(field, phone);
  });

  test('edits that their user has discarded never arrive', async () => {
    await editStudent(phone, field.awa, { fullName: 'Awa Diallo' });
    await editStudent(phone, field.awa, { fullName: 'Awa Kane' }).then(tryOnce);
    await keepFailing();
    await phone.choose('discard');
    await stuck[0]();
    expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba']);
  });
});
