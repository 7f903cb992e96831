import { rowKeyOf } from '../../common/schema/tables.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';

const api = backendPerTest();

/** The simplest possible device: a map of rows, kept by the feed. */
const follower = () => {
  const copy = new Map();
  let cursor = '';
  const pullPage = async (limit) => {
    const page = await bodyOf(api.viewer.get('/changes', { cursor, limit }));
    for (const { table, columns, rows } of page.batches) {
      for (const row of rows.map((values) =>
        Object.fromEntries(columns.map((column, index) => [column, values[index]])),
      )) {
        if (table === 'tombstones') copy.delete(`${row.entity} ${row.rowKey}`);
        else copy.set(`${table} ${rowKeyOf(table, row)}`, row);
      }
    }
    cursor = page.cursor;
    return page;
  };
  const pull = async (limit = 5000) => {
    while ((await pullPage(limit)).more);
    return copy;
  };
  return { pull, pullPage };
};

const countIn = (copy, table) => [...copy.keys()].filter((key) => key.startsWith(`${table} `)).length;

it('pages through the rows of one write, and catches up with writes made between pages', async () => {
  const students = await api.make.students(6);
  const course = await api.make.course({ students });
  await api.make.session(course, day(0), students, Array(6).fill('present'));

  const slow = follower();
  for (const [index, student] of students.entries()) {
    await slow.pullPage(4);
    if (index % 2) await api.clerk.delete(`/students/${student.id}`).expect(204);
    else await api.clerk.put(`/students/${student.id}`, { ...student, fullName: 'Renamed' }).expect(200);
  }
  const copy = await slow.pull(2);
  expect(copy).toEqual(await follower().pull());
  expect([countIn(copy, 'students'), countIn(copy, 'attendance')]).toEqual([3, 3]);
  expect(await slow.pullPage(2)).toMatchObject({ more: false, batches: [] });
});

it('leaves out the marks of an archived course, and sends them when it is unarchived', async () => {
  const students = await api.make.students(2);
  const course = await api.make.course({ students, endDate: day(-1) });
  await api.make.session(course, day(-1), students, ['present', 'absent']);
  await api.clerk.post(`/courses/${course.id}/archive`).expect(200);
  const device = follower();
  expect(countIn(await device.pull(), 'attendance')).toBe(0);
  await api.admin.post(`/courses/${course.id}/unarchive`).expect(200);
  expect(countIn(await device.pull(), 'attendance')).toBe(2);
});

it('refuses a cursor that is garbled, from another epoch, or ahead of the database', async () => {
  const codeFor = async (cursor) =>
    (await api.viewer.get('/changes', { cursor: Buffer.from(JSON.stringify(cursor)).toString('base64url') })).body.code;
  const { epoch, stamp } = await bodyOf(api.viewer.get('/changes'));
  expect(await codeFor('nonsense')).toBe('invalid');
  expect(await codeFor({ epoch: 'another', since: 0 })).toBe('other_epoch');
  expect(await codeFor({ epoch, since: stamp + 1 })).toBe('other_epoch');
});
