import { wrap } from 'comlink';

// In a browser: wa-sqlite in a worker, since expo-sqlite's own build for browsers has no cipher.

let worker;

const inWorker = () => (worker ??= wrap(new Worker(new URL('./sqliteWorker', window.location.href))));

// Where the app is already stored, SQLite loads alongside the rest of it. That touches no file.
if (navigator.serviceWorker?.controller) inWorker();

/** For the tab that has claimed the storage. */
export const warmUp = () => void inWorker().warmUp();

// In this form the cipher takes the key as it is, without stretching it. An empty one means a plain file.
const keyText = (key) => (key ? `raw:${key}` : '');

/** Gives the part of an expo-sqlite database that the engine uses. */
export const open = async ({ name, key }) => {
  const connection = await inWorker().open(name);
  if (key) await connection.exec(`pragma key = '${keyText(key)}'`);
  // One tab has the file to itself, so SQLite needn't look at it again before every statement.
  await connection.exec('pragma locking_mode = exclusive');

  return {
    execAsync: (sql) => connection.exec(sql),
    getAllAsync: (sql, parameters) => connection.runOnce(sql, parameters),
    prepareAsync: async (sql) => ({
      executeAsync: (parameters) => connection.run(sql, parameters).then((rows) => ({ getAllAsync: () => rows })),
      finalizeAsync: () => connection.forget(sql),
    }),
    closeAsync: () => connection.close(),
  };
};

/** What `attach` needs. */
export const locate = ({ name, key }) => ({ path: name, key: keyText(key) });

export const exists = ({ name }) => inWorker().exists(name);

export const remove = ({ name }) => inWorker().remove(name);
