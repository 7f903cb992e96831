import { QUEUED_WRITES, requestFor } from '../../../../common/writes/index.js';
import { readCopyState } from '../copy/copyState.js';
import { eraseFromWrites } from './erasure.js';
import { foldIntoHeld, holdWrite } from '../review/holding.js';
import { stampOf } from '../link/httpClient.js';
import { findLostWrites } from './lostWrites.js';
import { retireHeld, yieldToHeld } from '../review/overtaking.js';
import { changeWrite, firstWrite, listWrites, UNSENT } from './queue.js';
import { countFault, keepWatching, SERVER_FAULT } from './serverFaults.js';
import { likelierDate } from './sheetDates.js';
import { callUnderKey, isOnServer, isVerdict } from './verdicts.js';
import { noteReply, withServerVersions } from './versions.js';
import { WRITE_KINDS } from './writeKinds.js';

/** Gives the write as it should leave, or null if all of it now waits under review. */
const prepare = async (tx, id) => {
  const stored = await firstWrite(tx, { id, state: 'pending' });
  const write = stored && (await foldIntoHeld(tx, stored));
  if (!write?.clock) return write;
  const date = await likelierDate(tx, write);
  // Asked once only: after the first try the server may have the sheet under its present date.
  const settled = await changeWrite(tx, write, { clock: null });
  if (!date) return settled;
  await holdWrite(tx, settled, { code: 'date_unconfirmed', values: { date } });
  return null;
};

const accept = async (tx, write, stamp, reply) => {
  await changeWrite(tx, write, { state: 'sent', stamp, sentAt: tx.now });
  await noteReply(tx, write, reply);
  if (write.kind !== 'deleteStudent') return;
  await changeWrite(tx, write, { names: {} });
  const earlier = (await listWrites(tx, { state: UNSENT })).filter(({ position }) => position < write.position);
  await eraseFromWrites(tx, earlier, new Set([write.input.id]));
};

const refuse = async (tx, write, refusal) => {
  await holdWrite(tx, write, refusal);
  await yieldToHeld(tx, write);
};

/** A server that is failing as a whole cannot say that it lacks the write, and one that has it will say so next time. */
const keepsFailing = async (device, write, { code }) =>
  code === SERVER_FAULT && !(await isOnServer(device, write)) && countFault(device, write);

const setAside = async (tx, write, { status, code }) => {
  await refuse(tx, write, { status, code, values: { triedAt: tx.now } });
  await keepWatching(tx);
};

const deliver = async (device, write) => {
  const input = await withServerVersions(device, write);
  const { epoch } = await readCopyState(device);
  const record = await callUnderKey(device, requestFor(QUEUED_WRITES[write.kind], input), write, epoch).then(
    (reply) => (tx) => accept(tx, write, stampOf(reply), reply.data),
    async (refusal) => {
      if (await keepsFailing(device, write, refusal)) return (tx) => setAside(tx, write, refusal);
      if (!isVerdict(refusal)) throw refusal;
      const isDone = refusal.code === WRITE_KINDS[write.kind].doneCode;
      return (tx) => (isDone ? accept(tx, write, refusal.stamp) : refuse(tx, write, refusal));
    },
  );
  await device.transactWithRoom(record);
};

/** Sends the first pending write, and resolves to false if there is none. Rejects if it gets no verdict. */
export const sendNextWrite = async (device) => {
  await findLostWrites(device);
  const next = await firstWrite(device, { state: 'pending' });
  if (!next) return false;
  if (next.clock && !device.link.isClockFresh()) await device.request({ url: '/health' });
  const write = await device.transactWithRoom(async (tx) => {
    const prepared = await prepare(tx, next.id);
    // A form that is waiting may yet take its write back.
    if (prepared && !device.awaited.has(prepared.position)) await retireHeld(tx, [prepared]);
    return prepared;
  });
  if (write) await deliver(device, write);
  return true;
};
