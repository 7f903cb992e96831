import { oneAtATime } from '../tasks.js';

const USUAL_PAUSE = 60_000;
const AFTER_A_CUT = 200;

/** How long to wait after so many tries in a row that moved nothing. */
export const pauseAfter = (failures, firstRetry = 2000) =>
  failures === 0 ? AFTER_A_CUT : Math.min(firstRetry * 2 ** (failures - 1), USUAL_PAUSE);

/**
 * Gives a function that runs `sync` now, and never rejects. Until `signal` is aborted, each run plans the next:
 * in about a minute, or sooner with backoff if it failed. Any progress on the `link` resets the backoff, and a run
 * goes on through cuts for as long as something crosses between them.
 */
export const createScheduler = (sync, { link, signal, onChange, firstRetry }) => {
  let timer;
  let failures = 0;
  signal.addEventListener('abort', () => clearTimeout(timer));

  /** Gives the problem that ended it, or null. */
  const syncThroughCuts = async () => {
    const { progress } = link;
    const problem = await sync().then(
      () => null,
      (error) => error,
    );
    const hasMoved = link.progress > progress;
    if (hasMoved || !problem) failures = 0;
    if (!hasMoved || problem?.status !== 0 || signal.aborted) return problem;
    onChange({ isResuming: true });
    await new Promise((resolve) => setTimeout(resolve, pauseAfter(0)));
    return syncThroughCuts();
  };

  const run = oneAtATime(async () => {
    if (signal.aborted) return;
    clearTimeout(timer);
    onChange({ isSyncing: true });
    const problem = await syncThroughCuts();
    if (signal.aborted) return;
    const pause = problem ? pauseAfter(++failures, firstRetry) : USUAL_PAUSE;
    // Spread out, so that a server that comes back isn't met by every device at once.
    timer = setTimeout(run, pause * (0.75 + Math.random() / 4));
    onChange({ isSyncing: false, isResuming: false, problem });
  });
  return run;
};
