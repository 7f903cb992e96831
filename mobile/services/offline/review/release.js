import { flatten } from '../../../../common/records/answers.js';
import { isSame } from '../../../../common/writes/edits.js';
import { readCopyState } from '../copy/copyState.js';
import { afterOwnEdits, append, enqueue, refusalByCopy } from '../queue/enqueue.js';
import { factsOf, faultOf, partsOf, withParts } from '../queue/parts.js';
import { ACCEPTED, asTyped } from '../queue/queue.js';
import { CONFLICT, LOST, SERVER_FAULT, UNDATED } from './hold.js';
import { remainderAfter } from './superseded.js';

// The two ways out of review: a pull shows that the cause is gone, or the user decides.

// The copy cannot tell when these are put right.
const LEFT_TO_THE_USER = [UNDATED, LOST, 'id_taken'];
const TRY_AGAIN_AFTER = 15 * 60_000;

/** Whether a pull may have changed anything for a held write. `pulled` is null if everything is to be looked at. */
const isDue = (tx, write, { stamp, pulled }) => {
  const { code, isByCopy, heldAt, stamp: refusedAt } = write.refusal;
  if (LEFT_TO_THE_USER.includes(code) || refusedAt > stamp || tx.awaited.has(write.ticket)) return false;
  if (code === SERVER_FAULT) return !(Math.abs(Date.parse(tx.now) - Date.parse(heldAt)) < TRY_AGAIN_AFTER);
  if (!isByCopy || !pulled) return true;
  if (code !== CONFLICT || factsOf(write).does !== 'edit') return pulled.size > 0;
  return partsOf(write).some((part) => pulled.has(part.record) || faultOf(write, part).code !== CONFLICT);
};

/** Gives the parts of a held write that may go again. The others stay, with the reason that the copy now gives. */
const reconsider = async (tx, write) => {
  const refusal = await refusalByCopy(tx, write);
  if (!refusal || refusal.code === factsOf(write).doneCode) {
    const { code, isByCopy } = write.refusal;
    // The server has twice refused what the copy would take, so only the server can see why.
    if (!refusal && !isByCopy && code === write.releasedFrom && code !== SERVER_FAULT) return null;
    // A copy of some places may lack the twin. Sending again would take the case from under a user who is settling it.
    if (!isByCopy && code === factsOf(write).twinCode && (await readCopyState(tx)).places) return null;
    tx.queue.remove(write);
    return write;
  }
  // A write that was sent again out of turn may clash with nothing but its own user's edits.
  const caughtUp =
    refusal.code === CONFLICT && factsOf(write).does === 'edit' ? afterOwnEdits(tx, write, refusal) : write;
  if (caughtUp !== write && !(await refusalByCopy(tx, caughtUp))) {
    tx.queue.remove(write);
    return caughtUp;
  }
  const judged = tx.queue.change(write, { refusal: { ...refusal } });
  const partsWhere = (test) =>
    withParts(
      write,
      partsOf(write).filter((part) => test(part, faultOf(judged, part))),
    );
  const isAgreed = ({ does, values }, { code, current }) =>
    does === 'edit' &&
    code === CONFLICT &&
    Object.keys(values).every((field) => isSame(values[field], flatten(current)[field]));
  tx.queue.narrow(
    write,
    partsWhere((part, fault) => fault && !isAgreed(part, fault)),
  );
  return partsWhere((_part, fault) => !fault);
};

/** Queues again the held writes whose cause is gone. Gives how many. */
export const reconsiderHeld = async (tx, { stamp, pulled }) => {
  let [released, remainderOf] = [0, null];
  for (const write of asTyped(tx.queue.list('held'))) {
    const free = isDue(tx, write, { stamp, pulled: released > 0 ? null : pulled }) && (await reconsider(tx, write));
    if (!free) continue;
    remainderOf ??= await remainderAfter(tx, tx.queue.list('pending'));
    const left = remainderOf(free);
    if (left) append(tx, { ...left, releasedFrom: write.refusal.code });
    released++;
  }
  return released;
};

/** Takes out of review the parts that the user was `shown`, as they now stand. */
const takeHeld = ({ queue }, shown) => {
  const write = queue.get(shown.id);
  if (write?.state !== 'held') return [];
  const records = new Set(partsOf(shown).map(({ record }) => record));
  const partsWhere = (isTaken) =>
    withParts(
      write,
      partsOf(write).filter(({ record }) => records.has(record) === isTaken),
    );
  queue.narrow(write, partsWhere(false));
  const taken = partsWhere(true);
  // A decision overrides only what its user saw of the server's copy.
  return taken ? { ...taken, refusal: shown.refusal } : [];
};

/** Carries out a decision of decisions.js. Gives the tickets of what it queued. */
export const decide = async (tx, { writes, change, isUnchecked }) => {
  const replacements = change(
    writes.flatMap((shown) => takeHeld(tx, shown)),
    tx.newId,
  );
  const oldest = Math.min(...replacements.map(({ serial }) => serial));
  const typedSince = tx.queue.list(...ACCEPTED, 'pending').filter(({ serial }) => serial > oldest);
  const tickets = [];
  for (const write of replacements.map(await remainderAfter(tx, typedSince)).filter(Boolean))
    tickets.push(...(isUnchecked ? [append(tx, write)] : await enqueue(tx, write)));
  return tickets;
};
