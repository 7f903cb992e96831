import { MARKS } from '../../../common/rules/attendance.js';
import { daysAfter } from '../../../common/rules/dates.js';

// A roll call is a course's roll, the marks stored for one date, and the user's unsaved `edits`.
// Those are `{ status, updatedAt, seen }` by student id, where the last two tell of the mark that the user saw.

/** The newest date on which attendance can be taken: today, or the last day of a finished course. */
export const latestSessionDate = (course, today) => (today < course.endDate ? today : course.endDate);

/** At most `count` of the dates on which attendance can be taken, newest first. */
export const recentSessionDates = (course, today, count) =>
  Array.from({ length: count }, (_, age) => daysAfter(latestSessionDate(course, today), -age)).filter(
    (date) => date >= course.startDate,
  );

/**
 * One row for each enrolled student. On a new session, someone whom nobody has marked is absent, with `marked: false`.
 * On a saved one, someone with no record may have joined since, so their status is null until they are marked.
 */
export const markRows = (roll, marks, edits) => {
  const storedMarks = new Map(marks.map((mark) => [mark.studentId, mark]));
  const unmarked = marks.length === 0 ? 'absent' : null;
  return roll.map((student) => {
    const stored = storedMarks.get(student.studentId);
    const edit = edits[student.studentId];
    return {
      student,
      stored,
      edit,
      status: (edit ?? stored)?.status ?? unmarked,
      marked: Boolean(edit ?? stored?.marked),
    };
  });
};

export const countMarks = (rows) =>
  Object.fromEntries(MARKS.map((status) => [status, rows.filter((row) => row.status === status).length]));

const isStoredAs = ({ stored }, status) => Boolean(stored?.marked) && stored.status === status;

const sightOf = (mark) => ({
  updatedAt: mark?.updatedAt ?? null,
  ...(mark?.marked && { seen: { status: mark.status } }),
});

/** The edits after `rows` are given `status`. A row put back to its stored mark is no longer an edit. */
export const withMarks = (edits, rows, status) => {
  const next = { ...edits };
  for (const row of rows) {
    const { studentId } = row.student;
    if (isStoredAs(row, status)) delete next[studentId];
    // An edit hides what a pull brings for its row, so it keeps the version that it began from.
    else next[studentId] = { ...(edits[studentId] ?? sightOf(row.stored)), status, theirs: undefined };
  }
  return next;
};

/** "All present" fills in the blanks, and leaves every mark that somebody made. */
export const withRestPresent = (edits, rows) =>
  withMarks(
    edits,
    rows.filter((row) => !row.marked && !edits[row.student.studentId]),
    'present',
  );

/** What Save sends: the changed rows, and a new session's unmarked ones. It may be nothing. */
export const recordsToSend = (rows) =>
  rows.flatMap((row) => {
    const { studentId } = row.student;
    const { status, marked, edit, stored } = row;
    if (!edit) return stored || !status ? [] : { studentId, status, marked };
    return isStoredAs(row, status) ? [] : { studentId, status, marked, updatedAt: edit.updatedAt, seen: edit.seen };
  });

/** The marks of those who left the roll after being marked, such as a walk-in refused a seat. They too must be sent. */
export const recordsOffRoll = (rows, edits) => {
  const enrolled = new Set(rows.map((row) => row.student.studentId));
  const others = Object.keys(edits)
    .filter((studentId) => !enrolled.has(studentId))
    .map((studentId) => ({ studentId }));
  return recordsToSend(markRows(others, [], edits));
};

/**
 * The edits left once `sent` is saved, but for the rows at `faults`. Marks tapped while it was on its way stay.
 * A conflict stays too, showing `theirs`: saving again then replaces a mark that the user has seen.
 */
export const withoutSaved = (edits, sent, faults = []) => {
  const left = Object.fromEntries(
    Object.entries(edits).filter(([studentId, edit]) => edit.status !== sent[studentId]?.status),
  );
  for (const { studentId, code, current } of faults) {
    if (code !== 'updated_elsewhere' || !edits[studentId]) continue;
    left[studentId] = {
      status: edits[studentId].status,
      ...sightOf(current),
      theirs: current?.status,
    };
  }
  return left;
};
