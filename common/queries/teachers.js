import { sql } from 'kysely';
import { courseStatus } from '../rules/courses.js';
import { found } from '../rules/refusal.js';
import { averageScore } from '../rules/teachers.js';
import { nameKeyOf } from '../rules/text.js';
import { contains, givenFilters, hasWords, inRegion, whereAll } from './conditions.js';
import { pageOf, sorted } from './rows.js';
import { todayOf } from './settings.js';

const courseCount = sql`(select count(*) from courseStaff where teacherId = teachers.id)`;
const ofScores = (aggregate) =>
  sql`(select ${sql.raw(aggregate)}(score) from evaluations where teacherId = teachers.id)`;

const SORTS = { name: 'nameKey', gender: 'gender', role: 'role', courseCount, averageScore: ofScores('avg') };

const readTeachers = async (query) => {
  const rows = await query
    .selectAll()
    .select([courseCount.as('courseCount'), ofScores('sum').as('scoreTotal'), ofScores('count').as('scoreCount')])
    .execute();
  return rows.map(({ nameKey, qualificationsKey, stamp, scoreTotal, scoreCount, ...teacher }) => ({
    ...teacher,
    specialtyIds: JSON.parse(teacher.specialtyIds),
    qualifications: JSON.parse(teacher.qualifications),
    active: Boolean(teacher.active),
    averageScore: averageScore(scoreTotal, scoreCount),
  }));
};

const taught = (condition) =>
  sql`teachers.id in (select teacherId from courseStaff join courses on courses.id = courseId where ${condition})`;

// Whole words that follow each other on one line: "CAP" is not "Capitaine".
const holdsQualification = (qualification) =>
  sql`instr(concat(' ', qualificationsKey, ' '), ${` ${nameKeyOf(qualification) || '?'} `})`;

export const teacherConditions = async (
  db,
  { search, specialtyId, gender, role, active, qualification, regionId, courseId },
) => [
  ...givenFilters({ gender, role, active }),
  specialtyId && contains('specialtyIds', specialtyId),
  qualification && holdsQualification(qualification),
  regionId && taught(await inRegion(db, 'courses', regionId)),
  courseId && taught(sql`courseId = ${courseId}`),
  search && hasWords('teachers.nameKey', search),
];

export const listTeachers = async (db, params) =>
  pageOf(whereAll(db.selectFrom('teachers'), await teacherConditions(db, params)), params, (page) =>
    readTeachers(sorted(page, SORTS, params).orderBy('active', 'desc').orderBy('nameKey').orderBy('id')),
  );

/** The teacher, with the courses that they taught, newest first. */
export const getTeacher = async (db, { id }, now) => {
  const teacher = found((await readTeachers(db.selectFrom('teachers').where('id', '=', id)))[0]);
  const today = await todayOf(db, now);
  const history = await db
    .selectFrom('courseStaff')
    .innerJoin('courses', 'courses.id', 'courseStaff.courseId')
    .leftJoin('evaluations', (join) =>
      join.onRef('evaluations.courseId', '=', 'courses.id').on('evaluations.teacherId', '=', id),
    )
    .select([
      'courseStaff.courseId',
      'title',
      'kind',
      'villageId',
      'role',
      'startDate',
      'endDate',
      'archivedAt',
      'score',
      'comment',
    ])
    .where('courseStaff.teacherId', '=', id)
    .orderBy('startDate', 'desc')
    .orderBy('courses.id')
    .execute();
  return { ...teacher, history: history.map((course) => ({ ...course, status: courseStatus(course, today) })) };
};

/** Each qualification that some teacher holds, once however it was typed: the options of the filter. */
export const listQualifications = async (db) => {
  const teachers = await db.selectFrom('teachers').select('qualifications').orderBy('id').execute();
  const byKey = new Map(
    teachers.flatMap((teacher) => JSON.parse(teacher.qualifications).map((line) => [nameKeyOf(line), line])),
  );
  const items = [...byKey.keys()].sort().map((key) => byKey.get(key));
  return { items, total: items.length };
};
