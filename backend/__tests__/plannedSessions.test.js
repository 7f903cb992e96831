import { sessionsInDoubt } from '../../common/rules/completion.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';

const api = backendPerTest();

const FIVE_DAYS = { startDate: day(-5), endDate: day(-1) };

it('counts completion on the larger of planned and recorded, in results, certificates and reports alike', async () => {
  const { make, clerk } = api;
  const students = await make.students(1);
  const course = await make.course({ ...FIVE_DAYS, students, plannedSessions: 5 });
  const url = `/courses/${course.id}`;
  const change = async (fields) =>
    bodyOf(clerk.put(url, { ...fields, updatedAt: (await bodyOf(clerk.get(url))).updatedAt }));
  const outcome = async () => {
    const { sessionsCounted, items } = await bodyOf(clerk.get(`${url}/results`));
    const { totals } = await bodyOf(clerk.get('/reports/period', { from: day(-9), to: day() }));
    return [sessionsCounted, items[0].completed, totals.completions];
  };
  await make.session(course, day(-5), students, ['present']);
  await make.session(course, day(-4), students, ['present']);
  expect(await outcome()).toEqual([5, false, 0]);
  expect(await bodyOf(clerk.post(`${url}/certificates`))).toEqual({ items: [] });
  expect(await change({ title: 'Renamed' })).toMatchObject({ plannedSessions: 5 });

  await change({ plannedSessions: 1 });
  expect(await outcome()).toEqual([2, true, 1]);
  await bodyOf(clerk.post(`${url}/certificates`));
  await change({ plannedSessions: '٥' });
  expect((await bodyOf(clerk.get(`${url}/certificates`))).items).toMatchObject([{ status: 'flagged' }]);
});

it.each([0, 2.5, 6, 'some'])('refuses a plan of %p sessions in five days', async (plannedSessions) => {
  const course = await api.make.course(FIVE_DAYS);
  const { body } = await api.clerk.put(`/courses/${course.id}`, { ...course, plannedSessions }).expect(400);
  expect(body.fieldCodes).toEqual({ plannedSessions: 'sessions_range' });
});

it('doubts only a course with no plan and rolls for under half of its days', () => {
  const doubts = (sessionCount, plannedSessions) => sessionsInDoubt({ ...FIVE_DAYS, sessionCount, plannedSessions });
  expect([doubts(0), doubts(1), doubts(2), doubts(3), doubts(1, 1)]).toEqual([false, true, true, false, false]);
  expect(sessionsInDoubt({ ...FIVE_DAYS, sessionCount: 2, importedSessions: 2 })).toBe(false);
});
