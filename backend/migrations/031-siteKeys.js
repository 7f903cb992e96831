import { randomBytes, randomUUID } from 'node:crypto';
import { defineTable, ID, LINE, required } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await defineTable(db, engine, 'siteKeys', { columns: { id: required(ID), secret: required(LINE) } });
  await db
    .insertInto('siteKeys')
    .values({ id: randomUUID(), secret: randomBytes(32).toString('hex') })
    .execute();
};
