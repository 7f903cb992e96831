const COURSE_OUTLINE = [
  'id',
  'title',
  'nameKey',
  'kind',
  'startDate',
  'endDate',
  'archivedAt',
  'sessionCount',
  'stamp',
  'plannedSessions',
  'completionPercent',
  'subjectIds',
];

const emptied = (value) => (/^\[/.test(value) ? '[]' : ({ string: '', number: 0 }[typeof value] ?? null));

/** Of the server's rows by table, those that this user's device should hold. It is worked out apart from the views. */
export const rowsHeldBy = ({ id: userId, regionIds }, all) => {
  if (regionIds.length === 0) return all;
  const isHere = (row) =>
    [row.stateId, row.departmentId, row.municipalityId, row.villageId].some((id) => regionIds.includes(id));
  const courseIds = all.courses.filter(isHere).map(({ id }) => id);
  const studiesHere = ({ id }) =>
    all.enrollments.some((row) => row.studentId === id && courseIds.includes(row.courseId));
  const students = all.students.filter((row) => isHere(row) || studiesHere(row) || row.registeredBy === userId);
  const hasStudent = ({ studentId }) => !studentId || students.some(({ id }) => id === studentId);
  const hasCourse = ({ courseId }) => !courseId || courseIds.includes(courseId);
  const enrollments = all.enrollments.filter(hasStudent);
  const outline = (course) =>
    Object.fromEntries(
      Object.entries(course).map(([name, value]) => [name, COURSE_OUTLINE.includes(name) ? value : emptied(value)]),
    );

  return {
    ...Object.fromEntries(
      Object.entries(all).map(([table, rows]) => [table, rows.filter(hasStudent).filter(hasCourse)]),
    ),
    students,
    followUps: all.followUps.filter(hasStudent),
    handovers: all.handovers.filter(hasStudent),
    enrollments: enrollments.map((row) => (hasCourse(row) ? row : { ...row, scoreBefore: null, scoreAfter: null })),
    courses: all.courses
      .filter((course) => isHere(course) || enrollments.some(({ courseId }) => courseId === course.id))
      .map((course) => (isHere(course) ? course : outline(course))),
  };
};
