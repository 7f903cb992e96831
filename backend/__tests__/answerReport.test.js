import { FIGURES } from '../../common/rules/periodReport.js';
import { bodyOf } from '../../dev/apiClient.js';
import { groupsToHide } from '../services/sensitive/smallGroups.js';
import { addQuestions } from './support/askedRegister.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf, pdfText, sheetsOf } from './support/files.js';
import { clientWith } from './support/twoStates.js';

const api = backendPerFile();
const YEAR = { from: '2024-01-01', to: '2024-12-31' };
let livelihood, disability, river, lake, disabled;

/** Holds a course for 24 people, of whom the first have a disability and the last five were not asked. Two in three are women. */
const holdCourse = async (name, disabledCount) => {
  const project = await bodyOf(api.admin.post('/projects', { name, startDate: YEAR.from }));
  const students = [];
  for (let nth = 0; nth < 24; nth++) {
    const answers =
      nth < 19 ? { [disability.id]: nth < disabledCount, [livelihood.id]: nth % 9 ? 'fishing' : 'trade' } : {};
    students.push(await api.make.student({ gender: nth % 3 ? 'female' : 'male', birthDate: '1970', answers }));
  }
  const dates = { startDate: '2024-02-01', endDate: '2024-02-01' };
  const course = await api.make.course({ students, capacity: 30, kind: 'training', projectId: project.id, ...dates });
  await api.make.session(course, dates.endDate, students, Array(24).fill('present'));
  const indicator = {
    projectId: project.id,
    name: 'With a disability',
    figure: 'trained',
    filters: { answer: disabled },
  };
  return { ...project, students, course, indicator: await bodyOf(api.admin.post('/indicators', indicator)) };
};

beforeAll(async () => {
  ({ livelihood, disability } = await addQuestions(api.admin));
  disabled = `${disability.id}:true`;
  [river, lake] = [await holdCourse('River', 7), await holdCourse('Lake', 2)];
});

const reportFor = (caller, query) => bodyOf(caller.get('/reports/period', { ...YEAR, ...query }));

/** A figure for each group of a question, such as yes, no and not asked. */
const column = ({ byAnswer }, figure = 'people', { id } = disability) =>
  byAnswer.filter(({ key }) => key.startsWith(id)).map((row) => row[figure]);

const progressOf = async (caller, { id }, period = YEAR) =>
  (await bodyOf(caller.get(`/projects/${id}/progress`, period))).items[0];

it('breaks a report down by each answer, as its filter and its names do', async () => {
  const report = await reportFor(api.clerk);
  expect([column(report), column(report, 'people', livelihood)]).toEqual([
    [9, 29, 10],
    [32, 0, 6, 0, 10],
  ]);
  for (const { key, ...figures } of report.byAnswer)
    expect((await reportFor(api.clerk, { answer: key })).totals).toEqual(figures);
  const names = await bodyOf(api.clerk.get('/reports/period/names', { ...YEAR, answer: disabled, figure: 'women' }));
  expect(names.total).toBe(5);
  expect(await progressOf(api.clerk, lake)).toMatchObject({ period: 2, women: { period: 1 } });
});

it.each([{}, { figuresOnly: true }])(
  'gives a viewer %j no small group, nor the means to work one out',
  async (access) => {
    const viewer = await clientWith(api, { role: 'viewer', ...access });
    const whole = await reportFor(viewer);
    expect(column(whole)).toEqual([9, 29, 10]);
    // Five women among the nine would leave four men.
    expect(column(whole, 'women').slice(0, 2)).toEqual([null, null]);
    expect(column(whole, 'personDays')).toEqual([null, null, null]);
    // The Lake's two could be had from its total, or from the programme's nine and the River's seven.
    for (const { id: projectId } of [lake, river])
      expect(column(await reportFor(viewer, { projectId }))).toEqual([null, null, 5]);
    for (const project of [lake, river])
      expect(await progressOf(viewer, project)).toMatchObject({
        period: null,
        sinceStart: null,
        women: { period: null },
      });

    for (const query of [{ gender: 'female' }, { to: '2024-12-30' }, { answer: `${livelihood.id}:fishing` }]) {
      const narrowed = await reportFor(viewer, query);
      expect(new Set(FIGURES.flatMap((figure) => column(narrowed, figure)))).toEqual(new Set([null]));
      expect(column(narrowed, 'people', livelihood)).not.toContain(null);
    }
  },
);

it('hides the same in a viewer’s files', async () => {
  const query = { ...YEAR, projectId: lake.id, lang: 'en' };
  const peopleIn = async (caller) => {
    const { Answers: rows } = await sheetsOf(await bytesOf(caller.get('/reports/period.xlsx', query)));
    return rows.find(([name]) => name.includes('Has a disability') && name.includes('Yes'))[1] ?? null;
  };
  expect([await peopleIn(api.clerk), await peopleIn(api.viewer)]).toEqual([2, null]);
  expect(await pdfText(await bytesOf(api.viewer.get('/reports/period.pdf', query)))).toContain('Hidden figures');
});

