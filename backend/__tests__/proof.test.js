import { rm } from 'node:fs/promises';
import { FIGURE_SETS, FIGURES } from '../../common/rules/periodReport.js';
import { bodyOf } from '../../dev/apiClient.js';
import { documentPath } from '../services/storage/fileStore.js';
import { changeUser } from './support/accounts.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, pdfText, sheetsOf, zipEntries } from './support/files.js';
import { holdCourse } from './support/heldCourse.js';
import { makeTwoStates } from './support/twoStates.js';

const api = backendPerTest();
const QUARTER = { from: '2024-01-01', to: '2024-03-31' };
const SCAN = Buffer.from('%PDF-1.4\n%%EOF');
const post = (path, body) => bodyOf(api.admin.post(path, body));
const get = (path, query) => bodyOf(api.viewer.get(path, query));
const edit = async (path, changes) => bodyOf(api.admin.put(path, { ...(await get(path)), ...changes }));
const differences = async ({ id }) => (await get(`/reports/kept/${id}/differences`)).items;
const differing = async ({ id }, figure) => (await get(`/reports/kept/${id}/differences/records`, { figure })).items;
let awa, binta, nets, ponds;

const merge = async (kept, other) => {
  const pair = `/duplicates/${kept.id}/${other.id}`;
  const { version, clashes } = await bodyOf(api.admin.get(pair));
  await post(`${pair}/merge`, { version, choices: Object.fromEntries(clashes.map(({ key }) => [key, 'kept'])) });
};

beforeEach(async () => {
  [awa, binta] = [await api.make.student({ fullName: 'Awa Ba' }), await api.make.student({ fullName: 'Binta Sy' })];
  nets = await holdCourse(api, ['2024-02-01', '2024-02-02'], [awa, binta], { title: 'Nets / knots' });
  ponds = await holdCourse(api, ['2024-03-31', '2024-04-01'], [awa], { title: 'Ponds' });
});

it('gives a later page of names as of now, and as its reader sees it', async () => {
  const page = async (number, client = api.clerk) => {
    const query = { ...QUARTER, figure: 'people', pageSize: 1, page: number };
    const { items, total } = await bodyOf(client.get('/reports/period/names', query));
    return [total, ...items.map(({ fullName }) => fullName)];
  };
  const { state } = await api.make.place();
  await changeUser(api, 'viewer', { regionIds: [state.id] });
  expect([await page(1), await page(2), await page(3)]).toEqual([[2, 'Awa Ba'], [2, 'Binta Sy'], [2]]);
  expect(await page(2, api.viewer)).toEqual([0]);

  await api.admin.put(`/students/${awa.id}`, { ...awa, fullName: 'Zeina Ba' }).expect(200);
  expect(await page(2)).toEqual([2, 'Zeina Ba']);
});

it('lists a figure’s people with their days and papers, and packs them with reports and signed sheets', async () => {
  const attach = (course) =>
    bodyOf(
      api.clerk.post(`/courses/${course.id}/attachments`).field('kind', 'signedSheet').attach('file', SCAN, 'a.pdf'),
    );
  const [, lost] = [await attach(nets), await attach(nets)];
  await bodyOf(api.clerk.post(`/students/${awa.id}/documents/undertaking`).attach('file', SCAN, 'signed.pdf'));
  const { fileKey } = await api.site.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', lost.id)
    .executeTakeFirst();
  await rm(documentPath(api.site, fileKey));
  const people = { ...QUARTER, figure: 'people' };

  expect(await get('/reports/period/names', { ...people, search: 'AWA' })).toMatchObject({
    value: 2,
    total: 1,
    items: [
      {
        documents: ['undertaking'],
        courses: [
          { daysPresent: 2, signedSheets: 2 },
          { courseTitle: 'Ponds', signedSheets: 0 },
        ],
      },
    ],
  });
  expect(
    (await get('/reports/period/names', { ...QUARTER, figure: 'personDays', search: 'ponds' })).items,
  ).toMatchObject([{ counted: 1, courses: [{ daysPresent: 2, sessions: 2 }] }]);

  expect((await api.viewer.get('/reports/period/evidence.zip', people)).status).toBe(403);
  const files = await zipEntries(await bytesOf(api.clerk.get('/reports/period/evidence.zip', people)));
  expect(files.map(({ name }) => name)).toEqual([
    'People - First quarter 2024.xlsx',
    '1 - 2024-02-01 - Nets knots/Course report.pdf',
    '1 - 2024-02-01 - Nets knots/Signed sheet 1.pdf',
    '2 - 2024-03-31 - Ponds/Course report.pdf',
    'Missing documents.txt',
  ]);
  const [headings, ...rows] = (await sheetsOf(files[0].bytes)).People;
  const column = (title) => rows.map((row) => row[headings.indexOf(title)]);
  expect([column('No.'), column('Full name'), column('Adds to the figure')]).toEqual([
    [1, 1, 2],
    ['Awa Ba', 'Awa Ba', 'Binta Sy'],
    [1, null, 1],
  ]);
  expect(await pdfText(files[1].bytes)).toContain('Binta Sy');
  expect(files[2].bytes).toEqual(SCAN);
  expect(files[4].bytes.toString()).toMatch(/Signed sheet 2\.pdf.*\r\n.*Ponds - No signed sheet/);
});

