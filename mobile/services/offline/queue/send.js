import { readCopyState } from '../copy/copyState.js';
import { gatherHeld, hold, LOST, SERVER_FAULT } from '../review/hold.js';
import { dropSuperseded } from '../review/superseded.js';
import { checkDates } from './clockDates.js';
import { deliver, findAnswer, isVerdict, withdraw } from './delivery.js';
import { fetchOpener, sealDeparted } from './departed.js';
import { eraseDeleted } from './erasure.js';
import { carriesFile, factsOf } from './parts.js';
import { AT_RISK } from './queue.js';

const TRIES_BEFORE_HOLDING = 3;
// Before compression. The server's limit is higher, and a slow phone's patience is not.
const LARGEST_BATCH_TEXT = 1_000_000;

const holdAll = (tx, writes, refusal) =>
  gatherHeld(
    tx,
    writes.flatMap((write) => hold(tx, write, refusal)),
  );

/** After the copy is rebuilt, holds the accepted writes that the server no longer has. */
const findLostWrites = async (device, doubted) => {
  doubted.sort((first, second) => first.stamp - second.stamp);
  // A backup that has a write has all before it. Most often nothing was restored, so the newest is asked for first.
  let [kept, end] = [0, doubted.length];
  for (let asked = end - 1; kept < end; asked = (kept + end) >> 1) {
    if (await findAnswer(device.request, doubted[asked])) kept = asked + 1;
    else end = asked;
  }
  const open = await fetchOpener(device, doubted.slice(kept));
  await device.transactWithRoom(async (tx) => {
    const settled = doubted.map(({ id }) => tx.queue.get(id) && tx.queue.change({ id }, { isDoubted: false }));
    await holdAll(tx, await open(tx, settled.slice(kept).filter(Boolean)), { code: LOST });
    if ((await readCopyState(tx)).isComplete) await eraseDeleted(tx);
  });
};

const firstOf = (pending, size) => {
  let room = LARGEST_BATCH_TEXT;
  return pending.slice(0, size).filter(({ input }, index) => (room -= JSON.stringify(input).length) > 0 || index === 0);
};

const askServer = async (device, pending) => {
  const { epoch } = await readCopyState(device);
  try {
    return await device.link.paces.writes.run((size) => deliver(device.request, firstOf(pending, size), epoch));
  } catch (refusal) {
    if (refusal.code !== 'forbidden') throw refusal;
    // A clerk who has since become a viewer must still learn what had landed.
    const kept = await findAnswer(device.request, pending[0]);
    return kept ? [kept] : pending.map(() => ({ refusal }));
  }
};

/** A server that is failing as a whole cannot say that it lacks the write, and one that has it will say so next time. */
const keepsFailing = async (device, write, { code }) => {
  if (code !== SERVER_FAULT || (await findAnswer(device.request, write))) return false;
  device.faults.set(write.serial, (device.faults.get(write.serial) ?? 0) + 1);
  return device.faults.get(write.serial) >= TRIES_BEFORE_HOLDING;
};

const accept = (tx, write, stamp) => {
  const { seen, ...input } = write.input;
  const erased = factsOf(write).does === 'delete' && { input, names: {} };
  return tx.queue.change(write, { state: 'sent', stamp, sentAt: tx.now, refusal: null, ...erased });
};

const recordVerdicts = async (tx, writes, verdicts) => {
  const [accepted, held] = [[], []];
  for (const [index, { stamp, refusal }] of verdicts.entries()) {
    // It may have changed or left while it was on its way.
    const write = tx.queue.get(writes[index].id);
    if (write && !refusal) accepted.push(accept(tx, write, stamp));
    else if (write?.state === 'pending') held.push(...hold(tx, write, refusal));
  }
  const newest = Math.max(...accepted.map(({ serial }) => serial));
  const passed = tx.queue.list('held', 'pending').filter(({ serial }) => serial < newest);
  await dropSuperseded(tx, passed, accepted);
  await gatherHeld(tx, held);
};

/** Records the server's answers to the first of `pending`, and rejects if the last is no verdict. */
export const takeAnswers = async (device, pending, answers) => {
  const record = (writes, verdicts) => device.transactWithRoom((tx) => recordVerdicts(tx, writes, verdicts));
  const [write, { refusal }] = [pending[answers.length - 1], answers.at(-1)];
  if (!refusal || refusal.stamp || isVerdict(refusal)) return record(pending, answers);

  if (answers.length > 1) await record(pending, answers.slice(0, -1));
  if (!(await keepsFailing(device, write, refusal))) throw refusal;
  await record([write], [await withdraw(device.request, write, (await readCopyState(device)).epoch)]);
};

/** The pending writes that leave in batches. Files follow them, one by one. */
export const batchedWrites = (queue) => queue.list('pending').filter((write) => !carriesFile(write));

/** Takes the next step of sending, and resolves to false if there is none. Rejects when a write gets no verdict. */
export const sendBatch = async (device) => {
  const [pending, accepted] = await device.readQueue((queue) => [batchedWrites(queue), queue.list(...AT_RISK)]);
  const doubted = accepted.filter(({ isDoubted }) => isDoubted);
  if (doubted.length > 0) return findLostWrites(device, doubted).then(() => true);
  if (pending.some(({ clock }) => clock)) return checkDates(device).then(() => true);
  if (pending.length === 0) return sealDeparted(device).then(() => false);

  await takeAnswers(device, pending, await askServer(device, pending));
  return true;
};
