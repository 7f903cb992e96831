import { ageOn, daysAfter, isCalendarDate } from '../../../../common/rules/dates.js';
import { BIRTH_FIELDS } from '../../../../common/rules/imports.js';
import { latinDigits } from '../../../../common/rules/text.js';
import { monthIn } from './months.js';

const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|[+-]\d\d:?\d\d)?$/i;
const AGE_WITH_UNIT = /^\D*\d{1,3} ?(ans?|years?( old)?|yrs?|سنة|سنه|سنوات|عام\S*)\.?$/i;
const MONTH_FIRST_HEADING = /\bmm?\W(dd?|jj?)\W(y|a)/i;
const WORDS = /\p{L}[\p{L}\p{M}]+( [\p{L}\p{M}]+)*/gu;

const plain = (text) =>
  latinDigits(text.normalize('NFKC'))
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d+)[.,]0+$/, '$1');
const numbersIn = (text) => text.match(/\d+/g) ?? [];
const dateOf = (year, month, day) => `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

const fullYear = (year, today) => {
  if (year.length !== 2) return year;
  const inThisCentury = Number(today.slice(0, 2) + year);
  return inThisCentury < today.slice(0, 4) ? inThisCentury : inThisCentury - 100;
};

const withNotices = (reading, ...notices) => {
  const all = [...(reading.notices ?? []), ...notices.filter(Boolean)];
  return all.length > 0 && !reading.code ? { ...reading, notices: all } : reading;
};

/**
 * Gives the `dateOrder`: the one `chosen`, or the one that more of the column's dates can only have, or the one that its
 * heading spells out, or else day first. `isProven` when it is no guess.
 */
export const findDateOrder = (chosen, heading = '', texts) => {
  if (chosen) return { dateOrder: chosen, isProven: true };
  let [dayFirst, monthFirst] = [0, 0];
  for (const text of texts) {
    const [first, second, year] = numbersIn(latinDigits(text));
    if (!year || first > 31 || second > 31) continue;
    if (first > 12 && second <= 12) dayFirst += 1;
    if (second > 12 && first <= 12) monthFirst += 1;
  }
  if (dayFirst + monthFirst === 0 && MONTH_FIRST_HEADING.test(heading)) return { dateOrder: 'mdy', isProven: false };
  return { dateOrder: monthFirst > dayFirst ? 'mdy' : 'dmy', isProven: dayFirst > 0 && monthFirst === 0 };
};

const fromAge = (age, { today, agedOn }) => {
  const day = agedOn ?? today;
  const year = day.slice(0, 4) - age;
  const value = String(ageOn(day, `${year}-07-01`) < age ? year - 1 : year);
  return { value, age: Number(age), notices: [agedOn ? 'year_from_past_age' : 'year_from_age'] };
};

const inYear = (year, { today }, valueOf) =>
  withNotices({ value: String(valueOf(fullYear(year, today))) }, year.length === 2 && 'short_year');

const fromThreeNumbers = ([first, second, third], context) => {
  const { today, dateOrder, isProven } = context;
  // Identity cards give an unknown day as 00/00/1980.
  if (first.length === 4) return { value: Number(second + third) === 0 ? first : dateOf(first, second, third) };
  if (Number(first + second) === 0) return inYear(third, context, String);
  const [day, month] = dateOrder === 'mdy' ? [second, first] : [first, second];
  if (month > 12 && isCalendarDate(dateOf(fullYear(third, today), day, month)))
    return { code: `date_not_${dateOrder}` };
  const isDoubtful = !isProven && day <= 12 && Number(day) !== Number(month);
  return withNotices(
    inYear(third, context, (year) => dateOf(year, month, day)),
    isDoubtful && `read_as_${dateOrder}`,
  );
};

const fromTwoNumbers = (text, [first, second], context) => {
  const [before, between] = text.split(/\d+/);
  const month = monthIn(between) ?? monthIn(before);
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  if (month) return inYear(year, context, (full) => dateOf(full, month, day));
  const isMonthAndYear = year.length === 4 && day <= 12 && /^[/.-]$/.test(between);
  return isMonthAndYear ? { value: year, notices: ['part_of_birth'] } : { code: 'date_unreadable' };
};

const fromOneNumber = (text, number, field, context) => {
  if (number.length === 4) return { value: number };
  if (AGE_WITH_UNIT.test(text)) return fromAge(number, context);
  if (field === 'birthYear' && number.length <= 2) return inYear(number.padStart(2, '0'), context, String);
  if (text !== number) return { code: 'date_unreadable' };
  if (number.length <= 3) return field === 'age' ? fromAge(number, context) : { code: 'age_or_year' };
  if (number.length === 5)
    return { value: daysAfter(context.dayZero ?? '1899-12-30', Number(number)), notices: ['day_numbers'] };
  const [, ...parts] = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(number) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(number) ?? [];
  return parts.length > 0 ? fromThreeNumbers(parts, context) : { code: 'date_unreadable' };
};

const fromNumbers = (text, numbers, field, context) => {
  if (numbers.length === 3) return fromThreeNumbers(numbers, context);
  if (numbers.length === 2) return fromTwoNumbers(text, numbers, context);
  return numbers.length === 1 ? fromOneNumber(text, numbers[0], field, context) : { code: 'date_unreadable' };
};

/**
 * Gives a date or a year as the form takes them, from a cell of one of the BIRTH_FIELDS. Words around the date, such as
 * "né vers" or a birthplace, are passed over with a notice. `context` is `{ today, dateOrder, isProven, dayZero }`,
 * with `agedOn` if an age is not today's.
 */
export const readBirth = (cell, field, context) => {
  if (!cell) return { value: null };
  const text = plain(cell);
  const numbers = numbersIn(text);
  const reading = fromNumbers(text, numbers, field, context);
  const isMonth = (words) => numbers.length === 2 && monthIn(words) && words.split(' ').length <= 2;
  const hasOtherWords = !reading.age && text.match(WORDS)?.some((words) => !isMonth(words));
  return withNotices(reading, hasOtherWords && 'part_of_birth');
};

/** Like `readBirth`, for a cell that must hold a whole date. */
export const readDate = (cell, context) => {
  // Unlike a birth, it may well be of this very year.
  const { value, code, notices } = readBirth(cell, 'birthDate', { ...context, today: daysAfter(context.today, 366) });
  if (cell && value?.length !== 10) return { code: code?.startsWith('date_not') ? code : 'day_unreadable' };
  return { value, notices: notices?.map((notice) => (notice === 'part_of_birth' ? 'part_of_date' : notice)) };
};

/** Reads the most exact of a row's date, year and age, and says which `field` that is. */
export const readBirths = (texts, context) => {
  const [field = BIRTH_FIELDS.find((name) => name in texts), ...others] = BIRTH_FIELDS.filter((name) => texts[name]);
  const reading = readBirth(texts[field], field, context);
  const agrees = (other) =>
    Math.abs(parseInt(readBirth(texts[other], other, context).value, 10) - parseInt(reading.value, 10)) <= 1;
  return Object.assign(withNotices(reading, !others.every(agrees) && 'second_value'), { field });
};
