import { sql } from 'kysely';
import { findRow } from '../../../common/queries/rows.js';
import { isUnexpired } from './lifetimes.js';

const countHit = async (db, engine, id, windowMs) => {
  const expiresAt = new Date(Date.now() + windowMs).toISOString();
  const isRunning = isUnexpired('expiresAt', windowMs);
  // MySQL assigns in order, so `hits` must read the old expiry first.
  const next = {
    hits: sql`case when ${isRunning} then hits + 1 else 1 end`,
    expiresAt: sql`case when ${isRunning} then expiresAt else ${expiresAt} end`,
  };
  const insert = db.insertInto('requestCounts').values({ id, hits: 1, expiresAt });
  const upsert =
    engine === 'mysql'
      ? insert.onDuplicateKeyUpdate(next)
      : insert.onConflict((conflict) => conflict.column('id').doUpdateSet(next));
  await upsert.execute();
  return findRow(db, 'requestCounts', { id });
};

/** A store for express-rate-limit in the site's database, so that all its backends share one count. */
export const requestCountStore = ({ db, engine }, windowMs) => ({
  async increment(id) {
    const { hits, expiresAt } = await db.transaction().execute((trx) => countHit(trx, engine, id, windowMs));
    return { totalHits: hits, resetTime: new Date(expiresAt) };
  },
  decrement: (id) =>
    db
      .updateTable('requestCounts')
      .set({ hits: sql`hits - 1` })
      .where('id', '=', id)
      .where('hits', '>', 0)
      .execute(),
  resetKey: (id) => db.deleteFrom('requestCounts').where('id', '=', id).execute(),
});