it('hides the same in kept reports, and tells a viewer nothing of whom they count', async () => {
  const keep = async (body) =>
    `/reports/kept/${(await bodyOf(api.clerk.post('/reports/kept', { ...YEAR, ...body }))).id}`;
  const [filtered, progress] = [await keep({ answer: disabled }), await keep({ projectId: lake.id, progress: true })];
  const impactFor = async (caller) =>
    (await bodyOf(caller.get('/reports/impact', { studentId: lake.students[0].id }))).keptReports;
  expect([await impactFor(api.clerk), await impactFor(api.viewer)]).toEqual([2, 0]);
  const [whole, ofLake] = [await keep({}), await keep({ projectId: lake.id })];

  await api.viewer.get(filtered).expect(404);
  expect(column(await bodyOf(api.viewer.get(whole)))).toEqual([9, 29, 10]);
  expect(column(await bodyOf(api.viewer.get(ofLake)))).toEqual([null, null, 5]);
  const { items } = await bodyOf(api.viewer.get('/reports/kept'));
  expect(items.map((report) => [column(report)[0], report.progress?.items[0].period ?? null])).toEqual(
    Array(3).fill([null, null]),
  );

  for (const { id } of lake.students.slice(2, 6)) {
    const { updatedAt } = await bodyOf(api.clerk.get(`/students/${id}`));
    await bodyOf(api.clerk.put(`/students/${id}`, { updatedAt, answers: { [disability.id]: true } }));
  }
  const line = { figure: 'trained', indicatorId: lake.indicator.id, span: 'period' };
  expect((await bodyOf(api.clerk.get(`${progress}/differences/records`, line))).total).toBe(4);
  await api.viewer.get(`${progress}/differences/records`, line).expect(404);
  expect((await bodyOf(api.viewer.get(`${progress}/differences`))).items).toEqual([]);
  expect((await bodyOf(api.viewer.get(progress))).progress.items[0].period).toBeNull();
  expect([(await progressOf(api.viewer, lake)).period, (await progressOf(api.viewer, river)).period]).toEqual([6, 7]);
});

it('pages through those who gave an answer', async () => {
  const query = { answer: `${livelihood.id}:fishing`, pageSize: 30, page: 2 };
  expect(await bodyOf(api.viewer.get('/students', query))).toMatchObject({ total: 32, items: [{}, {}] });
});

it('goes on hiding a kept report once its question has lost its answers and been removed', async () => {
  const question = { about: 'student', type: 'yesNo', name: 'Refugee', sensitive: true };
  const { id } = await bodyOf(api.admin.post('/questions', question));
  const student = `/students/${lake.students[0].id}`;
  const answer = async (value) =>
    bodyOf(api.clerk.put(student, { ...(await bodyOf(api.clerk.get(student))), answers: { [id]: value } }));
  await answer(true);
  const kept = await bodyOf(api.clerk.post('/reports/kept', { ...YEAR, answer: `${id}:true` }));
  await answer(null);
  await api.admin.delete(`/questions/${id}`).expect(204);
  await api.viewer.get(`/reports/kept/${kept.id}`).expect(404);
});

it('hides a year to date that is only a few more than its period', async () => {
  const students = [...river.students.slice(0, 5), ...river.students.slice(12)];
  const dates = { startDate: '2024-05-01', endDate: '2024-05-01' };
  const course = await api.make.course({ students, capacity: 30, kind: 'training', projectId: river.id, ...dates });
  await api.make.session(course, dates.endDate, students, Array(students.length).fill('present'));
  const quarter = { from: '2024-04-01', to: '2024-06-30' };
  expect(await progressOf(api.clerk, river, quarter)).toMatchObject({ period: 5, yearToDate: 7 });
  expect(await progressOf(api.viewer, river, quarter)).toMatchObject({ period: 5, yearToDate: null });
});

it('groups by a visit’s question as it had been answered by the end of the period', async () => {
  const earns = await bodyOf(api.admin.post('/questions', { about: 'followUp', type: 'yesNo', name: 'Earns more' }));
  const visit = { studentId: lake.students[0].id, courseId: lake.course.id, outcome: 'interviewed' };
  await bodyOf(api.clerk.post('/follow-ups', { ...visit, visitDate: '2024-09-01', answers: { [earns.id]: true } }));
  await bodyOf(api.clerk.post('/follow-ups', { ...visit, visitDate: '2025-03-01', answers: { [earns.id]: false } }));
  expect(column(await reportFor(api.viewer), 'people', earns)).toEqual([1, 0, 47]);
  expect((await reportFor(api.viewer, { answer: `${earns.id}:true` })).totals.people).toBe(1);
});

it.each([
  ['a small group takes the largest with it', [3, 40, 9, 20], [0, 1]],
  ['a few who were not asked leave the rare answer shown', [12, 90, 2], [1, 2]],
  ['empty groups don’t tell which is the small one', [0, 1, 30, 8, 0], [0, 1, 2, 4]],
  ['an answer that everyone gave is each one’s', [8, 0, 20], [0, 1]],
  ['large groups are all shown', [5, 0, 60, 0], []],
])('%s', (_rule, sizes, hidden) => {
  const groups = sizes.map((size, index) => ({ size, people: size, others: [], isAnswer: index < sizes.length - 1 }));
  expect(groupsToHide(groups).map((group) => groups.indexOf(group))).toEqual(hidden);
});
