import { markConflicts, rollCallSchema } from '../../common/rules/attendance.js';
import {
  countMarks,
  latestSessionDate,
  recentSessionDates,
  recordsOffRoll,
  recordsToSend,
  markRows,
  withMarks,
  withoutSaved,
  withRestPresent,
} from '../components/attendance/marks';

const ROLL = [1, 2, 3, 4].map((serial) => ({ studentId: `00000000-0000-4000-8000-00000000000${serial}` }));
const [AWA, BABA, COUMBA, DEMBA] = ROLL.map(({ studentId }) => studentId);
const [EARLIER, LATER] = ['2027-01-05T09:00:00.000Z', '2027-01-05T10:00:00.000Z'];

const stored = (studentId, status, fields) => ({ studentId, status, marked: true, updatedAt: EARLIER, ...fields });

const tap = (marks, edits, studentId, status) => withMarks(edits, markRows([{ studentId }], marks, edits), status);

const sent = (marks, edits) => recordsToSend(markRows(ROLL, marks, edits));

describe('what a roll call sends', () => {
  const everyonePresent = ROLL.map(({ studentId }) => stored(studentId, 'present'));

  test('untouched rows go as absent and unmarked, and a tapped Absent as a mark', () => {
    const records = sent([], tap([], tap([], {}, AWA, 'present'), BABA, 'absent'));
    expect(records).toEqual([
      { studentId: AWA, status: 'present', marked: true, updatedAt: null },
      { studentId: BABA, status: 'absent', marked: true, updatedAt: null },
      { studentId: COUMBA, status: 'absent', marked: false },
      { studentId: DEMBA, status: 'absent', marked: false },
    ]);
    expect(rollCallSchema.isValidSync({ sessionDate: '2027-01-05', records })).toBe(true);
  });

  test('a reopened roll call sends its changed rows, and leaves a student with no record unrecorded', () => {
    const marks = [stored(AWA, 'present'), stored(BABA, 'present'), stored(COUMBA, 'absent', { marked: false })];
    expect(sent(marks, tap(marks, {}, BABA, 'excused'))).toEqual([
      { studentId: BABA, status: 'excused', marked: true, updatedAt: EARLIER, seen: { status: 'present' } },
    ]);
    expect(markRows(ROLL, marks, {}).map((row) => row.status)).toEqual(['present', 'present', 'absent', null]);
    expect(sent(marks, tap(marks, {}, DEMBA, 'absent'))).toMatchObject([{ studentId: DEMBA, marked: true }]);
  });

  test('confirming an absence that was only the default is a change', () => {
    const marks = [stored(AWA, 'absent', { marked: false })];
    expect(sent(marks, tap(marks, {}, AWA, 'absent'))[0]).toMatchObject({ studentId: AWA, marked: true });
  });

  test('a mark changed and put back leaves nothing to send', () => {
    const edits = tap(everyonePresent, tap(everyonePresent, {}, AWA, 'absent'), AWA, 'present');
    expect(edits).toEqual({});
    expect(sent(everyonePresent, edits)).toEqual([]);
  });

  test('a mark that someone else has since made too is not sent', () => {
    expect(sent(everyonePresent, tap([], {}, AWA, 'present'))).toEqual([]);
  });

  test('the mark of a walk-in who has lost their seat is still sent', () => {
    const edits = tap([], tap([], {}, AWA, 'present'), BABA, 'present');
    expect(recordsOffRoll(markRows(ROLL.slice(1), [], edits), edits)).toEqual([
      { studentId: AWA, status: 'present', marked: true, updatedAt: null },
    ]);
  });

  test.each([
    ['had a mark', [stored(AWA, 'present')]],
    ['had no record', []],
  ])('a row that %s never takes its version from a pull that the user has not seen', (_, seen) => {
    const pulled = [stored(AWA, 'absent', { updatedAt: LATER })];
    const [record] = sent(pulled, tap(pulled, tap(seen, {}, AWA, 'absent'), AWA, 'excused'));
    expect(markConflicts(record, pulled[0])).toBe(true);
  });
});

test('All present fills the blanks and keeps the marks already made, saved or not', () => {
  const marks = [stored(AWA, 'excused'), stored(COUMBA, 'absent', { marked: false })];
  const edits = tap(marks, {}, BABA, 'absent');
  const rows = markRows(ROLL, marks, withRestPresent(edits, markRows(ROLL, marks, edits)));
  expect(rows.map((row) => row.status)).toEqual(['excused', 'absent', 'present', 'present']);
  expect(countMarks(rows)).toEqual({ present: 2, absent: 1, excused: 1 });
});

describe('after a save', () => {
  const edits = tap([], tap([], {}, AWA, 'present'), BABA, 'present');

  test('only the marks tapped while it was on its way stay unsaved', () => {
    const since = tap([], tap([], edits, BABA, 'absent'), COUMBA, 'excused');
    expect(Object.keys(withoutSaved(since, edits))).toEqual([BABA, COUMBA]);
  });

  test('a conflict stays beside the other mark, and no longer conflicts once seen', () => {
    const current = stored(AWA, 'excused');
    const left = withoutSaved(edits, edits, [{ studentId: AWA, code: 'updated_elsewhere', current }]);
    expect(left).toEqual({
      [AWA]: { status: 'present', theirs: 'excused', updatedAt: EARLIER, seen: { status: 'excused' } },
    });
    expect(markConflicts(sent([current], left)[0], current)).toBe(false);
  });
});

describe('the dates on offer', () => {
  const course = { startDate: '2026-12-30', endDate: '2027-01-09' };

  test('a roll call opens at today, or at the last day of a finished course', () => {
    expect(latestSessionDate(course, '2027-01-05')).toBe('2027-01-05');
    expect(latestSessionDate(course, '2027-03-01')).toBe('2027-01-09');
  });

  test('none lies before the course or in the future', () => {
    expect(recentSessionDates(course, '2027-01-01', 7)).toEqual(['2027-01-01', '2026-12-31', '2026-12-30']);
    expect(recentSessionDates(course, '2026-12-29', 7)).toEqual([]);
  });
});
