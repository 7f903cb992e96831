import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `check` until it passes, for what the server does after it has answered. */
export const eventually = async (check, triesLeft = 200) => {
  try {
    return await check();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await sleep(25);
    return eventually(check, triesLeft - 1);
  }
};
