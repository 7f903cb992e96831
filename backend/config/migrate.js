import { readdir } from 'node:fs/promises';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { COPY_MIGRATIONS } from '../../common/schema/migrations.js';
import { OperatorError } from './faults.js';

const FOLDER = new URL('../migrations/', import.meta.url);

/** The server's own migrations and those that it shares with devices, in order. */
export const knownMigrations = async () =>
  [...(await readdir(FOLDER)).map((file) => file.replace(/\.js$/, '')), ...Object.keys(COPY_MIGRATIONS)].sort();

/** The names of the migrations that a database has had, in order. Refuses one that is newer than the program. */
export const appliedMigrations = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const rows = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const known = await knownMigrations();
  if (rows.some(({ name }) => !known.includes(name))) {
    throw new OperatorError('This database was written by a newer version of Sanara; upgrade the program to open it.');
  }
  return rows.map(({ name }) => name).sort();
};

const loadMigrations = async (engine) => {
  const migrations = {};
  for (const name of await knownMigrations()) {
    const up = COPY_MIGRATIONS[name] ?? (await import(new URL(`${name}.js`, FOLDER).href)).up;
    migrations[name] = { up: (db) => up(db, engine) };
  }
  return migrations;
};

/** Brings a database up to the migration named `level`, or to the last. After a failure, close the database. */
export const migrate = async ({ db, engine }, level) => {
  const known = await knownMigrations();
  if ((await appliedMigrations(db)).length === known.length) return;
  const migrator = new Migrator({ db, provider: { getMigrations: () => loadMigrations(engine) } });
  // Kysely locks MySQL against another process that is migrating, but gives SQLite neither lock nor transaction.
  if (engine === 'sqlite') await sql`begin immediate`.execute(db);
  const { error } = await migrator.migrateTo(level ?? known.at(-1));
  if (error) throw error;
  if (engine === 'sqlite') await sql`commit`.execute(db);
};
