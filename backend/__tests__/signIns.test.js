import jwt from 'jsonwebtoken';
import { countRows } from '../../common/queries/rows.js';
import { stubOf } from '../../common/rules/accounts.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { up as clearClosedAccounts } from '../migrations/015-closedAccounts.js';
import { changeUser, lastUsedDaysAgo, logIn, outcomeOf, signedInAs, withClockAhead } from './support/accounts.js';
import { backendPerTest } from './support/backend.js';

const backend = backendPerTest();
const { clerk } = TEST_USERS;
const clerkPath = () => `/users/${backend.sessions.clerk.user.id}`;
const signInPhone = (details) => signedInAs(backend, clerk, TEST_PASSWORD, { device: 'TECNO KG5', ...details });
const listedPhones = async () =>
  (await bodyOf(backend.admin.get('/devices'))).items.filter(({ device }) => device === 'TECNO KG5');

// The times of a device's contacts are noted after the reply.
const phoneOnce = async (isReady) => {
  const [phone] = await listedPhones();
  return isReady(phone) ? phone : phoneOnce(isReady);
};

describe('signing in', () => {
  test('ignores the case of the address, and answers alike for a wrong password and an unknown address', async () => {
    const { user } = await bodyOf(logIn(backend, { email: ' Clerk@Sanara.test' }));
    const wrong = await logIn(backend, clerk, 'not the password').expect(401);
    const unknown = await logIn(backend, { email: 'nobody@sanara.test' }).expect(401);

    expect(user).toMatchObject(clerk);
    expect(wrong.body).toEqual({ code: 'wrong_credentials', message: 'Wrong credentials' });
    expect(unknown.body).toEqual(wrong.body);
  });

  test('refuses bodies of the wrong shape without failing', async () => {
    const bodies = [[], { email: { a: 1 }, password: [] }, { email: ['a@b.c'], password: null, code: {} }];
    for (const path of ['/login', '/password', '/recovery', '/recovery/check', '/recovery/password']) {
      for (const body of bodies)
        expect(await outcomeOf(backend.clerk.post(`/auth${path}`, body))).toBe('400 invalid_input');
    }
  });

  test('lasts 30 days from the last use', async () => {
    const phone = await signInPhone();
    await lastUsedDaysAgo(backend, 'clerk', 29.9);
    await phone.get('/auth/me').expect(200);
    await phoneOnce(({ lastUsedAt }) => Date.now() - Date.parse(lastUsedAt) < 60_000);
    await lastUsedDaysAgo(backend, 'clerk', 30.1);

    expect(await outcomeOf(phone.get('/auth/me'))).toBe('401 signed_out');
  });

  test('ends at sign-out, on that device alone', async () => {
    const phone = await signInPhone();
    await phone.post('/auth/logout').expect(204);

    expect(await outcomeOf(phone.get('/auth/me'))).toBe('401 signed_out');
    await backend.clerk.get('/auth/me').expect(200);
  });

  test('ends later by its token’s stub, which opens nothing and cannot be made from its id', async () => {
    const phone = await signInPhone();
    const endBy = (stub) => backend.nobody.post('/auth/logout/late', { stub }).expect(204);
    await apiClient(backend.url, stubOf(phone.token)).get('/auth/me').expect(401);
    await endBy(stubOf(jwt.sign(jwt.decode(phone.token), 'another key')));
    await endBy('no stub');
    await phone.get('/auth/me').expect(200);

    await endBy(stubOf(phone.token));
    expect((await phone.get('/auth/me')).body).toMatchObject({ code: 'signed_out', unlisted: true });
  });

  test('ends on the other devices when the password changes, which takes the current one', async () => {
    const phone = await signInPhone();
    const change = (currentPassword) => phone.post('/auth/password', { currentPassword, newPassword: 'كلمة سر جديدة' });

    expect(await outcomeOf(change('a guess'))).toBe('400 wrong_password');
    await change(TEST_PASSWORD).expect(200);

    await phone.get('/students').expect(200);
    await backend.clerk.get('/students').expect(401);
    await backend.viewer.get('/students').expect(200);
    await logIn(backend, clerk, 'كلمة سر جديدة').expect(200);
  });
});

