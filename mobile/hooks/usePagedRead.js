import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { cachingOf } from '../stores/queryClient';
import { read, refresh } from '../stores/register';
import { useIsWide } from './useIsWide';

const SCREENFUL = { phone: 9, desk: 20 };

const nextPage = (last, pages) => {
  const loaded = pages.reduce((count, page) => count + page.items.length, 0);
  return last.items.length > 0 && loaded < last.total ? pages.length + 1 : undefined;
};

/** A list that grows as it is scrolled, to spread on RecordList. The last result stays while a new filter runs. */
export const usePagedRead = (route, params = {}, options = {}) => {
  const isWide = useIsWide();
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
  // A list would draw anew as many rows as it had, most of them out of sight, before showing any of a new result.
  const result = JSON.stringify(pages?.[0].params);
  const isNew = useDeferredValue(result) !== result;

  return {
    query,
    records: isNew ? records.slice(0, SCREENFUL[isWide ? 'desk' : 'phone']) : records,
    total: pages?.[0].total,
    onEndReached: () => !isNew && query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
    loadingMore: query.isFetchingNextPage,
    onRefresh: refresh,
  };
};
