import { getCourse } from '../../common/queries/courses.js';
import { byKey, findRows } from '../../common/queries/rows.js';
import { validate } from '../../common/rules/fields.js';
import { Refusal, requireVersion } from '../../common/rules/refusal.js';
import { changedScores, headCountSchema, scoresConflict, scoreSheetSchema } from '../../common/rules/results.js';
import { requireOpenCourse } from '../../common/writes/checks.js';

// The rows name no scores: a refusal is stored under its key, where deleting a student could not erase them.
const refuseRows = (code, rows) => {
  if (rows.length > 0) throw new Refusal(409, code, { rows: rows.map(({ studentId }) => ({ studentId, code })) });
};

/** Saves a sheet of test scores, all or none. */
export const saveScores = async (tx, courseId, input) => {
  await requireOpenCourse(tx.db, courseId);
  const { records } = validate(scoreSheetSchema, input);
  const roll = byKey(await findRows(tx.db, 'enrollments', { courseId }), 'studentId');
  const strangers = records.filter((row) => !roll.has(row.studentId));
  refuseRows('not_enrolled', strangers);
  const stale = records.filter((row) => scoresConflict(row, roll.get(row.studentId)));
  refuseRows('updated_elsewhere', stale);

  for (const row of records) {
    const stored = roll.get(row.studentId);
    const scores = changedScores(row, stored).map((field) => [field, row[field]]);
    if (scores.length > 0) await tx.update('enrollments', stored, Object.fromEntries(scores));
  }
  return { changed: tx.changes.length };
};

export const saveHeadCount = async (tx, id, input) => {
  const stored = await requireOpenCourse(tx.db, id);
  if (stored.kind !== 'awareness') throw new Refusal(409, 'not_awareness');
  requireVersion(await getCourse(tx.db, { id }, tx.now), input.updatedAt);
  await tx.update('courses', stored, validate(headCountSchema, { ...stored, ...input }));
  return getCourse(tx.db, { id }, tx.now);
};
