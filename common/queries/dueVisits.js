import { sql } from 'kysely';
import { dateIn, daysAfter } from '../rules/dates.js';
import { inPlaces } from '../scope/places.js';
import { everywhere, inAnyPlace, scopeOf } from '../scope/within.js';
import { inRegion, reachesCompletion, whereAll } from './conditions.js';
import { ENROLLED_STUDENT } from './plannerHints.js';
import { pageOf } from './rows.js';
import { getSettings } from './settings.js';

/** Completed trainings whose visit falls due by the date `by`, as enrollments joined to their courses. */
export const fallenDue = (db, { followUpEnabled, followUpDays, completionPercent }, by) =>
  whereAll(db.selectFrom('courses').innerJoin('enrollments', 'enrollments.courseId', 'courses.id'), [
    !followUpEnabled && sql`1 = 0`,
    sql`courses.kind <> 'awareness' and courses.endDate <= ${daysAfter(by, -followUpDays)}`,
    reachesCompletion(completionPercent),
  ]);

const visitsWhere = (condition) =>
  sql`from ${inAnyPlace('followUps')} as visit where visit.studentId = enrollments.studentId and (${condition})`;

/** When an enrollment stopped being due, or null. Someone who was not found can be tried again. */
export const settledOn = sql`(select min(visitDate)
  ${visitsWhere(sql`outcome = 'died' or (visit.courseId = enrollments.courseId and outcome <> 'notFound')`)})`;

const triedOn = sql`(select max(visitDate) ${visitsWhere(sql`visit.courseId = enrollments.courseId`)})`;

/** A limited user visits for the courses held in their places, and whoever lives there. */
const isTheirs = (scope) =>
  scope?.places &&
  sql`(enrollments.courseId in (select id from courses where ${inPlaces(scope, 'courses')})
    or enrollments.studentId in (select id from students where ${inPlaces(scope, 'students')}))`;

const readDue = async (db, now) => {
  const settings = await getSettings(db);
  const today = dateIn(settings.timeZone, now);
  return {
    days: settings.followUpDays,
    due: whereAll(fallenDue(everywhere(db), settings, today), [isTheirs(scopeOf(db)), sql`${settledOn} is null`]),
    isOverdue: sql`courses.endDate < ${daysAfter(today, -settings.followUpDays)} and ${triedOn} is null`,
  };
};

const livingIn = async (db, due, regionId) =>
  whereAll(due.innerJoin('students', 'students.id', 'enrollments.studentId'), [
    regionId && (await inRegion(db, 'students', regionId)),
  ]);

/** The visits to make, by name. Someone who completed two courses is listed for each. */
export const listDueVisits = async (db, params, now) => {
  const { due, days } = await readDue(db, now);
  return pageOf(await livingIn(db, due, params.regionId), params, async (page) => {
    const rows = await page
      .select(['studentId', 'fullName', 'gender', 'birthDate', 'birthYearOnly', 'phone', 'students.villageId'])
      .select(['courseId', 'title', 'subjectIds', 'endDate', triedOn.as('triedOn')])
      .orderBy('students.nameKey')
      .orderBy('studentId')
      .orderBy('courseId')
      .execute();
    return rows.map(({ endDate, ...row }) => ({
      ...row,
      birthYearOnly: Boolean(row.birthYearOnly),
      subjectIds: JSON.parse(row.subjectIds),
      dueOn: daysAfter(endDate, days),
    }));
  });
};

/** The villages in which people who are due live, those who have waited longest first. */
export const listDueVillages = async (db, { regionId }, now) => {
  const { due, days } = await readDue(db, now);
  const people = (regionId ? await livingIn(db, due, regionId) : due)
    .select([ENROLLED_STUDENT.as('studentId'), sql`min(courses.endDate)`.as('endDate')])
    .groupBy(ENROLLED_STUDENT);
  const rows = await everywhere(db)
    .selectFrom(people.as('due'))
    .innerJoin('students', 'students.id', 'due.studentId')
    .select(['students.villageId', sql`count(*)`.as('people'), sql`min(due.endDate)`.as('firstEnd')])
    .groupBy('students.villageId')
    .orderBy('firstEnd')
    .orderBy('students.villageId')
    .execute();
  const items = rows.map(({ firstEnd, ...row }) => ({ ...row, dueOn: daysAfter(firstEnd, days) }));
  return { items, total: items.length };
};

/** How many people nobody has tried to visit, though their date has passed. */
export const countOverdueVisits = async (db, now) => {
  const { due, isOverdue } = await readDue(db, now);
  const people = sql`count(distinct ${ENROLLED_STUDENT})`.as('people');
  return (await due.where(isOverdue).select(people).executeTakeFirst()).people;
};
