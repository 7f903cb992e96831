import { addColumns, COUNT, defineTable, ID, INSTANT, LINE, required, TEXT } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await defineTable(db, engine, 'dataKeys', {
    columns: {
      id: required(ID),
      name: required(LINE),
      keyHash: required(LINE),
      withNames: COUNT,
      projectId: ID,
      regionIds: required(TEXT),
      createdAt: required(INSTANT),
      updatedAt: required(INSTANT),
      lastUsedAt: INSTANT,
      revokedAt: INSTANT,
      stamp: required('bigint'),
    },
    unique: [['keyHash']],
  });
  await addColumns(db, engine, 'signIns', { unsentCount: 'integer' });
};
