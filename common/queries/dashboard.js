import { attendanceRate } from '../rules/attendance.js';
import { forFigures } from '../scope/within.js';
import { whereAll } from './conditions.js';
import { courseConditions } from './courses.js';
import { countOf } from './rows.js';
import { studentConditions } from './students.js';
import { teacherConditions } from './teachers.js';

const sumOf = (groups, figure) => groups.reduce((sum, group) => sum + group[figure], 0);

/** Students narrow by every filter; courses by place and specialty; teachers by those and gender. */
export const getDashboard = async (db, { regionId, cooperativeId, specialtyId, gender }) => {
  const groups = await whereAll(
    forFigures(db).selectFrom('students'),
    await studentConditions(db, { regionId, cooperativeId, specialtyId, gender }),
  )
    .select(({ fn }) => [
      'specialtyId',
      'gender',
      fn.countAll().as('count'),
      fn.sum('presentCount').as('present'),
      fn.sum('absentCount').as('absent'),
    ])
    .groupBy(['specialtyId', 'gender'])
    .execute();
  const courses = await whereAll(db.selectFrom('courses'), await courseConditions(db, { regionId, specialtyId }))
    .select(({ fn }) => [fn.countAll().as('total'), fn.count('archivedAt').as('archived')])
    .executeTakeFirst();
  const teachers = await countOf(
    whereAll(db.selectFrom('teachers'), await teacherConditions(db, { regionId, specialtyId, gender })),
  );

  const studentsWith = (column, value) =>
    sumOf(
      groups.filter((group) => group[column] === value),
      'count',
    );
  return {
    students: sumOf(groups, 'count'),
    courses: { active: courses.total - courses.archived, archived: courses.archived },
    teachers,
    bySpecialty: [...new Set(groups.map((group) => group.specialtyId))]
      .sort()
      .map((id) => ({ specialtyId: id, count: studentsWith('specialtyId', id) }))
      .sort((first, second) => second.count - first.count),
    byGender: { male: studentsWith('gender', 'male'), female: studentsWith('gender', 'female') },
    attendanceRate: attendanceRate(sumOf(groups, 'present'), sumOf(groups, 'absent')),
  };
};
