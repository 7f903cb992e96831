import { searchKey } from '../../../../common/rules/text.js';

// Egypt, Algeria, Morocco, Mauritania and the Levant each name the months their own way.
const LOCALES = ['fr', 'en', 'ar-EG', 'ar-DZ', 'ar-MA', 'ar-MR', 'ar-SY'];

let months;

/** Each name, and each start of a Latin one from three letters on. A start that two months share gives null. */
const indexMonths = () => {
  const index = new Map();
  for (const locale of LOCALES) {
    const format = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    for (let month = 1; month <= 12; month += 1) {
      const name = searchKey(format.format(Date.UTC(2000, month - 1)));
      for (let length = /[a-z]/.test(name) ? 3 : name.length; length <= name.length; length += 1) {
        const start = name.slice(0, length);
        index.set(start, index.has(start) && index.get(start) !== month ? null : month);
      }
    }
  }
  return index;
};

/** The number of the first month that `text` names. */
export const monthIn = (text) => {
  months ??= indexMonths();
  const words = text.split(/[^\p{L}\p{M}]+/u).map(searchKey);
  return words.map((word, index) => months.get(word + words[index + 1]) ?? months.get(word)).find(Boolean);
};
