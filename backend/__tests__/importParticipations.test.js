import { read, utils } from '@e965/xlsx';
import { COURSE_FIELDS, RESULT_FIELDS, STUDENT_SHEET_FIELDS } from '../../common/rules/imports.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';
import { addLists, causesOf, clerkCalls, fileOf, idOf, noticesOf, sendFile } from './support/importFiles.js';
import { clientWith } from './support/twoStates.js';

const backend = backendPerTest();
beforeEach(() => addLists(backend));
const { run: importStudents, students, names } = clerkCalls(backend);

const HEADINGS =
  'Nom;Sexe;Né le;Âge;NNI;Village;Spécialité;Formation;Du;Au;Séances;Présences;Lieu;Type;Projet;Pré-test;Post-test';
const SOUND_ROW = {
  ...{ name: 'Awa Sy', gender: 'F', born: '25/03/1994', age: '', id: '', village: 'Thidé', specialty: 'Pisciculture' },
  ...{ title: 'Fumage', from: '27/03/2023', to: '04/04/2023', sessions: '5', days: '5' },
  ...{ place: '', kind: '', project: '', before: '', after: '' },
};
const NETS = { title: 'Filets', from: '14/10/2024', to: '16/10/2024', sessions: '3', days: '3' };
const listOf = (...rows) => [HEADINGS, ...rows.map((cells) => Object.values({ ...SOUND_ROW, ...cells }).join(';'))];

const run = (file, options, user = backend.clerk) => bodyOf(sendFile(user, 'participations', file, options));
const preview = (file, options) => bodyOf(sendFile(backend.clerk, 'participations', file, options, { preview: true }));
const get = (...request) => bodyOf(backend.clerk.get(...request));
const courses = async () => (await get('/courses', { sort: 'startDate' })).items;
const totals = async (from, to) => (await get('/reports/period', { from, to })).totals;

test('past participations count once each, on their course’s end date, with no daily marks', async () => {
  await importStudents(fileOf({ name: 'Demba Sow', gender: 'M', id: '77' }));
  const project = await bodyOf(backend.admin.post('/projects', { name: 'PRAPS', startDate: '2023-01-01' }));
  const file = listOf(
    { before: '8/20', after: '15/20', project: 'praps' },
    { name: 'SOW Demba', gender: 'H', id: '77', days: '2 jours' },
    { name: 'Hawa Kane', village: 'Garak', title: '', from: '', to: '', sessions: '', days: '0/5' },
    { ...NETS, id: '88', place: 'Médina, Bababé', kind: 'Sensibilisation' },
  );
  expect(await run(file)).toMatchObject({ created: 4, failed: 0, newStudents: 2, newCourses: 2 });

  expect(await students()).toMatchObject([
    { fullName: 'Awa Sy', nationalId: '88', presentCount: 8 },
    { fullName: 'Demba Sow', presentCount: 2, absentCount: 3 },
    { fullName: 'Hawa Kane', presentCount: 0 },
  ]);
  const [smoking, nets] = await courses();
  const villageId = await idOf(backend, 'regions', 'Thidé');
  expect(smoking).toMatchObject({
    kind: 'training',
    villageId,
    projectId: project.id,
    importedSessions: 5,
    sessionCount: 5,
  });
  expect(nets).toMatchObject({ kind: 'awareness', municipalityId: expect.any(String), enrolledCount: 1 });
  expect(await get('/courses', { imported: true, heldOn: '2024-10-16' })).toMatchObject({ items: [{ id: nets.id }] });
  expect(await get('/courses', { imported: false })).toMatchObject({ total: 0 });
  expect(nets.municipalityId).not.toBe(smoking.municipalityId);
  expect((await get(`/courses/${smoking.id}/sessions`)).items).toEqual([]);
  expect((await get(`/courses/${smoking.id}/enrollments`)).items[0]).toMatchObject({ scoreBefore: 40, scoreAfter: 75 });
  expect(await totals('2023-01-01', '2023-03-31')).toMatchObject({ people: 0, personDays: 0 });
  expect(await totals('2023-04-01', '2024-12-31')).toMatchObject({
    people: 2,
    trained: 1,
    personDays: 10,
    improved: 1,
  });

  expect(await run(file)).toMatchObject({ created: 0, existing: 4, newStudents: 0, newCourses: 0 });
});

test('an age is that of the course’s day, so one person is known across years and files', async () => {
  await run(listOf({ born: '', age: '30' }, { ...NETS, born: '', age: '31' }));
  expect(await run(listOf({ ...NETS, title: 'Glace', born: '', age: '31' }))).toMatchObject({
    created: 1,
    newStudents: 0,
  });
  expect(await students()).toMatchObject([{ birthDate: '1992-07-01', birthYearOnly: true, presentCount: 11 }]);
});

