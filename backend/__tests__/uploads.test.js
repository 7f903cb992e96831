import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { pdfOfSize } from '../../dev/sampleFiles.js';
import { sweepUploads } from '../services/storage/partialUploads.js';
import { backendPerTest } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { bytesOf } from './support/files.js';

const DAY = 24 * 60 * 60 * 1000;
const FILE = pdfOfSize(3000);
const api = backendPerTest();
let id, slot;

const put = (offset, bytes, { as = api.clerk, to = id } = {}) =>
  as.put(`/uploads/${to}?offset=${offset}`).type('application/octet-stream').send(bytes);
const received = async (options) => (await put(0, Buffer.alloc(0), options)).body.received;
const finish = (size = FILE.length, as = api.clerk) => as.post(slot, { upload: { id, size } });
const unfinished = () => readdir(path.join(api.site.dataDir, 'uploads'));

beforeEach(async () => {
  id = randomUUID();
  slot = `/students/${(await api.make.student()).id}/documents/undertaking`;
});

test('pieces may overlap but leave no gap, and the route takes the file only once it is whole', async () => {
  await put(0, FILE.subarray(0, 1000)).expect({ received: 1000 });
  await put(2000, FILE.subarray(2000)).expect({ received: 1000 });
  await put(500, FILE.subarray(500)).expect({ received: 3000 });
  await finish().expect(201);

  expect(await bytesOf(api.clerk.get(slot))).toEqual(FILE);
  await eventually(async () => expect(await unfinished()).toEqual([]));

  await put(0, FILE.subarray(0, 1000));
  expect((await finish()).body.code).toBe('upload_incomplete');
});

test('the bytes of a piece that is cut are kept', async () => {
  const request = http.request(`${api.url}/api/uploads/${id}?offset=0`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${api.sessions.clerk.token}`, 'Content-Length': FILE.length },
  });
  request.on('error', () => {}).write(FILE.subarray(0, 1200));
  await eventually(async () => expect(await received()).toBe(1200));
  request.destroy();

  await put(1200, FILE.subarray(1200));
  await finish().expect(201);
  expect(await bytesOf(api.clerk.get(slot))).toEqual(FILE);
});

test('another user can neither see, use nor spoil an upload', async () => {
  await put(0, FILE);
  expect((await finish(FILE.length, api.admin)).body.code).toBe('upload_incomplete');
  expect(await received({ as: api.admin })).toBe(0);
  await put(0, Buffer.from('spoilt'), { as: api.admin });
  await put(0, FILE, { to: '..%2Fsanara.sqlite' }).expect(400);
  await finish().expect(201);
});

test('a file in pieces meets the same checks as one sent whole', async () => {
  await put(0, Buffer.from('Not a document'));
  expect((await finish(14)).body.code).toBe('wrong_document_type');
  expect((await finish(11 * 1024 * 1024)).body.code).toBe('file_too_large');
  for (const upload of ['text', [], { id }, { id: 'x', size: 1 }]) await api.clerk.post(slot, { upload }).expect(400);
});

test('unfinished uploads are bounded in size and number, and swept after two days', async () => {
  const most = 20 * 1024 * 1024;
  await put(0, Buffer.alloc(most)).expect({ received: most });
  await put(most, Buffer.alloc(1)).expect(413);

  for (let count = 0; count < 12; count++) await put(0, FILE, { to: randomUUID() });
  await sweepUploads(api.site, Date.now() + DAY);
  expect(await unfinished()).toHaveLength(10);
  await sweepUploads(api.site, Date.now() + 3 * DAY);
  expect(await unfinished()).toEqual([]);
});
