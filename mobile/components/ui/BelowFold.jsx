import { startTransition, useEffect, useState } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { afterPaint } from '../../services/afterPaint';

// What a phone must scroll to see. It is drawn just after the rest, so that its screen opens sooner.
const BelowFold = ({ children }) => {
  const [isDue, setDue] = useState(useIsWide());
  useEffect(() => afterPaint(() => startTransition(() => setDue(true))), []);
  return isDue && children;
};

export default BelowFold;
