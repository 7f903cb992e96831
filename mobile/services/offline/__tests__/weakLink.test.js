import { createPace } from '../link/pace.js';
import { amend, bodyOf, expectSameAsServer, fieldPerTest } from './support/field.js';
import { createPhone } from './support/phone.js';

const field = fieldPerTest();

const isPull = ({ url }) => url === '/changes';

const register = async (phone, count) => {
  for (let done = 0; done < count; done++) await phone.save('createStudent', await field.make.studentFields());
};

test('a catch-up keeps its pages through cuts and restarts, counts them, and shows them only together', async () => {
  const phone = await field.phone();
  await field.make.students(6);
  await bodyOf(field.admin.delete(`/students/${(await field.make.student()).id}`));
  Object.assign(phone, { pageSize: 3, network: () => (phone.requests.length % 2 ? 'up' : 'down') });

  for (const rowsDone of [3, 6]) {
    await expect(phone.sync()).rejects.toMatchObject({ code: 'no_connection' });
    await phone.start();
    expect(phone.copy).toMatchObject({ isComplete: true, rowsDone, rowsTotal: 7 });
    expect(phone.rows('students')).toHaveLength(2);
  }
  await phone.sync();
  expect([phone.copy.rowsTotal, phone.rows('waitingPages')]).toEqual([0, []]);
  await expectSameAsServer(field, phone);
});

test('signing out takes the waiting pages off the device too', async () => {
  const phone = await field.phone(() => (phone.requests.length === 1 ? 'up' : 'down'));
  await field.make.students(3);
  phone.pageSize = 2;
  await expect(phone.sync()).rejects.toMatchObject({ code: 'no_connection' });
  expect(phone.rows('waitingPages')).toHaveLength(1);
  await phone.clear();
  expect(phone.rows('waitingPages')).toEqual([]);
});

test('a long queue and a long catch-up take turns', async () => {
  const phone = await field.phone('down');
  await register(phone, 14);
  await field.make.students(12);
  phone.link.paces.writes = createPace({ least: 1, first: 1, most: 1 });
  Object.assign(phone, { pageSize: 5, requests: [] });
  await phone.reconnect();

  const turns = phone.requests.map((request) => (isPull(request) ? 'p' : 's')).join('');
  expect(turns).toMatch(/^(s{1,5}p+){3,}$/);
  await phone.sync();
  await expectSameAsServer(field, phone);
});

test('a colleague’s change shows after the first batch of a long queue', async () => {
  const phone = await field.phone('down');
  await register(phone, 4);
  const { id } = await field.make.student();
  phone.link.paces.writes = createPace({ least: 1, first: 1, most: 1 });
  Object.assign(phone, { requests: [], network: () => (phone.requests.length <= 2 ? 'up' : 'down') });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'no_connection' });

  expect(phone.unsent).toHaveLength(3);
  expect(phone.rows('students')).toContainEqual(expect.objectContaining({ id }));
});

test('a device with no room left says so, still sends all that it holds, and recovers once there is room', async () => {
  const phone = await field.phone('down');
  await phone.room.check();
  expect(phone.isFull).toBe(false);

  phone.database.pragma(`max_page_count = ${phone.database.pragma('page_count', { simple: true })}`);
  await expect(register(phone, 5000)).rejects.toMatchObject({ code: 'device_storage' });
  expect(phone.isFull).toBe(true);
  const saved = phone.unsent.length;

  // Whether the pull that follows finds room doesn't matter.
  await phone.reconnect().catch(() => {});
  expect([phone.unsent, phone.isFull]).toEqual([[], true]);
  expect(await bodyOf(field.admin.get('/students'))).toMatchObject({ total: saved + 2 });

  phone.database.pragma('max_page_count = 100000');
  await phone.sync();
  await phone.room.check();
  expect(phone.isFull).toBe(false);
  await expectSameAsServer(field, phone);
});

test.each(['its whole copy', 'a catch-up'])(
  'an app older than the server sends its queue, hears that it is outdated, and once updated gets what it dropped of %s',
  async (part) => {
    const phone = createPhone(field.url);
    const { version } = phone;
    const startAs = async (given) => Object.assign(phone, { version: given }).start(await field.signIn());
    if (part === 'a catch-up') await (await startAs(version)).sync();

    await amend(field, `/students/${field.awa.id}`, { phone: '22334455' });
    await (await startAs('0.1.9')).sync();
    phone.network = 'down';
    await register(phone, 1);
    await phone.reconnect();
    expect([phone.unsent, phone.copy.isAppOutdated]).toEqual([[], true]);

    // As if the update had only now added this column.
    phone.database.exec('update students set phone = null');
    await bodyOf(field.admin.delete(`/students/${field.binta.id}`));
    phone.pageSize = 2;
    await (await startAs(version)).sync();
    expect(phone.copy.isAppOutdated).toBe(false);
    await expectSameAsServer(field, phone);
  },
);
