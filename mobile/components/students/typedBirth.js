import { isCalendarDate } from '../../../common/rules/dates.js';
import { birthYearAt } from '../../../common/rules/students.js';
import { latinDigits } from '../../../common/rules/text.js';
import { dayToTyped, tidyTyped, typedToDay } from '../../services/typedDate';

// One input takes an age, a year or a date: a fifth digit makes the first four the start of DD/MM/YYYY.

export const tidyBirth = (keys, previous = '') => {
  const text = latinDigits(keys);
  const erasedFifthDigit = text.length < previous.length && /^\d\d\/\d\d\/$/.test(text);
  if (erasedFifthDigit) return text.replaceAll('/', '');
  return /^\d{0,4}$/.test(text) ? text : tidyTyped(text);
};

export const isAge = (typed) => /^(\d\d?|100)$/.test(typed);

/** Gives YYYY or YYYY-MM-DD, or null while the text is none of the three. */
export const typedToBirth = (typed, today) => {
  if (isAge(typed)) return birthYearAt(Number(typed), today);
  return /^(19|20)\d\d$/.test(typed) ? typed : typedToDay(typed);
};

export const birthToTyped = ({ birthDate, birthYearOnly }) => {
  if (!isCalendarDate(birthDate)) return birthDate ?? '';
  return birthYearOnly ? birthDate.slice(0, 4) : dayToTyped(birthDate);
};
