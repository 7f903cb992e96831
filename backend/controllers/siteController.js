import { object } from 'yup';
import { text, validate, wholeNumber } from '../../common/rules/fields.js';
import { compareApp } from '../config/version.js';
import { noteUnsent } from '../services/accounts/devices.js';
import { touchSignIn } from '../services/accounts/signIns.js';
import { getSiteToDo } from '../services/toDo/siteToDo.js';
import { readChanges } from '../services/sync/changeFeed.js';
import { readServerState } from '../services/sync/serverState.js';

const pullSchema = object({
  cursor: text().max(1000),
  limit: wholeNumber(1, 20_000).required().default(5000),
  unsent: wholeNumber(0, 10_000_000),
});

export const health = async (req, res) => {
  const { serverId } = await readServerState(req.site.reader);
  res.json({ status: 'ok', serverId });
};

export const changes = async (req, res) => {
  const app = compareApp(req.get('Sanara-App'));
  const { unsent, ...asked } = validate(pullSchema, { ...req.query });
  if (unsent !== null) await noteUnsent(req.site, req.signIn.id, unsent);
  const { json, more } = await readChanges(req.site, { ...asked, app, user: req.user });
  if (!more) touchSignIn(req.site, req.signIn, 'lastSyncAt');
  res.type('json').send(json);
};

export const toDo = async (req, res) => res.json(await getSiteToDo(req.site));
