import { saveHeadCount, saveScores } from '../services/resultsService.js';
import { writing } from './answers.js';

export const scores = writing(200, (tx, { params, body }) => saveScores(tx, params.id, body));
export const headCount = writing(200, (tx, { params, body }) => saveHeadCount(tx, params.id, body));
