import { translator } from '../../../common/locales/index.js';
import {
  COURSE_FIELDS,
  importFieldLabel,
  NAME_PARTS,
  RESULT_FIELDS,
  STUDENT_SHEET_FIELDS,
} from '../../../common/rules/imports.js';
import { LEVELS } from '../../../common/rules/reference.js';
import { readAnswerColumns } from '../reports/answerColumns.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';
import { planImport } from './planImport.js';
import { headingAt, labelIn } from './wording.js';

const TEMPLATE_FIELDS = {
  students: STUDENT_SHEET_FIELDS,
  participations: [...STUDENT_SHEET_FIELDS, ...COURSE_FIELDS, ...RESULT_FIELDS],
  regions: LEVELS,
};

const columnFor = (t, field) => ({
  title: importFieldLabel(t, field),
  width: ['fullName', 'courseTitle'].includes(field) ? 30 : 18,
});

export const writeTemplate = async (db, kind, language) => {
  const t = translator(language);
  const columns = TEMPLATE_FIELDS[kind].map((field) => columnFor(t, field));
  if (kind !== 'regions')
    columns.push(...(await readAnswerColumns(db, 'student', { t, language })).filter(({ isRetired }) => !isRetired));
  return writeSpreadsheet([{ name: t(`imports.${kind}.sheet`), columns, rows: [] }], language);
};

/**
 * The file's columns, such that its failed rows read back as they were read, with no option given: each field once,
 * under our own heading, and what was not read under a heading in brackets.
 */
const standaloneColumns = (layout, rows, t) => {
  const { columns, dateOrder } = layout;
  const ofField = (field) => {
    const column = { ...columnFor(t, field), title: labelIn(layout, t, field), cellOf: ({ texts }) => texts[field] };
    // A date that is still to be mended stays as it was typed.
    return field === 'birthDate' && dateOrder === 'mdy' ? { ...column, title: `${column.title} (MM/DD/YYYY)` } : column;
  };
  const fields = columns.map(({ field }) => field);
  const own = columns.flatMap(({ field, reason, heading, example }, index) => {
    if (field && fields.indexOf(field) === index) return ofField(field);
    if (reason === 'ours' || !example || ['fullName', ...NAME_PARTS].includes(field)) return [];
    const title = heading.startsWith('[') ? heading : `[${headingAt(columns, index).replace(/[()[\]]/g, '')}]`;
    return { title, width: 8, cellOf: ({ cells }) => cells[index] };
  });
  const added = new Set(rows.flatMap(({ texts }) => Object.keys(texts).filter((field) => !fields.includes(field))));
  return [...own, ...[...added].map(ofField)];
};

/** The rows of a file that cannot be imported, each with its number and its causes. */
export const writeFailedRows = async (site, request) => {
  const t = translator(request.language);
  const { problems, courseId, courseTitle, ...plan } = await planImport(site, 'forFailedRows', request);
  const course = courseId && { enrollIn: `${courseTitle} (${courseId})` };
  const failed = new Map();
  for (const { row, column, message } of problems) {
    if (!failed.has(row)) {
      const { cells, texts, standalone } = plan.rows.get(row);
      failed.set(row, { row, cells, texts: { ...texts, ...standalone, ...course }, causes: [] });
    }
    failed.get(row).causes.push(column ? t('imports.sheet.cause', { column, message }) : message);
  }

  const columns = [
    ...standaloneColumns(plan.layout, [...failed.values()], t),
    { title: t('imports.sheet.row'), type: 'number', cellOf: ({ row }) => row },
    { title: t('imports.sheet.problem'), width: 90, cellOf: ({ causes }) => causes.join(' | ') },
  ];
  const rows = [...failed.values()].map((row) => columns.map(({ cellOf }) => cellOf(row)));
  return writeSpreadsheet([{ name: t('imports.sheet.failedRows'), columns, rows }], request.language);
};
