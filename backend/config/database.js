import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, MysqlDialect, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import mysql from 'mysql2';

const connectSqlite = (file, pragmas) => {
  const connection = new Database(file, { timeout: 20_000 });
  for (const pragma of ['cache_size = -32000', ...pragmas]) connection.pragma(pragma);
  // Kysely prepares every statement anew, which costs more than most of our queries.
  const statements = new LRUCache({ max: 300, memoMethod: (text) => connection.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => connection.close() };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
};

const openSqlite = (file) => {
  const db = connectSqlite(file, ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = FAST']);
  const reader = file === ':memory:' ? db : connectSqlite(file, ['query_only = ON']);
  return { engine: 'sqlite', db, reader };
};

const connectMysql = (uri) => {
  const pool = mysql.createPool({ uri, charset: 'utf8mb4_bin', decimalNumbers: true, connectionLimit: 10 });
  return new Kysely({ dialect: new MysqlDialect({ pool }) });
};

/** `reader` has connections of its own, so reads never queue behind writes. */
export const openDatabase = ({ databaseUrl, dataDir, sqliteFile = path.join(dataDir, 'sanara.sqlite') }) =>
  databaseUrl
    ? { engine: 'mysql', db: connectMysql(databaseUrl), reader: connectMysql(databaseUrl) }
    : openSqlite(sqliteFile);

export const closeDatabase = ({ db, reader }) =>
  Promise.all([...new Set([reader, db])].map((kysely) => kysely.destroy()));

/** Runs several reads on one state of the database. On SQLite other reads wait meanwhile, so do no I/O inside. */
export const readSnapshot = ({ reader }, read) =>
  reader.transaction().setIsolationLevel('repeatable read').execute(read);
