import { backendOnDisk, backUp, restore } from '../../../../backend/__tests__/support/operator.js';
import { stubOf } from '../../../../common/rules/accounts.js';
import { apiClient } from '../../../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../../../dev/logins.js';
import { isAway } from '../keys/presence.js';
import { unseal } from '../keys/sealing.js';
import { bodyOf, expectSameAsServer, fieldPerTest, openStudent } from './support/field.js';
import { createLockedPhone } from './support/lockedPhone.js';

const field = fieldPerTest();
const NEW_PASSWORD = 'another long password';

const rename = async (phone, student, fullName) => {
  phone.network = 'down';
  await (
    await openStudent(phone, student)
  )({ fullName });
};

const namesAt = async ({ site }) =>
  (await site.db.selectFrom('students').select('fullName').orderBy('fullName').execute()).map((row) => row.fullName);

/** A device that was closed with one unsent change. */
const leaveWork = async () => {
  const device = await createLockedPhone();
  const phone = await device.signIn(field);
  await phone.sync();
  await rename(phone, field.awa, 'Awa Sow');
  return { device: device.restart(), ring: phone.ring, session: phone.session };
};

const expectWorkToArrive = async (phone, backend = field) => {
  expect(phone.unsent).toHaveLength(1);
  await phone.sync();
  expect(await namesAt(backend)).toEqual(['Awa Sow', 'Binta Ba']);
};

const changePassword = ({ token }, currentPassword = TEST_PASSWORD) =>
  bodyOf(apiClient(field.url, token).post('/auth/password', { currentPassword, newPassword: NEW_PASSWORD }));

/** Restores an archive on another machine. */
const moveTo = async (archive) => {
  const machine = await backendOnDisk({ users: {} });
  await restore(machine.site, archive);
  return machine;
};

describe('unsent work reaches the server after', () => {
  test('a forgotten PIN, which five wrong tries remove', async () => {
    const { device, ring, session } = await leaveWork();
    const guess = async (times) => {
      for (let tries = 0; tries < times; tries++)
        expect(await device.restart().keyring.openByPin(ring.id, '000000')).toBeNull();
    };
    await device.keyring.setPin(ring, '271828');
    await guess(4);
    expect(await device.keyring.openByPin(ring.id, '271828')).toEqual(ring);
    await guess(4);
    expect(await device.keyring.describe(ring.id)).toMatchObject({ hasPin: true });
    await guess(1);
    expect(await device.keyring.openByPin(ring.id, '271828')).toBeNull();

    const opened = await device.keyring.openByPassword(ring.id, TEST_PASSWORD);
    await expectWorkToArrive(await device.open(field, session, opened));
  });

  test('a password that an administrator has reset', async () => {
    const { device, session } = await leaveWork();
    await bodyOf(field.admin.post(`/users/${session.user.id}/password`, { password: 'a temporary one' }));
    const phone = await device.signIn(field, { password: 'a temporary one' });
    await changePassword(phone.session, 'a temporary one');
    await expectWorkToArrive(phone);
  });

  test('a password changed elsewhere, which then replaces the old one here', async () => {
    const { device, ring } = await leaveWork();
    await changePassword(field.sessions.clerk);
    expect(await device.keyring.openByPassword(ring.id, TEST_PASSWORD)).toEqual(ring);

    await expectWorkToArrive(await device.signIn(field, { password: NEW_PASSWORD }));
    expect(await device.keyring.openByPassword(ring.id, TEST_PASSWORD)).toBeNull();
    expect(await device.keyring.openByPassword(ring.id, NEW_PASSWORD)).toEqual(ring);
  });

  test('a restore on another machine, which brings back an earlier password', async () => {
    const archive = await backUp(field.site);
    const { device, ring } = await leaveWork();
    await device.keyring.setPassword(ring, NEW_PASSWORD);
    const machine = await moveTo(archive);
    await expectWorkToArrive(await device.signIn(machine), machine);
  });

  test('a restore of an archive that has other keys, as those of 0.2.1 do', async () => {
    const { db } = field.site;
    const archive = await backUp(field.site);
    await db.updateTable('siteKeys').set({ id: 'later', secret: 'made since the archive' }).execute();
    const { device, ring } = await leaveWork();
    await device.keyring.setPassword(ring, NEW_PASSWORD);
    await restore(field.site, archive);
    await expectWorkToArrive(await device.signIn(field));
  });

  test('the loss of the site’s key and a change of password together, once the earlier password is given', async () => {
    const { device, ring } = await leaveWork();
    await field.site.db.updateTable('siteKeys').set({ id: 'other', secret: 'of another machine' }).execute();
    await changePassword(field.sessions.clerk);
    const fresh = await device.signIn(field, { password: NEW_PASSWORD });
    await fresh.sync();
    await rename(fresh, field.binta, 'Binta Bâ');
    expect(await device.keyring.earlierThan(fresh.ring)).toEqual([{ ...ring, key: null }]);
    expect(device.fileNames()).toHaveLength(2);

    await device.keyring.signOut({ isLost: true });
    expect(await device.keyring.recover(fresh.ring, { password: 'not that one' })).toBe(false);
    expect(await device.keyring.recover(fresh.ring, { password: TEST_PASSWORD })).toBe(true);
    const phone = await device.open(field, fresh.session, fresh.ring);
    expect(phone.unsent.map(({ input }) => input.fullName)).toEqual(['Awa Sow', 'Binta Bâ']);
    await phone.sync();
    expect(await namesAt(field)).toEqual(['Awa Sow', 'Binta Bâ']);
    await expectSameAsServer(field, phone);
    expect([device.fileNames().length, device.rings.size, device.faults]).toEqual([1, 1, []]);
  });

  test('being reported lost, when only signing in opens the device', async () => {
    const { device, ring } = await leaveWork();
    await device.keyring.setPin(ring, '271828');
    await device.keyring.signOut({ isLost: true });
    expect(await device.keyring.openByPin(ring.id, '271828')).toBeNull();
    expect(await device.keyring.openByPassword(ring.id, TEST_PASSWORD)).toBeNull();
    await expectWorkToArrive(await device.signIn(field));
  });

  test('the storage has filled up, when a PIN’s tries cannot be counted', async () => {
    const { device, ring } = await leaveWork();
    await device.keyring.setPin(ring, '271828');
    device.isFull = true;
    await expect(device.keyring.openByPin(ring.id, '271828')).rejects.toThrow('no room');
    expect(await device.keyring.openByPassword(ring.id, TEST_PASSWORD)).toEqual(ring);
    await expectWorkToArrive(await device.signIn(field));
  });
});

