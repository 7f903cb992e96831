import { create } from 'zustand';
import { api, observeApi, pointApiAt } from '../services/api/client';
import { signOutLater } from '../services/lateSignOuts';
import * as vault from '../services/sessionVault';

const NO_REMAINS = { endedToken: null, clearedBy: null };
const SIGNED_OUT = { token: null, user: null, serverId: null, sharedComputer: false, ...NO_REMAINS };
const ENDING_CODES = ['signed_out', 'device_revoked'];

/**
 * `endedBy` tells how a session has just ended: `user`, or the server's code, `signed_out` or `device_revoked`.
 * `clearedBy` is the same when that end takes the register off the device. It outlives a restart.
 */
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
  keep({ token, user, serverId, sharedComputer, ...NO_REMAINS, endedBy: null });

export const setUser = (user) => keep({ user });

/** `address` is the server's origin, with no /api. */
export const setServerAddress = async (address) => {
  const serverAddress = address.replace(/\/+$/, '');
  const known = useSession.getState();
  if (known.endedToken && known.serverAddress !== serverAddress) {
    useSession.setState(NO_REMAINS);
    await vault.forgetSession(NO_REMAINS);
  }
  useSession.setState({ serverAddress });
  await vault.storeServerAddress(serverAddress);
};

const endSession = async ({ code: endedBy, unlisted }) => {
  const { token, sharedComputer } = useSession.getState();
  const remains = endedBy === 'signed_out' && !unlisted ? { endedToken: token } : { clearedBy: endedBy };
  useSession.setState({ ...SIGNED_OUT, ...(!sharedComputer && remains), endedBy });
  await vault.forgetSession(sharedComputer ? null : remains);
};

/** A lost device can be signed out by an administrator after its sign-in has ended, and must still hear of it. */
export const askIfRevoked = async () => {
  const { endedToken } = useSession.getState();
  if (!endedToken) return;
  const refusal = await api
    .get('/auth/me', { headers: { Authorization: `Bearer ${endedToken}` } })
    .catch((error) => error);
  const mustClear = refusal.code === 'device_revoked' || refusal.unlisted;
  if (mustClear && useSession.getState().endedToken === endedToken) await endSession(refusal);
};

export const signOut = async () => {
  const { token } = useSession.getState();
  try {
    await api.post('/auth/logout', undefined, { timeout: 3000 });
  } catch {
    await signOutLater(token);
  } finally {
    await endSession({ code: 'user' });
  }
};

observeApi({
  onFailure({ code, unlisted, figuresOnly }, { headers }) {
    const { token, user } = useSession.getState();
    // A late answer to an earlier sign-in says nothing about this one.
    if (!token || headers.Authorization !== `Bearer ${token}`) return;
    if (ENDING_CODES.includes(code)) endSession({ code, unlisted });
    if (figuresOnly && !user.figuresOnly) setUser({ ...user, role: 'viewer', figuresOnly });
    if (code === 'password_change_required') setUser({ ...user, mustChangePassword: true });
  },
});

vault.onSessionChangedElsewhere(restoreSession);
