import { MAX_LOGO_BYTES } from '../../common/rules/certificates.js';
import { bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { greyPng } from '../../dev/sampleFiles.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf } from './support/files.js';

const api = backendPerFile();
const LOGO = greyPng(123, 45);
const DATA_URL = `data:image/png;base64,${LOGO.toString('base64')}`;
// The markers of an 8 × 8 JPEG, with no picture after them.
const HOLLOW_JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffc0000b080008000801011100ffd9', 'hex');

const upload = (bytes) => api.admin.post('/settings/logo').attach('file', bytes, 'logo.png');
const shownLogo = async () => (await bodyOf(api.viewer.get('/settings/logo'))).dataUrl;

beforeEach(() => bodyOf(upload(LOGO)));

it('is printed on the certificates and the field papers', async () => {
  const { id } = await endedCourse(api.make, { Awa: 'p' });
  await api.admin.put('/settings', { publicUrl: 'https://sanara.example.org' });
  await api.clerk.post(`/courses/${id}/certificates`);
  for (const paper of ['certificates', 'sign-in-sheet', 'undertakings'])
    expect((await bytesOf(api.clerk.get(`/courses/${id}/${paper}.pdf`))).includes('/Width 123')).toBe(true);
});

it.each([
  ['a drawing named as a PNG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, 'logo_type'],
  ['a PNG cut short', LOGO.subarray(0, 60), 415, 'logo_damaged'],
  ['a PNG signature alone', LOGO.subarray(0, 12), 415, 'logo_damaged'],
  ['a JPEG without a picture', HOLLOW_JPEG, 415, 'logo_damaged'],
  ['too many pixels', greyPng(3001, 1), 413, 'logo_too_large'],
  ['too many bytes', Buffer.concat([LOGO, Buffer.alloc(MAX_LOGO_BYTES)]), 413, 'file_too_large'],
])('stays as it is when offered %s', async (_what, bytes, status, code) => {
  expect(await upload(bytes)).toMatchObject({ status, body: { code } });
  expect(await shownLogo()).toBe(DATA_URL);
});

it('can be removed, and leaves its changes in history but not its bytes', async () => {
  await bodyOf(api.admin.delete('/settings/logo'));
  expect(await shownLogo()).toBeNull();
  const history = await api.site.db.selectFrom('history').selectAll().where('entity', '=', 'logo').execute();
  expect(history.slice(-2)).toMatchObject([
    { action: 'update', oldValues: null, newValues: JSON.stringify({ mimeType: 'image/png', sizeBytes: LOGO.length }) },
    { action: 'delete', oldValues: null },
  ]);
});
