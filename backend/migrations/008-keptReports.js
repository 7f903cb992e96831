import { defineTable, ID, INSTANT, LINE, required, TEXT } from '../../common/schema/defineTable.js';

export const up = (db, engine) =>
  defineTable(db, engine, 'keptReports', {
    columns: {
      id: required(ID),
      keptAt: required(INSTANT),
      keptBy: required(LINE),
      report: required(TEXT),
      stamp: required('bigint'),
    },
  });
