import { createSecretKey } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { unlessGone } from '../services/storage/disk.js';
import { documentsDir } from '../services/storage/fileStore.js';
import { closeDatabase, openDatabase, sqliteFileOf } from './database.js';
import { readConfig } from './environment.js';
import { createLogger } from './logger.js';
import { migrate } from './migrate.js';

// SQLite opens a file that it may not write without a word, and the server would then fail on every save.
const requireWritable = async (config) => {
  const places = [config.dataDir, `${documentsDir(config)}/`, ...(config.databaseUrl ? [] : [sqliteFileOf(config)])];
  for (const place of places) await access(place, constants.W_OK).catch(unlessGone);
};

/** Gives a check that the data is still there. SQLite goes on saving into a file that was deleted or replaced. */
const watchData = (config) => {
  const files = config.databaseUrl ? [] : [sqliteFileOf(config), `${sqliteFileOf(config)}-wal`];
  // Every save asks, and a trip to another thread would take far longer than these calls.
  const look = () =>
    [existsSync(config.dataDir), ...files.map((file) => existsSync(file) && statSync(file).ino)].join();
  const atStart = look();
  return () => look() === atStart;
};

/** Opens one installation: its database, data folder and log. Services take this as `site`. */
export const openSite = async (settings, log = createLogger(settings.logLevel)) => {
  const config = { ...readConfig({ SANARA_DATA: settings.dataDir }), ...settings };
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await requireWritable(config);
  const database = openDatabase(config);
  // The promises of writes that no request waits for.
  const unfinished = new Set();
  const close = () => Promise.allSettled(unfinished).then(() => closeDatabase(database));
  try {
    await migrate(database);
    const { secret } = await database.db.selectFrom('serverState').select('secret').executeTakeFirstOrThrow();
    return {
      ...database,
      config,
      dataDir: config.dataDir,
      log,
      tokenKey: createSecretKey(secret, 'hex'),
      hasItsData: watchData(config),
      unfinished,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
