import { describeForLog } from '../../config/logger.js';
import { isUnexpired } from '../accounts/lifetimes.js';

// One row, which lets one backend at a time take a snapshot and remembers how the last try ended.

const HELD_FOR_MS = 10 * 60_000;
const RENEW_EVERY_MS = 60_000;

const instant = (ms) => new Date(ms).toISOString();

const isHeld = (now) => isUnexpired('heldUntil', HELD_FOR_MS, now);

export const readLastTry = async (db, now) => {
  const { triedAt, failure, held } = await db
    .selectFrom('snapshotLock')
    .select(['triedAt', 'failure', isHeld(now).as('held')])
    .executeTakeFirst();
  return { running: Boolean(held), failure: failure && !held ? { reason: failure, at: triedAt } : null };
};

/** Gives `release(failure)`, or nothing when another backend has the lock. It lapses by itself if its holder dies. */
export const takeSnapshotLock = async ({ db, log }, now) => {
  const triedAt = instant(now);
  const { numUpdatedRows } = await db
    .updateTable('snapshotLock')
    .set({ triedAt, heldUntil: instant(now + HELD_FOR_MS), failure: 'interrupted' })
    .where((eb) => eb('heldUntil', 'is', null).or(eb.not(isHeld(now))))
    .executeTakeFirst();
  if (!numUpdatedRows) return;

  const change = (values) => db.updateTable('snapshotLock').set(values).where('triedAt', '=', triedAt).execute();
  const renew = () =>
    change({ heldUntil: instant(Date.now() + HELD_FOR_MS) }).catch((error) =>
      log.error('snapshot lock not renewed', describeForLog(error)),
    );
  const renewal = setInterval(renew, RENEW_EVERY_MS).unref();
  return (failure) => {
    clearInterval(renewal);
    return change({ heldUntil: null, failure });
  };
};
