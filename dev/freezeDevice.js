import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { createPhone } from '../mobile/services/offline/__tests__/support/phone.js';
import {
  admitWalkIn,
  amend,
  deleteStudent,
  editStudent,
  evaluate,
  takeAttendance,
} from '../mobile/services/offline/__tests__/support/work.js';
import { apiClient, bodyOf } from './apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from './logins.js';
import { day, recordMaker } from './records.js';
import { startStandIn } from './standIn.js';

const CHOSEN_ON_ARRIVAL = ['id', 'enrollmentId', 'enrolledAt', 'updatedAt'];

/** Leaves the phone with sent, held and pending writes of every kind, and drafts. Gives the routes that show them. */
const doFieldWork = async (office, phone) => {
  const { admin, make } = office;
  const [students, lead, assistant] = [await make.students(8), await make.teacher(), await make.teacher()];
  const [awa, binta, coumba, dado, ...leavers] = students;
  const staff = { leadTeacherId: lead.id, assistantIds: [assistant.id] };
  const course = await make.course({ students, capacity: 20, ...staff });
  const mark = (days, statuses, more) => takeAttendance(phone, course, statuses, { sessionDate: day(days), ...more });
  const walkIn = async (fields) => ({ id: await admitWalkIn(phone, course, await make.studentFields(fields)) });
  const erase = (student) => deleteStudent(phone, student);
  const score = ({ id }, value) => evaluate(phone, course, { teacherId: id, score: value });

  // Sent, and pulled since.
  await phone.sync();
  await walkIn({ fullName: 'Khadija Sow' });
  await editStudent(phone, awa, { phone: '20000001' });
  await mark(-3, { [awa.id]: 'present', [binta.id]: 'absent', [coumba.id]: null });
  await score(lead, 2);
  await erase(leavers[0]);
  await phone.sync();

  // Held.
  phone.network = 'down';
  await walkIn({ fullName: 'مريم بنت سيدي', nationalId: '7001' });
  await editStudent(phone, binta, { fullName: 'Binta Ba' });
  await mark(-2, { [awa.id]: 'present', [binta.id]: 'present', [coumba.id]: 'present' });
  await score(assistant, 5);
  await erase(leavers[1]);
  await amend(office, `/students/${binta.id}`, { nationalId: '7001' });
  await amend(office, `/students/${leavers[1].id}`, { phone: '20000002' });
  await make.session(course, day(-2), [awa, binta], ['absent', 'excused']);
  await bodyOf(admin.put(`/courses/${course.id}/evaluations/${assistant.id}`, { score: 1 }));
  await phone.reconnect();

  // Sent, and not pulled. The reply to the last is lost.
  const newcomer = await walkIn({ fullName: 'Salif Ndiaye', gender: 'male' });
  await editStudent(phone, coumba, { phone: '20000003' });
  await score(lead, 3);
  await erase(leavers[2]);
  phone.network = 'replyLost';
  await editStudent(phone, dado, { fullName: 'Dado Lô', phone: '20000004' });

  // Pending, and mostly made on top of the above or of each other.
  phone.network = 'down';
  const latest = await walkIn({ fullName: 'Aminata Wane', birthDate: '1988' });
  await editStudent(phone, latest, { phone: '20000005' });
  await editStudent(phone, coumba, { nationalId: '7002' });
  await editStudent(phone, dado, { phone: null });
  await mark(0, { [newcomer.id]: 'excused', [latest.id]: 'absent' }, { dateFromClock: true });
  await mark(-1, { [awa.id]: 'absent', [binta.id]: null, [leavers[3].id]: 'present' });
  await mark(-1, { [awa.id]: 'present', [binta.id]: 'excused' });
  await mark(-3, { [awa.id]: 'excused', [coumba.id]: 'present' });
  await score(lead, 4);
  await score(lead, 5);
  await editStudent(phone, leavers[3], { phone: '20000006' });
  await erase(leavers[3]);

  const opened = await phone.read('/students/:id', awa);
  await phone.keepDraft('student:new', { values: { fullName: 'Oumou' }, opened: {}, newId: crypto.randomUUID() });
  await phone.keepDraft(`student:${awa.id}`, {
    values: { ...opened, phone: '2' },
    opened,
    updatedAt: opened.updatedAt,
  });
  await phone.keepDraft(`sheet:${course.id}`, {
    [day(-4)]: { dateFromClock: false, edits: { [latest.id]: { status: 'present', updatedAt: null } } },
  });
  return ['/students', ...['enrollments', 'attendance', 'evaluations'].map((list) => `/courses/${course.id}/${list}`)];
};

/**
 * Saves a clerk's device in the middle of a trip, the server's database at that moment, and how this release ends it.
 * mobile/services/offline/__tests__/releases.test.js holds every later release to the same end.
 */
export const freezeDevice = async (releaseFolder) => {
  const [folder, dataDir] = [path.join(releaseFolder, 'device'), await mkdtemp(path.join(tmpdir(), 'sanara-'))];
  await cp(path.join(releaseFolder, 'data'), dataDir, { recursive: true });
  const { site, url, stop } = await startStandIn({ dataDir, sqliteFile: undefined, users: {}, logLevel: 'warn' });
  const signIn = (user) => bodyOf(apiClient(url).post('/auth/login', { ...user, password: TEST_PASSWORD }));
  const admin = apiClient(url, (await signIn(TEST_USERS.admin)).token);
  const phone = await createPhone(url).start(await signIn(TEST_USERS.clerk));
  const [{ villageId, specialtyId }] = (await bodyOf(admin.get('/students'))).items;
  const make = Object.assign(recordMaker(admin), { basics: async () => ({ villageId, specialtyId }) });
  const routes = await doFieldWork({ admin, make }, phone);

  await sql`pragma wal_checkpoint(truncate)`.execute(site.db);
  await mkdir(folder);
  await writeFile(path.join(folder, 'server.sqlite.gz'), gzipSync(await readFile(path.join(dataDir, 'sanara.sqlite'))));
  await writeFile(path.join(folder, 'device.sqlite.gz'), gzipSync(phone.database.serialize()));

  const expected = { unsent: phone.unsent.map(({ kind }) => kind), held: phone.reasons(), drafts: {}, answers: {} };
  for (const { name } of phone.rows('drafts')) expected.drafts[name] = await phone.loadDraft(name);
  await phone.reconnect();
  for (const route of routes) {
    const { text } = await admin.get(route);
    expected.answers[route] = JSON.parse(text, (key, value) => (CHOSEN_ON_ARRIVAL.includes(key) ? undefined : value));
  }
  await writeFile(path.join(folder, 'expected.json'), JSON.stringify(expected, null, 2));
  await stop();
  await rm(dataDir, { recursive: true });
};
