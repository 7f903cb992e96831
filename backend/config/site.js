import { createSecretKey } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { closeDatabase, openDatabase } from './database.js';
import { readConfig } from './environment.js';
import { createLogger } from './logger.js';
import { migrate } from './migrate.js';

/** Opens one installation: its database, data folder and log. Services take this as `site`. */
export const openSite = async (settings, log = createLogger(settings.logLevel)) => {
  const config = { ...readConfig({ SANARA_DATA: settings.dataDir }), ...settings };
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase(config);
  const close = () => closeDatabase(database);
  try {
    await migrate(database);
    const { secret } = await database.db.selectFrom('serverState').select('secret').executeTakeFirstOrThrow();
    return { ...database, config, dataDir: config.dataDir, log, tokenKey: createSecretKey(secret, 'hex'), close };
  } catch (error) {
    await close();
    throw error;
  }
};
