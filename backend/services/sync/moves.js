import { byKey, findRows } from '../../../common/queries/rows.js';
import { ANCESTRY } from '../../../common/records/columns.js';
import { PLACED_TABLES } from '../../../common/scope/places.js';
import { pick } from '../../../common/writes/edits.js';
import { insertRows } from '../../../common/writes/writer.js';
import { rowsAmong } from '../storage/batches.js';

const PLACE = ['villageId', ...ANCESTRY];

/**
 * Notes each student and course that a write has tied to a village or freed from one.
 * A device in that place may have to gain or lose them, with rows that the write never touched.
 */
export const recordMoves = async ({ db, stamp, changes }) => {
  const moves = new Map();
  const note = (entity, rowKey, place) => {
    const key = `${rowKey} ${place.villageId}`;
    moves.set(key, { ...moves.get(key), stamp, entity, rowKey, ...pick(place, [...PLACE, 'registeredBy']) });
  };

  const formerCourses = [];
  for (const { table, before, after } of changes) {
    if (!before || !PLACED_TABLES.includes(table) || before.villageId === after?.villageId) continue;
    if (table === 'courses') formerCourses.push(before);
    const roll = table === 'courses' ? await findRows(db, 'enrollments', { courseId: before.id }) : [];
    for (const place of after ? [before, after] : [before]) {
      note(table, before.id, place);
      for (const { studentId } of roll) note('students', studentId, place);
    }
  }

  const enrollments = changes
    .filter(({ table, before, after }) => table === 'enrollments' && !(before && after))
    .map(({ before, after }) => before ?? after);
  const courseIds = [...new Set(enrollments.map(({ courseId }) => courseId))];
  const courses = byKey(
    [...formerCourses, ...(await rowsAmong(db, 'courses', 'id', courseIds, ['id', ...PLACE]))],
    'id',
  );
  for (const { courseId, studentId } of enrollments) note('students', studentId, courses.get(courseId));

  await insertRows(db, 'moves', [...moves.values()]);
};
