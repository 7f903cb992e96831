import { day } from './records.js';

const STATUSES = { p: 'present', a: 'absent', e: 'excused' };

/**
 * A course that ended yesterday. `marks` gives each student's sessions as letters: `{ 'Awa Sy': 'ppea' }`.
 * Gives the course with its `students`, in the order given.
 */
export const endedCourse = async (make, marks, fields) => {
  const students = [];
  for (const fullName of Object.keys(marks)) students.push(await make.student({ fullName }));
  const course = await make.course({ startDate: day(-20), endDate: day(-1), students, ...fields });
  const rows = Object.values(marks);
  for (let session = 0; session < rows[0].length; session++) {
    const statuses = rows.map((letters) => STATUSES[letters[session]]);
    await make.session(course, day(session - 20), students, statuses);
  }
  return { ...course, students };
};
