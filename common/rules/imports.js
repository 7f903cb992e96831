import { array, lazy, object, string } from 'yup';
import { choice, GENDERS, reference, text, wholeNumber, flag } from './fields.js';
import { LEVELS } from './reference.js';
import { Refusal } from './refusal.js';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;

export const ENCODINGS = ['UTF-8', 'windows-1252', 'windows-1256', 'UTF-16LE', 'UTF-16BE', 'macintosh', 'cp850'];
export const DATE_ORDERS = ['dmy', 'mdy'];
export const NAME_PARTS = ['givenName', 'fatherName', 'familyName'];

/** The fields whose cells name an item of a reference list. */
export const LIST_OF_FIELD = { cooperative: 'cooperatives', specialty: 'specialties', extraSpecialty: 'specialties' };

/** A level's columns: its name, then its name in each language. */
export const nameFieldsOf = (level) => [level, `${level}Fr`, `${level}Ar`, `${level}En`];

/** What a column can be read as, for each kind of import. */
export const IMPORT_FIELDS = {
  students: [
    ...['fullName', ...NAME_PARTS, 'gender', 'birthDate', 'age', 'nationalId', 'phone'],
    ...LEVELS,
    ...Object.keys(LIST_OF_FIELD),
  ],
  regions: LEVELS.flatMap(nameFieldsOf),
};

export const importFieldLabel = (t, field) => {
  const level = LEVELS.find((name) => field.startsWith(name));
  if (level === field) return t(`level.${level}`);
  if (level) return t(`imports.field.in${field.slice(-2)}`, { level: t(`level.${level}`) });
  return t([...NAME_PARTS, 'age'].includes(field) ? `imports.field.${field}` : `field.${field}`);
};

export const columnLetter = (index) =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const tooManyRows = () => new Refusal(413, 'import_too_many_rows');

const CHOSEN_VALUES = {
  gender: choice(GENDERS),
  village: reference(),
  cooperative: reference(),
  specialty: reference(),
  extraSpecialty: reference(),
};

const readingOptions = (kind) =>
  object({
    sheet: string().nullable().max(100),
    encoding: text((name) => ENCODINGS.find((known) => known.toLowerCase() === name.toLowerCase()) ?? name).oneOf(
      ENCODINGS,
    ),
    headerRow: wholeNumber(0, 1000),
    columns: array(choice(IMPORT_FIELDS[kind])).nullable().max(MAX_IMPORT_COLUMNS),
    fillDown: flag(false),
  });

const match = lazy((given) =>
  object({
    field: choice(Object.keys(CHOSEN_VALUES)).required(),
    value: text().required(),
    to: (given?.field === 'gender' ? CHOSEN_VALUES.gender : reference()).required(),
  }),
);

export const importOptionsSchemas = {
  students: readingOptions('students').shape({
    dateOrder: choice(DATE_ORDERS),
    matches: array(match).max(5000).default([]),
    defaults: object(CHOSEN_VALUES),
    courseId: reference(),
  }),
  regions: readingOptions('regions').shape({
    defaults: object(Object.fromEntries(LEVELS.slice(0, -1).map((level) => [level, text().max(150)]))),
  }),
};
