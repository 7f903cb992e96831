import { byKey, findRows } from '../queries/rows.js';
import { survivorsOf } from '../queries/students.js';
import { validate } from '../rules/fields.js';
import { Refusal } from '../rules/refusal.js';
import { changedScores, headCountSchema, SCORE_FIELDS, scoresConflict, scoreListSchema } from '../rules/results.js';
import { requireOpenCourse } from './checks.js';
import { savedCourse } from './courses.js';
import { pick, requireUnchanged } from './edits.js';
import { ENROLL_AGAIN } from './enrollments.js';

const HEAD_COUNTS = Object.keys(headCountSchema.fields);

/** Gives a function from a row of scores to its student's enrollment, or undefined. */
const enrollmentFinder = async (db, courseId, records) => {
  const studentIds = records.map((row) => row.studentId);
  const survivorOf = await survivorsOf(db, studentIds);
  const roll = byKey(await findRows(db, 'enrollments', { courseId }), 'studentId');
  return (row) => roll.get(survivorOf(row.studentId));
};

/** Saves a course's test scores, all or none. */
export const saveScores = {
  method: 'put',
  path: '/courses/:courseId/scores',
  status: 200,
  access: 'edit',
  queued: { does: 'edit', table: 'enrollments', rows: 'records', fields: SCORE_FIELDS, remedies: ENROLL_AGAIN },
  schema: scoreListSchema,

  async check({ db }, { courseId, ...input }, known) {
    await requireOpenCourse(db, courseId);
    const { records } = validate(scoreListSchema, input);
    const enrollmentOf = await enrollmentFinder(db, courseId, records);
    const rows = records.flatMap((row) => {
      const [{ studentId }, stored] = [row, enrollmentOf(row)];
      if (!stored) return { studentId, code: 'not_enrolled' };
      if (!scoresConflict(row, stored)) return [];
      // The server names no scores: it stores a refusal under its key, where deleting a student could not erase them.
      return { studentId, code: 'updated_elsewhere', ...(known.isCopy && { current: pick(stored, SCORE_FIELDS) }) };
    });
    if (rows.length > 0) throw new Refusal(409, rows[0].code, { rows });
    return { courseId, records };
  },

  async apply(tx, { courseId, records }) {
    const enrollmentOf = await enrollmentFinder(tx.db, courseId, records);
    for (const row of records.filter(enrollmentOf)) {
      const changed = changedScores(row, enrollmentOf(row));
      if (changed.length > 0) await tx.update('enrollments', enrollmentOf(row), pick(row, changed));
    }
  },

  answer: ({ changes }) => ({ changed: changes.length }),
};

export const saveHeadCount = {
  method: 'put',
  path: '/courses/:id/head-count',
  status: 200,
  access: 'edit',
  queued: { does: 'edit', table: 'courses', fields: HEAD_COUNTS },
  schema: headCountSchema,

  async check(tx, { id, ...input }) {
    const stored = await requireOpenCourse(tx.db, id);
    if (stored.kind !== 'awareness') throw new Refusal(409, 'not_awareness');
    requireUnchanged(await savedCourse(tx, { id }), input, HEAD_COUNTS);
    return { ...validate(headCountSchema, { ...stored, ...input }), id };
  },

  apply: (tx, { id, ...counts }) => tx.updateIfThere('courses', { id }, pick(counts, HEAD_COUNTS)),
  answer: savedCourse,
};
