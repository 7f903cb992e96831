import { previewMerge } from '../../common/queries/mergePlan.js';
import { readAtLength } from '../config/database.js';
import { dismissPair, listLikelyPairs } from '../services/duplicates/likelyPairs.js';
import { paramsOf, reading, writing } from './answers.js';

export const pairs = async (req, res) =>
  res.json(await readAtLength(req.site, (db) => listLikelyPairs(db, paramsOf(req))));
export const compare = reading(previewMerge);
export const dismiss = writing(204, (tx, { params }) => dismissPair(tx, params));
