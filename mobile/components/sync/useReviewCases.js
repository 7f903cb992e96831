import { useMemo } from 'react';
import { casesOf } from '../../services/offline/review/cases.js';
import { useSync } from '../../stores/syncStore';

export const useReviewCases = () => {
  const held = useSync((state) => state.held);
  return useMemo(() => casesOf(held), [held]);
};
