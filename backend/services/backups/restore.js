import { randomUUID } from 'node:crypto';
import { access } from 'node:fs/promises';
import { findRow } from '../../../common/queries/rows.js';
import { insertRows } from '../../../common/writes/writer.js';
import { closeDatabase, openDatabase } from '../../config/database.js';
import { OperatorError } from '../../config/faults.js';
import { knownMigrations, migrate } from '../../config/migrate.js';
import { removeFolder } from '../storage/disk.js';
import {
  documentPath,
  FILE_TABLES,
  markLoose,
  recordedFileKeys,
  settleByRecords,
  storeFile,
} from '../storage/fileStore.js';
import { readServerState } from '../sync/serverState.js';
import { recordHistory } from '../history/recordHistory.js';
import { undoAbandonedImports } from '../imports/parts/turns.js';
import { betweenWrites } from './freeze.js';
import { filesOf } from './readArchive.js';
import { adoptKey } from './recoveryKey.js';
import { makeScratchFolder } from './scratch.js';
import { describeTables, readBatches } from './tables.js';

/** The backup's rows join the site's, and one that either has revoked stays so. */
const keepingRevocations = (table) => async (db, rows) => {
  for (const row of rows) {
    const known = await findRow(db, table, { id: row.id });
    if (!known || (row.revokedAt && !known.revokedAt)) await db.replaceInto(table).values(row).execute();
  }
};

// These are merged, not replaced. With its secret and its sign-ins, a site can still tell a device that it is lost.
const MERGES = {
  // Unsent work on some device may open under any of them.
  siteKeys: (db, rows) => db.replaceInto('siteKeys').values(rows).execute(),
  serverState: (db, [{ secret, ...state }]) => db.updateTable('serverState').set(state).execute(),
  signIns: keepingRevocations('signIns'),
  dataKeys: keepingRevocations('dataKeys'),
};

const replaceRecords = async (db, batchesOf) => {
  for (const table of Object.keys(await describeTables(db))) {
    if (!MERGES[table]) await db.deleteFrom(table).execute();
    for await (const rows of batchesOf(table)) await (MERGES[table]?.(db, rows) ?? insertRows(db, table, rows));
  }
};

/** Gives `work` the archive's records in today's shape. Older ones first go through the migrations, on the side. */
const withCurrentRecords = async (site, { header, batchesOf }, work) => {
  if (header.level === (await knownMigrations()).at(-1)) return work(batchesOf);
  const dataDir = await makeScratchFolder(site);
  const staging = openDatabase({ dataDir });
  try {
    await migrate(staging, header.level);
    await staging.db.transaction().execute((db) => replaceRecords(db, batchesOf));
    await migrate(staging);
    const tables = await describeTables(staging.db);
    return await work((table) => readBatches(staging.db, table, tables[table]));
  } finally {
    await closeDatabase(staging);
    await removeFolder(dataDir);
  }
};

const withFileKeys = (batchesOf, newKeys) =>
  async function* (table) {
    const rekeyed = (row) => ({ ...row, fileKey: newKeys.get(row.fileKey) ?? row.fileKey });
    for await (const rows of batchesOf(table)) yield FILE_TABLES.includes(table) ? rows.map(rekeyed) : rows;
  };

const beginEpoch = async (db) => {
  const [now, stamp] = [new Date().toISOString(), (await readServerState(db)).stamp + 1];
  await db.updateTable('serverState').set({ epoch: randomUUID(), stamp }).execute();
  await db.updateTable('signIns').set({ endedAt: now }).where('endedAt', 'is', null).execute();
  await db.deleteFrom('recoveryCodes').execute();
  await recordHistory({ db, stamp, now, changes: [], events: [{ action: 'restore', entity: 'backup' }] });
};

/**
 * Puts a checked archive in the place of a site's records and documents. The documents are stored first, under new
 * keys, and the records change in one transaction: a running server, or a kill, meets the old site or the new, whole.
 */
export const restoreArchive = async (site, archive, { replace = false } = {}) => {
  const requireConsent = ({ stamp }) => {
    if (stamp > 0 && !replace) throw new OperatorError('This site already holds data; add --force to replace it.');
  };
  requireConsent(await readServerState(site.reader));

  const newKeys = new Map();
  let formerKeys = [];
  try {
    for await (const { fileKey } of filesOf(archive))
      newKeys.set(fileKey, await storeFile(site, await archive.readDocument(fileKey)));
    await withCurrentRecords(site, archive, (batchesOf) =>
      betweenWrites(site, async (db, state) => {
        requireConsent(state);
        formerKeys = await recordedFileKeys(db);
        await replaceRecords(db, withFileKeys(batchesOf, newKeys));
        await beginEpoch(db);
        // A running server sweeps files that have long been loose, so the new ones are marked afresh, then checked.
        await markLoose(site, [...formerKeys, ...newKeys.values()]);
        for (const fileKey of newKeys.values()) await access(documentPath(site, fileKey));
        // Before the commit, so that no kill leaves the restored site writing plain backups.
        if (archive.recoveryKey) await adoptKey(site, archive.recoveryKey);
      }),
    );
  } finally {
    await settleByRecords(site, [...formerKeys, ...newKeys.values()]);
  }
  await undoAbandonedImports(site);
};
