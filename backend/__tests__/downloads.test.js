import supertest from 'supertest';
import { findRows } from '../../common/queries/rows.js';
import { bodyOf } from '../../dev/apiClient.js';
import { attachDocument } from '../../dev/sampleFiles.js';
import { runWrite } from '../services/writes/runWrite.js';
import { backendPerTest, startBackend } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { bytesOf, sheetsOf } from './support/files.js';

// On a file, as in service, SQLite reads through a second connection.
const backend = backendPerTest({ sqliteFile: undefined });
const EXPORT = '/students/export.xlsx';

const linkTo = async (client, url) => (await bodyOf(client.post('/download-links', { url }))).url;
const follow = (link) => supertest(backend.url).get(link);

test('a link gives its file once, and holds no token', async () => {
  await Promise.all(["Coumba N'Diaye", 'Oumar Kane'].map((fullName) => backend.make.student({ fullName })));
  const link = await linkTo(backend.viewer, `${EXPORT}?lang=fr&search=coumba n'diayé`);
  expect(link).not.toContain(backend.sessions.viewer.token);

  const { Apprenants } = await sheetsOf(await bytesOf(follow(link)));
  expect(Apprenants.map(([name]) => name)).toEqual(['Nom complet', "Coumba N'Diaye"]);
  expect((await follow(link).expect(401)).body.code).toBe('link_expired');
});

test('of several requests for one link at once, one succeeds', async () => {
  const link = await linkTo(backend.clerk, EXPORT);
  const answers = await Promise.all([1, 2, 3, 4].map(() => follow(link)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test('a link opens only its own address, and never writes', async () => {
  const { id } = await backend.make.student();
  const link = await linkTo(backend.admin, `/students/${id}`);
  await follow(link.replace(`/${id}`, '')).expect(401);
  await supertest(backend.url).delete(link).expect(401);
  await backend.admin.post('/download-links', { url: 'students' }).expect(400);
  await backend.nobody.post('/download-links', { url: EXPORT }).expect(401);
});

test('a link is held to the role that its route asks for, and ends with its sign-in', async () => {
  const archive = `/courses/${(await backend.make.course()).id}/documents.zip`;
  await follow(await linkTo(backend.viewer, archive)).expect(403);
  await follow(await linkTo(backend.clerk, archive)).expect(200);

  const link = await linkTo(backend.clerk, archive);
  await backend.clerk.post('/auth/logout').expect(204);
  await follow(link).expect(401);
});

test('a link lasts a minute, and is then forgotten', async () => {
  const { url, expiresAt } = await bodyOf(backend.clerk.post('/download-links', { url: EXPORT }));
  expect(Date.parse(expiresAt) - Date.now()).toBeLessThanOrEqual(60_000);
  const past = new Date(Date.now() - 1).toISOString();
  await backend.site.db.updateTable('downloadLinks').set({ expiresAt: past }).execute();
  await follow(url).expect(401);

  await linkTo(backend.clerk, EXPORT);
  expect(await findRows(backend.site.reader, 'downloadLinks', {})).toHaveLength(1);
});

test('a download does not wait for a long write, and history then notes it with no personal value', async () => {
  const student = await backend.make.student({ fullName: 'Aïssata Diallo' });
  await attachDocument(backend.clerk, student, 'certificate').expect(201);
  await runWrite(backend.site, null, async () => {
    await backend.clerk.get(EXPORT, { search: 'Diallo' }).expect(200);
    await backend.clerk.get(`/students/${student.id}/documents/certificate`).expect(200);
  });

  await eventually(async () => {
    const notes = await findRows(backend.site.reader, 'history', { action: 'download' });
    expect(notes.map(({ entity, studentId, userId }) => [entity, studentId, userId]).sort()).toEqual([
      ['documents', student.id, backend.sessions.clerk.user.id],
      ['studentSpreadsheet', null, backend.sessions.clerk.user.id],
    ]);
    expect(JSON.stringify(notes)).not.toContain('Diallo');
  });
});

test('a server that stops just after a download still notes it', async () => {
  const errors = [];
  const { site, clerk, stop } = await startBackend({ sqliteFile: undefined });
  site.log.error = (message) => errors.push(message);
  let stopping;
  await runWrite(site, null, async () => {
    await clerk.get(EXPORT).expect(200);
    stopping = stop();
  });
  await stopping;
  expect([errors, site.unfinished.size]).toEqual([[], 0]);
});

test('a title becomes a safe file name, and an unknown language is refused', async () => {
  const { id } = await backend.make.course({ title: 'تربية "A/B"; x=..\\[1]' });
  const { headers } = await backend.clerk.get(EXPORT, { courseId: id }).expect(200);
  expect(decodeURIComponent(headers['sanara-file-name'])).toBe('Students - تربية A B ; x=.. 1.xlsx');
  expect(headers['content-disposition']).toMatch(/^attachment; filename="[^"]+\.xlsx"; filename\*=UTF-8''\S+$/);
  expect((await backend.clerk.get(EXPORT, { lang: 'de' }).expect(400)).body.fieldCodes).toEqual({ lang: 'invalid' });
});

test('a long Arabic title keeps its end in the name of a file', async () => {
  const course = await backend.make.course({ title: 'دورة تدريبية في تربية الأسماك وإصلاح الشباك، الفوج 2' });
  const { headers } = await backend.viewer.get(EXPORT, { courseId: course.id, lang: 'ar' });
  expect(decodeURIComponent(headers['sanara-file-name'])).toBe(`المتدربون - ${course.title}.xlsx`);
});
