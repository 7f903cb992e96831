import { setImmediate, setTimeout } from 'node:timers/promises';

// One thread answers everybody, and SQLite never waits, so long work must step aside by itself.

const LONGEST_RUN_MS = 20;
const PAUSE_FOR_WRITES_MS = 150;

let writesUnderWay = 0;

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

export const withRightOfWay = (write) => {
  writesUnderWay++;
  return write.finally(() => writesUnderWay--);
};

/** For between the pages of an export. Writes take turns, so one that is kept waiting holds up all the others. */
export const giveWayToWrites = async () => {
  await setImmediate();
  if (writesUnderWay > 0) await setTimeout(PAUSE_FOR_WRITES_MS);
};
