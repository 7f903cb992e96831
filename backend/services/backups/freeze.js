import { link, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { removeFolder, unlessGone } from '../storage/disk.js';
import { documentPath, recordedFiles } from '../storage/fileStore.js';
import { readServerState } from '../sync/serverState.js';
import { makeScratchFolder } from './scratch.js';
import { fileTablesIn } from './tables.js';

/** Runs `work(db, serverState)` in a transaction that every write, on any backend, must wait for. */
export const betweenWrites = (site, work) =>
  site.db.transaction().execute(async (db) => {
    await sql`update serverState set stamp = stamp`.execute(db);
    return work(db, await readServerState(db));
  });

/**
 * Holds one moment of a site while work on it goes on. `db` reads the records of that moment until `releaseRecords()`,
 * and `files` has the path of each of its documents, by key, until `release()`. `damagedFiles` are not of their recorded size.
 */
export const freezeSite = async (site) => {
  const folder = await makeScratchFolder(site);
  const files = new Map();
  let reader, db;

  // A hard link takes no room, and keeps the bytes when the document is replaced or deleted.
  const pin = async (records) => {
    for (const { fileKey } of records.filter((record) => !files.has(record.fileKey))) {
      const pinned = path.join(folder, fileKey);
      await link(documentPath(site, fileKey), pinned).then(() => files.set(fileKey, pinned), unlessGone);
    }
  };
  const releaseRecords = async () => {
    const [transaction, connection] = [db, reader];
    db = reader = undefined;
    try {
      await transaction?.rollback().execute();
    } finally {
      await connection?.destroy();
    }
  };
  const release = () => releaseRecords().finally(() => removeFolder(folder));

  try {
    const tables = fileTablesIn((await site.reader.introspection.getTables()).map(({ name }) => name));
    // Nearly all are pinned beforehand, so that writes wait only for those uploaded meanwhile.
    await pin(await recordedFiles(site.reader, tables));
    const records = await betweenWrites(site, async () => {
      reader = site.openReader();
      db = await reader.startTransaction().setIsolationLevel('repeatable read').execute();
      const recorded = await recordedFiles(db, tables);
      await pin(recorded);
      return recorded;
    });
    // Or MySQL would hang up on a download that pauses for a minute.
    if (site.engine === 'mysql') await sql`set session net_write_timeout = 3600`.execute(db);
    const frozen = { db, files: new Map(), lostFiles: [], damagedFiles: [], releaseRecords, release };
    for (const { fileKey, sizeBytes } of records) {
      const file = files.get(fileKey);
      if (file) frozen.files.set(fileKey, file);
      else frozen.lostFiles.push(fileKey);
      if (file && (await stat(file)).size !== sizeBytes) frozen.damagedFiles.push(fileKey);
    }
    return frozen;
  } catch (error) {
    await release();
    throw error;
  }
};
