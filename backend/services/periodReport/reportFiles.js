import {
  answerTables,
  breakdownName,
  definitions,
  filterNames,
  groupName,
  headCountFigures,
  periodName,
  totalFigures,
} from '../../../common/locales/reportWording.js';
import { breakdownsShown, FIGURE_SETS, figuresIn, figuresShown } from '../../../common/rules/periodReport.js';
import { renderOnLetterhead } from '../reports/letterhead.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';

// Even when empty, so that a workbook that links to these sheets finds them.
const CONSTANT_SHEETS = ['byMonth', 'byGender', 'byAge', 'byPlace', 'bySpecialty', 'byKind'];

export const countedOn = ({ keptAt, terms }, { t, format }) => ({
  label: t(keptAt ? 'reports.keptOn' : 'reports.countedOn'),
  value: format.date(terms.today),
});

export const scopeOfReport = (report, wording) => {
  const { t, format } = wording;
  return [
    { label: t('field.dates'), value: format.dateRange(report.from, report.to) },
    {
      label: t('reports.filters'),
      value: format.parts(...filterNames(report, wording)) || t('reports.wholeProgramme'),
    },
    countedOn(report, wording),
  ];
};

export const definitionsSheet = ({ kicker, title, scope, definitions: defined }) => ({
  name: defined.title,
  columns: [
    { title: kicker, type: 'text', width: 30 },
    { title, type: 'text', width: 150 },
  ],
  rows: [...scope, ...defined.items].map(({ label, value }) => [label, value]),
});

/** What both files say, with the figures still as numbers. */
const contentsOf = (report, wording) => {
  const { t } = wording;
  return {
    kicker: t('reports.title'),
    title: periodName(report, wording),
    scope: scopeOfReport(report, wording),
    totals: totalFigures(report, wording),
    tables: [...new Set([...CONSTANT_SHEETS, ...breakdownsShown(report)])].map((breakdown) => ({
      title: breakdownName(report, breakdown, wording),
      figures: breakdown === 'byItem' ? figuresIn(breakdown) : figuresShown(report, figuresIn(breakdown)),
      rows: report[breakdown].map((row) => ({ ...row, name: groupName(report, breakdown, row.key, wording) })),
    })),
    headCounts: {
      title: t('reports.figure.headCounts'),
      items: report.headCounts.courses > 0 ? headCountFigures(report, wording) : [],
    },
    definitions: { title: t('reports.definitions'), items: definitions(report, wording) },
  };
};

// Follow-up and kits have few figures, and share a table.
const { followUp, kits, ...OTHER_SETS } = FIGURE_SETS;
const PRINTED_SETS = [...Object.values(OTHER_SETS), [...followUp, ...kits, 'quantity']];

const setsOf = (figures) =>
  PRINTED_SETS.map((set) => set.filter((name) => figures.includes(name))).filter((set) => set.length > 0);

export const reportPdf = async (db, report, wording) => {
  const { number } = wording.format;
  const { totals, tables, headCounts, ...contents } = contentsOf(report, wording);
  const worded = (items) => items.map(({ label, unit, value }) => ({ label, unit, value: number(value) }));
  const data = {
    ...contents,
    totals: worded(totals),
    headCounts: { ...headCounts, items: worded(headCounts.items) },
    tables: [...tables, ...answerTables(report, wording)].map(({ title, rows, figures }) => ({
      title,
      sets: setsOf(figures).map((set) => ({
        labels: set.map((name) => wording.t(`reports.figure.${name}`)),
        rows: rows.map((row) => ({
          name: row.name,
          bar: row[set[0]] ?? 0,
          figures: set.map((name) => number(row[name])),
        })),
      })),
    })),
  };
  return {
    nameParts: [data.kicker, data.title],
    extension: 'pdf',
    body: await renderOnLetterhead(db, 'periodReport', wording, data),
  };
};

export const reportSpreadsheet = async (_db, report, wording) => {
  const { t, language } = wording;
  const contents = contentsOf(report, wording);
  const { kicker, title, tables, headCounts } = contents;
  const numberColumns = (items) => items.map(({ label }) => ({ title: label, type: 'number', width: 20 }));
  const figureSheet = ({ title: name, rows, figures = figuresShown(report) }) => ({
    name,
    rows: rows.map((row) => [row.name, ...figures.map((figure) => row[figure])]),
    columns: [
      { title: name, type: 'text', width: 40 },
      ...numberColumns(figures.map((figure) => ({ label: t(`reports.figure.${figure}`) }))),
    ],
  });
  const answerRows = answerTables(report, wording).flatMap(({ rows }) =>
    rows.map((row) => ({ ...row, name: row.title })),
  );
  const sheets = [
    figureSheet({ title: t('reports.totals'), rows: [{ name: title, ...report.totals }] }),
    ...tables.map(figureSheet),
    answerRows.length > 0 && figureSheet({ title: t('field.answers'), rows: answerRows }),
    headCounts.items.length > 0 && {
      name: headCounts.title,
      columns: numberColumns(headCounts.items),
      rows: [headCounts.items.map(({ value }) => value)],
    },
    definitionsSheet(contents),
  ];
  return { nameParts: [kicker, title], extension: 'xlsx', body: writeSpreadsheet(sheets.filter(Boolean), language) };
};
