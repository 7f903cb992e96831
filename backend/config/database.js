import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Kysely, MysqlDialect, sql } from 'kysely';
import { can } from '../../common/rules/permissions.js';
import { readScope } from '../../common/scope/places.js';
import { hidingSensitive } from '../../common/scope/sensitive.js';
import { everywhere, scopeOf, within } from '../../common/scope/within.js';
import { openSqlite, openSqliteReader } from './sqlite.js';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** How to reach MySQL. Without TLS, MySQL 8 takes a password only under a key that it sends, which a network could swap. */
export const mysqlAccess = ({ databaseUrl, databaseCa }) => ({
  uri: databaseUrl,
  allowPublicKeyRetrieval: LOOPBACK.test(new URL(databaseUrl).hostname),
  ssl: databaseCa && { ca: readFileSync(databaseCa, 'utf8') },
});

const connectMysql = (config) => {
  const options = { ...mysqlAccess(config), charset: 'utf8mb4_bin', decimalNumbers: true, connectionLimit: 10 };
  // Loaded only when it is used, since every worker would otherwise start more slowly.
  const pool = async () => (await import('mysql2')).default.createPool(options);
  return new Kysely({ dialect: new MysqlDialect({ pool }) });
};

const openMysql = ({ databaseUrl, databaseCa }) => {
  const readerSource = () => ({ databaseUrl, databaseCa });
  const connect = () => connectMysql(readerSource());
  return { engine: 'mysql', db: connect(), reader: connect(), openReader: connect, readerSource };
};

export const sqliteFileOf = ({ dataDir, sqliteFile }) => sqliteFile ?? path.join(dataDir, 'sanara.sqlite');

/**
 * `reader` has connections of its own, so reads never queue behind writes.
 * `openReader()` gives one more, for a read that lasts; its caller destroys it.
 * `readerSource()` gives plain data with which another thread can `openReaderFrom`.
 */
export const openDatabase = (config) => (config.databaseUrl ? openMysql(config) : openSqlite(sqliteFileOf(config)));

export const openReaderFrom = (source) =>
  source.databaseUrl
    ? { engine: 'mysql', reader: connectMysql(source) }
    : { engine: 'sqlite', reader: openSqliteReader(source) };

export const closeDatabase = ({ db, reader }) =>
  Promise.all([...new Set([reader, db])].map((kysely) => kysely.destroy()));

/** Runs several reads on one state of the database. On SQLite other reads wait meanwhile, so do no I/O inside. */
export const readSnapshot = ({ reader }, read) =>
  everywhere(reader)
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => read(within(db, scopeOf(reader))));

/**
 * The site with a `reader` that finds only what someone with `{ id, role, regionIds, figuresOnly }` sees.
 * Workers limit theirs by its `seenBy`.
 */
export const siteSeenBy = async (site, { id, role, regionIds, figuresOnly }) => {
  const seenBy = { id, role, regionIds, figuresOnly };
  const seesSensitive = role ? can(role, 'sensitive') : !figuresOnly;
  const scope = await readScope(site.reader, seenBy, { engine: site.engine });
  if (seesSensitive && !scope) return site;
  const reader = seesSensitive ? site.reader : site.reader.withPlugin(await hidingSensitive(site.reader));
  return { ...site, seenBy, scope, reader: within(reader, scope), openReader: undefined };
};

/** Lets SQLite's planner see which tables have grown. MySQL does so by itself. */
export const refreshStatistics = async ({ db, reader, engine }) => {
  if (engine !== 'sqlite') return;
  // 0x10000: every table, not only those that this connection has read. 0x10: from a sample of rows.
  await sql`pragma optimize = 0x10012`.execute(db);
  // Those samples would otherwise stay in the cache.
  await sql`pragma shrink_memory`.execute(db);
  // Another connection reads statistics only when it reloads the schema.
  await sql`pragma writable_schema = reset`.execute(everywhere(reader));
};
