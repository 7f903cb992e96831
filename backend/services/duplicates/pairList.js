import { PERSON_COLUMNS } from '../../../common/queries/duplicates.js';
import { matching } from '../../../common/queries/conditions.js';
import { previewMerge, requireTwoStudents } from '../../../common/queries/mergePlan.js';
import { byKey, countRows, findRow, findRows, pageOfList } from '../../../common/queries/rows.js';
import { describeForLog } from '../../config/logger.js';
import { readAtLength, readBriefly } from '../readers/pool.js';
import { rowsAmong } from '../storage/batches.js';
import { findLikelyPairs, pairId } from './likelyPairs.js';

const QUICK_SEARCH_STUDENTS = 2000;
// A search takes longer with each student, so it rests longer: a minute for 10,000.
const REST_MS_PER_STUDENT = 6;

const latestSearches = new WeakMap();
const finishedSearches = new WeakMap();

const versionOfStudents = async ({ reader }) => {
  const students = reader.selectFrom('students');
  const { stamp } = await students.select(({ fn }) => fn.max('stamp').as('stamp')).executeTakeFirst();
  return `${stamp} ${await countRows(reader, 'students', {})}`;
};

/** The search takes seconds, so its result serves each page, and each reader, until a student changes. */
const likelyPairsOf = async (site) => {
  const version = await versionOfStudents(site);
  if (latestSearches.get(site)?.version !== version) {
    const ids = readAtLength(site, findLikelyPairs);
    ids.catch(() => latestSearches.delete(site));
    latestSearches.set(site, { version, ids });
  }
  const ids = await latestSearches.get(site).ids;
  finishedSearches.set(site, { ids, version, at: performance.now() });
  return ids;
};

/** The pairs as last found, with no wait for a long search. */
const recentPairsOf = async (site) => {
  const size = await countRows(site.reader, 'students', {});
  if (size <= QUICK_SEARCH_STUDENTS) return { ids: await likelyPairsOf(site) };
  const { ids = [], version, at = -Infinity } = finishedSearches.get(site) ?? {};
  const isSearching =
    performance.now() - at > size * REST_MS_PER_STUDENT && version !== (await versionOfStudents(site));
  if (isSearching)
    likelyPairsOf(site).catch((error) => site.log.error('duplicates not searched', describeForLog(error)));
  return { ids, isSearching };
};

/** The pairs of `table` that are still two students, each with its `storedId`. A merge since has changed its `id`. */
const standingPairs = async (db, table) => {
  const stored = (await findRows(db, table, {})).sort((first, second) => second.stamp - first.stamp);
  const named = stored.flatMap(({ id }) => id.split('/'));
  const merges = byKey(await rowsAmong(db, 'merges', 'id', named, ['id', 'studentId']), 'id');
  const survivorOf = (id) => merges.get(id)?.studentId ?? id;
  const students = byKey(await rowsAmong(db, 'students', 'id', named.map(survivorOf)), 'id');
  return stored.flatMap(({ id: storedId }) => {
    const ids = new Set(
      storedId
        .split('/')
        .map(survivorOf)
        .filter((id) => students.has(id)),
    );
    return ids.size === 2 ? [{ id: pairId(...ids), storedId }] : [];
  });
};

const idsIn = async (db, table) => new Set((await standingPairs(db, table)).map(({ id }) => id));

const readDecisions = async (db, likely) => {
  const [flagged, dismissed] = [await idsIn(db, 'flaggedPairs'), await idsIn(db, 'dismissedPairs')];
  return { flagged, dismissed, open: [...flagged, ...likely.filter((id) => !dismissed.has(id) && !flagged.has(id))] };
};

export const countOpenPairs = async (db, { likely }) => {
  const pairs = (await readDecisions(db, likely)).open.map((id) => id.split('/'));
  const students = byKey(await rowsAmong(db, 'students', 'id', pairs.flat()), 'id');
  return pairs.filter((pair) => pair.every((id) => students.has(id))).length;
};

/** How many pairs wait for a decision. Those merged or dismissed since the search are left out. */
export const countPairs = async (site) => {
  const { ids, isSearching } = await recentPairsOf(site);
  return { count: await readBriefly(site, countOpenPairs, { likely: ids }), isSearching };
};

export const pageOfPairs = async (db, { likely, ...params }) => {
  const { flagged, dismissed, open } = await readDecisions(db, likely);
  const { items: ids, total } = pageOfList(params.dismissed ? [...dismissed] : open, params);

  const named = matching({ id: ids.flatMap((id) => id.split('/')) });
  const students = byKey(await db.selectFrom('students').select(PERSON_COLUMNS).where(named).execute(), 'id');
  const items = ids.map((id) => {
    const [first, second] = id.split('/').map((studentId) => students.get(studentId));
    return { id, first, second, flagged: flagged.has(id) };
  });
  return { items: items.filter(({ first, second }) => first && second), total };
};

/** The pairs for an administrator to decide, flagged ones first, or else those `dismissed` as different people. */
export const listPairs = async (site, params) =>
  readBriefly(site, pageOfPairs, { ...params, likely: params.dismissed ? [] : await likelyPairsOf(site) });

export const comparePair = async (db, ids) => {
  const preview = await previewMerge(db, ids);
  const id = pairId(preview.kept.id, preview.other.id);
  const isIn = async (table) => (await idsIn(db, table)).has(id);
  return { ...preview, flagged: await isIn('flaggedPairs'), dismissed: await isIn('dismissedPairs') };
};

const requirePair = async (db, ids) => pairId(...(await requireTwoStudents(db, ids)).map(({ id }) => id));

const putIn = async (tx, table, id) => {
  if (!(await findRow(tx.db, table, { id }))) await tx.insert(table, [{ id }]);
};

const takeOutOf = async (tx, table, id) => {
  const pairs = (await standingPairs(tx.db, table)).filter((pair) => pair.id === id);
  await tx.remove(table, { id: pairs.map(({ storedId }) => storedId) });
};

/** Puts a pair before the administrators, even one that they have dismissed. */
export const flagPair = async (tx, ids) => putIn(tx, 'flaggedPairs', await requirePair(tx.db, ids));

export const dismissPair = async (tx, ids) => {
  const id = await requirePair(tx.db, ids);
  await takeOutOf(tx, 'flaggedPairs', id);
  await putIn(tx, 'dismissedPairs', id);
};

export const undoDismissal = async (tx, ids) => takeOutOf(tx, 'dismissedPairs', await requirePair(tx.db, ids));
