import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, tooManyRows } from '../../../../common/rules/imports.js';
import { cleanLine } from '../../../../common/rules/text.js';

/** Where reading stops. It leaves room for titles and totals; the records are counted exactly later. */
export const MOST_FILLED_ROWS = MAX_IMPORT_ROWS + 500;

/** Adds a row as `{ number, cells, notices }`, unless it is empty. */
export const addRow = (rows, number, texts, notices = []) => {
  const cells = texts.map((text) => text && cleanLine(text));
  if (!cells.some(Boolean)) return;
  if (cells.splice(MAX_IMPORT_COLUMNS).some(Boolean)) notices.push('columns_cut');
  if (rows.push({ number, cells, notices }) > MOST_FILLED_ROWS) throw tooManyRows();
};