test('the clerk says whether a respelt name, or a row that comes twice, is the same person', async () => {
  const file = listOf({ name: 'Moctar Ba' }, { ...NETS, name: 'Mokhtar Ba' }, { name: 'Moctar Ba' });
  expect((await preview(file)).rows).toMatchObject([
    { row: 2, reason: 'new' },
    { row: 3, reason: 'likely', match: { row: 2 } },
    { row: 4, outcome: 'leftOut', reason: 'repeat' },
  ]);
  await run(file, {
    choices: [
      { row: 3, action: 'same' },
      { row: 4, action: 'add' },
    ],
  });
  expect((await students()).map(({ presentCount }) => presentCount).sort()).toEqual([5, 8]);
});

test('a row that cannot be a past participation names its cause, and registers nobody', async () => {
  const held = await backend.make.course({ title: 'Tenue', startDate: '2023-03-27', endDate: '2023-04-04' });
  await importStudents(fileOf({ name: 'Demba Sow', gender: 'M', id: '77' }));
  const faults = [
    [{ days: '6' }, 'days_range'],
    [{ sessions: '10' }, 'sessions_range'],
    [{ sessions: '6' }, 'course_varies'],
    [{ to: '01/03/2023' }, 'end_before_start'],
    [{ to: day() }, 'course_not_past'],
    [{ from: 'mars 2023' }, 'day_unreadable'],
    [{ kind: 'Stage' }, 'kind_unknown'],
    [{ project: 'FAO' }, 'project_unknown'],
    [{ place: 'Médina' }, 'village_ambiguous'],
    [{ before: '12/20', after: '14' }, 'test_score_range'],
    [{ title: held.title }, 'course_not_summary'],
    [{ name: 'Awa Sy', days: '4' }, 'participation_repeated'],
    [{ name: 'Coumba Fall', id: '77' }, 'id_held'],
    [{ name: 'Coumba Fall', id: '77', ...NETS }, 'person_failed'],
    [{ name: 'Oumar Dia', gender: 'M', id: '11' }, 'id_repeated'],
  ];
  const answer = await run(listOf({ id: '11' }, ...faults.map(([cells]) => ({ name: 'Hawa Kane', ...cells }))));
  expect(causesOf(answer)).toEqual(faults.map(([, code], index) => [index + 3, code]));
  expect(JSON.stringify(answer)).not.toMatch(/\[missing|Awa Sy|Demba/);
  expect(await names()).toEqual(['Awa Sy', 'Demba Sow']);
});

test('failed rows join their course later, and what is recorded already stays as it is', async () => {
  const file = listOf({}, { name: 'Hawa Kane', village: 'Garrak', days: '3' });
  await run(file);
  const failed = (await sendFile(backend.clerk, 'participations/failed-rows.xlsx', file).responseType('blob')).body;
  const matches = [{ field: 'village', value: 'Garrak', to: await idOf(backend, 'regions', 'Garak') }];
  expect(await run(failed, { matches })).toMatchObject({ created: 1, newCourses: 0 });
  expect(await courses()).toMatchObject([{ enrolledCount: 2, capacity: 2 }]);

  const again = await run(listOf({ sessions: '6', days: '1' }, { name: 'Coumba Fall', sessions: '6' }));
  expect(noticesOf(again)).toMatchObject({ result_kept: [2] });
  expect(causesOf(again)).toEqual([[3, 'sessions_differ']]);

  await bodyOf(backend.admin.post('/projects', { name: 'PRAPS', startDate: '2023-01-01' }));
  expect(noticesOf(await preview(listOf({ kind: 'Formation' })))).not.toHaveProperty('course_kept');
  for (const cells of [{ project: 'PRAPS' }, { kind: 'Sensibilisation' }, { sessions: '6' }])
    expect(noticesOf(await preview(listOf(cells)))).toMatchObject({ course_kept: [2] });
});

test('an imported course takes no marks or enrollments, and its days follow its end date', async () => {
  const { clerk, make } = backend;
  await run(listOf({}));
  const [[course], [{ id: studentId }]] = [await courses(), await students()];
  const codeOf = async (request) => (await request).body.code;
  const roll = { sessionDate: '2023-03-28', records: [{ studentId, status: 'present' }] };
  expect(await codeOf(clerk.put(`/courses/${course.id}/attendance`, roll))).toBe('course_imported');
  const studentIds = [(await make.student()).id];
  expect(await codeOf(clerk.post(`/courses/${course.id}/enrollments`, { studentIds }))).toBe('course_imported');
  await clerk.put(`/courses/${course.id}`, { ...course, endDate: day(3) }).expect(400);

  await bodyOf(clerk.put(`/courses/${course.id}`, { ...course, endDate: '2023-03-31' }));
  expect(await totals('2023-01-01', '2023-03-31')).toMatchObject({ people: 1, personDays: 5 });
});

test('undo takes back the participations, and the people, courses and list items that nothing else needs', async () => {
  const { admin, clerk } = backend;
  const matches = [{ field: 'village', value: 'Ganki, Boghé', create: true }];
  const rows = [
    {},
    { name: 'Hawa Kane' },
    { name: 'Coumba Fall' },
    { ...NETS, place: 'Ganki, Boghé' },
    { ...NETS, name: 'Oumar Dia' },
  ];
  const { id } = await run(listOf(...rows), { matches }, admin);
  const [[smoking], [awa]] = [await courses(), await students()];
  await bodyOf(clerk.put(`/courses/${smoking.id}/scores`, { records: [{ studentId: awa.id, scoreAfter: 50 }] }));
  const later = await run(listOf({ name: 'Hawa Kane' }, { ...NETS, title: 'Glace', name: 'Coumba Fall' }));

  for (const year of [2022, 2024])
    await bodyOf(admin.post('/reports/kept', { from: `${year}-01-01`, to: `${year}-12-31` }));

  const { plan, counts, kept, keptReports } = await bodyOf(admin.get(`/imports/${id}/undo`));
  expect(keptReports).toBe(1);
  expect(counts).toEqual({ enrollments: 3, students: 1, courses: 1, regions: 1 });
  expect(kept.map(({ name, what, reason }) => `${name} ${what} ${reason}`).sort()).toEqual([
    'Awa Sy enrollment changed',
    'Awa Sy record changed',
    'Coumba Fall record used',
    'Fumage record used',
    'Hawa Kane enrollment listed',
    'Hawa Kane record listed',
  ]);
  expect(await bodyOf(admin.delete(`/imports/${id}`).query({ plan }))).toMatchObject({ removed: 3, counts });
  expect((await students()).map(({ presentCount }) => presentCount)).toEqual([5, 3, 5]);

  for (const undone of [later.id, id]) await bodyOf(admin.delete(`/imports/${undone}`));
  expect(await names()).toEqual(['Awa Sy']);
  expect(await courses()).toMatchObject([{ title: 'Fumage', enrolledCount: 1 }]);
});

test('a clerk who is limited to places imports only the courses held there', async () => {
  const [garak] = (await get('/regions', { search: 'Garak' })).items;
  const local = await clientWith(backend, { regionIds: [garak.parentId] });
  const answer = await run(listOf({ place: 'Garak' }, { ...NETS, name: 'Hawa Kane' }), {}, local);
  expect(causesOf(answer)).toEqual([[3, 'outside_places']]);
  expect(await students()).toMatchObject([{ fullName: 'Awa Sy', presentCount: 5 }]);
  expect(await bodyOf(local.delete(`/imports/${answer.id}`))).toMatchObject({ removed: 1, kept: [] });
});

test('days alone are the course’s, and a heading may give the scale of its scores', async () => {
  const { rows } = await preview([
    'Nom;Sexe;Âge;Localité;Spécialité;Thème;Date début;Date fin;Nbre jours;Nbre jours présents;Note pré-test (/20)',
    'Awa Sy;F;30;Thidé;Pisciculture;Fumage;1er mars 2023;03/03/23;3.0;2,00;8',
  ]);
  const participation = {
    startDate: '2023-03-01',
    endDate: '2023-03-03',
    sessions: 3,
    daysPresent: 2,
    scoreBefore: 40,
  };
  expect(rows).toMatchObject([{ participation }]);
});

test('scores are read under "Test avant" and "Test après"', async () => {
  const { layout } = await preview(['Nom;Sexe;Formation;Test avant;Test après', 'Awa Sy;F;Fumage;40;60']);
  expect(layout.columns.slice(-2).map(({ field }) => field)).toEqual(['scoreBefore', 'scoreAfter']);
});

test.each(['ar', 'fr', 'en'])('every column of the template in %s is known by its heading', async (lang) => {
  const { body } = await backend.clerk.get('/imports/participations/template.xlsx', { lang }).responseType('blob');
  const [headings] = utils.sheet_to_json(Object.values(read(body).Sheets)[0], { header: 1 });
  const { layout } = await preview([headings.join(';'), headings.map(() => 'x').join(';')]);
  expect(layout.columns.map(({ field }) => field)).toEqual([
    ...STUDENT_SHEET_FIELDS,
    ...COURSE_FIELDS,
    ...RESULT_FIELDS,
  ]);
});
