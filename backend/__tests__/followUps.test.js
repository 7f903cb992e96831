import { countOverdueVisits } from '../../common/queries/dueVisits.js';
import { bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, sheetsOf } from './support/files.js';
import { tableText } from './support/tableText.js';
import { makeTwoStates } from './support/twoStates.js';

const api = backendPerTest();
let course, awa, binta, coumba, subjects;

const visit = (student, fields) =>
  api.clerk.post('/follow-ups', {
    ...{ studentId: student.id, courseId: course.id, visitDate: day(0), outcome: 'interviewed' },
    ...fields,
  });
const setUp = (settings) => bodyOf(api.admin.put('/settings', settings));
const dueNames = async (caller = api.clerk) =>
  (await bodyOf(caller.get('/due-visits'))).items.map((due) => due.fullName);
const overdue = () => countOverdueVisits(api.site.db, new Date().toISOString());
const completeAnother = async (students, fields) => {
  const other = await api.make.course({ students, startDate: day(-30), endDate: day(-30), ...fields });
  await api.make.session(other, day(-30), students, Array(students.length).fill('present'));
  return other;
};

beforeEach(async () => {
  const { specialtyId } = await api.make.basics();
  subjects = [];
  for (const name of ['Knots', 'Floats'])
    subjects.push((await bodyOf(api.admin.post('/subjects', { name, specialtyId }))).id);
  const marks = { Awa: 'pppp', Binta: 'pppa', Coumba: 'pppp', Demba: 'ppee' };
  course = await endedCourse(api.make, marks, { endDate: day(-10), subjectIds: [subjects[0]] });
  [awa, binta, coumba] = course.students;
});

it('makes those who completed a training due on the day, and overdue the day after, once it is turned on', async () => {
  await completeAnother(course.students, { kind: 'awareness' });
  expect(await setUp({ followUpDays: 10 })).toMatchObject({ followUpEnabled: false });
  expect(await dueNames()).toEqual([]);
  await setUp({ followUpEnabled: true, followUpDays: 11 });
  expect(await dueNames()).toEqual([]);
  await setUp({ followUpDays: 10 });
  expect([await dueNames(), await overdue()]).toEqual([['Awa', 'Binta', 'Coumba'], 0]);
  await setUp({ followUpDays: 9 });
  expect(await overdue()).toBe(3);
  expect((await bodyOf(api.clerk.get('/due-visits/villages'))).items).toEqual([
    { villageId: awa.villageId, people: 3, dueOn: day(-1) },
  ]);

  const { updatedAt } = await bodyOf(api.admin.get(`/courses/${course.id}`));
  await bodyOf(api.admin.put(`/courses/${course.id}`, { updatedAt, plannedSessions: 5 }));
  expect(await dueNames()).toEqual(['Awa', 'Coumba']);
});

it('keeps on the list whoever was not found, and takes the dead off it for every course', async () => {
  await setUp({ followUpEnabled: true, followUpDays: 5 });
  const other = await completeAnother([awa, coumba]);
  await bodyOf(api.admin.post(`/courses/${course.id}/archive`));
  await visit(awa).expect(201);
  await visit(binta, { outcome: 'notFound' }).expect(201);
  await visit(coumba, { outcome: 'died' }).expect(201);
  expect((await bodyOf(api.clerk.get('/due-visits'))).items).toMatchObject([
    { fullName: 'Awa', courseId: other.id, triedOn: null },
    { fullName: 'Binta', courseId: course.id, triedOn: day(0) },
  ]);
  expect(await overdue()).toBe(1);
});

it('refuses a visit that cannot have happened, and keeps an answer only from an interview', async () => {
  const codeOf = async (...asked) => (await visit(...asked)).body.code;
  expect(await codeOf(awa, { visitDate: day(1) })).toBe('date_in_future');
  expect(await codeOf(awa, { visitDate: day(-21) })).toBe('visit_before_course');
  expect(await codeOf(awa, { applying: true, subjectIds: subjects })).toBe('subject_not_taught');
  expect(await codeOf(await api.make.student())).toBe('not_enrolled');

  const { id, updatedAt } = await bodyOf(visit(awa, { applying: true, subjectIds: [subjects[0]], note: 'Sells' }));
  const edit = () => api.clerk.put(`/follow-ups/${id}`, { updatedAt, outcome: 'moved', studentId: binta.id });
  expect(await bodyOf(edit())).toMatchObject({ studentId: awa.id, applying: null, subjectIds: [], note: 'Sells' });
  expect((await edit()).body.code).toBe('updated_elsewhere');
});

