import { findRow } from '../../../../common/queries/rows.js';

/**
 * `isLaid` is false while the copy does not show the queue as it now stands.
 * `isReviewed` is false when the next pull must look over the held and kept writes, even if it brings nothing.
 */
export const NO_COPY = {
  cursor: null,
  stamp: 0,
  isComplete: false,
  isLaid: false,
  isReviewed: false,
  rowsDone: 0,
  rowsTotal: 0,
  syncedAt: null,
};

// These outlive the copy.
const NEW_OWNER = { epoch: null, clockOffset: 0, lastPosition: 0 };

export const readCopyState = async ({ db, owner }) => {
  const stored = await findRow(db, 'copyStates', { owner });
  return { ...NO_COPY, ...NEW_OWNER, ...(stored && JSON.parse(stored.state)) };
};

export const changeCopyState = async (tx, change) => {
  const state = JSON.stringify({ ...(await readCopyState(tx)), ...change });
  await tx.db.replaceInto('copyStates').values({ owner: tx.owner, state }).execute();
};
