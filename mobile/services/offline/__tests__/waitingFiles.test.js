import { randomUUID } from 'node:crypto';
import { bytesOf } from '../../../../backend/__tests__/support/files.js';
import { apiClient } from '../../../../dev/apiClient.js';
import { attachDocument, attachToCourse, jpegOfSize } from '../../../../dev/sampleFiles.js';
import {
  admitWalkIn,
  amend,
  bodyOf,
  changeRecord,
  day,
  deleteStudent,
  editStudent,
  expectSameAsServer,
  fieldPerTest,
  mergeInto,
  rollOf,
} from './support/field.js';

const field = fieldPerTest();
let phone;

beforeEach(async () => {
  phone = await field.phone('down');
});

const keep = async (kind, input, bytes = jpegOfSize(60_000)) => {
  const file = { id: randomUUID(), mimeType: 'image/jpeg', sizeBytes: bytes.length, ...input };
  await phone.keepFile({ kind, input: file }, bytes);
  return { id: file.id, bytes };
};
const shownFor = async ({ id }) => (await phone.read('/students/:id', { id })).documents[0];
const photograph = async (student, bytes) =>
  keep('saveDocument', { studentId: student.id, kind: 'undertaking', seen: await shownFor(student) }, bytes);
const attachSheet = ({ id }, more) =>
  keep('addAttachment', { courseId: id, kind: 'signedSheet', sessionDate: day(), ...more });

const sendAll = async (network = 'up') => {
  phone.network = network;
  await phone.sync();
  await phone.sendFiles();
  await phone.sync();
};
const expectOnServer = async ({ id }, { bytes }) => {
  const download = apiClient(field.url, phone.session.token).get(`/students/${id}/documents/undertaking`);
  expect((await bytesOf(download)).equals(bytes)).toBe(true);
};
const keptIds = () => phone.rows('fileBytes').map(({ id }) => id);
const pieces = () => phone.requests.filter(({ url, data }) => url.startsWith('/uploads') && data.byteLength > 0);
const situations = () => phone.cases().map(({ situation }) => situation);

it('shows kept files at once, keeps them through a restart, and sends each once, after the records made offline', async () => {
  const course = await phone.save('createCourse', await field.make.courseFields());
  const student = { id: await admitWalkIn(phone, course, await field.make.studentFields()) };
  const [page, sheet] = [await photograph(student), await attachSheet(course)];
  await phone.start();
  expect(await rollOf(phone, course)).toMatchObject([{ hasUndertaking: true }]);
  expect((await phone.read('/courses/:id/attachments', { id: course.id })).items).toMatchObject([{ id: sheet.id }]);
  expect(page.bytes.equals(await phone.loadFile(page.id))).toBe(true);

  const answered = new Set();
  await sendAll(({ url }) =>
    /documents|attachments/.test(url) && !answered.has(url) && answered.add(url) ? 'replyLost' : 'up',
  );
  await expectOnServer(student, page);
  const [{ savedAt, at }] = (await bodyOf(field.admin.get('/history', { entity: 'attachments' }))).items;
  expect(Date.parse(savedAt)).toBeLessThan(Date.parse(at));
  expect([phone.held, phone.rows('attachments').length, answered.size]).toEqual([[], 1, 2]);
  await expectSameAsServer(field, phone);
});

it('goes on from the last piece after a restart, and lets later records pass meanwhile', async () => {
  const page = await photograph(field.awa);
  const failingAfterAPiece = ({ url }) => (url.startsWith('/uploads') && pieces().length > 1 ? 'diskFull' : 'up');
  await expect(sendAll(failingAfterAPiece)).rejects.toMatchObject({ code: 'disk_full' });
  expect(await editStudent(phone, field.binta, { phone: '22334455' })).toMatchObject({ queued: false });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'disk_full' });
  await phone.sendFiles().catch(() => {});

  const arrived = pieces()[0].data.byteLength;
  await phone.start();
  phone.requests = [];
  await sendAll();
  expect(pieces()[0].params.offset).toBe(arrived);
  await expectOnServer(field.awa, page);
});

it('sends neither a removed photo nor a retaken one, nor that of a student deleted since', async () => {
  const { awa, binta } = field;
  expect(await phone.withdrawFile((await photograph(awa)).id)).toBe(true);
  expect([await shownFor(awa), keptIds()]).toEqual([undefined, []]);
  await photograph(awa);
  const retaken = await photograph(awa);
  await photograph(binta);
  await deleteStudent(phone, binta);

  await sendAll();
  await expectOnServer(awa, retaken);
  expect(new Set(pieces().map(({ url }) => url))).toEqual(new Set([`/uploads/${retaken.id}`]));
  expect([phone.held, keptIds()]).toEqual([[], [retaken.id]]);
  expect(await phone.withdrawFile(retaken.id)).toBe(false);
});

it('does not conflict with its own photo that was retaken just as it arrived', async () => {
  await photograph(field.awa);
  let retaken;
  await sendAll(async ({ url }) => {
    if (url.includes('documents')) retaken ??= await photograph(field.awa);
    return 'up';
  });
  expect(phone.held).toEqual([]);
  await expectOnServer(field.awa, retaken);
});

