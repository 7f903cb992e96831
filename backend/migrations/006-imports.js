import { COUNT, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from '../../common/schema/defineTable.js';

// Counts and ids only: deleting a student could not erase a name that was kept here.
export const up = (db, engine) =>
  defineTable(db, engine, 'imports', {
    columns: {
      id: required(ID),
      kind: required(WORD),
      fileName: required(LINE),
      userName: required(LINE),
      importedAt: required(INSTANT),
      stamp: required('bigint'),
      created: COUNT,
      existing: COUNT,
      failed: COUNT,
      enrolled: COUNT,
      courseId: ID,
      recordIds: required(TEXT),
      undoneAt: INSTANT,
      keptCount: COUNT,
      kept: TEXT,
    },
    indexes: [['kind', 'stamp']],
  });
