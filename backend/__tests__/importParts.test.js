import { jest } from '@jest/globals';
import { countRows, findRows } from '../../common/queries/rows.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { eventually } from './support/eventually.js';
import { causesOf, fileOf, idOf, sendFile } from './support/importFiles.js';
import {
  backend,
  backendOnDisk,
  backUp,
  beforePart,
  breakDown,
  clerkOf,
  count,
  edit,
  LIST,
  listOf,
  named,
  NAMES,
  names,
  partsBegun,
  PAST_COURSES,
  pastImports,
  restore,
  run,
  send,
  serverProcess,
  students,
  undo,
} from './support/importsInParts.js';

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
