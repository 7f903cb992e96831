import { defineTable, ID, INSTANT, LINE, required } from '../../common/schema/defineTable.js';

export const up = (db, engine) =>
  defineTable(db, engine, 'downloadLinks', {
    columns: { id: required(LINE), signInId: required(ID), expiresAt: required(INSTANT) },
  });
