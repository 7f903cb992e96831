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

export const readCopyState = async ({ db, owner }) => {
  const stored = await findRow(db, 'copyStates', { owner });
  return { ...NO_COPY, ...NEW_OWNER, ...(stored && JSON.parse(stored.state)) };
};

export const changeCopyState = async (tx, change) => {
  const state = JSON.stringify({ ...(await readCopyState(tx)), ...change });
  await tx.db.replaceInto('copyStates').values({ owner: tx.owner, state }).execute();
};
