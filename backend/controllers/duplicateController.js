import { comparePair, dismissPair, flagPair, listPairs, undoDismissal } from '../services/duplicates/pairList.js';
import { paramsOf, reading, writing } from './answers.js';

export const pairs = async (req, res) => res.json(await listPairs(req.site, paramsOf(req)));
export const compare = reading(comparePair);
export const flag = writing(204, (tx, { params }) => flagPair(tx, params));
export const dismiss = writing(204, (tx, { params }) => dismissPair(tx, params));
export const undismiss = writing(204, (tx, { params }) => undoDismissal(tx, params));
