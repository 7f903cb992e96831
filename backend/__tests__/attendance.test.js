import { dateIn } from '../../common/rules/dates.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();
let course, students;

const save = (records, sessionDate = day(-1)) =>
  api.clerk.put(`/courses/${course.id}/attendance`, { sessionDate, records });
const mark = (index, status, updatedAt) => ({ studentId: students[index].id, status, updatedAt });
const unmarked = (index) => ({ ...mark(index, 'absent'), marked: false });
const statuses = async () => {
  const { items } = await bodyOf(api.viewer.get(`/courses/${course.id}/attendance`, { sessionDate: day(-1) }));
  return students.map(({ id }) => items.find((item) => item.studentId === id)?.status);
};

beforeEach(async () => {
  students = await api.make.students(4);
  course = await api.make.course({ students });
});

it('gives a rate of 75 for 3 present and 1 absent, and leaves the excused out', async () => {
  await api.make.session(course, day(-1), students, ['present', 'present', 'present', 'absent']);
  await api.make.session(course, day(-2), students, Array(4).fill('excused'));
  expect(await bodyOf(api.viewer.get(`/courses/${course.id}`))).toMatchObject({
    attendanceRate: 75,
    sessionCount: 2,
    updatedAt: course.updatedAt,
  });
  expect((await bodyOf(api.viewer.get(`/courses/${course.id}/sessions`))).items).toEqual([
    { sessionDate: day(-1), present: 3, absent: 1, excused: 0 },
    { sessionDate: day(-2), present: 0, absent: 0, excused: 4 },
  ]);
});

it('refuses a date in the future or outside the course', async () => {
  expect((await save([mark(0, 'present')], day(2))).body.code).toBe('session_in_future');
  expect((await save([mark(0, 'present')], day(-6))).body.code).toBe('session_outside_course');
});

it('takes "today" from the organisation’s time zone', async () => {
  const earliestToday = dateIn('Pacific/Kiritimati', Date.now());
  await api.admin.put('/settings', { timeZone: 'Pacific/Pago_Pago' }).expect(200);
  await save([mark(0, 'present')], earliestToday).expect(400);
  await api.admin.put('/settings', { timeZone: 'Pacific/Kiritimati' }).expect(200);
  await save([mark(0, 'present')], earliestToday).expect(200);
  await api.admin.put('/settings', { timeZone: 'UTC' }).expect(200);
});

it('lets two halves of a room both stand', async () => {
  await save([mark(0, 'present'), mark(1, 'excused'), unmarked(2), unmarked(3)]).expect(200);
  await save([unmarked(0), unmarked(1), mark(2, 'present'), unmarked(3)]).expect(200);
  expect(await statuses()).toEqual(['present', 'excused', 'present', 'absent']);
});

it('refuses the whole sheet over a mark that its author has not seen, and names the row', async () => {
  const [stored] = (await bodyOf(save([mark(0, 'present')]))).items;
  const refused = await save([mark(0, 'absent'), mark(1, 'present')]).expect(409);
  expect(refused.body.rows).toEqual([{ studentId: students[0].id, code: 'updated_elsewhere', current: stored }]);
  expect(await statuses()).toEqual(['present', undefined, undefined, undefined]);

  expect((await bodyOf(save([mark(0, 'present')]))).items).toEqual([stored]);
  await save([mark(0, 'absent', stored.updatedAt)]).expect(200);
  await save([mark(0, 'excused', stored.updatedAt)]).expect(409);
});

it('does not bring back a mark whose session was deleted', async () => {
  const [stored] = (await bodyOf(save([mark(0, 'present')]))).items;
  await api.clerk.delete(`/courses/${course.id}/attendance`).expect(400);
  await api.clerk.delete(`/courses/${course.id}/attendance`, { sessionDate: day(-1) }).expect(204);
  expect((await save([mark(0, 'absent', stored.updatedAt)])).body.rows).toMatchObject([{ current: null }]);
  expect(await bodyOf(api.viewer.get(`/courses/${course.id}`))).toMatchObject({
    attendanceRate: null,
    sessionCount: 0,
  });
});

it('refuses someone who is not enrolled, or is listed twice', async () => {
  const stranger = await api.make.student();
  expect((await save([{ studentId: stranger.id, status: 'present' }])).body.code).toBe('not_enrolled');
  expect((await save([mark(0, 'present'), mark(0, 'absent')])).body.fieldCodes).toEqual({
    records: 'student_repeated',
  });
});
