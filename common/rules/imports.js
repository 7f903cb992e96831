import { array, lazy, object, string } from 'yup';
import { answerField, questionIdOf } from '../records/answers.js';
import { fieldsWhere } from '../records/columns.js';
import { students } from '../records/students.js';
import { choice, flag, GENDERS, reference, text, UUID, wholeNumber } from './fields.js';
import { LEVELS } from './reference.js';
import { Refusal } from './refusal.js';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;
/** A spreadsheet may save all its million empty rows. */
export const MAX_IMPORT_LINES = 1_100_000;
/** How many rows of each sort a preview details, unless it is asked for more. */
export const ROWS_LISTED = 100;

export const ENCODINGS = ['UTF-8', 'windows-1252', 'windows-1256', 'UTF-16LE', 'UTF-16BE', 'macintosh', 'cp850'];
export const DATE_ORDERS = ['dmy', 'mdy'];
export const NAME_PARTS = ['givenName', 'fatherName', 'grandfatherName', 'familyName'];
export const BIRTH_FIELDS = ['birthDate', 'birthYear', 'age'];

/** One part alone would save half of everybody's name. */
export const givesWholeName = (fields) =>
  fields.includes('fullName') || NAME_PARTS.filter((part) => fields.includes(part)).length > 1;

/** Each says that a row is a registered person, whose record is left alone, filled in, or brought into line with it. */
export const SAME_PERSON_ACTIONS = ['same', 'fill', 'update'];
/** `read` brings back a row that would be left out. `add` also makes it a new record, whomever it resembles. */
const ROW_ACTIONS = ['read', 'add', 'skip', ...SAME_PERSON_ACTIONS];

/** A student's `column`s, each with the `field` that stands for it in a spreadsheet, and any `list` that it points at. */
export const STUDENT_COLUMNS = fieldsWhere(students, ({ rule, partOf, about }) => rule && !partOf && !about).map(
  (column) => {
    const { rule, pointsAt: list } = students.fields[column];
    return { column, field: list ? column.replace(/Id$/, '') : column, list, rule };
  },
);

/** The fields, other than the village, whose cells name an item of a reference list. */
export const LIST_OF_FIELD = Object.fromEntries(
  STUDENT_COLUMNS.filter(({ list }) => list && list !== 'regions').map(({ field, list }) => [field, list]),
);

/** The columns of the template and of an export. */
export const STUDENT_SHEET_FIELDS = STUDENT_COLUMNS.flatMap(({ field }) => (field === 'village' ? LEVELS : field));

/** The lists in which a value of a file can be matched, by field. */
export const MATCHED_LISTS = { ...LIST_OF_FIELD, project: 'projects' };

/** What a row of past years says of its course, and of how its person did in it. */
export const COURSE_FIELDS = [
  'courseTitle',
  'startDate',
  'endDate',
  'sessions',
  'coursePlace',
  'courseKind',
  'project',
];
export const RESULT_FIELDS = ['daysPresent', 'scoreBefore', 'scoreAfter'];

const OTHER_FORMS = { fullName: NAME_PARTS, birthDate: BIRTH_FIELDS.slice(1) };
const FILE_ONLY_FIELDS = [
  ...Object.values(OTHER_FORMS).flat(),
  'recordId',
  'enrollIn',
  ...COURSE_FIELDS,
  ...RESULT_FIELDS,
];
const PERSON_FIELDS = [...STUDENT_SHEET_FIELDS.flatMap((field) => [field, ...(OTHER_FORMS[field] ?? [])]), 'recordId'];

/** A level's columns: its name, then its name in each language. */
export const nameFieldsOf = (level) => [level, `${level}Fr`, `${level}Ar`, `${level}En`];

/** What a column can be read as, for each kind of import. */
export const IMPORT_FIELDS = {
  students: [...PERSON_FIELDS, 'enrollIn'],
  participations: [...PERSON_FIELDS, ...COURSE_FIELDS, ...RESULT_FIELDS],
  regions: LEVELS.flatMap(nameFieldsOf),
};

/** `IMPORT_FIELDS`, and where rows are people, a field for each of these `questions` about students. */
export const importFieldsWith = (kind, questions) => [
  ...IMPORT_FIELDS[kind],
  ...(kind === 'regions' ? [] : questions.map(({ id }) => answerField(id))),
];

