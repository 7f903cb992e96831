import { read } from '@e965/xlsx';
import { MAX_IMPORT_COLUMNS } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { cellReader } from './cellText.js';
import { measureArchive } from './measureArchive.js';
import { addRow } from './rowList.js';

const MOST_SHEETS_TRIED = 12;
// `cellStyles` is what makes it tell hidden rows and columns.
const READING = { dense: true, cellNF: true, cellStyles: true, cellFormula: false, cellHTML: false };

const parse = async (bytes, isArchive) => {
  try {
    const hidesSomething = isArchive && (await measureArchive(bytes));
    return { ...read(bytes, READING), hidesSomething };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw /password|encrypt/i.test(error.message)
      ? new Refusal(415, 'import_password')
      : new Refusal(400, 'import_damaged');
  }
};

/** Notes, in the `merged` of each row that a merge covers, the text that shows there. */
const spreadMerges = (rows, merges) => {
  const indexOfRow = new Map(rows.map(({ number }, index) => [number, index]));
  for (const { s: first, e: last } of merges) {
    const top = indexOfRow.get(first.r + 1);
    const text = rows[top]?.cells[first.c];
    if (!text) continue;
    if (last.c - first.c > 1) {
      rows[top].isBanner = true;
      continue;
    }
    for (let index = top; rows[index]?.number <= last.r + 1; index += 1) {
      const merged = (rows[index].merged ??= []);
      if (merged[first.c]) break;
      merged[first.c] = merged[last.c] = text;
    }
  }
};

const readSheet = (sheet, textOf) => {
  if (!sheet) throw new Refusal(400, 'import_damaged');
  const rows = [];
  sheet['!data']?.forEach((cells, index) => {
    const near = Array.from(cells.slice(0, MAX_IMPORT_COLUMNS), textOf);
    const far = Object.values(cells.slice(MAX_IMPORT_COLUMNS)).map(textOf);
    addRow(rows, index + 1, near.concat(far), sheet['!rows']?.[index]?.hidden ? ['hidden_rows'] : []);
  });
  spreadMerges(rows, sheet['!merges'] ?? []);
  return { rows, hiddenColumns: sheet['!cols']?.map((column) => column?.hidden) };
};

export const openWorkbook = async (bytes, options, isArchive) => {
  const { SheetNames: names, Sheets: sheets, Workbook: about, hidesSomething } = await parse(bytes, isArchive);
  const dayZero = about?.WBProps?.date1904 ? '1904-01-01' : '1899-12-30';
  if (options.sheet && !names.includes(options.sheet))
    throw new Refusal(400, 'import_no_sheet', { values: { sheet: options.sheet } });
  const wanted = options.sheet ? [options.sheet] : names.filter((_, index) => !about?.Sheets?.[index]?.Hidden);
  function* readings() {
    for (const name of wanted.slice(0, MOST_SHEETS_TRIED))
      yield { sheet: name, dayZero, ...readSheet(sheets[name], cellReader(dayZero)) };
  }
  return { sheets: names, encoding: null, hidesSomething, readings: readings() };
};
