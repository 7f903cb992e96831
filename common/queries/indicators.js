import { presenterOf } from '../records/columns.js';
import { indicators } from '../records/indicators.js';
import { found } from '../rules/refusal.js';
import { givenFilters, whereAll } from './conditions.js';
import { findRow, pageOf } from './rows.js';

const present = presenterOf(indicators);

/** Each project's come in the order that they were added in. */
export const listIndicators = (db, params) =>
  pageOf(whereAll(db.selectFrom('indicators'), givenFilters({ projectId: params.projectId })), params, async (page) =>
    (await page.selectAll().orderBy('projectId').orderBy('position').execute()).map(present),
  );

export const getIndicator = async (db, { id }) => present(found(await findRow(db, 'indicators', { id })));
