import { sql } from 'kysely';
import { hasCompleted, scoreGain } from '../../../common/rules/completion.js';
import { hasCrowd } from '../../../common/rules/courses.js';
import { perStatement } from '../../../common/writes/writer.js';

const COURSES_PER_READ = 50;

const readEnrollments = (db, courseIds) =>
  db
    .selectFrom('enrollments')
    .select(['courseId', 'studentId', 'presentCount', 'firstPresentOn', 'lastPresentOn', 'scoreBefore', 'scoreAfter'])
    .where('courseId', 'in', courseIds)
    .execute();

/** The days in the period on which each of a course's students was present, by student. */
const readDaysPresent = async (db, courseId, { from, to }) => {
  const { rows } = await sql`select studentId, group_concat(sessionDate) as dates from attendance
    where courseId = ${courseId} and status = 'present' and sessionDate between ${from} and ${to}
    group by studentId, substr(sessionDate, 1, 7)`.execute(db);
  // A month at a time, since MySQL cuts a longer list short.
  const days = new Map();
  for (const { studentId, dates } of rows) days.set(studentId, [...(days.get(studentId) ?? []), ...dates.split(',')]);
  return days;
};

/**
 * For each enrollment, its `days` of presence, and at its course's end whether it `tookPart`, whether it `completed`,
 * and its `gain` between the two tests. An imported summary's counters put all of its days on that last date.
 */
export const enrollmentFacts = async (db, { from, to, terms, sliceOf, personOf, coursesWhere }) => {
  const courses = await coursesWhere(sql`startDate <= ${to} and endDate >= ${from}`);
  const facts = [];
  const add = (enrollment, on, days, tookPart = false, completed = false, gain = null) => {
    const { course, studentId } = enrollment;
    enrollment.person ??= personOf(studentId);
    facts.push({ person: enrollment.person, course, enrollment, on, days, tookPart, completed, gain });
  };
  const addDays = (enrollment, dates) =>
    dates.sort().forEach((date, index) => {
      if (index > 0 && sliceOf(date) === sliceOf(dates[index - 1])) facts.at(-1).days += 1;
      else add(enrollment, date, 1);
    });

  let marks;
  for (const courseIds of perStatement([...courses.keys()], COURSES_PER_READ)) {
    for (const row of await readEnrollments(db, courseIds)) {
      const { studentId, presentCount, firstPresentOn: first, lastPresentOn: last } = row;
      const course = courses.get(row.courseId);
      const enrollment = { course, studentId, person: null, pass: 0 };

      // The counters settle an enrollment whose days all lie in one slice, which spares most of the marks.
      if (first >= from && last <= to && sliceOf(first) === sliceOf(last)) add(enrollment, first, presentCount);
      else if (first <= to && last >= from) {
        if (marks?.course !== course) marks = { course, days: await readDaysPresent(db, course.id, { from, to }) };
        addDays(enrollment, marks.days.get(studentId) ?? []);
      }

      const gain = scoreGain(row);
      if (course.endDate <= to && (presentCount > 0 || gain !== null))
        add(enrollment, course.endDate, 0, presentCount > 0, hasCompleted(course, row, terms), gain);
    }
  }
  return facts;
};

/** The women and the men counted at each awareness course. Such a `crowd` has no id or age, and lives where it met. */
export const crowdFacts = async (_db, { from, to, coursesWhere }) => {
  const courses = await coursesWhere(sql`endDate between ${from} and ${to} and kind = 'awareness'`);
  return [...courses.values()].filter(hasCrowd).flatMap((course) =>
    Object.entries({ female: course.headCountFemale, male: course.headCountMale }).map(([gender, size]) => ({
      person: { id: null, gender, row: course },
      course,
      on: course.endDate,
      crowd: size ?? 0,
    })),
  );
};
