import { sql } from 'kysely';
import { asObjects } from '../../../../common/schema/packing.js';
import { inPlaces, LIMITED_TABLES, ownersOf, PLACED_TABLES } from '../../../../common/scope/places.js';
import { within } from '../../../../common/scope/within.js';
import { changeCopyState, readCopyState } from './copyState.js';

// The copy of a user who is limited to the `places` that its state names.

const DELETIONS_REMEMBERED = 200;

/** Leaves out the outlines of courses elsewhere, as the server does. */
export const seenIn = (db, { places }) => within(db, places && { places, engine: 'sqlite', isCopy: true });

/** The courses elsewhere, as `courses/id`. The copy has too little of them for a write to be applied. */
export const findOutlines = async (tx) => {
  const copy = await readCopyState(tx);
  if (!copy.places) return new Set();
  const { rows } = await sql`select id from courses where not ${inPlaces(copy, 'courses')}`.execute(tx.db);
  return new Set(rows.map(({ id }) => `courses/${id}`));
};

/** Whether a record that the copy lacks may still be in the register. */
export const mayBeElsewhere = ({ places, deletedIds }, [table, id]) =>
  Boolean(places) && PLACED_TABLES.includes(table) && !deletedIds.includes(id);

/** Drops what belonged to the students and courses that these batches took away. No write may be applied meanwhile. */
export const dropUnseen = async (tx, copy, batches) => {
  const seenIds = {
    courses: sql`select id from courses where ${inPlaces(copy, 'courses')}`,
    students: sql`select id from students`,
  };
  const keepOnly = (table, field, ids) =>
    sql`delete from ${sql.id(table)} where ${sql.id(field)} not in (${ids})`.execute(tx.db);
  for (const table of LIMITED_TABLES.filter((name) => name !== 'enrollments'))
    for (const { field, pointsAt } of ownersOf(table)) await keepOnly(table, field, seenIds[pointsAt]);
  await keepOnly('enrollments', 'studentId', seenIds.students);
  await keepOnly('courses', 'id', sql`${seenIds.courses} union select courseId from enrollments`);
  tx.touch(LIMITED_TABLES);

  const deleted = batches
    .filter(({ table }) => table === 'tombstones')
    .flatMap(asObjects)
    .filter(({ entity, departed }) => PLACED_TABLES.includes(entity) && !departed);
  const deletedIds = [...copy.deletedIds, ...deleted.map(({ rowKey }) => rowKey)].slice(-DELETIONS_REMEMBERED);
  await changeCopyState(tx, { deletedIds });
};
