import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { observeApi } from '../services/api/client';
import { createLink } from '../services/offline/link/link.js';

export const NO_REGISTER = { storage: null, copy: null, unsent: [], held: [], isSyncing: false, problem: null };

/**
 * How this device stands with the server. `unsent` and `held` list queued writes, and `problem` is the last sync's error.
 * `storage` is `local`, or why there is no copy: `sharedComputer`, `otherTab`, `plainHttp` or `unavailable`.
 */
export const useSync = create(() => ({
  ...NO_REGISTER,
  isOnline: true,
  clockOffset: 0,
  isFull: null,
  isPersistent: false,
  isInstalled: false,
}));

/** What is unchanged keeps its identity, so that a quiet sync draws nothing again. */
export const updateSync = (change) => useSync.setState((state) => replaceEqualDeep(state, { ...state, ...change }));

export const link = createLink({ onChange: ({ isUp, offset }) => updateSync({ isOnline: isUp, clockOffset: offset }) });

observeApi(link);
