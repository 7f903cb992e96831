import { findRows } from '../queries/rows.js';
import { POINTERS, RECORDS } from '../records/index.js';
import { UUID } from '../rules/fields.js';

// A write may name a village or cooperative that has since been merged, or was another under the same name all along.

const canBeMerged = ({ pointsAt }) => RECORDS[pointsAt].aliases?.table === 'listMerges';
const FIELDS = [...new Set(['intoId', ...POINTERS.filter(canBeMerged).map(({ field }) => field)])];

const idsIn = (values) =>
  FIELDS.map((field) => values?.[field]).filter((id) => typeof id === 'string' && UUID.test(id));

/** The input with the ids of the items kept, also in what its user has `seen`. Null if it names none that was merged. */
const withKeptItems = async (db, input) => {
  const ids = [input, input.seen].flatMap(idsIn);
  const merges = ids.length > 0 ? await findRows(db, 'listMerges', { id: ids }) : [];
  if (merges.length === 0) return null;
  const follow = (values) => {
    const followed = { ...values };
    for (const { id, intoId } of merges) for (const field of FIELDS) if (values[field] === id) followed[field] = intoId;
    return followed;
  };
  return { ...follow(input), ...(input.seen && { seen: follow(input.seen) }) };
};

/** The write, made to follow merges. They are looked up only after a refusal, so most writes pay nothing for it. */
export const followingListMerges = (write) => ({
  ...write,
  async check(tx, input, known) {
    try {
      return await write.check(tx, input, known);
    } catch (refusal) {
      const followed = refusal.status < 500 && (await withKeptItems(tx.db, input));
      if (!followed) throw refusal;
      return write.check(tx, followed, known);
    }
  },
  apply: async (tx, values, known) =>
    write.apply(tx, known ? values : ((await withKeptItems(tx.db, values)) ?? values), known),
});
