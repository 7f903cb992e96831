import { findRow } from '../../common/queries/rows.js';
import { COUNT, defineTable, INSTANT, WORD } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await defineTable(db, engine, 'snapshotLock', {
    columns: { id: COUNT, triedAt: INSTANT, heldUntil: INSTANT, failure: WORD },
  });
  if (!(await findRow(db, 'snapshotLock', { id: 1 }))) await db.insertInto('snapshotLock').values({ id: 1 }).execute();
};