test('each user has a database and a key of their own, which another’s sign-in does not open', async () => {
  const { device, ring } = await leaveWork();
  const admin = await device.signIn(field, { role: 'admin' });
  const stored = device.rings.get(ring.id);
  const [[keyId, adminsKey]] = Object.entries(admin.session.deviceKeys);

  expect([admin.unsent, device.fileNames().length]).toEqual([[], 2]);
  expect(stored).not.toContain(ring.key);
  expect(JSON.parse(stored).byKey[keyId]).toMatch(/^\w{144}$/);
  expect(unseal(adminsKey, JSON.parse(stored).byKey[keyId])).toBeNull();
});

test('wrong passwords slow down, and a restart starts the pause again', async () => {
  const { device, ring } = await leaveWork();
  const isPausedAfter = async (seconds) => {
    device.uptime += seconds * 1000;
    return (await device.keyring.describe(ring.id)).isPaused;
  };
  for (let tries = 0; tries < 4; tries++) await device.keyring.openByPassword(ring.id, 'a guess');
  expect(await isPausedAfter(0)).toBe(false);

  for (const seconds of [15, 30, 60, 60]) {
    await device.keyring.openByPassword(ring.id, 'a guess');
    expect([await isPausedAfter(seconds - 1), await isPausedAfter(1)]).toEqual([true, false]);
  }
  device.restart();
  expect(await isPausedAfter(59)).toBe(true);
  await device.keyring.openByPassword(ring.id, TEST_PASSWORD);
  expect(await isPausedAfter(0)).toBe(false);
});

test.each([
  [29, false],
  [30, true],
  [-1, false],
  [-600, true],
])('%i minutes after its user was last seen, the app is locked: %s', (minutes, isLocked) =>
  expect(isAway({ seenAt: 0, minutes: 30 }, minutes * 60_000)).toBe(isLocked),
);

test('a token’s stub opens nothing, but hears that its device is lost, and ends at the next sign-in', async () => {
  const ask = async ({ token }) => (await apiClient(field.url, stubOf(token)).get('/auth/me')).body;
  const [lost, replaced] = [await field.signIn(), await field.signIn()];
  expect(await ask(lost)).toEqual({ code: 'signed_out', message: expect.any(String) });

  const login = { ...TEST_USERS.clerk, password: TEST_PASSWORD, previousToken: stubOf(replaced.token) };
  await bodyOf(field.nobody.post('/auth/login', login));
  await field.site.db.updateTable('signIns').set({ revokedAt: new Date().toISOString() }).execute();
  expect(await ask(lost)).toMatchObject({ code: 'device_revoked' });
  expect(await ask(replaced)).toMatchObject({ unlisted: true });
});
