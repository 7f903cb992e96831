import Database from 'better-sqlite3';
import { asExpoDatabase } from '../../services/offline/__tests__/support/nodeSqlite.js';

/** By name, each `database` with the `key` that it was made under. As with SQLCipher, no other key opens it. */
export const files = new Map();

export const build = { cipherVersions: [{ cipher_version: '4.7.0' }] };

export const openDatabaseAsync = async (name) => {
  if (!files.has(name)) files.set(name, { database: new Database(':memory:') });
  const file = files.get(name);
  const sqlite = asExpoDatabase(file.database);
  let given;

  return {
    ...sqlite,
    closeAsync: async () => {},
    getAllAsync: async (text, parameters) =>
      text === 'pragma cipher_version' ? build.cipherVersions : sqlite.getAllAsync(text, parameters),
    async execAsync(text) {
      given ??= text.match(/pragma key = "x'([\da-f]{64})'"/)?.[1] ?? '';
      if ((file.key ??= given) !== given) throw new Error('file is not a database');
      await sqlite.execAsync(text);
    },
  };
};
