import { setImmediate } from 'node:timers/promises';

// Writes run on the thread that answers everybody, and SQLite never waits, so a long one must step aside by itself.

const LONGEST_RUN_MS = 20;

/** A Kysely plugin for one transaction, which lets other requests in once it has run for a while. */
export const givingWay = () => {
  let runningSince;
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      // From its first result: the time spent waiting for its turn is not running.
      runningSince ??= performance.now();
      if (performance.now() - runningSince > LONGEST_RUN_MS) {
        await setImmediate();
        runningSince = performance.now();
      }
      return result;
    },
  };
};
