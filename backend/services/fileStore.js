import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { countRows } from '../../common/queries/rows.js';
import { describeForLog } from '../config/logger.js';

// Far longer than a write can wait for its turn, so a younger file may still get its record from another backend.
const SWEEP_AFTER_MS = 60 * 60 * 1000;

export const documentsDir = (site) => path.join(site.dataDir, 'documents');

/** A stored file never changes: a replacement gets a new key. */
export const documentPath = (site, fileKey) => path.join(documentsDir(site), fileKey);

// Keys start like their database's epoch, so a server started on the wrong database sweeps none of them.
const keyPrefix = async ({ reader }) =>
  (await reader.selectFrom('serverState').select('epoch').executeTakeFirstOrThrow()).epoch.slice(0, 8);

export const unlessGone = (error) => {
  if (error.code !== 'ENOENT') throw error;
};

export const removeFile = (site, fileKey) =>
  rm(documentPath(site, fileKey), { force: true }).catch((error) =>
    site.log.error('file not removed', describeForLog(error)),
  );

// A new name survives a power cut only once its folder is flushed too. Windows cannot flush a folder.
export const flushFolder = async (folder) => {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/** Gives the key of a new file that is safely on disk. */
export const storeFile = async (site, bytes) => {
  const fileKey = (await keyPrefix(site)) + randomUUID().slice(8);
  try {
    if (await mkdir(documentsDir(site), { recursive: true, mode: 0o700 })) await flushFolder(site.dataDir);
    await writeFile(documentPath(site, fileKey), bytes, { mode: 0o600, flush: true });
    await flushFolder(documentsDir(site));
    return fileKey;
  } catch (error) {
    await removeFile(site, fileKey);
    throw error;
  }
};

/** Gives a handle that stays readable even if the file is then removed, or nothing when it already has been. */
export const openFile = (site, fileKey) => open(documentPath(site, fileKey)).catch(unlessGone);

/** Asks the database first, since a commit can succeed and still report a failure. */
export const removeUnlessRecorded = async (site, fileKey) => {
  if (!(await countRows(site.reader, 'documents', { fileKey }))) await removeFile(site, fileKey);
};

/** Removes the files that a committed write left without a record. */
export const removeReleasedFiles = async (site, changes) => {
  const documents = changes.filter(({ table }) => table === 'documents');
  const kept = new Set(documents.map(({ after }) => after?.fileKey));
  for (const { before } of documents) {
    if (before && !kept.has(before.fileKey)) await removeFile(site, before.fileKey);
  }
};

/** Removes the files that a crash left without a record, and gives their number. */
export const sweepStrayFiles = async (site, now = Date.now()) => {
  const prefix = await keyPrefix(site);
  const onDisk = (await readdir(documentsDir(site)).catch(unlessGone)) ?? [];
  const records = await site.reader.selectFrom('documents').select('fileKey').execute();
  const recorded = new Set(records.map(({ fileKey }) => fileKey));
  let removed = 0;
  for (const fileKey of onDisk.filter((key) => key.startsWith(prefix) && !recorded.has(key))) {
    const file = await stat(documentPath(site, fileKey)).catch(unlessGone);
    if (!file || now - file.ctimeMs < SWEEP_AFTER_MS) continue;
    await removeFile(site, fileKey);
    removed++;
  }
  return removed;
};
