// Saves what this release stores (a data folder with its snapshot, and an archive) and what it answers from that.
// backend/__tests__/releases.test.js holds every later release to it.
import { existsSync } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { addSmallRegister } from '../backend/__tests__/support/smallRegister.js';
import { VERSION } from '../backend/config/version.js';
import { takeNightlySnapshot } from '../backend/services/backups/nightly.js';
import { archiveChunks } from '../backend/services/backups/writeArchive.js';
import { apiClient, bodyOf } from './apiClient.js';
import { freezeDevice } from './freezeDevice.js';
import { day, recordMaker } from './records.js';
import { attachDocument, greyPng } from './sampleFiles.js';
import { startStandIn } from './standIn.js';

const folder = fileURLToPath(new URL(`releases/${VERSION}`, import.meta.url));
if (existsSync(folder)) {
  console.error(`${folder} exists. Raise the version, or delete that folder if ${VERSION} is not released yet.`);
  process.exit(1);
}

const { site, url, sessions, stop } = await startStandIn({ sqliteFile: undefined, logLevel: 'warn' });
const admin = apiClient(url, sessions.admin.token);
const { students, course } = await addSmallRegister({ admin, make: recordMaker(admin) });
const [student, courseRoute, scan] = [students[0], `/courses/${course.id}`, greyPng()];

await bodyOf(
  admin.put('/settings', { organisationName: 'Pêche continentale', publicUrl: 'https://sanara.example.org' }),
);
await bodyOf(admin.post('/settings/logo').attach('file', greyPng(), 'logo.png'));
await bodyOf(attachDocument(admin, student, 'certificate', scan));
const places = 'State,Department,Municipality,Village\nGorgol,Kaédi,Djéol,Guiraye\n';
await bodyOf(admin.post('/imports/regions').attach('file', Buffer.from(places), 'places.csv'));
// Ended and archived, the course reads the same on any later day.
await bodyOf(admin.put(courseRoute, { ...(await bodyOf(admin.get(courseRoute))), endDate: day(-1) }));
const [{ code }] = (await bodyOf(admin.post(`${courseRoute}/certificates`))).items;
await bodyOf(admin.post(`${courseRoute}/archive`));

const answers = {};
for (const route of [
  ...['/settings', '/settings/logo', '/regions', '/specialties', '/students', '/imports/regions'],
  ...[`/users/${sessions.clerk.user.id}`, `/teachers/${course.leadTeacherId}`, `/certificates/${code}`],
  ...[`/students/${student.id}`, `/students/${student.id}/history`],
  ...[courseRoute, `${courseRoute}/enrollments`, `${courseRoute}/attendance?sessionDate=${day(-1)}`],
]) {
  answers[route] = await bodyOf(admin.get(route));
}
const files = { [`/students/${student.id}/documents/certificate`]: scan.toString('base64') };

await mkdir(folder, { recursive: true });
await writeFile(path.join(folder, 'expected.json'), JSON.stringify({ answers, files }, null, 2));
await writeFile(path.join(folder, 'backup.zip'), archiveChunks(site));
await takeNightlySnapshot(site);
await sql`pragma wal_checkpoint(truncate)`.execute(site.db);
await cp(site.dataDir, path.join(folder, 'data'), { recursive: true, filter: (file) => !/-(wal|shm)$/.test(file) });
await stop();
await freezeDevice(folder);
console.log(`Saved ${folder}. Commit it, and never change it.`);
