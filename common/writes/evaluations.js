import { presentEvaluation } from '../queries/evaluations.js';
import { findRow } from '../queries/rows.js';
import { validate } from '../rules/fields.js';
import { Refusal } from '../rules/refusal.js';
import { evaluationSchema } from '../rules/teachers.js';
import { requireOpenCourse } from './checks.js';

export const saveEvaluation = {
  request: ({ courseId, teacherId, ...evaluation }) => ({
    method: 'put',
    url: `/courses/${courseId}/evaluations/${teacherId}`,
    data: evaluation,
  }),

  async check({ db }, { courseId, teacherId, ...input }) {
    await requireOpenCourse(db, courseId);
    const { score, comment, updatedAt } = validate(evaluationSchema, input);
    if (!(await findRow(db, 'courseStaff', { courseId, teacherId }))) throw new Refusal(409, 'not_on_staff');
    const stored = await findRow(db, 'evaluations', { courseId, teacherId });
    if (updatedAt !== (stored?.updatedAt ?? null)) {
      throw new Refusal(409, 'updated_elsewhere', { current: stored ? presentEvaluation(stored) : null });
    }
    return { courseId, teacherId, score, comment: comment ?? '', updatedAt };
  },

  async apply(tx, { courseId, teacherId, score, comment }) {
    const key = { courseId, teacherId };
    if (!(await findRow(tx.db, 'courseStaff', key))) return;
    const stored = await findRow(tx.db, 'evaluations', key);
    if (stored) await tx.update('evaluations', stored, { score, comment });
    else
      await tx.insert('evaluations', [
        { ...key, id: tx.newId(), score, comment, createdBy: tx.userId, updatedAt: tx.now },
      ]);
  },
};
