import { useDeferredValue } from 'react';
import { useIsWide } from '../../hooks/useIsWide';

// What a phone must scroll to see. It is drawn just after the rest, so that its screen opens sooner.
const BelowFold = ({ children }) => {
  const isWide = useIsWide();
  return useDeferredValue(true, isWide) && children;
};

export default BelowFold;
