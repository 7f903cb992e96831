import { nameFieldsOf } from '../../../../common/rules/imports.js';
import { LEVELS, referenceSchemas } from '../../../../common/rules/reference.js';
import { isArabic } from '../tables/headings.js';
import {
  countFilled,
  fillPlacesDown,
  hasLetters,
  isTotal,
  placeName,
  readRecords,
  startsAsRemark,
} from '../tables/records.js';
import { checkRecords, tryRules } from '../plans/findings.js';

const SENTENCE = /:|\b(19|20)\d\d\b|.{60}/;
const namesSchema = referenceSchemas.regions.pick(['name', 'nameAr', 'nameFr', 'nameEn']);

const hasColumn = (fields, level) => nameFieldsOf(level).some((field) => fields.includes(field));
const deepestIn = (texts) => LEVELS.findLastIndex((level) => placeName(texts, level));

const classifierFor = ({ rows }) => {
  const lastFull = rows.findLastIndex(({ cells }) => countFilled(cells) > 1);
  // A lone cell that an empty row sets apart from the table is a footnote, whatever it says.
  const gap = rows.find((row, index) => lastFull >= 0 && index > lastFull && row.number > rows[index - 1].number + 1);
  return (row) => {
    const names = Object.values(row.texts).filter((text) => text && row.cells.includes(text));
    if (!names.some((name) => hasLetters(name) || name.includes('???')))
      return names.length > 0 || row.cells.some(hasLetters) ? 'remark' : 'blank';
    const isFootnote = countFilled(row.cells) === 1 && (row.number >= gap?.number || SENTENCE.test(names[0]));
    // Humanitarian data sets put a row of tags, such as #adm1+name, under the header.
    const isTags = names.every((name) => /^#[a-z]|^[([].*[)\]]$/.test(name));
    const isRemark = startsAsRemark(row) && (names.filter(hasLetters).length < 2 || /^\S+ ?:?$/.test(names[0]));
    return isFootnote || isTags || isRemark || names.some(isTotal) ? 'remark' : 'record';
  };
};

/** A level's checked `names`, or the `faults` that the form would find in them. */
const checkNames = (texts, level) => {
  const [plain, nameFr, arabic, nameEn] = nameFieldsOf(level).map((field) => texts[field]);
  const nameAr = arabic || (plain && (nameFr || nameEn) && isArabic(plain) ? plain : null);
  const { values, fieldCodes } = tryRules(namesSchema, { name: placeName(texts, level), nameAr, nameFr, nameEn });
  return values ? { names: values } : { faults: [{ field: level, code: Object.values(fieldCodes)[0] }] };
};

/** The levels between the first and the last that have neither a column nor a default. */
export const missingPlaceColumns = ({ fields }, { defaults }) => {
  const isGiven = (level) => hasColumn(fields, level) || defaults[level];
  const last = LEVELS.findLastIndex((level) => hasColumn(fields, level));
  return last < 0 ? ['village'] : LEVELS.slice(LEVELS.findIndex(isGiven), last).filter((level) => !isGiven(level));
};

/**
 * Gives `paths` of `{ row, parentId, places }`: the names of each place of a row, from the top down.
 * A file that starts below the states hangs from places of the register, and `parentId` says which.
 */
export const planPlaces = (table, findings, { options: { defaults, fillDown }, lists }) => {
  const records = readRecords(table, findings, classifierFor(table));
  // Empty cells before a row's first place can only mean "as above". A gap after it may be an oversight.
  const firstIn = (texts) => LEVELS.findIndex((level) => placeName(texts, level));
  fillPlacesDown(records, findings, fillDown ? deepestIn : firstIn);
  const top = LEVELS.findIndex((level) => hasColumn(table.fields, level) || defaults[level]);
  const [paths, checked] = [[], new Map()];

  const readPath = ({ number: row, texts }) => {
    const places = [];
    for (const level of LEVELS.slice(top, deepestIn(texts) + 1)) {
      if (!placeName(texts, level)) texts[level] = defaults[level] ?? '';
      const key = JSON.stringify([level, ...nameFieldsOf(level).map((field) => texts[field])]);
      if (!checked.has(key)) checked.set(key, checkNames(texts, level));
      const { names, faults } = checked.get(key);
      if (faults) return faults;
      places.push(names);
    }
    const anchor = top > 0 ? lists.place([...Array(top).fill(''), places.shift().name], 'place') : { value: null };
    if (anchor.code) return [{ field: LEVELS[top], code: anchor.code, values: anchor.values }];
    paths.push({ row, parentId: anchor.value, places });
    return [];
  };

  checkRecords(table, records, findings, readPath, (texts) => placeName(texts, LEVELS[deepestIn(texts)]));
  return { paths };
};
