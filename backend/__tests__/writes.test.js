import { randomUUID } from 'node:crypto';
import { findRows } from '../../common/queries/rows.js';
import { WRITES } from '../../common/writes/index.js';
import { bodyOf } from '../../dev/apiClient.js';
import { planMerge } from '../../common/queries/mergePlan.js';
import { answerWrite, performWrite, runWrite } from '../services/writes/runWrite.js';
import { backendPerTest } from './support/backend.js';
import { tableText } from './support/tableText.js';

const api = backendPerTest();
const keyed = (request, key) => request.set('Idempotency-Key', key);
const registerStudent = (tx, fields) => performWrite(tx, WRITES.createStudent, fields);
const filed = () => tableText(api, ['history', 'storedAnswers']);

describe('an Idempotency-Key', () => {
  it('applies simultaneous repeats once, and gives each the first answer and stamp', async () => {
    const fields = await api.make.studentFields();
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => keyed(api.clerk.post('/students', fields), 'one').expect(201)),
    );
    expect(new Set(answers.map(({ text, headers }) => text + headers['sanara-stamp'])).size).toBe(1);
    expect((await bodyOf(api.clerk.get('/students'))).total).toBe(1);
  });

  it('repeats a refusal even after its cause is gone', async () => {
    const [first, second] = await api.make.students(2);
    const course = await api.make.course({ capacity: 1, students: [first] });
    const enroll = (key) =>
      keyed(api.clerk.post(`/courses/${course.id}/enrollments`, { studentIds: [second.id] }), key);
    await enroll('full').expect(409);
    await api.clerk.put(`/courses/${course.id}`, { ...course, capacity: 2 }).expect(200);
    expect((await enroll('full').expect(409)).body.code).toBe('course_full');
    await enroll('again').expect(201);
  });

  it('belongs to one user, and outlives their role', async () => {
    const fields = await api.make.studentFields();
    const mine = await bodyOf(keyed(api.clerk.post('/students', fields), 'shared'));
    expect((await bodyOf(keyed(api.admin.post('/students', fields), 'shared'))).id).not.toBe(mine.id);
    await api.site.db.updateTable('users').set({ role: 'viewer' }).where('role', '=', 'clerk').execute();
    expect(await bodyOf(keyed(api.clerk.post('/students', fields), 'shared'))).toEqual(mine);
    await keyed(api.clerk.post('/students', fields), 'new').expect(403);
  });
});

it('keeps the writes that share a commit apart: each has its stamp, and a fault undoes only its own', async () => {
  const add = (name, fault) =>
    runWrite(api.site, null, async (tx) => {
      await performWrite(tx, WRITES.createSpecialty, { name });
      if (fault) throw fault;
      return tx.stamp;
    });
  const [first, broken, refused, last] = await Promise.allSettled([
    add('First'),
    add('Broken', new Error('bug')),
    add('first'),
    add('Last'),
  ]);

  expect([broken.reason.message, refused.reason.code, last.value - first.value]).toEqual(['bug', 'name_taken', 2]);
  expect(await bodyOf(api.viewer.get('/changes'))).toMatchObject({ stamp: last.value, total: 2 });
  expect(await findRows(api.site.db, 'history', { entity: 'specialties' })).toHaveLength(2);
});

