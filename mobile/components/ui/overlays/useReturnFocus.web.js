import { useEffect, useState } from 'react';

/** Gives the focus back to whatever opened a modal. Modal looks too late when a field inside has `autoFocus`. */
export const useReturnFocus = () => {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => queueMicrotask(() => opener?.focus()), [opener]);
};
