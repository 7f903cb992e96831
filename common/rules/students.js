import { object } from 'yup';
import { ageOn, isCalendarDate } from './dates.js';
import { calendarDate, choice, flag, GENDERS, personName, phone, reference, text } from './fields.js';
import { cleanNationalId, latinDigits } from './text.js';

export const DOCUMENT_KINDS = ['undertaking', 'certificate'];

const [YOUNGEST, OLDEST] = [10, 100];

// Many people know only the year of their birth. It is stored as 1 July, the least wrong day.
const settleBirthYear = (student) => {
  if (!['string', 'number'].includes(typeof student?.birthDate)) return student;
  const typed = latinDigits(String(student.birthDate)).trim();
  const yearOnly = /^\d{4}$/.test(typed) || (student.birthYearOnly === true && isCalendarDate(typed));
  return yearOnly ? { ...student, birthDate: `${typed.slice(0, 4)}-07-01`, birthYearOnly: true } : student;
};

const hasAllowedAge = (birthDate, { options: { context } }) => {
  if (birthDate === context.storedBirthDate || !isCalendarDate(birthDate)) return true;
  const age = ageOn(context.today, birthDate);
  return age >= YOUNGEST && age <= OLDEST;
};

/** Its context is `{ today, storedBirthDate }`: a student who has since turned 101 can still be edited. */
export const studentSchema = object({
  fullName: personName(),
  gender: choice(GENDERS).required(),
  birthDate: calendarDate().required().test('age', 'age_range', hasAllowedAge),
  birthYearOnly: flag(false),
  nationalId: text(cleanNationalId).max(40),
  phone: phone(),
  villageId: reference().required(),
  cooperativeId: reference(),
  specialtyId: reference().required(),
  extraSpecialtyId: reference().test('differs', 'same_specialty', (id, { parent }) => !id || id !== parent.specialtyId),
}).transform(settleBirthYear);
