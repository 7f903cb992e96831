import { canSend, findMailSettings } from '../services/accounts/mailSettings.js';
import { changeOwnPassword, withOwnPassword } from '../services/accounts/ownPassword.js';
import { needsSetup } from '../services/accounts/setup.js';
import { signIn, signOut, signOutLate } from '../services/accounts/signIns.js';

export const options = async ({ site }, res) =>
  res.json({ needsSetup: await needsSetup(site.reader), sendsMail: canSend(await findMailSettings(site.reader)) });

export const start = async (req, res) => res.json(await signIn(req.site, req.body));

export const end = async (req, res) => {
  await signOut(req.site, req.signIn.id);
  res.status(204).end();
};

export const endLate = async (req, res) => {
  await signOutLate(req.site, req.body);
  res.status(204).end();
};

export const show = (req, res) => res.json(req.user);

export const changePassword = async (req, res) => res.json(await changeOwnPassword(req.site, req, req.body));

export const checkPassword = async ({ site, user, body }, res) =>
  res.json(await withOwnPassword(site, user, body, () => user));
