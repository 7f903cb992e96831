import { AppState } from 'react-native';
import { Refusal } from '../../common/rules/refusal.js';
import { readsAs } from '../../common/writes/edits.js';
import { api } from '../services/api/client';
import {
  claimStorage,
  askToKeepStorage,
  spareFiles,
  watchInstalling,
  whenAppIsStored,
} from '../services/deviceStorage';
import { clearDeviceFiles } from '../services/files/deviceFiles';
import { newId } from '../services/ids';
import { openLocalDatabase } from '../services/localDatabase';
import { watchNetwork } from '../services/network';
import { createDirectRegister } from '../services/offline/direct.js';
import { openEngine, ownerOf } from '../services/offline/engine.js';
import { clearDevice } from '../services/offline/queue/erasure.js';
import { createScheduler } from '../services/offline/link/scheduler.js';
import { createRoom } from '../services/offline/storage/room.js';
import { queryClient, readAgainAfter, readAgainFromServer } from './queryClient';
import { askIfRevoked, setUser, useSession } from './sessionStore';
import { link, NO_REGISTER, updateSync, useSync } from './syncStore';

let active = null;
let device = null;

/** Gives `{ storage, db, room }`, as `useSync` describes `storage`. */
const openDevice = async (claim) => {
  try {
    const storage = await claim;
    if (storage !== 'local') return { storage };
    const db = await openLocalDatabase();
    return { storage, db, room: createRoom(db, spareFiles, updateSync) };
  } catch (error) {
    console.error(error);
    return { storage: 'unavailable' };
  }
};

const takeOverStorage = () => {
  device = openDevice('local');
  reopen();
  queryClient.invalidateQueries();
};

const thisDevice = () => (device ??= openDevice(claimStorage(takeOverStorage)));

const storageFor = async ({ sharedComputer, user }) => {
  if (sharedComputer) return { storage: 'sharedComputer' };
  if (!user.figuresOnly) return thisDevice();
  // They may have been given a copy before they were limited.
  clearRegister().catch(console.error);
  return { storage: 'figuresOnly' };
};

const openRegister = async (session, signal) => {
  const { storage, db, room } = await storageFor(session);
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
  return openEngine({ ...parts, ...user, db, room, link, signal, onStatus: updateSync, requestSync: syncNow });
};

const clearRegister = async (clearedBy) => {
  const { db } = await thisDevice();
  if (db) await clearDevice(db, { isLost: clearedBy === 'device_revoked' });
  clearDeviceFiles();
};

/** Holds room back for sending, and tells `useSync` whether the device `isFull`. */
export const checkRoom = async () => (await device)?.room?.check();

const usableToken = ({ token, user }) => (user?.mustChangePassword ? null : token);

const reopen = () => {
  const session = useSession.getState();
  active?.stop();
  active = null;
  updateSync(NO_REGISTER);
  if (session.clearedBy) clearRegister(session.clearedBy).catch(console.error);
  if (!usableToken(session)) return;

  const controller = new AbortController();
  const register = openRegister(session, controller.signal);
  const syncAndCheck = async () => {
    // After the sync, so that the first screen doesn't wait for it.
    await (await register).sync().finally(() => useSync.getState().isFull === false || checkRoom());
  };
  const sync = createScheduler(syncAndCheck, {
    link,
    signal: controller.signal,
    onChange: updateSync,
  });
  active = { register, sync, stop: () => controller.abort() };
  sync();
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
