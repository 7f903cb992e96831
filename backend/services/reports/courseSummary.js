import { attendanceRate, MARKS } from '../../../common/rules/attendance.js';
import {
  completionIsSettled,
  completionPercentOf,
  hasCompleted,
  meanScores,
} from '../../../common/rules/completion.js';
import { GENDERS } from '../../../common/rules/fields.js';
import { scoreCells, scoreHeadings } from './scoreColumns.js';

// A section is `{ title, headings, widths, rows, totals, note, empty }`, which templates/courseReport.typ prints.

const factsOf = ({ course, reference }, { t, format }) => {
  const list = (names) => format.parts(...names);
  return [
    { label: t('field.kind'), value: t(`courseKind.${course.kind}`) },
    { label: t('field.dates'), value: format.dateRange(course.startDate, course.endDate) },
    {
      label: t('field.status'),
      value: t(course.importedSessions ? 'proof.imported' : `courseStatus.${course.status}`),
    },
    { label: t('field.specialty'), value: reference.nameOf(course.specialtyId) },
    { label: t('field.place'), value: list(reference.pathNames(course.villageId)), span: 2 },
    { label: t('field.capacity'), value: format.number(course.capacity) },
    { label: t('field.subjects'), value: list(course.subjectIds.map(reference.nameOf)), span: 2 },
  ].filter(({ value }) => value);
};

const countCompleted = ({ course, terms }, group) => group.filter((row) => hasCompleted(course, row, terms)).length;

const headCountOf = ({ kind, headCountFemale: female, headCountMale: male }) =>
  kind === 'awareness' && (female ?? male) !== null && { female, male, all: female + male };

const tilesOf = (records, { t, format }) => {
  const { course, roll, terms } = records;
  const [crowd, means] = [headCountOf(course), meanScores(roll)];
  const counted = (key, count) => ({ label: t(key, { count }), value: format.number(count) });
  return [
    crowd && { label: t('courseReport.headCount'), value: format.number(crowd.all) },
    counted('courses.underFigure.enrolled', roll.length),
    counted('courses.underFigure.sessions', course.sessionCount),
    { label: t('field.attendanceRate'), value: format.percent(course.attendanceRate) },
    completionIsSettled(course, terms) && counted('courseReport.underFigure.completed', countCompleted(records, roll)),
    means && { label: t('courseReport.meanGain'), value: format.gain(means.gain) },
  ].filter(Boolean);
};

const staffSection = ({ course }, { t }) => ({
  title: t('courseReport.staff'),
  headings: [t('field.name'), t('field.role'), t('courseReport.evaluation'), t('field.comment')],
  widths: [4, 3.3, 2, 6],
  rows: course.staff.map(({ name, gender, role, evaluation }) => [
    name,
    t(`courseReport.role.${gender}.${role}`),
    evaluation ? t('courseReport.outOfFive', { score: evaluation.score }) : '–',
    evaluation?.comment ?? '',
  ]),
  empty: t('courseReport.noStaff'),
});

/** A row for women, one for men and their total, each with the cells that `cellsOf(enrollments)` gives. */
const byGender = (roll, t, cellsOf) => ({
  rows: GENDERS.map((gender) => [
    t(`courseReport.group.${gender}`),
    ...cellsOf(roll.filter((row) => row.gender === gender)),
  ]),
  totals: [t('courseReport.group.all'), ...cellsOf(roll)],
});

const participationSection = (records, { t, format }) => {
  const { course, roll, terms } = records;
  if (roll.length === 0) return null;
  const { sessionCount: part, plannedSessions: whole } = course;
  const ifSettled = (value) => (completionIsSettled(course, terms) ? [value] : []);
  return {
    title: t('courseReport.byGender'),
    headings: [
      t('field.gender'),
      t('courseReport.enrolled'),
      ...MARKS.map((status) => t(`courseReport.marks.${status}`)),
      t('courseReport.rate'),
      ...ifSettled(t('courseReport.completed')),
    ],
    ...byGender(roll, t, (group) => {
      const [present, absent, excused] = MARKS.map((status) =>
        group.reduce((sum, row) => sum + row[`${status}Count`], 0),
      );
      return [
        ...[group.length, present, absent, excused].map(format.number),
        format.percent(attendanceRate(present, absent)),
        ...ifSettled(format.number(countCompleted(records, group))),
      ];
    }),
    note: [
      t('courseReport.rateNote'),
      ...ifSettled(t('courseReport.completedNote', { percent: completionPercentOf(course, terms) })),
      ...(part < whole ? ifSettled(t('results.rollsOfPlan', { part, whole })) : []),
    ].join('\n'),
  };
};

const headCountSection = ({ course }, { t, format }) => {
  const crowd = headCountOf(course);
  if (!crowd) return null;
  return {
    title: t('courseReport.headCount'),
    headings: Object.keys(crowd).map((group) => t(`courseReport.group.${group}`)),
    rows: [Object.values(crowd).map(format.number)],
    note: t('courseReport.headCountNote'),
  };
};

const scoresSection = ({ roll }, { t, format }) =>
  meanScores(roll) && {
    title: t('courseReport.scores'),
    headings: [t('field.gender'), t('courseReport.tested'), ...scoreHeadings(t)],
    widths: [2, 3, 2, 2, 2],
    ...byGender(roll, t, (group) => {
      const means = meanScores(group) ?? { count: 0 };
      return [format.number(means.count), ...scoreCells(means, format)];
    }),
  };

/** The facts and totals of a course's report, in words. */
export const courseSummary = (records, wording) => ({
  title: records.course.title,
  kicker: wording.t('courseReport.title'),
  facts: factsOf(records, wording),
  tiles: tilesOf(records, wording),
  summary: [headCountSection, participationSection, staffSection]
    .map((section) => section(records, wording))
    .filter(Boolean),
  meanScores: scoresSection(records, wording),
});
