import { Refusal } from '../../../common/rules/refusal.js';
import { readCopyState } from './copy/copyState.js';
import { applyQueue, revertOutdated } from './queue/overlay.js';
import { carriesFile } from './queue/parts.js';
import { loadQueue } from './queue/queue.js';
import { dropUnusedBytes } from './storage/fileBytes.js';
import { ignore } from './tasks.js';

/** One user's hold on the local database and the server, which the steps of a sync work through. */
export const createDevice = ({ db, client, link, room, newId, owner, userId, signal, onChange, onStatus }) => {
  const [touched, awaited] = [new Set(), new Set()];
  const touch = (tables) => tables.forEach((table) => touched.add(table));

  // Keys that differ only in a number compress to almost nothing, both ways.
  const keyPrefix = newId();
  let keyCount = 0;
  const newKey = () => `${keyPrefix}-${++keyCount}`;

  // The client goes on to carry the next user's token, and the copy is cleared for them.
  const requireRunning = () => {
    if (signal.aborted) throw new Refusal(401, 'signed_out');
  };

  let loaded = null;
  let lastTurn = Promise.resolve();

  /** Runs `use(queue)` by itself. What a failed transaction left changed in memory is read again. */
  const withQueue = (use) => {
    const turn = lastTurn.then(async () => {
      if (!loaded || loaded.hasChanges()) loaded = await loadQueue({ db, owner }, loaded?.lastId());
      return use(loaded);
    });
    lastTurn = turn.catch(ignore);
    return turn;
  };

  const transact = (work) =>
    withQueue(async (queue) => {
      const result = await db.transaction().execute(async (trx) => {
        requireRunning();
        const time = { now: link.now(), clockOffset: link.offset, isClockFresh: link.isClockFresh() };
        const tx = { db: trx, queue, owner, userId, newId, newKey, touch, awaited, ...time };
        const outcome = await work(tx);
        // A copy that is still downloading shows the queue only when it is read.
        if (queue.hasChanges()) await ((await readCopyState(tx)).isComplete ? applyQueue : revertOutdated)(tx);
        await queue.store(tx);
        if (queue.dropped.splice(0).some(carriesFile)) await dropUnusedBytes(trx);
        return outcome;
      });
      queue.onCommitted();
      return result;
    });

  const device = {
    db,
    owner,
    link,
    touch,
    copy: null,
    /** The tickets of writes whose form is waiting, and will show their refusal itself. */
    awaited,
    /** How often the server has failed on each write, by its serial. */
    faults: new Map(),
    readQueue: withQueue,

    async request(config) {
      requireRunning();
      return client.request(config);
    },

    transact: (work) => room.watch(() => transact(work)),
    /** For the steps of sending, which may use the room that is held back. `work` may run twice. */
    transactWithRoom: (work) => room.lend(() => transact(work)),

    reportStatus: () =>
      withQueue(async (queue) => {
        device.copy = await readCopyState(device);
        const inState = (state) =>
          awaited.size > 0 ? queue.list(state).filter(({ ticket }) => !awaited.has(ticket)) : queue.list(state);
        if (!signal.aborted) onStatus({ copy: device.copy, unsent: inState('pending'), held: inState('held') });
      }),

    /** Tells the app where things stand, and which tables it should read again. */
    async report() {
      await device.reportStatus();
      const tables = [...touched];
      touched.clear();
      if (tables.length > 0 && !signal.aborted) await onChange(tables);
    },
  };
  return device;
};
