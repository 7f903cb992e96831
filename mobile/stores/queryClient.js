import { notifyManager, QueryClient } from '@tanstack/react-query';
import { SHARED_READS } from '../../common/queries/index.js';
import { REFERENCE_TABLES } from '../../common/rules/reference.js';
import { useSync } from './syncStore';

// Nearly every screen reads these, and they seldom change. Any other route may depend on any table.
const TABLES_OF = { '/reference': [...REFERENCE_TABLES, 'listMerges'], '/settings': ['settings'] };
// By default a result waits for a timer, behind whatever else the device has to do.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false } },
});

export const isLocal = (route) => route in SHARED_READS && Boolean(useSync.getState().copy?.isComplete);

/** A result from the copy stays fresh until a save or a pull. One from the server goes with its screen. */
export const cachingOf = (route) => (isLocal(route) || route in TABLES_OF ? { staleTime: Infinity } : { gcTime: 0 });

const isOnShow = ({ observers }) => observers.some(({ options }) => options.meta?.screen?.isFocused() ?? true);

// A form must not open on an old result.
const dropUnused = (isOld) =>
  queryClient.removeQueries({ predicate: (query) => isOld(query) && query.getObserversCount() === 0 });

/** Reads again what the current screen shows from before a change. A screen behind it waits until it is shown. */
export const refreshShown = (matches = () => true) => {
  const isOutdated = (query) => query.state.isInvalidated && matches(query);
  dropUnused(isOutdated);
  return queryClient.refetchQueries(
    { type: 'active', predicate: (query) => isOutdated(query) && isOnShow(query) },
    { cancelRefetch: false },
  );
};

const readAgain = async (matches) => {
  // `isStatic()` is false until the first result has come.
  const predicate = (query) => query.options.staleTime !== 'static' && matches(query.queryKey[0], query);
  dropUnused(predicate);
  // A first read that is under way would not be run again.
  await queryClient.cancelQueries({ predicate });
  queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  await refreshShown(predicate);
};

/** Resolves when the current screen shows a change to these tables. It waits for the server only where there is no copy. */
export const readAgainAfter = (tables) => {
  const isAffected = (route) => TABLES_OF[route]?.some((table) => tables.includes(table)) ?? true;
  if (!useSync.getState().copy) return readAgain(isAffected);
  readAgain((route) => isAffected(route) && !isLocal(route));
  return readAgain((route) => isAffected(route) && isLocal(route));
};

export const readAgainFromServer = () => readAgain((route, query) => !isLocal(route) || Boolean(query.state.error));

useSync.subscribe(({ isOnline, copy }, before) => {
  if (!isOnline || before.isOnline) return;
  const wasPartial = copy?.isComplete === false;
  readAgain((_route, { state }) => state.fetchStatus === 'idle' && (wasPartial || state.error?.status === 0));
});
