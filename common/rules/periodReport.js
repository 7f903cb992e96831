import { COURSE_KINDS } from './courses.js';
import { daysAfter } from './dates.js';
import { calendarDate, choice, dateNotBefore, text } from './fields.js';
import { filterSchema } from './filters.js';

/** The figures, in the sets that are shown together. A set must fit across a page. */
export const FIGURE_SETS = {
  reach: ['people', 'women', 'youth', 'firstTime', 'participations', 'completions'],
  training: ['trained', 'personDays', 'coursesHeld', 'tested', 'improved'],
  followUp: ['due', 'followedUp', 'applying'],
  kits: ['equipped'],
};
export const FIGURES = Object.values(FIGURE_SETS).flat();

/** The figures that are proved by the two test scores. */
export const SCORED_FIGURES = ['tested', 'improved'];

/** A figure that means nothing without the one that it is a share of. Neither is shown while that one is zero. */
export const OUT_OF = { improved: 'tested', followedUp: 'due', applying: 'due', equipped: 'equipped' };

export const BREAKDOWNS = [
  'byMonth',
  'byGender',
  'byAge',
  'byPlace',
  'bySpecialty',
  'byKind',
  'byProject',
  'bySubject',
  'byItem',
];

// People stay due from one month to the next. Nets and fingerlings don't add up, so a quantity is only ever an item's.
const SOME_FIGURES = {
  byMonth: FIGURES.filter((figure) => !FIGURE_SETS.followUp.includes(figure)),
  bySubject: FIGURE_SETS.followUp,
  byItem: ['equipped', 'quantity'],
};

/** The figures of a breakdown's rows, or of the totals. */
export const figuresIn = (breakdown) => (BREAKDOWNS.includes(breakdown) && SOME_FIGURES[breakdown]) || FIGURES;

/** The filters that hold an id, each with its list. */
export const FILTER_TABLES = {
  projectId: 'projects',
  regionId: 'regions',
  cooperativeId: 'cooperatives',
  specialtyId: 'specialties',
};

const MONTHS_IN = { quarter: 3, year: 12 };

const kinds = text((typed) => [...new Set(typed.match(/[^,\s]+/g))].join())
  .transform((value) => (Array.isArray(value) ? [...new Set(value)].join() || null : value))
  .test('kinds', 'invalid', (list) => !list || list.split(',').every((kind) => COURSE_KINDS.includes(kind)));

export const reportFilterSchema = filterSchema
  .pick([...Object.keys(FILTER_TABLES), 'gender', 'answer'])
  .shape({ kind: kinds, placeBy: choice(['course', 'home']) });

export const REPORT_FILTERS = Object.keys(reportFilterSchema.fields);

/** Those of a report's filters that have a value. */
export const filtersIn = (values) =>
  Object.fromEntries(REPORT_FILTERS.filter((name) => values[name]).map((name) => [name, values[name]]));

export const periodSchema = reportFilterSchema.shape({
  from: calendarDate().required(),
  to: dateNotBefore('from').required(),
});

/** Names one figure: a total, or that of the group `key` in a breakdown. */
export const figureSchema = periodSchema.concat(filterSchema.pick(['page', 'pageSize', 'search'])).shape({
  figure: text()
    .required()
    .when('breakdown', ([breakdown], figure) => figure.oneOf(figuresIn(breakdown))),
  breakdown: choice(BREAKDOWNS),
  key: text().when('breakdown', ([breakdown], key) => (breakdown ? key.required() : key)),
});

/** The figures that a report shows. One that an earlier release kept has fewer. */
export const figuresShown = ({ totals }, figures = FIGURES) => {
  const unused = Object.entries(OUT_OF).filter(([, whole]) => !totals[whole]);
  return figures.filter((figure) => figure in totals && !unused.flat().includes(figure));
};

export const breakdownsShown = (report) => BREAKDOWNS.filter((breakdown) => report[breakdown]?.length > 0);

const monthNumber = (date) => date.slice(0, 4) * 12 + (date.slice(5, 7) - 1);

const monthAt = (number) =>
  `${String(Math.floor(number / 12)).padStart(4, '0')}-${String((number % 12) + 1).padStart(2, '0')}`;

/** Each YYYY-MM from the month of one date to that of another. */
export const monthsBetween = (from, to) =>
  Array.from({ length: monthNumber(to) - monthNumber(from) + 1 }, (_, later) => monthAt(monthNumber(from) + later));

/** The `quarter` or `year` that holds `date`, or the one `steps` later, where years start in the month `firstMonth`. */
export const periodAround = (span, date, steps = 0, firstMonth = 1) => {
  const [length, shift] = [MONTHS_IN[span], firstMonth - 1];
  const first = (Math.floor((monthNumber(date) - shift) / length) + steps) * length + shift;
  return { from: `${monthAt(first)}-01`, to: daysAfter(`${monthAt(first + length)}-01`, -1) };
};

/** `quarter` or `year` when the period is exactly one, and otherwise `dates`. */
export const spanOf = ({ from, to }, firstMonth) =>
  Object.keys(MONTHS_IN).find((span) => {
    const whole = periodAround(span, from, 0, firstMonth);
    return whole.from === from && whole.to === to;
  }) ?? 'dates';
