import { deviceSchema, setupSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { changeSettings } from '../../../common/writes/settings.js';
import { performWrite, runWrite } from '../writes/runWrite.js';
import { digestOf } from './digest.js';
import { hashPassword } from './passwords.js';
import { startSignIn } from './signIns.js';
import { countAdministrators } from './userQueries.js';
import { insertUser } from './userService.js';

// Derived, not stored, so that every backend and every start prints the same link. It works once because the last
// administrator can never be removed.
const setupKey = (site) => digestOf(site, 'setup').slice(0, 32);

export const needsSetup = async (db) => (await countAdministrators(db)) === 0;

const requireNoAdministrator = async (db) => {
  if (!(await needsSetup(db))) throw new Refusal(409, 'already_set_up');
};

/** Null once there is an administrator. The key is in the fragment, which browsers never send, so no proxy logs it. */
export const setupLink = async (site, url) =>
  (await needsSetup(site.reader)) ? `${url}/setup#${setupKey(site)}` : null;

/** Creates the first administrator, names the organisation, and signs in. */
export const setUpSite = async (site, input) => {
  await requireNoAdministrator(site.reader);
  // Comparing digests takes the same time however much of the key is right.
  if (digestOf(site, input.key) !== digestOf(site, setupKey(site))) throw new Refusal(403, 'setup_link_invalid');
  const { name, email, password, ...settings } = validate(setupSchema, input);
  const device = validate(deviceSchema, input);
  const passwordHash = await hashPassword(password);
  const administrator = await runWrite(site, null, async (tx) => {
    await requireNoAdministrator(tx.db);
    await performWrite(tx, changeSettings, settings);
    return insertUser(tx, { name, email, role: 'admin', passwordHash });
  });
  return startSignIn(site, administrator, device);
};