it('follows a merge, and a decision that a newcomer is the same person', async () => {
  const { make, course, awa, binta } = field;
  const holder = await make.student({ nationalId: '1234567890' });
  const id = await admitWalkIn(phone, course, await make.studentFields({ nationalId: '1234567890' }));
  const [newcomers, bintas] = [await photograph({ id }), await photograph(binta)];
  await mergeInto(field, awa, binta);

  await sendAll();
  expect(situations()).toEqual(['national_id_taken']);
  await phone.choose('sameRecord', holder);
  await sendAll();
  await expectOnServer(holder, newcomers);
  await expectOnServer(awa, bintas);
  await expectSameAsServer(field, phone);
});

it('neither replaces nor deletes a colleague’s document until the user has decided', async () => {
  const { admin, awa } = field;
  const mine = await photograph(awa);
  const theirs = { bytes: jpegOfSize() };
  await bodyOf(attachDocument(admin, awa, 'undertaking', theirs.bytes));
  await sendAll();
  await expectOnServer(awa, theirs);
  expect([situations(), keptIds()]).toEqual([['updated_elsewhere'], [mine.id]]);
  await phone.choose('applyMine');
  await sendAll();
  await expectOnServer(awa, mine);

  phone.network = 'down';
  await phone.save('deleteDocument', { seen: await shownFor(awa) });
  await bodyOf(attachDocument(admin, awa, 'undertaking'));
  await sendAll();
  expect(situations()).toEqual(['edited_before_deletion']);
  await phone.choose('applyMine');
  await admin.get(`/students/${awa.id}/documents/undertaking`).expect(404);
});

it('lets no waiting file hide a colleague’s from the deletion of its course or student', async () => {
  const { admin, make, awa } = field;
  const course = await make.course();
  await phone.reconnect();
  phone.network = 'down';
  await attachSheet(course);
  await changeRecord(phone, 'deleteCourse', course);
  await photograph(awa);
  await deleteStudent(phone, awa);
  await bodyOf(attachToCourse(admin, course));
  await bodyOf(attachDocument(admin, awa, 'undertaking'));

  await phone.reconnect();
  expect(phone.held.map(({ refusal }) => refusal.attached)).toEqual([{ attachments: 1 }, { documents: 1 }]);
});

it('keeps every refused file for review, and sends it once the cause is gone', async () => {
  const { admin, make, awa, binta, course } = field;
  const ended = await make.course({ startDate: day(-3), endDate: day(-1) });
  await phone.reconnect();
  phone.network = 'down';
  await attachSheet(ended, { sessionDate: day(-1) });
  await attachSheet(course);
  await photograph(awa, jpegOfSize().subarray(0, 21));
  await photograph(binta);
  await bodyOf(admin.post(`/courses/${ended.id}/archive`));
  await amend(field, `/courses/${course.id}`, { endDate: day(-1) });
  await admin.delete(`/students/${binta.id}`).expect(204);

  await sendAll();
  await sendAll();
  await phone.clear({ isLost: true });
  await phone.start();
  await sendAll();
  expect(situations()).toEqual(['course_archived', 'session_outside_course', 'file_cut', 'students_deleted']);
  expect(keptIds()).toHaveLength(4);

  await bodyOf(admin.post(`/courses/${ended.id}/unarchive`));
  await phone.choose('changeDate', day(-1));
  await sendAll();
  expect(phone.rows('attachments')).toHaveLength(2);
  await phone.choose('discard');
  expect([situations(), keptIds().length]).toEqual([['students_deleted'], 3]);
});

it('adds no second attachment when the upload that seemed to fail had arrived, and deletes one offline', async () => {
  const arrived = await bodyOf(attachToCourse(field.clerk, field.course));
  await attachSheet(field.course, { id: arrived.id });
  await sendAll();
  expect([phone.held, phone.rows('attachments').length]).toEqual([[], 1]);

  phone.network = 'down';
  await phone.save('deleteAttachment', { seen: arrived });
  await sendAll();
  expect([phone.rows('attachments'), keptIds()]).toEqual([[], []]);
  await expectSameAsServer(field, phone);
});

it('sends a file again after a restore, and gives up sent files only, to make room', async () => {
  const restore = await field.backUp();
  const page = await photograph(field.awa);
  await sendAll();
  await restore();
  await phone.start(await field.signIn());
  await sendAll();
  await phone.choose('sendAgain');
  await sendAll();
  await expectOnServer(field.awa, page);

  const waiting = await photograph(field.binta);
  expect(await phone.makeRoom()).toBeGreaterThan(page.bytes.length / 2);
  expect(keptIds()).toEqual([waiting.id]);
});

it('gives no other write the verdict of a file that was removed on its way', async () => {
  const page = await photograph(field.awa);
  const fields = await field.make.studentFields({ fullName: 'Coumba Dia' });
  await sendAll(async ({ url }) => {
    if (!url.includes('/documents/')) return 'up';
    await phone.withdrawFile(page.id);
    phone.link.markDown();
    // A save that fails half way has the queue read again.
    const halfValid = [fields, {}].map((input) => ['createStudent', input]);
    await expect(phone.saveAll(halfValid)).rejects.toMatchObject({ status: 400 });
    await phone.save('createStudent', fields);
    return 'up';
  });
  expect(await field.names()).toContain('Coumba Dia');
});