describe('devices', () => {
  test('are listed with their user and last sync, once however often they sign in', async () => {
    const first = await signInPhone();
    const phone = await signInPhone({ previousToken: first.token });
    expect(await listedPhones()).toMatchObject([
      { userName: clerk.name, status: 'signedIn', current: false, lastSyncAt: null },
    ]);

    await phone.get('/changes').expect(200);

    const { lastSyncAt, createdAt } = await phoneOnce((listed) => listed.lastSyncAt);
    expect(lastSyncAt >= createdAt).toBe(true);
  });

  const CLOSINGS = {
    deactivated: () => changeUser(backend, 'clerk', { active: false }),
    deleted: () => backend.admin.delete(clerkPath()),
  };

  test.each(Object.keys(CLOSINGS))('are cleared when their user is %s, or was before an upgrade', async (closing) => {
    const phone = await signInPhone();
    await lastUsedDaysAgo(backend, 'clerk', 200);
    await CLOSINGS[closing]();
    expect(await listedPhones()).toMatchObject([{ status: 'revoked' }]);

    await backend.site.db.updateTable('signIns').set({ revokedAt: null }).execute();
    await clearClosedAccounts(backend.site.db);
    expect(await outcomeOf(phone.get('/changes'))).toBe('401 device_revoked');
    await backend.viewer.get('/changes').expect(200);
  });

  test('stay listed, with a true last use, when the clock jumps a year and is put back', async () => {
    await signInPhone();
    const later = await withClockAhead(signInPhone);
    await later.get('/auth/me').expect(200);

    await phoneOnce(({ lastUsedAt }) => Date.parse(lastUsedAt) <= Date.now());
    expect(await listedPhones()).toMatchObject([{ status: 'signedIn' }, { status: 'signedIn' }]);
  });

  const MISHAPS = {
    'gets a new password': () => backend.admin.post(`${clerkPath()}/password`, { password: 'handed-over' }),
    'stays away for months': () => lastUsedDaysAgo(backend, 'clerk', 200),
  };

  test.each(Object.keys(MISHAPS))('hear that they are revoked, before or after their user %s', async (mishap) => {
    const phones = [await signInPhone(), await signInPhone()];
    const [first, second] = await listedPhones();

    await backend.admin.delete(`/devices/${first.id}`).expect(204);
    await MISHAPS[mishap]();
    await logIn(backend, TEST_USERS.viewer).expect(200);
    expect((await listedPhones()).map(({ status }) => status).sort()).toEqual(['ended', 'revoked']);
    await backend.admin.delete(`/devices/${second.id}`).expect(204);

    for (const phone of phones) expect(await outcomeOf(phone.get('/changes'))).toBe('401 device_revoked');
    expect(await phoneOnce(({ status }) => status === 'cleared')).toMatchObject({ userName: clerk.name });
  });

  test('get nothing with a token from an earlier key, except word that they are revoked', async () => {
    await signInPhone();
    const [{ id }] = await listedPhones();
    const phone = apiClient(backend.url, jwt.sign({}, 'an earlier key', { jwtid: id }));

    expect(await outcomeOf(phone.get('/auth/me'))).toBe('401 signed_out');
    await backend.admin.delete(`/devices/${id}`);
    expect(await outcomeOf(phone.get('/auth/me'))).toBe('401 device_revoked');
  });

  test('are forgotten after a silent year, or a month for a shared computer, unless revoked', async () => {
    const lost = await signInPhone();
    await backend.admin.delete(`/devices/${(await listedPhones())[0].id}`);
    await signInPhone();
    await signInPhone({ sharedComputer: true });
    const listedAfter = async (days) => {
      await lastUsedDaysAgo(backend, 'clerk', days);
      await logIn(backend, TEST_USERS.viewer);
      return listedPhones();
    };

    expect(await listedAfter(31)).toMatchObject([{ sharedComputer: false }, { sharedComputer: false }]);
    expect(await listedAfter(366)).toMatchObject([{ status: 'revoked' }]);
    await lastUsedDaysAgo(backend, 'viewer', 31);
    await listedAfter(400);
    expect(await countRows(backend.site.db, 'signIns', { userId: backend.sessions.clerk.user.id })).toBe(1);
    expect(await outcomeOf(lost.get('/auth/me'))).toBe('401 device_revoked');
  });
});
