import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { createStore, del, entries, get, set } from 'idb-keyval';

const RING = 'sanara.ring.';
const HELD = 'sanara.heldKey';
// Stored rings depend on this number.
const PBKDF2 = { name: 'PBKDF2', hash: 'SHA-256', iterations: 600_000 };

const keys = createStore('sanara.keys', 'keys');

// Work goes into a database as soon as its ring is saved, so the ring must be on the disk by then.
const keysOnDisk = (mode, use) =>
  keys('readonly', ({ name, transaction }) =>
    use(transaction.db.transaction(name, mode, { durability: 'strict' }).objectStore(name)),
  );

/** A plain-http address has neither WebCrypto nor a database. */
export const canEncrypt = window.isSecureContext;

// A browser throws away an IndexedDB that is damaged, so localStorage has a spare of each ring, which signing in opens.
export const loadRings = async () => {
  const isRing = ([name]) => name.startsWith(RING);
  const spares = Object.entries(localStorage)
    .filter(isRing)
    .map(([name, text]) => [name, JSON.parse(text)]);
  return [...new Map([...spares, ...(await entries(keys)).filter(isRing)]).values()];
};

export const saveRing = async (ring) => {
  const { id, owner, serial, byKey } = ring;
  await set(RING + id, ring, keysOnDisk);
  localStorage.setItem(RING + id, JSON.stringify({ id, owner, serial, byKey }));
};

export const removeRing = (id) => del(RING + id, keys).then(() => localStorage.removeItem(RING + id));

export const stretch = async (typed, salt) => {
  const material = await crypto.subtle.importKey('raw', utf8ToBytes(typed), PBKDF2.name, false, ['deriveBits']);
  const bits = await crypto.subtle.deriveBits({ ...PBKDF2, salt: hexToBytes(salt) }, material, 256);
  return bytesToHex(new Uint8Array(bits));
};

/** Keeps an opened ring across restarts, until it is released, under a key that no script can export. */
export const hold = async (ring) => {
  const cipher = { name: 'AES-GCM', length: 256, iv: crypto.getRandomValues(new Uint8Array(12)) };
  const key = await crypto.subtle.generateKey(cipher, false, ['encrypt', 'decrypt']);
  const sealed = await crypto.subtle.encrypt(cipher, key, utf8ToBytes(JSON.stringify(ring)));
  await set(HELD, { cipher, key, sealed }, keys);
};

export const loadHeld = async () => {
  const { cipher, key, sealed } = (await get(HELD, keys)) ?? {};
  return sealed ? JSON.parse(bytesToUtf8(new Uint8Array(await crypto.subtle.decrypt(cipher, key, sealed)))) : null;
};

export const release = () => del(HELD, keys);
