/** Makes a course at which all of `students` are present on each of `dates`. */
export const holdCourse = async ({ make }, dates, students, fields) => {
  const course = await make.course({ startDate: dates[0], endDate: dates.at(-1), students, ...fields });
  for (const date of dates) await make.session(course, date, students, Array(students.length).fill('present'));
  return course;
};
