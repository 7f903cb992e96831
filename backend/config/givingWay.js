import { setImmediate } from 'node:timers/promises';

const LONGEST_RUN_MS = 20;

/** A Kysely plugin for one transaction. SQLite never waits, so a long one would keep every request from an answer. */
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
