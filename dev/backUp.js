import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withArchive } from '../backend/services/backups/readArchive.js';
import { restoreArchive } from '../backend/services/backups/restore.js';
import { archiveChunks } from '../backend/services/backups/writeArchive.js';

/** Backs up a stand-in, and gives the function that restores that backup. */
export const backUp = async ({ site }) => {
  const file = path.join(site.dataDir, 'backup.zip');
  await writeFile(file, archiveChunks(site));
  return () => withArchive(file, (archive) => restoreArchive(site, archive, { replace: true }));
};
