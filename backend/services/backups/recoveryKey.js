import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { OperatorError } from '../../config/faults.js';
import { unlessGone } from '../storage/disk.js';
import { writeWholeFile } from './wholeFiles.js';

// The key is in a file, not in the database, since it is needed most when the database is lost.
// It is only proposed until someone says that they hold it: a backup that nobody can open is worse than a plain one.

export const keyFile = ({ dataDir }) => path.join(dataDir, 'recovery-key.txt');

const proposalFile = (site) => `${keyFile(site)}.proposed`;

export class DamagedKey extends OperatorError {
  constructor(site) {
    super(`${keyFile(site)} is damaged; type the recovery key on its first line, from the printed page.`);
  }
}

/** A key as copied from paper, or nothing if its checksum shows a mistake. No key has the letter O. */
export const parseKey = (typed) => {
  const key = typed.toUpperCase().replace(/\s/g, '').replaceAll('O', '0');
  return identityToRecipient(key).then(
    () => key,
    () => undefined,
  );
};

/** A file's keys, with `undefined` for a line that is neither a key nor a comment. An empty file has one such line. */
const keysIn = async (file) => {
  const text = await readFile(file, 'utf8').catch(unlessGone);
  return Promise.all(text?.replace(/^#.*/gm, '').trim().split('\n').map(parseKey) ?? []);
};

const writeKeys = (file, keys) =>
  writeWholeFile(
    file,
    keys.map((key) => `${key}\n`),
  );

export const isKeyHeld = async (site) => Boolean(await stat(keyFile(site)).catch(unlessGone));

/** The keys that open the site's backups, the latest first. */
export const readKeys = async (site) => (await keysIn(keyFile(site))).filter(Boolean);

/** The key that backups are encrypted to, if one is held. A damaged one is refused, or they would be written plain. */
export const currentKey = async (site) => {
  const keys = await keysIn(keyFile(site));
  if (keys.length > 0 && !keys[0]) throw new DamagedKey(site);
  return keys[0];
};

/** The key that was last shown: the one in use, or else the proposed one. */
export const shownKey = async (site) => (await currentKey(site)) ?? (await keysIn(proposalFile(site)))[0];

/** Like `shownKey`, but proposes one if there is none. */
export const keyToShow = async (site) => {
  if (!(await shownKey(site))) await writeKeys(proposalFile(site), [await generateX25519Identity()]);
  return shownKey(site);
};

/** Encrypts every later backup to `key`. Earlier keys stay, for the backups that they open. */
export const adoptKey = async (site, key) => {
  await writeKeys(keyFile(site), [...new Set([key, ...(await readKeys(site))])]);
  await rm(proposalFile(site), { force: true });
};
