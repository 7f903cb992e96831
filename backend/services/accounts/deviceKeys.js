import { createHmac } from 'node:crypto';

/**
 * A user's share of each of the site's keys, by its id. A device wraps its own key under them, so that signing in
 * recovers it. They follow the e-mail address, as a device's queue does, since a restore can give a user another id.
 */
export const deviceKeysOf = async (db, { email }) => {
  const siteKeys = await db.selectFrom('siteKeys').selectAll().execute();
  const shareOf = (secret) => createHmac('sha256', secret).update(email).digest('hex');
  return Object.fromEntries(siteKeys.map(({ id, secret }) => [id, shareOf(secret)]));
};
