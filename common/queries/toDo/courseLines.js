import { sql } from 'kysely';
import { sessionsInDoubt } from '../../rules/completion.js';
import { hasCrowd } from '../../rules/courses.js';
import { reachesCompletion } from '../conditions.js';
import { hasRows, pageOfList } from '../rows.js';

const SHOWN = ['id', 'title', 'villageId', 'startDate', 'endDate', 'sessionCount', 'plannedSessions'];
const CROWD = ['kind', 'headCountFemale', 'headCountMale'];

/** A line of ended courses, the oldest first. `pick` gets the query for all of them. */
const ofEndedCourses = (pick, isUsed) => {
  const find = ({ courses, terms }) =>
    pick(
      courses.select(SHOWN).select(CROWD).where('endDate', '<', terms.today).orderBy('endDate').orderBy('id'),
      terms,
    );
  return {
    isUsed,
    touchesReports: true,
    count: async (_db, asked) => (await find(asked)).length,
    list: async (_db, asked) => pageOfList(await find(asked), asked),
  };
};

const lacksRolls = (course) =>
  course.sessionCount === 0
    ? !hasCrowd(course)
    : course.sessionCount < course.plannedSessions || sessionsInDoubt(course);

export const rolls = ofEndedCourses(async (ended) => (await ended.execute()).filter(lacksRolls));

export const certificates = ofEndedCourses(
  async (ended, { completionPercent }) => {
    // Someone whose certificate was revoked is not due another.
    const due = sql`(select count(*) from enrollments
      where enrollments.courseId = courses.id and ${reachesCompletion(completionPercent)}
      and studentId not in (select studentId from certificates where certificates.courseId = courses.id))`;
    return (await ended.select(due.as('missing')).execute()).filter(({ missing }) => missing > 0);
  },
  (db) => hasRows(db, 'certificates', {}),
);

const ofSheets = (figure) =>
  sql`(select ${figure} from attachments where courseId = courses.id and attachments.kind = 'signedSheet')`;

export const signedSheets = ofEndedCourses(
  async (ended) => {
    // A sheet with no date stands for the whole course.
    const rows = await ended
      .select(ofSheets(sql`count(distinct sessionDate)`).as('signedDays'))
      .where(ofSheets(sql`count(*) - count(sessionDate)`), '=', 0)
      .execute();
    const daysHeld = (course) => course.sessionCount || Number(hasCrowd(course));
    return rows
      .map(({ signedDays, ...course }) => ({ ...course, missing: daysHeld(course) - signedDays }))
      .filter(({ missing }) => missing > 0);
  },
  (db) => hasRows(db, 'attachments', { kind: 'signedSheet' }),
);
