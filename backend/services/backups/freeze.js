import { link } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { removeFolder, unlessGone } from '../storage/disk.js';
import { documentPath, recordedFileKeys } from '../storage/fileStore.js';
import { readServerState } from '../sync/serverState.js';
import { makeScratchFolder } from './scratch.js';

/** Runs `work(db, serverState)` in a transaction that every write, on any backend, must wait for. */
export const betweenWrites = (site, work) =>
  site.db.transaction().execute(async (db) => {
    await sql`update serverState set stamp = stamp`.execute(db);
    return work(db, await readServerState(db));
  });

/**
 * Holds one moment of a site while work on it goes on. `db` reads the records of that moment until `releaseRecords()`,
 * and `files` has the path of each of its documents, by key, until `release()`.
 */
export const freezeSite = async (site) => {
  const folder = await makeScratchFolder(site);
  const files = new Map();
  let reader, db;

  // A hard link takes no room, and keeps the bytes when the document is replaced or deleted.
  const pin = async (fileKeys) => {
    for (const fileKey of fileKeys.filter((key) => !files.has(key))) {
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
    // Nearly all are pinned beforehand, so that writes wait only for those uploaded meanwhile.
    await pin(await recordedFileKeys(site.reader));
    const fileKeys = await betweenWrites(site, async () => {
      reader = site.openReader();
      db = await reader.startTransaction().setIsolationLevel('repeatable read').execute();
      const recorded = await recordedFileKeys(db);
      await pin(recorded);
      return recorded;
    });
    // Or MySQL would hang up on a download that pauses for a minute.
    if (site.engine === 'mysql') await sql`set session net_write_timeout = 3600`.execute(db);
    return {
      db,
      files: new Map(fileKeys.filter((key) => files.has(key)).map((key) => [key, files.get(key)])),
      lostFiles: fileKeys.filter((key) => !files.has(key)),
      releaseRecords,
      release,
    };
  } catch (error) {
    await release();
    throw error;
  }
};
