import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { jest } from '@jest/globals';
import { WRITES } from '../../common/writes/index.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();

const call = (method, path, body, more) => ({ key: randomUUID(), method, path, body, ...more });
const send = async (writes, who = api.clerk) => (await bodyOf(who.post('/writes', { writes }))).results;
const statusesOf = (results) => results.map(({ status }) => status);
const newStudent = async () => ({ ...(await api.make.studentFields()), id: randomUUID() });
const sendZipped = (batch) =>
  fetch(`${api.url}/api/writes`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${api.sessions.clerk.token}`,
      'Content-Type': 'application/json',
      'Content-Encoding': 'gzip',
    },
    body: gzipSync(JSON.stringify(batch)),
  });

afterEach(() => jest.restoreAllMocks());

it('runs writes in order, each with its own verdict, and repeats them all when the batch comes again', async () => {
  const [student, course] = [await newStudent(), await api.make.course()];
  const enroll = () => call('POST', `/courses/${course.id}/enrollments`, { studentIds: [student.id] });
  const records = [{ studentId: student.id, status: 'present' }];
  const writes = [
    enroll(),
    call('POST', '/students', student),
    enroll(),
    call('post', '/users', {}),
    call('put', `/courses/${course.id}/attendance`, { sessionDate: day(0), records }),
    call('DELETE', `/students/${student.id}?updatedAt=stale`),
  ];
  const results = await send(writes);

  expect(statusesOf(results)).toEqual([400, 201, 201, 404, 200, 409]);
  expect(results.map(({ key }) => key)).toEqual(writes.map(({ key }) => key));
  expect(results[4]).toMatchObject({ stamp: results[2].stamp + 1, body: {} });
  expect(await bodyOf(api.clerk.get(`/students/${student.id}`))).toMatchObject({ presentCount: 1 });
  expect(await (await sendZipped({ writes })).json()).toEqual({ results });
});

it('shares its keys with the single routes, and shows an answer only to its own user', async () => {
  const write = call('post', '/students', await api.make.studentFields());
  const [{ body, stamp }] = await send([write]);
  const alone = await bodyOf(api.clerk.post('/students', write.body).set('Idempotency-Key', write.key));

  expect(alone).toMatchObject({ ...body, id: expect.any(String), fullName: write.body.fullName });
  expect(await bodyOf(api.clerk.get(`/writes/${write.key}`))).toEqual({
    key: write.key,
    status: 201,
    body: alone,
    stamp,
  });
  await api.admin.get(`/writes/${write.key}`).expect(404);
});

it('refuses for good a write that was withdrawn before it came, and undoes none that had come', async () => {
  const [early, late] = [await api.make.studentFields(), await api.make.studentFields()].map((fields) =>
    call('post', '/students', fields),
  );
  await send([early]);
  expect(await bodyOf(api.clerk.delete(`/writes/${early.key}`))).toMatchObject({ key: early.key, status: 201 });
  expect(await bodyOf(api.clerk.delete(`/writes/${late.key}`))).toMatchObject({ body: { code: 'server_error' } });

  expect(statusesOf(await send([early, late]))).toEqual([201, 409]);
  await api.clerk.delete(`/writes/${'k'.repeat(201)}`).expect(400);
});

it('repeats a long answer as it first was', async () => {
  const students = await api.make.students(12);
  const { id } = await api.make.course({ students, capacity: 12 });
  const save = (status, key) =>
    api.clerk
      .put(`/courses/${id}/attendance`, {
        sessionDate: day(0),
        records: students.map((student) => ({ studentId: student.id, status, seen: { status: 'present' } })),
      })
      .set('Idempotency-Key', key);
  const first = await bodyOf(save('present', id));
  await save('absent', randomUUID()).expect(200);
  expect([first.items.length, await bodyOf(save('present', id))]).toEqual([12, first]);
});

it('ends at a write that the server fails on, keeps those before it, and takes the rest again under their keys', async () => {
  const writes = [];
  while (writes.length < 3) writes.push(call('post', '/students', await newStudent()));
  const { answer } = WRITES.createStudent;
  jest.spyOn(api.site.log, 'error').mockImplementation(() => {});
  jest.spyOn(WRITES.createStudent, 'answer').mockImplementation((tx, values) => {
    if (values.id === writes[1].body.id) throw new Error('bug');
    return answer(tx, values);
  });

  expect(statusesOf(await send(writes))).toEqual([201, 500]);
  for (const { body } of writes.slice(1)) await api.clerk.get(`/students/${body.id}`).expect(404);
  jest.restoreAllMocks();
  expect(statusesOf(await send(writes))).toEqual([201, 201, 201]);
});

it('holds each write to its own route’s role, and takes no upload', async () => {
  const { id } = await api.make.student();
  const file = { fileKey: 'another', mimeType: 'application/pdf', sizeBytes: 1 };
  const writes = [
    call('post', '/specialties', { name: 'Smoking' }),
    call('post', `/students/${id}/documents/undertaking`, { file }),
  ];
  expect(statusesOf(await send(writes))).toEqual([403, 404]);
  expect(statusesOf(await send(writes, api.admin))).toEqual([201, 404]);
});

it.each([
  ['2026-03-01T09:30:00+01:00', '2026-03-01T08:30:00.000Z'],
  ['2999-01-01T00:00:00.000Z', null],
  ['yesterday', null],
  [undefined, null],
])('files a change made at %s in history as made at %s', async (savedAt, expected) => {
  const student = await newStudent();
  await send([call('post', '/students', student, { savedAt })]);
  expect((await bodyOf(api.clerk.get(`/students/${student.id}/history`))).items).toMatchObject([{ savedAt: expected }]);
});

it('refuses a whole batch that is too long, too large once unzipped, or from another epoch', async () => {
  const write = call('post', '/students', await newStudent());
  const tooMany = await api.clerk.post('/writes', { writes: Array(501).fill(write) }).expect(400);
  const stale = await api.clerk.post('/writes', { writes: [write] }).set('Sanara-Epoch', randomUUID());
  const tooLarge = await sendZipped({ writes: [write], padding: ' '.repeat(9_000_000) });

  expect([tooMany.body.code, stale.body.code, tooLarge.status]).toEqual(['too_many', 'other_epoch', 413]);
  await api.clerk.get(`/writes/${write.key}`).expect(404);
});

test('a batch with no list, or a write with no key, is refused in words', async () => {
  expect((await api.clerk.post('/writes', {}).expect(400)).body.fieldCodes).toEqual({ writes: 'required' });
  const { body } = await api.clerk.post('/writes', { writes: [{ method: 'POST', path: '/students' }] }).expect(400);
  expect(Object.values(body.fieldCodes)).toEqual(['required']);
});
