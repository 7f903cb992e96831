import { Refusal } from '../../../common/rules/refusal.js';
import { missingStudents } from './copy/copy.js';
import { readCopyState } from './copy/copyState.js';
import { listWrites, UNSENT } from './queue/queue.js';
import { ensureLaid } from './queue/replay.js';
import { studentsOf } from './queue/writeKinds.js';

/** The server refuses a deleted student's mark as it does an unenrolled one's. Only a whole copy tells them apart. */
const listUnsent = async (tx, { isComplete }) => {
  const writes = await listWrites(tx, { state: UNSENT });
  const offRoll = writes.filter(({ refusal }) => refusal?.code === 'not_enrolled');
  if (offRoll.length === 0 || !isComplete) return writes;
  const missing = await missingStudents(tx.db, offRoll.flatMap(studentsOf));
  for (const write of offRoll) write.isStudentMissing = missing.has(studentsOf(write)[0]);
  return writes;
};

/** One user's hold on the local database and the server, which the steps of a sync work through. */
export const createDevice = ({ db, client, link, room, newId, owner, userId, signal, onChange, onStatus }) => {
  const touched = new Set();
  const touch = (tables) => tables.forEach((table) => touched.add(table));

  // The client goes on to carry the next user's token, and the copy is cleared for them.
  const requireRunning = () => {
    if (signal.aborted) throw new Refusal(401, 'signed_out');
  };

  const transact = (work) =>
    db.transaction().execute((trx) => {
      requireRunning();
      return work({ db: trx, owner, userId, newId, touch, now: link.now(), clockOffset: link.offset });
    });

  const device = {
    db,
    owner,
    link,
    touch,
    copy: null,
    /** The positions of writes whose form is waiting, and will show their refusal itself. */
    awaited: new Set(),
    /** How often the server has failed on each write, by its id. */
    faults: new Map(),

    async request(config) {
      requireRunning();
      return client.request(config);
    },

    transact: (work) => room.watch(() => transact(work)),
    /** For the steps of sending, which may use the room that is held back. `work` may run twice. */
    transactWithRoom: (work) => room.lend(() => transact(work)),

    async reportStatus() {
      device.copy = await readCopyState(device);
      // Holding the connection keeps an older report from ending after a newer one.
      const writes = await db.connection().execute((connection) => listUnsent({ db: connection, owner }, device.copy));
      const inState = (state) => writes.filter((write) => write.state === state && !device.awaited.has(write.position));
      if (!signal.aborted) onStatus({ copy: device.copy, unsent: inState('pending'), held: inState('held') });
    },

    /** Tells the app where things stand, and which tables it should read again. */
    async report() {
      const { isComplete, isLaid } = await readCopyState(device);
      if (isComplete && !isLaid) await device.transact(ensureLaid);
      await device.reportStatus();
      const tables = [...touched];
      touched.clear();
      if (tables.length > 0 && !signal.aborted) await onChange(tables);
    },
  };
  return device;
};
