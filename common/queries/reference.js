import { REFERENCE_TABLES, referenceSchemas } from '../rules/reference.js';
import { found } from '../rules/refusal.js';
import { givenFilters, hasWords, inRegion, whereAll } from './conditions.js';
import { pageOf } from './rows.js';

const columnsOf = (table) => ['id', ...Object.keys(referenceSchemas[table].fields), 'updatedAt'];

const byName = (query, table) => query.select(columnsOf(table)).orderBy('uniqueKey').orderBy('id').execute();

const FILTERS = {
  regions: async (db, { level, parentId, regionId }) => [
    ...givenFilters({ level, parentId }),
    regionId && (await inRegion(db, 'regions', regionId)),
  ],
  cooperatives: async (db, { regionId }) => [regionId && (await inRegion(db, 'cooperatives', regionId))],
  specialties: () => [],
  subjects: (_db, { specialtyId }) => givenFilters({ specialtyId }),
};

export const listItemsOf = (table) => async (db, params) => {
  const conditions = [...(await FILTERS[table](db, params)), params.search && hasWords('nameKey', params.search)];
  return pageOf(whereAll(db.selectFrom(table), conditions), params, (page) => byName(page, table));
};

export const getItemOf =
  (table) =>
  async (db, { id }) =>
    found(await db.selectFrom(table).select(columnsOf(table)).where('id', '=', id).executeTakeFirst());

/** All four lists whole. Records carry only ids; `indexReference` turns these into names and paths. */
export const getReference = async (db) => {
  const lists = {};
  for (const table of REFERENCE_TABLES) lists[table] = await byName(db.selectFrom(table), table);
  return lists;
};
