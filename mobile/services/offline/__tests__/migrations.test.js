import Database from 'better-sqlite3';
import { prepareDatabase } from '../storage/database.js';
import { MIGRATIONS } from '../storage/migrations.js';
import { editStudent, fieldPerTest } from './support/field.js';
import { asExpoDatabase } from './support/nodeSqlite.js';

const field = fieldPerTest();

const withColumn = [...MIGRATIONS, (db) => db.schema.alterTable('queue').addColumn('note', 'text').execute()];

test('the local database keeps its queue through an upgrade, and through one that fails half way', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  const [queued, sqlite] = [phone.rows('queue'), asExpoDatabase(phone.database)];
  const failing = (db) =>
    db
      .deleteFrom('queue')
      .execute()
      .then(() => Promise.reject(new Error('Interrupted')));

  await expect(prepareDatabase(sqlite, [...MIGRATIONS, failing])).rejects.toThrow('Interrupted');
  await prepareDatabase(sqlite, withColumn);
  expect(phone.rows('queue')).toEqual([{ ...queued[0], note: null }]);
});

test('the local database is not opened by an older version of the app', async () => {
  const sqlite = asExpoDatabase(new Database(':memory:'));
  await prepareDatabase(sqlite, withColumn);
  await expect(prepareDatabase(sqlite)).rejects.toThrow('newer version');
});
