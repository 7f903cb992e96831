import { sql } from 'kysely';
import { inPlaces, LIMITED_TABLES, ownersOf } from './places.js';

// A device's copy holds the courses of its `places` whole, and only an outline of its students' courses elsewhere.

/** The outlines, as `courses/id`. */
export const listOutlines = async (db, copy) => {
  const { rows } = await sql`select id from courses where not ${inPlaces(copy, 'courses')}`.execute(db);
  return rows.map(({ id }) => `courses/${id}`);
};

/** Deletes what belongs to the students and courses that the copy no longer holds. */
export const removeOrphans = async (db, copy) => {
  const seenIds = {
    courses: sql`select id from courses where ${inPlaces(copy, 'courses')}`,
    students: sql`select id from students`,
  };
  const keepOnly = (table, field, ids) =>
    sql`delete from ${sql.id(table)} where ${sql.id(field)} not in (${ids})`.execute(db);
  for (const table of LIMITED_TABLES.filter((name) => name !== 'enrollments'))
    for (const { field, pointsAt } of ownersOf(table)) await keepOnly(table, field, seenIds[pointsAt]);
  await keepOnly('enrollments', 'studentId', seenIds.students);
  await keepOnly('courses', 'id', sql`${seenIds.courses} union select courseId from enrollments`);
};
