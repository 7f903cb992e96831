import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Platform } from 'react-native';
import SignIn from '../app/(auth)/sign-in';
import { api } from '../services/api/client';
import { queryClient } from '../stores/queryClient';
import { restoreSession, setServerAddress, useSession } from '../stores/sessionStore';

jest.mock('expo-device', () =>
  require('react-native').Platform.select({
    android: { brand: 'TECNO', modelName: 'TECNO KG5k', osName: 'TECNO/KG5k:11/RP1A', osVersion: '11' },
    ios: { brand: 'Apple', modelName: 'iPhone SE', osName: 'iOS', osVersion: '17.5' },
  }),
);

const SERVER = 'https://sanara.test';
const BODIES = {
  '/health': { status: 'ok' },
  '/auth/options': { needsSetup: false },
  '/auth/login': { token: 'token', user: { role: 'clerk' }, serverId: 'server' },
};

// Sanara at one address, someone else's web site at a second, and nothing anywhere else.
const network = jest.fn(async (config) => {
  if (config.baseURL === 'https://portal.test/api') return { config, status: 200, headers: {}, data: '<html>' };
  if (config.baseURL !== `${SERVER}/api`) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  return { config, status: 200, headers: { 'sanara-time': String(Date.now()) }, data: BODIES[config.url] };
});

const launch = async () => {
  await restoreSession();
  render(
    <QueryClientProvider client={queryClient}>
      <SignIn />
    </QueryClientProvider>,
  );
};

const connectTo = (address) => {
  fireEvent.changeText(screen.getByTestId('address'), address);
  fireEvent.press(screen.getByText('Continue'));
};

beforeEach(async () => {
  api.defaults.adapter = network;
  await AsyncStorage.clear();
});

test('a phone asks for its server once, and understands a pasted page address', async () => {
  await launch();
  connectTo(' Sanara.test/students?page=2');
  await screen.findByTestId('password');
  screen.unmount();

  await launch();
  expect(await screen.findByText(SERVER)).toBeOnTheScreen();
  expect(screen.queryByText('This is a shared computer')).toBeNull();
});

test.each([
  ['mistyped.test', /Check it/],
  ['portal.test', /Check it/],
  ['http://sanara.test', /starts with https/],
])('%s does not replace the server, since Sanara is not there', async (address, advice) => {
  await setServerAddress(SERVER);
  await launch();
  fireEvent.press(screen.getByText('Change server'));
  connectTo(address);

  expect(await screen.findByText(advice)).toBeOnTheScreen();
  expect(useSession.getState().serverAddress).toBe(SERVER);
});

test('signing in names the phone as an administrator would know it', async () => {
  await setServerAddress(SERVER);
  await launch();
  fireEvent.changeText(screen.getByTestId('email'), 'clerk@sanara.test');
  fireEvent.changeText(screen.getByTestId('password'), 'a long password');
  fireEvent(screen.getByTestId('password'), 'submitEditing');

  await waitFor(() => expect(useSession.getState().token).toBe('token'));
  const [login] = network.mock.calls.find(([{ url }]) => url === '/auth/login');
  const label = Platform.select({ android: 'TECNO KG5k · Android 11', ios: 'Apple iPhone SE · iOS 17.5' });
  expect(JSON.parse(login.data).device).toBe(label);
});
