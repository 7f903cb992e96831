import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { startServer } from '../server.js';
import { logIn, withClockAhead } from './support/accounts.js';
import { backendPerTest } from './support/backend.js';
import { tableText } from './support/tableText.js';

const backend = backendPerTest();
const { clerk, viewer } = TEST_USERS;
// As a proxy on the same machine reports its callers.
const OFFICE = { 'X-Forwarded-For': '192.0.2.1' };
const HOME = { 'X-Forwarded-For': '192.0.2.2' };

const tally = async (times, request) => {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => request(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
};

const guess = (from, user = clerk, server = backend) => logIn(server, user, 'a guess').set(from);

test('ten wrong passwords stop that account at that address for a while, however it is spelled', async () => {
  const spelled = (index) => ({ email: `${' '.repeat(index)}Clerk@sanara.test` });
  expect(await tally(15, (index) => guess(OFFICE, spelled(index)))).toEqual({ 401: 10, 429: 5 });

  const refused = await logIn(backend, clerk).set(OFFICE).expect(429);
  expect(refused.body.code).toBe('too_many_requests');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(800);
  expect(await tableText(backend, ['requestCounts'])).not.toMatch(/clerk|192\.0/);

  await backend.site.db
    .updateTable('requestCounts')
    .set({ expiresAt: new Date(0).toISOString() })
    .execute();
  await logIn(backend, clerk).set(OFFICE).expect(200);
});

test('one person’s failures lock out neither their office nor themselves elsewhere', async () => {
  expect(await tally(310, () => guess(OFFICE))).toEqual({ 401: 10, 429: 300 });

  await logIn(backend, viewer).set(OFFICE).expect(200);
  await logIn(backend, clerk).set(HOME).expect(200);
});

test('guesses at one account from many addresses stop at a hundred', async () => {
  expect(await tally(105, (index) => guess({ 'X-Forwarded-For': `192.0.2.${index}` }))).toEqual({ 401: 100, 429: 5 });
});

test('right passwords are never limited, even all at once', async () => {
  expect(await tally(40, () => logIn(backend, clerk))).toEqual({ 200: 40 });
});

test('a limit reached while the clock was a year ahead ends when it is put back', async () => {
  expect(await withClockAhead(() => tally(11, () => guess(OFFICE)))).toEqual({ 401: 10, 429: 1 });

  await logIn(backend, clerk).set(OFFICE).expect(200);
});

test('a new password lifts the limit', async () => {
  expect(await tally(11, () => guess(OFFICE))).toEqual({ 401: 10, 429: 1 });
  await backend.admin.post(`/users/${backend.sessions.clerk.user.id}/password`, { password: 'handed-over' });

  await logIn(backend, clerk, 'handed-over').set(OFFICE).expect(200);
});

test('a signed-in device cannot guess the current password without limit', async () => {
  const change = (currentPassword) =>
    backend.clerk.post('/auth/password', { currentPassword, newPassword: 'taken over' });

  expect(await tally(10, () => change('a guess'))).toEqual({ 400: 10 });
  await change(TEST_PASSWORD).expect(429);
});

test('two backends on one database share one count', async () => {
  const second = await startServer({ ...backend.site, close: async () => {} });
  const counts = await tally(24, (index) => guess(OFFICE, clerk, index % 2 ? second : backend));
  await second.stop();

  expect(counts).toEqual({ 401: 10, 429: 14 });
});
