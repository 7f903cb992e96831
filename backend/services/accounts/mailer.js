import { translator } from '../../../common/locales/index.js';
import { getSettings } from '../../../common/queries/settings.js';
import { languageSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { noteSending } from './mailResults.js';
import { checkMailSettings } from './mailSettings.js';

// Short enough for a test to fail with its reason before the app gives up, at 30 s.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15_000 };

const FAULTS = {
  EAUTH: 'mail_login_refused',
  ETLS: 'mail_not_secure',
  EENVELOPE: 'mail_refused',
  EMESSAGE: 'mail_refused',
};

const faultOf = ({ code }) => FAULTS[code] ?? 'mail_unreachable';

/** Gives `send(user, letter, values)`, where `letter` is a key under `mail` in the locales. Letters are plain text. */
export const openMailer = async (site, settings, language) => {
  const { host, port, security, username, password, sender } = settings;
  const { default: nodemailer } = await import('nodemailer');
  const t = translator(language);
  const { organisationName } = await getSettings(site.reader);
  const transport = nodemailer.createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: username ? { user: username, pass: password } : undefined,
    ...TIMEOUTS,
  });
  const fail = async (error) => {
    await noteSending(site, settings, faultOf(error));
    throw error;
  };
  return (user, letter, values) =>
    transport
      .sendMail({
        from: { name: organisationName ?? t('shell.appName'), address: sender },
        to: { name: user.name, address: user.email },
        subject: t(`mail.${letter}.subject`),
        text: t(`mail.${letter}.body`, values),
        headers: { 'Content-Language': language },
      })
      .then(() => noteSending(site, settings, null), fail);
};

/** Tries the settings as typed, saved or not, with a letter to the administrator who asks. */
export const sendTestMail = async (site, user, input) => {
  const { lang } = validate(languageSchema, input);
  const send = await openMailer(site, await checkMailSettings(site.reader, input), lang);
  try {
    await send(user, 'test');
  } catch (error) {
    throw new Refusal(409, faultOf(error));
  }
  return { sentTo: user.email };
};
