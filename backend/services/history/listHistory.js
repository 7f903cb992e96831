import { sql } from 'kysely';
import { object } from 'yup';
import { givenFilters, matching, whereAll } from '../../../common/queries/conditions.js';
import { byKey, findRow, findRows, pageOf } from '../../../common/queries/rows.js';
import { reference, text, validate, wholeNumber } from '../../../common/rules/fields.js';
import { filterSchema } from '../../../common/rules/filters.js';
import { found } from '../../../common/rules/refusal.js';
import { scopeOf } from '../../../common/scope/within.js';
import { presentEntries, readDeleted } from './presentEntries.js';
import { selectFullEntries } from './shortEntries.js';

// A date alone, or an instant, in UTC.
const moment = () => text().matches(/^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/, 'date_invalid');

const historyFilterSchema = filterSchema.pick(['page', 'pageSize', 'studentId', 'courseId']).concat(
  object({
    userId: reference(),
    action: text(),
    entity: text(),
    from: moment(),
    before: moment(),
    batch: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  }),
);

const inBatchOf = async (db, id) => {
  const { stamp, action, entity, courseId } = found(await findRow(db, 'history', { id }));
  const later = db.selectFrom('history').select('id').where('id', '>', id).where('stamp', '!=', stamp);
  const next = await later.orderBy('id').limit(1).executeTakeFirst();
  return [sql`id >= ${id}`, next && sql`id < ${next.id}`, matching({ stamp, action, entity, courseId })];
};

/** A course's entries about someone who has since left the user's sight keep only who did what and when. */
const withoutOutsiders = async (db, rows) => {
  if (!scopeOf(db)) return rows;
  const seen = byKey(await findRows(db, 'students', { id: rows.flatMap(({ studentId }) => studentId ?? []) }), 'id');
  const blank = { studentId: null, rowKey: null, oldValues: null, newValues: null };
  return rows.map((row) => (!row.studentId || seen.has(row.studentId) ? row : { ...row, ...blank }));
};

/**
 * Entries, newest first. A batch shows as one entry with its `batchSize`; `batch`, that entry's id, lists its rows.
 * `changesOnly` leaves out sign-ins, lookups and downloads, which are for administrators.
 */
export const listHistory = async (db, { changesOnly, ...query }) => {
  const { page, pageSize, from, before, batch, ...filters } = validate(historyFilterSchema, query);
  const rowByRow = Boolean(batch || filters.studentId);
  const entries = whereAll(rowByRow ? selectFullEntries(db) : db.selectFrom('history'), [
    ...givenFilters(filters),
    ...(batch ? await inBatchOf(db, batch) : []),
    !rowByRow && sql`batchSize > 0`,
    changesOnly && ((eb) => eb('action', 'not in', ['signIn', 'lookup', 'download'])),
    scopeOf(db) && sql`(courseId is null or courseId in (select id from courses))`,
    from && ((eb) => eb('at', '>=', from)),
    before && ((eb) => eb('at', '<', before)),
  ]);
  return pageOf(entries, { page, pageSize }, async (onePage) => {
    const rows = await withoutOutsiders(db, await onePage.selectAll().orderBy('id', 'desc').execute());
    return presentEntries(db, rowByRow ? rows.map((row) => ({ ...row, batchSize: 1 })) : rows);
  });
};

/** The changes to one record of `table`, whose id the entries hold as `filter`. */
export const listHistoryOfRecord = async (db, { table, filter, id, ...query }) =>
  listHistory(db, { ...query, [filter]: found(await findRow(db, table, { id })).id, changesOnly: true });

/** Everyone who may have made an entry: today's users and the data keys, then those who have been `deleted`. */
export const listHistoryUsers = async (db) => {
  const users = await db.selectFrom('users').select(['id', 'name']).orderBy('nameKey').execute();
  const keys = await db.selectFrom('dataKeys').select(['id', 'name']).orderBy('createdAt').execute();
  const former = [...(await readDeleted(db, { entity: 'users' }))].map(([id, { name }]) => ({
    id,
    name,
    deleted: true,
  }));
  const items = [...[...users, ...keys].map((user) => ({ ...user, deleted: false })), ...former];
  return { items, total: items.length };
};
