import { bodyOf } from '../../dev/apiClient.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, pdfText, sheetsOf } from './support/files.js';
import { holdCourse } from './support/heldCourse.js';
import { clientWith, makeTwoStates } from './support/twoStates.js';

const api = backendPerTest();
const QUARTER = { from: '2025-01-01', to: '2025-03-31' };
const post = (path, body) => bodyOf(api.admin.post(path, body));
const addIndicator = (fields) => post('/indicators', { projectId, name: 'Trained', figure: 'trained', ...fields });
const progress = (client = api.viewer) => bodyOf(client.get(`/projects/${projectId}/progress`, QUARTER));
let projectId;

beforeEach(async () => {
  const project = { name: 'River fund', funder: 'Delta Trust', startDate: '2023-07-01', yearStartMonth: 7 };
  projectId = (await post('/projects', project)).id;
});

it('counts a person once in each span of a July year, on screen, on paper, in a spreadsheet and once kept', async () => {
  const [awa, binta] = await api.make.students(2);
  const oumar = await api.make.student({ gender: 'male', birthDate: '1960' });
  await holdCourse(api, ['2024-06-30'], [awa, oumar], { projectId });
  await holdCourse(api, ['2024-07-01'], [awa, binta], { projectId });
  await holdCourse(api, ['2025-02-03'], [awa], { projectId });
  await holdCourse(api, ['2025-02-04'], [oumar]);
  const { id } = await addIndicator({ name: '=Trained', yearTargets: { 2024: 8, 2025: 50 }, finalTarget: 9 });

  const counted = { indicatorId: id, period: 1, yearToDate: 2, sinceStart: 3, yearTarget: 8, finalTarget: 9 };
  expect((await progress()).items).toMatchObject([{ ...counted, women: { sinceStart: 2 }, finalPercent: 33.3 }]);
  const sheets = await sheetsOf(
    await bytesOf(api.viewer.get(`/projects/${projectId}/progress.xlsx`, { ...QUARTER, lang: 'ar' })),
  );
  expect(Object.values(sheets)[0][1].toSpliced(1, 1)).toEqual([
    '=Trained',
    1,
    1,
    1,
    2,
    2,
    2,
    8,
    0.25,
    3,
    2,
    2,
    9,
    expect.closeTo(0.333, 5),
  ]);

  const kept = await post('/reports/kept', { ...QUARTER, projectId, progress: true });
  await api.admin.delete(`/indicators/${id}`).expect(204);
  await api.admin.delete(`/students/${binta.id}`).expect(204);
  expect(await pdfText(await bytesOf(api.viewer.get(`/reports/kept/${kept.id}/report.pdf`)))).toMatch(
    /River fund · Third quarter 2024\/2025.*Delta Trust.*1 1 1 2 2 2 8 25.0% 3 2 2 9 33.3%/,
  );
  const { items } = await bodyOf(api.viewer.get(`/reports/kept/${kept.id}/differences`));
  expect(items.filter(({ group }) => !group)).toEqual([
    { figure: 'trained', indicatorId: id, span: 'yearToDate', kept: 2, now: 1 },
    { figure: 'trained', indicatorId: id, span: 'sinceStart', kept: 3, now: 2 },
  ]);
  expect(await bodyOf(api.viewer.get(`/reports/kept/${kept.id}/differences/records`, items[0]))).toMatchObject({
    items: [{ reason: 'erased' }],
  });
});

it('follows the user’s places, says so, and opens to a figures-only viewer', async () => {
  const { here, away, local } = await makeTwoStates(api);
  await holdCourse(api, ['2025-02-03'], await api.make.students(1, here.at), { projectId, ...here.at });
  await holdCourse(api, ['2025-02-03'], await api.make.students(2, here.at), { projectId, ...away.at });
  await addIndicator({ filters: { regionId: here.state.id, placeBy: 'home' } });

  expect(await progress(local)).toMatchObject({ items: [{ period: 1 }], regionIds: [here.state.id] });
  expect((await progress(await clientWith(api, { role: 'viewer', figuresOnly: true }))).items[0].period).toBe(3);
});

