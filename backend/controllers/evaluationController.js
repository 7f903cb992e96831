import { getEvaluation, listEvaluations } from '../../common/queries/evaluations.js';
import { deleteEvaluation, evaluate } from '../services/evaluationService.js';
import { reading, writing } from './answers.js';

export const list = reading(listEvaluations);
export const show = reading(getEvaluation);
export const save = writing(200, (tx, { params, body }) => evaluate(tx, params.id, params.teacherId, body));
export const remove = writing(204, (tx, { params }) => deleteEvaluation(tx, params.id, params.teacherId));
