import { isCalendarDate } from '../../../common/rules/dates.js';
import { latinDigits } from '../../../common/rules/text.js';
import { dayToTyped, tidyTyped, typedToDay } from '../../services/typedDate';

// One input takes both kinds of birth: up to four digits are a year, and a fifth makes them the start of DD/MM/YYYY.

export const tidyBirth = (keys, previous = '') => {
  const text = latinDigits(keys);
  const erasedFifthDigit = text.length < previous.length && /^\d\d\/\d\d\/$/.test(text);
  if (erasedFifthDigit) return text.replaceAll('/', '');
  return /^\d{0,4}$/.test(text) ? text : tidyTyped(text);
};

/** Gives YYYY or YYYY-MM-DD, or null while the text is neither. */
export const typedToBirth = (typed) => (/^(19|20)\d\d$/.test(typed) ? typed : typedToDay(typed));

export const birthToTyped = ({ birthDate, birthYearOnly }) => {
  if (!isCalendarDate(birthDate)) return birthDate ?? '';
  return birthYearOnly ? birthDate.slice(0, 4) : dayToTyped(birthDate);
};
