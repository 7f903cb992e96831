import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { greyPng } from '../../dev/sampleFiles.js';
import { storeLogo } from '../services/certificates/logoStore.js';
import { runWrite } from '../services/writes/runWrite.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf, pdfPages, pdfText } from './support/files.js';

const backend = backendPerFile();

const request = (course, lang) => backend.viewer.get(`/courses/${course.id}/report.pdf`, { lang });
const textOf = async (course, lang) => pdfText(await bytesOf(request(course, lang)));
const setColumns = (table, match, values) => runWrite(backend.site, null, (tx) => tx.derive(table, match, values));

// Readers of PDFs differ on where they put spaces between cells.
const squeezed = (text) => text.replace(/\s/g, '');
const expectLines = (text, lines) => lines.forEach((line) => expect(squeezed(text)).toContain(squeezed(line)));

describe('a finished course', () => {
  let course;
  let students;

  beforeAll(async () => {
    const { make, admin } = backend;
    await admin.put('/settings', { organisationName: 'River Fisheries Programme' }).expect(200);
    const teacher = await make.teacher({ name: 'Aminata Ɓaari', gender: 'female' });
    students = [
      await make.student({ fullName: 'Aïssata Diallo' }),
      await make.student({ fullName: 'Mamadou Bâ', gender: 'male' }),
      await make.student({ fullName: 'مريم منت سالم' }),
    ];
    course = await make.course({ students, title: 'Tilapia ponds', endDate: day(-1), leadTeacherId: teacher.id });
    await make.session(course, day(-3), students.slice(0, 2), ['present', 'absent']);
    await make.session(course, day(-2), students, ['present', 'present', 'excused']);
    await admin.put(`/courses/${course.id}/evaluations/${teacher.id}`, { score: 4, comment: 'Very clear' }).expect(200);
  });

  test('its report has the organisation, facts, staff, totals by gender and each student’s marks and rate', async () => {
    const text = await textOf(course);
    expectLines(text, [
      'River Fisheries Programme',
      'Trarza · Tékane · Lexeiba · Breun',
      'Aminata Ɓaari Lead teacher 4 of 5 Very clear',
      'Women 2 2 0 1 100.0% 1',
      'Men 1 1 1 0 50.0% 0',
      'Total 3 3 1 1 75.0% 1',
      '1 Aïssata Diallo P P 100.0%',
      '2 Mamadou Bâ A P 50.0%',
      'Presences 1 2 75.0%',
    ]);
    expect(text).not.toMatch(/scores|head count/);
  });

  test('it is worded in French and in searchable Arabic', async () => {
    expectLines(await textOf(course, 'fr'), ['Rapport de formation', 'Formatrice principale', '75,0 %']);
    expectLines(await textOf(course, 'ar'), ['تقرير', 'مدربة', 'مريم', 'Aïssata Diallo']);
  });

  test('scores keep their decimals, and the means cover those who sat both tests', async () => {
    const score = (student, scoreBefore, scoreAfter) =>
      setColumns('enrollments', { courseId: course.id, studentId: student.id }, { scoreBefore, scoreAfter });
    await Promise.all([score(students[0], 0, 9.75), score(students[1], 12, 11.25), score(students[2], 20, null)]);
    expectLines(await textOf(course), ['Diallo 0 9.75 +9.75', 'Bâ 12 11.25 -0.75', 'Total 2 6 10.5 +4.5']);
  });
});

test.each([
  ['en', 1, ['1 Enrolled 1 Session 100.0%', '1 Completed']],
  ['en', 2, ['2 Enrolled 2 Sessions 100.0%', '2 Completed']],
  ['fr', 1, ['1 Inscrit 1 Séance 100,0 %', '1 Parcours achevé Participation']],
  ['fr', 2, ['2 Inscrits 2 Séances 100,0 %', '2 Parcours achevés']],
  ['ar', 1, ['حصة']],
  ['ar', 2, ['حصتان', 'أتما']],
])('in %s, the words under a figure of %i agree with it', async (lang, count, lines) => {
  const marks = ['Awa Sy', 'Binta Ba'].slice(0, count).map((name) => [name, 'p'.repeat(count)]);
  expectLines(await textOf(await endedCourse(backend.make, Object.fromEntries(marks)), lang), lines);
});

test('an awareness course with no students says so, and gives its head count', async () => {
  const course = await backend.make.course({ kind: 'awareness' });
  await setColumns('courses', { id: course.id }, { headCountFemale: 1200, headCountMale: 85 });
  expectLines(await textOf(course), ['No student is enrolled', 'No teacher', 'Women Men Total 1,200 85 1,285']);
});

test('with no sessions the students are listed, and what users typed is never read as markup', async () => {
  const typed = '#panic() *a* $x$ ] \\ <b> @c';
  const course = await backend.make.course({
    title: typed,
    students: [await backend.make.student({ fullName: typed })],
  });
  expectLines(await textOf(course), [`Course report ${typed}`, `1 ${typed} Female Breun`, 'No attendance']);
});

test('a comment longer than a page is printed whole', async () => {
  const teacher = await backend.make.teacher();
  const course = await backend.make.course({ leadTeacherId: teacher.id });
  const lines = Array.from({ length: 150 }, (_, index) => `point ${index};`);
  await backend.admin.put(`/courses/${course.id}/evaluations/${teacher.id}`, { score: 3, comment: lines.join('\n') });
  expectLines(await textOf(course), lines);
});

test('a long grid is split evenly, with its headings and number on every page', async () => {
  const students = await backend.make.students(50);
  const course = await backend.make.course({ students, startDate: day(-31) });
  for (let past = 1; past <= 31; past++) await backend.make.session(course, day(-past), [students[0]], ['present']);

  const [, ...pages] = await pdfPages(await bytesOf(request(course)));
  expect(pages.map((page) => page.match(/Sessions (\d+ to \d+) of 31/)[1])).toEqual([
    '1 to 16',
    '1 to 16',
    '17 to 31',
    '17 to 31',
  ]);
  pages.forEach((page, index) => expectLines(page, ['No. Full name', `${index + 2} / 5`]));
  expect(pages.join().match(/Student \d+/g)).toHaveLength(100);
});

test('a grid beyond the limit and an unknown course are refused', async () => {
  const course = await backend.make.course({ students: await backend.make.students(2) });
  await setColumns('courses', { id: course.id }, { sessionCount: 50_001 });
  expect((await request(course).expect(409)).body.code).toBe('report_too_large');
  await request({ id: 'unknown' }).expect(404);
});

test('the logo is printed once there is one', async () => {
  const course = await backend.make.course();
  const hasPicture = async () => /\/Subtype\s*\/Image/.test((await bytesOf(request(course))).toString('latin1'));
  expect(await hasPicture()).toBe(false);
  await runWrite(backend.site, null, (tx) => storeLogo(tx, { mimeType: 'image/png', bytes: greyPng(400, 40) }));
  expect(await hasPicture()).toBe(true);
});
