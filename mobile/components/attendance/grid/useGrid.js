import { useMemo, useState } from 'react';
import { MARKS } from '../../../../common/rules/attendance.js';
import { daysOf } from '../../../../common/rules/dates.js';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useToday } from '../../../hooks/useToday';
import { useLanguage } from '../../ui';
import { latestSessionDate, markRows, recentSessionDates, withMarks } from '../marks';
import { unsavedDatesOf, useUnsavedRollCalls } from '../useUnsavedRollCalls';
import { cellAfter, markOfKey, stepOfKey } from './gridKeys';

const within = (index, { length }) => Math.max(0, Math.min(index, length - 1));

const datesSoFar = (course, today) =>
  recentSessionDates(course, today, daysOf({ ...course, endDate: latestSessionDate(course, today) })).reverse();

const byDate = (marks) => {
  const groups = {};
  for (const mark of marks) (groups[mark.sessionDate] ??= []).push(mark);
  return groups;
};

/** A course's roll call for each of its `dates` so far, and a `cursor` of `{ row, day }` that keys and presses move. */
export const useGrid = (course, roll, marks) => {
  const { t, isRtl } = useLanguage();
  const today = useToday();
  const dates = useMemo(() => datesSoFar(course, today), [course, today]);
  const stored = useMemo(() => byDate(marks), [marks]);
  const [unsaved, change] = useUnsavedRollCalls(course.id);
  // By student, so that a colleague's enrollment doesn't slide another name under the cursor.
  const [place, setPlace] = useState(() => ({ date: dates.find((date) => !stored[date]) }));
  const cursor = {
    row: within(
      roll.findIndex(({ studentId }) => studentId === place.studentId),
      roll,
    ),
    day: within(dates.indexOf(place.date), dates),
  };
  const moveTo = ({ row, day }) =>
    setPlace({ studentId: roll[within(row, roll)].studentId, date: dates[within(day, dates)] });

  const rollCallOn = (date) => {
    const { edits = {}, dateFromClock } = unsaved[date] ?? {};
    return {
      date,
      dateFromClock,
      edits,
      rows: markRows(roll, stored[date] ?? [], edits),
      isBegun: date in stored || date in unsaved,
      edit: (update) => change(date, update),
    };
  };

  const editCell = (update, { row, day } = cursor) => {
    const { rows, edit } = rollCallOn(dates[day]);
    edit((edits) => update(edits, rows[row]));
  };

  const takeBack = (cell) => {
    editCell(
      (edits, { student }) => Object.fromEntries(Object.entries(edits).filter(([id]) => id !== student.studentId)),
      cell,
    );
    moveTo(cell);
  };

  const onKeyDown = (event) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const size = { rows: roll.length, days: dates.length };
    const [status, step] = [markOfKey(event, t), stepOfKey(event, isRtl)];
    if (status) {
      editCell((edits, row) => withMarks(edits, [row], status));
      moveTo(cellAfter(cursor, 1, size));
    } else if (step) moveTo({ row: cursor.row + step[0], day: cursor.day + step[1] });
    else if (event.key === 'Delete') takeBack(cursor);
    else if (event.key === 'Backspace') takeBack(cellAfter(cursor, -1, size));
    // Enter is swallowed: typed from habit after each mark, it would press the next cell.
    else if (event.key !== 'Enter') return;
    event.preventDefault();
    event.stopPropagation();
  };

  /** A first press brings the cursor, and each further one gives the next mark. */
  const onPress = useStableCallback((row, date) => {
    if (row !== cursor.row || date !== dates[cursor.day]) return moveTo({ row, day: dates.indexOf(date) });
    const after = ({ marked, status }) => MARKS[marked ? (MARKS.indexOf(status) + 1) % MARKS.length : 0];
    editCell((edits, cell) => withMarks(edits, [cell], after(cell)));
  });

  return { dates, unsavedDates: unsavedDatesOf(unsaved), cursor, place, rollCallOn, moveTo, onKeyDown, onPress };
};
