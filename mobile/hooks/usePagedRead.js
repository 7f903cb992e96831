import { hashKey, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { cachingOf } from '../stores/queryClient';
import { read, refresh } from '../stores/register';
import { useReaderMeta } from './useRead';

const nextPage = (last, pages) => {
  const loaded = pages.reduce((count, page) => count + page.items.length, 0);
  return last.items.length > 0 && loaded < last.total ? pages.length + 1 : undefined;
};

export const pagedQueryOf = (route, params = {}) => ({
  queryKey: [route, params, 'pages'],
  queryFn: async ({ pageParam }) => ({
    ...(await read(route, { ...params, page: pageParam })),
    key: hashKey([params]),
  }),
  initialPageParam: 1,
  getNextPageParam: nextPage,
  ...cachingOf(route),
});

/** A list that grows as it is scrolled, to spread on RecordList. The last result stays while a new filter runs. */
export const usePagedRead = (route, params, options) => {
  const query = useInfiniteQuery({
    ...pagedQueryOf(route, params),
    placeholderData: keepPreviousData,
    meta: useReaderMeta(),
    ...options,
  });
  const pages = query.data?.pages;
  const { fetchNextPage } = query;

  // The next page stays owed until it has come, since a pull can displace its read.
  const [endReached, setEndReached] = useState(null);
  const end = `${pages?.[0].key} ${pages?.length}`;
  const isPageOwed = endReached === end && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (isPageOwed) fetchNextPage({ cancelRefetch: false });
  });

  return {
    query,
    records: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    resultKey: pages?.[0].key,
    total: pages?.[0].total,
    onEndReached: query.hasNextPage ? () => setEndReached(end) : undefined,
    onRefresh: refresh,
  };
};
