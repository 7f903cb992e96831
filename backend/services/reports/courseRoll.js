import { MARKS } from '../../../common/rules/attendance.js';
import { scoreGain } from '../../../common/rules/completion.js';
import { distinctName } from '../../../common/rules/namesakes.js';
import { scoreCells, scoreHeadings } from './scoreColumns.js';

// As many as fit across an A4 page on its side, at a size that can be read.
const MOST_SESSIONS_ACROSS = 30;

/** A section with a numbered line for each student, which `cellsOf(enrollment)` completes. */
const studentSection = (roll, { t, format }, headings, cellsOf) => ({
  headings: [t('courseReport.number'), t('field.fullName'), ...headings],
  widths: [1, 6, ...headings.map(() => 3)],
  rows: roll.map((row, index) => [String(index + 1), distinctName(row, format), ...cellsOf(row)]),
});

const plainRoll = ({ roll, reference }, { t, format }) => ({
  title: t('courseReport.roll'),
  ...studentSection(roll, { t, format }, [t('field.gender'), t('field.village')], (row) => [
    t(`gender.${row.gender}`),
    reference.nameOf(row.villageId),
  ]),
  note: t('courseReport.noSessions'),
  empty: t('courseReport.noStudents'),
});

const importedRoll = ({ roll, reference }, { t, format }) => ({
  title: t('courseReport.roll'),
  ...studentSection(roll, { t, format }, [t('field.gender'), t('field.village'), t('field.importedDays')], (row) => [
    t(`gender.${row.gender}`),
    reference.nameOf(row.villageId),
    format.number(row.importedDays),
  ]),
  note: t('courses.importedNote'),
  empty: t('courseReport.noStudents'),
});

const scoresByStudent = ({ roll }, { t, format }) => ({
  title: t('courseReport.scoresByStudent'),
  ...studentSection(roll, { t, format }, scoreHeadings(t), (row) =>
    scoreCells({ before: row.scoreBefore, after: row.scoreAfter, gain: scoreGain(row) }, format),
  ),
});

/** Splits the sessions evenly, so that the last part is never a column or two on its own. */
const partsOf = (total, t) => {
  const count = Math.ceil(total / MOST_SESSIONS_ACROSS);
  const edge = (index) => Math.ceil((total * index) / count);
  return Array.from({ length: count }, (_, index) => {
    const [start, end] = [edge(index), edge(index + 1)];
    return { start, end, note: count > 1 ? t('courseReport.gridPart', { first: start + 1, last: end, total }) : null };
  });
};

const attendanceGrid = ({ course, roll, dates, marksOf }, { t, format }) => {
  const students = roll.map((row) => ({
    name: distinctName(row, format),
    marks: marksOf.get(row.studentId),
    rate: format.percent(row.attendanceRate),
  }));
  const legend = MARKS.map((status) => [
    status,
    { letter: t(`courseReport.letter.${status}`), label: t(`mark.${status}`) },
  ]);
  return {
    title: t('courseReport.grid'),
    headings: { number: t('courseReport.number'), name: t('field.fullName'), rate: t('courseReport.rate') },
    legend: { ...Object.fromEntries(legend), notRecorded: { letter: '–', label: t('courseReport.notRecorded') } },
    dates: dates.map(format.date),
    parts: partsOf(dates.length, t),
    students,
    totals: {
      name: t('courseReport.marks.present'),
      present: dates.map((_, index) => students.filter((student) => student.marks[index] === 'p').length),
      rate: format.percent(course.attendanceRate),
    },
  };
};

/** The parts of a course's report that name its students. */
export const rollSections = (records, wording) => {
  const hasMarks = records.dates.length > 0;
  const hasScores = records.roll.some((row) => (row.scoreBefore ?? row.scoreAfter) !== null);
  return {
    grid: hasMarks ? attendanceGrid(records, wording) : null,
    roll: hasMarks ? null : (records.course.importedSessions ? importedRoll : plainRoll)(records, wording),
    scores: hasScores ? scoresByStudent(records, wording) : null,
  };
};
