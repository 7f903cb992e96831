import { sql } from 'kysely';
import { presenterOf } from '../records/columns.js';
import { handovers } from '../records/outcomes.js';
import { hasCompleted } from '../rules/completion.js';
import { found } from '../rules/refusal.js';
import { listEnrollments } from './enrollments.js';
import { matching } from './conditions.js';
import { byKey, findRow, findRows, pageOf } from './rows.js';
import { completionTerms } from './settings.js';

const readHandovers = async (db, rows) => {
  const ofStudents = matching({ studentId: rows.map(({ studentId }) => studentId) });
  const inOrder = db.selectFrom('handovers').selectAll().where(ofStudents).orderBy('handedOn').orderBy('id');
  return (await inOrder.execute()).map(presenterOf(handovers));
};

/** A course's roll, with who completed it, who has died, and all that each has been handed, in any course. */
export const listCourseKits = async (db, { id }, now) => {
  const course = found(await findRow(db, 'courses', { id }));
  const terms = await completionTerms(db, now);
  const { items: roll, total } = await listEnrollments(db, { id });
  const handed = await readHandovers(db, roll);
  const deaths = await findRows(db, 'followUps', {
    studentId: roll.map(({ studentId }) => studentId),
    outcome: 'died',
  });
  const items = roll.map(({ studentId, fullName, namesake, gender, presentCount }) => ({
    ...{ studentId, fullName, namesake, gender },
    completed: hasCompleted(course, { presentCount }, terms),
    died: deaths.some((visit) => visit.studentId === studentId),
    handovers: handed.filter((handover) => handover.studentId === studentId),
  }));
  return { items, total };
};

/** Who got an item twice from givers unaware of each other, at least once in a course that the user sees. */
export const listDoubleHandovers = (db, params) => {
  const doubles = db
    .selectFrom('handovers')
    .select(['studentId', 'itemId'])
    .groupBy(['studentId', 'itemId'])
    .having(sql`count(*) > count(distinct nthTime)`);
  const named = db
    .selectFrom(doubles.as('twice'))
    .innerJoin('students', 'students.id', 'twice.studentId')
    .where(
      sql`exists (select 1 from handovers join courses on courses.id = handovers.courseId
        where handovers.studentId = twice.studentId and handovers.itemId = twice.itemId)`,
    );
  return pageOf(named, params, async (page) => {
    const inOrder = page.orderBy('nameKey').orderBy('studentId').orderBy('itemId');
    const rows = await inOrder.select(['studentId', 'fullName', 'itemId']).execute();
    const handed = await readHandovers(db, rows);
    const seen = byKey(await findRows(db, 'courses', { id: handed.map(({ courseId }) => courseId) }), 'id');
    const placed = handed.map((handover) => ({
      ...handover,
      title: seen.get(handover.courseId)?.title ?? null,
      elsewhere: !seen.has(handover.courseId),
    }));
    // Those that this user can't change come first, where `renumbered` leaves them alone.
    placed.sort((first, second) => second.elsewhere - first.elsewhere);
    return rows.map((row) => ({
      ...row,
      handovers: placed.filter(({ studentId, itemId }) => studentId === row.studentId && itemId === row.itemId),
    }));
  });
};
