import { create } from 'zustand';
import { invalidField } from '../../common/rules/refusal.js';
import { api } from '../services/api/client';
import { deviceLabel } from '../services/deviceLabel';
import { queryClient } from './queryClient';
import { setServerAddress, setUser, startSession, useSession } from './sessionStore';

const NOTHING_TYPED = { email: '', temporaryPassword: '' };

/** What one sign-in screen hands to the next, so that it isn't typed twice. It is never stored or put in an address. */
export const useTyped = create(() => NOTHING_TYPED);

export const connectTo = async (address) => {
  try {
    await api.get('/health', { baseURL: `${address}/api`, timeout: 15_000 });
  } catch {
    // Android and iOS refuse plain http in a released app.
    throw invalidField('address', address.startsWith('https:') ? 'server_not_found' : 'server_needs_https');
  }
  queryClient.clear();
  await setServerAddress(address);
};

export const signIn = async ({ email, password, sharedComputer }) => {
  const previousToken = sharedComputer ? null : useSession.getState().endedToken;
  const device = { device: deviceLabel(), sharedComputer, previousToken };
  const { data } = await api.post('/auth/login', { email, password, ...device });
  useTyped.setState({ ...NOTHING_TYPED, ...(data.user.mustChangePassword && { temporaryPassword: password }) });
  await startSession(data, { sharedComputer });
};

export const setUpSite = async (values) => {
  const { data } = await api.post('/auth/setup', { ...values, device: deviceLabel() });
  await startSession(data);
};

export const changePassword = async (passwords) => {
  const { data: user } = await api.post('/auth/password', passwords);
  await setUser(user);
  useTyped.setState(NOTHING_TYPED);
};

useSession.subscribe(({ user }, before) => before.user && !user && useTyped.setState(NOTHING_TYPED));
