import fc from 'fast-check';
import { recountMarks } from '../../../common/writes/counters.js';
import { createWriter } from '../../../common/writes/writer.js';
import { bodyOf } from '../../../dev/apiClient.js';
import { day } from '../../../dev/records.js';

// Dates crowd around the edges of quarters, and birthdays around the ages at which youth starts and ends.
export const DATES = [
  '2023-12-31',
  '2024-01-01',
  '2024-02-29',
  '2024-03-30',
  '2024-03-31',
  '2024-04-01',
  '2024-04-02',
  '2024-06-30',
  '2024-07-01',
];
const BIRTHS = ['2009-03-31', '2009-04-01', '1988-03-31', '1988-04-01', '1988-01-01', '2000-05-05', '1960-01-01'];
const [STUDENTS, SESSIONS] = [6, 4];

export const oneOfTwo = fc.integer({ min: 0, max: 1 });
export const several = (count, value) => fc.array(value, { minLength: count, maxLength: count });
const sometimes = (value) => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, value);
const gender = fc.constantFrom('female', 'male');
const score = fc.constantFrom(null, 0, 40, 40.5, 90);

const visit = fc.record({
  date: fc.constantFrom(...DATES),
  outcome: fc.constantFrom(...Array(12).fill('interviewed'), 'notFound', 'notFound', 'moved', 'refused', 'died'),
  applying: fc.constantFrom(true, true, false, null),
  subjects: fc.subarray([0, 1]),
});
const handover = fc.record({ date: fc.constantFrom(...DATES), item: oneOfTwo, quantity: fc.constantFrom(1, 500) });
const fewOf = (value) => fc.constantFrom(0, 0, 1, 2).chain((count) => several(count, value));

export const periods = fc
  .subarray([...DATES, day(9)], { minLength: 1, maxLength: 2 })
  .map((dates) => ({ from: dates[0], to: dates.at(-1) }));

/** A place, a specialty or a project is given by its position in the site's `lists`. */
export const reportFilters = fc.record({
  gender: sometimes(gender),
  kind: sometimes(fc.constantFrom('training', 'awareness', 'training,rehabilitation')),
  placeBy: sometimes(fc.constant('home')),
  place: sometimes(oneOfTwo),
  specialty: sometimes(oneOfTwo),
  project: sometimes(oneOfTwo),
});

/** Gives a site the `lists` that programmes choose from, with these two `projects`. */
export const makeLists = async (api, projects) => {
  const lists = {
    places: [await api.make.place(), await api.make.place()],
    specialties: [await api.make.specialty(), await api.make.specialty()],
    projects: await Promise.all(projects.map((project) => bodyOf(api.admin.post('/projects', project)))),
  };
  const add = (path, fields) => ['One', 'Two'].map((name) => bodyOf(api.admin.post(path, { name, ...fields })));
  lists.items = await Promise.all(add('/items'));
  lists.subjects = await Promise.all(lists.specialties.flatMap(({ id }) => add('/subjects', { specialtyId: id })));
  return lists;
};

export const withIds = ({ place, specialty, project, ...filters }, lists) => ({
  ...filters,
  regionId: lists.places[place]?.state.id,
  specialtyId: lists.specialties[specialty]?.id,
  projectId: lists.projects[project]?.id,
});

export const programmes = fc.record({
  terms: fc.record({
    completionPercent: fc.constantFrom(50, 75, 100),
    followUpEnabled: fc.constantFrom(true, true, false),
    followUpDays: fc.constantFrom(1, 2, 91),
    youthMinAge: fc.constant(15),
    youthMaxAge: fc.constantFrom(24, 35),
  }),
  students: several(STUDENTS, fc.record({ gender, birthDate: fc.constantFrom(...BIRTHS), place: oneOfTwo })),
  courses: fc.array(
    fc.record({
      kind: fc.constantFrom('training', 'awareness', 'rehabilitation'),
      place: oneOfTwo,
      specialty: oneOfTwo,
      project: fc.constantFrom(0, 0, 1, 1, undefined),
      dates: fc.subarray(DATES, { minLength: 1, maxLength: SESSIONS }),
      endDate: sometimes(fc.constantFrom('2024-07-01', day(3))),
      crowd: fc.constantFrom([0, 0], [30, 0], [12, 8]),
      isImported: sometimes(fc.constant(true)),
      roll: several(
        STUDENTS,
        fc.record({
          statuses: several(SESSIONS, fc.constantFrom('present', 'present', 'present', 'absent', 'excused', null)),
          scores: several(2, score),
          visits: fewOf(visit),
          handovers: fewOf(handover),
        }),
      ),
    }),
    { minLength: 2, maxLength: 5 },
  ),
});

