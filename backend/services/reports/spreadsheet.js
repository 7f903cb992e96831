import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isRightToLeft } from '../../../common/locales/index.js';

// The compressor takes one chunk on each turn of the event loop, and this many rows fill about one.
const ROWS_PER_TURN = 50;
const ZIP_OPTIONS = { zlib: { level: 3, chunkSize: 64 * 1024 } };
const NOT_IN_XML = /[\ufffe\uffff]/g;
const NOT_IN_SHEET_NAMES = /[*?:\\/[\]']/g;

const HEADING_STYLE = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF0077B6' } },
};

const asIs = (value) => value;

const TYPES = {
  text: { numFmt: '@', toCell: (value) => String(value).replace(NOT_IN_XML, '') },
  number: { numFmt: '0', toCell: asIs },
  decimal: { numFmt: '0.0', toCell: asIs },
  percent: { numFmt: '0.0%', toCell: (value) => value / 100 },
  date: { numFmt: 'dd/mm/yyyy', toCell: (value) => new Date(value) },
  year: { numFmt: '0', toCell: Number },
};

/** Gives a function that fills a cell. Cells of a type share one style object, which the library then reads once. */
const cellWriter = (alignment) => {
  const styles = Object.fromEntries(Object.entries(TYPES).map(([type, { numFmt }]) => [type, { numFmt, alignment }]));
  return (cell, columnType, value) => {
    const type = columnType === 'date' && value.length === 4 ? 'year' : columnType;
    cell.value = TYPES[type].toCell(value);
    cell.style = styles[type];
  };
};

const writeSheet = async (workbook, { name, columns, rows }, rightToLeft, giveWay) => {
  // Left to itself, a column of Arabic and Latin names would zigzag.
  const alignment = { horizontal: rightToLeft ? 'right' : 'left' };
  const writeCell = cellWriter(alignment);
  const sheet = workbook.addWorksheet(name.replace(NOT_IN_SHEET_NAMES, ' ').slice(0, 31), {
    views: [{ state: 'frozen', ySplit: 1, rightToLeft }],
  });
  sheet.columns = columns.map(({ title, width = 12 }) => ({ width: Math.max(width, title.length + 5) }));
  const headings = sheet.addRow(columns.map(({ title }) => TYPES.text.toCell(title)));
  headings.eachCell((cell) => Object.assign(cell, { style: { ...HEADING_STYLE, alignment } }));
  headings.commit();

  let lastRow = 1;
  for await (const values of rows) {
    const row = sheet.getRow(++lastRow);
    columns.forEach(({ type = 'text' }, index) => {
      if (values[index] != null && values[index] !== '') writeCell(row.getCell(index + 1), type, values[index]);
    });
    row.commit();
    if (lastRow % ROWS_PER_TURN === 0) await giveWay();
  }
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: lastRow, column: columns.length } };
  sheet.commit();
};

/**
 * Gives an .xlsx file as a stream, written as fast as it is read. A sheet is `{ name, columns, rows }`.
 * A column is `{ title, type, width }`, and `rows` is an iterable of arrays, async or not.
 * A `percent` runs from 0 to 100. A `date` is YYYY-MM-DD, or YYYY for a year alone.
 */
export const writeSpreadsheet = async (sheets, language) => {
  const { default: excel } = await import('exceljs');
  const stream = new PassThrough({ highWaterMark: 1024 * 1024 });
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    zip: ZIP_OPTIONS,
    creator: 'Sanara',
    lastModifiedBy: 'Sanara',
  });

  const readerLeft = new AbortController();
  stream.once('close', () => readerLeft.abort());
  const { signal } = readerLeft;
  const giveWay = () => (stream.writableNeedDrain ? once(stream, 'drain', { signal }) : nextTurn(null, { signal }));

  const writeAll = async () => {
    for (const sheet of sheets) await writeSheet(workbook, sheet, isRightToLeft(language), giveWay);
    await workbook.commit();
  };
  writeAll().catch((error) => stream.destroy(error));
  return stream;
};
