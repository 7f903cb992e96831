import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { LINES } from './lines';

const SEARCH_POLL_MS = 15_000;

/**
 * Gives the `lines` that this user can open, and `readLines()`, which waits for fresh ones. `about` narrows them to a
 * report's period and filters. An administrator's own lines come from the server, so they are missing offline.
 */
export const useToDo = (about, { enabled = true } = {}) => {
  const [mayRead, mayEdit, mayAdminister] = [useCan('read'), useCan('edit'), useCan('administer')];
  const ofRegister = useRead('/to-do', about, { enabled: enabled && mayRead });
  const ofSite = useRead(
    '/site/to-do',
    {},
    { enabled: enabled && mayAdminister, refetchInterval: ({ state }) => state.data?.isSearching && SEARCH_POLL_MS },
  );
  const queries = mayAdminister ? [ofRegister, ofSite] : [ofRegister];
  const isShown = ({ line }) =>
    line in LINES && (mayEdit || !LINES[line].isForEditors) && !(about && line === 'recoveryKey');
  const linesIn = (results) => results.flatMap(({ data }) => data?.items ?? []).filter(isShown);

  return {
    lines: linesIn(queries),
    readLines: async () => linesIn(await Promise.all(queries.map(({ refetch }) => refetch({ throwOnError: true })))),
  };
};
