import { getEvaluation, presentEvaluation } from '../queries/evaluations.js';
import { findRow } from '../queries/rows.js';
import { validate } from '../rules/fields.js';
import { found, Refusal } from '../rules/refusal.js';
import { evaluationSchema } from '../rules/teachers.js';
import { requireOpenCourse } from './checks.js';
import { pick, readsAs, requireUnchanged } from './edits.js';

const FIELDS = ['score', 'comment'];

export const saveEvaluation = {
  method: 'put',
  path: '/courses/:courseId/evaluations/:teacherId',
  status: 200,
  access: 'edit',
  queued: { does: 'edit', table: 'evaluations', fields: FIELDS },
  schema: evaluationSchema,

  async check({ db }, { courseId, teacherId, seen, ...input }) {
    await requireOpenCourse(db, courseId);
    const stored = await findRow(db, 'evaluations', { courseId, teacherId });
    const unchanged = seen && pick(stored ?? seen, FIELDS);
    const { score, comment, updatedAt } = validate(evaluationSchema, { ...unchanged, ...input });
    if (!(await findRow(db, 'courseStaff', { courseId, teacherId }))) throw new Refusal(409, 'not_on_staff');
    if (updatedAt !== (stored?.updatedAt ?? null) && !readsAs(stored, seen, FIELDS)) {
      throw new Refusal(409, 'updated_elsewhere', { current: stored ? presentEvaluation(stored) : null });
    }
    return { courseId, teacherId, score, comment };
  },

  async apply(tx, { courseId, teacherId, ...values }) {
    const key = { courseId, teacherId };
    if (!(await findRow(tx.db, 'courseStaff', key))) return;
    const stored = await findRow(tx.db, 'evaluations', key);
    const { score, comment } = { ...stored, ...values };
    const fields = { score, comment: comment ?? '' };
    if (stored) await tx.update('evaluations', stored, fields);
    else if (score)
      await tx.insert('evaluations', [{ ...key, ...fields, id: tx.newId(), createdBy: tx.userId, updatedAt: tx.now }]);
  },

  answer: ({ db }, { courseId, teacherId }) => getEvaluation(db, { id: courseId, teacherId }),
};

export const deleteEvaluation = {
  method: 'delete',
  path: '/courses/:courseId/evaluations/:teacherId',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'evaluations',
    doneCode: 'not_found',
    undoneBy: 'saveEvaluation',
    clean: (_tx, { seen }) => ({ ...pick(seen, ['courseId', 'teacherId', 'updatedAt']), seen: pick(seen, FIELDS) }),
  },

  async check({ db }, { courseId, teacherId, ...edit }) {
    await requireOpenCourse(db, courseId);
    const stored = found(await findRow(db, 'evaluations', { courseId, teacherId }));
    if (edit.updatedAt) requireUnchanged(presentEvaluation(stored), edit, FIELDS);
    return { courseId, teacherId };
  },

  apply: (tx, { courseId, teacherId }) => tx.remove('evaluations', { courseId, teacherId }),
};
