import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, tooManyRows } from '../../../../common/rules/imports.js';
import { cleanLine } from '../../../../common/rules/text.js';

/** Where reading stops. It leaves room for titles and totals; the records are counted exactly later. */
export const MOST_FILLED_ROWS = MAX_IMPORT_ROWS + 500;

export const addRow = (rows, number, texts) => {
  const cells = texts.slice(0, MAX_IMPORT_COLUMNS).map((text) => text && cleanLine(text));
  if (cells.some(Boolean) && rows.push({ number, cells }) > MOST_FILLED_ROWS) throw tooManyRows();
};
