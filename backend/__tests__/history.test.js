import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { runWrite } from '../services/writes/runWrite.js';
import { backendPerTest } from './support/backend.js';

const api = backendPerTest();
const entries = async (client, path, query) => (await bodyOf(client.get(path, query))).items;

it('tells who changed a student, when, and from what to what', async () => {
  const student = await api.make.student({ fullName: 'Awa Ba' });
  await api.clerk.put(`/students/${student.id}`, { ...student, phone: '22000001' }).expect(200);
  expect(await entries(api.viewer, `/students/${student.id}/history`)).toMatchObject([
    {
      action: 'update',
      userName: api.sessions.clerk.user.name,
      at: expect.stringMatching(/Z$/),
      oldValues: { phone: null },
      newValues: { phone: '22000001' },
    },
    { action: 'create', studentName: 'Awa Ba' },
  ]);
});

it('shows a session as one entry of its course, which opens into its marks', async () => {
  const students = await api.make.students(3);
  const course = await api.make.course({ students });
  await api.make.session(course, day(0), students, ['present', 'absent', 'excused']);
  const path = `/courses/${course.id}/history`;

  const batches = await entries(api.viewer, path);
  expect(batches.map(({ entity, batchSize }) => [entity, batchSize])).toEqual([
    ['attendance', 3],
    ['enrollments', 3],
    ['courses', 1],
  ]);
  expect((await entries(api.viewer, path, { batch: batches[0].id })).map(({ newValues }) => newValues.status)).toEqual([
    'excused',
    'absent',
    'present',
  ]);
  expect((await entries(api.viewer, `/students/${students[1].id}/history`))[0]).toMatchObject({
    batchSize: 1,
    courseTitle: course.title,
    newValues: { status: 'absent' },
  });
});

it('tells each mark of a roll call in full, also after a merge and once the first student is erased', async () => {
  const [first, other, kept] = await api.make.students(3, { fullName: 'Awa Ba' });
  const course = await api.make.course({ students: [first, other] });
  for (const date of [day(-1), day(0)]) await api.make.session(course, date, [first, other], ['present', 'excused']);
  const marksOf = ({ id }, query) => entries(api.viewer, `/students/${id}/history`, { entity: 'attendance', ...query });
  const expected = (await marksOf(first)).map(({ id, studentName, ...entry }) => ({
    ...entry,
    studentId: other.id,
    rowKey: entry.rowKey.replace(first.id, other.id),
    newValues: { status: 'excused', marked: 1 },
  }));
  const filters = { userId: expected[1].userId, courseId: course.id, action: 'create', from: day(-1) };
  expect(await marksOf(other, filters)).toMatchObject(expected);

  const pair = `/duplicates/${kept.id}/${other.id}`;
  await api.admin.post(`${pair}/merge`, await bodyOf(api.admin.get(pair))).expect(200);
  await api.admin.delete(`/students/${first.id}`).expect(204);
  expect((await marksOf(kept)).slice(-2)).toMatchObject(
    expected.map((entry) => ({ ...entry, studentId: kept.id, mergedFrom: other.id })),
  );
});

it('keeps sign-ins and downloads for the administrator’s list, which filters', async () => {
  const course = await api.make.course();
  const { user } = api.sessions.viewer;
  await runWrite(api.site, user, (tx) => tx.note('download', 'courseReport', { courseId: course.id }));

  expect(await entries(api.clerk, `/courses/${course.id}/history`, { action: 'download' })).toEqual([]);
  await api.clerk.get('/courses/%20/history').expect(404);
  expect((await entries(api.admin, '/history', { userId: user.id })).map(({ action }) => action)).toEqual([
    'download',
    'signIn',
  ]);
  expect(await entries(api.admin, '/history', { entity: 'courses', from: day(-1), before: day(2) })).toHaveLength(1);
  expect(await entries(api.admin, '/history', { before: day(-1) })).toEqual([]);
  expect(JSON.stringify(await entries(api.admin, '/history'))).not.toMatch(/\$2[aby]\$/);
});

it('keeps with a changed birth whether only its year is known', async () => {
  const student = await api.make.student({ birthDate: '1987' });
  await api.clerk.put(`/students/${student.id}`, { ...student, birthDate: '1988' }).expect(200);
  expect((await entries(api.viewer, `/students/${student.id}/history`))[0]).toMatchObject({
    oldValues: { birthDate: '1987-07-01', birthYearOnly: 1 },
    newValues: { birthDate: '1988-07-01', birthYearOnly: 1 },
  });
});

it('still names a village, a subject, a teacher and a user once they are deleted', async () => {
  const { villageId, specialtyId } = await api.make.basics();
  const { village } = await api.make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye']);
  const subject = await bodyOf(api.admin.post('/subjects', { name: 'Knots', nameFr: 'Nœuds', specialtyId }));
  const teacher = await api.make.teacher({ name: 'Oumar Sy' });
  const course = await api.make.course({ villageId: village.id, subjectIds: [subject.id], leadTeacherId: teacher.id });
  await api.clerk
    .put(`/courses/${course.id}`, { ...course, villageId, subjectIds: [], leadTeacherId: null })
    .expect(200);
  const { user } = api.sessions.clerk;
  for (const path of [
    `/regions/${village.id}`,
    `/subjects/${subject.id}`,
    `/teachers/${teacher.id}`,
    `/users/${user.id}`,
  ])
    await api.admin.delete(path).expect(204);

  expect(await entries(api.admin, '/history/users')).toContainEqual({ id: user.id, name: user.name, deleted: true });
  expect(await entries(api.admin, '/history', { userId: user.id, courseId: course.id })).toMatchObject([
    { entity: 'courseStaff', personName: 'Oumar Sy' },
    { entity: 'courses', deletedItems: { [village.id]: { name: 'Guiraye' }, [subject.id]: { nameFr: 'Nœuds' } } },
  ]);
});

it('tells what was done to a merged record from what was done to the kept one', async () => {
  const [kept, other] = await api.make.students(2, { fullName: 'Awa Ba' });
  const course = await api.make.course({ students: [other] });
  const pair = `/duplicates/${kept.id}/${other.id}`;
  await api.admin.post(`${pair}/merge`, await bodyOf(api.admin.get(pair))).expect(200);
  const told = async (path) =>
    (await entries(api.viewer, path)).map((entry) => [entry.action, entry.entity, entry.studentName, entry.mergedFrom]);

  expect(await told(`/students/${kept.id}/history`)).toEqual([
    ['create', 'merges', 'Awa Ba', null],
    ['create', 'enrollments', 'Awa Ba', null],
    ['create', 'enrollments', 'Awa Ba', other.id],
    ['create', 'students', 'Awa Ba', other.id],
    ['create', 'students', 'Awa Ba', null],
  ]);
  expect(await told(`/courses/${course.id}/history`)).toContainEqual(['delete', 'enrollments', 'Awa Ba', other.id]);
});
