import { matching } from '../../../common/queries/conditions.js';
import { describeForLog } from '../../config/logger.js';
import { isUnexpired } from '../accounts/lifetimes.js';

// A lock is `{ table, heldForMs }`. The table has one row, so that every backend sees the same lock.

const RENEWALS = 10;

export const isHeld = ({ heldForMs }, now) => isUnexpired('heldUntil', heldForMs, now);

/**
 * Sets the row's columns to `mine`, which no other taker's may equal. Gives nothing when another has the lock.
 * It is renewed until `release(values)`, and so lapses if its holder dies. `renew(db)` gives whether it is still held.
 */
export const takeLock = async (site, lock, mine, now = Date.now()) => {
  const change = async (db, condition, values) =>
    (await db.updateTable(lock.table).set(values).where(condition).executeTakeFirst()).numUpdatedRows > 0;
  const heldFrom = (ms) => ({ heldUntil: new Date(ms + lock.heldForMs).toISOString() });
  const isFree = (eb) => eb('heldUntil', 'is', null).or(eb.not(isHeld(lock, now)));
  if (!(await change(site.db, isFree, { ...mine, ...heldFrom(now) }))) return;

  const renew = (db) => change(db, matching(mine), heldFrom(Date.now()));
  const report = (error) => site.log.error('lock not renewed', { lock: lock.table, ...describeForLog(error) });
  const renewal = setInterval(() => renew(site.db).catch(report), lock.heldForMs / RENEWALS).unref();
  const release = (values) => {
    clearInterval(renewal);
    return change(site.db, matching(mine), { ...values, heldUntil: null });
  };
  return { renew, release };
};
