import { BREAKDOWNS, figuresIn } from '../../common/rules/periodReport.js';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, pdfText, sheetsOf } from './support/files.js';
import { holdCourse } from './support/heldCourse.js';

const api = backendPerTest();
const [Q1, Q2] = [
  { from: '2024-01-01', to: '2024-03-31' },
  { from: '2024-04-01', to: '2024-06-30' },
];
const YEAR = { from: '2024-01-01', to: '2024-12-31' };
const report = (query) => bodyOf(api.viewer.get('/reports/period', query));
let awa;

const holdOn = (date, students, fields) => holdCourse(api, [date], students, fields);

beforeEach(async () => {
  awa = await api.make.student({ fullName: 'Awa Ba' });
  await holdOn('2024-03-31', [awa]);
  await holdOn('2024-04-01', [awa]);
});

it('counts a woman trained in two quarters once in each, and once in the year with two participations', async () => {
  const one = { people: 1, women: 1, youth: 1, trained: 1 };
  expect((await report(Q1)).totals).toMatchObject({ ...one, firstTime: 1, participations: 1, completions: 1 });
  expect((await report(Q2)).totals).toMatchObject({ ...one, firstTime: 0, participations: 1, completions: 1 });
  expect((await report(YEAR)).totals).toMatchObject({ ...one, firstTime: 1, participations: 2, completions: 2 });
  expect((await report(Q1)).byMonth.map(({ key, people }) => [key, people])).toEqual([
    ['2024-01', 0],
    ['2024-02', 0],
    ['2024-03', 1],
  ]);
  expect((await report({ from: '1900-01-01', to: '2999-12-31' })).byMonth).toHaveLength(2);
});

it('opens every figure into as many names as it counts', async () => {
  await holdOn(
    '2024-03-02',
    [awa, await api.make.student({ fullName: 'Abou Sy', gender: 'male', birthDate: '1960' })],
    { kind: 'rehabilitation' },
  );
  const figures = await report(Q1);
  for (const breakdown of BREAKDOWNS) {
    for (const row of figures[breakdown]) {
      const lists = await Promise.all(
        figuresIn(breakdown).map((figure) =>
          bodyOf(api.viewer.get('/reports/period/names', { ...Q1, figure, breakdown, key: row.key })),
        ),
      );
      expect(lists.map(({ items }) => items.length)).toEqual(figuresIn(breakdown).map((figure) => row[figure]));
    }
  }
  expect(
    await bodyOf(api.viewer.get('/reports/period/names', { ...Q1, figure: 'people', pageSize: 1, page: 2 })),
  ).toMatchObject({ total: 2, items: [{ fullName: 'Awa Ba' }] });
});

it('reports awareness crowds apart from named people, and narrows people by their cooperative', async () => {
  const { id, villageId, updatedAt } = await api.make.course({
    kind: 'awareness',
    startDate: '2024-02-01',
    endDate: '2024-02-01',
  });
  await api.clerk.put(`/courses/${id}/head-count`, { headCountFemale: 80, headCountMale: 45, updatedAt }).expect(200);
  const cooperative = await bodyOf(api.admin.post('/cooperatives', { name: 'Takku', villageId }));

  expect(await report(Q1)).toMatchObject({ totals: { people: 1 }, headCounts: { courses: 1, female: 80, male: 45 } });
  expect((await report({ ...Q1, gender: 'male' })).headCounts).toMatchObject({ female: 0, male: 45 });
  expect((await report(Q2)).headCounts.courses).toBe(0);
  expect(await report({ ...Q1, cooperativeId: cooperative.id })).toMatchObject({
    totals: { people: 0 },
    headCounts: { courses: 0 },
  });
});

it('keeps a report as it was, whatever happens to the register', async () => {
  const kept = await bodyOf(api.clerk.post('/reports/kept', YEAR));
  const [specialty] = (await bodyOf(api.admin.get('/specialties'))).items;
  await api.admin.put(`/specialties/${specialty.id}`, { ...specialty, name: 'Renamed' }).expect(200);
  await api.admin.put('/settings', { youthMaxAge: 24 }).expect(200);
  await api.clerk.delete(`/students/${awa.id}`).expect(204);

  expect((await report(YEAR)).totals.people).toBe(0);
  expect((await bodyOf(api.viewer.get('/reports/kept'))).items).toEqual([kept]);
  expect(await pdfText(await bytesOf(api.viewer.get(`/reports/kept/${kept.id}/report.pdf`)))).toMatch(
    /Net mending 1 1 1 1 2 2.*aged 15 to 35/,
  );
});

it('downloads as a spreadsheet of numbers, with its definitions', async () => {
  const sheets = await sheetsOf(await bytesOf(api.viewer.get('/reports/period.xlsx', { ...Q2, lang: 'fr' })));
  expect(sheets.Totaux[1]).toEqual(['Deuxième trimestre 2024', 1, 1, 1, 0, 1, 1, 1, 1, 1]);
  expect(sheets['Définitions'].flat().join()).toMatch(/au moins 75/);
  const quiet = { from: '2020-01-01', to: '2020-03-31', lang: 'fr' };
  expect(await pdfText(await bytesOf(api.viewer.get('/reports/period.pdf', quiet)))).not.toContain('Par sexe');
  expect(Object.keys(await sheetsOf(await bytesOf(api.viewer.get('/reports/period.xlsx', quiet))))).toEqual(
    Object.keys(sheets),
  );
});

it('refuses a period that ends before it starts', async () => {
  expect((await api.viewer.get('/reports/period', { from: Q2.from, to: Q1.to })).body.fieldCodes).toEqual({
    to: 'end_before_start',
  });
});
