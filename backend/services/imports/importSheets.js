import { translator } from '../../../common/locales/index.js';
import { IMPORT_FIELDS, importFieldLabel, NAME_PARTS } from '../../../common/rules/imports.js';
import { LEVELS } from '../../../common/rules/reference.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';
import { planImport } from './planImport.js';
import { headingAt, isOurColumn, wordProblems } from './wording.js';

const TEMPLATE_FIELDS = {
  students: IMPORT_FIELDS.students.filter((field) => ![...NAME_PARTS, 'age'].includes(field)),
  regions: LEVELS,
};

export const writeTemplate = (kind, language) => {
  const t = translator(language);
  const columns = TEMPLATE_FIELDS[kind].map((field) => ({
    title: importFieldLabel(t, field),
    width: field === 'fullName' ? 30 : 18,
  }));
  return writeSpreadsheet([{ name: t(`imports.${kind}.sheet`), columns, rows: [] }], language);
};

/** The rows of a file that cannot be imported, under its own headings, each with its number and its causes. */
export const writeFailedRows = async (site, request) => {
  const t = translator(request.language);
  const { layout, problems, failedRows } = await planImport(site, { ...request, withFailedRows: true });
  const causes = new Map(failedRows.map(({ row }) => [row, []]));
  for (const { row, column, message } of wordProblems(problems, layout, t))
    causes.get(row).push(column ? t('imports.sheet.cause', { column, message }) : message);

  const kept = layout.columns.flatMap((column, index) => (isOurColumn(column) ? [] : index));
  const columns = [
    ...kept.map((index) => ({ title: headingAt(layout.columns, index), width: layout.columns[index].field ? 18 : 8 })),
    { title: t('imports.sheet.row'), type: 'number' },
    { title: t('imports.sheet.problem'), width: 90 },
  ];
  const rows = failedRows.map(({ row, cells }) => [
    ...kept.map((index) => cells[index]),
    row,
    causes.get(row).join(' | '),
  ]);
  return writeSpreadsheet([{ name: t('imports.sheet.failedRows'), columns, rows }], request.language);
};
