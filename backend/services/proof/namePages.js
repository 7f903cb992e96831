import { LRUCache } from 'lru-cache';
import { todayOf } from '../../../common/queries/settings.js';
import { validate } from '../../../common/rules/fields.js';
import { figureSchema } from '../../../common/rules/periodReport.js';
import { readSnapshot } from '../../config/database.js';
import { readToCount } from '../readers/pool.js';
import { readServerState } from '../sync/serverState.js';
import { pageOfNames, readPackedNames } from './figureNames.js';

// Two lists of 100,000 people.
const lists = new LRUCache({
  max: 100,
  maxSize: 25_000_000,
  sizeCalculation: ({ packed }) => packed.text.length + 1,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
});

const versionOf = async (db, now) => JSON.stringify([await readServerState(db), await todayOf(db, now)]);

export const countFigureNames = async (db, params, context) => {
  const packed = await readPackedNames(db, params, context);
  return { packed, version: await versionOf(db, context.now), answer: await pageOfNames(db, packed, params) };
};

/** One page of the names behind a figure. Counting takes seconds, so later pages reuse the count until anything is saved. */
export const listFigureNames = async (site, query, hasLeft) => {
  const params = validate(figureSchema, query);
  const { page, pageSize, ...which } = params;
  const key = JSON.stringify([site.seenBy, which]);
  const known = page > 1 && lists.get(key);
  const reuse = async (db) =>
    known.version === (await versionOf(db, Date.now())) && pageOfNames(db, known.packed, params);
  const reused = known && (await readSnapshot(site, reuse));
  if (reused) return reused;

  const { answer, ...list } = await readToCount(site, countFigureNames, params, hasLeft);
  lists.set(key, list);
  return answer;
};
