import jwt from 'jsonwebtoken';
import { findRow } from '../../../common/queries/rows.js';
import { signInSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { describeForLog } from '../../config/logger.js';
import { runWrite } from '../writes/runWrite.js';
import { isPasswordOf } from './passwords.js';
import { presentUser } from './userService.js';

export const SIGN_IN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const TOUCH_EVERY_MS = 60 * 1000;

/** Starts a sign-in for a user whose password has been checked. The token only names its row. */
export const startSignIn = (site, user, device = null) =>
  runWrite(site, user, async (tx) => {
    const id = tx.newId();
    await tx.db
      .insertInto('signIns')
      .values({ id, userId: user.id, device, createdAt: tx.now, lastUsedAt: tx.now })
      .execute();
    tx.note('signIn', 'users', { rowKey: user.id, values: { device } });
    const { serverId } = await tx.db.selectFrom('serverState').select('serverId').executeTakeFirstOrThrow();
    return { token: jwt.sign({}, site.tokenKey, { jwtid: id }), user: presentUser(user), serverId };
  });

export const signIn = async (site, input) => {
  const { email, password, device } = validate(signInSchema, input);
  const user = await findRow(site.reader, 'users', { email, active: 1 });
  if (!(await isPasswordOf(user, password))) throw new Refusal(401, 'wrong_credentials');
  return startSignIn(site, user, device);
};

export const signOut = (site, signInId) => site.db.deleteFrom('signIns').where('id', '=', signInId).execute();

const signInIdOf = (site, token) => {
  try {
    return jwt.verify(token, site.tokenKey, { algorithms: ['HS256'] }).jti;
  } catch {
    throw new Refusal(401, 'signed_out');
  }
};

/** Notes the time in `column`, once a minute at most. Nothing waits for it: a read must not queue behind an import. */
export const touchSignIn = (site, signInRow, column) => {
  if (Date.now() - Date.parse(signInRow[column]) < TOUCH_EVERY_MS) return;
  site.db
    .updateTable('signIns')
    .set({ [column]: new Date().toISOString() })
    .where('id', '=', signInRow.id)
    .execute()
    .catch((error) => site.log.error('sign-in not updated', describeForLog(error)));
};

/** Read on every request, so that a sign-out or a change of role holds at once. */
export const readSignIn = async (site, token) => {
  const id = signInIdOf(site, token);
  const row = await site.reader
    .selectFrom('signIns')
    .leftJoin('users', 'users.id', 'signIns.userId')
    .selectAll('users')
    .select(['lastUsedAt', 'lastSyncAt', 'revokedAt'])
    .where('signIns.id', '=', id)
    .executeTakeFirst();
  if (row?.revokedAt) throw new Refusal(401, 'device_revoked');
  if (!row?.active || Date.now() - Date.parse(row.lastUsedAt) > SIGN_IN_LIFETIME_MS)
    throw new Refusal(401, 'signed_out');
  return { user: presentUser(row), signIn: { id, lastUsedAt: row.lastUsedAt, lastSyncAt: row.lastSyncAt } };
};
