import { randomUUID } from 'node:crypto';
import { bytesOf } from '../../../../backend/__tests__/support/files.js';
import { pdfOfSize } from '../../../../dev/sampleFiles.js';
import { createPace } from '../link/pace.js';
import { sendInPieces } from '../link/uploader.js';
import { fieldPerTest } from './support/field.js';

const field = fieldPerTest();
let phone, file, url;

const upload = (options) => {
  phone.link.paces.fileBytes = createPace({ least: 1000, first: 1000, most: 1000 });
  const finish = (named) => phone.client.post(url, { upload: named }, { headers: { 'Idempotency-Key': file.id } });
  return sendInPieces({ request: phone.client.request, link: phone.link }, file, { finish, ...options });
};
const bytesSent = () => phone.requests.reduce((sum, { data }) => sum + (data?.byteLength ?? 0), 0);

beforeEach(async () => {
  phone = await field.phone();
  file = { id: randomUUID(), name: 'scan.pdf', bytes: pdfOfSize(5000) };
  url = `/students/${field.awa.id}/documents/undertaking`;
});

test('an upload goes on through lost replies, the last one included, and sends no byte twice', async () => {
  const posts = () => phone.requests.filter(({ method }) => method === 'post').length;
  phone.network = ({ params }) => (params?.offset === 2000 || posts() === 1 ? 'replyLost' : 'up');
  const shares = [];
  await upload({ onProgress: (share) => shares.push(share) });

  expect([bytesSent(), posts(), shares]).toEqual([5000, 2, [0, 0.2, 0.4, 0.6, 0.8, 1]]);
  expect(await bytesOf(field.clerk.get(url))).toEqual(file.bytes);
});

test('one that is stopped goes on from there after a restart', async () => {
  const controller = new AbortController();
  const onProgress = (share) => share > 0.5 && controller.abort();
  await expect(upload({ signal: controller.signal, onProgress })).rejects.toMatchObject({ code: 'cancelled' });
  await phone.start();
  await upload();

  expect(bytesSent()).toBe(5000);
  expect(await bytesOf(field.clerk.get(url))).toEqual(file.bytes);
});

test('with no connection it fails after one more try', async () => {
  phone.network = 'down';
  await expect(upload()).rejects.toMatchObject({ code: 'no_connection' });
  expect(phone.requests).toHaveLength(2);
});
