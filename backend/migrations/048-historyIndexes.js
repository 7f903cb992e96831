import { sql } from 'kysely';
import { addIndex } from '../../common/schema/defineTable.js';

// A page of history counts the entries that head a batch, which are few among the marks.
export const up = async (db, engine) => {
  if (engine === 'mysql') {
    await addIndex(db, engine, 'history', 'batchSize');
    await addIndex(db, engine, 'history', 'userId', 'batchSize');
    return;
  }
  for (const [name, columns] of Object.entries({ listed: ['id'], listed_user: ['userId', 'id'] })) {
    const index = db.schema.createIndex(`history_${name}`).on('history');
    await index
      .columns([...columns, 'batchSize'])
      .where(sql`batchSize > 0`)
      .execute();
  }
};
