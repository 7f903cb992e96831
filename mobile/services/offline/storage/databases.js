import { sql } from 'kysely';
import { clearCopy } from '../copy/copy.js';
import { readCopyState } from '../copy/copyState.js';
import { clearDevice, forgetOthersWrites } from '../queue/erasure.js';
import { inTurns } from '../tasks.js';
import { prepareDatabase } from './database.js';
import { takeOver, workTablesOf } from './takeOver.js';

// Up to 0.2.1, all the users of a device shared this one, with no key.
const PLAIN = { name: 'sanara.db' };

const fileOf = (ring) => (ring ? { name: `sanara-${ring.id}.db`, key: ring.key } : PLAIN);

// Behind whatever is under way on it.
const disconnect = (db) => db.connection().execute(() => db.destroy());

/** Leaves in the plain database only what waits for other users. Gives whether there is any. */
const leaveOthersWork = async (db, owner, copyState) => {
  const tables = await workTablesOf(db);
  await db.transaction().execute(async (trx) => {
    for (const table of tables) await trx.deleteFrom(table).where('owner', '=', owner).execute();
    await forgetOthersWrites({ db: trx, owner }, copyState);
  });
  let isAwaited = false;
  for (const table of tables.filter((name) => name !== 'copyStates'))
    isAwaited ||= Boolean(await db.selectFrom(table).select('owner').limit(1).executeTakeFirst());
  if (!isAwaited) return false;

  await db.deleteFrom('spareRoom').execute();
  await db.transaction().execute(clearCopy);
  // Deleted rows stay readable in the file's free pages until it is rewritten.
  if ((await sql`pragma freelist_count`.execute(db)).rows[0].freelist_count > 0) await sql`vacuum`.execute(db);
  return true;
};

/**
 * A device's databases: one for each ring of `keyring`, of which one is open at a time. With no ring, the plain one.
 * `files` can `open`, `locate` and `remove` a `{ name, key }`, and say if it `exists`.
 */
export const createDatabases = ({ files, keyring, onFault }) => {
  const inTurn = inTurns();
  let current = null;

  const connect = async (file) => {
    const sqlite = await files.open(file);
    return prepareDatabase(sqlite).catch((error) => sqlite.closeAsync().then(() => Promise.reject(error)));
  };

  const using = async (file, work) => {
    const db = await connect(file);
    return work(db).finally(() => disconnect(db));
  };

  const closeCurrent = async () => {
    const db = current;
    current = null;
    if (db) await disconnect(db).catch(onFault);
  };

  // Work leaves a file only after it is committed in the other, so a kill at any point loses nothing.
  const bringFrom = async (file, db, owner) => {
    if (!(await files.exists(file))) return;
    const isAwaited = await using(file, async (earlier) => {
      await takeOver(db, owner, files.locate(file));
      return file === PLAIN && leaveOthersWork(earlier, owner, await readCopyState({ db, owner }));
    });
    if (!isAwaited) await files.remove(file);
  };

  // What cannot be brought now stays where it is, for the next launch.
  const gatherWork = async (db, ring) => {
    await bringFrom(PLAIN, db, ring.owner).catch(onFault);
    for (const earlier of (await keyring.earlierThan(ring)).filter(({ key }) => key)) {
      await bringFrom(fileOf(earlier), db, ring.owner);
      await keyring.remove(earlier);
    }
  };

  return {
    open: (ring) =>
      inTurn(async () => {
        await closeCurrent();
        current = await connect(fileOf(ring));
        if (ring) await gatherWork(current, ring).catch(onFault);
        return current;
      }),

    close: () => inTurn(closeCurrent),

    /** Takes the register out of the plain database and of that ring's. Unsent work stays. */
    clear: (ring, { isLost }) =>
      inTurn(async () => {
        await closeCurrent();
        for (const file of new Set([fileOf(ring), PLAIN]))
          if (await files.exists(file)) await using(file, (db) => clearDevice(db, { isLost }));
      }),
  };
};
