import { sql } from 'kysely';
import { givenFilters, whereAll } from '../../../common/queries/conditions.js';
import { courseConditions } from '../../../common/queries/courses.js';
import { getSettings, todayOf } from '../../../common/queries/settings.js';
import { hasCompleted } from '../../../common/rules/completion.js';
import { ageOn } from '../../../common/rules/dates.js';
import { perStatement } from '../../../common/writes/writer.js';

// The counters settle an enrollment whose presences all lie in one month of the period, which spares most of the marks.
const monthsPresent = ({ from, to }) => sql`case
  when firstPresentOn >= ${from} and lastPresentOn <= ${to} and substr(firstPresentOn, 1, 7) = substr(lastPresentOn, 1, 7)
  then substr(firstPresentOn, 1, 7)
  else (select group_concat(distinct substr(sessionDate, 1, 7)) from attendance
    where attendance.courseId = enrollments.courseId and attendance.studentId = enrollments.studentId
    and sessionDate between ${from} and ${to} and status = 'present') end`;

const readCourses = async (db, { from, to, regionId, specialtyId, kind }) =>
  whereAll(db.selectFrom('courses'), await courseConditions(db, { regionId, specialtyId, kind }))
    .where('startDate', '<=', to)
    .where('endDate', '>=', from)
    .selectAll()
    .orderBy('id')
    .execute();

const readEnrollments = async (db, courseIds, { gender, cooperativeId, ...period }, studentColumns) => {
  // As one text, since fetching a row costs by the column.
  const facts = sql`concat_ws('/', courseId, studentId, enrollments.presentCount, gender, birthDate, firstPresentEver, ${monthsPresent(period)})`;
  const rows = await whereAll(
    db.selectFrom('enrollments').innerJoin('students', 'students.id', 'enrollments.studentId'),
    givenFilters({ gender, cooperativeId }),
  )
    .where('courseId', 'in', courseIds)
    .where('firstPresentOn', '<=', period.to)
    .select([facts.as('facts'), ...studentColumns])
    .execute();
  return rows.map((columns) => {
    const [courseId, studentId, present, ownGender, birthDate, firstPresentEver, months] = columns.facts.split('/');
    return {
      courseId,
      studentId,
      presentCount: Number(present),
      gender: ownGender,
      birthDate,
      firstPresentEver,
      months,
      columns,
    };
  });
};

/** Youth goes by a person's age at the start of their first course in the period, so it is the same in all their records. */
const settleYouth = (records, { youthMinAge, youthMaxAge }) => {
  const firstOf = [];
  for (const record of records) {
    const known = firstOf[record.person] ?? record;
    const comesFirst =
      record.attended === known.attended ? record.course.startDate < known.course.startDate : record.attended;
    firstOf[record.person] = comesFirst ? record : known;
  }
  const ages = firstOf.map(({ course, student }) => ageOn(course.startDate, student.birthDate));
  for (const record of records)
    record.isYouth = ages[record.person] >= youthMinAge && ages[record.person] <= youthMaxAge;
};

/** Every enrollment that was attended or completed in the period: what all of a report's figures count. */
export const readPeriodRecords = async (db, params, now, studentColumns = []) => {
  const { completionPercent, youthMinAge, youthMaxAge } = await getSettings(db);
  const terms = { today: await todayOf(db, now), completionPercent, youthMinAge, youthMaxAge };
  const courses = new Map((await readCourses(db, params)).map((course) => [course.id, course]));
  const records = [];
  // People get numbers, which are told apart far more quickly than ids.
  const people = new Map();
  for (const courseIds of perStatement([...courses.keys()])) {
    for (const row of await readEnrollments(db, courseIds, params, studentColumns)) {
      const course = courses.get(row.courseId);
      const attended = Boolean(row.months);
      const completed = course.endDate <= params.to && hasCompleted(course, row, terms);
      if (!attended && !completed) continue;
      const isFirstTime = attended && row.firstPresentEver >= params.from;
      if (!people.has(row.studentId)) people.set(row.studentId, people.size);
      records.push({
        person: people.get(row.studentId),
        isWoman: row.gender === 'female',
        student: row,
        course,
        months: row.months?.split(',') ?? [],
        attended,
        completed,
        isFirstTime,
        isYouth: false,
      });
    }
  }
  settleYouth(records, terms);
  return { records, courses: [...courses.values()], terms };
};
