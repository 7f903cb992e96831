import { nameFieldsOf } from '../../../../common/rules/imports.js';
import { LEVELS, referenceSchemas } from '../../../../common/rules/reference.js';
import { checkRecords, tryRules } from '../plans/findings.js';
import { grantClaims, headingReader, isArabic, languageIn, withLabels } from '../tables/headings.js';
import { PLACE_HEADINGS } from '../tables/knownHeadings.js';
import { mostly } from '../tables/columns.js';
import { fillPlacesDown, placeName } from '../tables/placeCells.js';
import { readRecords } from '../tables/records.js';
import { strayRowFinder } from './strayRows.js';

const ONLY_MARKS = /^[^\p{L}\p{N}]+$/u;
const namesSchema = referenceSchemas.regions.pick(['name', 'nameAr', 'nameFr', 'nameEn']);
const { meaningsOf } = headingReader(withLabels(PLACE_HEADINGS, LEVELS));

const hasColumn = (fields, level) => nameFieldsOf(level).some((field) => fields.includes(field));
const firstIn = (texts) => LEVELS.findIndex((level) => placeName(texts, level));
const deepestIn = (texts) => LEVELS.findLastIndex((level) => placeName(texts, level));

const claimsOf = (column) => {
  // "N° Wilaya" holds codes, and the names are in another column.
  if (column.sample && mostly(column, (text) => /^[A-Z]{0,3}\d+$/.test(text)) && /^(n|code)/i.test(column.heading))
    return [];
  const suffix = languageIn(column.heading);
  return meaningsOf(column.heading).flatMap(({ field, rank }) => {
    const claim = { column, field: field + (suffix ?? ''), rank };
    // "Wilaya" beside "الولاية" is one level in two languages.
    return !suffix && isArabic(column.heading) ? [claim, { column, field: `${field}Ar`, rank: Infinity }] : claim;
  });
};

/** A level's checked `names`, or the `faults` that the form would find in them. */
const checkNames = (texts, level) => {
  if (ONLY_MARKS.test(placeName(texts, level))) return { faults: [{ field: level, code: 'name_letters' }] };
  const [plain, nameFr, arabic, nameEn] = nameFieldsOf(level).map((field) => texts[field]);
  const nameAr = arabic || (plain && (nameFr || nameEn) && isArabic(plain) ? plain : null);
  const { values, fieldCodes } = tryRules(namesSchema, { name: placeName(texts, level), nameAr, nameFr, nameEn });
  return values ? { names: values } : { faults: [{ field: level, code: Object.values(fieldCodes)[0] }] };
};

/** The levels between the first and the last that have neither a column nor a default. */
const findMissing = (fields, { defaults }) => {
  const isGiven = (level) => hasColumn(fields, level) || defaults[level];
  const last = LEVELS.findLastIndex((level) => hasColumn(fields, level));
  return last < 0 ? ['village'] : LEVELS.slice(LEVELS.findIndex(isGiven), last).filter((level) => !isGiven(level));
};

/**
 * Gives `entries` of `{ row, parentId, places }`: the names of each place of a row, from the top down.
 * A file that starts below the states hangs from places of the register, and `parentId` says which.
 */
const plan = (table, findings, { options, lists }) => {
  const { defaults, fillDown } = options;
  const records = readRecords(table, findings, options, strayRowFinder(table));
  // Empty cells before a row's first place can only mean "as above". A gap after it may be an oversight.
  fillPlacesDown(records, fillDown ? deepestIn : firstIn);
  const fields = table.columns.map(({ field }) => field);
  const fileTop = LEVELS.findIndex((level) => hasColumn(fields, level) || defaults[level]);
  const checked = new Map();

  const readPath = ({ texts }) => {
    // A correction may name a level above the file's.
    const top = firstIn(texts) < 0 ? fileTop : Math.min(fileTop, firstIn(texts));
    const places = [];
    for (const level of LEVELS.slice(top, Math.max(top, deepestIn(texts)) + 1)) {
      if (!placeName(texts, level)) texts[level] = defaults[level] ?? '';
      const key = JSON.stringify([level, ...nameFieldsOf(level).map((field) => texts[field])]);
      if (!checked.has(key)) checked.set(key, checkNames(texts, level));
      const { names, faults } = checked.get(key);
      if (faults) return { faults };
      places.push(names);
    }
    const anchor = top > 0 ? lists.place([...Array(top).fill(''), places.shift().name], 'place') : { value: null };
    if (anchor.code) return { faults: [{ field: LEVELS[top], code: anchor.code, values: anchor.values }] };
    return { entry: { parentId: anchor.value, places } };
  };

  return { entries: checkRecords(table, records, findings, readPath) };
};

export const placeReader = {
  readHeadings: (columns) => grantClaims(columns.flatMap(claimsOf)),
  // By levels first: a workbook often has a sheet for each, and only the deepest names them all.
  scoreOf: (fields) => LEVELS.filter((level) => hasColumn(fields, level)).length + fields.length / 100,
  findMissing,
  plan,
  nameIn: (texts) => placeName(texts, LEVELS[deepestIn(texts)]),
};
