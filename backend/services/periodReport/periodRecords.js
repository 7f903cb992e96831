import { sql } from 'kysely';
import { givenFilters, whereAll } from '../../../common/queries/conditions.js';
import { courseConditions } from '../../../common/queries/courses.js';
import { byKey } from '../../../common/queries/rows.js';
import { getSettings, todayOf } from '../../../common/queries/settings.js';
import { hasCompleted } from '../../../common/rules/completion.js';
import { ageOn } from '../../../common/rules/dates.js';
import { everywhere } from '../../../common/scope/within.js';
import { perStatement } from '../../../common/writes/writer.js';

const COURSES_PER_READ = 50;

// The counters settle an enrollment whose presences all lie in one month of the period, which spares most of the marks.
const monthsPresent = ({ from, to }) => sql`case
  when firstPresentOn >= ${from} and lastPresentOn <= ${to} and substr(firstPresentOn, 1, 7) = substr(lastPresentOn, 1, 7)
  then substr(firstPresentOn, 1, 7)
  else (select group_concat(distinct substr(sessionDate, 1, 7)) from attendance
    where attendance.courseId = enrollments.courseId and attendance.studentId = enrollments.studentId
    and sessionDate between ${from} and ${to} and status = 'present') end`;

const readCoursesInPeriod = async (db, { from, to, regionId, specialtyId, kind }) =>
  whereAll(db.selectFrom('courses'), await courseConditions(db, { regionId, specialtyId, kind }))
    .where('startDate', '<=', to)
    .where('endDate', '>=', from)
    .selectAll()
    .orderBy('id')
    .execute();

const readEnrollments = (db, engine, courseIds, { gender, cooperativeId, ...period }, studentColumns) => {
  // SQLite would rather take the primary key, and then visit the table.
  const students = engine === 'sqlite' ? sql`students indexed by students_reported` : 'students';
  // As one text, since fetching a row costs by the column.
  const facts = sql`concat_ws('/', courseId, studentId, enrollments.presentCount, gender, birthDate, firstPresentEver, ${monthsPresent(period)})`;
  return whereAll(
    db.selectFrom('enrollments').innerJoin(students, 'students.id', 'enrollments.studentId'),
    givenFilters({ gender, cooperativeId }),
  )
    .where('courseId', 'in', courseIds)
    .where('firstPresentOn', '<=', period.to)
    .select([facts.as('facts'), ...studentColumns])
    .execute();
};

/** Youth goes by a person's age at the start of their first course in the period. */
const settleYouth = (records, { youthMinAge, youthMaxAge }) => {
  const firstOf = [];
  for (const record of records) {
    const known = firstOf[record.person.number] ?? record;
    const comesFirst =
      record.attended === known.attended ? record.course.startDate < known.course.startDate : record.attended;
    firstOf[record.person.number] = comesFirst ? record : known;
  }
  for (const { course, person } of firstOf) {
    const age = ageOn(course.startDate, person.birthDate);
    person.isYouth = age >= youthMinAge && age <= youthMaxAge;
  }
};

/** Every enrollment that was attended or completed in the period: what all of a report's figures count. */
export const readPeriodRecords = async (db, params, { now, engine }, studentColumns = []) => {
  const { completionPercent, youthMinAge, youthMaxAge } = await getSettings(db);
  const terms = { today: await todayOf(db, now), completionPercent, youthMinAge, youthMaxAge };
  const courses = byKey(await readCoursesInPeriod(db, params), 'id');
  const [records, people] = [[], new Map()];

  const addRecord = (columns) => {
    const [courseId, id, present, gender, birthDate, firstPresentEver, months] = columns.facts.split('/');
    const course = courses.get(courseId);
    const attended = Boolean(months);
    const completed = course.endDate <= params.to && hasCompleted(course, { presentCount: Number(present) }, terms);
    if (!attended && !completed) return;
    let person = people.get(id);
    if (!person) {
      // Numbers are told apart far more quickly than ids.
      const [number, isWoman] = [people.size, gender === 'female'];
      people.set(id, (person = { id, number, isWoman, isYouth: false, birthDate, firstPresentEver, columns }));
    }
    const isFirstTime = attended && firstPresentEver >= params.from;
    records.push({ person, course, months: months?.split(',') ?? [], attended, completed, isFirstTime });
  };

  // Whoever sees a course sees all of its roll.
  for (const courseIds of perStatement([...courses.keys()], COURSES_PER_READ))
    (await readEnrollments(everywhere(db), engine, courseIds, params, studentColumns)).forEach(addRecord);
  settleYouth(records, terms);
  return { records, courses: [...courses.values()], terms };
};
