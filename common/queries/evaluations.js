import { found } from '../rules/refusal.js';
import { findRow } from './rows.js';

export const presentEvaluation = ({ stamp, ...evaluation }) => evaluation;

export const getEvaluation = async (db, { id, teacherId }) =>
  presentEvaluation(found(await findRow(db, 'evaluations', { courseId: id, teacherId })));

export const listEvaluations = async (db, { id }) => {
  found(await findRow(db, 'courses', { id }));
  const rows = await db.selectFrom('evaluations').selectAll().where('courseId', '=', id).orderBy('teacherId').execute();
  const items = rows.map(presentEvaluation);
  return { items, total: items.length };
};
