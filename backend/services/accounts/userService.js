import { countRows, findRow } from '../../../common/queries/rows.js';
import { userSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { conflictOnField, Refusal, requireVersion } from '../../../common/rules/refusal.js';
import { nameKeyOf } from '../../../common/rules/text.js';
import { requireExisting } from '../../../common/writes/checks.js';
import { revokeSignIns } from './devices.js';
import { endSignIns } from './signIns.js';
import { countAdministrators, getUser, presentUser, requireUser } from './userQueries.js';

// Passwords arrive here already hashed: hashing inside a write would hold up all others.

const userKeyOf = (name, email) => nameKeyOf(`${name} ${email}`);

// Checked after the change, which the refusal undoes. Writes take turns, so two of them cannot both pass.
const requireAnAdministrator = async (db) => {
  if ((await countAdministrators(db)) === 0) throw new Refusal(409, 'last_administrator');
};

const accessColumns = async (db, { role, regionIds = [], figuresOnly = false }, held = []) => {
  const limits = role === 'admin' ? [] : regionIds;
  await requireExisting(
    db,
    'regions',
    'regionIds',
    limits.filter((id) => !held.includes(id)),
  );
  return { role, regionIds: limits.length > 0 ? JSON.stringify(limits) : null, figuresOnly: Number(figuresOnly) };
};

export const insertUser = async (
  tx,
  { id = tx.newId(), email, name, passwordHash, mustChangePassword = false, ...access },
) => {
  if (await countRows(tx.db, 'users', { email })) throw conflictOnField('email', 'email_taken');
  await tx.insert('users', [
    {
      id,
      authId: tx.newId(),
      email,
      name,
      nameKey: userKeyOf(name, email),
      ...(await accessColumns(tx.db, access)),
      active: 1,
      passwordHash,
      mustChangePassword: Number(mustChangePassword),
      createdAt: tx.now,
      updatedAt: tx.now,
    },
  ]);
  return getUser(tx.db, { id });
};

/** The e-mail address never changes: devices' queues and stored answers go by it. */
export const updateUser = async (tx, id, input) => {
  const stored = await requireUser(tx.db, id);
  const current = presentUser(stored);
  requireVersion(current, input.updatedAt);
  // The limit goes with the role that it belongs to.
  const lifted = current.figuresOnly && input.role && input.role !== 'viewer' && { figuresOnly: false };
  const { name, active, ...access } = validate(userSchema, { ...current, ...input, ...lifted });
  await tx.update('users', stored, {
    name,
    nameKey: userKeyOf(name, stored.email),
    ...(await accessColumns(tx.db, access, current.regionIds)),
    active: Number(active),
  });
  await requireAnAdministrator(tx.db);
  if (!active) await revokeSignIns(tx, { userId: id });
  return getUser(tx.db, { id });
};

export const deleteUser = async (tx, id) => {
  await requireUser(tx.db, id);
  await tx.remove('users', { id });
  await requireAnAdministrator(tx.db);
  await revokeSignIns(tx, { userId: id });
};

/** Ends the user's sign-ins too, all but the one to keep. */
export const setPassword = async (tx, id, passwordHash, { temporary = false, keepSignInId } = {}) => {
  const { name } = await requireUser(tx.db, id);
  await tx.derive('users', { id }, { passwordHash, mustChangePassword: Number(temporary) });
  await endSignIns(tx, id, keepSignInId);
  tx.note(temporary ? 'temporaryPassword' : 'passwordChange', 'users', { rowKey: id, values: { name } });
  return getUser(tx.db, { id });
};

/** Leaves `email` an active administrator with this password. Gives the account as it was, if there was one. */
export const ensureAdministrator = async (tx, email, passwordHash) => {
  const before = await findRow(tx.db, 'users', { email });
  if (before) {
    await updateUser(tx, before.id, { role: 'admin', active: true, updatedAt: before.updatedAt });
    await setPassword(tx, before.id, passwordHash);
  } else {
    await insertUser(tx, { email, name: email.slice(0, 100), role: 'admin', passwordHash });
  }
  return before && presentUser(before);
};
