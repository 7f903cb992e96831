import { getEvaluation } from '../../common/queries/evaluations.js';
import { found } from '../../common/rules/refusal.js';
import { requireOpenCourse } from '../../common/writes/checks.js';
import { saveEvaluation } from '../../common/writes/evaluations.js';
import { checkAndApply } from '../../common/writes/index.js';

export const evaluate = async (tx, courseId, teacherId, input) => {
  await checkAndApply(tx, saveEvaluation, { ...input, courseId, teacherId });
  return getEvaluation(tx.db, { id: courseId, teacherId });
};

export const deleteEvaluation = async (tx, courseId, teacherId) => {
  await requireOpenCourse(tx.db, courseId);
  found((await tx.remove('evaluations', { courseId, teacherId }))[0]);
};
