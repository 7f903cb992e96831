import { sql } from 'kysely';
import { findRow, hasRows, pageOf, sorted } from '../../../common/queries/rows.js';
import { found } from '../../../common/rules/refusal.js';
import { describeForLog } from '../../config/logger.js';
import { isLive, isLiveRow, isSilent, isWorthListing } from './lifetimes.js';

const statusOf = (row) => {
  if (row.revokedAt) return row.toldAt ? 'cleared' : 'revoked';
  return isLive(row) ? 'signedIn' : 'ended';
};

const sortsFor = (currentSignInId) => ({
  userName: sql`coalesce(users.nameKey, lower(userName))`,
  device: sql`lower(device)`,
  createdAt: 'signIns.createdAt',
  lastSyncAt: 'lastSyncAt',
  status: sql`case when signIns.id = ${currentSignInId} then 0 when toldAt is not null then 4
    when revokedAt is not null then 3 when ${isLiveRow()} then 1 else 2 end`,
});

const presentDevice = (row, currentSignInId) => ({
  id: row.id,
  device: row.device,
  userId: row.userId,
  userName: row.presentName ?? row.userName,
  status: statusOf(row),
  current: row.id === currentSignInId,
  sharedComputer: Boolean(row.sharedComputer),
  createdAt: row.createdAt,
  lastUsedAt: row.lastUsedAt,
  lastSyncAt: row.lastSyncAt,
  unsentCount: row.unsentCount,
  revokedAt: row.revokedAt,
});

export const listDevices = (db, paging, currentSignInId) =>
  pageOf(db.selectFrom('signIns').where(paging.silent ? isSilent() : isWorthListing()), paging, async (page) => {
    const rows = await sorted(page, sortsFor(currentSignInId), paging)
      .leftJoin('users', 'users.id', 'signIns.userId')
      .selectAll('signIns')
      .select('users.name as presentName')
      .orderBy('lastUsedAt', 'desc')
      .orderBy('signIns.id')
      .execute();
    return rows.map((row) => presentDevice(row, currentSignInId));
  });

export const countSilentDevices = (db) =>
  db
    .selectFrom('signIns')
    .select([sql`count(*)`.as('count'), sql`coalesce(sum(unsentCount), 0)`.as('unsentCount')])
    .where(isSilent())
    .executeTakeFirst();

/** Keeps how many changes a device says it has not sent. Nothing waits for the write, which may queue behind an import. */
export const noteUnsent = async ({ db, reader, log }, id, unsentCount) => {
  if (await hasRows(reader, 'signIns', { id, unsentCount })) return;
  db.updateTable('signIns')
    .set({ unsentCount })
    .where('id', '=', id)
    .execute()
    .catch((error) => log.error('sign-in not updated', describeForLog(error)));
};

/** Has the devices of the sign-ins that `match` clear themselves at their next contact. */
export const revokeSignIns = ({ db, now }, match) =>
  db
    .updateTable('signIns')
    // A shared computer keeps nothing, so there is no contact to wait for.
    .set({ revokedAt: now, toldAt: sql`case when sharedComputer = 1 then ${now} end` })
    .where((eb) => eb.and(match))
    .where('revokedAt', 'is', null)
    .execute();

export const revokeDevice = async (tx, id) => {
  const { revokedAt, userId, userName, device } = found(await findRow(tx.db, 'signIns', { id }));
  if (revokedAt) return;
  await revokeSignIns(tx, { id });
  tx.note('deviceRevoke', 'users', { rowKey: userId, values: { name: userName, device } });
};
