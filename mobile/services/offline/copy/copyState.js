import { findRow } from '../../../../common/queries/rows.js';

export const NO_COPY = {
  cursor: null,
  stamp: 0,
  isComplete: false,
  rowsDone: 0,
  rowsTotal: 0,
  syncedAt: null,
  places: null,
  deletedIds: [],
};

// These outlive the copy.
const NEW_OWNER = { epoch: null, clockOffset: 0 };

// Many steps of one transaction ask for it, and in a browser each statement is a trip to a worker.
const readInTransaction = new WeakMap();

export const readCopyState = async ({ db, owner }) => {
  const known = readInTransaction.get(db);
  if (known?.owner === owner) return known.state;
  const stored = await findRow(db, 'copyStates', { owner });
  const state = { ...NO_COPY, ...NEW_OWNER, ...(stored && JSON.parse(stored.state)) };
  if (db.isTransaction) readInTransaction.set(db, { owner, state });
  return state;
};

export const changeCopyState = async (tx, change) => {
  const state = JSON.stringify({ ...(await readCopyState(tx)), ...change });
  readInTransaction.delete(tx.db);
  await tx.db.replaceInto('copyStates').values({ owner: tx.owner, state }).execute();
};
