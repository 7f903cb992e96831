import { jest } from '@jest/globals';
import winston from 'winston';
import { countRows, findRows } from '../../common/queries/rows.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_USERS } from '../../dev/logins.js';
import * as commitGroups from '../services/writes/commitGroups.js';
import { eventually } from './support/eventually.js';
import { addLists, causesOf, clerkCalls, fileOf, HEADINGS, idOf, line, sendFile } from './support/importFiles.js';

// Here a part is two steps, and a test says what happens before the nth of them.
let [partsBegun, events] = [0, {}];
const beforePart = (given) => ([partsBegun, events] = [0, given]);

jest.resetModules();
jest.unstable_mockModule('../services/imports/parts/sizes.js', () => ({ STEPS_PER_BATCH: 2, PART_MS: 0 }));
jest.unstable_mockModule('../services/writes/commitGroups.js', () => ({
  ...commitGroups,
  async inTurn(site, request, run) {
    if (request.isLong) await events[++partsBegun]?.();
    return commitGroups.inTurn(site, request, run);
  },
}));
const { addTestUser } = await import('../../dev/standIn.js');
const { backendOnDisk, backUp, restore, serverProcess } = await import('./support/operator.js');

const backend = {};
beforeEach(async () => {
  beforePart({});
  await addLists(Object.assign(backend, await backendOnDisk({ log: winston.createLogger({ silent: true }) })));
});

const { send, run, students, names } = clerkCalls(backend);

const NAMES = ['Awa Sy', 'Binta Wade', 'Coumba Tall', 'Demba Sow', 'Fatou Ba', 'Hawa Kane'];
const listOf = (cellsOf = () => ({})) =>
  fileOf(...NAMES.map((name, index) => ({ name, id: `7700${index}`, ...cellsOf(name) })));
const LIST = listOf();
const PAST_COURSES = [
  `${HEADINGS};Formation;Du;Au;Séances;Présences`,
  ...['Fumage', 'Salage'].flatMap((title) =>
    NAMES.map((name) => `${line({ name })};${title};13/03/2023;17/03/2023;5;4`),
  ),
];

const count = (table, match = {}) => countRows(backend.site.reader, table, match);
const named = async (search) => (await students({ search }))[0];
const edit = async (name, values) => {
  const student = await named(name);
  await bodyOf(backend.clerk.put(`/students/${student.id}`, { ...student, ...values }));
};
const pastImports = async () => (await bodyOf(backend.clerk.get('/imports/students'))).items;
const undo = (id, user = backend.clerk) => bodyOf(user.delete(`/imports/${id}`));
const breakDown = () => Promise.reject(new Error('The connection was lost.'));
const clerkOf = async (village) => {
  const regionIds = [await idOf(backend, 'regions', village)];
  const { token } = await addTestUser(backend.site, { ...TEST_USERS.clerk, email: 'limited@example.org', regionIds });
  return apiClient(backend.url, token);
};

