import { sendTestMail } from '../services/accounts/mailer.js';
import { readLastSending } from '../services/accounts/mailResults.js';
import { getMailSettings, removeMailSettings, saveMailSettings } from '../services/accounts/mailSettings.js';
import { writing } from './answers.js';

export const show = async ({ site }, res) =>
  res.json({ ...(await getMailSettings(site.reader)), lastSending: await readLastSending(site) });
export const save = writing(200, (tx, { body }) => saveMailSettings(tx, body));
export const remove = writing(204, removeMailSettings);
export const test = async (req, res) => res.json(await sendTestMail(req.site, req.user, req.body));
