import path from 'node:path';
import { OperatorError } from '../../config/faults.js';
import { knownMigrations } from '../../config/migrate.js';
import { poolFolder, readPooled } from './documentPool.js';
import { CHECKSUMS, DOCUMENTS, FORMAT, HEADER, newChecksum, recordsFolder } from './format.js';
import { openZip } from './openZip.js';
import { fileTablesIn } from './tables.js';

export class DamagedArchive extends OperatorError {
  constructor(file, fault = 'it is cut short, damaged or not a Sanara backup') {
    super(`${file} cannot be restored: ${fault}.`);
  }
}

// A disk that fails to read says nothing about the archive.
const asDamage = (file) => (error) => {
  throw error instanceof OperatorError || (error.syscall && error.code !== 'EISDIR') ? error : new DamagedArchive(file);
};

const indexArchive = async (file, { zip, key }, keys = []) => {
  const entries = new Map();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
  const unzip = async (name) => Buffer.concat(await (await zip.openReadStreamPromise(entries.get(name))).toArray());

  const header = JSON.parse(await unzip(HEADER));
  if (header.format > FORMAT || header.level > (await knownMigrations()).at(-1)) {
    throw new OperatorError(`${file} was written by a newer version of Sanara; upgrade the program to restore it.`);
  }
  const checksums = JSON.parse(await unzip(CHECKSUMS));
  const recoveryKey = key ?? header.recoveryKey;

  const fromPool = async (name) => {
    const pool = poolFolder(path.dirname(file), header.serverId);
    const bytes = await readPooled(pool, checksums[name], recoveryKey ? [recoveryKey] : keys);
    if (!bytes) throw new DamagedArchive(file, `this snapshot needs a document that is not in ${pool}`);
    return bytes;
  };
  const read = async (name) => {
    const bytes = await (header.pooled && name.startsWith(DOCUMENTS) ? fromPool : unzip)(name).catch(asDamage(file));
    if (newChecksum().update(bytes).digest('hex') !== checksums[name]) {
      throw new DamagedArchive(file, `${name} is damaged or was altered`);
    }
    return bytes;
  };
  async function* batchesOf(table) {
    const { columns } = header.tables[table];
    const asRow = (values) => {
      const row = {};
      columns.forEach((column, index) => (row[column] = values[index]));
      return row;
    };
    for (const name of Object.keys(checksums).filter((entry) => entry.startsWith(recordsFolder(table)))) {
      yield JSON.parse(await read(name)).map(asRow);
    }
  }

  await read(HEADER);
  return { file, header, recoveryKey, checksums, batchesOf, readDocument: (fileKey) => read(DOCUMENTS + fileKey) };
};

/**
 * Gives `work` the archive's `header`, `batchesOf(table)` and `readDocument(fileKey)`, which check what they read.
 * `unlocking` is for `openZip`.
 */
export const withArchive = async (file, work, unlocking = {}) => {
  const opened = await openZip(file, unlocking).catch(asDamage(file));
  try {
    return await work(await indexArchive(file, opened, unlocking.keys).catch(asDamage(file)));
  } finally {
    opened.zip.close();
  }
};

/** The records of the files whose bytes an archive must have. */
export async function* filesOf({ header, batchesOf }) {
  const lost = new Set(header.lostFiles);
  for (const table of fileTablesIn(Object.keys(header.tables))) {
    for await (const rows of batchesOf(table)) yield* rows.filter(({ fileKey }) => !lost.has(fileKey));
  }
}

/**
 * Reads every record and document, and refuses the archive unless all are there and unchanged.
 * Gives the keys of the files that were damaged before it was written.
 */
export const checkArchive = async (archive) => {
  for (const [table, { rows: expected }] of Object.entries(archive.header.tables)) {
    let total = 0;
    for await (const rows of archive.batchesOf(table)) total += rows.length;
    if (total !== expected) throw new DamagedArchive(archive.file, `some of its ${table} are missing`);
  }
  const damaged = [];
  for await (const { fileKey, sizeBytes } of filesOf(archive)) {
    if ((await archive.readDocument(fileKey)).length !== sizeBytes) damaged.push(fileKey);
  }
  return damaged;
};
