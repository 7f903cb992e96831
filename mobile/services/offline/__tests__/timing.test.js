import { jest } from '@jest/globals';
import { CanceledError } from 'axios';
import { createHttpClient } from '../link/httpClient.js';
import { createScheduler } from '../link/scheduler.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request times out after 30 s with no progress, however long it has run', async () => {
  let request;
  const adapter = (config) =>
    new Promise((_resolve, reject) => {
      request = config;
      config.signal.addEventListener('abort', () => reject(new CanceledError(null, config)));
    });
  const outcome = createHttpClient({ adapter, onFailure: () => {} })
    .get('/changes')
    .catch((error) => error);

  for (let chunk = 0; chunk < 5; chunk++) {
    await jest.advanceTimersByTimeAsync(29_000);
    request.onDownloadProgress({});
  }
  expect(request.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toMatchObject({ status: 0, code: 'timeout' });
});

test('a failing sync is tried again ever more slowly, but at least once a minute, until it is stopped', async () => {
  const controller = new AbortController();
  const tries = [];
  const sync = async () => {
    tries.push(Date.now());
    throw new Error('Down');
  };
  createScheduler(sync, { link: { progress: 0 }, signal: controller.signal, onChange: () => {} })();
  await jest.advanceTimersByTimeAsync(600_000);
  controller.abort();

  const pauses = tries.slice(1).map((time, index) => time - tries[index]);
  expect(pauses[0]).toBeLessThanOrEqual(2000);
  expect(pauses.at(-1)).toBeGreaterThan(40_000);
  expect(Math.max(...pauses)).toBeLessThanOrEqual(60_000);
  expect(jest.getTimerCount()).toBe(0);
});
