import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { newKey } from '../ids';

// Rings lie outside the secure store, which a phone can lose, so that signing in then still recovers their keys.
const RING = 'sanara.ring.';
const HELD = 'sanara.heldKey';
const PEPPER = 'sanara.pepper';
// In no backup of the phone.
const ONLY_HERE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const canEncrypt = true;

export const loadRings = async () => {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(RING));
  return Promise.all(names.map(async (name) => JSON.parse(await AsyncStorage.getItem(name))));
};

export const saveRing = (ring) => AsyncStorage.setItem(RING + ring.id, JSON.stringify(ring));

export const removeRing = (id) => AsyncStorage.removeItem(RING + id);

const loadPepper = async () => {
  const stored = await SecureStore.getItemAsync(PEPPER, ONLY_HERE);
  const pepper = stored ?? newKey();
  if (!stored) await SecureStore.setItemAsync(PEPPER, pepper, ONLY_HERE);
  return pepper;
};

/** Hermes is too slow to stretch a password. A secret from the secure store makes guesses at copied files useless. */
export const stretch = async (typed, salt) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${await loadPepper()}${salt}${typed}`);

/** Keeps an opened ring across restarts, until it is released. */
export const hold = (ring) => SecureStore.setItemAsync(HELD, JSON.stringify(ring), ONLY_HERE);

export const loadHeld = async () => JSON.parse(await SecureStore.getItemAsync(HELD, ONLY_HERE));

export const release = () => SecureStore.deleteItemAsync(HELD, ONLY_HERE);
