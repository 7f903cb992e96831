import { openSite } from '../../config/site.js';
import { checkArchive, withArchive } from '../../services/backups/readArchive.js';
import { restoreArchive } from '../../services/backups/restore.js';
import { describeArchive } from '../describeArchive.js';

export default (config, file, { force, check }) =>
  withArchive(file, async (archive) => {
    await checkArchive(archive);
    if (check) {
      console.log(`${file} is whole, and holds ${describeArchive(archive.header)}.`);
      return;
    }
    const site = await openSite(config);
    await restoreArchive(site, archive, { replace: force }).finally(site.close);
    console.log(`Restored ${describeArchive(archive.header)}. Everyone must sign in again.`);
  });
