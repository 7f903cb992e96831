import { SSF } from '@e965/xlsx';
import { daysAfter } from '../../../../common/rules/dates.js';

const LITERALS = /"[^"]*"|\[[^\]]*\]|\\./g;

/** What a number format shows: a whole `date`, a `month` or a `year`, or null for any other number. */
const dateShownBy = (format) => {
  const codes = format.replace(LITERALS, '');
  if (!SSF.is_date(format) || !/[dy]/i.test(codes)) return null;
  if (/d/i.test(codes)) return 'date';
  return /m/i.test(codes) ? 'month' : 'year';
};

const numberText = ({ v: value, w: shown = '' }) => {
  // A spreadsheet keeps 15 digits. Written this way, a longer number is known to be rounded.
  if (Math.abs(value) >= 1e15) return value.toExponential(5).toUpperCase();
  // A format may show digits before the number, such as a phone's zero or its country code.
  const digits = shown.replace(/[\s.()+-]/g, '');
  const isPrefixed = /^\d+$/.test(digits) && !/^[\d\s]+\.0+\s*$/.test(shown) && digits.endsWith(value);
  return isPrefixed ? digits : String(value);
};

/** Gives the function from a SheetJS cell to its text. A date is written out in full, whatever order it shows in. */
export const cellReader = (dayZero) => {
  const formats = new Map();
  return (cell) => {
    if (cell?.t === 'e') return '#VALUE!';
    if (cell?.t !== 'n') return String(cell?.v ?? '');
    if (!formats.has(cell.z)) formats.set(cell.z, dateShownBy(String(cell.z ?? '')));
    const shown = formats.get(cell.z);
    // Some programs save midnight as a hair before it.
    const days = Math.floor(cell.v + 1 / 86_400);
    if (!shown) return numberText(cell);
    // A year or an age typed into a column of dates, or a number too large to be a date.
    if (days < 2100 || days > 100_000) return numberText({ v: cell.v });
    const date = daysAfter(dayZero, days);
    return { date, month: date.slice(0, 7), year: date.slice(0, 4) }[shown];
  };
};
