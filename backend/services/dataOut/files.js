import { csvFormatRow } from 'd3-dsv';
import { todayOf } from '../../../common/queries/settings.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';
import { selectData } from './selection.js';
import { columnsOf, DATA_TABLES, tablesInUse } from './tables.js';

// Without it Excel reads Arabic as Western letters.
const BYTE_ORDER_MARK = '\ufeff';
// Excel in French starts a cell after a semicolon or a line break too, and takes no notice of our quotation marks.
const BEFORE_FORMULA = /(?:^|[;\n])(?=[\s"]*[=+\-@])/;

const keptAsText = (cell) =>
  typeof cell === 'string' && BEFORE_FORMULA.test(cell) ? cell.replace(new RegExp(BEFORE_FORMULA, 'g'), "$&'") : cell;

const csvLine = (cells) => `${csvFormatRow(cells)}\r\n`;

async function* linesOf(table, columns, selection) {
  const lineOf = (entry) => csvLine(columns.map(({ of }) => keptAsText(of(entry))));
  yield BYTE_ORDER_MARK + csvLine(columns.map(({ name }) => name));
  for await (const page of DATA_TABLES[table].pages(selection)) if (page.length > 0) yield page.map(lineOf).join('');
}

/** The file of one `table`. `about` is for the history, and the other arguments are those of `selectData`. */
export const tableAsCsv = async (db, { table, about, ...asked }, context) => {
  const selection = await selectData(db, { ...asked, ...context, inWords: false });
  const columns = await columnsOf(table, selection);
  return { nameParts: [table], extension: 'csv', body: linesOf(table, columns, selection), about };
};

async function* rowsOf(table, columns, selection) {
  for await (const page of DATA_TABLES[table].pages(selection))
    for (const entry of page) yield columns.map(({ of }) => of(entry));
}

const guideTo = (sheets, { t }) => ({
  name: t('dataOut.guide.name'),
  columns: Object.entries({ sheet: 18, column: 30, field: 22, meaning: 120 }).map(([name, width]) => ({
    title: t(`dataOut.guide.${name}`),
    width,
  })),
  rows: sheets.flatMap(({ table, name: sheet, columns }) => [
    [sheet, null, `${table}.csv`, t(`dataOut.rowOf.${table}`)],
    ...columns.map(({ title, name, meaning }) => [sheet, title, name, meaning]),
  ]),
});

/** Every table in one file, with a last sheet that explains their columns. */
export const tablesAsWorkbook = async (db, asked, context) => {
  const selection = await selectData(db, { ...asked, ...context, inWords: true });
  const sheets = [];
  for (const table of await tablesInUse(db)) {
    const columns = await columnsOf(table, selection);
    sheets.push({
      table,
      name: selection.t(`dataOut.table.${table}`),
      columns,
      rows: rowsOf(table, columns, selection),
    });
  }
  return {
    nameParts: [selection.t('dataOut.fileName'), await todayOf(db, context.now)],
    extension: 'xlsx',
    body: writeSpreadsheet([...sheets, guideTo(sheets, selection)], asked.language),
  };
};
