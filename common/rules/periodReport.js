import { daysAfter } from './dates.js';
import { calendarDate, choice, dateNotBefore, text } from './fields.js';
import { filterSchema } from './filters.js';

export const FIGURES = ['people', 'women', 'youth', 'firstTime', 'participations', 'completions'];
export const BREAKDOWNS = ['byMonth', 'byGender', 'byAge', 'byPlace', 'bySpecialty', 'byKind'];
export const REPORT_FILTERS = ['regionId', 'cooperativeId', 'specialtyId', 'gender', 'kind'];

const MONTHS_IN = { quarter: 3, year: 12 };

export const periodSchema = filterSchema.pick(REPORT_FILTERS).shape({
  from: calendarDate().required(),
  to: dateNotBefore('from').required(),
});

/** Names one figure: a total, or that of the group `key` in a breakdown. */
export const figureSchema = periodSchema.concat(filterSchema.pick(['page', 'pageSize'])).shape({
  figure: choice(FIGURES).required(),
  breakdown: choice(BREAKDOWNS),
  key: text().when('breakdown', ([breakdown], key) => (breakdown ? key.required() : key)),
});

const monthNumber = (date) => date.slice(0, 4) * 12 + (date.slice(5, 7) - 1);

const monthAt = (number) => `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;

/** Each YYYY-MM from the month of one date to that of another. */
export const monthsBetween = (from, to) =>
  Array.from({ length: monthNumber(to) - monthNumber(from) + 1 }, (_, later) => monthAt(monthNumber(from) + later));

/** The calendar `quarter` or `year` that holds `date`, or the one `steps` later. */
export const periodAround = (span, date, steps = 0) => {
  const length = MONTHS_IN[span];
  const first = (Math.floor(monthNumber(date) / length) + steps) * length;
  return { from: `${monthAt(first)}-01`, to: daysAfter(`${monthAt(first + length)}-01`, -1) };
};

/** `quarter` or `year` when the period is exactly one, and otherwise `dates`. */
export const spanOf = ({ from, to }) =>
  Object.keys(MONTHS_IN).find((span) => periodAround(span, from).from === from && periodAround(span, from).to === to) ??
  'dates';
