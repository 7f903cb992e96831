import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Kysely, MysqlDialect, sql } from 'kysely';
import mysql from 'mysql2';
import { can } from '../../common/rules/permissions.js';
import { readScope } from '../../common/scope/places.js';
import { hidingSensitive } from '../../common/scope/sensitive.js';
import { everywhere, scopeOf, within } from '../../common/scope/within.js';
import { givingWay } from './givingWay.js';
import { openSqlite } from './sqlite.js';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** How to reach MySQL. Without TLS, MySQL 8 takes a password only under a key that it sends, which a network could swap. */
export const mysqlAccess = ({ databaseUrl, databaseCa }) => ({
  uri: databaseUrl,
  allowPublicKeyRetrieval: LOOPBACK.test(new URL(databaseUrl).hostname),
  ssl: databaseCa && { ca: readFileSync(databaseCa, 'utf8') },
});

const openMysql = (config) => {
  const options = { ...mysqlAccess(config), charset: 'utf8mb4_bin', decimalNumbers: true, connectionLimit: 10 };
  const connect = () => new Kysely({ dialect: new MysqlDialect({ pool: mysql.createPool(options) }) });
  return { engine: 'mysql', db: connect(), reader: connect(), openReader: connect };
};

export const sqliteFileOf = ({ dataDir, sqliteFile }) => sqliteFile ?? path.join(dataDir, 'sanara.sqlite');

/**
 * `reader` has connections of its own, so reads never queue behind writes.
 * `openReader()` gives one more, for a read that lasts; its caller destroys it.
 */
export const openDatabase = (config) => (config.databaseUrl ? openMysql(config) : openSqlite(sqliteFileOf(config)));

export const closeDatabase = ({ db, reader }) =>
  Promise.all([...new Set([reader, db])].map((kysely) => kysely.destroy()));

/** Runs several reads on one state of the database. On SQLite other reads wait meanwhile, so do no I/O inside. */
export const readSnapshot = ({ reader }, read) =>
  everywhere(reader)
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => read(within(db, scopeOf(reader))));

/** Like `readSnapshot`, but on a connection of its own, so that other requests are answered between its statements. */
export const readAtLength = ({ openReader }, read) => {
  const opened = openReader();
  const reader = within(everywhere(opened).withPlugin(givingWay()), scopeOf(opened));
  return readSnapshot({ reader }, read).finally(() => opened.destroy());
};

const withoutSensitive = async (site) => {
  const plugin = await hidingSensitive(site.reader);
  const hiding = (db) => within(everywhere(db).withPlugin(plugin), scopeOf(db));
  return { ...site, reader: hiding(site.reader), openReader: () => hiding(site.openReader()) };
};

/** The site with readers that find only what someone with `{ id, role, regionIds, figuresOnly }` sees. */
export const siteSeenBy = async (wholeSite, user) => {
  const seesSensitive = user.role ? can(user.role, 'sensitive') : !user.figuresOnly;
  const site = seesSensitive ? wholeSite : await withoutSensitive(wholeSite);
  const scope = await readScope(site.reader, user, { engine: site.engine });
  if (!scope) return site;
  return { ...site, scope, reader: within(site.reader, scope), openReader: () => within(site.openReader(), scope) };
};

/** Lets SQLite's planner see which tables have grown. MySQL does so by itself. */
export const refreshStatistics = async ({ db, reader, engine }) => {
  if (engine !== 'sqlite') return;
  // 0x10000: every table, not only those that this connection has read. 0x10: from a sample of rows.
  await sql`pragma optimize = 0x10012`.execute(db);
  // Another connection reads statistics only when it reloads the schema.
  await sql`pragma writable_schema = reset`.execute(everywhere(reader));
};
