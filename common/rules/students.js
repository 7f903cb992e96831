import { schemaOf } from '../records/columns.js';
import { students } from '../records/students.js';
import { ageOn, isCalendarDate } from './dates.js';
import { latinDigits } from './text.js';

export const DOCUMENT_KINDS = ['undertaking', 'certificate'];

// Many people know only the year of their birth. It is stored as 1 July, the least wrong day.
const middleOf = (date) => `${date.slice(0, 4)}-07-01`;

/** The birth year to store for someone to count as `age` years old today. */
export const birthYearAt = (age, today) => String(today.slice(0, 4) - age + ageOn(today, middleOf(today)));

const settleBirthYear = (student) => {
  if (!['string', 'number'].includes(typeof student?.birthDate)) return student;
  const typed = latinDigits(String(student.birthDate)).trim();
  const yearOnly = /^\d{4}$/.test(typed) || (student.birthYearOnly === true && isCalendarDate(typed));
  return yearOnly ? { ...student, birthDate: middleOf(typed), birthYearOnly: true } : student;
};

/** Its context is `{ today, storedBirthDate }`: a student who has since turned 101 can still be edited. */
export const studentSchema = schemaOf(students).transform(settleBirthYear);

export const lookupSchema = studentSchema
  .pick(['nationalId', 'phone'])
  .test(
    'either',
    ({ nationalId, phone }, { createError }) =>
      Boolean(nationalId || phone) || createError({ path: 'nationalId', message: 'lookup_needs_number' }),
  );
