import { Readable } from 'node:stream';
import { todayOf } from '../../common/queries/settings.js';
import { readBackupStatus, startDueSnapshot } from '../services/backups/nightly.js';
import { archiveChunks } from '../services/backups/writeArchive.js';
import { downloading } from './downloading.js';

export const status = async ({ site }, res) => res.json(await readBackupStatus(site));

export const snapshotNow = async ({ site }, res) => {
  await startDueSnapshot(site);
  res.status(202).json(await readBackupStatus(site));
};

export const archive = downloading('backup', async ({ site }) => ({
  nameParts: [`sanara-${await todayOf(site.reader, Date.now())}`],
  extension: 'zip',
  body: Readable.from(archiveChunks(site, { withMailPassword: false })),
}));
