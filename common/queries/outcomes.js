import { presenterOf } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { found } from '../rules/refusal.js';
import { givenFilters, whereAll } from './conditions.js';
import { findRow, pageOf } from './rows.js';

/** The tables of what follows a course, each with the field that dates it. */
export const OUTCOME_DATES = { followUps: 'visitDate', handovers: 'handedOn' };

export const getOutcomeOf =
  (table) =>
  async (db, { id }) =>
    presenterOf(RECORDS[table])(found(await findRow(db, table, { id })));

/** The latest first. */
export const listOutcomesOf = (table) => (db, params) => {
  const { studentId, courseId, itemId } = params;
  const filters = givenFilters({ studentId, courseId, ...(table === 'handovers' && { itemId }) });
  return pageOf(whereAll(db.selectFrom(table), filters), params, async (page) => {
    const rows = await page.selectAll().orderBy(OUTCOME_DATES[table], 'desc').orderBy('id').execute();
    return rows.map(presenterOf(RECORDS[table]));
  });
};
