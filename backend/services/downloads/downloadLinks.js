import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '../../../common/rules/refusal.js';
import { isUnexpired } from '../accounts/lifetimes.js';

export const LINK_LIFETIME_MS = 60_000;

// Only the path and query matter, spelled as a browser will send them.
const parse = (address) => new URL(address, 'http://sanara.invalid');
const spell = ({ pathname, search }) => pathname + search;

// Hashing the whole link ties its ticket to one address, and keeps searched names out of the table.
const idOf = (link) => createHash('sha256').update(spell(link)).digest('hex');

/** A link to `address` that stands for a sign-in once, so that a browser can save a large file as it arrives. */
export const createLink = async ({ db }, signInId, address) => {
  const ticket = randomBytes(24).toString('hex');
  const link = parse(address);
  link.searchParams.set('ticket', ticket);
  const expiresAt = new Date(Date.now() + LINK_LIFETIME_MS).toISOString();
  await db
    .insertInto('downloadLinks')
    .values({ id: idOf(link), signInId, expiresAt })
    .execute();
  await forgetExpiredLinks(db);
  return { url: spell(link), ticket, expiresAt };
};

const forgetLink = (db, id) => db.deleteFrom('downloadLinks').where('id', '=', id).executeTakeFirst();

// By key, since on MySQL a delete by range locks the gaps that others are inserting into.
const forgetExpiredLinks = async (db) => {
  const expired = db.selectFrom('downloadLinks').select('id').where('expiresAt', '<', new Date().toISOString());
  for (const { id } of await expired.execute()) await forgetLink(db, id);
};

/** Uses the link up and gives the id of its sign-in. Of two requests at once, only one deletes the row. */
export const redeemLink = async ({ db, reader }, address) => {
  const link = await reader
    .selectFrom('downloadLinks')
    .selectAll()
    .where('id', '=', idOf(parse(address)))
    .where(isUnexpired('expiresAt', LINK_LIFETIME_MS))
    .executeTakeFirst();
  if (!link || !(await forgetLink(db, link.id)).numDeletedRows) throw new Refusal(401, 'link_expired');
  return link.signInId;
};
