import { bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();
const resultsOf = (course) => bodyOf(api.viewer.get(`/courses/${course.id}/results`));
const completions = async (course) => (await resultsOf(course)).items.map(({ completed }) => completed);

describe('completion', () => {
  afterEach(() => api.admin.put('/settings', { completionPercent: 75 }));

  it('takes presence at 75% of the sessions, or at the share that is set', async () => {
    const course = await endedCourse(api.make, { Awa: 'pppa', Binta: 'ppaa' });
    expect(await completions(course)).toEqual([true, false]);
    await api.admin.put('/settings', { completionPercent: 50 });
    expect(await completions(course)).toEqual([true, true]);
  });

  it('keeps the share that a course was archived with, in its results, its certificates and reports', async () => {
    const course = await endedCourse(api.make, { Awa: 'pppa' }, { kind: 'rehabilitation' });
    const figures = async () => {
      const { completionPercent, items } = await resultsOf(course);
      const { totals } = await bodyOf(
        api.viewer.get('/reports/period', { from: day(-9), to: day(0), kind: course.kind }),
      );
      return [completionPercent, items[0].standing, totals.completions];
    };
    for (const step of ['certificates', 'archive']) await bodyOf(api.clerk.post(`/courses/${course.id}/${step}`));
    await api.admin.put('/settings', { completionPercent: 90 });
    expect(await figures()).toEqual([75, 'valid', 1]);
    await bodyOf(api.admin.post(`/courses/${course.id}/unarchive`));
    expect(await figures()).toEqual([90, 'flagged', 0]);
  });

  it('is not earned by one presence and four excuses, though the rate is 100%', async () => {
    const course = await endedCourse(api.make, { Awa: 'peeee' });
    expect((await bodyOf(api.viewer.get(`/courses/${course.id}`))).attendanceRate).toBe(100);
    expect(await completions(course)).toEqual([false]);
  });

  it('waits for the day after the course, and for a session', async () => {
    expect(await completions(await endedCourse(api.make, { Awa: 'p' }, { endDate: day(0) }))).toEqual([false]);
    expect(await completions(await endedCourse(api.make, { Awa: '' }))).toEqual([false]);
  });
});

describe('a sheet of scores', () => {
  let course;
  const save = (...rows) =>
    api.clerk.put(`/courses/${course.id}/scores`, {
      records: rows.map((row, index) => ({ studentId: course.students[index].id, ...row })),
    });
  const scores = async () => (await resultsOf(course)).items.map((row) => [row.scoreBefore, row.scoreAfter, row.gain]);
  const NO_SCORES = [null, null, null];

  beforeEach(async () => {
    course = await endedCourse(api.make, { Awa: '', Binta: '' });
  });

  it('gives each gain, and the means of those who sat both tests', async () => {
    await bodyOf(save({ scoreBefore: '٨٫١', scoreAfter: '14,25' }, { scoreAfter: 0 }));
    expect(await scores()).toEqual([
      [8.1, 14.25, 6.15],
      [null, 0, null],
    ]);
    expect((await resultsOf(course)).meanScores).toEqual({ count: 1, before: 8.1, after: 14.25, gain: 6.15 });
  });

  it.each([-1, 100.5, 1.234, 'good', [5], 'Infinity'])('saves nothing when a score is %j', async (scoreAfter) => {
    const { body } = await save({ scoreBefore: 5 }, { scoreAfter });
    expect(body.fieldCodes).toEqual({ 'records[1].scoreAfter': 'test_score_range' });
    expect(await scores()).toEqual([NO_SCORES, NO_SCORES]);
  });

  it.each([{}, { records: 'all' }, { records: [] }, { records: [null] }])('is refused as %j', async (body) => {
    expect((await api.clerk.put(`/courses/${course.id}/scores`, body)).status).toBe(400);
  });

  it('saves nothing when it names someone who is not enrolled', async () => {
    const { body } = await save({ scoreBefore: 5 }, { studentId: (await api.make.student()).id, scoreBefore: 5 });
    expect(body.code).toBe('not_enrolled');
    expect(await scores()).toEqual([NO_SCORES, NO_SCORES]);
  });

  it('does not overwrite a score that its author has not seen', async () => {
    await save({}, { scoreBefore: 7 });
    const { status, body } = await save({ scoreBefore: 5 }, { scoreBefore: 9 });
    expect([status, body.rows]).toEqual([409, [{ studentId: course.students[1].id, code: 'updated_elsewhere' }]]);
    expect(await scores()).toEqual([NO_SCORES, [7, null, null]]);

    await bodyOf(save({}, { scoreBefore: null, seen: { scoreBefore: 7 } }));
    expect(await scores()).toEqual([NO_SCORES, NO_SCORES]);
  });

  it('lets two people each enter one of the tests', async () => {
    await Promise.all([bodyOf(save({ scoreBefore: 12 })), bodyOf(save({ scoreAfter: 10 }))]);
    expect(await scores()).toEqual([[12, 10, -2], NO_SCORES]);
  });

  it('is refused once the course is archived', async () => {
    await api.clerk.post(`/courses/${course.id}/archive`);
    expect((await save({ scoreBefore: 5 })).body.code).toBe('course_archived');
  });
});

describe('a head count', () => {
  const awareness = () => api.make.course({ kind: 'awareness', endDate: day(-1) });
  const count = ({ id, updatedAt }, headCountFemale, headCountMale) =>
    api.clerk.put(`/courses/${id}/head-count`, { updatedAt, headCountFemale, headCountMale });

  it('stays apart from those enrolled, and survives an edit of the course', async () => {
    const counted = await bodyOf(count(await awareness(), 120, 0));
    const edited = await bodyOf(api.clerk.put(`/courses/${counted.id}`, { ...counted, title: 'Closed season' }));
    expect(edited).toMatchObject({ headCountFemale: 120, headCountMale: 0, enrolledCount: 0 });
  });

  it('does not overwrite a count made meanwhile', async () => {
    const course = await awareness();
    await count(course, 120, 80);
    expect((await count(course, 1, 1)).body).toMatchObject({
      code: 'updated_elsewhere',
      current: { headCountMale: 80 },
    });
  });

  it('is refused for other kinds, archived courses and impossible numbers', async () => {
    expect((await count(await api.make.course(), 1, 1)).body.code).toBe('not_awareness');
    const course = await awareness();
    expect(Object.values((await count(course, -1, 2.5)).body.fieldCodes)).toEqual(Array(2).fill('head_count_range'));
    const archived = await bodyOf(api.clerk.post(`/courses/${course.id}/archive`));
    expect((await count(archived, 1, 1)).body.code).toBe('course_archived');
  });
});

it('counts a crowd in a report only once its day has come', async () => {
  for (const [date, headCountFemale] of [
    [day(0), 205],
    [day(1), 1000],
  ]) {
    const { id, updatedAt } = await api.make.course({ kind: 'awareness', startDate: date, endDate: date });
    await bodyOf(api.clerk.put(`/courses/${id}/head-count`, { headCountFemale, updatedAt }));
  }
  const { headCounts } = await bodyOf(api.viewer.get('/reports/period', { from: day(0), to: day(1) }));
  expect(headCounts).toEqual({ courses: 1, female: 205, male: 0 });
});
