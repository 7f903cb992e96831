import { byKey, findRows } from '../queries/rows.js';
import { validate } from '../rules/fields.js';
import { Refusal, requireVersion } from '../rules/refusal.js';
import { changedScores, headCountSchema, scoresConflict, scoreSheetSchema } from '../rules/results.js';
import { requireOpenCourse } from './checks.js';
import { savedCourse } from './courses.js';

const readRoll = async (db, courseId) => byKey(await findRows(db, 'enrollments', { courseId }), 'studentId');

// The rows name no scores: a refusal is stored under its key, where deleting a student could not erase them.
const refuseRows = (code, rows) => {
  if (rows.length > 0) throw new Refusal(409, code, { rows: rows.map(({ studentId }) => ({ studentId, code })) });
};

/** Saves a course's test scores, all or none. */
export const saveScores = {
  method: 'put',
  path: '/courses/:courseId/scores',
  status: 200,
  access: 'edit',
  schema: scoreSheetSchema,

  async check({ db }, { courseId, ...input }) {
    await requireOpenCourse(db, courseId);
    const { records } = validate(scoreSheetSchema, input);
    const roll = await readRoll(db, courseId);
    const strangers = records.filter((row) => !roll.has(row.studentId));
    refuseRows('not_enrolled', strangers);
    const stale = records.filter((row) => scoresConflict(row, roll.get(row.studentId)));
    refuseRows('updated_elsewhere', stale);
    return { courseId, records };
  },

  async apply(tx, { courseId, records }) {
    const roll = await readRoll(tx.db, courseId);
    for (const row of records.filter(({ studentId }) => roll.has(studentId))) {
      const stored = roll.get(row.studentId);
      const scores = changedScores(row, stored).map((field) => [field, row[field]]);
      if (scores.length > 0) await tx.update('enrollments', stored, Object.fromEntries(scores));
    }
  },

  answer: ({ changes }) => ({ changed: changes.length }),
};

export const saveHeadCount = {
  method: 'put',
  path: '/courses/:id/head-count',
  status: 200,
  access: 'edit',
  schema: headCountSchema,

  async check(tx, { id, updatedAt, ...input }) {
    const stored = await requireOpenCourse(tx.db, id);
    if (stored.kind !== 'awareness') throw new Refusal(409, 'not_awareness');
    requireVersion(await savedCourse(tx, { id }), updatedAt);
    return { ...validate(headCountSchema, { ...stored, ...input }), id, updatedAt };
  },

  apply: (tx, { id, headCountFemale, headCountMale }) =>
    tx.updateIfThere('courses', { id }, { headCountFemale, headCountMale }),
  answer: savedCourse,
};
