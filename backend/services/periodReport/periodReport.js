import { readQuestions } from '../../../common/queries/questions.js';
import { findRow, findRows } from '../../../common/queries/rows.js';
import { validate } from '../../../common/rules/fields.js';
import {
  BREAKDOWNS,
  figuresIn,
  FILTER_TABLES,
  filtersIn,
  monthsBetween,
  periodSchema,
} from '../../../common/rules/periodReport.js';
import { levelBelow } from '../../../common/rules/reference.js';
import { scopeOf } from '../../../common/scope/within.js';
import { filterRules, requireAll } from '../../../common/writes/checks.js';
import { columnsForAnswers, countByAnswer } from '../figures/answerBreakdown.js';
import { groupsOf, monthOf } from '../figures/breakdowns.js';
import { readFacts } from '../figures/facts.js';
import { followMerges, prepareFilters } from '../figures/filters.js';
import { readTerms, select } from '../figures/selection.js';
import { figureCounter } from '../figures/tally.js';
import { hideInReport } from '../sensitive/hideInReport.js';

const LONGEST_FULL_TREND = 24;

/** Places are told apart at the first level where the tree branches: by department, in a programme with one state. */
const placeLevelUnder = async (db, regionId = null) => {
  const level = levelBelow((await findRow(db, 'regions', { id: regionId }))?.level) ?? 'village';
  const children = await findRows(db, 'regions', { parentId: regionId });
  return children.length === 1 ? placeLevelUnder(db, children[0].id) : level;
};

/** The selection that a period and its filters name. Each person's `row` also holds the `studentColumns`. */
export const selectPeriod = async (db, { from, to, ...params }, context, studentColumns = []) => {
  const filters = await followMerges(db, filtersIn(params));
  await requireAll(db, ...filterRules(filters));
  const { placeBy, projectId, regionId } = filters;
  const placeLevel = await placeLevelUnder(db, regionId);
  const placeColumn = `${placeLevel}Id`;
  const prepared = await prepareFilters(db, filters, { until: to });
  const read = await readFacts(
    db,
    {
      from,
      to,
      terms: await readTerms(db, projectId, context.now),
      figures: params.figure && [params.figure],
      sliceOf: monthOf,
      wantsCourse: prepared.wantsCourse,
      studentColumns: [...studentColumns, ...prepared.studentColumns, ...(placeBy === 'home' ? [placeColumn] : [])],
    },
    context,
  );
  return { ...select(read, prepared.narrow(read.facts), from), to, filters, placeBy, placeLevel, placeColumn };
};

const sizeOf = ({ people, due, equipped }) => people ?? due ?? equipped;

const largestFirst = (first, second) => sizeOf(second) - sizeOf(first) || (first.key < second.key ? -1 : 1);

const breakdownOf = (selection, breakdown, figuresOf) => {
  const figures = figuresIn(breakdown);
  const rows = [...groupsOf(selection, breakdown)]
    .map(([key, group]) => ({ key, ...figuresOf(group, figures) }))
    .filter((row) => figures.some((figure) => row[figure] > 0));
  if (breakdown === 'byAge') return rows.sort((first) => (first.key === 'youth' ? -1 : 1));
  if (breakdown !== 'byMonth') return rows.sort(largestFirst);

  // Quiet months belong in a trend, but not the decades before a programme began.
  const months = monthsBetween(selection.from, selection.to);
  const nothing = figuresOf({ ...selection, facts: [] }, figures);
  return (months.length <= LONGEST_FULL_TREND ? months : rows.map(({ key }) => key).sort()).map(
    (key) => rows.find((row) => row.key === key) ?? { key, ...nothing },
  );
};

const countCourses = (facts) => new Set(facts.map(({ course }) => course)).size;

const headCountsOf = ({ facts }) => {
  const crowds = facts.filter(({ crowd }) => crowd !== undefined);
  const sum = (gender) =>
    crowds.reduce((total, { person, crowd }) => total + (person.gender === gender ? crowd : 0), 0);
  return { courses: countCourses(crowds), female: sum('female'), male: sum('male') };
};

/** What a reader must know of any table of figures: whose places it covers, what rests on summaries, and its `ids`' names. */
export const noteSources = async (db, facts, ids) => {
  const regionIds = Object.values(scopeOf(db)?.places ?? {}).flat();
  const names = {};
  for (const table of [...Object.values(FILTER_TABLES), 'subjects', 'items']) {
    for (const { id, name, nameAr, nameFr, nameEn } of await findRows(db, table, { id: [...ids, ...regionIds] }))
      names[id] = { name, nameAr, nameFr, nameEn };
  }
  const mentioned = ids.join();
  for (const { id, about, type, choices, name, nameAr, nameFr, nameEn } of await readQuestions(db))
    if (mentioned.includes(id)) names[id] = { id, about, type, choices, name, nameAr, nameFr, nameEn };
  return { regionIds, importedCourses: countCourses(facts.filter(({ course }) => course.importedSessions)), names };
};

const reportOn = async (db, selection) => {
  const { from, to, filters, terms, placeLevel, facts } = selection;
  const count = figureCounter(selection);
  const figuresOf = (group, figures) => count(group, figures)[0];
  const breakdowns = Object.fromEntries(BREAKDOWNS.map((name) => [name, breakdownOf(selection, name, figuresOf)]));
  breakdowns.byAnswer = await countByAnswer(db, selection);
  const keys = Object.values(breakdowns).flatMap((rows) => rows.map(({ key }) => key));
  return {
    from,
    to,
    filters,
    terms,
    placeLevel,
    totals: figuresOf(selection),
    ...breakdowns,
    headCounts: headCountsOf(selection),
    ...(await noteSources(db, facts, [...keys, ...Object.values(filters)])),
  };
};

const selectWithAnswers = async (db, params, context) => selectPeriod(db, params, context, await columnsForAnswers(db));

/** A report, new or kept, without what this reader may not be told. With no `context`, that is all that is sensitive. */
export const reportForReader = (db, report, context) => {
  const countProgramme = async () =>
    countByAnswer(db, await selectWithAnswers(db, { from: report.from, to: report.to }, context));
  return hideInReport(db, report, context && countProgramme);
};

export const buildPeriodReport = async (db, query, context) => {
  const selection = await selectWithAnswers(db, validate(periodSchema, query), context);
  return reportForReader(db, await reportOn(db, selection), context);
};
