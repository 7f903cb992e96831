import { existsSync } from 'node:fs';
import { readdir, readlink, rm } from 'node:fs/promises';
import { DOCUMENT_KINDS } from '../../common/rules/students.js';
import { saveDocument } from '../../common/writes/documents.js';
import { attachDocument, greyPng, pdfOfSize } from '../../dev/sampleFiles.js';
import { documentsDir, storeFile } from '../services/storage/fileStore.js';
import { runWrite } from '../services/writes/runWrite.js';
import { backendPerFile } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { bytesOf, zipEntries } from './support/files.js';

const backend = backendPerFile();
const OPEN_FILES = '/proc/self/fd';

const pathOf = (course) => `/courses/${course.id}/documents.zip`;
const archiveOf = async (course, lang) => zipEntries(await bytesOf(backend.clerk.get(pathOf(course), { lang })));
const attach = (student, kind, bytes) => attachDocument(backend.clerk, student, kind, bytes).expect(201);
const attachBoth = (students, bytes) =>
  Promise.all(students.flatMap((student) => DOCUMENT_KINDS.map((kind) => attach(student, kind, bytes))));

/** An archive too large for the socket's buffers, so that it is still being sent when this resolves. */
const startLongDownload = async () => {
  const [students, bytes] = [await backend.make.students(2), pdfOfSize(8_000_000)];
  await attachBoth(students, bytes);
  const course = await backend.make.course({ students });
  const headers = { Authorization: `Bearer ${backend.sessions.clerk.token}` };
  return { students, bytes, response: await fetch(`${backend.url}/api${pathOf(course)}`, { headers }) };
};

test('the archive holds the enrolled students’ files, and lists what is missing in the language asked for', async () => {
  const students = await Promise.all(
    ['Aïssata Diallo', 'خديجة منت سالم'].map((fullName) => backend.make.student({ fullName })),
  );
  const course = await backend.make.course({ students, title: 'Tilapia' });
  await attachBoth([students[0], await backend.make.student()]);
  await attach(students[1], 'undertaking', greyPng());

  const files = await archiveOf(course, 'fr');
  expect(files.map(({ name }) => name)).toEqual([
    '1 - Aïssata Diallo - Engagement.pdf',
    '1 - Aïssata Diallo - Certificat.pdf',
    '2 - خديجة منت سالم - Engagement.png',
    'Documents manquants.txt',
  ]);
  expect(files[2].bytes).toEqual(greyPng());
  expect(String(files[3].bytes)).toMatch(/Tilapia\s+Il manque 1 document\s:\s+2 - خديجة منت سالم - Certificat\s+$/);
  await backend.viewer.get(pathOf(course)).expect(403);
});

test('names stay distinct, short and out of other folders', async () => {
  const students = [
    ...(await backend.make.students(2, { fullName: 'محمد '.repeat(20) })),
    await backend.make.student({ fullName: '../C:\\Sy/"Ba"?' }),
  ];
  await attachBoth(students);
  const names = (await archiveOf(await backend.make.course({ students }), 'ar')).map(({ name }) => name);

  expect(new Set(names).size).toBe(6);
  expect(names.filter((name) => /[\\/:"?]/.test(name) || Buffer.byteLength(name) > 255)).toEqual([]);
});

test('archives of many long names have the size that they announce, with and without ZIP64', async () => {
  const students = await backend.make.students(160, { fullName: 'محمد '.repeat(20) });
  const file = { fileKey: await storeFile(backend.site, pdfOfSize(99)), mimeType: 'application/pdf', sizeBytes: 99 };
  await runWrite(backend.site, null, async (tx) => {
    for (const { id } of students)
      for (const kind of DOCUMENT_KINDS) await saveDocument.apply(tx, { studentId: id, kind, ...file });
  });
  for (const capacity of [75, 160]) {
    const course = await backend.make.course({ students: students.slice(0, capacity), capacity });
    expect(await archiveOf(course, 'ar')).toHaveLength(capacity * 2);
  }
});

test('a course with no students still gives an archive that opens', async () => {
  const [list] = await archiveOf(await backend.make.course());
  expect(String(list.bytes)).toContain('No student is enrolled');
});

test('documents replaced during the download do not break it', async () => {
  const { students, bytes, response } = await startLongDownload();
  await attachBoth(students);
  const files = await zipEntries(Buffer.from(await response.arrayBuffer()));
  expect(files.map((file) => file.bytes.equals(bytes))).toEqual([true, true, true, true]);
});

(existsSync(OPEN_FILES) ? test : test.skip)('an abandoned download closes its files', async () => {
  const countOpen = async () => {
    const links = (await readdir(OPEN_FILES)).map((fd) => readlink(`${OPEN_FILES}/${fd}`).catch(() => ''));
    return (await Promise.all(links)).filter((file) => file.startsWith(documentsDir(backend.site))).length;
  };
  const { response } = await startLongDownload();
  expect(await countOpen()).toBeGreaterThan(0);
  await response.body.cancel();
  await eventually(async () => expect(await countOpen()).toBe(0));
});

test('a file that has left the disk is listed, and the rest is sent', async () => {
  const student = await backend.make.student();
  await attach(student, 'undertaking');
  await rm(documentsDir(backend.site), { recursive: true });
  await attach(student, 'certificate');

  const [certificate, list] = await archiveOf(await backend.make.course({ students: [student] }));
  expect(certificate.name).toMatch(/Certificate\.pdf$/);
  expect(String(list.bytes)).toContain('Undertaking (its file is no longer on the server)');
});
