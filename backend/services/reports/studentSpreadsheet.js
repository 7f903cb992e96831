import { getReference } from '../../../common/queries/reference.js';
import { findRow } from '../../../common/queries/rows.js';
import { todayOf } from '../../../common/queries/settings.js';
import { ANSWERS_AS_STORED } from '../../../common/records/answers.js';
import { students } from '../../../common/records/students.js';
import {
  birthAsGiven,
  choicesOf,
  importFieldLabel,
  STUDENT_COLUMNS,
  valueInWords,
} from '../../../common/rules/imports.js';
import { indexReference, LEVELS } from '../../../common/rules/reference.js';
import { wordingOf } from '../downloads/wording.js';
import { readAnswerColumns } from './answerColumns.js';
import { eachStudent } from './eachStudent.js';
import { writeSpreadsheet } from './spreadsheet.js';

const STORED = Object.keys(students.fields);
const WIDTHS = { fullName: 32, nationalId: 20, phone: 17 };

// The importer knows these headings, and the last column tells it whose row each is, so an export can be edited and read back.
const columnsFor = ({ regions, nameOf, pathNames }, answerColumns, t) => {
  const paths = new Map(regions.map(({ id }) => [id, pathNames(id)]));
  const columnOf = ({ column, field, list, rule }) => {
    const title = field === 'specialty' ? t('field.mainSpecialty') : importFieldLabel(t, field);
    if (field === 'birthDate') return { title, type: 'date', cellOf: birthAsGiven };
    if (field === 'village')
      return LEVELS.map((level, depth) => ({
        title: importFieldLabel(t, level),
        width: 20,
        cellOf: (student) => paths.get(student.villageId)?.[depth],
      }));
    if (list) return { title, width: 30, cellOf: (student) => nameOf(student[column]) };
    // By the value as it is stored, where yes is 1.
    const words = new Map(
      choicesOf(rule).map((value) => [value === Boolean(value) ? Number(value) : value, valueInWords(t, field, value)]),
    );
    return { title, width: WIDTHS[field], cellOf: (student) => words.get(student[column]) ?? student[column] };
  };
  return [
    ...STUDENT_COLUMNS.flatMap(columnOf),
    ...answerColumns,
    { title: importFieldLabel(t, 'recordId'), width: 38, cellOf: ({ id }) => id },
  ];
};

export const studentSpreadsheet = async (db, { language, ...filters }, { now }) => {
  const wording = wordingOf(language);
  const reference = indexReference(await getReference(db), language);
  const columns = columnsFor(reference, await readAnswerColumns(db, 'student', wording), wording.t);
  const present = (student) => {
    const row = { ...student, answers: ANSWERS_AS_STORED.read(student.answers) };
    return columns.map(({ cellOf }) => cellOf(row));
  };
  const title = wording.t('tabs.students');
  const course = filters.courseId && (await findRow(db, 'courses', { id: filters.courseId }));
  const rows = eachStudent(db, filters, { columns: STORED, present });
  return {
    nameParts: [title, course?.title ?? (await todayOf(db, now))],
    extension: 'xlsx',
    body: writeSpreadsheet([{ name: title, columns, rows }], language),
    about: { courseId: course?.id },
  };
};
