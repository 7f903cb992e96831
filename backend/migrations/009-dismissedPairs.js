import { defineTable, LINE, required } from '../../common/schema/defineTable.js';

export const up = (db, engine) =>
  defineTable(db, engine, 'dismissedPairs', { columns: { id: required(LINE), stamp: required('bigint') } });
