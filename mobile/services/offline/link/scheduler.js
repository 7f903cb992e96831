import { oneAtATime } from '../tasks.js';

const USUAL_PAUSE = 60_000;
const AFTER_A_CUT = 200;

/** How long to wait after so many tries in a row that moved nothing. */
export const pauseAfter = (failures, firstRetry = 2000) =>
  failures === 0 ? AFTER_A_CUT : Math.min(firstRetry * 2 ** (failures - 1), USUAL_PAUSE);

/**
 * Gives a function that runs `sync` now, and never rejects. Until `signal` is aborted, each run plans the next:
 * in about a minute, or sooner with backoff if it failed. Any progress on the `link` resets the backoff.
 */
export const createScheduler = (sync, { link, signal, onChange, firstRetry }) => {
  let timer;
  let failures = 0;
  let { progress } = link;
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

    const hasMoved = link.progress > progress;
    const wasCut = hasMoved && problem?.status === 0;
    progress = link.progress;
    if (hasMoved || !problem) failures = 0;
    if (problem && !wasCut) failures++;
    const pause = problem ? pauseAfter(failures, firstRetry) : USUAL_PAUSE;
    // Spread out, so that a server that comes back isn't met by every device at once.
    timer = setTimeout(run, pause * (0.75 + Math.random() / 4));
  });
  return run;
};
