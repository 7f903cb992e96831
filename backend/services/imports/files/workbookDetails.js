import path from 'node:path';
import { StringDecoder } from 'node:string_decoder';
import { Parser } from 'saxen';
import { tooManyRows } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { MOST_FILLED_ROWS } from './rowList.js';

// What read-excel-file leaves out or gets wrong: hidden sheets, LibreOffice's 1904 dates, merged cells, error cells,
// and the zeros that a format such as 0000000000 shows before a number.

// The library fills the whole rectangle up to the furthest cell.
const MOST_CELLS = 25_000_000;

// A large sheet is never held as one text.
const BYTES_AT_A_TIME = 4 * 1024 * 1024;

const eachTag = (part, handlers) => {
  const [parser, decoder, handlerOf] = [new Parser(), new StringDecoder(), new Map(Object.entries(handlers))];
  parser.on('openTag', (name, attributes, decode) =>
    handlerOf.get(name.slice(name.indexOf(':') + 1))?.(attributes, decode),
  );
  for (let start = 0; start < part?.length; start += BYTES_AT_A_TIME)
    parser.write(decoder.write(part.subarray(start, start + BYTES_AT_A_TIME)));
};

const positionOf = (address) => {
  const [, letters, row] = /^([A-Z]+)(\d+)$/.exec(address);
  let column = 0;
  for (let at = 0; at < letters.length; at++) column = column * 26 + letters.charCodeAt(at) - 64;
  return { row: Number(row), column: column - 1 };
};

/** For each cell style, the number of digits that it pads to, if it does. */
const readPaddings = (styles) => {
  const widths = new Map();
  let paddings = [];
  eachTag(styles, {
    numFmt: (attributes, decode) => {
      const { numFmtId, formatCode } = attributes();
      const digits = decode(formatCode).replace(/[\\" -]/g, '');
      if (/^00+$/.test(digits)) widths.set(numFmtId, digits.length);
    },
    cellXfs: () => (paddings = []),
    xf: (attributes) => paddings.push(widths.get(attributes().numFmtId)),
  });
  return paddings;
};

export const describeWorkbook = (parts) => {
  const workbook = { sheets: [], date1904: null, paddings: readPaddings(parts.get('xl/styles.xml')) };
  const sheetParts = new Map();
  eachTag(parts.get('xl/_rels/workbook.xml.rels'), {
    Relationship: (attributes) => {
      const { Id, Type, Target } = attributes();
      if (Type.endsWith('/worksheet')) sheetParts.set(Id, path.posix.resolve('/xl', Target).slice(1));
    },
  });
  eachTag(parts.get('xl/workbook.xml'), {
    workbookPr: (attributes) => (workbook.date1904 ??= attributes().date1904),
    sheet: (attributes, decode) => {
      const { name, state = 'visible', ...others } = attributes();
      const part = sheetParts.get(others[Object.keys(others).find((key) => key.endsWith(':id'))]);
      if (part && state === 'visible') workbook.sheets.push({ name: decode(name), part });
    },
  });
  return workbook;
};

/** Gives the sheet's `merges`, and its `oddCells` as `{ row, column, isError, padding }`. Refuses one that is too big. */
export const describeSheet = (part, { paddings }) => {
  const [merges, oddCells] = [[], []];
  const extent = { filledRows: 0, row: 0, column: 0 };
  let cell;
  const onValue = () => {
    const { row, column } = positionOf(cell.r);
    if (row > extent.row && ++extent.filledRows > MOST_FILLED_ROWS) throw tooManyRows();
    extent.row = row;
    extent.column = Math.max(extent.column, column);
    if (row * extent.column > MOST_CELLS) throw new Refusal(413, 'import_too_large');
    const padding = (cell.t ?? 'n') === 'n' && paddings[cell.s];
    if (padding || cell.t === 'e') oddCells.push({ row, column, padding, isError: cell.t === 'e' });
  };
  eachTag(part, {
    c: (attributes) => (cell = attributes()),
    v: onValue,
    is: onValue,
    mergeCell: (attributes) => merges.push(attributes().ref.split(':').map(positionOf)),
  });
  return { merges, oddCells };
};
