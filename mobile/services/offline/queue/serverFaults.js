import { changeCopyState } from '../copy/copyState.js';

// A write that the server itself keeps failing on waits under review, so that those behind it can go.

export const SERVER_FAULT = 'server_error';

const TRIES_BEFORE_HOLDING = 3;
const TRY_AGAIN_AFTER = 15 * 60_000;

/** Counts a failure that was this write's alone. Gives whether it has now had all its tries. */
export const countFault = ({ faults }, { id }) => {
  faults.set(id, (faults.get(id) ?? 0) + 1);
  return faults.get(id) >= TRIES_BEFORE_HOLDING;
};

/** No pull shows that a server is mended, so every pull must look at the time. */
export const keepWatching = (tx) => changeCopyState(tx, { isReviewed: false });

export const isDueAgain = ({ now }, { refusal }) =>
  Math.abs(Date.parse(now) - Date.parse(refusal.values.triedAt)) >= TRY_AGAIN_AFTER;
