import { newId } from '../services/ids';
import { isLeftToDownload } from '../services/offline/copy/reads.js';
import { activeRegister, syncNow } from './activeRegister';
import { readAgainFromServer } from './queryClient';
import { link, useSync } from './syncStore';

// Each of these rejects with a Refusal: `code`, `status`, and perhaps `values`, `fieldCodes`, `current` and `rows`.

const areListsComing = ({ copy, isSyncing, problem }) =>
  isSyncing && !problem && copy?.isComplete === false && !copy.hasLists;

const untilListsHaveCome = () =>
  new Promise((resolve) => {
    const stop = useSync.subscribe((sync) => areListsComing(sync) || resolve(stop()));
  });

export const read = async (route, params = {}) => {
  const register = await activeRegister();
  if (isLeftToDownload(route, link) && areListsComing(useSync.getState())) await untilListsHaveCome();
  return register.read(route, params);
};

/** Sends what waits and brings what has changed. It never rejects, and doesn't wait for a first download. */
export const refresh = async () => {
  const synced = syncNow();
  if (useSync.getState().copy?.isComplete) await synced;
  await readAgainFromServer();
};

/**
 * Saves `[kind, input]` pairs of common/writes in order, and resolves to an `{ id, queued }` for each.
 * An edit carries `seen` and `updatedAt`: the record as its form showed it. A roll call may have `dateFromClock`: see `readClock`.
 * A refusal with `held` means that what was typed now waits under Needs review.
 * One with `rows` means that the list's other rows were saved.
 * It resolves once the screen shows the change. Where that takes a moment, `onSaved({ queued })` is called before.
 */
export const saveAll = async (writes, onSaved) => (await activeRegister()).saveAll(writes, onSaved);

export const save = async (kind, input) => (await saveAll([[kind, input]]))[0];

/** Any other write. It needs a connection, and resolves to the reply's body once reads show its effect. */
export const send = async (method, url, data, options) =>
  (await activeRegister()).send({ ...options, method, url, data });

/** For a new student whom later writes of the same `saveAll` must name. */
export { newId };

export { countUnsent } from './unsentCount';
