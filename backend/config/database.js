import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, MysqlDialect, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import mysql from 'mysql2';
import { givingWay } from './givingWay.js';

const WRITER_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = FAST',
  // Each write has a savepoint, whose journal would otherwise go to a file.
  'temp_store = MEMORY',
  'cache_size = -64000',
  // Or the log would keep for good the size that an import or a restore gave it.
  'journal_size_limit = 67108864',
];

const sqliteConnection = (source) => new Database(source, { timeout: 20_000 });

// A plain insert copies each page that it touches, so as to undo just itself: a gigabyte in a large import.
// Here a failed statement always undoes its whole write.
const withoutOwnJournal = (text) => text.replace(/^insert into/, 'insert or fail into');

const overSqlite = (connection, pragmas) => {
  for (const pragma of ['cache_size = -32000', ...pragmas]) connection.pragma(pragma);
  // Kysely prepares every statement anew, which costs more than most of our queries.
  const statements = new LRUCache({ max: 300, memoMethod: (text) => connection.prepare(withoutOwnJournal(text)) });
  const database = {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    // On a full disk SQLite rolls back by itself. Unless Kysely sees that, its own rollback fails and hides the cause.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
};

const openSqlite = (file) => {
  const connection = sqliteConnection(file);
  const db = overSqlite(connection, WRITER_PRAGMAS);
  // A database in memory has a single connection, so another can only read a copy.
  const openReader = (...pragmas) =>
    overSqlite(sqliteConnection(connection.memory ? connection.serialize() : file), ['query_only = ON', ...pragmas]);
  return { engine: 'sqlite', db, reader: connection.memory ? db : openReader(), openReader };
};

const connectMysql = (uri) => {
  const pool = mysql.createPool({ uri, charset: 'utf8mb4_bin', decimalNumbers: true, connectionLimit: 10 });
  return new Kysely({ dialect: new MysqlDialect({ pool }) });
};

const openMysql = (uri) => {
  const connect = () => connectMysql(uri);
  return { engine: 'mysql', db: connect(), reader: connect(), openReader: connect };
};

export const sqliteFileOf = ({ dataDir, sqliteFile }) => sqliteFile ?? path.join(dataDir, 'sanara.sqlite');

/**
 * `reader` has connections of its own, so reads never queue behind writes.
 * `openReader()` gives one more, for a read that lasts; its caller destroys it.
 */
export const openDatabase = (config) =>
  config.databaseUrl ? openMysql(config.databaseUrl) : openSqlite(sqliteFileOf(config));

export const closeDatabase = ({ db, reader }) =>
  Promise.all([...new Set([reader, db])].map((kysely) => kysely.destroy()));

/** Runs several reads on one state of the database. On SQLite other reads wait meanwhile, so do no I/O inside. */
export const readSnapshot = ({ reader }, read) =>
  reader.transaction().setIsolationLevel('repeatable read').execute(read);

/** Like `readSnapshot`, but on a connection of its own, so that other requests are answered between its statements. */
export const readAtLength = ({ openReader }, read) => {
  // A new SQLite connection has an empty cache, so it reads the system's instead.
  const reader = openReader('mmap_size = 2000000000');
  return readSnapshot({ reader: reader.withPlugin(givingWay()) }, read).finally(() => reader.destroy());
};

/** Lets SQLite's planner see which tables have grown. MySQL does so by itself. */
export const refreshStatistics = async ({ db, reader, engine }) => {
  if (engine !== 'sqlite') return;
  // 0x10000: every table, not only those that this connection has read. 0x10: from a sample of rows.
  await sql`pragma optimize = 0x10012`.execute(db);
  // Another connection reads statistics only when it reloads the schema.
  await sql`pragma writable_schema = reset`.execute(reader);
};