it('keeps a visit with its student: not deleted with a course, moved by a merge, and erased with them', async () => {
  const { id } = await bodyOf(visit(binta, { note: 'Her husband is ill' }).set('Idempotency-Key', 'visit'));
  for (const path of [`/courses/${course.id}`, `/courses/${course.id}/enrollments/${binta.id}`])
    expect((await api.admin.delete(path)).body.code).toBe('has_outcomes');

  const pair = `/duplicates/${awa.id}/${binta.id}`;
  const { version, clashes } = await bodyOf(api.admin.get(pair));
  const choices = Object.fromEntries(clashes.map(({ key }) => [key, 'kept']));
  await bodyOf(api.admin.post(`${pair}/merge`, { version, choices }));
  expect((await bodyOf(api.clerk.get('/follow-ups', { studentId: awa.id }))).items).toMatchObject([{ id }]);

  const filed = () => tableText(api, ['followUps', 'history', 'storedAnswers']);
  expect(await filed()).toContain('husband');
  await api.clerk.delete(`/students/${awa.id}`).expect(204);
  expect(await filed()).not.toContain('husband');
});

it('lets a limited clerk visit outsiders for the courses of their places only, but know of a death recorded elsewhere', async () => {
  await setUp({ followUpEnabled: true, followUpDays: 5 });
  const { here, local } = await makeTwoStates(api);
  await completeAnother([awa, binta], here.at);
  const death = await bodyOf(visit(awa, { outcome: 'died' }));
  await visit(coumba).expect(201);

  expect(await dueNames(local)).toEqual(['Binta']);
  expect((await bodyOf(local.get('/follow-ups'))).items).toEqual([death]);
  expect((await local.delete(`/follow-ups/${death.id}`)).body.code).toBe('reaches_outside');
  expect((await local.post('/follow-ups', { ...death, id: undefined })).body.code).toBe('missing_courses');
});

it('reports those applying beside those due, explains a later change, and gives the visits as data', async () => {
  await setUp({ followUpEnabled: true, followUpDays: 5 });
  const today = { from: day(0), to: day(0) };
  await visit(awa, { applying: true, subjectIds: [subjects[0]], note: 'Sells nets' }).expect(201);
  const kept = await bodyOf(api.admin.post('/reports/kept', today));
  await visit(coumba, { outcome: 'died' }).expect(201);

  const counts = { due: 2, followedUp: 1, applying: 1 };
  expect(await bodyOf(api.viewer.get('/reports/period', today))).toMatchObject({
    totals: counts,
    bySubject: [{ key: subjects[0], ...counts }],
  });
  const group = { ...today, figure: 'applying', breakdown: 'bySubject', key: subjects[0] };
  expect((await bodyOf(api.viewer.get('/reports/period/names', group))).items).toMatchObject([{ fullName: 'Awa' }]);
  expect((await bodyOf(api.admin.get(`/reports/kept/${kept.id}/differences`))).items).toEqual([
    { figure: 'due', kept: 3, now: 2 },
  ]);

  const sheets = (caller, path) => bytesOf(caller.get(path, today)).then(sheetsOf);
  expect((await sheets(api.viewer, '/reports/period.xlsx'))['By subject'][1]).toEqual(['Knots', 2, 1, 1]);
  const visitsFor = async (caller) => (await sheets(caller, '/exports/register.xlsx')).Visits.join('\n');
  expect(await visitsFor(api.clerk)).toMatch(/Awa.*Interviewed,1,Knots,Sells nets/);
  expect(await visitsFor(api.viewer)).not.toContain('Sells');
});
