import { Refusal } from '../../../../common/rules/refusal.js';
import { countFilled } from './rowShapes.js';

const ROWS_SEARCHED = 40;
const CONVINCING_SCORE = 4;

const hasFigures = ({ cells }) => cells.some((cell) => /^[\p{Nd}\s/.-]{4,}$/u.test(cell));
const best = (items, scoreOf) => items.reduce((top, item) => (scoreOf(item) > scoreOf(top) ? item : top));

/** The field of each heading, or null, going by the headings alone. */
export const fieldsOfHeadings = (headings, reader) => {
  const columns = headings.map((heading) => ({ heading, field: null }));
  reader.readHeadings(columns);
  return columns.map(({ field }) => field);
};

const asHeader = (headerRows, headings, reader) => ({
  headerRows,
  headerRow: headerRows.at(-1) ?? 0,
  headings,
  score: reader.scoreOf(fieldsOfHeadings(headings, reader).filter(Boolean)),
});

/** A header on two rows, as when "Place" spans "Commune" and "Village" and the other headings span both rows. */
const stackedHeader = (upper, lower, reader) => {
  if (upper?.number !== lower.number - 1) return [];
  const own = fieldsOfHeadings(lower.cells, reader);
  if (!own.some(Boolean)) return [];
  const above = fieldsOfHeadings(upper.cells, reader);
  // Figures under a known heading are a record's. Elsewhere they may be the days of an attendance sheet.
  if (hasFigures({ cells: lower.cells.filter((_, column) => above[column]) })) return [];
  const headings = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, column) =>
    !own[column] && (above[column] || !lower.cells[column]) ? (upper.cells[column] ?? '') : lower.cells[column],
  );
  // Or a record with one cell that reads like a heading would be swallowed.
  const passedOver = lower.cells.filter((cell, column) => cell && cell !== headings[column]);
  return passedOver.length > countFilled(own) ? [] : [asHeader([upper.number, lower.number], headings, reader)];
};

const findHeader = (rows, reader, chosenRow) => {
  const searched = rows.slice(0, chosenRow ?? ROWS_SEARCHED);
  const candidates = searched
    .flatMap((row, index) => [
      asHeader([row.number], row.cells, reader),
      ...stackedHeader(rows[index - 1], row, reader),
    ])
    .filter(({ headerRow }) => headerRow === (chosenRow ?? headerRow));
  if (candidates.length === 0) return asHeader(chosenRow ? [chosenRow] : [], [], reader);
  const header = best(candidates, ({ score }) => score);
  if (header.score > 0 || chosenRow) return header;
  // No heading is known: the table starts at its first wide row, which is a record if it holds dates or numbers.
  const widest = Math.max(...searched.map(({ cells }) => countFilled(cells)));
  const first = searched.find(({ cells }) => countFilled(cells) > widest / 2) ?? searched[0];
  return hasFigures(first) ? asHeader([], [], reader) : asHeader([first.number], first.cells, reader);
};

/** Picks the reading of a file that has the best header. Gives it with its `headings`, the `rows` below and those `above`. */
export const findTable = ({ readings, ...file }, reader, options) => {
  let table;
  for (const reading of readings) {
    const header = findHeader(reading.rows, reader, options.headerRow);
    const rows = reading.rows.filter(({ number }) => number > header.headerRow);
    const above = reading.rows.filter(({ number }) => number < header.headerRows[0]);
    if (reading.refusal && rows.length === 0 && !table) throw reading.refusal;
    if (rows.length > 0 && !(table?.score >= header.score)) table = { ...file, ...reading, ...header, rows, above };
    if (table?.score >= CONVINCING_SCORE) break;
  }
  if (!table) throw new Refusal(400, 'import_empty');
  if (table.refusal) throw table.refusal;
  return table;
};
