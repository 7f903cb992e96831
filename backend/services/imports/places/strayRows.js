import { LEVELS } from '../../../../common/rules/reference.js';
import { countFilled, hasLetters, isTotal, remarkIn } from '../tables/rowShapes.js';

const NO_PLACE_NAME = /:|www\.|@|.{60}/;
// Streets and estates are named after dates, so this counts only above the file's lowest level.
const SENTENCE = /\b(19|20)\d\d\b|(\S+ ){5}/;
// As Excel words its subtotals. A village may be named so, after a filling station.
const ENDS_AS_TOTAL = /[ (]total\)?$/i;
// "Ensemble" heads a total in French tables, but also names housing estates and schools.
const ESTATE = /^ensemble (?!d[eu]s? |commune|moughataa|wilaya|d[ée]partement|r[ée]gion)(\p{L}[^:]+)$/iu;
const SIGNED = /^\p{L}+ (par|by) ?:?$/iu;
const SHORT_NAME = /^\p{L}\S*( \S+)?$/u;
// Humanitarian data sets put a row of tags, such as #adm1+name, under the header.
const TAG = /^#[a-z]|^[([].*[)\]]$/;

/** Gives the function that says why a row of a file of places is none, judging by its words and by the other rows' shapes. */
export const strayRowFinder = ({ rows, columns }) => {
  const read = columns.filter(({ field }) => field);
  const depthOf = ({ field }) => LEVELS.findIndex((level) => field.startsWith(level));
  const lowest = Math.max(...read.filter(({ isEmpty }) => !isEmpty).map(depthOf));
  const upper = read.filter((column) => depthOf(column) < lowest);
  const depthsOf = ({ cells }) => [...new Set(read.filter(({ index }) => cells[index]).map(depthOf))].sort();

  // The table proper ends with its last row that names a place of the lowest level under another.
  const lastFull = rows.findLastIndex((row) => depthsOf(row).length > 1 && depthsOf(row).includes(lowest));
  const tail = rows.slice(lastFull + 1);
  const afterGap = lastFull >= 0 && tail.find((row, index) => row.number > rows[lastFull + index].number + 1);
  const usual = new Set(
    (tail.length > 0 ? rows : [])
      .filter(
        (row, index) =>
          index <= lastFull || row.merged || (depthsOf(row).includes(lowest) && !(row.number >= afterGap?.number)),
      )
      .map((row) => depthsOf(row).join()),
  );
  const nextOf = new Map(rows.map((row, index) => [row, rows[index + 1]]));
  const upperNames = new Set(rows.flatMap(({ cells }) => upper.map(({ index }) => cells[index]?.toLowerCase())));
  const isEstate = (name) =>
    ESTATE.test(name) && [name, ESTATE.exec(name)[1]].every((text) => !upperNames.has(text.toLowerCase()));

  return (row) => {
    const remark = isEstate(row.cells.find(hasLetters) ?? '') ? null : remarkIn(row);
    const names = read
      .map(({ index, field }) => (row.cells[index] || row.isCorrected) && row.texts[field])
      .filter(Boolean);
    if (
      names.some((name) => isTotal(name) && !isEstate(name)) ||
      upper.some(({ field }) => ENDS_AS_TOTAL.test(row.texts[field]))
    )
      return 'total';
    if (!names.some((name) => hasLetters(name) || name.includes('???')))
      return remarkIn(row) ?? (names.length > 0 || row.cells.some(hasLetters) ? 'note' : 'no_details');
    if (names.every((name) => TAG.test(name)) || SIGNED.test(names[0])) return 'note';
    if (remark && (names.filter(hasLetters).length < 2 || /^\S+ ?:?$/.test(names[0]))) return remark;

    const depths = depthsOf(row);
    const isLowest = depths.includes(lowest);
    const isLabelled = row.cells.find(Boolean)?.endsWith(':');
    if (isLowest && depths.length > 1 && !isLabelled) return null;
    if (isLabelled || names.some((name) => NO_PLACE_NAME.test(name))) return 'note';
    // A place may stand alone above the rows that are under it.
    const next = nextOf.get(row);
    if (next && depthsOf(next)[0] > depths.at(-1)) return null;
    if (!isLowest && countFilled(names) === 1 && (row.isBanner || SENTENCE.test(names[0]))) return 'note';
    const isUnusual = !usual.has(depths.join());
    if (isUnusual && row.number >= afterGap?.number) return 'note';
    // One cell right under the table may be a footer, or a place with nothing under it yet.
    if (isLowest || countFilled(row.cells) > 1 || !(row.number > rows[lastFull]?.number)) return null;
    if (isUnusual && !SHORT_NAME.test(names[0])) return 'note';
    row.notices.push('lone_place');
    return null;
  };
};
