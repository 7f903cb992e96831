const MARKS = { ltr: '\u200E', rtl: '\u200F' };
const ANY_MARK = /[\u200E\u200F\u2066-\u2069]/g;

// What a line would tear apart. An Arabic one also reverses groups of digits, and moves a sign to the other end.
const FOREIGN_TO = { ltr: /[\u0590-\u08FF]/, rtl: /[\p{Lu}\p{Ll}]|^(?![\d.,:]*$)\P{L}+$/u };

export const isRightToLeft = (language) => language === 'ar';

const directionOf = (language) => (isRightToLeft(language) ? 'rtl' : 'ltr');

/**
 * Keeps a value whole, and in its own direction, on a line of `language`. One that is safe there is left as it is.
 * The leading mark stops a value that opens the line from setting the line's direction.
 */
export const isolate = (value, language) => {
  const direction = directionOf(language);
  const isForeign = typeof value === 'string' && FOREIGN_TO[direction].test(value);
  return isForeign ? `${MARKS[direction]}\u2068${value}\u2069` : value;
};

/** Joins values in the reading order of `language`, which bare numbers would not follow in Arabic. */
export const joinInOrder = (values, separator, language) =>
  values.map((value) => (isRightToLeft(language) ? MARKS.rtl : '') + isolate(value, language)).join(separator);

/** For text that a program reads, or that a spreadsheet compares and sorts. */
export const withoutMarks = (text) => text.replace(ANY_MARK, '');
