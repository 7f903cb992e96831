import { figuresShown, monthsBetween, periodAround, spanOf } from '../rules/periodReport.js';
import {
  answerFilterNames,
  answerGroupName,
  answerGroupTitle,
  findAnswerGroup,
  questionIdIn,
} from '../rules/questions.js';
import { localName } from '../rules/reference.js';

// How a period report reads on screen, in its PDF and in its spreadsheet. `wording` is `{ language, t, format }`.

/** 2026, or 2026/2027 for a year that doesn't start in January. */
export const yearName = (year, firstMonth = 1) => (firstMonth === 1 ? `${year}` : `${year}/${Number(year) + 1}`);

/** A project's quarters and years are its own, and start at `terms.yearStartMonth`. */
export const periodName = ({ from, to, terms }, { t, format }) => {
  const firstMonth = terms?.yearStartMonth;
  const span = spanOf({ from, to }, firstMonth);
  if (span === 'dates') return format.dateRange(from, to);
  const yearStart = periodAround('year', from, 0, firstMonth).from;
  const quarter = Math.ceil(monthsBetween(yearStart, from).length / 3);
  return t(span === 'year' ? 'reports.yearName' : `reports.quarterName.q${quarter}`, {
    year: yearName(yearStart.slice(0, 4), firstMonth),
  });
};

// A report brings its own `names`, so a kept one still reads as it did after a place is renamed.
export const groupName = ({ names, terms }, breakdown, key, { language, t, format }) => {
  if (breakdown === 'byMonth') return format.month(`${key}-01`);
  if (breakdown === 'byGender') return t(`reports.gender.${key}`);
  if (breakdown === 'byAge') return t(`reports.age.${key}`, terms);
  return breakdown === 'byKind' ? t(`courseKind.${key}`) : localName(names[key], language);
};

export const breakdownName = ({ filters }, breakdown, { t }) =>
  t(`reports.breakdown.${breakdown === 'byPlace' && filters.placeBy === 'home' ? 'byHome' : breakdown}`);

const FIGURES_OF_VISITS = ['followedUp', 'applying'];

/** A report's rows by answer, as a table for each `question`, with the `figures` that suit it. */
export const answerTables = (report, wording) => {
  const { byAnswer = [], names } = report;
  return [...new Set(byAnswer.map(({ key }) => names[questionIdIn(key)]))].flatMap((question) => {
    const figures = figuresShown(report, question.about === 'followUp' ? FIGURES_OF_VISITS : undefined);
    const rows = byAnswer
      .filter((row) => questionIdIn(row.key) === question.id && figures.some((figure) => row[figure] !== 0))
      .map((row) => {
        const group = findAnswerGroup(row.key, () => question);
        return { ...row, name: answerGroupName(group, wording), title: answerGroupTitle(group, wording) };
      });
    return rows.length > 0 ? { question, title: localName(question, wording.language), figures, rows } : [];
  });
};

export const hiddenDefinition = ({ t }) => ({ label: t('questions.hidden'), value: t('questions.hiddenWhy') });

const answerDefinitions = ({ byAnswer = [] }, wording) => [
  ...(byAnswer.length > 0 ? [{ label: wording.t('field.answers'), value: wording.t('questions.definition') }] : []),
  ...(byAnswer.some((row) => Object.values(row).includes(null)) ? [hiddenDefinition(wording)] : []),
];

export const filterNames = (report, wording) => {
  const { regionId, placeBy, gender, kind, answer, ...items } = report.filters;
  const named = (breakdown) => (key) => groupName(report, breakdown, key, wording);
  const place = regionId && named()(regionId);
  return [
    // The report of a user who is limited to places must never pass for the whole programme's.
    ...(report.regionIds ?? []).filter((id) => id !== regionId || placeBy === 'home').map(named()),
    ...Object.values(items).map(named()),
    place && placeBy === 'home' ? wording.t('reports.livingIn', { place }) : place,
    gender && named('byGender')(gender),
    ...(kind?.split(',') ?? []).map(named('byKind')),
    ...answerFilterNames(answer, (id) => report.names[id], wording),
  ].filter(Boolean);
};

export const definitionsOf = (names, { terms, importedCourses }, { t }) =>
  [...names, ...(importedCourses > 0 ? ['imported'] : [])].map((name) => ({
    label: t(`reports.figure.${name}`),
    value: t(`reports.definition.${name}`, { ...terms, importedCourses }),
  }));

export const definitions = (report, wording) => [
  ...definitionsOf(
    [...figuresShown(report), 'headCounts', 'groups', ...(report.bySubject?.length > 0 ? ['subjects'] : [])],
    report,
    wording,
  ),
  ...answerDefinitions(report, wording),
];

/** `label` heads the figure's column, and `unit` goes under the figure itself, agreeing with it. */
const wordedFigure = (t, name, labelKey, value) => ({
  name,
  value,
  label: t(labelKey),
  unit: t(`reports.underFigure.${name}`, { count: value }),
});

export const totalFigures = (report, { t }) =>
  figuresShown(report).map((name) => wordedFigure(t, name, `reports.figure.${name}`, report.totals[name]));

export const headCountFigures = ({ headCounts }, { t }) => [
  wordedFigure(t, 'awarenessCourses', 'reports.awarenessCourses', headCounts.courses),
  wordedFigure(t, 'women', 'reports.gender.female', headCounts.female),
  wordedFigure(t, 'men', 'reports.gender.male', headCounts.male),
];
