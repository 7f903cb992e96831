import { object } from 'yup';
import { studentRows } from './courses.js';
import { calendarDate, choice, flag, reference, text } from './fields.js';

export const MARKS = ['present', 'absent', 'excused'];

const rowSchema = object({
  studentId: reference().required(),
  status: choice(MARKS).required(),
  marked: flag(true).test('default', 'invalid', (marked, { parent }) => marked || parent.status === 'absent'),
  updatedAt: text(),
  seen: object({ status: choice(MARKS) })
    .nullable()
    .default(undefined),
});

export const rollCallSchema = object({ sessionDate: calendarDate().required(), records: studentRows(rowSchema) });

/** Present ÷ (present + absent) as a percentage to one decimal, or null with nothing to count. */
export const attendanceRate = (present, absent) =>
  present + absent > 0 ? Math.round((present * 1000) / (present + absent)) / 10 : null;

/** Why a session cannot be held on that date, as an error code, or null when it can. */
export const sessionDateFault = (course, sessionDate, today) => {
  if (sessionDate < course.startDate || sessionDate > course.endDate) return 'session_outside_course';
  return sessionDate > today ? 'session_in_future' : null;
};

/** True when saving `row` would overwrite, or bring back, a mark that its author has not seen. */
export const markConflicts = (row, stored) => {
  if (!row.marked) return false;
  if (!stored) return Boolean(row.updatedAt);
  const isKnown = [row.status, row.seen?.status].includes(stored.status) || stored.updatedAt === row.updatedAt;
  return Boolean(stored.marked) && !isKnown;
};

/** A row left at the default never replaces a record, and any mark replaces such a row. */
export const markReplaces = (row, stored) => row.marked && (!stored.marked || stored.status !== row.status);

/** Of two marks for one person on one day, the one that says more: they were there if either says so. */
export const strongerMark = (first, second) => {
  const strength = (mark) => (mark.marked ? ['absent', 'excused', 'present'].indexOf(mark.status) : -1);
  return strength(second) > strength(first) ? second : first;
};
