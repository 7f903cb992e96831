import { sql } from 'kysely';
import { todayOf } from '../../../common/queries/settings.js';
import { daysAfter } from '../../../common/rules/dates.js';
import { perStatement } from '../../../common/writes/writer.js';
import { runWrite } from '../writes/runWrite.js';

const DAYS_SINCE_END = 180;
const DAYS_UNTOUCHED = 60;

// One with no roll call yet stays, so that its paper rolls can be typed in with no signal.
const findForgotten = async (db, now) => {
  const today = await todayOf(db, now);
  const courses = await db
    .selectFrom('courses')
    .select('id')
    .where(sql`archivedAt is null and dormant = 0 and importedSessions is null and sessionCount > 0`)
    .where('endDate', '<', daysAfter(today, -DAYS_SINCE_END))
    .where(
      sql`not exists (select 1 from history where courseId = courses.id and at >= ${daysAfter(today, -DAYS_UNTOUCHED)})`,
    )
    .execute();
  return courses.map(({ id }) => id);
};

/** Has devices drop the marks of the courses that ended long ago, and that nobody has archived or touched. */
export const markDormantCourses = async (site, now = new Date().toISOString()) => {
  if ((await findForgotten(site.reader, now)).length === 0) return;
  await runWrite(site, null, async (tx) => {
    for (const id of perStatement(await findForgotten(tx.db, now))) await tx.derive('courses', { id }, { dormant: 1 });
  });
};
