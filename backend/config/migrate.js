import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { OperatorError } from './environment.js';

const FOLDER = new URL('../migrations/', import.meta.url);

const getMigrations = async () => {
  const migrations = {};
  for (const file of await readdir(FOLDER))
    migrations[file.replace(/\.js$/, '')] = await import(new URL(file, FOLDER).href);
  return migrations;
};

export const migrate = async ({ db, engine }) => {
  const migrations = Object.entries(await getMigrations()).map(([name, { up }]) => [
    name,
    { up: (trx) => up(trx, engine) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError('This database was written by a newer version of Sanara; upgrade the program to open it.');
  }
  if (error) throw error;
};
