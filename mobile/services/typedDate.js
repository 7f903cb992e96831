import { isCalendarDate } from '../../common/rules/dates.js';
import { latinDigits } from '../../common/rules/text.js';

export const dayToTyped = (day) => (day ? day.split('-').reverse().join('/') : '');

/** Shapes keystrokes as DD/MM/YYYY: any separator or none, either kind of digits, or a pasted YYYY-MM-DD. */
export const tidyTyped = (text) =>
  latinDigits(text)
    .replace(/^\d{4}-\d\d-\d\d$/, dayToTyped)
    .replace(/\D+/g, '/')
    .replace(/^(\d\d)(\d+)$/, '$1/$2')
    .replace(/^(\d\d?\/\d\d)(\d+)$/, '$1/$2');

/** Gives YYYY-MM-DD, or null while the text isn't a whole, real date. */
export const typedToDay = (text) => {
  const [, day, month, year] = /^(\d\d?)\/(\d\d?)\/(\d{4})$/.exec(text) ?? [];
  const date = year && `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
};