it('notes each session that lacks its signed sheet, though another has one', async () => {
  const upload = api.clerk.post(`/courses/${nets.id}/attachments`);
  await bodyOf(upload.field({ kind: 'signedSheet', sessionDate: '2024-02-01' }).attach('file', SCAN, 'a.pdf'));
  const february = { from: '2024-02-01', to: '2024-02-29', figure: 'people' };
  const files = await zipEntries(await bytesOf(api.clerk.get('/reports/period/evidence.zip', february)));
  expect(files.at(-1).bytes.toString().trim()).toBe('1 - 2024-02-01 - Nets knots - No signed sheet - 2024-02-02');
});

describe('a kept report', () => {
  it('tells which records differ today, and why', async () => {
    const [twin, erased, leaver] = await Promise.all(
      ['Awa Bah', 'Coumba Fall', 'Dado Ly'].map((fullName) => api.make.student({ fullName })),
    );
    const smoking = await holdCourse(api, ['2024-03-01'], [twin, erased, leaver]);
    const kept = await post('/reports/kept', QUARTER);
    expect(await differences(kept)).toEqual([]);

    await merge(awa, twin);
    await api.admin.delete(`/students/${erased.id}`).expect(204);
    await api.admin.delete(`/courses/${smoking.id}/enrollments/${leaver.id}`).expect(204);
    await holdCourse(api, ['2024-01-15'], [await api.make.student({ fullName: 'Late Sow' })]);
    await edit(`/students/${binta.id}`, { gender: 'male' });

    expect(await differences(kept)).toContainEqual({ figure: 'women', kept: 5, now: 2 });
    const rows = await differing(kept, 'women');
    expect(rows.map((row) => [row.fullName, row.kept, row.now, row.reason, row.field ?? row.entity]).sort()).toEqual([
      [null, 1, 0, 'erased', undefined],
      ['Awa Ba', 2, 1, 'merged', undefined],
      ['Binta Sy', 1, 0, 'changed', 'gender'],
      ['Dado Ly', 1, 0, 'unenrolled', 'enrollments'],
      ['Late Sow', 0, 1, 'changed', 'attendance'],
    ]);
    expect(JSON.stringify(rows)).not.toContain(erased.id);
  });

  it('tells of a course that was moved or deleted, and of changed terms', async () => {
    const kept = await post('/reports/kept', QUARTER);
    await edit(`/courses/${nets.id}`, { endDate: '2024-04-10' });
    await api.admin.delete(`/courses/${ponds.id}`).expect(204);
    await bodyOf(api.admin.put('/settings', { youthMaxAge: 20 }));

    expect(await differing(kept, 'coursesHeld')).toMatchObject([
      { studentId: null, field: 'endDate', courses: [{ courseId: nets.id }] },
    ]);
    expect(await differing(kept, 'personDays')).toMatchObject([{ fullName: 'Awa Ba', reason: 'courseDeleted' }]);
    expect(await differing(kept, 'youth')).toMatchObject([{ reason: 'terms' }, { reason: 'terms' }]);
  });

  it('tells that people are new because the marks of their earlier course went with it', async () => {
    const earlier = await holdCourse(api, ['2023-05-01'], [awa, binta]);
    const kept = await post('/reports/kept', QUARTER);
    await api.admin.delete(`/courses/${earlier.id}`).expect(204);

    const gain = { kept: 0, now: 1, reason: 'changed', entity: 'attendance' };
    expect(await differing(kept, 'firstTime')).toMatchObject([gain, gain]);
  });

  it('compares a progress table’s women and youth, though its totals stand', async () => {
    const { id: projectId } = await post('/projects', { name: 'River fund', startDate: '2024-01-01' });
    await post('/project-assignments', { projectId, courseIds: [nets.id, ponds.id] });
    for (const figure of ['personDays', 'coursesHeld']) await post('/indicators', { projectId, name: figure, figure });
    const kept = await post('/reports/kept', { ...QUARTER, projectId, progress: true });
    expect(await differences(kept)).toEqual([]);

    await edit(`/students/${binta.id}`, { gender: 'male' });
    await edit(`/students/${awa.id}`, { birthDate: '1960-01-01' });
    const [women, youth, ...others] = (await differences(kept)).filter(({ span }) => span === 'period');
    expect([women, youth, others]).toMatchObject([
      { group: 'women', kept: 5, now: 3 },
      { group: 'youth', kept: 5, now: 2 },
      [],
    ]);
    const recordsOf = async (line) => (await get(`/reports/kept/${kept.id}/differences/records`, line)).items;
    expect(await recordsOf(women)).toMatchObject([{ fullName: 'Binta Sy', kept: 2, now: 0, field: 'gender' }]);
    expect(await recordsOf(youth)).toMatchObject(Array(2).fill({ fullName: 'Awa Ba', now: 0, field: 'birthDate' }));
    expect(await recordsOf({ ...women, group: undefined })).toEqual([]);
  });

  it('sees no difference in a merge with someone whom it never counted', async () => {
    const kept = await post('/reports/kept', QUARTER);
    const survivor = await api.make.student();
    await merge(survivor, binta);
    expect([await differences(kept), await differing(kept, 'participations')]).toEqual([[], []]);
    expect(await get('/reports/impact', { studentId: survivor.id })).toEqual({ keptReports: 1 });
  });

  it('is counted again within its keeper’s places, and takes its records with it', async () => {
    const { here, local } = await makeTwoStates(api);
    await holdCourse(api, ['2024-02-01'], [binta], here.at);
    const kept = await bodyOf(local.post('/reports/kept', QUARTER));
    expect([kept.totals.people, await differences(kept)]).toEqual([1, []]);
    expect(await get('/reports/impact', { studentId: awa.id })).toEqual({ keptReports: 0 });

    await api.admin.delete(`/reports/kept/${kept.id}`).expect(204);
    expect(await api.site.db.selectFrom('keptRecords').selectAll().execute()).toEqual([]);
  });

  it('compares by totals alone when 0.2.1 kept it', async () => {
    const { id, ...kept } = await post('/reports/kept', QUARTER);
    const isNewer = /^(hasRecords|regionIds|importedCourses|byProject|byAnswer|bySubject|byItem)$/;
    const newerFigures = FIGURES.filter((figure) => !FIGURE_SETS.reach.includes(figure));
    const report = JSON.stringify(kept, (key, value) =>
      isNewer.test(key) || newerFigures.includes(key) ? undefined : value,
    );
    await api.site.db.updateTable('keptReports').set({ report }).execute();
    await api.site.db.deleteFrom('keptRecords').execute();
    expect(await get('/reports/impact', { studentId: binta.id })).toEqual({ keptReports: 1 });

    await api.admin.delete(`/students/${binta.id}`).expect(204);
    expect((await differences({ id }))[0]).toEqual({ figure: 'people', kept: 2, now: 1 });
    expect(await differing({ id }, 'people')).toEqual([]);
    const text = await pdfText(await bytesOf(api.viewer.get(`/reports/kept/${id}/report.pdf`)));
    expect([text.includes('2 People'), text.includes('Person-days')]).toEqual([true, false]);
  });
});

