import { randomUUID } from 'node:crypto';
import { backendPerTest } from '../../../../backend/__tests__/support/backend.js';
import { bytesOf } from '../../../../backend/__tests__/support/files.js';
import { makeTwoStates } from '../../../../backend/__tests__/support/twoStates.js';
import { startSignIn } from '../../../../backend/services/accounts/signIns.js';
import { apiClient } from '../../../../dev/apiClient.js';
import { jpegOfSize } from '../../../../dev/sampleFiles.js';
import { amend, backUp, bodyOf, day, editStudent, enterScores, expectSameAsServer, rollOf } from './support/field.js';
import { createPhone } from './support/phone.js';

const PHOTO = jpegOfSize(2000);
const api = backendPerTest();
let here, away, local, phone, awa, binta, course, restore;

const tracesOfAwa = () => {
  const text = JSON.stringify(['queue', 'students', 'coveredRows'].map(phone.rows));
  const photos = phone.rows('fileBytes').filter(({ bytes }) => bytes.includes(PHOTO.subarray(0, 20)));
  return [...['Awa', '22334455', awa.id].filter((detail) => text.includes(detail)), ...photos.map(() => 'photo')];
};

// A limited clerk sends work about two students, after the last backup.
beforeEach(async () => {
  ({ here, away, local } = await makeTwoStates(api));
  awa = await api.make.student({ ...here.at, fullName: 'Awa Sy' });
  binta = await api.make.student({ ...here.at, fullName: 'Binta Ba' });
  course = await api.make.course({ ...here.at, students: [awa, binta] });
  restore = await backUp(api);
  phone = await createPhone(api.url).start(await startSignIn(api.site, local.user));
  await phone.sync();
  await editStudent(phone, awa, { phone: '22334455' });
  await enterScores(phone, course, { [awa.id]: { scoreAfter: 15 }, [binta.id]: { scoreAfter: 12 } });
  const file = { id: randomUUID(), studentId: awa.id, kind: 'undertaking', mimeType: 'image/jpeg', sizeBytes: 2000 };
  await phone.keepFile({ kind: 'saveDocument', input: file }, PHOTO);
  await phone.sendFiles();
  await phone.sync();
  expect(tracesOfAwa()).toHaveLength(4);
});

const moveAwaAway = async () => {
  await bodyOf(api.admin.delete(`/courses/${course.id}/enrollments/${awa.id}`));
  await amend(api, `/students/${awa.id}`, away.at);
};

const moveClerkAway = () => amend(api, `/users/${local.user.id}`, { regionIds: [away.state.id] });

const syncAfterRestore = async () => {
  await phone.start(await startSignIn(api.site, local.user));
  await phone.sync();
};

test.each([
  ['student', moveAwaAway],
  ['clerk', moveClerkAway],
])(
  'once the %s has moved away, the device cannot read what it sent, yet offers it after a restore',
  async (_who, move) => {
    await move();
    await phone.sync();
    expect(tracesOfAwa()).toEqual([]);

    await restore().then(syncAfterRestore);
    expect(phone.cases()).toMatchObject([{ situation: 'not_in_backup' }]);
    await phone.choose('sendAgain');
    await phone.sendFiles();
    await phone.sync();
    expect(await phone.read('/students/:id', awa)).toMatchObject({ phone: '22334455' });
    expect((await rollOf(phone, course)).map(({ scoreAfter }) => scoreAfter)).toEqual([15, 12]);
    const download = apiClient(api.url, phone.session.token).get(`/students/${awa.id}/documents/undertaking`);
    expect(await bytesOf(download)).toEqual(PHOTO);
    await expectSameAsServer(api, phone);
  },
);

test('a student who comes back is not shown the sealed bytes for her document', async () => {
  await moveAwaAway();
  await phone.sync();
  await amend(api, `/students/${awa.id}`, here.at);
  await phone.sync();
  const { documents } = await phone.read('/students/:id', awa);
  expect(await phone.loadFile(documents[0].id)).toBeUndefined();
});

test('a restore that has lost nothing opens nothing', async () => {
  await moveAwaAway();
  await phone.sync();
  restore = await backUp(api);
  await restore().then(syncAfterRestore);
  expect([tracesOfAwa(), phone.held]).toEqual([[], []]);
});

test('the server gives a secret again only to its own user, and only once it has lost the write', async () => {
  const path = `/writes/${JSON.parse(phone.rows('queue')[0].write).key}/seal`;
  const { salt, secrets } = await bodyOf(local.post(path));
  expect((await bodyOf(local.post(path))).secrets).not.toEqual(secrets);
  expect((await bodyOf(api.clerk.post(path, { salt }))).secrets).not.toEqual(secrets);
  await local.post(path, { salt }).expect(404);
});

test('a server that no longer has the site’s key does not stop the device from syncing', async () => {
  await moveAwaAway();
  await phone.sync();
  await restore();
  await api.site.db.updateTable('siteKeys').set({ secret: 'another' }).execute();
  await syncAfterRestore();
  await phone.choose('sendAgain');
  await phone.sync();
  expect((await rollOf(phone, course)).map(({ scoreAfter }) => scoreAfter)).toEqual([null, 12]);
});

test('what was sent about a deleted student is erased, and not sealed', async () => {
  await bodyOf(api.admin.delete(`/students/${awa.id}`));
  await phone.sync();
  expect([tracesOfAwa(), phone.rows('queue').length, phone.rows('fileBytes')]).toEqual([[], 1, []]);
});

test('sealed work goes after its 30 days', async () => {
  await moveAwaAway();
  for (let days = 0; days <= 30; days++) {
    phone.link.now = () => `${day(days)}T12:00:00.000Z`;
    await phone.sync();
  }
  expect([phone.rows('queue'), phone.rows('fileBytes')]).toEqual([[], []]);
});
