import { createHash, randomBytes } from 'node:crypto';

export const newKey = () => randomBytes(32).toString('hex');

/** A keyring's store, on a Map of each ring's JSON by its id. */
export const ringStoreOn = (rings, beforeSave = () => {}) => ({
  loadRings: async () => [...rings.values()].map((text) => JSON.parse(text)),
  async saveRing(ring) {
    beforeSave();
    rings.set(ring.id, JSON.stringify(ring));
  },
  removeRing: async (id) => rings.delete(id),
  stretch: async (typed, salt) => createHash('sha256').update(`${salt}${typed}`).digest('hex'),
});
