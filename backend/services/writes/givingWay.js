import { setImmediate } from 'node:timers/promises';

const LONGEST_RUN_MS = 20;

/** A Kysely plugin for one write. SQLite never waits, so a long write would otherwise keep every read from an answer. */
export const givingWay = () => {
  let runningSince = performance.now();
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (performance.now() - runningSince > LONGEST_RUN_MS) {
        await setImmediate();
        runningSince = performance.now();
      }
      return result;
    },
  };
};
