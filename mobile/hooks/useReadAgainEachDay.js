import { useEffect, useRef } from 'react';
import { readAgainAfter } from '../stores/queryClient';
import { useToday } from './useToday';

/** A course's status follows the date, so a screen left open overnight goes stale although no record has changed. */
export const useReadAgainEachDay = () => {
  const today = useToday();
  const shownFor = useRef(today);

  useEffect(() => {
    if (shownFor.current !== today) readAgainAfter(['courses']);
    shownFor.current = today;
  }, [today]);
};
