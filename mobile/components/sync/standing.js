import { useMemo } from 'react';
import { casesOf } from '../../services/offline/reviewCases.js';
import { useSync } from '../../stores/syncStore';

/** How much of the first download is in, from 0 to 1. Rows written meanwhile can exceed the announced total. */
export const progressOf = ({ rowsDone, rowsTotal }) => Math.min(rowsDone / (rowsTotal || 1), 0.99);

export const percentOf = (copy) => Math.floor(progressOf(copy) * 100);

export const useReviewCases = () => {
  const held = useSync((state) => state.held);
  return useMemo(() => casesOf(held), [held]);
};
