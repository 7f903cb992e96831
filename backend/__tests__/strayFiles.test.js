import path from 'node:path';
import { sql } from 'kysely';
import { bodyOf } from '../../dev/apiClient.js';
import { attachDocument, pdfOfSize } from '../../dev/sampleFiles.js';
import { openSite } from '../config/site.js';
import { recordedFileKeys, storeFile, sweepStrayFiles } from '../services/storage/fileStore.js';
import {
  atTheEnd,
  backendOnDisk,
  backUp,
  contentsOf,
  filledBackend,
  restore,
  storedFiles,
} from './support/operator.js';

const TWO_HOURS = 2 * 60 * 60 * 1000;

const sweepLater = (site) => sweepStrayFiles(site, Date.now() + TWO_HOURS);

const expectOnlyRecordedFiles = async (site) =>
  expect((await storedFiles(site)).sort()).toEqual((await recordedFileKeys(site.reader)).sort());

/** Runs `work` until its transaction has committed, and nothing of it after that, as a kill would. */
const killedAfterCommit = (site, work) =>
  new Promise((resolve, reject) => {
    const { db } = site;
    const execute = async (steps) => {
      await db.transaction().execute(steps);
      site.db = db;
      resolve();
      return new Promise(() => {});
    };
    site.db = { withPlugin: () => site.db, transaction: () => ({ execute }) };
    work().catch(reject);
  });

const otherDatabaseOn = async ({ dataDir }, name) => {
  const site = await openSite({ dataDir, sqliteFile: path.join(dataDir, name) });
  atTheEnd(site.close);
  return site;
};

test('the files that a killed restore replaced are swept, even after a second restore', async () => {
  const { site } = await filledBackend();
  const [file, contents] = [await backUp(site), await contentsOf(site)];
  await killedAfterCommit(site, () => restore(site, file));
  await restore(site, file);

  expect(await sweepLater(site)).toBe(3);
  await expectOnlyRecordedFiles(site);
  expect(await contentsOf(site)).toEqual(contents);
});

const RELEASES = {
  replacement: ({ admin }, student) => attachDocument(admin, student, 'undertaking'),
  'deletion of a document': ({ admin }, { id }) => admin.delete(`/students/${id}/documents/undertaking`),
  'deletion of a student': ({ admin }, { id }) => admin.delete(`/students/${id}`),
  async merge({ admin }, kept, other) {
    const url = `/duplicates/${kept.id}/${other.id}`;
    const { version, clashes } = await bodyOf(admin.get(url));
    const choices = Object.fromEntries(clashes.map(({ key }) => [key, 'kept']));
    return bodyOf(admin.post(`${url}/merge`, { version, choices }));
  },
};

test.each(Object.keys(RELEASES))('the file left by a killed %s is swept', async (release) => {
  const backend = await backendOnDisk();
  const students = await backend.make.students(2);
  for (const student of students) await bodyOf(attachDocument(backend.admin, student, 'undertaking'));
  await killedAfterCommit(backend.site, () => RELEASES[release](backend, ...students));

  expect(await sweepLater(backend.site)).toBe(1);
  await expectOnlyRecordedFiles(backend.site);
});

test('a file whose record has not come is swept only once no backend can still be about to write it', async () => {
  const { site } = await filledBackend();
  await storeFile(site, pdfOfSize());

  expect(await sweepStrayFiles(site)).toBe(0);
  expect(await sweepLater(site)).toBe(1);
  await expectOnlyRecordedFiles(site);
});

test('an empty database sweeps nothing from the folder of another', async () => {
  const { site } = await filledBackend();
  const file = await backUp(site);
  await killedAfterCommit(site, () => restore(site, file));
  const files = await storedFiles(site);

  await sweepLater(await otherDatabaseOn(site, 'empty.sqlite'));
  expect(await storedFiles(site)).toEqual(files);
});

test('an older copy of the database sweeps none of the documents added since', async () => {
  const { site, admin, make } = await filledBackend({ databaseUrl: undefined });
  await sql`vacuum into ${path.join(site.dataDir, 'older.sqlite')}`.execute(site.db);
  await bodyOf(attachDocument(admin, await make.student(), 'undertaking'));

  expect(await sweepLater(await otherDatabaseOn(site, 'older.sqlite'))).toBe(0);
  await expectOnlyRecordedFiles(site);
});
