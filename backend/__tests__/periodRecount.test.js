import fc from 'fast-check';
import { BREAKDOWNS } from '../../common/rules/periodReport.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';
import { plainRecount } from './support/plainRecount.js';

const api = backendPerFile();

// Dates crowd around the edges of quarters, and birthdays around the ages at which youth starts and ends.
const DATES = [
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
const STUDENTS = 6;

const oneOfTwo = fc.integer({ min: 0, max: 1 });
const gender = fc.constantFrom('female', 'male');
const kind = fc.constantFrom('training', 'awareness');
const perStudent = (value) => fc.array(value, { minLength: STUDENTS, maxLength: STUDENTS });
const sometimes = (value) => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, value);

const programmes = fc.record({
  terms: fc.record({
    completionPercent: fc.constantFrom(50, 75, 100),
    youthMinAge: fc.constant(15),
    youthMaxAge: fc.constantFrom(24, 35),
  }),
  students: perStudent(fc.record({ gender, birthDate: fc.constantFrom(...BIRTHS) })),
  courses: fc.array(
    fc.record({
      kind,
      place: oneOfTwo,
      specialty: oneOfTwo,
      dates: fc.subarray(DATES, { minLength: 1, maxLength: 4 }),
      endDate: sometimes(fc.constantFrom('2024-07-01', day(3))),
      sheets: fc.array(perStudent(fc.constantFrom('present', 'present', 'present', 'absent', 'excused', null)), {
        minLength: 4,
        maxLength: 4,
      }),
    }),
    { minLength: 2, maxLength: 5 },
  ),
  questions: fc.array(
    fc.record({
      dates: fc.subarray([...DATES, day(9)], { minLength: 1, maxLength: 2 }),
      gender: sometimes(gender),
      kind: sometimes(kind),
      place: sometimes(oneOfTwo),
      specialty: sometimes(oneOfTwo),
    }),
    { minLength: 6, maxLength: 6 },
  ),
});

const holdProgramme = async (programme, places, specialties) => {
  const students = await Promise.all(programme.students.map((fields) => api.make.student(fields)));
  const marks = [];
  for (const { dates, sheets, place, specialty, kind: courseKind, endDate = dates.at(-1) } of programme.courses) {
    const links = { villageId: places[place].village.id, specialtyId: specialties[specialty].id };
    const course = await api.make.course({ kind: courseKind, startDate: dates[0], endDate, students, ...links });
    for (const [session, date] of dates.entries()) {
      const sheet = students
        .map((student, row) => ({ student, course, date, status: sheets[session][row] }))
        .filter(({ status }) => status);
      if (sheet.length > 0)
        await api.make.session(
          course,
          date,
          sheet.map(({ student }) => student),
          sheet.map(({ status }) => status),
        );
      marks.push(...sheet);
    }
  }
  return { students, marks };
};

const byKey = (rows) =>
  Object.fromEntries(
    rows.filter((row) => row.people + row.completions > 0).map(({ key, ...figures }) => [key, figures]),
  );

it('equals a plain recount of random programmes, across the edges of periods', async () => {
  const places = [await api.make.place(), await api.make.place()];
  const specialties = [await api.make.specialty(), await api.make.specialty()];

  const property = fc.asyncProperty(programmes, async (programme) => {
    await api.admin.put('/settings', programme.terms).expect(200);
    const { students, marks } = await holdProgramme(programme, places, specialties);
    const reports = [];
    for (const { dates, place, specialty, ...filters } of programme.questions) {
      const query = {
        from: dates[0],
        to: dates.at(-1),
        regionId: places[place]?.state.id,
        specialtyId: specialties[specialty]?.id,
        ...filters,
      };
      reports.push([query, await bodyOf(api.viewer.get('/reports/period', query))]);
    }
    for (const { id } of students) await api.admin.delete(`/students/${id}`).expect(204);

    for (const [query, report] of reports) {
      const counted = {
        totals: report.totals,
        ...Object.fromEntries(BREAKDOWNS.map((name) => [name, byKey(report[name])])),
      };
      expect(counted).toEqual(plainRecount(marks, query, { ...programme.terms, today: day(0) }));
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 25, endOnFailure: true });
}, 180_000);
