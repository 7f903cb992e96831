import { object } from 'yup';
import { studentRows } from './courses.js';
import { decimal, reference, wholeNumber } from './fields.js';

export const SCORE_FIELDS = ['scoreBefore', 'scoreAfter'];

export const countScores = (enrollments) =>
  enrollments.flatMap((enrollment) => SCORE_FIELDS.filter((field) => enrollment[field] != null)).length;

export const testScore = () =>
  decimal()
    .typeError('test_score_range')
    .test({
      name: 'range',
      message: 'test_score_range',
      skipAbsent: true,
      test: (score) => score >= 0 && score <= 100 && Number(score.toFixed(2)) === score,
    });

/** A score that is left out stays as it is, and null clears it. `seen` holds the scores that the sender last read. */
const scoreRowSchema = object({
  studentId: reference().required(),
  scoreBefore: testScore().default(undefined),
  scoreAfter: testScore().default(undefined),
  seen: object({ scoreBefore: decimal(), scoreAfter: decimal() }),
});

export const scoreListSchema = object({ records: studentRows(scoreRowSchema) });

/** The fields in which saving `row` would change the stored enrollment. */
export const changedScores = (row, stored) =>
  SCORE_FIELDS.filter((field) => row[field] !== undefined && row[field] !== stored[field]);

/** True when saving `row` would overwrite a score that its author has not seen. */
export const scoresConflict = (row, stored) =>
  changedScores(row, stored).some((field) => row.seen[field] !== stored[field]);

const headCount = () => wholeNumber(0, 100_000, 'head_count_range');

export const headCountSchema = object({ headCountFemale: headCount(), headCountMale: headCount() });
