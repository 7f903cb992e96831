import { sql } from 'kysely';

const SIGN_IN_DAYS = 30;
const SILENT_DEVICE_DAYS = 365;
const CLEARED_DEVICE_DAYS = 30;

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

export const isLive = ({ endedAt, lastUsedAt }) => !endedAt && lastUsedAt > daysAgo(SIGN_IN_DAYS);

export const isLiveRow = () => sql`(endedAt is null and lastUsedAt > ${daysAgo(SIGN_IN_DAYS)})`;

/** A device leaves the list some time after it has been told to clear itself. */
export const isWorthListing = () => sql`(toldAt is null or toldAt > ${daysAgo(CLEARED_DEVICE_DAYS)})`;

/** Revoked sign-ins stay for good: a lost phone may turn up at any time. A shared computer has nothing to clear. */
export const pruneDeadRows = async ({ db, now }) => {
  await db
    .deleteFrom('signIns')
    .where('revokedAt', 'is', null)
    .where('lastUsedAt', '<', daysAgo(SIGN_IN_DAYS))
    .where((eb) => eb('sharedComputer', '=', 1).or('lastUsedAt', '<', daysAgo(SILENT_DEVICE_DAYS)))
    .execute();
  for (const table of ['requestCounts', 'recoveryCodes']) {
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  }
};
