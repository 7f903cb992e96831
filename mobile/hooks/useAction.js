import { useRef, useState } from 'react';
import { notify } from '../stores/dialogStore';
import { useStableCallback } from './useStableCallback';

/** Gives `[run, busy]`. `run` ignores a second tap while the first is under way, and shows a failure as a toast. */
export const useAction = (action) => {
  const [busy, setBusy] = useState(false);
  // Two taps can land before the next render.
  const running = useRef(false);

  const run = useStableCallback(async (...args) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      return await action(...args);
    } catch (error) {
      // An error without a code is a fault in the app, not a refusal.
      if (!error?.code) console.error(error);
      notify.failure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  });

  return [run, busy];
};
