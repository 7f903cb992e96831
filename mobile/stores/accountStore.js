import { create } from 'zustand';
import { invalidField } from '../../common/rules/refusal.js';
import { api } from '../services/api/client';
import { deviceLabel } from '../services/deviceLabel';
import { keyring } from '../services/keys/keyring';
import { sendLateSignOuts, signOutLater } from '../services/lateSignOuts';
import { watchNetwork } from '../services/network';
import { queryClient } from './queryClient';
import { askIfRevoked, setServerAddress, setUser, startSession, useSession } from './sessionStore';

const NOTHING_TYPED = { email: '', temporaryPassword: '', unanswered: [] };
const CHECK_IN_EVERY_MS = 30_000;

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

/** It also replaces a session that is locked or unconverted. `options` are axios's. */
export const signIn = async ({ email, password, sharedComputer }, options) => {
  const { endedToken, stub: replaced } = useSession.getState();
  const device = { device: deviceLabel(), sharedComputer, previousToken: sharedComputer ? null : endedToken };
  const { data } = await api.post('/auth/login', { email, password, ...device }, options);
  useTyped.setState({ ...NOTHING_TYPED, ...(data.user.mustChangePassword && { temporaryPassword: password }) });
  await startSession(data, { password, sharedComputer });
  // Only now, so that a lost reply leaves the device with a token that works.
  if (replaced) await signOutLater(replaced);
};

export const setUpSite = async (values) => {
  const { data } = await api.post('/auth/setup', { ...values, device: deviceLabel() });
  await startSession(data, { password: values.password });
};

// A change whose reply was lost may have landed, and its password is then the current one.
const postPasswordChange = async (newPassword, [currentPassword, ...others]) => {
  try {
    if (currentPassword === newPassword) return await api.post('/auth/password/check', { password: newPassword });
    return await api.post('/auth/password', { currentPassword, newPassword });
  } catch (refusal) {
    if (refusal.code !== 'wrong_password') throw refusal;
    if (others.length > 0) return postPasswordChange(newPassword, others);
    throw invalidField('currentPassword', refusal.code);
  }
};

export const changePassword = async ({ currentPassword, newPassword }) => {
  const { unanswered } = useTyped.getState();
  const mayHaveLanded = unanswered.filter((change) => change.currentPassword === currentPassword);
  try {
    const candidates = new Set([currentPassword, ...mayHaveLanded.map((change) => change.newPassword)]);
    const { data: user } = await postPasswordChange(newPassword, [...candidates]);
    const { ring } = useSession.getState();
    // Failing that, the new password still unlocks through the server.
    if (ring) await keyring.setPassword(ring, newPassword).catch(console.error);
    await setUser(user);
    useTyped.setState(NOTHING_TYPED);
  } catch (refusal) {
    // Without it, the screen shows the field that is at fault.
    if (refusal.code === 'wrong_password') useTyped.setState({ temporaryPassword: '' });
    else useTyped.setState({ unanswered: [{ currentPassword, newPassword }, ...unanswered] });
    throw refusal;
  }
};

// After a restart, only the server knows whether the temporary password was replaced.
const askAboutPassword = async () => {
  const { token, user } = useSession.getState();
  if (!user?.mustChangePassword) return;
  const { data } = await api.get('/auth/me');
  const isSameSignIn = useSession.getState().token === token;
  if (isSameSignIn && !data.mustChangePassword && useTyped.getState().unanswered.length === 0) await setUser(data);
};

/** What a device must tell and hear even when no sync runs, as when it is signed out. Gives a function that stops it. */
export const keepCheckingIn = () => {
  const checkIn = () => Promise.allSettled([sendLateSignOuts(), askIfRevoked(), askAboutPassword()]);
  const timer = setInterval(checkIn, CHECK_IN_EVERY_MS);
  const stopWatching = watchNetwork((isConnected) => isConnected && checkIn());
  return () => {
    clearInterval(timer);
    stopWatching();
  };
};

useSession.subscribe(({ user }, before) => before.user && !user && useTyped.setState(NOTHING_TYPED));
