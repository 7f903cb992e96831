import { bodyOf } from '../../dev/apiClient.js';
import { idOf, sendFile } from './support/importFiles.js';
import {
  backend,
  beforePart,
  breakDown,
  clerkOf,
  count,
  edit,
  LIST,
  listOf,
  NAMES,
  names,
  PAST_COURSES,
  run,
  undo,
} from './support/importsInParts.js';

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
