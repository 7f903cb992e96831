import { asObjects } from '../../../../common/schema/packing.js';
import { listOutlines, removeOrphans } from '../../../../common/scope/limitedCopy.js';
import { LIMITED_TABLES, PLACED_TABLES } from '../../../../common/scope/places.js';
import { within } from '../../../../common/scope/within.js';
import { changeCopyState, readCopyState } from './copyState.js';

// The copy of a user who is limited to the `places` that its state names.

const DELETIONS_REMEMBERED = 200;

/** Leaves out the outlines of courses elsewhere, as the server does. */
export const seenIn = (db, { places }) => within(db, places && { places, engine: 'sqlite', isCopy: true });

/** The courses elsewhere, as `courses/id`. The copy has too little of them for a write to be applied. */
export const findOutlines = async (tx) => {
  const copy = await readCopyState(tx);
  return new Set(copy.places ? await listOutlines(tx.db, copy) : []);
};

/** Whether a record that the copy lacks may still be in the register. */
export const mayBeElsewhere = ({ places, deletedIds }, [table, id]) =>
  Boolean(places) && PLACED_TABLES.includes(table) && !deletedIds.includes(id);

/** The tombstones in these batches, but for those of records that have only left the user's sight. */
export const deletionsIn = (batches) =>
  batches
    .filter(({ table }) => table === 'tombstones')
    .flatMap(asObjects)
    .filter(({ departed }) => !departed);

/** Drops what belonged to the students and courses that these batches took away. No write may be applied meanwhile. */
export const dropUnseen = async (tx, copy, batches) => {
  await removeOrphans(tx.db, copy);
  tx.touch(LIMITED_TABLES);

  const deleted = deletionsIn(batches).filter(({ entity }) => PLACED_TABLES.includes(entity));
  const deletedIds = [...copy.deletedIds, ...deleted.map(({ rowKey }) => rowKey)].slice(-DELETIONS_REMEMBERED);
  await changeCopyState(tx, { deletedIds });
};
