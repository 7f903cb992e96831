import { signIn, signOut } from '../services/accounts/signIns.js';

export const start = async (req, res) => res.json(await signIn(req.site, req.body));

export const end = async (req, res) => {
  await signOut(req.site, req.signIn.id);
  res.status(204).end();
};

export const show = (req, res) => res.json(req.user);
