import { sql } from 'kysely';
import { DATE_OF_DEATH } from '../../../common/queries/plannerHints.js';
import { fallenDue, settledOn } from '../../../common/queries/dueVisits.js';
import { getSettings } from '../../../common/queries/settings.js';
import { daysAfter } from '../../../common/rules/dates.js';
import { perStatement } from '../../../common/writes/writer.js';
import { OUTCOME_RULES } from './outcomeFigures.js';

const COURSES_PER_READ = 100;

/** Calls `take(row, course)` for the rows of `query` that belong to these courses. */
const eachRow = async (query, courses, take) => {
  for (const ids of perStatement([...courses.keys()], COURSES_PER_READ))
    for (const row of await query.where('courseId', 'in', ids).execute()) take(row, courses.get(row.courseId));
};

const readDeaths = async (db, to) => {
  const deaths = db.selectFrom('followUps').select('studentId').where('outcome', '=', 'died');
  return new Set((await deaths.where(sql`${DATE_OF_DEATH} <= ${to}`).execute()).map(({ studentId }) => studentId));
};

/**
 * What follows courses. A fact may hold:
 * - `interview`: a visit's `applying` and `subjectIds`, as they are stored
 * - `dueUntil`: the person was due from `on` to that date. Whoever is visited was due that day, however early it came.
 * - the `itemId` and `quantity` of a handover
 */
export const outcomeFacts = async (db, { from, to, figures, personOf, coursesWhere }) => {
  if (from > to || figures?.every((figure) => !OUTCOME_RULES[figure])) return [];
  const facts = [];
  const add = ({ studentId, itemId = null, quantity = 0 }, course, on, dueUntil = null, interview = null) =>
    facts.push({ person: personOf(studentId), course, on, dueUntil, interview, itemId, quantity, addsTo: 0 });
  const dead = await readDeaths(db, to);

  const eachDated = async (table, [date, ...columns], take) => {
    const dated = db
      .selectFrom(table)
      .where(sql`${sql.ref(date)} between ${from} and ${to}`)
      .select('courseId');
    await eachRow(dated.select(['studentId', date, ...columns]), await coursesWhere(sql`id in ${dated}`), take);
  };
  await eachDated('handovers', ['handedOn', 'itemId', 'quantity'], (row, course) => add(row, course, row.handedOn));
  await eachDated('followUps', ['visitDate', 'outcome', 'applying', 'subjectIds'], (row, course) => {
    const interview = row.outcome === 'interviewed' ? row : null;
    if (interview || !dead.has(row.studentId)) add(row, course, row.visitDate, row.visitDate, interview);
  });

  const settings = await getSettings(db);
  if (!settings.followUpEnabled) return facts;
  const ended = await coursesWhere(sql`endDate <= ${daysAfter(to, -settings.followUpDays)} and kind <> 'awareness'`);
  const dueDates = new Map(
    [...ended.values()].map((course) => [course, daysAfter(course.endDate, settings.followUpDays)]),
  );
  const waiting = fallenDue(db, settings, to)
    .select(['courseId', 'studentId', settledOn.as('until')])
    .where(sql`coalesce(${settledOn}, ${to}) >= ${from}`);
  await eachRow(waiting, ended, (row, course) => {
    const [dueOn, until] = [dueDates.get(course), row.until && row.until < to ? row.until : to];
    if (until >= dueOn && !dead.has(row.studentId)) add(row, course, dueOn > from ? dueOn : from, until);
  });
  return facts;
};
