import { ageOn } from '../../../../common/rules/dates.js';
import {
  BIRTH_FIELDS,
  givesWholeName,
  IMPORT_FIELDS,
  NAME_PARTS,
  STUDENT_COLUMNS,
} from '../../../../common/rules/imports.js';
import { cleanNationalId, cleanPhone, latinDigits } from '../../../../common/rules/text.js';
import { mostly } from '../tables/columns.js';
import { grantClaims, hasWordOf, headingReader, isVague, namesPerson, withLabels } from '../tables/headings.js';
import { BIRTH_WORDS, ID_WORDS, OTHER_PERSON_WORDS, STUDENT_HEADINGS } from '../tables/knownHeadings.js';
import { readTick } from '../tables/records.js';
import { readBirth } from '../values/births.js';
import { readGender } from '../values/genders.js';
import { readPhone } from '../values/numbers.js';
import { claimAnswerColumns } from './answerColumns.js';
import { chooseNameColumns, NAME_CLAIMS } from './nameColumns.js';

// The parts of a name go by the known headings only: "Nom du père" beside "Nom" and "Prénom" is another person.
const LABELLED = IMPORT_FIELDS.students.filter((field) => !NAME_PARTS.includes(field));
const { meaningsOf, hintsOf } = headingReader(withLabels(STUDENT_HEADINGS, LABELLED));
const REQUIRED = STUDENT_COLUMNS.filter(({ rule }) => !rule.describe().optional).map(({ field }) => field);
const ANCESTORS = { grandfatherName: ['grand', 'grandfather', 'الجد'], fatherName: ['père', 'father', 'الأب'] };

const holdsTicks = (column) =>
  !column.sample || column.isEmpty || mostly(column, (text) => readTick(text) !== undefined || text === column.heading);
