import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the newest `callback`. */
export const useStableCallback = (callback) => {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args) => newest.current?.(...args), []);
};
