import { isHeld, takeLock } from '../storage/locks.js';

// One row, which lets one backend at a time take a snapshot and remembers how the last try ended.

const LOCK = { table: 'snapshotLock', heldForMs: 10 * 60_000 };

export const readLastTry = async (db, now) => {
  const { triedAt, failure, held } = await db
    .selectFrom('snapshotLock')
    .select(['triedAt', 'failure', isHeld(LOCK, now).as('held')])
    .executeTakeFirst();
  return { running: Boolean(held), failure: failure && !held ? { reason: failure, at: triedAt } : null };
};

/** Gives `release(failure)`, or nothing when another backend has the lock. It lapses by itself if its holder dies. */
export const takeSnapshotLock = async (site, now) => {
  const held = await takeLock(site, LOCK, { triedAt: new Date(now).toISOString(), failure: 'interrupted' }, now);
  return held && ((failure) => held.release({ failure }));
};
