import { getEvaluation, presentEvaluation } from '../queries/evaluations.js';
import { findRow } from '../queries/rows.js';
import { validate } from '../rules/fields.js';
import { found, Refusal } from '../rules/refusal.js';
import { evaluationSchema } from '../rules/teachers.js';
import { requireOpenCourse } from './checks.js';

export const saveEvaluation = {
  method: 'put',
  path: '/courses/:courseId/evaluations/:teacherId',
  status: 200,
  access: 'edit',
  queued: true,
  schema: evaluationSchema,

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

  answer: ({ db }, { courseId, teacherId }) => getEvaluation(db, { id: courseId, teacherId }),
};

export const deleteEvaluation = {
  method: 'delete',
  path: '/courses/:courseId/evaluations/:teacherId',
  status: 204,
  access: 'edit',

  async check({ db }, { courseId, teacherId }) {
    await requireOpenCourse(db, courseId);
    found(await findRow(db, 'evaluations', { courseId, teacherId }));
    return { courseId, teacherId };
  },

  apply: (tx, { courseId, teacherId }) => tx.remove('evaluations', { courseId, teacherId }),
};
