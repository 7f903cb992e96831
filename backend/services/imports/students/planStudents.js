import { NAME_PARTS } from '../../../../common/rules/imports.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { fillPlacesDown, hasLetters, isTotal, readRecords, startsAsRemark } from '../tables/records.js';
import { detectDateOrder, readBirth } from '../values/births.js';
import { readGender } from '../values/genders.js';
import { readNationalId, readPhone } from '../values/numbers.js';
import { checkRecords } from '../plans/findings.js';
import { studentChecker } from './studentChecker.js';
import { choiceReader } from '../values/choiceReader.js';

const NOT_A_NAME = /[:=\p{Nd}]|^[([]/u;

const nameIn = (texts) =>
  texts.fullName ||
  NAME_PARTS.map((part) => texts[part])
    .filter(Boolean)
    .join(' ');

const classify = (row) => {
  const { gender, birthDate, age, nationalId, phone } = row.texts;
  const name = nameIn(row.texts);
  const details = [gender, birthDate, age, nationalId, phone].filter(Boolean);
  // A person's row can start like a remark too, as with a cooperative named "Ensemble".
  const isPerson = () =>
    hasLetters(name) &&
    !isTotal(name) &&
    (readGender(gender ?? '').value || (birthDate && hasLetters(row.texts.village ?? '')));
  if (startsAsRemark(row) && !isPerson()) return 'remark';
  if (name) return details.length === 0 && !row.texts.village && NOT_A_NAME.test(name) ? 'remark' : 'record';
  const ownDetails = details.filter((text) => row.cells.includes(text));
  if (ownDetails.length > 1 || (ownDetails.length > 0 && row.texts.village)) return 'record';
  return ownDetails.length > 0 || row.cells.some(hasLetters) ? 'remark' : 'blank';
};

/** A spreadsheet drops the zeros before a number, which leaves some IDs shorter than the usual length. */
const noticeShortIds = (students, findings) => {
  const numbered = students.filter(({ fields }) => /^\d+$/.test(fields.nationalId));
  const lengths = numbered.map(({ fields }) => fields.nationalId.length).sort((a, b) => a - b);
  const usual = lengths[Math.floor(lengths.length / 2)];
  for (const { row, fields } of numbered) if (fields.nationalId.length < usual) findings.notice('short_ids', row);
};

export const missingStudentColumns = ({ fields }, { defaults }) => {
  const has = (field) => fields.includes(field);
  // One part alone would save half of everybody's name.
  const givenOtherwise = { ...defaults, fullName: NAME_PARTS.filter(has).length > 1, birthDate: has('age') };
  return ['fullName', 'gender', 'birthDate', 'village', 'specialty'].filter(
    (field) => !has(field) && !givenOtherwise[field],
  );
};

/** Gives the rows that pass every rule, as `students` of `{ row, fields, age }`, and reports the others to `findings`. */
export const planStudents = (table, findings, { options, lists, today }) => {
  const records = readRecords(table, findings, classify);
  if (options.fillDown) fillPlacesDown(records, findings, () => LEVELS.length);
  const order = options.dateOrder
    ? { dateOrder: options.dateOrder, isProven: true }
    : detectDateOrder(records.map(({ texts }) => texts.birthDate || texts.age || ''));
  const dates = { ...order, today, dayZero: table.dayZero };
  const { readChoices, unknown } = choiceReader(lists, options);
  const check = studentChecker(today);
  const [students, rowOfId] = [[], new Map()];

  const readStudent = ({ number: row, texts }) => {
    const birthField = texts.birthDate || (!texts.age && 'birthDate' in texts) ? 'birthDate' : 'age';
    const birthDate = readBirth(texts[birthField], birthField === 'age', dates);
    const typed = {
      fullName: { value: nameIn(texts) },
      birthDate,
      nationalId: readNationalId(texts.nationalId),
      phone: readPhone(texts.phone),
    };
    const { fields, faults } = check(typed, readChoices(texts), birthField);
    if (faults.length === 0 && rowOfId.has(fields.nationalId))
      faults.push({ field: 'nationalId', code: 'id_repeated', values: { row: rowOfId.get(fields.nationalId) } });
    if (faults.length > 0) {
      // Among the failed rows alone, nothing would show which way round the file's dates are.
      if (birthDate.value?.length === 10 && faults.every(({ field }) => field !== birthField))
        texts[birthField] = birthDate.value;
      return faults;
    }
    if (fields.nationalId) rowOfId.set(fields.nationalId, row);
    if (birthDate.notice) findings.notice(birthDate.notice, row);
    students.push({ row, fields, age: birthDate.age });
    return faults;
  };

  checkRecords(table, records, findings, readStudent, nameIn);
  noticeShortIds(students, findings);
  return { students, unknown: [...unknown.values()], dateOrder: order.dateOrder };
};
