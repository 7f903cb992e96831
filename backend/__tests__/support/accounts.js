import { jest } from '@jest/globals';
import { apiClient, bodyOf } from '../../../dev/apiClient.js';
import { TEST_PASSWORD } from '../../../dev/logins.js';

export const logIn = ({ url }, { email }, password = TEST_PASSWORD, device = {}) =>
  apiClient(url).post('/auth/login', { email, password, ...device });

/** Signs in on one more device, and gives its client, with its `token`. */
export const signedInAs = async (backend, ...login) => {
  const { token } = await bodyOf(logIn(backend, ...login));
  return { ...apiClient(backend.url, token), token };
};

/** A reply as its status, followed by its code if it is a refusal. */
export const outcomeOf = async (request) => {
  const { status, body } = await request;
  return [status, body.code].filter(Boolean).join(' ');
};

export const lastUsedDaysAgo = ({ site, sessions }, role, days) => {
  const then = new Date(Date.now() - days * 86_400_000).toISOString();
  return site.db
    .updateTable('signIns')
    .set({ createdAt: then, lastUsedAt: then })
    .where('userId', '=', sessions[role].user.id)
    .execute();
};

/** Does `work` with the clock over a year ahead, then puts it back. */
export const withClockAhead = async (work) => {
  const timers = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'];
  const doNotFake = [...timers, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'];
  jest.useFakeTimers({ now: Date.now() + 370 * 86_400_000, doNotFake });
  try {
    return await work();
  } finally {
    jest.useRealTimers();
  }
};

export const changeUser = async ({ admin, sessions }, role, changes) => {
  const path = `/users/${sessions[role].user.id}`;
  return admin.put(path, { ...(await bodyOf(admin.get(path))), ...changes });
};
