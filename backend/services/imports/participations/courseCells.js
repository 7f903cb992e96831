import { object } from 'yup';
import { LANGUAGES, translator } from '../../../../common/locales/index.js';
import { COURSE_KINDS, courseSchema } from '../../../../common/rules/courses.js';
import { wholeNumber } from '../../../../common/rules/fields.js';
import { SCORE_FIELDS, testScore } from '../../../../common/rules/results.js';
import { latinDigits, searchKey } from '../../../../common/rules/text.js';
import { tryRules } from '../plans/findings.js';
import { readDate } from '../values/births.js';

const UNIT = / ?(j|jours?|s[ée]ances?|days?|sessions?|[أا]يام|يوما?|حصص|حصة)\.?$/i;
const FRACTION = /^(\d+(?:[.,]\d+)?) ?(?:\/|sur|of|من) ?([1-9]\d*)$/i;

const KIND_OF = new Map(
  COURSE_KINDS.flatMap((kind) =>
    LANGUAGES.map((language) => [searchKey(translator(language)(`courseKind.${kind}`)), kind]),
  ),
);

const { title, startDate, endDate, plannedSessions } = courseSchema.fields;
const courseCells = object({
  courseTitle: title,
  startDate,
  endDate: endDate.test('past', 'course_not_past', (date, { options }) => !date || date < options.context.today),
  sessions: plannedSessions.required(),
});
const resultCells = object({
  daysPresent: wholeNumber(0, 1000, 'days_range')
    .required()
    .test('fits', 'days_range', (days, { options }) => !(days > options.context.sessions)),
  scoreBefore: testScore(),
  scoreAfter: testScore(),
});

/** Puts readings through their rules, and gives `{ values, faults, notices }`. An unreadable cell keeps its own cause. */
const check = (schema, readings, context) => {
  const cells = Object.entries(readings);
  const given = Object.fromEntries(cells.map(([field, { value }]) => [field, value]));
  const { values, fieldCodes = {} } = tryRules(schema, given, context);
  return {
    values,
    faults: cells.flatMap(([field, { code = fieldCodes[field] }]) => (code ? { field, code } : [])),
    notices: cells.flatMap(([, { notices = [] }]) => notices),
  };
};

const readCount = (text = '') => ({ value: text.replace(UNIT, '').replace(/[.,]00?$/, '') });

/** "4/5" is 4 days only in a course of 5 sessions. */
const readDays = (text = '', sessions) => {
  const [, days, outOf] = FRACTION.exec(latinDigits(text)) ?? [];
  return readCount(days && Number(outOf) === (sessions ?? Number(outOf)) ? days : text);
};

/** "12/20" is 60. Beside a plain 14, whose scale nothing gives, it is left for the rule to refuse. */
const readScores = (texts) => {
  const fractionIn = (field) => FRACTION.exec(latinDigits(texts[field] ?? ''));
  const areFractions = SCORE_FIELDS.every((field) => !texts[field] || fractionIn(field));
  const readScore = (field) => {
    const [, points, outOf] = (areFractions && fractionIn(field)) || [];
    if (!points) return { value: texts[field]?.replace(/ ?[%٪]$/, '') };
    return { value: Number(((100 * points.replace(',', '.')) / outOf).toFixed(2)), notices: ['score_scaled'] };
  };
  return Object.fromEntries(SCORE_FIELDS.map((field) => [field, readScore(field)]));
};

export const readKind = (text) => {
  const value = text ? KIND_OF.get(searchKey(text)) : null;
  return value === undefined ? { code: 'kind_unknown' } : { value };
};

/** A row's title, dates and sessions. A course with no end date lasted a day. */
export const readCourseCells = (texts, dates) => {
  const readings = {
    courseTitle: { value: texts.courseTitle },
    startDate: readDate(texts.startDate, dates),
    endDate: readDate(texts.endDate || texts.startDate, dates),
    sessions: readCount(texts.sessions),
  };
  return check(courseCells, readings, dates);
};

/** A row's days present and scores. */
export const readResultCells = (texts, sessions) =>
  check(resultCells, { daysPresent: readDays(texts.daysPresent, sessions), ...readScores(texts) }, { sessions });
