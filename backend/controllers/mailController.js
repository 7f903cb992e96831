import { sendTestMail } from '../services/accounts/mailer.js';
import { getMailSettings, removeMailSettings, saveMailSettings } from '../services/accounts/mailSettings.js';
import { reading, writing } from './answers.js';

export const show = reading(getMailSettings);
export const save = writing(200, (tx, { body }) => saveMailSettings(tx, body));
export const remove = writing(204, removeMailSettings);
export const test = async (req, res) => res.json(await sendTestMail(req.site, req.user, req.body));
