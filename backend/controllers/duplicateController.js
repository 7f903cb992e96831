import { readAtLength } from '../config/database.js';
import { dismissPair, listLikelyPairs } from '../services/duplicates/likelyPairs.js';
import { previewMerge } from '../services/duplicates/mergePlan.js';
import { mergeStudents } from '../services/duplicates/mergeStudents.js';
import { paramsOf, reading, writing } from './answers.js';

export const pairs = async (req, res) =>
  res.json(await readAtLength(req.site, (db) => listLikelyPairs(db, paramsOf(req))));
export const compare = reading(previewMerge);
export const dismiss = writing(204, (tx, { params }) => dismissPair(tx, params));
export const merge = writing(200, (tx, { params, body }) => mergeStudents(tx, params, body));
