import { sql } from 'kysely';
import { asObjects } from '../schema/packing.js';
import { SHARED_READS } from './index.js';
import { findRow } from './rows.js';

const READS_OF_MARKS = ['/courses/:id/sessions', '/courses/:id/attendance'];

// Marks are most of a register's rows, so a device keeps only those of the courses in use.
const isOutOfUse = (course) => Boolean(course?.archivedAt || course?.dormant);

/** Whether a device can answer this read itself. */
export const isInCopy = async (db, route, { id }) =>
  route in SHARED_READS && !(READS_OF_MARKS.includes(route) && isOutOfUse(await findRow(db, 'courses', { id })));

const COURSES_LOSING_MARKS = {
  courses: (row) => (isOutOfUse(row) ? row.id : []),
  tombstones: ({ entity, rowKey }) => (entity === 'courses' ? rowKey : []),
};

/** Drops from a device's copy what it no longer keeps once this batch of the feed is in. */
export const pruneCopy = async (db, batch) => {
  const ids = batch.table in COURSES_LOSING_MARKS ? asObjects(batch).flatMap(COURSES_LOSING_MARKS[batch.table]) : [];
  if (ids.length > 0)
    await sql`delete from attendance where courseId in (select value from json_each(${JSON.stringify(ids)}))`.execute(
      db,
    );
};
