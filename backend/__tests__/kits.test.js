import { renumbered } from '../../common/rules/outcomes.js';
import { bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, pdfText } from './support/files.js';

const api = backendPerTest();
let course, awa, binta, net;

const hand = (student, fields) =>
  api.clerk.post('/handovers', {
    studentId: student.id,
    courseId: course.id,
    itemId: net.id,
    handedOn: day(0),
    ...fields,
  });
const doubles = async () => (await bodyOf(api.clerk.get('/double-handovers'))).items;

beforeEach(async () => {
  course = await endedCourse(api.make, { 'Awa Sy': 'pp', 'Binta Ba': 'pa' });
  [awa, binta] = course.students;
  net = await bodyOf(api.admin.post('/items', { name: 'Net', nameFr: 'Filet' }));
});

it('tells a course who completed it and what each has had, in any course', async () => {
  const other = await api.make.course({ students: [binta] });
  await hand(binta, { courseId: other.id, quantity: '2 000' }).expect(201);
  expect((await bodyOf(api.clerk.get(`/courses/${course.id}/kits`))).items).toMatchObject([
    { fullName: 'Awa Sy', completed: true, handovers: [] },
    { fullName: 'Binta Ba', completed: false, handovers: [{ courseId: other.id, quantity: 2000 }] },
  ]);
  expect((await api.admin.delete(`/items/${net.id}`)).body.code).toBe('in_use');
  expect((await hand(awa, { quantity: 0 })).body.fieldCodes).toEqual({ quantity: 'quantity_range' });
});

it('lists an item given twice unless the giver knew, until someone says that each was meant', async () => {
  for (const nthTime of [1, 2]) await hand(awa, { nthTime }).expect(201);
  for (const nthTime of [1, 1, 2, 2]) await hand(binta, { nthTime }).expect(201);
  const [double, ...others] = await doubles();
  expect([double.fullName, double.handovers.length, others]).toEqual(['Binta Ba', 4, []]);

  for (const [{ id, updatedAt }, nthTime] of renumbered(double.handovers))
    await bodyOf(api.clerk.put(`/handovers/${id}`, { updatedAt, nthTime }));
  expect(await doubles()).toEqual([]);
});

it('prints a line to sign for each handover of the item and day asked for', async () => {
  const list = (query) => api.viewer.get(`/courses/${course.id}/handover-list.pdf`, query);
  expect((await list()).body.code).toBe('no_handovers');
  await hand(awa, { quantity: 3 }).expect(201);
  await hand(binta, { quantity: 4, handedOn: day(-1) }).expect(201);

  expect(await pdfText(await bytesOf(list({ lang: 'fr' })))).toMatch(
    /Filet · 7.*Awa Sy Breun Filet 3.*Binta Ba Breun Filet 4/,
  );
  expect(await pdfText(await bytesOf(list({ itemId: net.id, handedOn: day(0) })))).not.toContain('Binta');
});
