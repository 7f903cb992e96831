import { findRow } from '../../common/queries/rows.js';
import { COUNT, defineTable, ID, INSTANT, required, TEXT } from '../../common/schema/defineTable.js';

export const up = async (db, engine) => {
  await defineTable(db, engine, 'importLock', { columns: { id: COUNT, holder: ID, heldUntil: INSTANT } });
  if (!(await findRow(db, 'importLock', { id: 1 }))) await db.insertInto('importLock').values({ id: 1 }).execute();
  // An import that is partly saved or partly undone, and the user as whom it is undone if it is left so.
  await defineTable(db, engine, 'unfinishedImports', { columns: { id: required(ID), undoer: required(TEXT) } });
};
