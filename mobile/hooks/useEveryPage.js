import { useEffect } from 'react';
import { MAX_PAGE_SIZE } from '../../common/rules/filters.js';
import { usePagedRead } from './usePagedRead';

/** A `usePagedRead` that reads on to the end by itself, for a list that nearly always fits in one page. */
export const useEveryPage = (route, params) => {
  const { onEndReached, ...list } = usePagedRead(route, { ...params, pageSize: MAX_PAGE_SIZE });
  useEffect(() => onEndReached?.());
  return list;
};
