import Database from 'better-sqlite3';
import { RECORDS } from '../../../../../common/records/index.js';
import { ownerOf } from '../../engine.js';
import { applyQueue, revertQueue } from '../../queue/overlay.js';
import { loadQueue } from '../../queue/queue.js';
import { prepareDatabase } from '../../storage/database.js';
import { asExpoDatabase } from './nodeSqlite.js';

/** A pull reverts only some writes. The copy must still be what applying them all afresh would make it. */
export const expectQueueShown = async (phone) => {
  if (!phone.copy.isComplete) return;
  const database = new Database(phone.database.serialize());
  const tx = { db: await prepareDatabase(asExpoDatabase(database)), owner: ownerOf(phone.session), touch: () => {} };
  Object.assign(tx, { queue: await loadQueue(tx), userId: phone.session.user.id, newId: () => 'new' });
  await revertQueue(tx).then(() => applyQueue(tx));

  const contents = (source, table) =>
    source
      .prepare(`select * from ${table} order by ${RECORDS[table].key}`)
      .all()
      .map(({ id, stamp, updatedAt, ...row }) => row);
  for (const table in RECORDS) expect(contents(phone.database, table)).toEqual(contents(database, table));
  database.close();
};
