import { COURSE_FIELDS, RESULT_FIELDS } from '../../../../common/rules/imports.js';
import { SCORE_FIELDS } from '../../../../common/rules/results.js';
import { checkRecords } from '../plans/findings.js';
import { noticeShortIds, personReader, readPeopleRecords, studentReader } from '../students/planStudents.js';
import { grantClaims, headingReader, withLabels } from '../tables/headings.js';
import { COUNT_WORDS, PARTICIPATION_HEADINGS } from '../tables/knownHeadings.js';
import { readCourseCells, readKind, readResultCells } from './courseCells.js';

const REQUIRED = ['courseTitle', 'startDate', 'sessions', 'daysPresent'];
const SCALE = /(?:\/|\bsur|\bout of|من) ?(\p{Nd}+)/iu;

const { meaningsOf } = headingReader(withLabels(PARTICIPATION_HEADINGS, [...COURSE_FIELDS, ...RESULT_FIELDS]));

const claimsOf = (column) => {
  const meanings = meaningsOf(column.heading.replace(COUNT_WORDS, '').replace(SCALE, ''));
  const isSecondBest = (field) => field === 'daysPresent' && meanings.some((other) => other.field === 'sessions');
  return meanings.map(({ field, rank }) => ({ column, field, rank: isSecondBest(field) ? Infinity : rank }));
};

const readHeadings = (columns, rows) => {
  grantClaims(columns.flatMap(claimsOf));
  studentReader.readHeadings(
    columns.filter(({ field }) => !field),
    rows,
  );
};

/** Lists often name a course once, beside its first participant. */
const fillCoursesDown = (records) =>
  records.forEach(({ texts, notices }, index) => {
    const above = records[index - 1]?.texts;
    if (!above?.courseTitle || texts.courseTitle || texts.startDate || texts.endDate) return;
    for (const field of COURSE_FIELDS) if (above[field]) texts[field] ||= above[field];
    notices.push('course_from_above');
  });

/** Under "Test /20", 12 is 12/20. */
const addScales = (records, columns) => {
  for (const { field, heading } of columns.filter((column) => SCORE_FIELDS.includes(column.field))) {
    const [, scale] = SCALE.exec(heading) ?? [];
    if (!scale || scale === '100') continue;
    for (const { texts } of records) if (/^[\p{Nd}.,]+$/u.test(texts[field])) texts[field] += `/${scale}`;
  }
};

/** The rules are most of the work, and many rows have the same texts in these fields. */
const oncePer = (fields, read) => {
  const known = new Map();
  return (texts, extra) => {
    const key = [extra, ...fields.map((field) => texts[field])].join('\n');
    return known.get(key) ?? known.set(key, read(texts, extra)).get(key);
  };
};

/** Each entry is a person's, with the `course` and the `result` of that row. */
const plan = (table, findings, context) => {
  const records = readPeopleRecords(table, findings, context.options);
  fillCoursesDown(records);
  addScales(records, table.columns);
  const courseDates = records.flatMap(({ texts }) => [texts.startDate, texts.endDate].filter(Boolean));
  const { read: readPerson, dates, choices } = personReader(table, records, context, courseDates);
  const readCourse = oncePer(COURSE_FIELDS, (texts) => readCourseCells(texts, dates));
  const readResult = oncePer(RESULT_FIELDS, readResultCells);

  const read = (record) => {
    const { texts, notices } = record;
    const cells = readCourse(texts);
    const { courseTitle: title, startDate, endDate, sessions } = cells.values ?? {};
    const result = readResult(texts, sessions);
    const chosen = {
      coursePlace: choices.readPlace(texts.coursePlace),
      courseKind: readKind(texts.courseKind),
      project: choices.readProject(texts.project),
    };
    const { faults, entry } = readPerson(record, startDate);
    faults.push(...cells.faults, ...result.faults);
    for (const [field, { code, values }] of Object.entries(chosen)) if (code) faults.push({ field, code, values });
    notices.push(...cells.notices, ...result.notices);
    if (context.standalone)
      Object.assign(record.standalone, choices.courseInWords(chosen), cells.values && { startDate, endDate });

    const [villageId, kind, projectId] = Object.values(chosen).map(({ value }) => value);
    entry.course = { title, startDate, endDate, sessions, villageId, kind, projectId };
    entry.result = result.values;
    return { faults, entry };
  };

  const entries = checkRecords(table, records, findings, read);
  noticeShortIds(entries, findings);
  return { entries, dateOrder: dates.dateOrder, unknown: choices.unknown(), newItems: choices.newItems() };
};

export const participationReader = {
  ...studentReader,
  readHeadings,
  findMissing: (fields, options) => [
    ...studentReader.findMissing(fields, options),
    ...REQUIRED.filter((field) => !fields.includes(field)),
  ],
  plan,
};
