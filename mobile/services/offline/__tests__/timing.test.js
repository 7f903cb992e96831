import { jest } from '@jest/globals';
import { CanceledError } from 'axios';
import { createCountdown } from '../link/countdown.js';
import { createHttpClient } from '../link/httpClient.js';
import { createLink } from '../link/link.js';
import { createPace } from '../link/pace.js';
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

  // The system takes a body at once, and sends it unseen.
  await jest.advanceTimersByTimeAsync(0);
  request.onUploadProgress({ upload: true, loaded: 200_000 });
  await jest.advanceTimersByTimeAsync(40_000);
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

test('a sync that is cut after some progress is tried again at once, however many failed before', async () => {
  const [controller, link, tries] = [new AbortController(), { progress: 0 }, []];
  const sync = async () => {
    if (tries.push(Date.now()) === 6) link.progress++;
    if (tries.length === 8) controller.abort();
    throw Object.assign(new Error('Cut'), { status: 0 });
  };
  createScheduler(sync, { link, signal: controller.signal, onChange: () => {} })();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(tries[5] - tries[4]).toBeGreaterThan(20_000);
  expect(tries[6] - tries[5]).toBeLessThanOrEqual(200);
  expect(tries[7] - tries[6]).toBeLessThanOrEqual(2000);
});

test('a request grows on a fast link, fits a slow one, halves after a cut, and starts small in the next transfer', async () => {
  const pace = createPace({ least: 20, first: 500, most: 5000 });
  const sizeAfter = async (ms, failure) => {
    const request = async () => (jest.advanceTimersByTime(ms), failure && Promise.reject(failure));
    await pace.run(request).catch(() => {});
    return pace.size;
  };

  expect(await sizeAfter(30)).toBe(5000);
  expect(await sizeAfter(10, { status: 0 })).toBe(2500);
  expect(await sizeAfter(10, { status: 401 })).toBe(2500);
  expect(await sizeAfter(25_000)).toBe(600);
  pace.reset();
  expect(pace.size).toBe(500);
});

test('a link is quick while one of its last three replies was, and not after a failure', () => {
  const link = createLink({});
  const isQuickAfter = (elapsed) => (link.onReply({ headers: { 'sanara-time': Date.now() }, elapsed }), link.isQuick);

  expect([80, 900, 900, 900, 80].map(isQuickAfter)).toEqual([true, true, true, false, true]);
  link.onFailure({ status: 0 });
  expect([link.isQuick, isQuickAfter(900)]).toEqual([false, false]);
});

test('the time left follows the recent speed, and forgets it during a long stop', () => {
  const countdown = createCountdown();
  const after = (ms, left) => (jest.advanceTimersByTime(ms), countdown(left));

  after(0, 1000);
  expect(after(3_600_000, 900)).toMatchObject({ done: 100, msLeft: null, isLong: false });
  expect(after(5000, 800)).toMatchObject({ done: 200, msLeft: 40_000, isLong: true });
  expect(after(1000, 820)).toMatchObject({ done: 200, msLeft: 41_000 });
  expect(after(600_000, 820).msLeft).toBeNull();
  expect(after(1000, 0)).toBeNull();
});
