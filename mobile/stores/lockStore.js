import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { invalidField } from '../../common/rules/refusal.js';
import { api, observeApi } from '../services/api/client';
import { keyring } from '../services/keys/keyring';
import { isPresent, notePresence } from '../services/presence';
import { signIn } from './accountStore';
import { reopenRegister } from './activeRegister';
import { lockSession, unlockSession, useSession } from './sessionStore';

const CHECK_EVERY_MS = 5000;
// A mistyped password must not wait out a link that has stalled.
const SERVER_PATIENCE_MS = 8000;
const PUT_OFF_FOR_MS = 10 * 60_000;

const NOTHING_ASKED = { offersPin: false, asksToConvert: false };

/**
 * What the lock shows. `hasPin` is null until it is known. `hasLockedWork` means that the user has another database
 * here, which only an earlier password opens.
 */
export const useLock = create(() => ({ ...NOTHING_ASKED, hasPin: null, hasLockedWork: false }));

export const useIsCovered = () => {
  const isLocked = useSession((session) => session.isLocked);
  return useLock(({ offersPin, asksToConvert }) => isLocked || offersPin || asksToConvert);
};

const lookAtRing = async () => {
  const { ringId, ring } = useSession.getState();
  const { hasPin = false } = ringId ? await keyring.describe(ringId) : {};
  const earlier = ringId && ring ? await keyring.earlierThan(ring) : [];
  useLock.setState({ hasPin, hasLockedWork: earlier.some(({ key }) => !key) });
};

useSession.subscribe((session, before) => {
  if (session.stub !== before.stub) useLock.setState({ ...NOTHING_ASKED, hasPin: null });
  if (session.stub !== before.stub || session.isLocked !== before.isLocked)
    lookAtRing().catch(() => useLock.setState({ hasPin: false }));
});

/** Gives whether the session is one that locks, and is still open. */
const lockIfAway = async () => {
  const session = useSession.getState();
  if (!session.user || session.isUnconverted || session.isLocked) return false;
  if (!(await isPresent(session))) await lockSession();
  return !useSession.getState().isLocked;
};

/** Starts the time away again, unless it has run out. */
export const stayOpen = async (lockMinutes) => (await lockIfAway()) && notePresence(useSession.getState(), lockMinutes);

let notedAt = 0;

export const noteActivity = () => {
  if (Math.abs(Date.now() - notedAt) < CHECK_EVERY_MS) return;
  notedAt = Date.now();
  stayOpen();
};

/** Gives a function that stops it. A phone's touches come from the shell. */
export const lockWhenAway = () => {
  const controller = new AbortController();
  const timer = setInterval(lockIfAway, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', lockIfAway);
  for (const input of Platform.OS === 'web' ? ['pointerdown', 'keydown', 'input', 'wheel'] : [])
    window.addEventListener(input, noteActivity, { capture: true, passive: true, signal: controller.signal });
  return () => {
    controller.abort();
    clearInterval(timer);
    appState.remove();
  };
};

const openByPassword = async (ringId, password) => {
  if ((await keyring.describe(ringId)).isPaused) throw invalidField('password', 'unlock_too_soon');
  return keyring.openByPassword(ringId, password);
};

const signInAgain = async (password) => {
  const { user, ringId, sharedComputer } = useSession.getState();
  try {
    await signIn({ email: user.email, password, sharedComputer }, ringId && { timeout: SERVER_PATIENCE_MS });
  } catch (refusal) {
    const isWrong = refusal.code === 'wrong_credentials' || (ringId && refusal.status === 0);
    throw isWrong ? invalidField('password', 'wrong_password') : refusal;
  }
};

/** A password that the device does not know may be a new one, so the server is asked too. */
export const unlockByPassword = async ({ password }) => {
  const { ringId, token } = useSession.getState();
  if (!ringId && token) return api.post('/auth/password/check', { password }).then(() => unlockSession());
  const ring = ringId && (await openByPassword(ringId, password));
  if (!ring) return signInAgain(password);
  useLock.setState({ offersPin: !(await keyring.describe(ringId)).wasPinOffered });
  await unlockSession(ring);
};

export const unlockByPin = async ({ pin }) => {
  const ring = await keyring.openByPin(useSession.getState().ringId, pin);
  if (ring) return unlockSession(ring);
  await lookAtRing();
  throw invalidField('pin', 'wrong_pin');
};

/** With no `pin`, removes it or turns the offer down. */
export const setPin = async ({ pin } = {}) => {
  try {
    await keyring.setPin(useSession.getState().ring, pin).then(lookAtRing);
  } finally {
    useLock.setState({ offersPin: false });
  }
};

/** It takes the password, so that someone who picks up an open phone cannot make themselves a way in. */
export const changePin = async ({ password, pin }) => {
  if (!(await openByPassword(useSession.getState().ringId, password))) throw invalidField('password', 'wrong_password');
  await setPin({ pin });
};

export const openEarlierWork = async ({ password }) => {
  if (!(await keyring.recover(useSession.getState().ring, { password })))
    throw invalidField('password', 'opens_no_work');
  await lookAtRing();
  reopenRegister();
};

let putOffUntil = 0;

export const putOffConverting = () => {
  putOffUntil = performance.now() + PUT_OFF_FOR_MS;
  useLock.setState(NOTHING_ASKED);
};

/** A device that finds no room for its key works on as it is, and is asked again. */
export const convertDevice = ({ password }) => signInAgain(password).then(putOffConverting);

observeApi({
  onReply() {
    if (useSession.getState().isUnconverted && performance.now() >= putOffUntil)
      useLock.setState({ asksToConvert: true });
  },
});
