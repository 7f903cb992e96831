import { randomBytes, randomUUID } from 'node:crypto';
import { findRow } from '../../common/queries/rows.js';
import { COUNT, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from '../../common/schema/defineTable.js';

const stamp = required('bigint');

export const up = async (db, engine) => {
  await defineTable(db, engine, 'serverState', {
    columns: { id: COUNT, serverId: required(ID), epoch: required(ID), secret: required(LINE), stamp },
  });
  await defineTable(db, engine, 'tombstones', {
    columns: { stamp, entity: required(WORD), rowKey: required(LINE) },
    key: ['stamp', 'entity', 'rowKey'],
    indexes: [['rowKey']],
    clustered: true,
  });
  await defineTable(db, engine, 'storedAnswers', {
    columns: { email: required(LINE), writeKey: required(LINE), status: COUNT, body: TEXT, studentId: ID, stamp },
    key: ['email', 'writeKey'],
    indexes: [['studentId']],
  });
  await defineTable(db, engine, 'history', {
    columns: {
      id: engine === 'mysql' ? 'bigint not null auto_increment' : 'integer',
      at: required(INSTANT),
      userId: ID,
      userName: LINE,
      action: required(WORD),
      entity: required(WORD),
      rowKey: LINE,
      studentId: ID,
      courseId: ID,
      oldValues: TEXT,
      newValues: TEXT,
      batchSize: COUNT,
      stamp,
    },
    indexes: [['studentId'], ['courseId']],
  });
  if (await findRow(db, 'serverState', { id: 1 })) return;
  await db
    .insertInto('serverState')
    .values({ id: 1, serverId: randomUUID(), epoch: randomUUID(), secret: randomBytes(32).toString('hex'), stamp: 0 })
    .execute();
};
