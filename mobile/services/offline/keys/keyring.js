import { ignore } from '../tasks.js';
import { seal, unseal } from './sealing.js';

// Each encrypted database has a ring, which holds its key wrapped `byPassword`, `byPin`, and `byKey`: under each key
// that the server hands to its owner. An opened ring is `{ id, owner, key }`. See docs/protection.md.

const PIN_TRIES = 5;
const QUICK_PASSWORD_TRIES = 5;
const LONGEST_PAUSE_MS = 60_000;

const pauseAfter = (failures) =>
  failures < QUICK_PASSWORD_TRIES ? 0 : Math.min(15_000 * 2 ** (failures - QUICK_PASSWORD_TRIES), LONGEST_PAUSE_MS);

const opened = ({ id, owner }, key) => (key ? { id, owner, key } : null);

const sealUnderEach = (keys, secret) =>
  Object.fromEntries(Object.entries(keys).map(([id, key]) => [id, seal(key, secret)]));

const unsealWithAny = (keys, ring) =>
  Object.entries(keys)
    .map(([id, key]) => unseal(key, ring.byKey[id]))
    .find(Boolean);

/**
 * The rings of one device. `store` can `loadRings`, `saveRing`, `removeRing`, and `stretch` what was typed into a key.
 * `uptime` is a clock that nobody can set.
 */
export const createKeyring = ({ store, newKey, uptime = () => performance.now() }) => {
  // Restarting the app starts a pause again.
  let lastFailureAt = uptime();

  const find = async (id) => (await store.loadRings()).find((ring) => ring.id === id);
  const change = async (id, fields) => store.saveRing({ ...(await find(id)), ...fields });
  const newestFirst = async (owner) =>
    (await store.loadRings()).filter((ring) => ring.owner === owner).sort((one, other) => other.serial - one.serial);
  const besides = async ({ id, owner }) => (await newestFirst(owner)).filter((ring) => ring.id !== id);

  const wrap = async (typed, key) => {
    const salt = newKey();
    return { salt, sealed: seal(await store.stretch(typed, salt), key) };
  };
  const unwrap = async (typed, wrapped) => wrapped && unseal(await store.stretch(typed, wrapped.salt), wrapped.sealed);

  const openWith = async (ring, { password, deviceKeys = {} }) =>
    opened(ring, unsealWithAny(deviceKeys, ring) ?? (await unwrap(password, ring.byPassword)));

  const create = async ({ owner, password, deviceKeys }, serial) => {
    const [id, key] = [newKey().slice(0, 16), newKey()];
    const byPassword = await wrap(password, key);
    await store.saveRing({ id, owner, serial, byPassword, byKey: sealUnderEach(deviceKeys, key) });
    return { id, owner, key };
  };

  /** Ties to `own` those of its owner's other rings that `secrets` open. Gives whether there were any. */
  const recover = async (own, secrets) => {
    let hasOpened = false;
    for (const ring of await besides(own)) {
      const other = await openWith(ring, secrets);
      if (other) await change(ring.id, { byKey: { ...ring.byKey, [own.id]: seal(own.key, other.key) } });
      hasOpened ||= Boolean(other);
    }
    return hasOpened;
  };

  const renew = async (ring, own, secrets) => {
    const byKey = { ...ring.byKey, ...sealUnderEach(secrets.deviceKeys, own.key) };
    const byPassword = await wrap(secrets.password, own.key);
    await change(ring.id, { byKey, byPassword, byPin: null, wasPinOffered: false, wrongPasswords: 0 });
    await recover(own, secrets);
  };

  const openOrCreate = async (secrets) => {
    const rings = await newestFirst(secrets.owner);
    for (const ring of rings) {
      const own = await openWith(ring, secrets);
      if (!own) continue;
      // A full device must still open, to send its work.
      await renew(ring, own, secrets).catch(ignore);
      return own;
    }
    return create(secrets, (rings[0]?.serial ?? 0) + 1);
  };

  /** Notes the rings for which the server has no key, and which only their password can open. */
  const noteStranded = async ({ deviceKeys }) => {
    for (const ring of await store.loadRings()) {
      const isStranded = !Object.keys(deviceKeys).some((id) => ring.byKey[id]);
      if (isStranded !== Boolean(ring.isStranded)) await store.saveRing({ ...ring, isStranded });
    }
  };

  return {
    recover,

    /** Opens the ring of a user whom the server has just let in. If none opens it makes another, and keeps the rest. */
    signIn: (secrets) => openOrCreate(secrets).finally(() => noteStranded(secrets).catch(ignore)),

    /** The owner's other rings. Those that `recover` has not opened have no `key`. */
    earlierThan: async (own) =>
      (await besides(own)).map(({ id, owner, byKey }) => ({ id, owner, key: unseal(own.key, byKey[own.id]) })),

    remove: ({ id }) => store.removeRing(id),

    async describe(id) {
      const { byPin, wasPinOffered = false, wrongPasswords = 0 } = (await find(id)) ?? {};
      return { hasPin: Boolean(byPin), wasPinOffered, isPaused: uptime() - lastFailureAt < pauseAfter(wrongPasswords) };
    },

    async openByPassword(id, password) {
      const ring = await find(id);
      if (!ring) return null;
      const { wrongPasswords = 0 } = ring;
      const key = await unwrap(password, ring.byPassword);
      if (!key) lastFailureAt = uptime();
      if (!key || wrongPasswords > 0) await change(id, { wrongPasswords: key ? 0 : wrongPasswords + 1 }).catch(ignore);
      return opened(ring, key);
    },

    async openByPin(id, pin) {
      const ring = await find(id);
      if (!ring?.byPin) return null;
      // The try is spent first, so that closing the app at the right moment gains none.
      const triesLeft = ring.byPin.triesLeft - 1;
      await change(id, { byPin: triesLeft > 0 ? { ...ring.byPin, triesLeft } : null });
      const key = await unwrap(pin, ring.byPin);
      if (key) await change(id, { byPin: { ...ring.byPin, triesLeft: PIN_TRIES } });
      return opened(ring, key);
    },

    setPassword: async ({ id, key }, password) => change(id, { byPassword: await wrap(password, key) }),

    /** With no `pin`, removes it. Either way it is not offered again. */
    setPin: async ({ id, key }, pin) =>
      change(id, { wasPinOffered: true, byPin: pin ? { ...(await wrap(pin, key)), triesLeft: PIN_TRIES } : null }),

    /** A PIN ends with its sign-in. On a lost device so does the password, wherever signing in can stand in for it. */
    async signOut({ isLost }) {
      for (const ring of await store.loadRings())
        await store.saveRing({ ...ring, byPin: null, ...(isLost && !ring.isStranded && { byPassword: null }) });
    },
  };
};
