import { useEffect, useState } from 'react';

const UNNOTICED_WAIT = 250;

/** Whether the caller has waited long enough to show it. For a quick read, a spinner would only flash and slow it down. */
export const useIsLate = () => {
  const [isLate, setLate] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setLate(true), UNNOTICED_WAIT);
    return () => clearTimeout(timer);
  }, []);

  return isLate;
};
