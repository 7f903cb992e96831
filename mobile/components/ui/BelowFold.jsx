import { startTransition, useEffect, useState } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { afterPaint } from '../../services/afterPaint';

// The lower part of a screen, drawn once it `isRead`. A phone draws it just after the top, so that the screen opens sooner.
const BelowFold = ({ isRead = true, children }) => {
  const [isDue, setDue] = useState(useIsWide());
  useEffect(() => afterPaint(() => startTransition(() => setDue(true))), []);
  return isDue && isRead && children;
};

export default BelowFold;
