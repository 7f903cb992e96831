import { queryClient } from '../../stores/queryClient';

/** A record as an up-to-date list of its section has it, if one does. Its screen can open on that while the rest is read. */
export const listedRecord = (section, id) =>
  queryClient
    .getQueriesData({ queryKey: [`/${section}`], stale: false })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((record) => record.id === id);
