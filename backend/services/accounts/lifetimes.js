import { sql } from 'kysely';

const SIGN_IN_DAYS = 30;
const SILENT_DEVICE_DAYS = 365;
const CLEARED_DEVICE_DAYS = 30;
const WORRYING_SILENCE_DAYS = 7;

// Backends that share a database have clocks of their own.
const CLOCK_DRIFT_MS = 60_000;

const daysAgo = (days, from = Date.now()) => new Date(from - days * 86_400_000).toISOString();

/** Whether a deadline that was set `lifetimeMs` ahead is still to come. One further off was set by a wrong clock. */
export const isUnexpired = (column, lifetimeMs, now = Date.now()) => {
  const [earliest, latest] = [now, now + lifetimeMs + CLOCK_DRIFT_MS].map((ms) => new Date(ms).toISOString());
  return sql`(${sql.ref(column)} > ${earliest} and ${sql.ref(column)} < ${latest})`;
};

export const isLive = ({ endedAt, lastUsedAt }) => !endedAt && lastUsedAt > daysAgo(SIGN_IN_DAYS);

export const isLiveRow = () => sql`(endedAt is null and lastUsedAt > ${daysAgo(SIGN_IN_DAYS)})`;

// A revoked sign-in is never forgotten: a lost phone may turn up at any time. A shared computer has nothing to clear.
const isForgotten = (now) => {
  const limit = sql`case when sharedComputer = 1 then ${daysAgo(SIGN_IN_DAYS, now)} else ${daysAgo(SILENT_DEVICE_DAYS, now)} end`;
  return sql`(revokedAt is null and lastUsedAt < ${limit} and signIns.createdAt < ${limit})`;
};

/** A device leaves the list after a long silence, or some time after it has been told to clear itself. */
export const isWorthListing = () =>
  sql`(not ${isForgotten()} and (toldAt is null or toldAt > ${daysAgo(CLEARED_DEVICE_DAYS)}))`;

/** A device with a copy has not synced for a week, and either reported unsent work or may have gathered some since. */
export const isSilent = () =>
  sql`(${isWorthListing()} and revokedAt is null and lastSyncAt < ${daysAgo(WORRYING_SILENCE_DAYS)}
    and (unsentCount > 0 or userId in (select id from users where role <> 'viewer')))`;

export const pruneDeadRows = async ({ db, now }) => {
  // Silence is counted up to a sign-in of a month ago, not up to now, so that a clock that has jumped deletes nothing.
  const { settled } = await db
    .selectFrom('signIns')
    .select(({ fn }) => fn.max('createdAt').as('settled'))
    .where('createdAt', '<', daysAgo(SIGN_IN_DAYS))
    .executeTakeFirst();
  if (settled)
    await db
      .deleteFrom('signIns')
      .where(isForgotten(Date.parse(settled)))
      .execute();
  for (const table of ['requestCounts', 'recoveryCodes']) {
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  }
};
