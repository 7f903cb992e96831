import { sql } from 'kysely';
import { SORT_KEYS } from '../records/reference.js';
import { PAGE_SIZE } from '../rules/filters.js';
import { matching } from './conditions.js';

export const findRows = (db, table, match) => db.selectFrom(table).selectAll().where(matching(match)).execute();

export const findRow = async (db, table, match) => (await findRows(db, table, match))[0];

export const byKey = (rows, key) => new Map(rows.map((row) => [row[key], row]));

export const counting = (query) => query.clearOrderBy().select(sql`count(*)`.as('count'));

export const countOf = async (query) => (await counting(query).executeTakeFirst()).count;

export const countRows = (db, table, match) => countOf(db.selectFrom(table).where(matching(match)));

export const hasRows = async (db, table, match) =>
  Boolean(
    await db
      .selectFrom(table)
      .select(sql`1`.as('one'))
      .where(matching(match))
      .limit(sql.lit(1))
      .executeTakeFirst(),
  );

/**
 * Orders by the entry of `sorts` that was asked for, if there is one. An entry may be a function of the `params`.
 * Callers add their usual order after it.
 */
export const sorted = (query, sorts, params) => {
  if (!Object.keys(sorts).includes(params.sort)) return query;
  const sort = sorts[params.sort];
  return query.orderBy(typeof sort === 'function' ? sort(params) : sort, params.order === 'desc' ? 'desc' : 'asc');
};

/** Sorts by the name that the language `lang` shows for the reference item that `column` points at. */
export const byNameOf =
  (table, column) =>
  ({ lang }) =>
    sql`(select coalesce(${sql.ref(SORT_KEYS.get(lang) ?? 'nameKey')}, nameKey) from ${sql.table(table)} where id = ${sql.ref(column)})`;

export const boundsOf = (params) => {
  const pageSize = params.pageSize ?? PAGE_SIZE;
  return { pageSize, offset: ((params.page ?? 1) - 1) * pageSize };
};

/** One page of a list that is already in memory. */
export const pageOfList = (items, params) => {
  const { pageSize, offset } = boundsOf(params);
  return { items: items.slice(offset, offset + pageSize), total: items.length };
};

/**
 * One page of `query`, which has its filters but no columns yet. `readItems` gets it with the page's bounds.
 * A short page tells the total, and so may a `total` column. Either spares a second statement.
 */
export const pageOf = async (query, params, readItems) => {
  const { pageSize, offset } = boundsOf(params);
  // SQLite plans a statement anew each time that its limit is a parameter.
  const items = await readItems(query.limit(sql.lit(Number(pageSize))).offset(offset));
  const isLastPage = items.length < pageSize && (items.length > 0 || offset === 0);
  return { items, total: isLastPage ? offset + items.length : (items[0]?.total ?? (await countOf(query))) };
};
