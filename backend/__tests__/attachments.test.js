import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { attachToCourse, jpegOfSize } from '../../dev/sampleFiles.js';
import { documentsDir } from '../services/storage/fileStore.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf } from './support/files.js';

const api = backendPerTest();
const SHEET = { kind: 'signedSheet', sessionDate: day(-2) };
let course;
let list;

beforeEach(async () => {
  course = await api.make.course({ title: 'Smoking fish', startDate: day(-3), endDate: day(-1) });
  list = `/courses/${course.id}/attachments`;
});

const attach = (fields, bytes) => attachToCourse(api.clerk, course, fields, bytes);
const storedFiles = () => readdir(documentsDir(api.site));

test('a clerk gets an attachment back byte for byte, and a viewer only learns of it', async () => {
  const bytes = jpegOfSize();
  const sheet = (await attach(SHEET, bytes).expect(201)).body;
  const photo = await bodyOf(attach({ kind: 'photo', sessionDate: '' }));
  expect(sheet).toMatchObject({ ...SHEET, courseId: course.id, mimeType: 'image/jpeg', sizeBytes: bytes.length });
  expect([photo.sessionDate, photo.fileKey]).toEqual([null, undefined]);

  const download = api.clerk.get(`${list}/${sheet.id}`, { lang: 'en' });
  const name = encodeURIComponent(`Signed sheet - Smoking fish - ${day(-2)}.jpg`);
  expect(await bytesOf(download.expect('Sanara-File-Name', name))).toEqual(bytes);

  expect(await bodyOf(api.viewer.get(list))).toEqual({ items: [sheet, photo], total: 2 });
  await api.viewer.get(`${list}/${sheet.id}`).expect(403);
  const other = await api.make.course();
  await api.clerk.get(`/courses/${other.id}/attachments/${sheet.id}`).expect(404);
  await api.clerk.delete(`/courses/${other.id}/attachments/${sheet.id}`).expect(404);
});

test('a refused or repeated attachment leaves no spare file', async () => {
  const id = randomUUID();
  await Promise.all(
    [1, 2].map(() =>
      attach({ ...SHEET, id })
        .set('Idempotency-Key', 'once')
        .expect(201),
    ),
  );
  const answers = await Promise.all([
    attach({ ...SHEET, id }),
    attach({ kind: 'video' }),
    attach({ ...SHEET, sessionDate: day(-4) }),
    attach(SHEET, Buffer.from('GIF89a')),
  ]);
  expect(answers.map(({ status, body }) => [status, ...Object.keys(body.fields ?? {})])).toEqual([
    [409, 'id'],
    [400, 'kind'],
    [400, 'sessionDate'],
    [415],
  ]);
  expect(await storedFiles()).toHaveLength(1);
});

test('an archived course’s attachments can only be read', async () => {
  const { id } = await bodyOf(attach());
  await api.clerk.post(`/courses/${course.id}/archive`).expect(200);
  expect((await attach().expect(409)).body.code).toBe('course_archived');
  await api.clerk.delete(`${list}/${id}`).expect(409);
  await api.clerk.get(`${list}/${id}`).expect(200);
});

test('a file goes with its record, which history tells, and with its course', async () => {
  const { id } = await bodyOf(attach(SHEET));
  await attach().expect(201);
  await api.clerk.delete(`${list}/${id}`).expect(204);
  expect(await storedFiles()).toHaveLength(1);
  const [newest] = (await bodyOf(api.clerk.get(`/courses/${course.id}/history`))).items;
  expect(newest).toMatchObject({ action: 'delete', entity: 'attachments', oldValues: SHEET });

  const unaware = {
    key: 'gone',
    method: 'delete',
    path: `/courses/${course.id}`,
    body: { attached: { attachments: [id] } },
  };
  const { results } = await bodyOf(api.clerk.post('/writes', { writes: [unaware] }));
  expect(results[0].body).toMatchObject({ code: 'attached_since', attached: { attachments: 1 } });
  await api.clerk.delete(`/courses/${course.id}`).expect(204);
  expect(await storedFiles()).toEqual([]);
});
