import { sql } from 'kysely';
import { hasCompleted, scoreGain } from '../../../common/rules/completion.js';
import { hasCrowd } from '../../../common/rules/courses.js';
import { perStatement } from '../../../common/writes/writer.js';
import { namedColumns, readColumns } from '../storage/batches.js';

const COURSES_PER_READ = 50;
const COLUMNS = namedColumns([
  'courseId',
  'studentId',
  'presentCount',
  'firstPresentOn',
  'lastPresentOn',
  'scoreBefore',
  'scoreAfter',
]);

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
export const enrollmentFacts = async (db, { from, to, terms, engine, sliceOf, personOf, coursesWhere }) => {
  const courses = await coursesWhere(sql`startDate <= ${to} and endDate >= ${from}`);
  const facts = [];
  /** The enrollment's fact for the slice that a date lies in. Its dates are met in order. */
  const factAt = (enrollment, on) => {
    const last = facts.at(-1);
    if (last?.enrollment === enrollment && sliceOf(last.on) === sliceOf(on)) return last;
    const person = last?.enrollment === enrollment ? last.person : personOf(enrollment.studentId);
    const { course } = enrollment;
    facts.push({ person, course, enrollment, on, days: 0, tookPart: false, completed: false, gain: null, addsTo: 0 });
    return facts.at(-1);
  };

  let marks;
  for (const courseIds of perStatement([...courses.keys()], COURSES_PER_READ)) {
    const read = await readColumns(db.selectFrom('enrollments').where('courseId', 'in', courseIds), COLUMNS, engine);
    let course;
    for (let at = 0; at < read.studentId.length; at++) {
      const [studentId, presentCount] = [read.studentId[at], read.presentCount[at]];
      const [first, last] = [read.firstPresentOn[at], read.lastPresentOn[at]];
      const row = { presentCount, scoreBefore: read.scoreBefore[at], scoreAfter: read.scoreAfter[at] };
      if (course?.id !== read.courseId[at]) course = courses.get(read.courseId[at]);
      const enrollment = { course, studentId, pass: 0, countedIn: 0, amounts: null };

      // The counters settle an enrollment whose days all lie in one slice, which spares most of the marks.
      if (first >= from && last <= to && sliceOf(first) === sliceOf(last))
        factAt(enrollment, first).days = presentCount;
      else if (first <= to && last >= from) {
        if (marks?.course !== course) marks = { course, days: await readDaysPresent(db, course.id, { from, to }) };
        for (const date of marks.days.get(studentId)?.sort() ?? []) factAt(enrollment, date).days += 1;
      }

      const gain = scoreGain(row);
      if (course.endDate > to || (presentCount === 0 && gain === null)) continue;
      const ending = factAt(enrollment, course.endDate);
      ending.tookPart = presentCount > 0;
      ending.completed = hasCompleted(course, row, terms);
      ending.gain = gain;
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
