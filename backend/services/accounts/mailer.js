import { translator } from '../../../common/locales/index.js';
import { getSettings } from '../../../common/queries/settings.js';
import { languageSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { checkMailSettings } from './mailSettings.js';

// Short enough for a test to fail with its reason before the app gives up, at 30 s.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15_000 };

const FAULTS = {
  EAUTH: 'mail_login_refused',
  ETLS: 'mail_not_secure',
  EENVELOPE: 'mail_refused',
  EMESSAGE: 'mail_refused',
};

/** Gives `send(user, letter, values)`, where `letter` is a key under `mail` in the locales. Letters are plain text. */
export const openMailer = async (db, { host, port, security, username, password, sender }, language) => {
  const { default: nodemailer } = await import('nodemailer');
  const t = translator(language);
  const { organisationName } = await getSettings(db);
  const transport = nodemailer.createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: username ? { user: username, pass: password } : undefined,
    ...TIMEOUTS,
  });
  return (user, letter, values) =>
    transport.sendMail({
      from: { name: organisationName ?? t('shell.appName'), address: sender },
      to: { name: user.name, address: user.email },
      subject: t(`mail.${letter}.subject`),
      text: t(`mail.${letter}.body`, values),
      headers: { 'Content-Language': language },
    });
};

/** Tries the settings as typed, saved or not, with a letter to the administrator who asks. */
export const sendTestMail = async ({ reader }, user, input) => {
  const { lang } = validate(languageSchema, input);
  const send = await openMailer(reader, await checkMailSettings(reader, input), lang);
  try {
    await send(user, 'test');
  } catch (error) {
    throw new Refusal(409, FAULTS[error.code] ?? 'mail_unreachable');
  }
  return { sentTo: user.email };
};