describe('an import in parts', () => {
  test('lets others save in between, and is one import in the list, the history and its undo', async () => {
    const seen = [];
    const save = async () => {
      await bodyOf(backend.admin.post('/specialties', { name: `Field ${partsBegun}` }));
      seen.push([await count('students'), await pastImports()]);
    };
    beforePart({ 2: save, 3: save });
    const { id, created } = await run(LIST);
    expect([created, await names(), seen]).toEqual([6, NAMES, [2, 4].map((saved) => [saved, []])]);
    expect(await pastImports()).toMatchObject([{ id, created: 6 }]);
    expect(await count('history', { action: 'import', rowKey: id })).toBe(1);

    // An edit that was taken back is known for that by the history of whichever part saved the student.
    for (const phone of ['22000001', null]) for (const name of ['Awa Sy', 'Demba']) await edit(name, { phone });
    expect(await undo(id)).toMatchObject({ removed: 6, kept: [] });
    expect([await count('tombstones', { entity: 'students' }), await count('unfinishedImports')]).toEqual([6, 0]);
  });

  test('of past courses counts every day once, and is undone whole', async () => {
    const { id, ...answer } = await bodyOf(sendFile(backend.clerk, 'participations', PAST_COURSES));
    expect(answer).toMatchObject({ created: 12, newStudents: 6, newCourses: 2 });
    expect(await students()).toMatchObject(NAMES.map(() => ({ presentCount: 8, absentCount: 2 })));
    expect(await undo(id)).toMatchObject({ counts: { enrollments: 12, students: 6, courses: 2 }, kept: [] });
  });

  test('by a limited user enrolls newcomers from elsewhere, or leaves none of them behind', async () => {
    const { id: courseId } = await backend.make.course({ villageId: await idOf(backend, 'regions', 'Garak') });
    const limited = await clerkOf('Garak');
    const sendList = () => sendFile(limited, 'students', LIST, { courseId });
    beforePart({ 3: breakDown });
    expect([(await sendList()).status, await names()]).toEqual([500, []]);
    expect([(await sendList()).body.enrolled, await names({ courseId })]).toEqual([6, NAMES]);
  });

  test('is finished by a server that is told to stop, with no error in its log', async () => {
    const logError = jest.spyOn(backend.site.log, 'error');
    let closed;
    beforePart({ 2: () => void (closed = backend.site.close()) });
    expect((await run(LIST)).created).toBe(6);
    await closed;
    expect(logError).not.toHaveBeenCalled();
  });

  test('sent again to two backends while it runs is saved once, and its key gets one answer', async () => {
    const other = apiClient((await serverProcess(backend.settings)).url, backend.sessions.clerk.token);
    const sendTo = (client, key) =>
      bodyOf(
        sendFile(
          client,
          'students',
          listOf(() => ({ id: '' })),
        ).set('Idempotency-Key', key),
      );
    let repeats;
    beforePart({
      async 2() {
        repeats = Promise.all([sendTo(backend.clerk, 'once'), sendTo(other, 'once'), sendTo(other, 'another')]);
        await bodyOf(sendFile(other, 'students', LIST, {}, { preview: true }));
      },
    });
    const first = await sendTo(backend.clerk, 'once');
    expect(await repeats).toEqual([first, first, expect.objectContaining({ created: 0, existing: 6 })]);
    expect([first.created, await names()]).toEqual([6, NAMES]);
  });
});

