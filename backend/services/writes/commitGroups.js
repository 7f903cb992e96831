import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { givingWay } from '../../config/givingWay.js';
import { openLedger } from './ledger.js';

// A commit waits milliseconds for the disk, and on MySQL each statement is a round trip that all other writes wait for.
// So writes that are waiting together share a commit and a ledger, with no savepoints between them.
// When one of them fails, the group is rolled back and each is run again alone.

const LONGEST_GROUP_MS = 100;
export const LARGEST_GROUP = 100;

const queues = new WeakMap();

// Coming first, this update makes writes take turns on both engines: no check races, and stamps commit in order.
const takeStamp = async (db) => {
  await sql`update serverState set stamp = stamp + 1`.execute(db);
  return (await sql`select stamp, epoch from serverState`.execute(db)).rows[0];
};

/** A Kysely plugin that counts the statements that changed rows. */
const changeCounter = () => ({
  count: 0,
  transformQuery: ({ node }) => node,
  transformResult({ result }) {
    if (result.numAffectedRows > 0) this.count += 1;
    return result;
  },
});

/** Gives the function that undoes what `write` is about to do. */
const prepareUndo = async (db, write, changes) => {
  if (write.isAlone) {
    await sql`savepoint attempt`.execute(db);
    return () => sql`rollback to savepoint attempt`.execute(db);
  }
  const countBefore = changes.count;
  return () => {
    if (changes.count > countBefore) throw new Error('Only a write that runs alone can be undone.');
  };
};

/** Runs the writes at the head of the queue, moving each to `group` as it starts. Gives their results. */
const runGroup = async (db, queue, group, changes) => {
  const { stamp, epoch } = await takeStamp(db);
  const waiting = [...group, ...(group[0].isAlone ? [] : queue.slice(0, LARGEST_GROUP - 1))];
  const ledger = await openLedger(
    db,
    waiting.map(({ request }) => request),
  );
  const closesAt = performance.now() + LONGEST_GROUP_MS;
  const results = [];
  for (const write of group) {
    const undo = await prepareUndo(db, write, changes);
    results.push(await write.run({ db, ledger, undo, epoch, stamp: stamp + results.length }));
    // Those before a long write must not wait for its commit.
    if (group.length < waiting.length && performance.now() < closesAt && !queue[0].request.isLong)
      group.push(queue.shift());
  }
  await ledger.save();
  if (group.length > 1) await sql`update serverState set stamp = ${stamp + group.length - 1}`.execute(db);
  return results;
};

const commitGroup = async (site, queue) => {
  const [group, changes] = [[queue.shift()], changeCounter()];
  let results;
  try {
    await site.db
      .withPlugin(changes)
      .withPlugin(givingWay())
      .transaction()
      .execute(async (db) => (results = await runGroup(db, queue, group, changes)));
    group.forEach((write, index) => write.resolve(results[index]));
  } catch (error) {
    // With results, it was the commit that failed, and it may have landed all the same.
    if (results || group[0].isAlone) for (const write of group) write.reject(error);
    else queue.unshift(...group.map((write) => ({ ...write, isAlone: true })));
  }
};

const drain = async (site, queue) => {
  while (queue.length > 0) {
    // Lets the requests that have already arrived join this group.
    await nextTurn();
    await commitGroup(site, queue);
  }
  queues.delete(site.db);
};

/**
 * Calls `run({ db, ledger, undo, epoch, stamp })` in its turn, with a stamp of its own, and gives its result once that
 * is on disk. `run` may be called twice, so it must change nothing but the database.
 */
export const inTurn = (site, request, run) =>
  new Promise((resolve, reject) => {
    const write = { request, run, resolve, reject };
    if (queues.has(site.db)) queues.get(site.db).push(write);
    else drain(site, queues.set(site.db, [write]).get(site.db));
  });
