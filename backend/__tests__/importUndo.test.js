import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { attachDocument } from '../../dev/sampleFiles.js';
import { backendPerTest } from './support/backend.js';
import { addLists, clerkCalls, fileOf, HEADINGS, line, sendFile } from './support/importFiles.js';

const backend = backendPerTest();
beforeEach(() => addLists(backend));

const { run, students, names } = clerkCalls(backend);

/** Undoes an import as the app does, and gives what was said beforehand, having checked that this is what was done. */
const undo = async (id, user = backend.clerk) => {
  const { plan, counts, going, kept } = await bodyOf(user.get(`/imports/${id}/undo`));
  expect((await bodyOf(user.delete(`/imports/${id}`).query({ plan }))).counts).toEqual(counts);
  expect((await bodyOf(user.get(`/imports/${id}`))).kept).toEqual(kept);
  const inWords = (steps) => steps.map(({ name, what, reason }) => [name, what, reason].join(' ').trim()).sort();
  return { going: inWords(going), kept: inWords(kept) };
};

test('undo removes what the import added, and keeps and lists those since changed or used', async () => {
  const { clerk, make } = backend;
  await run(fileOf({ name: 'Earlier' }));
  const [course, other] = [await make.course(), await make.course()];
  const people = ['Earlier', 'Edited', 'Elsewhere', 'Marked', 'Signed', 'Untouched'];
  const { id } = await run(fileOf(...people.map((name) => ({ name }))), { courseId: course.id });
  const [, edited, elsewhere, marked, signed] = await students();
  await bodyOf(clerk.put(`/students/${edited.id}`, { ...edited, phone: '22000001' }));
  await bodyOf(clerk.post(`/courses/${other.id}/enrollments`, { studentIds: [elsewhere.id] }));
  await make.session(course, day(), [marked], ['present']);
  await bodyOf(attachDocument(clerk, signed, 'undertaking'));

  expect((await undo(id)).going).toEqual(['Earlier enrollment', 'Untouched record']);
  expect(await names()).toEqual(people.slice(0, -1));
  expect(await names({ courseId: course.id })).toEqual(['Edited', 'Elsewhere', 'Marked', 'Signed']);
  const { kept } = await bodyOf(clerk.get(`/imports/${id}`));
  expect(Object.fromEntries(kept.map(({ name, reason }) => [name, reason]))).toEqual({
    Edited: 'changed',
    Elsewhere: 'used',
    Marked: 'used',
    Signed: 'used',
  });
});

test('an undone import shows in the list of past imports, after which the file can be imported again', async () => {
  const { id } = await run(fileOf({ id: '77' }));
  await bodyOf(backend.clerk.delete(`/imports/${id}`));
  const again = await run(fileOf({ id: '77' }));
  expect((await bodyOf(backend.clerk.get('/imports/students'))).items).toMatchObject([
    { id: again.id, fileName: 'liste.csv', created: 1, undoneAt: null, userName: backend.sessions.clerk.user.name },
    { id, undoneAt: expect.any(String) },
  ]);
  expect(await bodyOf(backend.clerk.delete(`/imports/${id}`))).toMatchObject({ removed: 0 });
  expect(await names()).toEqual(['Awa Sy']);
});

test('enrollments in an archived course stay, and are listed', async () => {
  await run(fileOf({}));
  const course = await backend.make.course({ endDate: day(-1) });
  const { id } = await run(fileOf({}, { name: 'Demba Sow' }), { courseId: course.id });
  await bodyOf(backend.admin.post(`/courses/${course.id}/archive`));
  expect(await undo(id)).toEqual({ going: [], kept: ['Awa Sy enrollment archived', 'Demba Sow record archived'] });
  expect((await bodyOf(backend.clerk.get('/imports/students'))).items[0]).toMatchObject({
    courseTitle: course.title,
    keptCount: 2,
  });
});

test('someone whose only session was deleted is no longer in use', async () => {
  const course = await backend.make.course();
  const { id } = await run(fileOf({}), { courseId: course.id });
  await backend.make.session(course, day(), await students(), ['present']);
  await backend.clerk.delete(`/courses/${course.id}/attendance`).query({ sessionDate: day() }).expect(204);
  expect([await undo(id), await names()]).toEqual([{ going: ['Awa Sy record'], kept: [] }, []]);
});

test('someone whom a later import also listed stays, until that one is undone too', async () => {
  const first = await run(fileOf({}, { name: 'Demba Sow' }));
  const later = await run(fileOf({}));
  expect(await undo(first.id)).toEqual({ going: ['Demba Sow record'], kept: ['Awa Sy record listed'] });
  expect((await bodyOf(backend.clerk.get('/imports/students'))).items[0].id).toBe(later.id);
  await undo(later.id);
  await undo(first.id);
  expect(await names()).toEqual([]);
});

test('changes to known people are taken back, unless that field was changed again', async () => {
  const first = await run(fileOf({}, { name: 'Demba Sow' }));
  const file = fileOf({ phone: '22000001' }, { name: 'Demba Sow', phone: '22000002' });
  const { id } = await run(file, { choices: [{ reason: 'differs', action: 'fill' }] });
  const [, demba] = await students();
  await bodyOf(backend.clerk.put(`/students/${demba.id}`, { ...demba, phone: '22000003' }));

  expect(await undo(id)).toEqual({ going: ['Awa Sy change'], kept: ['Demba Sow change changed'] });
  expect(await students()).toMatchObject([{ phone: null }, { phone: '22000003' }]);
  expect((await undo(first.id)).going).toEqual(['Awa Sy record']);
});

test('what an import added to the lists goes with it, once an administrator undoes it', async () => {
  const file = [`${HEADINGS};Coopérative`, line({ municipality: 'Boghé', village: 'Bakaw', cooperative: 'Bokk Jom' })];
  const matches = [
    { field: 'village', value: 'Bakaw, Boghé', create: true },
    { field: 'cooperative', value: 'Bokk Jom', create: true },
  ];
  const { id } = await bodyOf(sendFile(backend.admin, 'students', file, { matches }));
  expect(await undo(id)).toEqual({
    going: ['Awa Sy record'],
    kept: ['Bakaw record used', 'Bokk Jom record administrator'],
  });
  expect(await undo(id, backend.admin)).toEqual({ going: ['Bakaw record', 'Bokk Jom record'], kept: [] });
});

test('an undo that would no longer do what it said does nothing', async () => {
  const { id } = await run(fileOf({}, { name: 'Demba Sow' }));
  const { plan } = await bodyOf(backend.clerk.get(`/imports/${id}/undo`));
  await bodyOf(attachDocument(backend.clerk, (await students())[0], 'undertaking'));
  expect((await backend.clerk.delete(`/imports/${id}`).query({ plan })).body.code).toBe('undo_changed');
  expect(await names()).toHaveLength(2);
});
