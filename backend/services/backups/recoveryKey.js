import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { unlessGone } from '../storage/disk.js';
import { writeWholeFile } from './wholeFiles.js';

// The key is in a file, not in the database, since it is needed most when the database is lost.
// It is only proposed until someone says that they hold it: a backup that nobody can open is worse than a plain one.

export const keyFile = ({ dataDir }) => path.join(dataDir, 'recovery-key.txt');

const proposalFile = (site) => `${keyFile(site)}.proposed`;

const keysIn = async (file) => (await readFile(file, 'utf8').catch(unlessGone))?.match(/^AGE-\S+/gm) ?? [];

const writeKeys = (file, keys) =>
  writeWholeFile(
    file,
    keys.map((key) => `${key}\n`),
  );

/** The key that backups are encrypted to, if there is one, then any earlier ones. */
export const readKeys = (site) => keysIn(keyFile(site));

export const currentKey = async (site) => (await readKeys(site))[0];

/** The key that was last shown: the one in use, or else the proposed one. */
export const shownKey = async (site) => (await currentKey(site)) ?? (await keysIn(proposalFile(site)))[0];

/** Like `shownKey`, but proposes one if there is none. */
export const keyToShow = async (site) => {
  if (!(await shownKey(site))) await writeKeys(proposalFile(site), [await generateX25519Identity()]);
  return shownKey(site);
};

/** Encrypts every later backup to `key`. Earlier keys stay, for the backups that they open. */
export const adoptKey = async (site, key) => {
  const keys = await readKeys(site);
  if (keys[0] !== key) await writeKeys(keyFile(site), [...new Set([key, ...keys])]);
  await rm(proposalFile(site), { force: true });
};

/** A key as copied from paper, or nothing if its checksum shows a mistake. No key has the letter O. */
export const parseKey = (typed) => {
  const key = typed.toUpperCase().replace(/\s/g, '').replaceAll('O', '0');
  return identityToRecipient(key).then(
    () => key,
    () => undefined,
  );
};
