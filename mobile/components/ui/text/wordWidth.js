import { textScale, typography } from '../../../config/theme';

// Rough widths in the semibold face, as shares of its size. Nothing can measure text on a phone before it is drawn.
const NARROW = /[ fijlrtIïî'’.,:/ادذرزولأإآ]/g;
const WIDE = /[mwMW@سشصض]/g;

const emsOf = (word) =>
  0.6 * word.length - 0.24 * (word.match(NARROW)?.length ?? 0) + 0.3 * (word.match(WIDE)?.length ?? 0);

const DATE = /^\d\d? \S+ \d{4}$/;
const wordsOf = (text) => (DATE.test(text) ? [text] : text.split(/[ \n]/));

/** The least width at which `text` can wrap without breaking a word, or a date that stands alone. */
export const wordWidth = (text, variant) =>
  Math.ceil(Math.max(...wordsOf(String(text)).map(emsOf)) * typography[variant].fontSize * textScale) + 2;