/** Turns a course into one that came in as a summary. `days` gives each enrolled student's, by id. */
export const storeSummary = async ({ db }, courseId, importedSessions, days) => {
  const tx = createWriter(db, { stamp: 1 });
  await tx.derive('courses', { id: courseId }, { importedSessions });
  for (const [studentId, importedDays] of Object.entries(days))
    await tx.derive('enrollments', { courseId, studentId }, { importedDays });
  await recountMarks(tx, courseId, Object.keys(days));
};

const takeRolls = async (api, course, dates, enrollments) => {
  for (const date of dates) {
    const markOf = ({ marks }) => marks.find((mark) => mark.date === date)?.status;
    const marked = enrollments.filter(markOf);
    const students = marked.map(({ student }) => student);
    if (marked.length > 0) await api.make.session(course, date, students, marked.map(markOf));
  }
};

const enterOutcomes = async (api, roll, enrollments, lists) => {
  const writes = enrollments.flatMap((row, index) => {
    const { student, course } = row;
    const write = (path, body) => ({
      key: crypto.randomUUID(),
      method: 'post',
      path,
      body: { ...body, studentId: student.id, courseId: course.id },
    });
    row.handovers = roll[index].handovers.map((one) => ({ ...one, itemId: lists.items[one.item].id }));
    row.visits = roll[index].visits
      .filter(({ date }) => date >= course.startDate)
      .map((one) => ({ ...one, subjectIds: one.subjects.map((nth) => course.subjectIds[nth]) }));
    return [
      ...row.handovers.map((one) => write('/handovers', { ...one, handedOn: one.date })),
      ...row.visits.map((one) => write('/follow-ups', { ...one, visitDate: one.date })),
    ];
  });
  await bodyOf(api.admin.post('/writes', { writes }));
};

const enterCourse = async (api, students, { kind, dates, roll, crowd, isImported, ...planned }, lists) => {
  const { specialtyId, projectId } = withIds(planned, lists);
  const subjectIds = lists.subjects.filter((subject) => subject.specialtyId === specialtyId).map(({ id }) => id);
  const links = { specialtyId, subjectIds, projectId, villageId: lists.places[planned.place].village.id };
  const endDate = planned.endDate ?? dates.at(-1);
  const course = await api.make.course({ kind, startDate: dates[0], endDate, students, ...links });
  const enrollments = roll.map(({ statuses, scores }, row) => {
    const marks = dates.map((date, session) => ({ date, status: statuses[session] })).filter(({ status }) => status);
    const importedDays = marks.filter(({ status }) => status === 'present').length;
    return { student: students[row], course, scores, ...(isImported ? { marks: [], importedDays } : { marks }) };
  });

  if (kind === 'awareness') {
    Object.assign(course, { headCountFemale: crowd[0], headCountMale: crowd[1] });
    await bodyOf(api.admin.put(`/courses/${course.id}/head-count`, course));
  }
  const records = enrollments.map(({ student, scores }) => ({
    studentId: student.id,
    scoreBefore: scores[0],
    scoreAfter: scores[1],
  }));
  await bodyOf(api.admin.put(`/courses/${course.id}/scores`, { records }));
  await takeRolls(api, course, dates, enrollments);
  if (isImported) {
    course.importedSessions = dates.length;
    const days = Object.fromEntries(enrollments.map(({ student, importedDays }) => [student.id, importedDays]));
    await storeSummary(api.site, course.id, dates.length, days);
  }
  await enterOutcomes(api, roll, enrollments, lists);
  return { course, enrollments };
};

/** Enters one of `programmes` in a site, and gives it as `plainRecount` takes it, with a way to `clear` it away. */
export const holdProgramme = async (api, programme, lists) => {
  await bodyOf(api.admin.put('/settings', programme.terms));
  const students = await Promise.all(
    programme.students.map(({ place, ...fields }) =>
      api.make.student({ ...fields, villageId: lists.places[place].village.id }),
    ),
  );
  const held = [];
  for (const course of programme.courses) held.push(await enterCourse(api, students, course, lists));
  return {
    courses: held.map(({ course }) => course),
    enrollments: held.flatMap(({ enrollments }) => enrollments),
    async clear() {
      for (const table of ['followUps', 'handovers']) await api.site.db.deleteFrom(table).execute();
      await Promise.all(held.map(({ course }) => api.admin.delete(`/courses/${course.id}`).expect(204)));
    },
  };
};
