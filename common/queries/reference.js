import { presenterOf } from '../records/columns.js';
import { REFERENCE_LISTS } from '../records/reference.js';
import { REFERENCE_TABLES } from '../rules/reference.js';
import { found } from '../rules/refusal.js';
import { givenFilters, hasWords, inRegion, keptItemId, whereAll } from './conditions.js';
import { pageOf } from './rows.js';

const columnsOf = (table) => ['id', ...Object.keys(REFERENCE_LISTS[table].fields), 'updatedAt'];

const inOrder = async (query, table) => {
  const { order = 'uniqueKey' } = REFERENCE_LISTS[table];
  const rows = await query.select(columnsOf(table)).orderBy(order).orderBy('id').execute();
  return rows.map(presenterOf(REFERENCE_LISTS[table]));
};

const FILTERS = {
  regions: async (db, { level, parentId, regionId }) => [
    ...givenFilters({ level, parentId }),
    regionId && (await inRegion(db, 'regions', regionId)),
  ],
  cooperatives: async (db, { regionId }) => [regionId && (await inRegion(db, 'cooperatives', regionId))],
  specialties: () => [],
  projects: () => [],
  items: () => [],
  questions: (_db, { about }) => givenFilters({ about }),
  subjects: (_db, { specialtyId }) => givenFilters({ specialtyId }),
};

export const listItemsOf = (table) => async (db, params) => {
  const conditions = [...(await FILTERS[table](db, params)), params.search && hasWords('nameKey', params.search)];
  return pageOf(whereAll(db.selectFrom(table), conditions), params, (page) => inOrder(page, table));
};

export const getItemOf =
  (table) =>
  async (db, { id }) =>
    found((await inOrder(db.selectFrom(table).where('id', '=', keptItemId(id)), table))[0]);

/** All the lists, whole. Records carry only ids; `indexReference` turns these into names and paths. */
export const getReference = async (db) => {
  const lists = { merged: await db.selectFrom('listMerges').select(['id', 'intoId']).orderBy('id').execute() };
  for (const table of REFERENCE_TABLES) lists[table] = await inOrder(db.selectFrom(table), table);
  return lists;
};
