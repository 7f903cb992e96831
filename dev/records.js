import { dateIn, daysAfter } from '../common/rules/dates.js';
import { LEVELS } from '../common/rules/reference.js';
import { bodyOf } from './apiClient.js';

/** The date that many days from today, in UTC, which is a new site's time zone. */
export const day = (offset = 0) => daysAfter(dateIn('UTC', Date.now()), offset);

/** Makes valid records through an administrator's `apiClient`, so that a test states only the fields it is about. */
export const recordMaker = (admin) => {
  const create = (path, record) => bodyOf(admin.post(path, record));
  let serial = 0;
  let basics;

  const make = {
    /** Gives `{ state, department, municipality, village }`. */
    async place(names = [`State ${++serial}`, 'Department', 'Municipality', 'Village']) {
      const place = {};
      for (const [depth, level] of LEVELS.entries()) {
        place[level] = await create('/regions', { name: names[depth], level, parentId: place[LEVELS[depth - 1]]?.id });
      }
      return place;
    },
    specialty: (name = `Specialty ${++serial}`) => create('/specialties', { name }),
    /** The `{ villageId, specialtyId }` that students and courses get by default. */
    basics() {
      basics ??= Promise.all([
        make.place(['Trarza', 'Tékane', 'Lexeiba', 'Breun']),
        make.specialty('Net mending'),
      ]).then(([{ village }, specialty]) => ({ villageId: village.id, specialtyId: specialty.id }));
      return basics;
    },
    studentFields: async (fields) => ({
      fullName: `Student ${++serial}`,
      gender: 'female',
      birthDate: '1994-03-25',
      ...(await make.basics()),
      ...fields,
    }),
    student: async (fields) => create('/students', await make.studentFields(fields)),
    students: (count, fields) => Promise.all(Array.from({ length: count }, () => make.student(fields))),
    teacher: (fields) =>
      create('/teachers', { name: `Teacher ${++serial}`, gender: 'male', role: 'teacher', ...fields }),
    courseFields: async (fields) => ({
      title: `Course ${++serial}`,
      kind: 'training',
      startDate: day(-5),
      endDate: day(5),
      capacity: 50,
      ...(await make.basics()),
      ...fields,
    }),
    /** An active course, with `students` enrolled. */
    async course({ students = [], ...fields } = {}) {
      const course = await create('/courses', await make.courseFields(fields));
      if (students.length > 0)
        await create(`/courses/${course.id}/enrollments`, { studentIds: students.map(({ id }) => id) });
      return course;
    },
    /** Gives each student the status at the same position. */
    session: (course, sessionDate, students, statuses) =>
      bodyOf(
        admin.put(`/courses/${course.id}/attendance`, {
          sessionDate,
          records: students.map(({ id }, index) => ({ studentId: id, status: statuses[index] })),
        }),
      ),
  };
  return make;
};
