import { Piscina } from 'piscina';

const pools = [];

/** Threads that run the module at `url`. By default there is one, which ends after an idle minute. */
export const workerPool = (url, options) => {
  // With atomics, an idle worker would sleep too deeply to give its memory back.
  const usual = { minThreads: 0, maxThreads: 1, idleTimeout: 60_000, atomics: 'disabled' };
  pools.push(new Piscina({ filename: url.href, ...usual, ...options }));
  return pools.at(-1);
};

export const closeWorkerPools = () => Promise.all(pools.splice(0).map((pool) => pool.close()));
