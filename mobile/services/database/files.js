import { File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { PAGE_BYTES } from '../offline/storage/database.js';

// On a phone: expo-sqlite, which app.json has built with SQLCipher.

// In this form SQLCipher takes the key as it is, without stretching it. An empty one means a plain file.
const keyText = (key) => (key ? `x'${key}'` : '');

const onDisk = (name) => new File(Paths.document, 'SQLite', name);

export const warmUp = () => {};

export const open = async ({ name, key }) => {
  const sqlite = await openDatabaseAsync(name);
  if (!key) return sqlite;
  // Plain SQLite, as in Expo Go, would ignore the key without a word.
  if ((await sqlite.getAllAsync('pragma cipher_version', [])).length === 0) {
    await sqlite.closeAsync();
    throw new Error('This build has no SQLCipher, so it keeps no register.');
  }
  // An encrypted file does not show its page size. The default also holds for a file that is attached.
  await sqlite.execAsync(`pragma cipher_default_page_size = ${PAGE_BYTES}; pragma key = "${keyText(key)}"`);
  return sqlite;
};

/** What `attach` needs. */
export const locate = ({ name, key }) => ({ path: `${defaultDatabaseDirectory}/${name}`, key: keyText(key) });

export const exists = async ({ name }) => onDisk(name).exists;

export const remove = async ({ name }) => {
  for (const file of [onDisk(name), onDisk(`${name}-journal`)]) if (file.exists) file.delete();
};
