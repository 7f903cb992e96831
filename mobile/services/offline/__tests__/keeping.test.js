import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { prepareDatabase } from '../database.js';
import { MIGRATIONS } from '../migrations.js';
import { casesOf } from '../reviewCases.js';
import {
  admitWalkIn,
  bodyOf,
  day,
  editStudent,
  expectSameAsServer,
  fieldPerTest,
  takeAttendance,
} from './support/field.js';
import { asExpoDatabase } from './support/nodeSqlite.js';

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

describe('after a restore', () => {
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
      expect(casesOf(phone.held)).toMatchObject([
        { cause: { refusal: { code: 'not_in_backup' } }, writes: { length: 5 } },
      ]);
      await expectSameAsServer(field, phone);

      await phone.retry(phone.heldIds());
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
    expect(casesOf(phone.held)).toMatchObject([{ situation: 'not_in_backup', writes: { length: 4 } }]);

    await phone.retry(phone.heldIds());
    await phone.sync();
    expect(await phone.read('/students/:id', { id })).toMatchObject({ presentCount: 1, excusedCount: 1 });
    await expectSameAsServer(field, phone);
  });
});

describe('the local database', () => {
  const withColumn = [...MIGRATIONS, (db) => db.schema.alterTable('queue').addColumn('note', 'text').execute()];

  test('keeps its queue through an upgrade, and through one that fails half way', async () => {
    const phone = await field.phone('down');
    await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
    const [queued, sqlite] = [phone.rows('queue'), asExpoDatabase(phone.database)];
    const failing = (db) =>
      db
        .deleteFrom('queue')
        .execute()
        .then(() => Promise.reject(new Error('Interrupted')));

    await expect(prepareDatabase(sqlite, [...MIGRATIONS, failing])).rejects.toThrow('Interrupted');
    await prepareDatabase(sqlite, withColumn);
    expect(phone.rows('queue')).toEqual([{ ...queued[0], note: null }]);
  });

  test('is not opened by an older version of the app', async () => {
    const sqlite = asExpoDatabase(new Database(':memory:'));
    await prepareDatabase(sqlite, withColumn);
    await expect(prepareDatabase(sqlite)).rejects.toThrow('newer version');
  });
});
