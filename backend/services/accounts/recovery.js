import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  codeRequestSchema,
  codeSchema,
  recoverySchema,
} from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { invalidField, Refusal } from '../../../common/rules/refusal.js';
import { describeForLog } from '../../config/logger.js';
import { runWrite } from '../writes/runWrite.js';
import { digestOf } from './digest.js';
import { isUnexpired } from './lifetimes.js';
import { openMailer } from './mailer.js';
import { canSend, findMailSettings } from './mailSettings.js';
import { hashPassword } from './passwords.js';
import { findActiveUser } from './userQueries.js';
import { setPassword } from './userService.js';

// An address with no account gets a code too, which is never sent. Both then cost the same work and get the same replies.

const WRONG_TRIES_ALLOWED = 5;
const CODE_LIFETIME_MS = CODE_MINUTES * 60_000;

const rowIdOf = (site, email) => digestOf(site, 'recovery', email);

// A code is tied to the password that it replaces, so any change of password spends it.
const codeDigestOf = (site, code, user) => digestOf(site, 'code', code, user?.id, user?.passwordHash);

export const requestCode = async (site, input) => {
  const { email, lang } = validate(codeRequestSchema, input);
  const mailSettings = await findMailSettings(site.reader);
  if (!canSend(mailSettings)) throw new Refusal(409, 'mail_not_set_up');
  const send = await openMailer(site, mailSettings, lang);
  const user = await findActiveUser(site.reader, email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    id: rowIdOf(site, email),
    codeDigest: codeDigestOf(site, code, user),
    wrongTries: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
  };
  await runWrite(site, null, ({ db }) => db.replaceInto('recoveryCodes').values(row).execute());
  if (!user) return;
  // After the reply, whose timing would otherwise tell that there is an account.
  setImmediate(() =>
    send(user, 'recovery', { code, minutes: CODE_MINUTES }).catch((error) =>
      site.log.error('recovery code not sent', describeForLog(error)),
    ),
  );
};

/** Runs `work(tx, user)` if the code is right. A wrong one is refused after the write, so that its try stays counted. */
const withCode = async (site, { email, code }, work) => {
  const isRight = await runWrite(site, await findActiveUser(site.reader, email), async (tx) => {
    const id = rowIdOf(site, email);
    const stored = await tx.db
      .selectFrom('recoveryCodes')
      .selectAll()
      .where('id', '=', id)
      .where(isUnexpired('expiresAt', CODE_LIFETIME_MS))
      .executeTakeFirst();
    if (!stored || stored.wrongTries >= WRONG_TRIES_ALLOWED) return false;
    const user = await findActiveUser(tx.db, email);
    if (stored.codeDigest === codeDigestOf(site, code, user) && user) {
      await work?.(tx, user);
      return true;
    }
    const wrongTries = stored.wrongTries + 1;
    await tx.db.updateTable('recoveryCodes').set({ wrongTries }).where('id', '=', id).execute();
    return false;
  });
  if (!isRight) throw invalidField('code', 'recovery_code_wrong');
};

export const checkCode = (site, input) => withCode(site, validate(codeSchema, input));

export const recoverAccount = async (site, input) => {
  const { newPassword, ...claim } = validate(recoverySchema, input);
  const passwordHash = await hashPassword(newPassword);
  await withCode(site, claim, (tx, user) => setPassword(tx, user.id, passwordHash));
};
