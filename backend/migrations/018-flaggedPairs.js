import { defineTable, LINE, required } from '../../common/schema/defineTable.js';

export const up = (db, engine) =>
  defineTable(db, engine, 'flaggedPairs', { columns: { id: required(LINE), stamp: required('bigint') } });
