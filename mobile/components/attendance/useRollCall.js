import { useMemo, useState } from 'react';
import { sessionDateFault } from '../../../common/rules/attendance.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useRead } from '../../hooks/useRead';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useToday } from '../../hooks/useToday';
import { readClock } from '../../stores/syncStore';
import { latestSessionDate, markRows, withMarks } from './marks';
import { unsavedDatesOf, useUnsavedRollCalls } from './useUnsavedRollCalls';

const NO_EDITS = {};

/** The roll call of the date in the address, or else of the latest date on which attendance can be taken. */
export const useRollCall = (course, roll) => {
  const today = useToday();
  // Midnight, or a corrected clock, must not turn the page under the user's hand.
  const [openedOn] = useState(today < course.startDate ? course.startDate : today);
  const [clock] = useState(readClock);
  const { filters, setFilters } = useAddressFilters([], ['sessionDate']);
  const date = filters.sessionDate ?? latestSessionDate(course, openedOn);
  const [rollCalls, change] = useUnsavedRollCalls(course.id);
  const { edits = NO_EDITS, dateFromClock = !filters.sessionDate && date === openedOn && clock } =
    rollCalls[date] ?? {};
  const query = useRead('/courses/:id/attendance', { id: course.id, sessionDate: date });
  const marks = query.data?.items;
  const edit = (update) => change(date, update, dateFromClock);

  return {
    today,
    date,
    dateFromClock,
    dateFault: sessionDateFault(course, date, today),
    query,
    edits,
    rows: useMemo(() => (marks ? markRows(roll, marks, edits) : []), [roll, marks, edits]),
    unsavedDates: unsavedDatesOf(rollCalls),
    edit,
    // By id, since a walk-in is marked before the roll lists them.
    mark: useStableCallback((studentId, status) =>
      edit((current) => withMarks(current, markRows([{ studentId }], marks, current), status)),
    ),
    open: (sessionDate) => setFilters({ sessionDate }),
    moveEditsTo: (sessionDate) => {
      change(sessionDate, () => edits);
      edit(() => NO_EDITS);
    },
  };
};
