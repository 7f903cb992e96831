import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { putRows } from '../copy/copy.js';
import { prepareDatabase } from '../storage/database.js';
import { asExpoDatabase } from './support/nodeSqlite.js';

const COLUMNS = ['courseId', 'studentId', 'enrolledAt', 'presentCount', 'scoreBefore', 'stamp'];

const enrollment = (studentId, presentCount, scoreBefore) => ['net', studentId, '2026', presentCount, scoreBefore, 1];

let db;
let prepared;

const put = (...rows) => putRows(db, 'enrollments', COLUMNS, rows);
const stored = async () => (await db.selectFrom('enrollments').select(COLUMNS).execute()).map(Object.values);

beforeEach(async () => {
  const sqlite = asExpoDatabase(new Database(':memory:'));
  prepared = [];
  db = await prepareDatabase({ ...sqlite, prepareAsync: (text) => prepared.push(text) && sqlite.prepareAsync(text) });
  await put(enrollment('awa', 1, null), enrollment('binta', 1, 7.5));
  prepared = [];
});

test('rows that arrive together may be new, or differ in any column, to and from null', async () => {
  const rows = [enrollment('awa', 2, null), enrollment('binta', 1, null), enrollment('coumba', 0, 3)];
  await put(...rows);
  expect(await stored()).toEqual(rows);

  await put(enrollment('awa', 2, 0));
  expect(await stored()).toEqual([enrollment('awa', 2, 0), ...rows.slice(1)]);
});

test('a column that no row changes is not written again', async () => {
  await sql`create trigger kept before update of enrolledAt on enrollments begin select raise(abort, 'no'); end`.execute(
    db,
  );
  await put(enrollment('awa', 1, null));
  await put(enrollment('awa', 2, null));
  expect((await stored())[0]).toEqual(enrollment('awa', 2, null));
});

test('thousands of rows at once still replace those that are stored', async () => {
  const others = Array.from({ length: 3000 }, (_, index) => enrollment(`other ${index}`, 0, null));
  await put(enrollment('awa', 5, 9), ...others);
  expect((await stored())[0]).toEqual(enrollment('awa', 5, 9));
  expect(await stored()).toHaveLength(3002);
});

test('a statement is prepared once, and again only after it has failed', async () => {
  const add = (id) => db.insertInto('settings').values({ id, value: '1', stamp: 1 }).execute();
  await add('first');
  await add('second');
  expect(prepared).toHaveLength(1);

  await expect(add('second')).rejects.toMatchObject({ code: 'device_storage' });
  await add('third');
  expect(prepared).toHaveLength(2);
});
