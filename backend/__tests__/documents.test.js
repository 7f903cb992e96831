import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import { MAX_DOCUMENT_BYTES } from '../../common/rules/documents.js';
import { attachDocument, greyPng, jpegOfSize, pdfOfSize } from '../../dev/sampleFiles.js';
import { documentsDir } from '../services/storage/fileStore.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf } from './support/files.js';

const backend = backendPerTest();
let student;
let slot;

beforeEach(async () => {
  student = await backend.make.student({ fullName: 'Aïssata Diallo' });
  slot = `/students/${student.id}/documents/undertaking`;
});

const upload = (bytes) => attachDocument(backend.clerk, student, 'undertaking', bytes);
const storedFiles = () => readdir(documentsDir(backend.site));

test('a document is typed by its content, whatever its name, and comes back byte for byte', async () => {
  const samples = { 'application/pdf': pdfOfSize(), 'image/jpeg': jpegOfSize(), 'image/png': greyPng() };
  for (const [mimeType, bytes] of Object.entries(samples)) {
    const { body } = await upload(bytes).expect(201);
    expect(body).toMatchObject({ studentId: student.id, kind: 'undertaking', mimeType, sizeBytes: bytes.length });
    expect(await bytesOf(backend.clerk.get(slot).expect('Content-Type', mimeType))).toEqual(bytes);
    expect(await storedFiles()).toHaveLength(1);
  }
});

test('10 MB is accepted, and a refused replacement leaves that file whole', async () => {
  const largest = pdfOfSize(MAX_DOCUMENT_BYTES);
  await upload(largest).expect(201);

  const tooLarge = await upload(pdfOfSize(MAX_DOCUMENT_BYTES + 1)).expect(413);
  expect(tooLarge.body).toMatchObject({ code: 'file_too_large', message: 'This file is larger than 10 MB' });
  for (const content of ['<html>%PDF-1.7</html>', 'GIF89a', '']) {
    expect((await upload(Buffer.from(content)).expect(415)).body.code).toBe('wrong_document_type');
  }
  expect((await bytesOf(backend.clerk.get(slot))).equals(largest)).toBe(true);
  expect(await storedFiles()).toHaveLength(1);
});

test('a request that does not hold exactly one readable file is refused', async () => {
  const post = () => backend.clerk.post(slot);
  const unfinished = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-';
  const answers = await Promise.all([
    post(),
    post().field('file', 'text'),
    post().attach('scan', pdfOfSize(), 'a.pdf'),
    upload().attach('file', pdfOfSize(), 'b.pdf'),
    post().type('multipart/form-data').send('no boundary'),
    post().type('multipart/form-data; boundary=edge').send(unfinished),
  ]);
  expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    ...Array(2).fill('400 file_required'),
    ...Array(4).fill('400 unreadable_request'),
  ]);
});

test('an interrupted replacement leaves the old file and nothing else', async () => {
  const old = pdfOfSize();
  await upload(old).expect(201);
  const request = http.request(`${backend.url}/api${slot}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${backend.sessions.clerk.token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
    },
  });
  request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  await new Promise((resolve) => request.write(pdfOfSize(8_000_000), resolve));
  await once(request.destroy(), 'error');

  expect(await bytesOf(backend.clerk.get(slot))).toEqual(old);
  expect(await storedFiles()).toHaveLength(1);
});

test('an upload that is repeated, raced or refused by the register leaves no spare file', async () => {
  const repeats = await Promise.all([1, 2, 3].map(() => upload().set('Idempotency-Key', 'once').expect(201)));
  expect(new Set(repeats.map(({ body }) => body.uploadedAt)).size).toBe(1);
  await Promise.all([1, 2, 3].map(() => upload().expect(201)));
  await upload().set('Sanara-Epoch', 'earlier').expect(409);
  await attachDocument(backend.clerk, student, 'passport').expect(404);
  await attachDocument(backend.clerk, { id: 'nobody' }, 'certificate').expect(404);

  expect(await storedFiles()).toHaveLength(1);
  await backend.clerk.get(slot).expect(200);
});

test('a file goes with its record, and with its student', async () => {
  await upload().expect(201);
  await attachDocument(backend.clerk, student, 'certificate').expect(201);
  await backend.clerk.delete(slot).expect(204);
  await backend.clerk.get(slot).expect(404);
  await backend.clerk.delete(slot).expect(404);
  expect(await storedFiles()).toHaveLength(1);

  await backend.clerk.delete(`/students/${student.id}`).expect(204);
  expect(await storedFiles()).toEqual([]);
});

test('a viewer learns that a document exists, but cannot read or change it', async () => {
  await upload().expect(201);
  const { body } = await backend.viewer.get(`/students/${student.id}`);
  expect(body.documents.map(({ kind, fileKey }) => [kind, fileKey])).toEqual([['undertaking', undefined]]);
  await backend.viewer.get(slot).expect(403);
  await backend.viewer.delete(slot).expect(403);
  await attachDocument(backend.viewer, student, 'certificate').expect(403);
  await backend.nobody.get(slot).expect(401);
});

test('a file that has left the disk is reported as lost', async () => {
  await upload().expect(201);
  await rm(documentsDir(backend.site), { recursive: true });
  expect((await backend.clerk.get(slot).expect(404)).body.code).toBe('file_lost');
});
