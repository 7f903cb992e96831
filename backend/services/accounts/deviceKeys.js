import { createHmac } from 'node:crypto';

/** A secret for `purpose` from each of the site's keys, by its id. */
export const secretsFor = async (db, purpose) => {
  const siteKeys = await db.selectFrom('siteKeys').selectAll().execute();
  const shareOf = (secret) => createHmac('sha256', secret).update(purpose).digest('hex');
  return Object.fromEntries(siteKeys.map(({ id, secret }) => [id, shareOf(secret)]));
};

/**
 * A user's share of each of the site's keys, by its id. A device wraps its own key under them, so that signing in
 * recovers it. They follow the e-mail address, as a device's queue does, since a restore can give a user another id.
 */
export const deviceKeysOf = (db, { email }) => secretsFor(db, email);
