import { once } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';
import { appliedMigrations } from '../../config/migrate.js';
import { VERSION } from '../../config/version.js';
import { readServerState } from '../sync/serverState.js';
import { encrypted } from './encryption.js';
import { CHECKSUMS, DOCUMENTS, FORMAT, HEADER, newChecksum, recordsFolder } from './format.js';
import { freezeSite } from './freeze.js';
import { currentKey } from './recoveryKey.js';
import { describeTables, readBatches } from './tables.js';
import { fileChunks } from './wholeFiles.js';

const jsonEntry = (name, value) => ({ name, chunks: [Buffer.from(JSON.stringify(value))], compressionLevel: 3 });

async function* recordEntries(db, tables, secrets) {
  for (const [table, description] of Object.entries(tables)) {
    const valuesOf = (row) => description.columns.map((column) => (column === secrets[table] ? null : row[column]));
    let number = 0;
    for await (const rows of readBatches(db, table, description)) {
      yield jsonEntry(`${recordsFolder(table)}${++number}.json`, rows.map(valuesOf));
    }
  }
}

async function* archiveEntries(site, checksums, options) {
  const { recoveryKey, pool, sequence, onHeader, withMailPassword = true, now = Date.now() } = options;
  const { db, files, lostFiles, damagedFiles, releaseRecords, release } = await freezeSite(site);
  try {
    // Or the last good copy of a lost or damaged file would leave the pool with the old snapshots.
    for (const name of [...lostFiles, ...damagedFiles].map((fileKey) => DOCUMENTS + fileKey)) {
      const checksum = await pool?.find(name);
      if (checksum) checksums[name] = checksum;
    }
    const tables = await describeTables(db);
    const header = {
      format: FORMAT,
      version: VERSION,
      level: (await appliedMigrations(db)).at(-1),
      serverId: (await readServerState(db)).serverId,
      createdAt: new Date(now).toISOString(),
      pooled: Boolean(pool),
      sequence,
      // For a site that is restored from what the age tool has opened.
      recoveryKey,
      tables,
      lostFiles: lostFiles.filter((fileKey) => !checksums[DOCUMENTS + fileKey]),
      damagedFiles,
    };
    onHeader?.(header);
    yield jsonEntry(HEADER, header);
    yield* recordEntries(db, tables, { serverState: 'secret', ...(!withMailPassword && { mailSettings: 'password' }) });
    await releaseRecords();
    for (const [fileKey, file] of files) {
      const name = DOCUMENTS + fileKey;
      if (pool) checksums[name] ??= await pool.keep(name, file);
      else yield { name, chunks: fileChunks(file), compressionLevel: 0 };
    }
  } finally {
    await release();
  }
  yield jsonEntry(CHECKSUMS, checksums);
}

async function* summing({ name, chunks }, checksums) {
  const checksum = newChecksum();
  for await (const chunk of chunks) {
    checksum.update(chunk);
    yield chunk;
  }
  checksums[name] = checksum.digest('hex');
}

/**
 * The bytes of an archive of one moment of `site`, made as they are read, and encrypted if it has a recovery key.
 * With a `pool`, documents go there.
 */
export async function* archiveChunks(site, options = {}) {
  const { recoveryKey = await currentKey(site) } = options;
  const zip = new yazl.ZipFile();
  const closing = new AbortController();
  const output = zip.outputStream.once('close', () => closing.abort());
  const fail = (error) => output.destroy(error);

  const fill = async () => {
    const checksums = {};
    for await (const entry of archiveEntries(site, checksums, { ...options, recoveryKey })) {
      const source = Readable.from(summing(entry, checksums), { objectMode: false, signal: closing.signal });
      zip.addReadStream(source, entry.name, { compressionLevel: entry.compressionLevel, mode: 0o100600 });
      await finished(source);
    }
    zip.end();
  };
  zip.on('error', fail);
  const filling = fill().catch(fail);
  try {
    // Encryption starts with bytes of its own, after which a download could no longer be refused.
    await once(output, 'readable');
    yield* encrypted(output, recoveryKey);
  } finally {
    output.destroy();
    // A command that fails ends its process at once, so the site must be released first.
    await filling;
  }
}
