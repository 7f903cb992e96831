import { oneAtATime } from '../tasks.js';

const USUAL_PAUSE = 60_000;

/**
 * Gives a function that runs `sync` now, and never rejects. Until `signal` is aborted, each run plans the next:
 * in about a minute, or sooner with backoff if it failed.
 */
export const createScheduler = (sync, { signal, onChange, firstRetry = 2000 }) => {
  let timer;
  let failures = 0;
  signal.addEventListener('abort', () => clearTimeout(timer));

  const run = oneAtATime(async () => {
    if (signal.aborted) return;
    clearTimeout(timer);
    onChange({ isSyncing: true });
    const problem = await sync().then(
      () => null,
      (error) => error,
    );
    if (signal.aborted) return;
    onChange({ isSyncing: false, problem });
    failures = problem ? failures + 1 : 0;
    const pause = problem ? Math.min(firstRetry * 2 ** (failures - 1), USUAL_PAUSE) : USUAL_PAUSE;
    // Spread out, so that a server that comes back isn't met by every device at once.
    timer = setTimeout(run, pause * (0.75 + Math.random() / 4));
  });
  return run;
};
