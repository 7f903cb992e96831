import { readSheet } from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { daysAfter } from '../../../../common/rules/dates.js';
import { MAX_IMPORT_COLUMNS } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { addRow } from './rowList.js';
import { describeSheet, describeWorkbook } from './workbookDetails.js';

const MOST_UNPACKED_BYTES = 120 * 1024 * 1024;
const MOST_PARTS = 5000;
const MOST_SHEETS_TRIED = 12;
const [DAY_ZERO, DAY_ZERO_1904] = ['1899-12-30', '1904-01-01'];

const refuseAsDamaged = (error) => {
  throw error instanceof Refusal ? error : new Refusal(400, 'import_damaged');
};

// Straight into place: gathering the chunks first would take three times the memory.
const readPart = async (zip, entry) => {
  const part = Buffer.alloc(entry.uncompressedSize);
  let filled = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) filled += chunk.copy(part, filled);
  return part;
};

/** yauzl holds each part to the size that it declares, so the sum can be trusted. */
const unpack = async (bytes) => {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw new Refusal(413, 'import_too_large');
  const entries = [];
  for await (const entry of zip.eachEntry()) if (/\.(xml|rels)$/.test(entry.fileName)) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_BYTES)
    throw new Refusal(413, 'import_too_large');
  const parts = new Map();
  for (const entry of entries) parts.set(entry.fileName, await readPart(zip, entry));
  if (!parts.has('xl/workbook.xml')) throw new Refusal(415, 'import_wrong_type');
  return { parts, ...describeWorkbook(parts) };
};

/** The reader caps nothing, so it is handed the measured parts and never the upload itself. */
const repack = ({ parts, sheets }, sheet) => {
  const zip = new yazl.ZipFile();
  const otherSheets = sheets.filter((other) => other !== sheet).map(({ part }) => part);
  for (const [name, part] of parts) if (!otherSheets.includes(name)) zip.addBuffer(part, name, { compress: false });
  zip.end();
  return zip.outputStream;
};

const cellReader = (date1904, dayZero) => {
  const assumedDayZero = Date.parse(date1904 === '1' ? DAY_ZERO_1904 : DAY_ZERO);
  return (value) => {
    if (value instanceof Date) {
      const days = Math.floor((value - assumedDayZero + 1000) / 86_400_000);
      // A year or an age typed into a column of dates, or a number too large to be a date.
      const isNumber = days < 2100 || days > 100_000;
      return isNumber || Number.isNaN(days) ? String(days) : daysAfter(dayZero, days);
    }
    // A spreadsheet keeps 15 digits. Written this way, a longer number is known to be rounded.
    if (typeof value === 'number' && Math.abs(value) >= 1e15) return value.toExponential(5).toUpperCase();
    return String(value ?? '');
  };
};

/** Notes, in the `merged` of each row that a merge covers, the text that shows there. */
const spreadMerges = (rows, indexOfRow, merges) => {
  for (const [first, last = first] of merges) {
    // A wider one is a banner across the table.
    if (last.column - first.column > 1) continue;
    const text = rows[indexOfRow.get(first.row)]?.cells[first.column];
    for (let index = indexOfRow.get(first.row); text && rows[index]?.number <= last.row; index += 1) {
      const merged = (rows[index].merged ??= []);
      if (merged[first.column]) break;
      merged[first.column] = merged[last.column] = text;
    }
  }
};

const readOneSheet = async (workbook, sheet) => {
  const { merges, oddCells } = describeSheet(workbook.parts.get(sheet.part), workbook);
  const grid = await readSheet(repack(workbook, sheet), sheet.name);
  for (const { row, column, isError, padding } of oddCells) {
    const values = grid[row - 1];
    if (values && isError) values[column] = '#VALUE!';
    else if (values?.[column] > 0 && values[column] < 1e15)
      values[column] = String(values[column]).padStart(padding, '0');
  }
  const dayZero = ['1', 'true'].includes(workbook.date1904) ? DAY_ZERO_1904 : DAY_ZERO;
  const asText = cellReader(workbook.date1904, dayZero);
  const rows = [];
  grid.forEach((values, index) => addRow(rows, index + 1, values.slice(0, MAX_IMPORT_COLUMNS).map(asText)));
  spreadMerges(rows, new Map(rows.map(({ number }, index) => [number, index])), merges);
  return { sheet: sheet.name, rows, dayZero };
};

export const openWorkbook = async (bytes, options) => {
  const workbook = await unpack(bytes).catch(refuseAsDamaged);
  const wanted = workbook.sheets.filter(({ name }) => name === (options.sheet ?? name));
  if (options.sheet && wanted.length === 0)
    throw new Refusal(400, 'import_no_sheet', { values: { sheet: options.sheet } });
  async function* readings() {
    for (const sheet of wanted.slice(0, MOST_SHEETS_TRIED)) yield readOneSheet(workbook, sheet).catch(refuseAsDamaged);
  }
  return { sheets: workbook.sheets.map(({ name }) => name), encoding: null, readings: readings() };
};
