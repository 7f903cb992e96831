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
