import { LANGUAGES, translator } from '../../../../common/locales/index.js';
import { latinDigits } from '../../../../common/rules/text.js';
import { meansNothing } from './records.js';

const SAMPLE_SIZE = 200;
const MOSTLY = 0.7;
// The two that the spreadsheet of failed rows adds.
const OUR_HEADINGS = new Set(
  LANGUAGES.map((language) => translator(language)).flatMap((t) => [
    t('imports.sheet.row'),
    t('imports.sheet.problem'),
  ]),
);

/** Whether most of a column's filled cells pass `test`. */
export const mostly = ({ sample }, test) => sample.length > 0 && sample.filter(test).length >= sample.length * MOSTLY;

const sampleOf = (rows, index, heading) => {
  const sample = [];
  for (const { cells } of rows) {
    const text = cells[index];
    if (text && text !== heading && !meansNothing(text) && sample.push(text) === SAMPLE_SIZE) break;
  }
  return sample;
};

const countsRows = (column) => {
  const numbers = column.sample.map((text) => Number(latinDigits(text))).filter(Number.isFinite);
  return (
    numbers[0] < 1000 &&
    mostly({ sample: numbers }, (number, index) => index === 0 || number === numbers[index - 1] + 1)
  );
};

const whyUnread = (column, columns) => {
  if (OUR_HEADINGS.has(column.heading)) return 'ours';
  return column === columns.find(({ example }) => example) && countsRows(column) ? 'row_numbers' : 'unknown';
};

/**
 * Decides what each column is read as. A column is `{ index, heading, example, sample, field, reason }`.
 * The `reason` of one that is read is `heading`, `contents` or `chosen`; that of any other says why it is not.
 */
export const readColumns = (table, reader, context) => {
  const { rows, headings, hiddenColumns } = table;
  const width = rows.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    headings.findLastIndex(Boolean) + 1,
  );
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    const sample = sampleOf(rows, index, heading);
    const example = sample[0] ?? rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return { index, heading, sample, example, isEmpty: !sample[0], isHidden: hiddenColumns?.[index], field: null };
  });

  reader.readHeadings(columns, rows);
  reader.readContents?.(columns, rows, context);
  for (const column of columns) {
    if (column.field && column.reason !== 'contents') column.reason = 'heading';
    column.reason ??= whyUnread(column, columns);
    const chosen = context.options.columns && (context.options.columns[column.index] ?? null);
    if (context.options.columns && chosen !== column.field)
      Object.assign(column, { field: chosen, reason: 'chosen', standsInFor: null });
  }
  return columns;
};
