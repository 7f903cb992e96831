import { COUNT, defineTable, INSTANT, LINE, required, TEXT, WORD } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await defineTable(db, engine, 'requestCounts', {
    columns: { id: required(LINE), hits: COUNT, expiresAt: required(INSTANT) },
  });
  await defineTable(db, engine, 'recoveryCodes', {
    columns: { id: required(LINE), codeDigest: required(LINE), wrongTries: COUNT, expiresAt: required(INSTANT) },
  });
  await defineTable(db, engine, 'mailSettings', {
    columns: {
      id: COUNT,
      host: required(LINE),
      port: COUNT,
      security: required(WORD),
      username: LINE,
      password: TEXT,
      sender: required(LINE),
    },
  });
};
