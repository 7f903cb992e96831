import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { attachDocument } from '../../dev/sampleFiles.js';
import { backendPerTest } from './support/backend.js';
import { addLists, clerkCalls, fileOf } from './support/importFiles.js';

const backend = backendPerTest();
beforeEach(() => addLists(backend));

const { run, students, names } = clerkCalls(backend);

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

  expect(await bodyOf(clerk.delete(`/imports/${id}`))).toMatchObject({ removed: 1 });
  expect(await names()).toEqual(people.slice(0, -1));
  expect(await names({ courseId: course.id })).toEqual(['Marked']);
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
