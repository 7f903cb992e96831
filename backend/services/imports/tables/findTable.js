import { Refusal } from '../../../../common/rules/refusal.js';
import { recogniseHeadings } from './headings.js';
import { countFilled } from './records.js';

const ROWS_SEARCHED = 40;
const CONVINCING = { students: 4, regions: 3 };

const hasFigures = ({ cells }) => cells.some((cell) => /^[\p{Nd}\s/.-]{4,}$/u.test(cell));
const best = (items, scoreOf) => items.reduce((top, item) => (scoreOf(item) > scoreOf(top) ? item : top));

const asHeader = (headerRow, headings, kind) => {
  const fields = recogniseHeadings(headings, kind);
  return { headerRow, headings, fields, score: countFilled(fields) };
};

/** A header on two rows, as when "Place" spans "Commune" and "Village" and the other headings span both rows. */
const stackedHeader = (upper, lower, kind) => {
  const own = recogniseHeadings(lower.cells, kind);
  if (upper?.number !== lower.number - 1 || !own.some(Boolean) || hasFigures(lower)) return [];
  const above = recogniseHeadings(upper.cells, kind);
  const headings = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, column) =>
    !own[column] && (above[column] || !lower.cells[column]) ? (upper.cells[column] ?? '') : lower.cells[column],
  );
  return [asHeader(lower.number, headings, kind)];
};

const findHeader = (rows, kind, chosenRow) => {
  const searched = rows.slice(0, chosenRow ?? ROWS_SEARCHED);
  const candidates = searched
    .flatMap((row, index) => [asHeader(row.number, row.cells, kind), ...stackedHeader(rows[index - 1], row, kind)])
    .filter(({ headerRow }) => headerRow === (chosenRow ?? headerRow));
  if (candidates.length === 0) return asHeader(chosenRow ?? 0, [], kind);
  const header = best(candidates, ({ score }) => score);
  if (header.score > 0 || chosenRow) return header;
  // No heading is known: the table starts at its first wide row, which is a record if it holds dates or numbers.
  const widest = Math.max(...searched.map(({ cells }) => countFilled(cells)));
  const first = searched.find(({ cells }) => countFilled(cells) > widest / 2);
  return hasFigures(first) ? asHeader(0, [], kind) : asHeader(first.number, first.cells, kind);
};

/** A heading such as "Nom et prénoms" may span two columns, the second of which then has none. */
const withSpanningName = ({ fields, headings, rows }) => {
  const column = fields.indexOf('fullName');
  if (column < 0 || headings[column + 1]) return fields;
  const named = rows.filter(({ cells }) => cells[column]);
  const continued = named.filter(({ cells }) => /\p{L}{2}/u.test(cells[column + 1] ?? ''));
  return continued.length > named.length / 2 ? fields.toSpliced(column, 2, 'givenName', 'familyName') : fields;
};

/** Picks the reading of a file that has the best header. Gives it with `headings`, `fields` and the `rows` below. */
export const findTable = async ({ readings, ...file }, kind, options) => {
  let table;
  for await (const reading of readings) {
    const header = findHeader(reading.rows, kind, options.headerRow);
    const rows = reading.rows.filter(({ number }) => number > header.headerRow);
    if (reading.refusal && rows.length === 0 && !table) throw reading.refusal;
    if (rows.length > 0 && !(table?.score >= header.score)) table = { ...file, ...reading, ...header, rows };
    if (table?.score >= CONVINCING[kind]) break;
  }
  if (!table) throw new Refusal(400, 'import_empty');
  if (table.refusal) throw table.refusal;

  const width = table.rows.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    table.headings.findLastIndex(Boolean) + 1,
  );
  const chosen = options.columns ?? withSpanningName(table);
  const perColumn = (valueAt) => Array.from({ length: width }, (_, column) => valueAt(column));
  return {
    ...table,
    headerWidth: table.headings.length,
    headings: perColumn((column) => table.headings[column] ?? ''),
    fields: perColumn((column) => (chosen.indexOf(chosen[column]) === column ? chosen[column] : null)),
  };
};