/** `nameOf` names a question by its id. */
export const importFieldLabel = (t, field, nameOf) => {
  if (questionIdOf(field)) return nameOf?.(questionIdOf(field)) || t('field.answers');
  const level = LEVELS.find((name) => nameFieldsOf(name).includes(field));
  if (level === field) return t(`level.${level}`);
  if (level) return t(`imports.field.in${field.slice(-2)}`, { level: t(`level.${level}`) });
  return t(FILE_ONLY_FIELDS.includes(field) ? `imports.field.${field}` : `field.${field}`);
};

/** A stored value as a spreadsheet words it. A choice has its words under the field's own name, as `gender.female`. */
export const valueInWords = (t, field, value) => {
  const { rule } = students.fields[field];
  if (value === null) return '';
  if (rule.type === 'boolean') return t(value ? 'imports.yes' : 'imports.no');
  return choicesOf(rule).length > 0 ? t(`${field}.${value}`, { defaultValue: value }) : value;
};

const choices = new WeakMap();

/** The values that a rule allows, if it names them. */
export const choicesOf = (rule) => {
  if (!choices.has(rule)) choices.set(rule, rule.type === 'boolean' ? [true, false] : rule.describe().oneOf);
  return choices.get(rule);
};

/** A date of birth, or the year when that is all that is known. */
export const birthAsGiven = ({ birthDate, birthYearOnly }) => (birthYearOnly ? birthDate.slice(0, 4) : birthDate);

export const columnLetter = (index) =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const tooManyRows = () => new Refusal(413, 'import_too_many_rows');

const CHOSEN_VALUES = {
  gender: choice(GENDERS),
  village: reference(),
  ...Object.fromEntries(Object.keys(LIST_OF_FIELD).map((field) => [field, reference()])),
};
const MOST_DECISIONS = 5000;

const decisions = (schema) => array(schema).max(MOST_DECISIONS).default([]);
const rowNumber = () => wholeNumber(1, MAX_IMPORT_LINES);

const rowChoice = object({
  row: rowNumber(),
  reason: text()
    .max(40)
    .when('row', ([row], rule) => (row ? rule : rule.required())),
  action: choice(ROW_ACTIONS).required(),
  id: reference(),
});

const fieldOf = (kind) =>
  text().test(
    'field',
    'invalid',
    (field) => !field || IMPORT_FIELDS[kind].includes(field) || (kind !== 'regions' && UUID.test(questionIdOf(field))),
  );

const sharedOptions = (kind) =>
  object({
    sheet: string().nullable().max(100),
    encoding: text((name) => ENCODINGS.find((known) => known.toLowerCase() === name.toLowerCase()) ?? name).oneOf(
      ENCODINGS,
    ),
    headerRow: wholeNumber(0, 1000),
    columns: array(fieldOf(kind)).nullable().max(MAX_IMPORT_COLUMNS),
    fillDown: flag(false),
    corrections: decisions(
      object({ row: rowNumber().required(), field: fieldOf(kind).required(), text: text().max(300) }),
    ),
    choices: decisions(rowChoice),
    listed: wholeNumber(1, MAX_IMPORT_LINES),
  });

const match = lazy((given) => {
  const to = given?.field === 'gender' ? CHOSEN_VALUES.gender : reference();
  return object({
    field: choice([...Object.keys(CHOSEN_VALUES), 'project']).required(),
    value: text().required(),
    to: given?.create ? to : to.required(),
    create: flag(false),
    parentId: reference(),
  });
});

const PEOPLE_OPTIONS = { dateOrder: choice(DATE_ORDERS), matches: decisions(match), defaults: object(CHOSEN_VALUES) };

export const importOptionsSchemas = {
  participations: sharedOptions('participations').shape(PEOPLE_OPTIONS),
  students: sharedOptions('students').shape({
    ...PEOPLE_OPTIONS,
    // Left out, it is the course that the file names. Null is no course.
    courseId: reference().default(undefined),
  }),
  regions: sharedOptions('regions').shape({
    defaults: object(Object.fromEntries(LEVELS.slice(0, -1).map((level) => [level, text().max(150)]))),
  }),
};
