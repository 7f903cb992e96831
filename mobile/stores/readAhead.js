import { ignore, waitAtMost } from '../services/offline/tasks.js';
import { isLocal, queryClient } from './queryClient';

const UNNOTICED_WAIT = 100;

const fill = (query) =>
  query.getNextPageParam ? queryClient.prefetchInfiniteQuery(query) : queryClient.prefetchQuery(query);

let lastWait;

/**
 * Reads from the device's copy what a screen is about to ask for, so that it is drawn once, and full.
 * It waits only briefly, never for the server, and calls end in the order in which they were made.
 */
export const readAhead = (...queries) => {
  const reads = queries.filter(({ queryKey: [route] }) => isLocal(route)).map(fill);
  lastWait = Promise.all([lastWait, waitAtMost(UNNOTICED_WAIT, Promise.all(reads))]).then(ignore);
  return lastWait;
};
