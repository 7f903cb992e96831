import { sql } from 'kysely';
import { lateSignOutSchema, signInSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { describeForLog } from '../../config/logger.js';
import { readServerState } from '../sync/serverState.js';
import { runWrite } from '../writes/runWrite.js';
import { deviceKeysOf } from './deviceKeys.js';
import { isLive, pruneDeadRows } from './lifetimes.js';
import { isPasswordOf } from './passwords.js';
import { signInIdOf, signInIdOfStub, tokenFor, unverifiedSignInIdOf } from './tokens.js';
import { findActiveUser, presentUser, requireUser } from './userQueries.js';

// A sign-in that is over keeps its row, since its device may still hold the register and be reported lost.

const TOUCH_EVERY_MS = 60 * 1000;

const deleteUnlessRevoked = (db, id) => db.deleteFrom('signIns').where('id', '=', id).where('revokedAt', 'is', null);

export const signOut = ({ db }, signInId) => deleteUnlessRevoked(db, signInId).execute();

/** For a device that signed out with no connection, and has kept only its token's stub. */
export const signOutLate = (site, input) =>
  signOut(site, signInIdOfStub(site, validate(lateSignOutSchema, input).stub));

// A token from before a move to another machine cannot be verified, so it may name only an ended sign-in of this user's.
const forgetPrevious = (site, { db }, user, token) => {
  const id = signInIdOf(site, token) ?? signInIdOfStub(site, token);
  if (id) return signOut({ db }, id);
  return deleteUnlessRevoked(db, unverifiedSignInIdOf(token))
    .where('userId', '=', user.id)
    .where('endedAt', 'is not', null)
    .execute();
};

/** `previousToken` is the device's last one, or its stub, whose row this one replaces. */
const insertSignIn = async (site, tx, user, { device = null, sharedComputer = false, previousToken } = {}) => {
  const id = tx.newId();
  await pruneDeadRows(tx);
  if (previousToken) await forgetPrevious(site, tx, user, previousToken);
  await tx.db
    .insertInto('signIns')
    .values({
      id,
      userId: user.id,
      userName: user.name,
      device,
      sharedComputer: Number(sharedComputer),
      createdAt: tx.now,
      lastUsedAt: tx.now,
    })
    .execute();
  tx.note('signIn', 'users', { rowKey: user.id, values: { device } });
  const { serverId } = await readServerState(tx.db);
  const deviceKeys = sharedComputer ? {} : await deviceKeysOf(tx.db, user);
  return { token: tokenFor(site, id), user: presentUser(user), serverId, deviceKeys };
};

/** Starts a sign-in for a user who has proved who they are. */
export const startSignIn = (site, user, device) =>
  runWrite(site, user, async (tx) => insertSignIn(site, tx, await requireUser(tx.db, user.id), device));

/** Runs `work(tx, user)` as a write if the password is right, and throws `refusal` if not. */
export const withPassword = async (site, { email, password }, refusal, work) => {
  const checked = await findActiveUser(site.reader, email);
  if (!(await isPasswordOf(checked, password))) throw refusal;
  return runWrite(site, checked, async (tx) => {
    // The account may have been closed, or its password changed, during the check.
    const user = await findActiveUser(tx.db, email);
    if (user?.passwordHash !== checked.passwordHash) throw refusal;
    return work(tx, user);
  });
};

export const signIn = (site, input) => {
  const { email, password, ...device } = validate(signInSchema, input);
  return withPassword(site, { email, password }, new Refusal(401, 'wrong_credentials'), (tx, user) =>
    insertSignIn(site, tx, user, device),
  );
};

export const endSignIns = ({ db, now }, userId, keepSignInId = '') =>
  db
    .updateTable('signIns')
    .set({ endedAt: now })
    .where('userId', '=', userId)
    .where('id', '!=', keepSignInId)
    .where('endedAt', 'is', null)
    .execute();

/** Notes the time in `column`, once a minute at most. Nothing waits for it: a read must not queue behind an import. */
export const touchSignIn = (site, signInRow, column) => {
  if (Math.abs(Date.now() - Date.parse(signInRow[column])) < TOUCH_EVERY_MS) return;
  site.db
    .updateTable('signIns')
    .set({ [column]: new Date().toISOString() })
    .where('id', '=', signInRow.id)
    .execute()
    .catch((error) => site.log.error('sign-in not updated', describeForLog(error)));
};

/** Read on every request, so that a sign-out or a change of role holds at once. */
export const readSignInById = async (site, id) => {
  const query = sql`select users.*, lastUsedAt, lastSyncAt, endedAt, revokedAt, toldAt
    from signIns left join users on users.id = signIns.userId where signIns.id = ${id}`;
  const [row] = (await query.execute(site.reader)).rows;
  if (row?.revokedAt) {
    touchSignIn(site, { id, toldAt: row.toldAt }, 'toldAt');
    throw new Refusal(401, 'device_revoked');
  }
  // Nobody can mark as lost a device that is not listed, so it is told to keep no copy.
  if (!row) throw new Refusal(401, 'signed_out', { unlisted: true });
  if (!row.active || !isLive(row)) throw new Refusal(401, 'signed_out');
  return { user: presentUser(row), signIn: { id, lastUsedAt: row.lastUsedAt, lastSyncAt: row.lastSyncAt } };
};

export const readSignIn = async (site, token) => {
  const id = signInIdOf(site, token);
  if (id) return readSignInById(site, id);
  // A locked device's stub opens nothing, nor does a token from before a move. Both may still hear that they are revoked.
  await readSignInById(site, unverifiedSignInIdOf(token));
  throw new Refusal(401, 'signed_out');
};
