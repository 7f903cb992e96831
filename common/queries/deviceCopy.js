import { sql } from 'kysely';
import { asObjects } from '../schema/packing.js';
import { SHARED_READS } from './index.js';
import { findRow } from './rows.js';

// Marks are most of a register's rows, so a device keeps none of an archived course.

const READS_OF_MARKS = ['/courses/:id/sessions', '/courses/:id/attendance'];

/** Whether a device can answer this read itself. */
export const isInCopy = async (db, route, { id }) =>
  route in SHARED_READS && !(READS_OF_MARKS.includes(route) && (await findRow(db, 'courses', { id }))?.archivedAt);

/** Drops from a device's copy what it no longer keeps once this batch of the feed is in. */
export const pruneCopy = async (db, batch) => {
  if (batch.table !== 'courses') return;
  const ids = asObjects(batch).flatMap(({ id, archivedAt }) => (archivedAt ? id : []));
  if (ids.length > 0)
    await sql`delete from attendance where courseId in (select value from json_each(${JSON.stringify(ids)}))`.execute(
      db,
    );
};
