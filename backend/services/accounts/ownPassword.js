import { ownPasswordSchema, passwordChangeSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { invalidField } from '../../../common/rules/refusal.js';
import { hashPassword } from './passwords.js';
import { withPassword } from './signIns.js';
import { setPassword } from './userService.js';

/** Runs `work(tx)` as a write if `input` has the signed-in user's password. */
export const withOwnPassword = (site, { email }, input, work) =>
  withPassword(
    site,
    { email, ...validate(ownPasswordSchema, input) },
    invalidField('password', 'wrong_password'),
    work,
  );

export const changeOwnPassword = async (site, { user, signIn }, input) => {
  const { currentPassword, newPassword } = validate(passwordChangeSchema, input);
  const passwordHash = await hashPassword(newPassword);
  const refusal = invalidField('currentPassword', 'wrong_password');
  return withPassword(site, { email: user.email, password: currentPassword }, refusal, (tx) =>
    setPassword(tx, user.id, passwordHash, { keepSignInId: signIn.id }),
  );
};