describe('writes that share a commit', () => {
  const send = (writeKey, work) => answerWrite(api.site, { user: api.sessions.clerk.user, writeKey }, work);

  it('undo a refusal that comes after a change, and keep its answer and their own work', async () => {
    const add = (name) => (tx) => performWrite(tx, WRITES.createSpecialty, { name });
    const addTwice = async (tx) => [await add('Twice')(tx), await add('Twice')(tx)];
    const answers = await Promise.all([send('a', add('Before')), send('b', addTwice), send('c', add('After'))]);

    expect(answers.map(({ status }) => status)).toEqual([200, 409, 200]);
    expect((await bodyOf(api.viewer.get('/specialties'))).items).toMatchObject([{ name: 'After' }, { name: 'Before' }]);
    expect(await findRows(api.site.db, 'history', { entity: 'specialties' })).toHaveLength(2);
    expect((await send('b', add('Other'))).body.code).toBe('name_taken');
  });

  it('take a stamp each', async () => {
    const fields = await api.make.studentFields();
    const answers = await Promise.all(['a', 'b', 'c'].map((key) => send(key, (tx) => registerStudent(tx, fields))));
    const { stamp: last } = await bodyOf(api.viewer.get('/changes'));
    expect(answers.map(({ stamp }) => stamp)).toEqual([last - 2, last - 1, last]);
  });

  it('apply one key once', async () => {
    const fields = await api.make.studentFields();
    const [first, second] = await Promise.all([1, 2].map(() => send('same', (tx) => registerStudent(tx, fields))));
    expect(second).toEqual(first);
    expect((await bodyOf(api.clerk.get('/students'))).total).toBe(1);
  });

  it('keep no details of a student who is added and deleted among them', async () => {
    const fields = { ...(await api.make.studentFields({ fullName: 'Forgotten Person' })), id: randomUUID() };
    await Promise.all([
      send('add', (tx) => registerStudent(tx, fields)),
      send('delete', (tx) => performWrite(tx, WRITES.deleteStudent, { id: fields.id })),
    ]);
    expect(await findRows(api.site.db, 'history', { studentId: fields.id })).toHaveLength(2);
    expect(await filed()).not.toMatch('Forgotten');
  });

  it('file an edit under the record that its student is then merged into', async () => {
    const [kept, other] = await api.make.students(2);
    const ids = { id: kept.id, otherId: other.id };
    await Promise.all([
      send('edit', (tx) => performWrite(tx, WRITES.updateStudent, { ...other, fullName: 'Forgotten Person' })),
      send('merge', async (tx) =>
        performWrite(tx, WRITES.mergeStudents, {
          ...ids,
          version: (await planMerge(tx.db, ids)).version,
          choices: { fullName: 'kept' },
        }),
      ),
    ]);
    expect(JSON.stringify(await findRows(api.site.db, 'history', { studentId: kept.id }))).toMatch('Forgotten');
    await api.clerk.delete(`/students/${kept.id}`).expect(204);
    expect(await filed()).not.toMatch('Forgotten');
  });
});

it('applies nothing that comes from another epoch', async () => {
  const answer = await api.clerk.post('/students', await api.make.studentFields()).set('Sanara-Epoch', randomUUID());
  expect(answer.body.code).toBe('other_epoch');
  expect((await bodyOf(api.clerk.get('/students'))).total).toBe(0);
});

it('records who changed what, from what to what', async () => {
  const student = await api.make.student({ fullName: 'Awa Ba' });
  await api.clerk.put(`/students/${student.id}`, { ...student, fullName: 'Awa Bâ' }).expect(200);
  expect(await findRows(api.site.db, 'history', { studentId: student.id, action: 'update' })).toMatchObject([
    { userId: api.sessions.clerk.user.id, oldValues: '{"fullName":"Awa Ba"}', newValues: '{"fullName":"Awa Bâ"}' },
  ]);
});

it('erases a deleted student from history and stored answers', async () => {
  const fields = await api.make.studentFields({ fullName: 'Forgotten Person', nationalId: 'NNI5551234' });
  const student = await bodyOf(keyed(api.clerk.post('/students', fields), 'create'));
  await keyed(api.clerk.put(`/students/${student.id}`, { ...student, updatedAt: 'stale' }), 'conflict').expect(409);
  await api.clerk.delete(`/students/${student.id}`).expect(204);

  expect(await filed()).not.toMatch(/Forgotten|NNI5551234|1994-03-25/);
  expect((await keyed(api.clerk.post('/students', fields), 'create').expect(201)).body).toEqual({ id: student.id });
});
