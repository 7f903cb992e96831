import { questionIdOf } from '../../../../common/records/answers.js';
import {
  COURSE_FIELDS,
  givesWholeName,
  LIST_OF_FIELD,
  MAX_IMPORT_ROWS,
  NAME_PARTS,
  nameFieldsOf,
  tooManyRows,
} from '../../../../common/rules/imports.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { uniqueKey } from '../../../../common/rules/text.js';

// Longer than any rule allows, so that the rule still refuses it.
const LONGEST_CELL = 5000;
// What several rows can share through one merged cell. A merged name is one person.
const SHARED_FIELDS = new Set([
  ...LEVELS.flatMap(nameFieldsOf),
  ...Object.keys(LIST_OF_FIELD),
  ...COURSE_FIELDS,
  'gender',
  'phone',
]);
const NAME_FIELDS = ['fullName', ...NAME_PARTS];
const NOTHING =
  /^([-–—_./…\s]+|\?|n\/a|n\.a\.?|n\/d|null|none|n[ée]ant|aucune?|r\.?a\.?s|لا يوجد|لا توجد|لا شيء|بدون)$/i;
const DITTO =
  /^(["“”„«»〃″]( ?["“”„«»〃″]){0,3}|['’,]{2}|-?(\/\/|\|\||")-?|[=^↑]|-(do|id)-|do\.|d°|(ib)?id(em)?\.?|ditt?o|same( as above)?|as above|m[êe]me( (wilaya|r[ée]gion|moughataa|d[ée]partement|commune|village|localit[ée]))?|نفسه|نفسها|نفس ال\S+|كذلك)$/i;
const TICK = /^([x×✓✔☑√*+1]|oui|yes|true|vrai|نعم)$/i;
const NO_TICK = /^([0☐]|non?|false|faux|لا)$/i;

export const meansNothing = (text) => NOTHING.test(text);

/** True for a tick, false for its opposite, and undefined for any other text. */
export const readTick = (text) => TICK.test(text) || (NO_TICK.test(text) ? false : undefined);

/** Gives the function that reads these columns of a row into its `texts`, and notes what it had to assume. */
const textReader = (columns, fieldOf) => {
  const sources = columns.filter(fieldOf).map((column, _, read) => ({
    ...column,
    field: fieldOf(column),
    isShared: SHARED_FIELDS.has(fieldOf(column)),
    isName: NAME_FIELDS.includes(fieldOf(column)),
    // Its reader knows whether "None" is one of the question's choices.
    isAnswer: Boolean(questionIdOf(fieldOf(column))),
    isOneOfSeveral: read.some((other) => other !== column && fieldOf(other) === fieldOf(column)),
  }));

  return ({ cells, merged, texts, notices }, above) => {
    for (const { index, heading, field, isShared, isName, isAnswer, isOneOfSeveral } of sources) {
      let text = cells[index] || (isShared && merged?.[index]) || '';
      texts[field] ??= '';
      if (!text) continue;
      if (DITTO.test(text)) {
        text = above?.[field] ?? '';
        notices.push(text ? 'ditto' : 'read_as_empty');
        if (texts[field]) continue;
      } else if (!isAnswer && meansNothing(text)) {
        text = '';
        notices.push('read_as_empty');
      } else if (isOneOfSeveral && !isName && readTick(text) !== undefined) {
        // A tick under "F" says what "F" would.
        text = readTick(text) ? heading : '';
      }
      if (!texts[field]) texts[field] = text.slice(0, LONGEST_CELL);
      else if (text && isName) texts[field] += ` ${text.slice(0, LONGEST_CELL)}`;
      else if (text && text !== texts[field]) notices.push('second_value');
    }
  };
};

const namePartsIn = (texts) => NAME_FIELDS.filter((field) => texts[field]);

/** Gives the function that swaps a missing or half name for the one in the row's other script. */
const standInReader = (columns) => {
  const readTexts = textReader(columns, ({ standsInFor }) => standsInFor);
  return (row, above) => {
    const own = namePartsIn(row.texts);
    if (givesWholeName(own)) return;
    const texts = Object.fromEntries(own.map((field) => [field, '']));
    readTexts({ ...row, texts }, above);
    if (own.length === 0 || givesWholeName(namePartsIn(texts))) Object.assign(row.texts, texts);
  };
};

/** Gives the function that tells a header among the rows: the `same` again, as lists made for printing have, or `other`. */
const headerFinder = (columns) => {
  const headed = columns.filter(({ field, heading }) => field && heading);
  const headings = new Set(headed.map(({ heading }) => heading));
  return ({ cells }) => {
    if (cells.filter((cell) => headings.has(cell)).length <= headed.length / 2) return null;
    return headed.every(({ index, heading }) => !cells[index] || uniqueKey(cells[index]) === uniqueKey(heading))
      ? 'same'
      : 'other';
  };
};

/**
 * Gives each row its `texts` by field, with the user's corrections, and gives the rows that are records.
 * Every other filled row goes to `findings` as left out, with the reason that `whyLeftOut(row)` gives.
 * A record of a second table, whose columns differ, has the row of that `otherHeader`.
 */
export const readRecords = ({ above, rows, columns }, findings, { corrections }, whyLeftOut) => {
  const readTexts = textReader(columns, ({ field }) => field);
  const readStandIns = standInReader(columns);
  const corrected = new Map();
  for (const { row, field, text } of corrections) corrected.set(row, { ...corrected.get(row), [field]: text ?? '' });
  const findHeader = headerFinder(columns);

  const records = [];
  let otherHeader;
  [...above, ...rows].forEach((row, index) => {
    const previous = records.at(-1)?.texts;
    row.texts = {};
    readTexts(row, previous);
    readStandIns(row, previous);
    row.isCorrected = corrected.has(row.number);
    Object.assign(row.texts, corrected.get(row.number));

    const header = index >= above.length && findHeader(row);
    if (header) otherHeader = header === 'other' ? row.number : undefined;
    else row.otherHeader = otherHeader;
    const reason = index < above.length ? 'above_header' : header ? 'repeated_header' : whyLeftOut(row);
    const { action } = findings.choiceFor(row.number, reason ? [reason] : []);
    if (reason && (action ?? 'skip') === 'skip') return findings.leaveOut(row.number, reason);
    // A record that the user skips is left out later: the rows under it may take their places from it.
    records.push(row);
  });
  if (records.length > MAX_IMPORT_ROWS) throw tooManyRows();
  return records;
};
