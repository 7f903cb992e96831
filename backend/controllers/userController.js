import { newUserSchema, temporaryPasswordSchema } from '../../common/rules/accounts.js';
import { validate } from '../../common/rules/fields.js';
import { hashPassword } from '../services/accounts/passwords.js';
import { getUser, listUsers } from '../services/accounts/userQueries.js';
import { deleteUser, insertUser, setPassword, updateUser } from '../services/accounts/userService.js';
import { claimId } from '../services/writes/tombstones.js';
import { reading, writing } from './answers.js';

/** Like `writing`, but checks the body and hashes its password first, and gives those values to `work`. */
const writingPassword = (status, schema, work) => async (req, res) => {
  const { password, ...values } = validate(schema, req.body);
  const passwordHash = await hashPassword(password);
  await writing(status, (tx) => work(tx, req, { ...values, passwordHash }))(req, res);
};

export const list = reading(listUsers);
export const show = reading(getUser);
export const create = writingPassword(201, newUserSchema, async (tx, { body }, user) =>
  insertUser(tx, { ...user, id: await claimId(tx, 'users', body), mustChangePassword: true }),
);
export const update = writing(200, (tx, { params, body }) => updateUser(tx, params.id, body));
export const remove = writing(204, (tx, { params }) => deleteUser(tx, params.id));
export const setTemporaryPassword = writingPassword(200, temporaryPasswordSchema, (tx, { params }, { passwordHash }) =>
  setPassword(tx, params.id, passwordHash, { temporary: true }),
);
