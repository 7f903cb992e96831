import { existsSync } from 'node:fs';
import { closeDatabase, openDatabase, sqliteFileOf } from '../../config/database.js';
import { OperatorError } from '../../config/faults.js';
import { appliedMigrations } from '../../config/migrate.js';
import { withArchive } from '../../services/backups/readArchive.js';
import { archiveChunks } from '../../services/backups/writeArchive.js';
import { writeWholeFile } from '../../services/backups/wholeFiles.js';
import { describeArchive } from '../describeArchive.js';

// The database is neither created nor migrated here: with a wrong setting, that would back up an empty register.
export default async (config, file, { force }) => {
  if (existsSync(file) && !force) throw new OperatorError(`${file} already exists; add --force to replace it.`);
  const noRegister = new OperatorError('There is no register to back up; check SANARA_DATA and DATABASE_URL.');
  if (!existsSync(config.databaseUrl ? config.dataDir : sqliteFileOf(config))) throw noRegister;

  const database = openDatabase(config);
  try {
    if ((await appliedMigrations(database.db)).length === 0) throw noRegister;
    await writeWholeFile(file, () => archiveChunks({ ...database, dataDir: config.dataDir }));
  } finally {
    await closeDatabase(database);
  }
  await withArchive(file, ({ header }) => console.log(`${file} holds ${describeArchive(header)}.`));
};
