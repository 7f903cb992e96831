import { countRows, findRow } from '../../../../common/queries/rows.js';

const wasCapacitySet = async (db, { stamps }, courseId) => {
  const edits = await db
    .selectFrom('history')
    .select('newValues')
    .where('courseId', '=', courseId)
    .where('entity', '=', 'courses')
    .where('stamp', '>', stamps[0])
    .execute();
  return edits.some(({ newValues }) => JSON.parse(newValues)?.capacity);
};

/**
 * Takes back the seats that an import added to past courses, unless someone has since set the capacity.
 * Gives, by course, how many of them have to stay for now.
 */
export const takeBackSeats = async (tx, past) => {
  const staying = {};
  for (const [id, added] of Object.entries(past.addedSeats)) {
    const course = await findRow(tx.db, 'courses', { id });
    if (!course || (await wasCapacitySet(tx.db, past, id))) continue;
    const needed = course.archivedAt ? course.capacity : await countRows(tx.db, 'enrollments', { courseId: id });
    const freed = Math.min(added, course.capacity - needed);
    if (freed > 0) await tx.derive('courses', { id }, { capacity: course.capacity - freed });
    if (freed < added) staying[id] = added - freed;
  }
  return staying;
};
