/** For what the change feed doesn't carry: nothing says when it goes stale, so each screen asks afresh. */
export const FRESH = { staleTime: 0, gcTime: 0 };
