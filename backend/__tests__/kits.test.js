import { renumbered } from '../../common/rules/outcomes.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, pdfText, zipEntries } from './support/files.js';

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

it('tells a course who completed it, who has died, and what each has had, in any course', async () => {
  const other = await api.make.course({ students: [binta] });
  await hand(binta, { courseId: other.id, quantity: '2 000' }).expect(201);
  const death = { studentId: binta.id, courseId: other.id, visitDate: day(0), outcome: 'died' };
  await api.clerk.post('/follow-ups', death).expect(201);
  expect((await bodyOf(api.clerk.get(`/courses/${course.id}/kits`))).items).toMatchObject([
    { fullName: 'Awa Sy', completed: true, died: false, handovers: [] },
    { fullName: 'Binta Ba', completed: false, died: true, handovers: [{ courseId: other.id, quantity: 2000 }] },
  ]);
  expect((await api.admin.delete(`/items/${net.id}`)).body.code).toBe('in_use');
  expect((await hand(awa, { quantity: 0 })).body.fieldCodes).toEqual({ quantity: 'quantity_range' });
  expect((await hand(awa, { handedOn: day(1) })).body.fieldCodes).toEqual({ handedOn: 'date_in_future' });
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

it('gives a key without names the handovers of a period, by their own date', async () => {
  await hand(awa, { quantity: 3 }).expect(201);
  await hand(binta, { handedOn: day(-1) }).expect(201);
  const program = apiClient(api.url, (await bodyOf(api.admin.post('/data-keys', { name: 'Donor' }))).key);
  const { text } = await program.get('/data/handovers.csv', { from: day(0), to: day(0) }).expect(200);
  expect(text.trim().split('\r\n')).toEqual([
    expect.stringMatching(/^studentId,courseId,gender,handedOn,item,quantity,/),
    expect.stringContaining(`${course.id},female,${day(0)},Net,3,`),
  ]);
});

it('proves who was equipped by each course’s signed list, and says where one is missing', async () => {
  const [other, scan] = [await api.make.course({ title: 'Ponds', students: [binta] }), Buffer.from('%PDF-1.4\n%%EOF')];
  await hand(awa).expect(201);
  await hand(binta, { courseId: other.id }).expect(201);
  const attach = ({ id }, kind) =>
    api.clerk.post(`/courses/${id}/attachments`).field('kind', kind).attach('file', scan, 'scan.pdf').expect(201);
  await attach(course, 'handoverList');
  await attach(other, 'signedSheet');

  const figure = { from: day(0), to: day(0), figure: 'equipped' };
  const files = await zipEntries(await bytesOf(api.clerk.get('/reports/period/evidence.zip', figure)));
  expect(files.filter(({ bytes }) => bytes.equals(scan)).map(({ name }) => name)).toEqual([
    expect.stringContaining(`${course.title}/Signed handover list 1.pdf`),
  ]);
  expect(files.at(-1).bytes.toString()).toContain('Ponds - No signed handover list');
});
