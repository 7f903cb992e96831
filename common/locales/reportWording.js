import { FIGURES, spanOf } from '../rules/periodReport.js';
import { localName } from '../rules/reference.js';

// How a period report reads on screen, in its PDF and in its spreadsheet. `wording` is `{ language, t, format }`.

export const periodName = (period, { t, format }) => {
  const [span, year] = [spanOf(period), period.from.slice(0, 4)];
  if (span === 'dates') return format.dateRange(period.from, period.to);
  return t(span === 'year' ? 'reports.yearName' : `reports.quarterName.q${Math.ceil(period.from.slice(5, 7) / 3)}`, {
    year,
  });
};

// A report brings its own `names`, so a kept one still reads as it did after a place is renamed.
export const groupName = ({ names, terms }, breakdown, key, { language, t, format }) => {
  if (breakdown === 'byMonth') return format.month(`${key}-01`);
  if (breakdown === 'byGender') return t(`reports.gender.${key}`);
  if (breakdown === 'byAge') return t(`reports.age.${key}`, terms);
  return breakdown === 'byKind' ? t(`courseKind.${key}`) : localName(names[key], language);
};

export const filterNames = (report, wording) => {
  const breakdowns = { gender: 'byGender', kind: 'byKind' };
  // The report of a user who is limited to places must never pass for the whole programme's.
  const places = (report.regionIds ?? []).filter((id) => id !== report.filters.regionId).map((id) => ['regionId', id]);
  return [...places, ...Object.entries(report.filters)].map(([filter, value]) =>
    groupName(report, breakdowns[filter], value, wording),
  );
};

export const definitions = ({ terms }, { t }) =>
  [...FIGURES, 'headCounts', 'groups'].map((name) => ({
    label: t(`reports.figure.${name}`),
    value: t(`reports.definition.${name}`, terms),
  }));

/** `label` heads the figure's column, and `unit` goes under the figure itself, agreeing with it. */
const wordedFigure = (t, name, labelKey, value) => ({
  name,
  value,
  label: t(labelKey),
  unit: t(`reports.underFigure.${name}`, { count: value }),
});

export const totalFigures = ({ totals }, { t }) =>
  FIGURES.map((name) => wordedFigure(t, name, `reports.figure.${name}`, totals[name]));

export const headCountFigures = ({ headCounts }, { t }) => [
  wordedFigure(t, 'awarenessCourses', 'reports.awarenessCourses', headCounts.courses),
  wordedFigure(t, 'women', 'reports.gender.female', headCounts.female),
  wordedFigure(t, 'men', 'reports.gender.male', headCounts.male),
];
