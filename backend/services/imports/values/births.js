import { ageOn, daysAfter, isCalendarDate } from '../../../../common/rules/dates.js';
import { latinDigits } from '../../../../common/rules/text.js';
import { monthIn } from './months.js';

const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|[+-]\d\d:?\d\d)?$/i;
const AGE_WITH_UNIT = /^\D*\d{1,3} ?(ans?|years?( old)?|yrs?|سنة|سنه|سنوات|عام\S*)\.?$/i;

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

/** Day first, unless more of the column's dates can only be month first. `isProven` when its dates all agree. */
export const detectDateOrder = (texts) => {
  let [dayFirst, monthFirst] = [0, 0];
  for (const text of texts) {
    const [first, second, year] = numbersIn(latinDigits(text));
    if (!year || first > 31 || second > 31) continue;
    if (first > 12 && second <= 12) dayFirst += 1;
    if (second > 12 && first <= 12) monthFirst += 1;
  }
  return { dateOrder: monthFirst > dayFirst ? 'mdy' : 'dmy', isProven: dayFirst > 0 && monthFirst === 0 };
};

const fromAge = (age, { today }) => {
  const year = today.slice(0, 4) - age;
  const value = String(ageOn(today, `${year}-07-01`) < age ? year - 1 : year);
  return { value, age: Number(age), notice: 'year_from_age' };
};

const fromThreeNumbers = ([first, second, third], { today, dateOrder, isProven }) => {
  // Identity cards give an unknown day as 00/00/1980.
  if (first.length === 4) return { value: Number(second + third) === 0 ? first : dateOf(first, second, third) };
  const year = fullYear(third, today);
  if (Number(first + second) === 0) return { value: String(year) };
  const [day, month] = dateOrder === 'mdy' ? [second, first] : [first, second];
  if (month > 12 && isCalendarDate(dateOf(year, day, month))) return { code: `date_not_${dateOrder}` };
  const isDoubtful = !isProven && day <= 12 && Number(day) !== Number(month);
  return { value: dateOf(year, month, day), notice: isDoubtful && `read_as_${dateOrder}` };
};

const fromTwoNumbers = (text, [first, second], { today }) => {
  const [before, between] = text.split(/\d+/);
  const month = monthIn(between) ?? monthIn(before);
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  if (month) return { value: dateOf(fullYear(year, today), month, day) };
  const isMonthAndYear = year.length === 4 && day <= 12 && /^[/.-]$/.test(between);
  return isMonthAndYear ? { value: year } : { code: 'date_unreadable' };
};

const fromOneNumber = (text, number, isAgeColumn, context) => {
  if (number.length === 4) return { value: number };
  if (AGE_WITH_UNIT.test(text)) return fromAge(number, context);
  if (text !== number) return { code: 'date_unreadable' };
  if (number.length <= 3) return isAgeColumn ? fromAge(number, context) : { code: 'age_or_year' };
  if (number.length === 5)
    return { value: daysAfter(context.dayZero ?? '1899-12-30', Number(number)), notice: 'day_numbers' };
  const [, ...parts] = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(number) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(number) ?? [];
  return parts.length > 0 ? fromThreeNumbers(parts, context) : { code: 'date_unreadable' };
};

/**
 * Gives a date or a year as the form takes them, with a `notice` where something was assumed. Words around the date,
 * such as "né vers" or a birthplace, are passed over. `context` is `{ today, dateOrder, isProven, dayZero }`.
 */
export const readBirth = (cell, isAgeColumn, context) => {
  if (!cell) return { value: null };
  const text = plain(cell);
  const numbers = numbersIn(text);
  if (numbers.length === 3) return fromThreeNumbers(numbers, context);
  if (numbers.length === 2) return fromTwoNumbers(text, numbers, context);
  if (numbers.length === 1) return fromOneNumber(text, numbers[0], isAgeColumn, context);
  return { code: 'date_unreadable' };
};
