import { QueryClient } from '@tanstack/react-query';

// Reads work with no network, and go stale only when a save or a pull says so.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
});
