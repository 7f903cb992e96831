import { countRows, findRow } from '../../../common/queries/rows.js';
import { conflictOnField } from '../../../common/rules/refusal.js';

export const presentUser = ({ id, authId, name, email, role, active, mustChangePassword, createdAt, updatedAt }) => ({
  id,
  authId,
  name,
  email,
  role,
  active: Boolean(active),
  mustChangePassword: Boolean(mustChangePassword),
  createdAt,
  updatedAt,
});

/** Takes checked values, with the password already hashed: hashing inside a write would hold up all others. */
export const insertUser = async (
  tx,
  { id = tx.newId(), email, name, role, passwordHash, mustChangePassword = false },
) => {
  if (await countRows(tx.db, 'users', { email })) throw conflictOnField('email', 'email_taken');
  await tx.insert('users', [
    {
      id,
      authId: tx.newId(),
      email,
      name,
      role,
      active: 1,
      passwordHash,
      mustChangePassword: Number(mustChangePassword),
      createdAt: tx.now,
      updatedAt: tx.now,
    },
  ]);
  return presentUser(await findRow(tx.db, 'users', { id }));
};
