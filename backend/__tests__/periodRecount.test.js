import fc from 'fast-check';
import { BREAKDOWNS, FIGURES } from '../../common/rules/periodReport.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';
import { plainRecount } from './support/plainRecount.js';
import {
  holdProgramme,
  makeLists,
  oneOfTwo,
  periods,
  programmes,
  reportFilters,
  several,
  withIds,
} from './support/randomProgrammes.js';

const api = backendPerFile();
const PROJECTS = [
  { name: 'River', startDate: '2023-06-01' },
  { name: 'Lake', startDate: '2024-01-01', yearStartMonth: 4, youthMinAge: 18, youthMaxAge: 36 },
];
let lists;

beforeAll(async () => (lists = await makeLists(api, PROJECTS)));

/** Runs `check(question, recount)` for each question about each of many programmes. */
const forRandomProgrammes = (questions, numRuns, check) => {
  const property = fc.asyncProperty(programmes, questions, async (programme, asked) => {
    const held = await holdProgramme(api, programme, lists);
    const recount = (query) => {
      const project = PROJECTS[lists.projects.findIndex(({ id }) => id === query.projectId)];
      return plainRecount(held, query, { ...programme.terms, ...project, today: day(0) });
    };
    for (const question of asked) await check(question, recount);
    await held.clear();
  });
  return fc.assert(property, { seed: 6, numRuns, endOnFailure: true });
};

const byKey = (rows) =>
  Object.fromEntries(
    rows.filter((row) => FIGURES.some((figure) => row[figure])).map(({ key, ...figures }) => [key, figures]),
  );

const figures = fc.constantFrom(...FIGURES);

it('gives the reports and names of a plain recount, across the edges of periods', async () => {
  const met = new Set();
  const questions = several(6, fc.tuple(periods, reportFilters, figures));
  await forRandomProgrammes(questions, 25, async ([period, filters, figure], recount) => {
    const query = { ...period, ...withIds(filters, lists) };
    const report = await bodyOf(api.viewer.get('/reports/period', query));
    const breakdowns = Object.fromEntries(BREAKDOWNS.map((name) => [name, byKey(report[name])]));
    expect({ totals: report.totals, ...breakdowns }).toEqual(recount(query));

    const { items } = await bodyOf(api.viewer.get('/reports/period/names', { ...query, figure }));
    expect(items.reduce((total, { counted }) => total + counted, 0)).toBe(report.totals[figure]);
    FIGURES.filter((name) => report.totals[name] > 1).forEach((name) => met.add(name));
  });
  expect(met).toEqual(new Set(FIGURES));
});

it('gives the progress tables of a plain recount over each longer span', async () => {
  const indicators = fc.sample(reportFilters, { seed: 3, numRuns: 2 * FIGURES.length }).map((filters, index) => ({
    name: `Indicator ${index}`,
    projectId: lists.projects[index % 2].id,
    figure: FIGURES[Math.floor(index / 2)],
    filters: withIds({ ...filters, project: undefined }, lists),
  }));
  for (const indicator of indicators) await bodyOf(api.admin.post('/indicators', indicator));

  await forRandomProgrammes(several(4, fc.tuple(periods, oneOfTwo)), 10, async ([{ from, to }, project], recount) => {
    const { id: projectId, startDate, yearStartMonth } = lists.projects[project];
    const yearStart = [0, 1].map((back) => `${to.slice(0, 4) - back}-0${yearStartMonth}-01`).find((date) => date <= to);
    const { items } = await bodyOf(api.viewer.get(`/projects/${projectId}/progress`, { from, to }));

    for (const [index, { figure, filters }] of indicators.filter((own) => own.projectId === projectId).entries()) {
      for (const [span, start] of Object.entries({ period: from, yearToDate: yearStart, sinceStart: startDate })) {
        const { totals, byGender, byAge } = recount({ ...filters, projectId, from: start, to });
        const groups = [byGender.female, byAge.youth].map((group) =>
          figure === 'coursesHeld' ? undefined : (group?.[figure] ?? 0),
        );
        const { women, youth, [span]: total } = items[index];
        expect([figure, span, total, women?.[span], youth?.[span]]).toEqual([figure, span, totals[figure], ...groups]);
      }
    }
  });
});
