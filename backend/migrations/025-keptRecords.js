import { defineTable, ID, required, TEXT } from '../../common/schema/defineTable.js';

export const up = (db, engine) =>
  defineTable(db, engine, 'keptRecords', {
    columns: { reportId: required(ID), courseId: required(ID), amounts: required(TEXT) },
    key: ['reportId', 'courseId'],
  });
