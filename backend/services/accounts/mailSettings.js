import { findRow } from '../../../common/queries/rows.js';
import { mailSettingsSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { invalidField, requireAsSeen } from '../../../common/rules/refusal.js';

// Written past the writer, whose changes go to history with their values.

const WHERE_THE_PASSWORD_GOES = ['host', 'port', 'security', 'username'];

export const findMailSettings = (db) => findRow(db, 'mailSettings', { id: 1 });

/** An archive from Settings brings the settings back without their password. */
export const canSend = (settings) => Boolean(settings && (settings.password || !settings.username));

export const getMailSettings = async (db) => {
  const stored = await findMailSettings(db);
  if (!stored) return { configured: false };
  const { host, port, security, username, sender, password } = stored;
  return { configured: true, host, port, security, username, sender, hasPassword: Boolean(password) };
};

/** A blank password means the saved one, but only for the server and account that it was typed for. */
export const checkMailSettings = async (db, input) => {
  const settings = validate(mailSettingsSchema, input);
  if (!settings.username) {
    if (settings.password) throw invalidField('username', 'required');
    return { ...settings, password: null };
  }
  if (settings.password) return settings;
  const stored = await findMailSettings(db);
  if (!stored?.password) throw invalidField('password', 'required');
  if (WHERE_THE_PASSWORD_GOES.some((name) => settings[name] !== stored[name])) {
    throw invalidField('password', 'mail_password_again');
  }
  return { ...settings, password: stored.password };
};

export const saveMailSettings = async (tx, input) => {
  requireAsSeen(await getMailSettings(tx.db), input?.seen);
  const settings = await checkMailSettings(tx.db, input);
  await tx.db
    .replaceInto('mailSettings')
    .values({ id: 1, ...settings })
    .execute();
  tx.note('update', 'mailSettings');
  return getMailSettings(tx.db);
};

export const removeMailSettings = async (tx) => {
  await tx.db.deleteFrom('mailSettings').execute();
  tx.note('delete', 'mailSettings');
};
