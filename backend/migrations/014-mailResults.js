import { defineTable, INSTANT, LINE, required, WORD } from '../../common/schema/defineTable.js';

export const up = (db, engine) =>
  defineTable(db, engine, 'mailResults', { columns: { id: required(LINE), at: required(INSTANT), fault: WORD } });
