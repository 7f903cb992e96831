import { Refusal } from '../../../../common/rules/refusal.js';
import { CONFLICT } from '../review/holding.js';
import { retireHeld } from '../review/overtaking.js';
import { deleteWrites, listWrites } from './queue.js';
import { partsOf } from './writeKinds.js';

const outcomeOf = (writes, partsInForm) => {
  const held = writes.filter((write) => write.state === 'held');
  if (held.length === 0) return { queued: writes.length === 0 || writes.some((write) => write.state === 'pending') };

  const { status, code, ...details } = held[0].refusal;
  const rows = held.flatMap((write) => write.refusal.rows ?? []);
  // Fewer parts than the form sent means that some have joined an earlier write under review.
  const isWhole = held.length === writes.length && held.flatMap(partsOf).length >= partsInForm;
  const goesBack = isWhole && !details.rows && ![CONFLICT, 'date_unconfirmed'].includes(code);
  return { refusal: new Refusal(status, code, { ...details, rows: details.rows && rows, held: !goesBack }) };
};

/**
 * What became of the writes just saved at `positions`: whether any is still `queued`, and the `refusal` to show.
 * When all were refused for something that their form can put right, they leave the queue, since the form has them.
 */
export const settleOutcome = async (tx, positions, { partsInForm = Infinity } = {}) => {
  const writes = await listWrites(tx, { position: positions });
  const outcome = outcomeOf(writes, partsInForm);
  if (outcome.refusal?.held === false) await deleteWrites(tx, { position: positions });
  else await retireHeld(tx, writes);
  return outcome;
};
