import { constants } from 'node:fs';
import { mkdir, open, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileTooLarge, MAX_DOCUMENT_BYTES } from '../../../common/rules/documents.js';
import { MAX_IMPORT_BYTES } from '../../../common/rules/imports.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { unlessGone } from './disk.js';

// Files that arrive in pieces, until a file route takes them. Each is named after its sender, so nobody else can reach it.

const MOST_BYTES = Math.max(MAX_DOCUMENT_BYTES, MAX_IMPORT_BYTES);
const MOST_PER_USER = 10;
const ABANDONED_AFTER_MS = 2 * 24 * 60 * 60 * 1000;

const folderOf = (site) => path.join(site.dataDir, 'uploads');

const pathOf = ({ site, user }, id) => path.join(folderOf(site), `${user.id}.${id}`);

const newestFirst = async (site, prefix = '') => {
  const names = (await readdir(folderOf(site)).catch(unlessGone)) ?? [];
  const uploads = [];
  for (const name of names.filter((entry) => entry.startsWith(prefix))) {
    const file = path.join(folderOf(site), name);
    const stats = await stat(file).catch(unlessGone);
    if (stats) uploads.push({ file, touchedAt: stats.mtimeMs });
  }
  return uploads.sort((first, second) => second.touchedAt - first.touchedAt);
};

const removeAll = (uploads) => Promise.all(uploads.map(({ file }) => rm(file, { force: true })));

// The oldest makes way, since refusing a new one would leave its sender stuck.
const makeWayForOneMore = async ({ site, user }) => {
  // Not recursive: a data folder that has gone must not come back empty.
  await mkdir(folderOf(site), { mode: 0o700 }).catch((error) => error.code === 'EEXIST' || Promise.reject(error));
  await removeAll((await newestFirst(site, user.id)).slice(MOST_PER_USER - 1));
};

/**
 * Writes `chunks` from `offset` on as they come, so a cut loses none, and gives how many bytes the upload now has.
 * A piece that comes twice writes the same bytes again, so no lock is needed. One that would leave a gap is ignored.
 */
export const addPiece = async (sender, id, offset, chunks) => {
  const stored = await stat(pathOf(sender, id)).catch(unlessGone);
  if (offset > (stored?.size ?? 0)) return stored?.size ?? 0;
  if (!stored) await makeWayForOneMore(sender);

  const handle = await open(pathOf(sender, id), constants.O_WRONLY | constants.O_CREAT, 0o600);
  try {
    for await (const chunk of chunks) {
      if (offset + chunk.length > MOST_BYTES) throw fileTooLarge(MOST_BYTES);
      const { bytesWritten } = await handle.write(chunk, 0, chunk.length, offset);
      if (bytesWritten < chunk.length) throw new Refusal(507, 'disk_full');
      offset += bytesWritten;
    }
    return (await handle.stat()).size;
  } finally {
    await handle.datasync().finally(() => handle.close());
  }
};

export const readUpload = async (sender, { id, size }) => {
  const bytes = await readFile(pathOf(sender, id)).catch(unlessGone);
  if (bytes?.length !== size) throw new Refusal(409, 'upload_incomplete');
  return bytes;
};

export const removeUpload = (sender, id) => rm(pathOf(sender, id), { force: true });

export const sweepUploads = async (site, now = Date.now()) =>
  removeAll((await newestFirst(site)).filter(({ touchedAt }) => Math.abs(now - touchedAt) > ABANDONED_AFTER_MS));
