import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { observeApi } from '../services/api/client';
import { createCountdown } from '../services/offline/link/countdown.js';
import { createLink } from '../services/offline/link/link.js';
import { carriesFile } from '../services/offline/queue/parts.js';

export const NO_REGISTER = {
  storage: null,
  copy: null,
  unsent: [],
  held: [],
  isSyncing: false,
  isResuming: false,
  problem: null,
};

/**
 * How this device stands with the server. `unsent` and `held` list queued writes, and `problem` is the last sync's error.
 * `sending` and `receiving` are countdowns of the writes and rows that are left.
 * `storage` is `local`, or why there is no copy: `sharedComputer`, `otherTab`, `plainHttp` or `unavailable`.
 * The app `isStored` once it can reopen with no network. `install` is a function while the browser offers that.
 */
export const useSync = create(() => ({
  ...NO_REGISTER,
  sending: null,
  receiving: null,
  isOnline: true,
  clockOffset: 0,
  isFull: null,
  isPersistent: false,
  isStored: false,
  expiresUnlessInstalled: false,
  install: null,
}));

/** A cut in a transfer that goes straight on isn't worth showing. */
export const isConnected = ({ isOnline, isResuming }) => isOnline || isResuming;

export const isOutOfRoom = ({ copy, isFull, problem }) =>
  Boolean(copy) && (isFull || problem?.code === 'device_storage');

/** Only once the queue has gone, since someone may update by uninstalling. */
export const needsUpdate = ({ copy, unsent }) => Boolean(copy?.isAppOutdated) && unsent.length === 0;

const [countWritesDown, countFilesDown, countRowsDown] = [createCountdown(), createCountdown(), createCountdown()];

// How quickly the other writes leave says nothing of the files that follow them.
const countSendingDown = (unsent) => {
  const fileCount = unsent.filter(carriesFile).length;
  const [writes, files] = [countWritesDown(unsent.length - fileCount), countFilesDown(fileCount)];
  return writes && files ? { ...writes, left: unsent.length, msLeft: null } : (writes ?? files);
};

// Rows written during a download can exceed its announced total.
const rowsLeftOf = (copy) => (copy?.rowsTotal ? Math.max(copy.rowsTotal - copy.rowsDone, 1) : 0);

/** What is unchanged keeps its identity, so that a quiet sync draws nothing again. */
export const updateSync = (change) =>
  useSync.setState((state) => {
    const next = { ...state, ...change };
    const [sending, receiving] = [countSendingDown(next.unsent), countRowsDown(rowsLeftOf(next.copy))];
    const hasMoved = sending?.left < state.sending?.left || receiving?.left < state.receiving?.left;
    // The last sync's failure is old news once this one is moving.
    const problem = hasMoved && next.isSyncing ? null : next.problem;
    // A write is never changed in place, and a deep comparison would copy thousands when the first one leaves.
    const [unsent, held] = ['unsent', 'held'].map((list) => (shallow(state[list], next[list]) ? state : next)[list]);
    const before = unsent === state.unsent && held === state.held ? state : { ...state, unsent, held };
    return replaceEqualDeep(before, { ...next, unsent, held, sending, receiving, problem });
  });

export const link = createLink({ onChange: ({ isUp, offset }) => updateSync({ isOnline: isUp, clockOffset: offset }) });

observeApi(link);

/** A form that takes its date from the clock keeps this as its `dateFromClock`, since the clock may be corrected before Save. */
export const readClock = () => ({ at: link.now(), offset: link.offset, syncedAt: useSync.getState().copy?.syncedAt });
