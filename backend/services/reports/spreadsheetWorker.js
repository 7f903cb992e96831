import { on } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import excel from 'exceljs';
import { withoutMarks } from '../../../common/locales/direction.js';

// The compressor takes one chunk on each turn of the event loop, and this many rows fill about one.
const ROWS_PER_TURN = 50;
const ZIP_OPTIONS = { zlib: { level: 2, chunkSize: 64 * 1024 } };
const NOT_IN_XML = /[\ufffe\uffff]/g;
const NOT_IN_SHEET_NAMES = /[*?:\\/[\]']/g;

const HEADING_STYLE = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF0077B6' } },
};

const asIs = (value) => value;

const TYPES = {
  text: { numFmt: '@', toCell: (value) => withoutMarks(String(value)).replace(NOT_IN_XML, '') },
  number: { numFmt: '0', toCell: asIs },
  amount: { numFmt: 'General', toCell: asIs },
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

/** Writes a sheet's headings, and gives `{ addRows, finish }`. */
const startSheet = (workbook, { name, columns }, rightToLeft) => {
  // Left to itself, a column of Arabic and Latin names would zigzag.
  const alignment = { horizontal: rightToLeft ? 'right' : 'left' };
  const writeCell = cellWriter(alignment);
  const sheet = workbook.addWorksheet(name.replace(NOT_IN_SHEET_NAMES, ' ').slice(0, 31), {
    views: [{ state: 'frozen', ySplit: 1, rightToLeft }],
  });
  sheet.columns = columns.map(({ title, type = 'text', width = 12 }) => ({
    width: Math.max(width, title.length + 5),
    // An ID typed in later keeps its zeros. Dates get no such format, which would turn a typed year into a day of 1905.
    style: type === 'text' ? { numFmt: TYPES.text.numFmt } : {},
  }));
  const headings = sheet.addRow(columns.map(({ title }) => TYPES.text.toCell(title)));
  headings.eachCell((cell) => Object.assign(cell, { style: { ...HEADING_STYLE, alignment } }));
  headings.commit();
  let lastRow = 1;

  return {
    async addRows(rows) {
      for (const values of rows) {
        const row = sheet.getRow(++lastRow);
        columns.forEach(({ type = 'text' }, index) => {
          if (values[index] != null && values[index] !== '') writeCell(row.getCell(index + 1), type, values[index]);
        });
        row.commit();
        if (lastRow % ROWS_PER_TURN === 0) await nextTurn();
      }
    },
    finish() {
      sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: lastRow, column: columns.length } };
      sheet.commit();
    },
  };
};

/** Answers each step that comes through `port` with the bytes that are ready by then, until the port closes. */
export default async ({ port, rightToLeft }) => {
  const ready = [];
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream: new PassThrough().on('data', (chunk) => ready.push(chunk)),
    useStyles: true,
    zip: ZIP_OPTIONS,
    creator: 'Sanara',
    lastModifiedBy: 'Sanara',
  });
  let sheet;
  for await (const [{ rows, nextSheet }] of on(port, 'message', { close: ['close'] })) {
    if (rows) {
      await sheet.addRows(rows);
    } else {
      sheet?.finish();
      if (nextSheet) sheet = startSheet(workbook, nextSheet, rightToLeft);
      else await workbook.commit();
    }
    port.postMessage(Buffer.concat(ready.splice(0)));
  }
};