const holdsWords = (column) => mostly(column, (text) => /^[\p{L}\p{M}][\p{L}\p{M} '’.-]+$/u.test(text));

/** The required fields that have neither a column nor a default. */
export const findMissing = (fields, { defaults }) => {
  const givenOtherwise = {
    ...defaults,
    fullName: givesWholeName(fields),
    birthDate: BIRTH_FIELDS.some((field) => fields.includes(field)),
  };
  return REQUIRED.filter((field) => !fields.includes(field) && !givenOtherwise[field]);
};

const claimsOf = (column) => {
  const meanings = namesPerson(column.heading) ? [{ field: 'name', rank: Infinity }] : meaningsOf(column.heading);
  return meanings.map((meaning) => ({ ...meaning, column }));
};

/** Columns that are headed by a field's values, as "H" and "F" are, and ticked. */
const readTicked = (columns, field, valueOf) => {
  if (columns.some((column) => column.field === field && !column.isEmpty)) return;
  const ticked = columns.filter(
    (column) => !column.field && column.heading && valueOf(column.heading) && holdsTicks(column),
  );
  if (new Set(ticked.map(({ heading }) => valueOf(heading))).size > 1)
    for (const column of ticked) Object.assign(column, { field, reason: 'contents' });
};

/** Under "Age or year of birth", 85 may be either. Read as a date, it is a problem that says so. */
const mayHoldShortYears = ({ field, heading, sample = [] }) =>
  field === 'age' && hasWordOf(heading, BIRTH_WORDS) && sample.some((text) => /^[07-9]\d$/.test(latinDigits(text)));

export const readHeadings = (columns, rows) => {
  const claims = columns.flatMap(claimsOf);
  const hasName = claims.some(
    ({ field, rank, column }) => NAME_CLAIMS.includes(field) && rank < Infinity && !column.isEmpty,
  );
  grantClaims(
    claims.filter(({ rank }) => rank < Infinity || !hasName),
    NAME_CLAIMS,
  );
  chooseNameColumns(columns, rows);
  for (const column of columns.filter(mayHoldShortYears)) column.field = 'birthDate';
  readTicked(columns, 'gender', (heading) => readGender(heading).value);
};

/** A name that runs on under no heading, or has a part between two others, under a heading that is not known. */
const readNameParts = (columns) => {
  columns.forEach((column, index) => {
    const [before, after] = [columns[index - 1], columns.slice(index + 1).find(({ field }) => field)];
    if (column.field || column.standsInFor || !holdsWords(column)) return;
    const runsOn = !column.heading && before?.field === 'fullName' && column.sample.length > before.sample.length / 2;
    const isBetween = NAME_PARTS.slice(0, -1).includes(before?.field) && NAME_PARTS.includes(after?.field);
    const ancestor = Object.keys(ANCESTORS).find((part) => hasWordOf(column.heading, ANCESTORS[part]));
    const field = runsOn ? 'fullName' : isBetween && (ancestor ?? (!column.heading && before.field));
    if (field) Object.assign(column, { field, reason: 'contents' });
  });
};

/** How the cells of each field look. */
const looksOf = ({ lists, today }) => ({
  fullName: (text) => /^\D+ \D+$/.test(text),
  gender: (text) => readGender(text).value,
  birthDate(text) {
    const { value } = readBirth(text, 'birthDate', { today, dateOrder: 'dmy' });
    return /\D|^\d{4}$/.test(text) && value > '1900' && ageOn(today, value.padEnd(10, '-07')) >= 10;
  },
  age: (text) => /^\d\d\b/.test(text),
  village: (text) => lists.place(['', '', '', text]).code !== 'village_unknown',
  specialty: (text) => lists.specialty(text).value,
  cooperative: (text) => lists.cooperative(text).code !== 'cooperative_unknown',
  phone: (text) => /^(\d{8,9}|0\d{9}|(00)?2[0-6]\d{9,10})$/.test(cleanPhone(readPhone(text).value ?? '')),
  nationalId: (text) => /^[A-Z]{0,2}\d{6,20}[A-Z]?$/.test(cleanNationalId(text)),
});

/** Finds by their cells the fields that no heading names. A heading that points to another field rules a column out. */
export const readContents = (columns, _rows, context) => {
  if (!columns.some(({ field }) => field)) return;
  claimAnswerColumns(columns, context.questions);
  readNameParts(columns);
  readTicked(columns, 'specialty', (heading) => context.lists.specialty(heading).value);

  const filledFields = () => columns.filter(({ isEmpty }) => !isEmpty).map(({ field }) => field);
  // Survey tools begin the names of their own columns with an underscore, and the failed rows bracket those not read.
  const unknown = columns
    .filter(({ field, reason, isEmpty, heading }) => !field && !reason && !isEmpty && !/^[_[]/.test(heading))
    .filter(({ heading }) => !hasWordOf(heading, OTHER_PERSON_WORDS))
    .map((column) => {
      const hinted = [...hintsOf(column.heading), ...(hasWordOf(column.heading, ID_WORDS) ? ['nationalId'] : [])];
      const others = hinted.filter((field) => !NAME_CLAIMS.includes(field));
      return { column, hints: others.length > 0 ? others : hinted.filter((field) => field === 'fullName') };
    });

  for (const [field, looksRight] of Object.entries(looksOf(context))) {
    const family = BIRTH_FIELDS.includes(field) ? BIRTH_FIELDS : [field];
    const isRequired = REQUIRED.includes(family[0]);
    if (isRequired ? !findMissing(filledFields(), context.options).includes(family[0]) : filledFields().includes(field))
      continue;
    // Many things are numbers or words, so those need a heading that at least leaves room for them.
    const mayBeUnhinted = ({ heading }) =>
      ['phone', 'nationalId'].includes(field) ? isVague(heading) : !['fullName', 'age'].includes(field);
    const fits = ({ column, hints }) =>
      !column.field &&
      (hints.length > 0 ? hints.every((hint) => family.includes(hint)) : mayBeUnhinted(column)) &&
      mostly(column, looksRight);
    Object.assign(unknown.find(fits)?.column ?? {}, { field, reason: 'contents' });
  }
};
