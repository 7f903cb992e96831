// Saves what this release stores (a data folder with its snapshot, and an archive) and what it answers from that.
// The backups are encrypted to a throwaway key, which is in the data folder.
// backend/__tests__/releases.test.js holds every later release to it.
import { existsSync } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { addSmallRegister } from '../backend/__tests__/support/smallRegister.js';
import { VERSION } from '../backend/config/version.js';
import { takeNightlySnapshot } from '../backend/services/backups/nightly.js';
import { adoptKey, keyToShow } from '../backend/services/backups/recoveryKey.js';
import { archiveChunks } from '../backend/services/backups/writeArchive.js';
import { apiClient, bodyOf } from './apiClient.js';
import { addDemoAnswerIndicators, addDemoQuestions, inventAnswers } from './demoQuestions.js';
import { freezeDevice } from './freezeDevice.js';
import { seededChance } from './inventedPeople.js';
import { TEST_PASSWORD, TEST_USERS } from './logins.js';
import { day, recordMaker } from './records.js';
import { attachDocument, attachToCourse, greyPng } from './sampleFiles.js';
import { addTestUser, startStandIn } from './standIn.js';

const folder = fileURLToPath(new URL(`releases/${VERSION}`, import.meta.url));
if (existsSync(folder)) {
  console.error(`${folder} exists. Raise the version, or delete that folder if ${VERSION} is not released yet.`);
  process.exit(1);
}

const { site, url, sessions, stop } = await startStandIn({ sqliteFile: undefined, logLevel: 'warn' });
const admin = apiClient(url, sessions.admin.token);
const make = recordMaker(admin);
const post = (route, body) => bodyOf(admin.post(route, body));
const upload = (route, bytes, name) => bodyOf(admin.post(route).attach('file', Buffer.from(bytes), name));
const amend = async (route, change) => bodyOf(admin.put(route, { ...(await bodyOf(admin.get(route))), ...change }));
const answersAbout = async (about) => {
  await addDemoQuestions(admin, about);
  const questions = (await bodyOf(admin.get('/questions'))).items.filter((question) => question.about === about);
  return inventAnswers(seededChance(about), questions);
};

const { students, course } = await addSmallRegister({ admin, make });
const [student, courseRoute, scan] = [students[0], `/courses/${course.id}`, greyPng()];
const { villageId, municipalityId, stateId } = student;

const settings = { organisationName: 'Pêche continentale', publicUrl: 'https://sanara.example.org' };
await bodyOf(admin.put('/settings', { ...settings, followUpEnabled: true, followUpDays: 90, lockMinutes: 10 }));
await upload('/settings/logo', greyPng(), 'logo.png');
await bodyOf(attachDocument(admin, student, 'certificate', scan));
await amend(`/students/${student.id}`, { answers: await answersAbout('student') });
await post(`/duplicates/${students[1].id}/${students[2].id}/flag`);

await upload('/imports/regions', 'State,Department,Municipality,Village\nGorgol,Kaédi,Djéol,Guiraye\n', 'places.csv');
const pastCourse = [
  'Nom;Sexe;Né le;Village;Spécialité;Formation;Du;Au;Séances;Présences',
  'Demba Sow;H;25/03/1984;Guiraye;Net mending;Fumage;27/03/2023;04/04/2023;5;4',
];
await upload('/imports/participations', pastCourse.join('\n'), 'past.csv');

await post('/village-proposals', { name: 'Garak', parentId: municipalityId });
const cooperative = await post('/cooperatives', { name: 'Takku', villageId });
const misspelt = await post('/cooperative-proposals', { name: 'Takou', villageId });
await post(`/cooperatives/${misspelt.id}/merge`, { intoId: cooperative.id });

const project = await post('/projects', { name: 'River fund', startDate: day(-99), yearStartMonth: 7 });
const targets = { yearTargets: { [day(-99).slice(0, 4)]: 40 }, finalTarget: 120 };
await post('/indicators', { projectId: project.id, name: 'Reached', figure: 'people', ...targets });
await addDemoAnswerIndicators(admin);

// Ended and archived, the course reads the same on any later day.
await amend(courseRoute, { endDate: day(-1), plannedSessions: 1, projectId: project.id });
const sheet = await bodyOf(attachToCourse(admin, course, { kind: 'signedSheet', sessionDate: day(-1) }, scan));
const [{ code }] = (await post(`${courseRoute}/certificates`)).items;
await post(`${courseRoute}/archive`);

const taken = { studentId: student.id, courseId: course.id };
const item = await post('/items', { name: 'Gill net' });
await post('/handovers', { ...taken, itemId: item.id, quantity: 2, handedOn: day(-1) });
const interview = { outcome: 'interviewed', applying: true, note: 'Vend au marché.' };
await post('/follow-ups', { ...taken, ...interview, visitDate: day(0), answers: await answersAbout('followUp') });
const report = await post('/reports/kept', { from: day(-9), to: day(0) });

const limits = { regionIds: [stateId], figuresOnly: true };
const donor = await addTestUser(site, { email: 'donor@sanara.test', name: 'Ana Silva', role: 'viewer', ...limits });
const { key } = await post('/data-keys', { name: 'Ministry', projectId: project.id, regionIds: [stateId] });
const { deviceKeys } = await post('/auth/login', { ...TEST_USERS.clerk, password: TEST_PASSWORD });

const answers = {};
for (const route of [
  ...['/settings', '/settings/logo', '/regions', '/specialties', '/cooperatives', '/students', '/duplicates'],
  ...['/imports/regions', '/imports/participations', '/courses', '/data-keys', `/reports/kept/${report.id}`],
  ...['/projects', '/indicators', '/questions', '/items', '/handovers', '/follow-ups'],
  ...[sessions.clerk, donor].map(({ user }) => `/users/${user.id}`),
  ...[`/cooperatives/${misspelt.id}`, `/teachers/${course.leadTeacherId}`, `/certificates/${code}`],
  ...[`/students/${student.id}`, `/students/${student.id}/history`],
  ...['', '/enrollments', '/attachments', `/attendance?sessionDate=${day(-1)}`].map((part) => courseRoute + part),
]) {
  answers[route] = await bodyOf(admin.get(route));
}
const files = {
  [`/students/${student.id}/documents/certificate`]: scan.toString('base64'),
  [`${courseRoute}/attachments/${sheet.id}`]: scan.toString('base64'),
};
const keys = { deviceKeys, dataKey: { key, studentId: student.id } };

await mkdir(folder, { recursive: true });
await writeFile(path.join(folder, 'expected.json'), JSON.stringify({ answers, files, keys }, null, 2));
await adoptKey(site, await keyToShow(site));
await writeFile(path.join(folder, 'backup.zip.age'), archiveChunks(site));
await takeNightlySnapshot(site);
await sql`pragma wal_checkpoint(truncate)`.execute(site.db);
await cp(site.dataDir, path.join(folder, 'data'), { recursive: true, filter: (file) => !/-(wal|shm)$/.test(file) });
await stop();
await freezeDevice(folder);
console.log(`Saved ${folder}. Commit it, and never change it.`);
