import { Readable } from 'node:stream';
import { object } from 'yup';
import { todayOf } from '../../common/queries/settings.js';
import { text, validate } from '../../common/rules/fields.js';
import { Refusal } from '../../common/rules/refusal.js';
import { digestOf } from '../services/accounts/digest.js';
import { withOwnPassword } from '../services/accounts/ownPassword.js';
import { keyPage } from '../services/backups/keyPage.js';
import { readBackupStatus, startDueSnapshot } from '../services/backups/nightly.js';
import { adoptKey, currentKey, keyToShow, shownKey } from '../services/backups/recoveryKey.js';
import { archiveChunks } from '../services/backups/writeArchive.js';
import { runWrite } from '../services/writes/runWrite.js';
import { downloading } from './downloading.js';

const confirmationSchema = object({ key: text().required().max(200) });

export const status = async ({ site }, res) => res.json(await readBackupStatus(site));

export const snapshotNow = async ({ site }, res) => {
  await startDueSnapshot(site);
  res.status(202).json(await readBackupStatus(site));
};

export const archive = downloading('backup', async ({ site }) => ({
  nameParts: [`sanara-${await todayOf(site.reader, Date.now())}`],
  extension: (await currentKey(site)) ? 'zip.age' : 'zip',
  body: Readable.from(archiveChunks(site, { withMailPassword: false })),
}));

const revealKey = async ({ site, user, body }) => {
  await withOwnPassword(site, user, body, (tx) => tx.note('show', 'recoveryKey'));
  return keyToShow(site);
};

export const showKey = async (req, res) => res.json({ key: await revealKey(req) });

export const printKey = downloading('recoveryKey', async (req, wording) =>
  keyPage(req.site, await revealKey(req), wording),
);

export const confirmKey = async ({ site, user, body }, res) => {
  const { key } = validate(confirmationSchema, body);
  if (digestOf(site, key) !== digestOf(site, await shownKey(site))) throw new Refusal(409, 'recovery_key_changed');
  await adoptKey(site, key);
  await runWrite(site, user, (tx) => tx.note('store', 'recoveryKey'));
  // Taking one encrypts those from before the key.
  await startDueSnapshot(site);
  res.status(204).end();
};
