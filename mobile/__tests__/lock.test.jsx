import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import LockScreen from '../components/lock/LockScreen';
import { api } from '../services/api/client';
import * as files from '../services/database/files';
import { keyring } from '../services/keys/keyring';
import { forgetSession } from '../services/sessionVault';
import { signIn } from '../stores/accountStore';
import { lockWhenAway, useIsCovered } from '../stores/lockStore';
import { restoreSession, useSession } from '../stores/sessionStore';
import * as expoSqlite from './support/expoSqlite';
import { items as secureItems } from './support/secureStore';

const LOGIN = { email: 'clerk@sanara.test', password: 'a long password' };
const SESSION = {
  token: `claims.${'s'.repeat(22)}the-half-kept-secret!`,
  user: { id: 'clerk', name: 'Awa Sy', email: LOGIN.email, role: 'clerk' },
  serverId: 'server',
  deviceKeys: { first: 'ab'.repeat(32) },
};

const setOnline = (isOnline) => {
  const reply = { status: 200, headers: { 'sanara-time': String(Date.now()) }, data: SESSION };
  api.defaults.adapter = async (config) =>
    isOnline ? { ...reply, config } : Promise.reject({ isAxiosError: true, config });
};

const restart = () => {
  useSession.setState(useSession.getInitialState());
  return restoreSession();
};

const Cover = () => (useIsCovered() ? <LockScreen /> : null);

const enter = async (label, text, button) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  if (button) fireEvent.press(screen.getByText(button));
};

let ring;

beforeEach(async () => {
  Date.now.mockRestore?.();
  secureItems.clear();
  await AsyncStorage.clear();
  await restart();
  setOnline(true);
  await signIn(LOGIN);
  setOnline(false);
  ({ ring } = useSession.getState());
});

test('the key is in the secure store alone, and a restart opens the encrypted token with it', async () => {
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect([LOGIN.email, LOGIN.password, 'kept-secret', ring.key].filter((text) => stored.includes(text))).toEqual([
    LOGIN.email,
  ]);
  expect(secureItems.get('sanara.heldKey')).toContain(ring.key);

  await restart();
  expect(useSession.getState()).toMatchObject({ token: SESSION.token, ring, isLocked: false });
});

test('a phone that comes back after half an hour is locked, and opens offline by password and then by PIN', async () => {
  const stop = lockWhenAway();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * 60_000);
  await AppState.addEventListener.mock.lastCall[1]('active');
  stop();
  expect(useSession.getState()).toMatchObject({ isLocked: true, token: SESSION.token });
  expect(secureItems.has('sanara.heldKey')).toBe(false);

  render(<Cover />);
  await enter('Password', LOGIN.password, 'Unlock');
  await enter('New PIN', '271828', 'Save PIN');
  await waitFor(() => expect(screen.toJSON()).toBeNull());

  Date.now.mockReturnValue(0);
  await act(restart);
  expect(useSession.getState()).toMatchObject({ isLocked: true, token: null, ring: null });
  await enter('PIN', '271828');
  await waitFor(() => expect(useSession.getState()).toMatchObject({ isLocked: false, token: SESSION.token }));
});

test('without the secure store the password opens nothing, until the server vouches for it', async () => {
  secureItems.clear();
  await restart();
  render(<Cover />);
  await enter('Password', LOGIN.password, 'Unlock');
  await screen.findByText('This is not your current password');

  setOnline(true);
  await enter('Password', LOGIN.password, 'Unlock');
  await waitFor(() => expect(useSession.getState()).toMatchObject({ isLocked: false, ring }));
});

test('a phone that is killed as it hears that it is lost drops its password at the next launch', async () => {
  await forgetSession({ clearedBy: 'device_revoked' });
  await restart();
  expect(await keyring.openByPassword(ring.id, LOGIN.password)).toBeNull();

  setOnline(true);
  await signIn(LOGIN);
  expect(useSession.getState().ring).toEqual(ring);
});

test('SQLCipher gets the raw key before anything else, and a build without it keeps no register', async () => {
  await files.open({ name: 'own.db', key: ring.key });
  expect(expoSqlite.files.get('own.db').key).toBe(ring.key);

  expoSqlite.build.cipherVersions = [];
  await expect(files.open({ name: 'other.db', key: ring.key })).rejects.toThrow('no SQLCipher');
});
