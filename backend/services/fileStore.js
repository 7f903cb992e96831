import { rm } from 'node:fs/promises';
import path from 'node:path';
import { describeForLog } from '../config/logger.js';

export const documentsDir = (site) => path.join(site.dataDir, 'documents');

/** A stored file never changes: a replacement gets a new key. */
export const documentPath = (site, fileKey) => path.join(documentsDir(site), fileKey);

/** Removes the files that a committed write left without a record. */
export const removeReleasedFiles = async (site, changes) => {
  const documents = changes.filter(({ table }) => table === 'documents');
  const kept = new Set(documents.map(({ after }) => after?.fileKey));
  for (const { before } of documents) {
    if (!before || kept.has(before.fileKey)) continue;
    await rm(documentPath(site, before.fileKey), { force: true }).catch((error) =>
      site.log.error('file not removed', describeForLog(error)),
    );
  }
};
