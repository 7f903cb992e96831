import { Kysely, sql } from 'kysely';
import { COPY_MIGRATIONS } from '../../../../common/schema/migrations.js';
import { expoDialect } from './expoDialect.js';
import { MIGRATIONS } from './migrations.js';

// In a browser, the cost of reading or writing lies in each call more than in its size.
// A phone's encrypted file opens only with the size that it was made with.
export const PAGE_BYTES = 16384;

const PRAGMAS = [
  `page_size = ${PAGE_BYTES}`,
  'journal_mode = truncate',
  'synchronous = full',
  'secure_delete = fast',
  'temp_store = memory',
  'cache_size = -64000',
];

const tooNew = () => new Error('The local database was written by a newer version of Sanara.');

const migrateCopy = async (db) => {
  await sql`create table if not exists copyMigrations (name text primary key)`.execute(db);
  const applied = (await db.selectFrom('copyMigrations').select('name').execute()).map(({ name }) => name);
  if (applied.some((name) => !COPY_MIGRATIONS[name])) throw tooNew();
  for (const name of Object.keys(COPY_MIGRATIONS).filter((step) => !applied.includes(step))) {
    await db.transaction().execute(async (trx) => {
      await COPY_MIGRATIONS[name](trx, 'sqlite');
      await trx.insertInto('copyMigrations').values({ name }).execute();
    });
  }
};

/** Brings an open expo-sqlite database to the current layout, and gives Kysely on it. */
export const prepareDatabase = async (sqlite, migrations = MIGRATIONS) => {
  await sqlite.execAsync(PRAGMAS.map((pragma) => `pragma ${pragma};`).join(''));
  const db = new Kysely({ dialect: expoDialect(sqlite) });
  const [{ user_version: applied }] = (await sql`pragma user_version`.execute(db)).rows;
  if (applied > migrations.length) throw tooNew();

  for (let step = applied; step < migrations.length; step++) {
    await db.transaction().execute(async (trx) => {
      await migrations[step](trx);
      await sql`pragma user_version = ${sql.lit(step + 1)}`.execute(trx);
    });
  }
  await migrateCopy(db);
  return db;
};
