import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { matching } from '../../../common/queries/conditions.js';
import { describeForLog } from '../../config/logger.js';
import { digestOf } from '../accounts/digest.js';
import { flushFolder, unlessGone } from './disk.js';

// Far longer than a write can wait for its turn, so a younger file may still get its record from another backend.
const SWEEP_AFTER_MS = 60 * 60 * 1000;

/** The tables whose rows each have a stored file, by `fileKey` and `sizeBytes`. Sweeps and backups follow this list. */
export const FILE_TABLES = ['documents', 'attachments'];

export const documentsDir = (site) => path.join(site.dataDir, 'documents');

/** A stored file never changes: a replacement gets a new key. */
export const documentPath = (site, fileKey) => path.join(documentsDir(site), fileKey);

// While a write decides whether a file has a record, an empty file beside it marks it as loose. Only marked files are
// ever swept, and only by the database that marked them, so a wrong, empty or older one removes no document.
const markEnding = (site) => `.${digestOf(site, 'loose files').slice(0, 8)}.loose`;

const markPath = (site, fileKey) => documentPath(site, fileKey) + markEnding(site);

export const recordedFiles = async (db, tables = FILE_TABLES, match = {}) => {
  const read = (table) => db.selectFrom(table).select(['fileKey', 'sizeBytes']).where(matching(match)).execute();
  return (await Promise.all(tables.map(read))).flat();
};

export const recordedFileKeys = async (db, match) =>
  (await recordedFiles(db, FILE_TABLES, match)).map(({ fileKey }) => fileKey);

export const markLoose = async (site, fileKeys) => {
  for (const fileKey of fileKeys) await writeFile(markPath(site, fileKey), '', { mode: 0o600 }).catch(unlessGone);
};

/** Ends the doubt over a file, which stays only if it has a record. What this fails to do is left to the sweep. */
export const settleFile = async (site, fileKey, { isRecorded }) => {
  try {
    if (!isRecorded) await rm(documentPath(site, fileKey), { force: true });
    await rm(markPath(site, fileKey), { force: true });
  } catch (error) {
    site.log.error('file not removed', describeForLog(error));
  }
};

/** Gives the key of a new file that is safely on disk, and loose until it is settled. */
export const storeFile = async (site, bytes) => {
  const fileKey = randomUUID();
  try {
    if (await mkdir(documentsDir(site), { recursive: true, mode: 0o700 })) await flushFolder(site.dataDir);
    await markLoose(site, [fileKey]);
    await writeFile(documentPath(site, fileKey), bytes, { mode: 0o600, flush: true });
    await flushFolder(documentsDir(site));
    return fileKey;
  } catch (error) {
    await settleFile(site, fileKey, { isRecorded: false });
    throw error;
  }
};

/** Gives a `handle` that stays readable even if the file is then removed, or the `fault`: `lost` or `damaged`. */
export const openFile = async (site, { fileKey, sizeBytes }) => {
  const handle = await open(documentPath(site, fileKey)).catch(unlessGone);
  if (!handle) return { fault: 'lost' };
  if ((await handle.stat()).size === sizeBytes) return { handle };
  await handle.close();
  return { fault: 'damaged' };
};

/** Asks the database, since a commit can succeed and still report a failure. Gives the number of files removed. */
export const settleByRecords = async (site, fileKeys) => {
  // A restore asks after more than a statement can name.
  const recorded = new Set(await recordedFileKeys(site.reader, fileKeys.length > 1000 ? {} : { fileKey: fileKeys }));
  for (const fileKey of fileKeys) await settleFile(site, fileKey, { isRecorded: recorded.has(fileKey) });
  return fileKeys.filter((fileKey) => !recorded.has(fileKey)).length;
};

/** The keys of the files that a write leaves without a record. */
const releasedBy = (changes) => {
  const documents = changes.filter(({ table }) => FILE_TABLES.includes(table));
  const kept = new Set(documents.map(({ after }) => after?.fileKey));
  return documents.map(({ before }) => before?.fileKey).filter((fileKey) => fileKey && !kept.has(fileKey));
};

export const markReleasedFiles = (site, changes) => markLoose(site, releasedBy(changes));

/** For after the write has committed. */
export const removeReleasedFiles = async (site, changes) => {
  for (const fileKey of releasedBy(changes)) await settleFile(site, fileKey, { isRecorded: false });
};

/** Removes the files that a crash left without a record, and gives their number. */
export const sweepStrayFiles = async (site, now = Date.now()) => {
  const ending = markEnding(site);
  const names = (await readdir(documentsDir(site)).catch(unlessGone)) ?? [];
  const abandoned = [];
  for (const fileKey of names.filter((name) => name.endsWith(ending)).map((name) => path.basename(name, ending))) {
    const mark = await stat(markPath(site, fileKey)).catch(unlessGone);
    if (mark && now - mark.mtimeMs >= SWEEP_AFTER_MS) abandoned.push(fileKey);
  }
  return settleByRecords(site, abandoned);
};
