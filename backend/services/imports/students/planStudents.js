import { UUID } from '../../../../common/rules/fields.js';
import { BIRTH_FIELDS, NAME_PARTS, STUDENT_COLUMNS } from '../../../../common/rules/imports.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { checkRecords } from '../plans/findings.js';
import { fillPlacesDown } from '../tables/placeCells.js';
import { readRecords } from '../tables/records.js';
import { hasLetters, isTotal, remarkIn } from '../tables/rowShapes.js';
import { findDateOrder, readBirths } from '../values/births.js';
import { choiceReader } from '../values/choiceReader.js';
import { readGender } from '../values/genders.js';
import { readNationalId, readPhone } from '../values/numbers.js';
import { plainReader } from '../values/plainValues.js';
import { answersReader } from './answerColumns.js';
import { CHOSEN_COLUMNS, studentChecker } from './studentChecker.js';
import { findMissing, readContents, readHeadings } from './studentColumns.js';

const NOT_A_NAME = /[:=\p{Nd}]|^[([]/u;
const ANY_UUID = new RegExp(UUID.source.slice(1, -1));

const OWN_READERS = { nationalId: readNationalId, phone: readPhone };
/** The columns that come from one cell each, with the function that reads it. */
const TYPED_COLUMNS = STUDENT_COLUMNS.filter(
  ({ column }) => !['fullName', 'birthDate', ...CHOSEN_COLUMNS].includes(column),
).map(({ column, rule }) => [column, OWN_READERS[column] ?? plainReader(column, rule)]);

const nameIn = (texts) =>
  texts.fullName ||
  NAME_PARTS.map((part) => texts[part])
    .filter(Boolean)
    .join(' ');

const idIn = (text) => text && ANY_UUID.exec(text.toLowerCase())?.[0];

const whyLeftOut = (row) => {
  const { gender, nationalId, phone, village } = row.texts;
  const name = nameIn(row.texts);
  const birth = BIRTH_FIELDS.map((field) => row.texts[field]).find(Boolean);
  const details = [gender, birth, nationalId, phone].filter(Boolean);
  // A person's row can start like a remark too, as with a cooperative named "Ensemble".
  const isPerson = () =>
    hasLetters(name) && !isTotal(name) && (readGender(gender ?? '').value || (birth && hasLetters(village ?? '')));
  const remark = remarkIn(row);
  if (remark && !isPerson()) return remark;
  if (name) return details.length === 0 && !village && NOT_A_NAME.test(name) ? 'note' : null;
  const ownDetails = details.filter((text) => row.cells.includes(text));
  if (ownDetails.length > 1 || (ownDetails.length > 0 && village)) return null;
  return ownDetails.length > 0 || row.cells.some(hasLetters) ? 'note' : 'no_details';
};

/** A spreadsheet drops the zeros before a number, which leaves some IDs shorter than the usual length. */
export const noticeShortIds = (entries, findings) => {
  const numbered = entries.filter(({ fields }) => /^\d+$/.test(fields.nationalId));
  const lengths = numbered.map(({ fields }) => fields.nationalId.length).sort((a, b) => a - b);
  const usual = lengths[Math.floor(lengths.length / 2)];
  for (const { row, fields } of numbered) if (fields.nationalId.length < usual) findings.notice('short_ids', row);
};

const withoutRepeatedIds = (entries, findings) => {
  const rowOfId = new Map();
  return entries.filter(({ row, fields: { nationalId: value } }) => {
    const first = rowOfId.get(value);
    if (first) findings.fail(row, [{ field: 'nationalId', code: 'id_repeated', values: { row: first }, value }]);
    else if (value) rowOfId.set(value, row);
    return !first;
  });
};

/**
 * Gives `read(record, agedOn)`, which puts the person of a row through the form's rules. Their entry is
 * `{ fields, age, recordId, defaulted }`, where `defaulted` lists the fields that the row left to a default.
 * With `agedOn`, an age is of that past day, and the entry has the `otherBirths` that it may mean in place of `age`.
 * `otherDates` are the file's other dates, which help to tell their order.
 */
export const personReader = (table, records, { options, lists, questions, today, standalone }, otherDates = []) => {
  const order = findDateOrder(
    options.dateOrder,
    table.columns.find(({ field }) => field === 'birthDate')?.heading,
    records.map(({ texts }) => texts.birthDate || texts.birthYear || texts.age || '').concat(otherDates),
  );
  const dates = { ...order, today, dayZero: table.dayZero };
  const choices = choiceReader(lists, options);
  const check = studentChecker(today);
  const readAnswers = answersReader(questions);
  const withDefault = Object.keys(options.defaults).filter((field) => options.defaults[field]);

  const read = (record, agedOn) => {
    const { texts, notices } = record;
    const typed = {
      fullName: { value: nameIn(texts) },
      birthDate: readBirths(texts, agedOn ? { ...dates, agedOn } : dates),
    };
    for (const [column, readCell] of TYPED_COLUMNS) typed[column] = readCell(texts[column]);
    for (const column in typed) if (typed[column].notices) notices.push(...typed[column].notices);
    const chosen = choices.read(texts);
    const { fields, faults } = check(typed, chosen);
    const answered = readAnswers(record);
    fields.answers = answered.answers;
    faults.push(...answered.faults);

    const { field: birthField, value: born, age } = typed.birthDate;
    // Among the failed rows alone, nothing would show the file's order of dates, its defaults or its matches.
    if (standalone) {
      const isSound = born?.length === 10 && faults.every(({ field }) => field !== birthField);
      record.standalone = { ...choices.inWords(chosen, texts), ...(isSound && { [birthField]: born }) };
    }
    const defaulted = withDefault.length > 0 ? withDefault.filter((field) => !texts[field]) : undefined;
    const entry = { fields, age: agedOn ? undefined : age, recordId: idIn(texts.recordId), defaulted };
    if (age && agedOn) entry.otherBirths = [-1, 1].map((years) => `${Number(born) + years}-07-01`);
    return { faults, entry };
  };
  return { read, dates, choices };
};

export const readPeopleRecords = (table, findings, options) => {
  const records = readRecords(table, findings, options, whyLeftOut);
  if (options.fillDown) fillPlacesDown(records, () => LEVELS.length);
  return records;
};

const plan = (table, findings, context) => {
  const records = readPeopleRecords(table, findings, context.options);
  const { read, dates, choices } = personReader(table, records, context);
  const entries = withoutRepeatedIds(checkRecords(table, records, findings, read), findings);
  noticeShortIds(entries, findings);
  const courseId = records.map(({ texts }) => idIn(texts.enrollIn)).find(Boolean);
  return { entries, dateOrder: dates.dateOrder, courseId, unknown: choices.unknown(), newItems: choices.newItems() };
};

export const studentReader = {
  readHeadings,
  readContents,
  scoreOf: (fields) => new Set(fields).size + fields.length / 100,
  findMissing,
  plan,
  nameIn,
};
