import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';
import { appliedMigrations } from '../../config/migrate.js';
import { VERSION } from '../../config/version.js';
import { readServerState } from '../sync/serverState.js';
import { CHECKSUMS, DOCUMENTS, FORMAT, HEADER, newChecksum, recordsFolder } from './format.js';
import { freezeSite } from './freeze.js';
import { describeTables, readBatches } from './tables.js';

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

async function* archiveEntries(site, checksums, { pool, withMailPassword = true, now = Date.now() }) {
  const { db, files, lostFiles, releaseRecords, release } = await freezeSite(site);
  try {
    // Or the last copy of a file that the site has lost would leave the pool with the old snapshots.
    for (const name of lostFiles.map((fileKey) => DOCUMENTS + fileKey)) {
      const checksum = await pool?.find(name);
      if (checksum) checksums[name] = checksum;
    }
    const tables = await describeTables(db);
    yield jsonEntry(HEADER, {
      format: FORMAT,
      version: VERSION,
      level: (await appliedMigrations(db)).at(-1),
      serverId: (await readServerState(db)).serverId,
      createdAt: new Date(now).toISOString(),
      pooled: Boolean(pool),
      tables,
      lostFiles: lostFiles.filter((fileKey) => !checksums[DOCUMENTS + fileKey]),
    });
    yield* recordEntries(db, tables, { serverState: 'secret', ...(!withMailPassword && { mailSettings: 'password' }) });
    await releaseRecords();
    for (const [fileKey, file] of files) {
      const name = DOCUMENTS + fileKey;
      if (pool) checksums[name] = await pool.keep(name, file);
      else yield { name, chunks: fileChunks(file), compressionLevel: 0 };
    }
  } finally {
    await release();
  }
  yield jsonEntry(CHECKSUMS, checksums);
}

// The file is opened only once it is read, so an abandoned download leaves none open.
async function* fileChunks(file) {
  yield* createReadStream(file, { highWaterMark: 256 * 1024 });
}

async function* summing({ name, chunks }, checksums) {
  const checksum = newChecksum();
  for await (const chunk of chunks) {
    checksum.update(chunk);
    yield chunk;
  }
  checksums[name] = checksum.digest('hex');
}

/** The bytes of an archive of one moment of `site`, made as they are read. With a `pool`, documents go there. */
export async function* archiveChunks(site, options = {}) {
  const zip = new yazl.ZipFile();
  const closing = new AbortController();
  const output = zip.outputStream.once('close', () => closing.abort());
  const fail = (error) => output.destroy(error);

  const fill = async () => {
    const checksums = {};
    for await (const entry of archiveEntries(site, checksums, options)) {
      const source = Readable.from(summing(entry, checksums), { objectMode: false, signal: closing.signal });
      zip.addReadStream(source, entry.name, { compressionLevel: entry.compressionLevel, mode: 0o100600 });
      await finished(source);
    }
    zip.end();
  };
  zip.on('error', fail);
  const filling = fill().catch(fail);
  try {
    yield* output;
  } finally {
    // A command that fails ends its process at once, so the site must be released first.
    await filling;
  }
}