describe.each([1, 3])('a save just before part %i comes before all of the import', (part) => {
  test('a deleted village fails its rows only', async () => {
    beforePart({ [part]: async () => backend.admin.delete(`/regions/${await idOf(backend, 'regions', 'Garak')}`) });
    const answer = await run(listOf((name) => name === 'Hawa Kane' && { village: 'Garak' }));
    expect([answer.created, causesOf(answer)]).toEqual([5, [[7, 'village_unknown']]]);
    expect([await names(), (await pastImports()).length]).toEqual([NAMES.slice(0, 5), 1]);
  });

  test('a national ID that was taken is not given twice', async () => {
    beforePart({ [part]: () => backend.make.student({ fullName: 'Oumar Diop', gender: 'male', nationalId: '77005' }) });
    expect(causesOf(await run(LIST))).toEqual([[7, 'id_held']]);
    expect([await count('students', { nationalId: '77005' }), await count('students')]).toEqual([1, 6]);
  });

  test('with the last seat taken nothing is imported, and that stays the answer to its key', async () => {
    const [course, student] = [await backend.make.course({ capacity: 6 }), await backend.make.student()];
    const roll = `/courses/${course.id}/enrollments`;
    const sendList = () => send(LIST, { courseId: course.id }).set('Idempotency-Key', 'once');
    beforePart({ [part]: () => bodyOf(backend.clerk.post(roll, { studentIds: [student.id] })) });
    expect([(await sendList()).body.code, await names()]).toEqual(['course_full', [student.fullName]]);
    await backend.clerk.delete(`${roll}/${student.id}`).expect(204);
    expect((await sendList()).body.code).toBe('course_full');
  });

  test('an edit of a record that the file fills in is kept', async () => {
    await run(LIST);
    beforePart({ [part]: () => edit('Hawa', { birthDate: '1994-03-26' }) });
    const file = listOf(() => ({ phone: '22000001' }));
    expect(
      (
        await run(file, {
          choices: [
            { reason: 'differs', action: 'fill' },
            { reason: 'id_held', action: 'fill' },
          ],
        })
      ).updated,
    ).toBe(6);
    expect(await named('Hawa')).toMatchObject({ birthDate: '1994-03-26', phone: '22000001' });
  });

  test('a place that was added is not added again', async () => {
    const parentId = (await findRows(backend.site.reader, 'regions', { name: 'Garak' }))[0].parentId;
    const villages = ['Aéré', 'Bakaw', 'Dioudé', 'Fondé', 'Wothie'];
    const file = ['Commune;Village', ...villages.map((name) => `Bababé;${name}`)];
    beforePart({
      [part]: () => bodyOf(backend.admin.post('/regions', { name: 'Wothie', level: 'village', parentId })),
    });
    expect(await bodyOf(sendFile(backend.admin, 'regions', file))).toMatchObject({ created: 4, existing: 1 });
    expect(await count('regions', { name: villages })).toBe(5);
  });

  test('a deleted question gets no answer', async () => {
    const { id } = await bodyOf(backend.admin.post('/questions', { name: 'Pirogue', about: 'student', type: 'text' }));
    beforePart({ [part]: () => backend.admin.delete(`/questions/${id}`) });
    await run(LIST.map((row, index) => `${row};${{ 0: 'Pirogue', 6: 'Baraka' }[index] ?? ''}`));
    expect(await count('students', { answers: null })).toBe(6);
  });

  test('a deleted student is not left on the roll of a past course', async () => {
    await run(fileOf({}));
    beforePart({ [part]: async () => backend.admin.delete(`/students/${(await named('Awa Sy')).id}`) });
    expect((await bodyOf(sendFile(backend.clerk, 'participations', PAST_COURSES))).newStudents).toBe(6);
    expect(await count('enrollments', { studentId: (await students()).map(({ id }) => id) })).toBe(12);
  });
});

test('a past course that is deleted while its people come in is imported again', async () => {
  beforePart({ 3: async () => backend.admin.delete(`/courses/${await idOf(backend, 'courses', 'Fumage')}`) });
  await bodyOf(sendFile(backend.clerk, 'participations', PAST_COURSES));
  expect((await bodyOf(backend.clerk.get('/courses'))).items).toMatchObject([
    { enrolledCount: 6 },
    { enrolledCount: 6 },
  ]);
  expect(await count('enrollments')).toBe(12);
});

test.each([
  ['students', listOf(() => ({ id: '' }))],
  ['participations', PAST_COURSES],
])('an import of %s that starts over knows someone whom a colleague has corrected meanwhile', async (kind, lines) => {
  const file = lines.map((row) => (row.startsWith('Hawa') ? row.replace('Thidé', 'Garak') : row));
  beforePart({
    async 3() {
      await edit('Awa Sy', { fullName: 'Aminata Ly' });
      await backend.admin.delete(`/regions/${await idOf(backend, 'regions', 'Garak')}`).expect(204);
    },
  });
  await bodyOf(sendFile(backend.clerk, kind, file, { choices: [{ reason: 'differs', action: 'update' }] }));
  expect(await names()).toEqual(['Aminata Ly', ...NAMES.slice(1, 5)]);
});

