import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { MAX_IMPORT_LINES, tooManyRows } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { countFilled } from '../tables/rowShapes.js';
import { addRow } from './rowList.js';

const SAMPLE_BYTES = 64 * 1024;
const DETECTED = ['UTF-8', 'UTF-8-SIG', 'windows-1252', 'windows-1256', 'UTF-16LE', 'UTF-16BE'];
const SEPARATORS = [',', ';', '\t', '|'];
// Excel obeys this first line and does not show it.
const SEPARATOR_LINE = /^"?sep=."?\n/i;
const WEB_PAGE = /^\s*<(\?xml|!doctype|html|table)/i;
const QUOTED_AFTER_SPACE = /^ +"([^"]*)" *$/;

// The library spells the names its own way, as in utf-8-sig and utf-16-le.
const bare = (name) => name?.toLowerCase().replace(/-sig|-/g, '');

const detectEncoding = (bytes) => {
  const { encoding } = detect(bytes, { detectEncodings: DETECTED });
  return DETECTED.find((name) => bare(name) === bare(encoding));
};

const readRows = (text, delimiter, preview) => {
  const reading = { rows: [], isText: true };
  let number = 0;
  Papa.parse(text, {
    delimiter,
    preview,
    newline: '\n',
    // Fast mode splits the whole text first, however many lines it has.
    fastMode: false,
    step: ({ data, errors }) => {
      if (++number > MAX_IMPORT_LINES) throw tooManyRows();
      if (errors.length > 0) reading.refusal ??= new Refusal(400, 'import_open_quote', { values: { row: number } });
      addRow(
        reading.rows,
        number,
        data.map((cell) => (cell[0] === ' ' ? cell.replace(QUOTED_AFTER_SPACE, '$1') : cell)),
      );
    },
  });
  return reading;
};

export const openCsv = (bytes, options) => {
  const encoding = options.encoding ?? detectEncoding(bytes);
  if (!encoding) throw new Refusal(415, 'import_wrong_type');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');
  if (WEB_PAGE.test(text)) throw new Refusal(415, 'import_wrong_type');

  // A title above the table misleads the library's own guess, so the caller judges each separator by its headings.
  const widthWith = (separator) =>
    Math.max(0, ...readRows(text.slice(0, SAMPLE_BYTES), separator, 60).rows.map(({ cells }) => countFilled(cells)));
  const ranked = SEPARATORS.map((separator) => ({ separator, width: widthWith(separator) })).sort(
    (a, b) => b.width - a.width,
  );
  function* readings() {
    for (const [rank, { separator, width }] of ranked.entries())
      if (rank === 0 || width > 1) yield readRows(text, separator);
  }
  return { sheets: [], encoding, readings: readings() };
};
