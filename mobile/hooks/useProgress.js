import { useCallback, useState } from 'react';

/** Gives `[track, progress]`. `track(work)` runs `work(onProgress)`; `progress` is null again once that has ended. */
export const useProgress = () => {
  const [progress, setProgress] = useState(null);

  const track = useCallback(async (work) => {
    let isRunning = true;
    try {
      // Axios holds reports back, so the last one can arrive after the end.
      return await work((value) => isRunning && setProgress(value));
    } finally {
      isRunning = false;
      setProgress(null);
    }
  }, []);

  return [track, progress];
};
