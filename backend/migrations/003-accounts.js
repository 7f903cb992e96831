import { COUNT, defineTable, ID, INSTANT, LINE, required, WORD } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await defineTable(db, engine, 'users', {
    columns: {
      id: required(ID),
      authId: required(ID),
      name: required(LINE),
      email: required(LINE),
      nameKey: required(LINE),
      role: required(WORD),
      active: COUNT,
      passwordHash: required(LINE),
      mustChangePassword: COUNT,
      createdAt: required(INSTANT),
      updatedAt: required(INSTANT),
      stamp: required('bigint'),
    },
    unique: [['email']],
  });
  await defineTable(db, engine, 'signIns', {
    columns: {
      id: required(ID),
      userId: required(ID),
      userName: required(LINE),
      device: LINE,
      sharedComputer: COUNT,
      createdAt: required(INSTANT),
      lastUsedAt: required(INSTANT),
      lastSyncAt: INSTANT,
      endedAt: INSTANT,
      revokedAt: INSTANT,
      toldAt: INSTANT,
    },
    indexes: [['userId']],
  });
};