it('assigns courses in bulk, archived ones too, and keeps a project that an edit leaves out', async () => {
  const [archived, open] = [await holdCourse(api, ['2023-01-09'], await api.make.students(1)), await api.make.course()];
  await post(`/courses/${archived.id}/archive`);
  const courseIds = [archived.id, open.id];
  await post('/project-assignments', { projectId, courseIds });
  const { updatedAt } = await bodyOf(api.clerk.get(`/courses/${open.id}`));
  await bodyOf(api.clerk.put(`/courses/${open.id}`, { title: 'Renamed', updatedAt }));

  expect((await bodyOf(api.viewer.get('/courses', { projectId }))).total).toBe(2);
  expect((await progress()).earlierCourses).toBe(1);
  const { Definitions } = await sheetsOf(
    await bytesOf(api.viewer.get(`/projects/${projectId}/progress.xlsx`, QUARTER)),
  );
  expect(Definitions).toContainEqual(['Project', expect.stringMatching(/before.*Jul\s2023/)]);
  expect((await api.admin.delete(`/projects/${projectId}`)).body.code).toBe('in_use');

  await addIndicator();
  await post('/project-assignments', { projectId: null, courseIds });
  await api.admin.delete(`/projects/${projectId}`).expect(204);
  expect((await bodyOf(api.viewer.get('/courses', { unassigned: true }))).total).toBe(2);
  expect((await bodyOf(api.viewer.get('/indicators'))).total).toBe(0);
});

it('adds the usual indicators once, in three languages', async () => {
  await addIndicator();
  const { items } = await post(`/projects/${projectId}/usual-indicators`);
  expect(items.map(({ figure }) => figure)).toEqual(['people', 'personDays', 'coursesHeld', 'improved']);
  expect(items[0]).toMatchObject({ nameFr: 'Personnes touchées', filters: {}, yearTargets: {}, finalTarget: null });
  expect((await post(`/projects/${projectId}/usual-indicators`)).items).toEqual([]);
});

it('keeps what an indicator is narrowed by from being deleted, and follows it through a merge', async () => {
  const { villageId } = await api.make.basics();
  const [old, kept] = [
    await post('/cooperatives', { name: 'Taku', villageId }),
    await post('/cooperatives', { name: 'Takku', villageId }),
  ];
  await holdCourse(api, ['2025-02-03'], [await api.make.student({ cooperativeId: kept.id })], { projectId });
  const { id, updatedAt } = await addIndicator({ filters: { cooperativeId: old.id, kind: ['training', 'awareness'] } });

  expect((await api.admin.delete(`/cooperatives/${old.id}`)).body.code).toBe('in_use');
  await post(`/cooperatives/${old.id}/merge`, { intoId: kept.id });
  await bodyOf(api.admin.put(`/indicators/${id}`, { finalTarget: '2 000', updatedAt }));
  expect((await progress()).items).toMatchObject([{ period: 1, finalTarget: 2000 }]);
});

it.each([
  ['/projects', { yearStartMonth: 13 }, 'yearStartMonth'],
  ['/projects', { youthMinAge: 40 }, 'youthMaxAge'],
  ['/indicators', { figure: 'smiles' }, 'figure'],
  ['/indicators', { yearTargets: { next: 5 } }, 'yearTargets'],
  ['/indicators', { yearTargets: { 2026: -5 } }, 'yearTargets'],
  ['/indicators', { yearTargets: [5] }, 'yearTargets'],
  ['/indicators', { filters: { kind: 'training,party' } }, 'filters.kind'],
  ['/indicators', { filters: { regionId: '0b9f6c1e-0000-4000-8000-000000000000' } }, 'filters.regionId'],
])('refuses %s with %j', async (path, fields, field) => {
  const { body } = await api.admin.post(path, {
    name: 'Other',
    startDate: '2024-01-01',
    projectId,
    figure: 'people',
    ...fields,
  });
  expect(Object.keys(body.fieldCodes)).toEqual([field]);
});