describe('the seats that an import adds to a past course', () => {
  const join = (from, to) =>
    sendFile(backend.clerk, 'participations', [PAST_COURSES[0], ...PAST_COURSES.slice(from, to + 1)]);
  const course = async () => bodyOf(backend.clerk.get(`/courses/${await idOf(backend, 'courses', 'Fumage')}`));
  const editCourse = async (values) => {
    const current = await course();
    await bodyOf(backend.clerk.put(`/courses/${current.id}`, { ...current, ...values }));
  };
  beforeEach(async () => {
    await bodyOf(join(1, 1));
    await editCourse({ capacity: 2 });
  });

  test('go with their undo, once and in any order', async () => {
    const [first, second] = [await bodyOf(join(2, 4)), await bodyOf(join(5, 6))];
    await editCourse({ kind: 'rehabilitation' });
    const capacities = [];
    for (const { id } of [first, first, second]) capacities.push((await undo(id).then(course)).capacity);
    expect(capacities).toEqual([4, 4, 2]);
  });

  test('go if the import fails', async () => {
    beforePart({ 3: breakDown });
    await join(2, 6).expect(500);
    expect(await course()).toMatchObject({ enrolledCount: 1, capacity: 2 });
  });

  test('stay for as long as they are taken', async () => {
    const { id } = await bodyOf(join(2, 6));
    const listedAgain = await bodyOf(join(2, 3));
    expect(await undo(id).then(course)).toMatchObject({ enrolledCount: 3, capacity: 3 });
    await undo(listedAgain.id);
    expect(await undo(id).then(course)).toMatchObject({ enrolledCount: 1, capacity: 2 });
  });

  test('never replace a capacity that a colleague sets, during the import or after it', async () => {
    beforePart({ 1: () => editCourse({ capacity: 5 }) });
    await bodyOf(join(2, 4));
    expect((await course()).capacity).toBe(5);
    const { id } = await bodyOf(join(5, 6));
    await editCourse({ capacity: 30 });
    expect((await undo(id).then(course)).capacity).toBe(30);
  });
});

test('an import that is overtaken three times is refused', async () => {
  await run(fileOf({ id: '77' }));
  const overtake = () => edit('Awa', { fullName: partsBegun % 2 ? 'Awa SY' : 'Awa Sy' });
  beforePart({ 1: overtake, 2: overtake, 3: overtake });
  const answer = await send(fileOf({ id: '77', phone: '22000001' }), { choices: [{ row: 2, action: 'fill' }] });
  expect([answer.status, answer.body.code, (await named('Awa')).phone]).toEqual([409, 'import_overtaken', null]);
});

describe('an import that stops half way', () => {
  test('by a failure leaves nobody, and can be sent again under its key', async () => {
    beforePart({ 3: breakDown });
    await send(LIST).set('Idempotency-Key', 'once').expect(500);
    expect([await names(), await pastImports(), await count('tombstones')]).toEqual([[], [], 4]);
    expect((await bodyOf(send(LIST).set('Idempotency-Key', 'once'))).created).toBe(6);
  });

  test('keeps and lists someone whom a colleague has already worked on', async () => {
    beforePart({ 3: () => edit('Binta', { phone: '22000001' }).then(breakDown) });
    await send(LIST).expect(500);
    const [{ id }] = await pastImports();
    expect((await bodyOf(backend.clerk.get(`/imports/${id}`))).kept).toMatchObject([{ reason: 'changed' }]);
    expect(await names()).toEqual(['Binta Wade']);
  });

  test('because its server is killed is undone when the server starts again', async () => {
    const server = await serverProcess(backend.settings);
    const file = fileOf(...Array.from({ length: 15_000 }, (_, index) => ({ id: `${1e6 + index}` })));
    const sent = sendFile(apiClient(server.url, backend.sessions.clerk.token), 'students', file).catch(() => 'lost');
    const untilUnfinished = (number) =>
      eventually(async () => expect(await count('unfinishedImports')).toBe(number), 8000);
    await untilUnfinished(1);
    await server.stop('SIGKILL');
    expect([await sent, (await count('students')) > 0]).toEqual(['lost', true]);

    await serverProcess(backend.settings);
    await untilUnfinished(0);
    expect(await count('students')).toBe(0);
  });

  test('and is given up for dead by another backend saves no further part', async () => {
    const other = apiClient((await serverProcess(backend.settings)).url, backend.sessions.clerk.token);
    beforePart({
      async 3() {
        await backend.site.db.updateTable('importLock').set({ holder: null, heldUntil: null }).execute();
        await bodyOf(sendFile(other, 'students', fileOf({ name: 'Oumar Diop' })));
      },
    });
    expect([(await send(LIST)).body.code, await names()]).toEqual(['import_interrupted', ['Oumar Diop']]);
  });

  test('in a backup is gone once that is restored', async () => {
    let backup;
    beforePart({ 2: async () => (backup = await backUp(backend.site)) });
    const elsewhere = await backendOnDisk();
    await run(LIST);
    await restore(elsewhere.site, backup);
    expect(await countRows(elsewhere.site.reader, 'students', {})).toBe(0);
    expect(await countRows(elsewhere.site.reader, 'tombstones', { entity: 'students' })).toBe(2);
  });

  test('because a backup is restored saves nothing into the restored register', async () => {
    const backup = await backUp(backend.site);
    beforePart({ 2: () => restore(backend.site, backup) });
    expect([(await send(LIST)).body.code, await count('students')]).toEqual(['other_epoch', 0]);
  });
});

