import { create } from 'zustand';
import { api, observeApi, pointApiAt } from '../services/api/client';
import * as vault from '../services/sessionVault';
import { queryClient } from './queryClient';

const SIGNED_OUT = { token: null, user: null, serverId: null, sharedComputer: false };
const ENDING_CODES = ['signed_out', 'device_revoked'];

/** `endedBy` tells how the last session ended: `user`, or the server's code, `signed_out` or `device_revoked`. */
export const useSession = create(() => ({ ...SIGNED_OUT, serverAddress: null, endedBy: null }));

useSession.subscribe(({ serverAddress, token }) => pointApiAt(serverAddress, token));

const keep = async (change) => {
  const { token, user, serverId, sharedComputer } = { ...useSession.getState(), ...change };
  await vault.storeSession({ token, user, serverId, sharedComputer });
  useSession.setState(change);
};

export const restoreSession = async () =>
  useSession.setState({
    ...SIGNED_OUT,
    ...(await vault.loadSession()),
    serverAddress: await vault.loadServerAddress(),
  });

/** The session guard then leaves the sign-in screens by itself, for the address that was wanted. */
export const startSession = ({ token, user, serverId }, { sharedComputer = false } = {}) =>
  keep({ token, user, serverId, sharedComputer, endedBy: null });

export const setUser = (user) => keep({ user });

/** `address` is the server's origin, with no /api. */
export const setServerAddress = async (address) => {
  const serverAddress = address.replace(/\/+$/, '');
  useSession.setState({ serverAddress });
  await vault.storeServerAddress(serverAddress);
};

const endSession = async (endedBy) => {
  await vault.forgetSession();
  useSession.setState({ ...SIGNED_OUT, endedBy });
  queryClient.clear();
};

export const signOut = async () => {
  // With no connection the token is only forgotten, and expires on the server.
  await api.post('/auth/logout', undefined, { timeout: 3000 }).catch(() => {});
  await endSession('user');
};

observeApi({
  onFailure({ code }, { headers }) {
    const { token, user } = useSession.getState();
    // A late answer to an earlier sign-in says nothing about this one.
    if (!token || headers.Authorization !== `Bearer ${token}`) return;
    if (ENDING_CODES.includes(code)) endSession(code);
    if (code === 'password_change_required') setUser({ ...user, mustChangePassword: true });
  },
});

vault.onSessionChangedElsewhere(restoreSession);
