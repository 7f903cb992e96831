import { AppState } from 'react-native';
import { Refusal } from '../../common/rules/refusal.js';
import { readsAs } from '../../common/writes/edits.js';
import { api } from '../services/api/client';
import * as files from '../services/database/files';
import {
  claimStorage,
  askToKeepStorage,
  spareFiles,
  watchInstalling,
  whenAppIsStored,
} from '../services/deviceStorage';
import { clearDeviceFiles } from '../services/files/deviceFiles';
import { newId } from '../services/ids';
import { keyring } from '../services/keys/keyring';
import { watchNetwork } from '../services/network';
import { createDirectRegister } from '../services/offline/direct.js';
import { openEngine, ownerOf } from '../services/offline/engine.js';
import { createScheduler } from '../services/offline/link/scheduler.js';
import { CONFLICT } from '../services/offline/review/hold.js';
import { createDatabases } from '../services/offline/storage/databases.js';
import { createRoom } from '../services/offline/storage/room.js';
import { notify } from './dialogStore';
import { describeError } from './languageStore';
import { queryClient, readAgainAfter, readAgainFromServer } from './queryClient';
import { askIfRevoked, dropKey, setUser, useSession } from './sessionStore';
import { link, NO_REGISTER, updateSync, useSync } from './syncStore';

const databases = createDatabases({ files, keyring, onFault: console.error });

let active = null;
let claim = null;

const takeOverStorage = () => {
  claim = 'local';
  reopenRegister();
};

const claimedStorage = () => (claim ??= claimStorage(takeOverStorage));

// While an app that started locked waits for its password.
const loadSqliteAhead = async () => (await claimedStorage()) === 'local' && files.warmUp();

const clearRegister = async ({ ring, clearedBy }) => {
  if ((await claimedStorage()) === 'local') await databases.clear(ring, { isLost: clearedBy === 'device_revoked' });
  clearDeviceFiles();
};

/** Gives `{ storage, db, room }`, as `useSync` describes `storage`. */
const openStorage = async (session, signal) => {
  if (session.sharedComputer) return { storage: 'sharedComputer' };
  if (session.user.figuresOnly) {
    // They may have been given a copy before they were limited.
    clearRegister(session).catch(console.error);
    return { storage: 'figuresOnly' };
  }
  try {
    const storage = await claimedStorage();
    if (storage !== 'local') return { storage };
    if (!session.ring && !session.isUnconverted) return { storage: 'unavailable' };
    const db = await databases.open(session.ring);
    return { storage, db, room: createRoom(db, spareFiles, (room) => signal.aborted || updateSync(room)) };
  } catch (error) {
    console.error(error);
    return { storage: 'unavailable' };
  }
};

const countConflicts = ({ held }) => held.filter(({ refusal }) => refusal.code === CONFLICT).length;

// On a slow link the verdict comes once the form has closed.
const onStatus = (status) => {
  const before = useSync.getState();
  if (before.copy && countConflicts(status) > countConflicts(before))
    notify.warning(describeError(new Refusal(409, CONFLICT)));
  updateSync(status);
};

const openRegister = async ({ storage, db, room }, session, signal) => {
  const onUser = async (latest) => {
    const { user } = useSession.getState();
    if (!signal.aborted && !readsAs(user, latest, Object.keys(latest))) await setUser({ ...user, ...latest });
  };
  const parts = { client: api, newId, onUser, onChange: readAgainAfter };
  updateSync({ storage });
  if (!db) return createDirectRegister(parts);

  askToKeepStorage().then(updateSync);
  whenAppIsStored().then(() => updateSync({ isStored: true }));
  const user = { owner: ownerOf(session), userId: session.user.id };
  return openEngine({ ...parts, ...user, db, room, link, signal, onStatus, requestSync: syncNow });
};

/** Holds room back for sending, and tells `useSync` whether the device `isFull`. */
export const checkRoom = async () => (await active?.device)?.room?.check();

const usableToken = ({ token, user }) => (user?.mustChangePassword ? null : token);

const reopen = () => {
  const session = useSession.getState();
  active?.stop();
  active = null;
  updateSync({ ...NO_REGISTER, isFull: null });
  if (!session.user)
    (session.clearedBy ? clearRegister(session) : databases.close()).finally(dropKey).catch(console.error);
  if (session.ringId && !session.token && !session.user.figuresOnly) loadSqliteAhead();
  if (!usableToken(session)) return;

  const controller = new AbortController();
  const device = openStorage(session, controller.signal);
  const register = device.then((parts) => openRegister(parts, session, controller.signal));
  const syncAndCheck = async () => {
    // After the sync, so that the first screen doesn't wait for it.
    await (await register).sync().finally(() => useSync.getState().isFull === false || checkRoom());
  };
  const sync = createScheduler(syncAndCheck, {
    link,
    signal: controller.signal,
    onChange: updateSync,
  });
  active = { device, register, sync, stop: () => controller.abort() };
  sync();
};

/** Opens the same user's register again, leaving their screens in place. */
export const reopenRegister = () => {
  reopen();
  queryClient.invalidateQueries();
};

/** The signed-in user's register: the offline engine, or with no local database its direct twin. */
export const activeRegister = () => active?.register ?? Promise.reject(new Refusal(401, 'signed_out'));

/** Sends and pulls. It never rejects: `useSync` has the outcome. */
export const syncNow = () => (active ? active.sync() : askIfRevoked());

/** From launch on, keeps a register open for whoever is signed in, and syncs it on focus and on reconnecting. */
export const followSession = () => {
  useSession.subscribe((session, before) => {
    const isSameKind = Boolean(session.user?.figuresOnly) === Boolean(before.user?.figuresOnly);
    if (isSameKind && usableToken(session) === usableToken(before) && session.clearedBy === before.clearedBy) return;
    reopen();
    if (active) queryClient.resetQueries();
    else queryClient.clear();
  });
  reopen();
  watchInstalling(updateSync);
  watchNetwork((isConnected) => (isConnected ? syncNow() : link.markDown()));
  AppState.addEventListener('change', (state) => state === 'active' && syncNow().then(readAgainFromServer));
};