describe('an undo in parts', () => {
  const undoAsShown = async (id) => {
    const { plan } = await bodyOf(backend.clerk.get(`/imports/${id}/undo`));
    return (await backend.clerk.delete(`/imports/${id}`).query({ plan })).body;
  };

  test('does not begin if its first part would no longer do what was shown', async () => {
    const { id } = await run(LIST);
    beforePart({ 1: () => edit('Binta', { phone: '22000001' }) });
    expect([(await undoAsShown(id)).code, await names()]).toEqual(['undo_changed', NAMES]);
  });

  test('keeps and lists someone who is edited while it runs', async () => {
    const { id } = await run(LIST);
    beforePart({ 2: () => edit('Hawa', { phone: '22000001' }) });
    expect(await undoAsShown(id)).toMatchObject({ removed: 5, kept: [{ reason: 'changed' }] });
    expect(await names()).toEqual(['Hawa Kane']);
  });

  test('keeps the places above a village that comes into use while it runs', async () => {
    const file = [
      'Wilaya;Moughataa;Commune;Village',
      ...['A', 'B', 'C'].map((end) => `Gorgol;Kaédi;Djéol;Gori ${end}`),
    ];
    const { id } = await bodyOf(sendFile(backend.admin, 'regions', file));
    beforePart({ 2: async () => backend.make.student({ villageId: await idOf(backend, 'regions', 'Gori') }) });
    expect((await undo(id, backend.admin)).removed).toBe(2);
    expect(await count('regions', { name: ['Gorgol', 'Kaédi', 'Djéol'] })).toBe(3);
  });

  test.each([
    ['goes on', {}],
    ['is carried on after a failure', { 8: breakDown }],
  ])('by a limited user %s to the newcomers from elsewhere, who have left their sight', async (_, mishaps) => {
    const limited = await clerkOf('Garak');
    const file = PAST_COURSES.map((row, index) => `${row};${index === 0 ? 'Lieu de la formation' : 'Garak'}`);
    const { id, newStudents } = await bodyOf(sendFile(limited, 'participations', file));
    beforePart(mishaps);
    await limited.delete(`/imports/${id}`);
    expect([newStudents, await names(), await count('courses')]).toEqual([6, [], 0]);
  });

  test('by a limited user brings back those whom the import moved away', async () => {
    const limited = await clerkOf('Thidé');
    const villageId = await idOf(backend, 'regions', 'Thidé');
    const { id: courseId } = await backend.make.course({ villageId });
    await run(LIST);
    const moved = listOf(() => ({ village: 'Garak' }));
    const choices = [{ reason: 'differs', action: 'update' }];
    const { id, updated } = await bodyOf(sendFile(limited, 'students', moved, { courseId, choices }));
    await undo(id, limited);
    expect([updated, await count('students', { villageId })]).toEqual([6, 6]);
  });

  test('that fails half way is carried to its end', async () => {
    await run(LIST);
    const { id } = await run(
      listOf(() => ({ phone: '22000001' })),
      { choices: [{ reason: 'differs', action: 'fill' }] },
    );
    beforePart({ 2: breakDown });
    await backend.clerk.delete(`/imports/${id}`).expect(500);
    expect(await bodyOf(backend.clerk.get(`/imports/${id}`))).toMatchObject({ undoneAt: expect.any(String), kept: [] });
    expect(await count('students', { phone: null })).toBe(6);
  });
});
