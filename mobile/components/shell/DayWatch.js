import { useEffect, useRef } from 'react';
import { useToday } from '../../hooks/useToday';
import { readAgainAfter } from '../../stores/queryClient';

// A course's status follows the date, so a screen left open overnight goes stale although no record has changed.
const DayWatch = () => {
  const today = useToday();
  const shownFor = useRef(today);

  useEffect(() => {
    if (shownFor.current !== today) readAgainAfter(['courses']);
    shownFor.current = today;
  }, [today]);

  return null;
};

export default DayWatch;
