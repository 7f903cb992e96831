import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cachingOf } from '../stores/queryClient';
import { read, refresh } from '../stores/register';

const nextPage = (last, pages) => {
  const loaded = pages.reduce((count, page) => count + page.items.length, 0);
  return last.items.length > 0 && loaded < last.total ? pages.length + 1 : undefined;
};

/** A list that grows as it is scrolled, to spread on RecordList. The last result stays while a new filter runs. */
export const usePagedRead = (route, params = {}, options = {}) => {
  const query = useInfiniteQuery({
    queryKey: [route, params, 'pages'],
    queryFn: async ({ pageParam }) => ({ ...(await read(route, { ...params, page: pageParam })), params }),
    initialPageParam: 1,
    getNextPageParam: nextPage,
    placeholderData: keepPreviousData,
    ...cachingOf(route),
    ...options,
  });
  const pages = query.data?.pages;
  const records = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  return {
    query,
    records,
    resultKey: JSON.stringify(pages?.[0].params),
    total: pages?.[0].total,
    onEndReached: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
    loadingMore: query.isFetchingNextPage,
    onRefresh: refresh,
  };
};
