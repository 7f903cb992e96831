import { readdir, stat } from 'node:fs/promises';
import { closeDatabase, openDatabase, sqliteFileOf } from '../config/database.js';
import { OperatorError } from '../config/faults.js';
import { appliedMigrations } from '../config/migrate.js';
import { snapshotFiles } from '../services/backups/snapshotFolder.js';
import { isUnfinished } from '../services/backups/wholeFiles.js';
import { unlessGone } from '../services/storage/disk.js';
import { documentsDir } from '../services/storage/fileStore.js';
import { readServerState } from '../services/sync/serverState.js';

// Nothing is created or migrated here: with a wrong setting, a command would work on a new, empty register.

const openIfThere = async (config, work) => {
  const stats = await stat(config.databaseUrl ? config.dataDir : sqliteFileOf(config)).catch(unlessGone);
  // Opening an empty SQLite file would delete its journal, which may be all that is left.
  if (!stats || (stats.isFile() && stats.size === 0)) return;
  const database = openDatabase(config);
  try {
    if ((await appliedMigrations(database.db)).includes('002-writes')) {
      return { result: await work({ ...database, dataDir: config.dataDir }) };
    }
  } finally {
    await closeDatabase(database);
  }
};

export const describePlace = ({ databaseUrl, dataDir }) => {
  if (!databaseUrl) return dataDir;
  const { host, pathname } = new URL(databaseUrl);
  return `${dataDir} and the database ${host}${pathname}`;
};

/** Runs `work(site)` on the register that the settings lead to, as it is. */
export const withExistingSite = async (config, work) => {
  if (!(await openIfThere(config, work))) {
    throw new OperatorError(`There is no register in ${describePlace(config)}; check SANARA_DATA and DATABASE_URL.`);
  }
};

/** Whether nothing has been saved here yet. Refuses a site whose files show that it has lost its database. */
export const checkIfNew = async (config) => {
  if ((await openIfThere(config, ({ db }) => readServerState(db)))?.result.stamp > 0) return false;
  const snapshot = (await snapshotFiles(config)).find((file) => !isUnfinished(file));
  const documents = (await readdir(documentsDir(config)).catch(unlessGone)) ?? [];
  if (!snapshot && documents.length === 0) return true;
  const [left, remedy] = snapshot
    ? ['snapshots', `bring back the latest with "sanara restore ${snapshot}"`]
    : ['documents', 'restore a backup'];
  throw new OperatorError(
    `The register in ${describePlace(config)} has ${left}, but its database is empty or missing; check SANARA_DATA and DATABASE_URL, or ${remedy}.`,
  );
};