it('knows which deletions would alter a kept report', async () => {
  await post('/reports/kept', QUARTER);
  await post('/reports/kept', { ...QUARTER, gender: 'male' });
  const later = await api.make.student();
  const may = await holdCourse(api, ['2024-05-01'], [later]);
  const asked = [
    [{ studentId: awa.id }, 1],
    [{ studentId: later.id }, 0],
    [{ courseId: ponds.id }, 1],
    [{ courseId: may.id }, 0],
    [{ courseId: ponds.id, sessionDate: '2024-03-31' }, 1],
    [{ courseId: ponds.id, sessionDate: '2024-04-01' }, 0],
  ];
  for (const [query, keptReports] of asked)
    expect([query, await get('/reports/impact', query)]).toEqual([query, { keptReports }]);
});

it('knows that deleting an earlier presence would make a first-timer', async () => {
  const [first, second] = [
    await holdCourse(api, ['2023-05-01'], [awa]),
    await holdCourse(api, ['2023-06-01', '2023-06-02'], [binta]),
  ];
  await post('/reports/kept', QUARTER);
  await post('/reports/kept', { ...QUARTER, gender: 'male' });
  const impact = async ({ id }, sessionDate) =>
    (await get('/reports/impact', { courseId: id, sessionDate })).keptReports;
  expect([await impact(first, '2023-05-01'), await impact(second, '2023-06-01'), await impact(second)]).toEqual([
    1, 0, 1,
  ]);

  await holdCourse(api, ['2023-07-01'], [awa]);
  expect(await impact(first)).toBe(0);
});

it('proves an improvement by both scores, under headings that all differ', async () => {
  const records = [
    { studentId: awa.id, scoreBefore: 40, scoreAfter: 62.5 },
    { studentId: binta.id, scoreBefore: 50, scoreAfter: 50 },
  ];
  await bodyOf(api.admin.put(`/courses/${nets.id}/scores`, { records }));
  const file = await bytesOf(api.viewer.get('/reports/period/names.xlsx', { ...QUARTER, figure: 'improved' }));
  const [headings, ...rows] = (await sheetsOf(file)).Improved;
  expect(new Set(headings).size).toBe(headings.length);
  const cells = rows.map((row) =>
    ['Full name', 'Birth year', 'Test before', 'Test after'].map((title) => row[headings.indexOf(title)]),
  );
  expect(cells).toEqual([['Awa Ba', 1994, 40, 62.5]]);
});
