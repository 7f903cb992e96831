import { create } from 'zustand';
import { stubOf } from '../../common/rules/accounts.js';
import { api, observeApi, pointApiAt } from '../services/api/client';
import { keyring } from '../services/keys/keyring';
import { canEncrypt, hold, loadHeld, release } from '../services/keys/keyStore';
import { signOutLater } from '../services/lateSignOuts';
import { ownerOf } from '../services/offline/engine.js';
import { seal, unseal } from '../services/offline/keys/sealing.js';
import { ignore, inTurns } from '../services/offline/tasks.js';
import { forgetPresence, isPresent, notePresence } from '../services/presence';
import * as vault from '../services/sessionVault';

const NO_REMAINS = { endedToken: null, clearedBy: null };
const NO_TOKEN = { token: null, sealedToken: null, stub: null, ringId: null, isLocked: false, isUnconverted: false };
const SIGNED_OUT = { user: null, serverId: null, sharedComputer: false, ...NO_TOKEN, ...NO_REMAINS };
const ENDING_CODES = ['signed_out', 'device_revoked'];

/**
 * `ring` opens the user's database and `sealedToken`. An app that starts locked has a `user`, but no `ring` or `token`.
 * A session from release 0.2.1 `isUnconverted`: it has the plain database and no lock, until its user signs in again.
 * `endedBy` tells how a session has just ended: `user`, or the server's code, `signed_out` or `device_revoked`.
 * `clearedBy` is the same when that end takes the register off the device. It outlives a restart.
 */
export const useSession = create(() => ({ ...SIGNED_OUT, ring: null, serverAddress: null, endedBy: null }));

useSession.subscribe(({ serverAddress, token }) => pointApiAt(serverAddress, token));

const inTurn = inTurns();

const usesKeys = ({ sharedComputer }) => canEncrypt && !sharedComputer;

const keep = async (change) => {
  const session = { ...useSession.getState(), ...change };
  const { token, sealedToken, stub, ringId, user, serverId, sharedComputer } = session;
  const secrets = usesKeys(session) && !session.isUnconverted ? { sealedToken, stub, ringId } : { token };
  await vault.storeSession({ ...secrets, user, serverId, sharedComputer });
  useSession.setState(change);
};

const underRing = (ring, token) => ({
  token,
  stub: stubOf(token),
  ring,
  ringId: ring?.id,
  sealedToken: ring && seal(ring.key, token),
});

// With full storage these fail, and the next launch only asks for the password.
const arrive = async (session, ring) => {
  if (ring) await hold(ring).catch(ignore);
  await notePresence(session);
};

const leave = async (session) => {
  await forgetPresence(session);
  if (session.ringId) await release().catch(console.error);
};

const restore = async () => {
  const stored = { ...SIGNED_OUT, ...(await vault.loadSession()), serverAddress: await vault.loadServerAddress() };
  const isAway = Boolean(stored.user) && !(await isPresent(stored, { asStored: true }));
  if (isAway) await leave(stored);
  // The app may have been closed just as it heard.
  if (stored.clearedBy === 'device_revoked' && usesKeys(stored)) await keyring.signOut({ isLost: true }).catch(ignore);
  const held = usesKeys(stored) ? await loadHeld().catch(ignore) : null;
  if (!stored.user) return useSession.setState({ ...stored, ring: useSession.getState().ring ?? held });

  if (stored.token) {
    // A browser that is killed just after converting can have moved the work, and yet lose the new session.
    if (held?.owner === ownerOf(stored)) return keep({ ...stored, ...underRing(held, stored.token), isLocked: isAway });
    const standing = usesKeys(stored) ? { isUnconverted: true } : { isLocked: isAway };
    return useSession.setState({ ...stored, ...underRing(null, stored.token), ...standing });
  }
  // An app that is running keeps its key, and so goes on syncing.
  const running = useSession.getState();
  const ring = [held, running.ring].find((known) => known && known.id === stored.ringId) ?? null;
  const token = unseal(ring?.key, stored.sealedToken) ?? (stored.stub === running.stub ? running.token : null);
  useSession.setState({ ...stored, ring, token, isLocked: isAway || !token });
};

export const restoreSession = () => inTurn(restore);

/** The session guard then leaves the sign-in screens by itself, for the address that was wanted. */
export const startSession = ({ token, user, serverId, deviceKeys = {} }, { password, sharedComputer = false }) =>
  inTurn(async () => {
    const session = { user, serverId, sharedComputer, ...NO_REMAINS, endedBy: null, isLocked: false };
    const secrets = { owner: ownerOf(session), password, deviceKeys };
    // Where no key can be stored, the session works through the server and its token stays in memory.
    const ring = (usesKeys(session) && (await keyring.signIn(secrets).catch(console.error))) || null;
    await arrive(session, ring);
    await keep({ ...session, ...underRing(ring, token), isUnconverted: !ring && useSession.getState().isUnconverted });
  });

export const lockSession = () => {
  useSession.setState({ isLocked: true });
  return inTurn(() => leave(useSession.getState()));
};

/** For a user who has shown who they are, with the ring that this opened if the session has one. */
export const unlockSession = (ring) =>
  inTurn(async () => {
    const session = useSession.getState();
    if (!session.isLocked) return;
    await arrive(session, ring);
    useSession.setState({ isLocked: false, ...(ring && { ring, token: unseal(ring.key, session.sealedToken) }) });
  });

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
  const session = useSession.getState();
  const { stub, sharedComputer } = session;
  const remains = endedBy === 'signed_out' && !unlisted ? { endedToken: stub } : { clearedBy: endedBy };
  const stored = inTurn(async () => {
    if (usesKeys(session)) await keyring.signOut({ isLost: endedBy === 'device_revoked' }).catch(console.error);
  });
  useSession.setState({ ...SIGNED_OUT, ...(!sharedComputer && remains), endedBy });
  await Promise.all([stored, vault.forgetSession(sharedComputer ? null : remains)]);
};

/** Lets go of an ended session's key, once its database needs nothing more. */
export const dropKey = () =>
  inTurn(async () => {
    if (useSession.getState().user || !useSession.getState().ring) return;
    useSession.setState({ ring: null });
    await release();
  });

/** A lost device can be signed out by an administrator while locked or signed out, and must still hear of it. */
export const askIfRevoked = async () => {
  const stubOnly = ({ token, stub, endedToken } = useSession.getState()) => (token ? null : (stub ?? endedToken));
  const stub = stubOnly();
  if (!stub) return;
  const refusal = await api.get('/auth/me', { headers: { Authorization: `Bearer ${stub}` } }).catch((error) => error);
  const mustClear = refusal.code === 'device_revoked' || refusal.unlisted;
  if (mustClear && stubOnly() === stub) await endSession(refusal);
};

export const signOut = async () => {
  const { stub } = useSession.getState();
  try {
    await api.post('/auth/logout', undefined, { timeout: 3000 });
  } catch {
    await signOutLater(stub);
  } finally {
    await endSession({ code: 'user' });
  }
};

/** Leaves a locked session for the sign-in screen, and keeps its copy. With no connection that would be a dead end. */
export const leaveLockedSession = async () => {
  if (useSession.getState().sharedComputer) return signOut();
  await api.get('/auth/options');
  await endSession({ code: 'signed_out' });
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
