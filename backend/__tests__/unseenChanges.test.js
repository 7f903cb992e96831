import supertest from 'supertest';
import { bodyOf } from '../../dev/apiClient.js';
import { attachDocument, pdfOfSize } from '../../dev/sampleFiles.js';
import { runWrite } from '../services/writes/runWrite.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf } from './support/files.js';

const api = backendPerTest();

const MAIL = { host: 'smtp.example.org', port: 587, sender: 'sanara@example.org' };

test.each([
  ['/settings', { timeZone: 'UTC' }, { timeZone: 'Africa/Dakar' }, { organisationName: 'Pêche' }],
  ['/settings/email', MAIL, { port: 465 }, { ...MAIL, sender: 'register@example.org' }],
])('%s is not saved over a value that its sender has not seen', async (path, seen, theirs, mine) => {
  await api.admin.put(path, { ...seen, ...theirs }).expect(200);
  const { body } = await api.admin.put(path, { ...mine, seen }).expect(409);
  expect(body).toMatchObject({ code: 'updated_elsewhere', current: theirs });
  expect(await bodyOf(api.admin.put(path, { ...mine, seen: body.current }))).toMatchObject(mine);
});

test('an upload replaces only the document that its sender has seen', async () => {
  const student = await api.make.student();
  const upload = (bytes, replaces) => attachDocument(api.clerk, student, 'undertaking', bytes).field({ replaces });
  const [first, second] = [pdfOfSize(), pdfOfSize()];
  const { uploadedAt } = await bodyOf(upload(first, 'none'));

  expect((await upload(second, 'none').expect(409)).body.current).toMatchObject({ uploadedAt });
  await upload(second, uploadedAt).expect(201);
  await upload(first, uploadedAt).expect(409);
  expect(await bytesOf(api.clerk.get(`/students/${student.id}/documents/undertaking`))).toEqual(second);
});

test('an item shares no name with a sibling, in any language', async () => {
  await api.admin.post('/specialties/training-fields').expect(201);
  const boats = await api.make.specialty('Boats');
  const faultsOf = async (request) => (await request.expect(409)).body.fieldCodes;

  expect(await faultsOf(api.admin.post('/specialties', { name: 'pisciculture' }))).toEqual({ name: 'name_taken' });
  expect(await faultsOf(api.admin.put(`/specialties/${boats.id}`, { ...boats, nameFr: 'Fish Farming' }))).toEqual({
    nameFr: 'name_taken',
  });
  await api.admin.put(`/specialties/${boats.id}`, { ...boats, nameEn: 'Boats' }).expect(200);
});

test('a screen’s address that is already stored as the public one stops no save, and its QR codes work', async () => {
  const publicUrl = 'https://sanara.example.org/sign-in';
  await api.admin.put('/settings', { publicUrl }).expect(400);
  await runWrite(api.site, null, (tx) =>
    tx.insert('settings', [{ id: 'publicUrl', value: JSON.stringify(publicUrl) }]),
  );

  await api.admin.put('/settings', { organisationName: 'Pêche' }).expect(200);
  await supertest(api.url).get('/sign-in/verify/ABCD').expect('Location', '/verify/ABCD');
});
