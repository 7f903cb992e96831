import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { givingWay, withRightOfWay } from '../../config/givingWay.js';

// A commit waits milliseconds for the disk, so writes that are waiting together share one.

const LONGEST_GROUP_MS = 100;

const queues = new WeakMap();

// Coming first, this update makes writes take turns on both engines: no check races, and stamps commit in order.
const takeStamp = async (db) => {
  await sql`update serverState set stamp = stamp + 1`.execute(db);
  return (await sql`select stamp, epoch from serverState`.execute(db)).rows[0];
};

/** A failure undoes its own write only, unless the database has itself given up the transaction, as on a full disk. */
const runAlone = async (db, state, write) => {
  await sql`savepoint attempt`.execute(db);
  const undo = () => sql`rollback to savepoint attempt`.execute(db);
  try {
    return await write.run(db, state, undo);
  } catch (error) {
    await undo().catch(() => Promise.reject(error));
    write.reject(error);
  }
};

const commitGroup = async (site, queue) => {
  const group = [queue.shift()];
  try {
    const results = await site.db
      .withPlugin(givingWay())
      .transaction()
      .execute(async (db) => {
        const { stamp, epoch } = await takeStamp(db);
        const closesAt = performance.now() + LONGEST_GROUP_MS;
        const done = [];
        for (const write of group) {
          done.push(await runAlone(db, { stamp: stamp + done.length, epoch }, write));
          if (queue.length > 0 && performance.now() < closesAt) group.push(queue.shift());
        }
        if (done.length > 1) await sql`update serverState set stamp = ${stamp + done.length - 1}`.execute(db);
        return done;
      });
    group.forEach((write, index) => write.resolve(results[index]));
  } catch (error) {
    for (const write of group) write.reject(error);
  }
};

const drain = async (site, queue) => {
  while (queue.length > 0) {
    // Lets the requests that have already arrived join this group.
    await nextTurn();
    await commitGroup(site, queue);
  }
  queues.delete(site);
};

/** Calls `run(db, { stamp, epoch }, undo)` in its turn, with a stamp of its own. Gives its result once that is on disk. */
export const inTurn = (site, run) =>
  new Promise((resolve, reject) => {
    const write = { run, resolve, reject };
    if (queues.has(site)) queues.get(site).push(write);
    else withRightOfWay(drain(site, queues.set(site, [write]).get(site)));
  });
