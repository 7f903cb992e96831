import { fork } from 'node:child_process';
import { once } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { api } from '../services/api/client';
import { queryClient } from '../stores/queryClient';
import { signOut } from '../stores/sessionStore';

// Jest has no XMLHttpRequest, so axios runs as it does in Node.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

const PATIENCE = { timeout: 30_000 };

let server;

const shown = (text) => screen.findByText(text, {}, PATIENCE);
const press = async (text) => fireEvent.press(await shown(text));
const type = async (testID, text) => fireEvent.changeText(await screen.findByTestId(testID, {}, PATIENCE), text);

const setConnected = (isConnected) => {
  const noSignal = (config) => Promise.reject({ isAxiosError: true, config });
  api.defaults.adapter = isConnected ? 'http' : noSignal;
  act(() => void NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
};

beforeAll(() => {
  server = fork(require.resolve('./support/backendProcess.mjs'), { execArgv: [] });
  Object.assign(api.defaults, { adapter: 'http', proxy: false });
});

afterAll(async () => {
  await signOut();
  queryClient.clear();
  server.disconnect();
});

test('a clerk signs in, registers a walk-in and takes attendance offline, and the server then has the same dashboard', async () => {
  const [{ url, courseId }] = await once(server, 'message');
  renderRouter('./app');
  // The router's helper installs fake timers, which would time out real requests.
  jest.useRealTimers();
  // Replies come when they come, so React schedules its own work, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await type('address', url);
  await press('Continue');
  await type('email', TEST_USERS.clerk.email);
  await type('password', TEST_PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await shown('Up to date');

  setConnected(false);
  act(() => router.push(`/courses/${courseId}`));
  await press('Take attendance');
  fireEvent.press(within(await screen.findByLabelText('Awa Sy', {}, PATIENCE)).getByRole('radio', { name: 'Absent' }));
  fireEvent.press(screen.getByRole('button', { name: 'Walk-in' }));
  await press('Register a new person');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Coumba Dia');
  await press('Female');
  fireEvent.changeText(screen.getByLabelText('Age, birth year or date'), '1994');
  await press('Register and mark present');
  await screen.findByLabelText('Coumba Dia', {}, PATIENCE);
  await press('Save');
  await shown(/Attendance saved on this device/);

  act(() => router.dismissTo('/'));
  await shown('50.0%');
  await shown('Offline · 3 changes to send');
  await press('Start a session');
  for (const name of [/^Breun/, /Net mending/, /Training/, /Not chosen yet/])
    fireEvent.press(await screen.findByRole('radio', { name }, PATIENCE));
  await press('Start and take the roll');
  await shown('Nobody is enrolled yet');
  act(() => router.dismissTo('/'));

  setConnected(true);
  await shown('Up to date');
  await waitFor(() => expect(screen.queryByTestId('sync-banner')).toBeNull(), PATIENCE);
  expect((await api.get('/dashboard')).data).toMatchObject({ students: 2, courses: { active: 2 }, attendanceRate: 50 });
}, 300_000);
