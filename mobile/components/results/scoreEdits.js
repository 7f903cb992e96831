import { SCORE_FIELDS, testScore } from '../../../common/rules/results.js';

// Edits are kept by student id, in the shape that the server takes: each score typed, and the one `seen` before it.

const scoreRule = testScore();

export const withScore = (edits, student, field, typed) => {
  const edit = edits[student.studentId];
  return {
    ...edits,
    [student.studentId]: { ...edit, [field]: typed, seen: { [field]: student[field], ...edit?.seen } },
  };
};

/** Marks the edits of the `stale` students, whose newer scores are then on screen and may be replaced. */
export const withNewerScores = (edits, stale) => ({
  ...edits,
  ...Object.fromEntries(
    stale.map(({ studentId, scoreBefore, scoreAfter }) => [
      studentId,
      { ...edits[studentId], seen: { scoreBefore, scoreAfter }, isContested: true },
    ]),
  ),
});

export const faultyFields = (edit) => (edit ? SCORE_FIELDS.filter((field) => !scoreRule.isValidSync(edit[field])) : []);

/** The rows to send. Someone who has left the roll since is left out. */
export const recordsOf = (edits, roll) =>
  roll.filter(({ studentId }) => edits[studentId]).map(({ studentId }) => ({ studentId, ...edits[studentId] }));
