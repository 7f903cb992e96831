import { givesWholeName, NAME_PARTS } from '../../../../common/rules/imports.js';
import { isArabic } from '../tables/headings.js';

const ROWS_COMPARED = 200;

/** `name` is a heading such as "Nom": a whole, given or family name, by the columns that stand beside it. */
export const NAME_CLAIMS = ['fullName', 'name', ...NAME_PARTS];

/** Whether two columns are filled in the same rows, and in the same script. */
const goTogether = (first, second, rows) => {
  const pairs = rows.map(({ cells }) => [cells[first.index], cells[second.index]]).filter(([a, b]) => a && b);
  const compared = pairs.slice(0, ROWS_COMPARED);
  return compared.filter(([a, b]) => isArabic(a) === isArabic(b)).length > compared.length / 2;
};

/** The field of each of these columns when they make one name, or null for those not needed. */
const fieldsOf = (columns) => {
  const claims = columns.map(({ field }, index) =>
    columns.findIndex((other) => other.field === field) === index ? field : null,
  );
  const has = (field) => claims.includes(field);
  if (has('fullName')) return claims.map((field) => (field === 'fullName' ? field : null));
  const missingPart = ['givenName', 'familyName'].find((part) => !has(part)) ?? null;
  return claims.map((field) => (field === 'name' ? (NAME_PARTS.some(has) ? missingPart : 'fullName') : field));
};

const setsOf = (columns, rows) => {
  const sets = [];
  for (const column of columns) {
    const set = sets.find(([first]) => goTogether(first, column, rows));
    if (set) set.push(column);
    else sets.push([column]);
  }
  return sets;
};

/**
 * A list may give each name twice, as in Arabic and in Latin letters. Parts of the two are never mixed: the set of
 * columns that names the most rows is read, and the other stands in where that one is empty.
 */
export const chooseNameColumns = (columns, rows = []) => {
  const claimed = columns.filter(({ field }) => NAME_CLAIMS.includes(field));
  const filled = claimed.filter(({ isEmpty }) => !isEmpty);
  const countNamed = (set) => rows.filter(({ cells }) => set.some(({ index }) => cells[index])).length;
  // "Nom" alone is a whole name only if no part stands beside it, in whatever script.
  const isWhole = (set) => givesWholeName(fieldsOf(set));
  const sets = filled.length > 1 && rows.length > 0 ? setsOf(filled, rows) : [];
  const whole = sets.filter(
    (set) => isWhole(set) && (set.length > 1 || set[0].field === 'fullName' || sets.every(isWhole)),
  );
  const [read = isWhole(filled) ? filled : claimed, other = []] = whole.sort((a, b) => countNamed(b) - countNamed(a));

  const [fields, standIns] = [fieldsOf(read), fieldsOf(other)];
  for (const column of claimed) {
    column.field = fields[read.indexOf(column)] ?? null;
    column.standsInFor = standIns[other.indexOf(column)];
    if (!column.field) column.reason = column.standsInFor ? 'other_name' : 'second_column';
  }
};
