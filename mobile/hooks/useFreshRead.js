import { useRead } from './useRead';

/** For what the change feed doesn't carry: nothing says when it goes stale, so each screen asks afresh. */
export const FRESH = { staleTime: 0, gcTime: 0 };

export const useFreshRead = (route, params) => useRead(route, params, FRESH);
