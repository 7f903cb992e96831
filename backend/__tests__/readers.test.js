import { readdir } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { siteSeenBy } from '../config/database.js';
import { tableAsCsv } from '../services/dataOut/files.js';
import { findLikelyPairs } from '../services/duplicates/likelyPairs.js';
import { listHistory } from '../services/history/listHistory.js';
import { readAsFile, readAtLength, readBriefly } from '../services/readers/pool.js';
import { backendPerTest } from './support/backend.js';
import { eventually } from './support/eventually.js';

const api = backendPerTest({ sqliteFile: undefined });

const csvOf = async (table, site = api.site) =>
  (await readAsFile(site, tableAsCsv, { table, filters: {}, withNames: true, language: 'en' })).body;

const nothingIsLeftOnDisk = () =>
  eventually(async () => expect((await readdir(api.site.dataDir)).join()).not.toContain('scratch'));

test('downloads that nobody reads hold no worker, keep their moment, and leave nothing behind', async () => {
  const student = await api.make.student({ fullName: 'Mariem Sow' });
  const [first, ...others] = await Promise.all(Array.from({ length: 6 }, () => csvOf('people')));
  await api.clerk.put(`/students/${student.id}`, { ...student, fullName: 'Zeinabou Sow' }).expect(200);

  expect(await text(await csvOf('people'))).toContain('Zeinabou Sow');
  expect(await text(first)).toContain('Mariem Sow');
  for (const body of others) body.destroy();
  await nothingIsLeftOnDisk();
});

test('a worker reads only its caller’s places', async () => {
  const { state, village } = await api.make.place();
  await api.make.student({ fullName: 'Mariem Sow', villageId: village.id });
  await api.make.student({ fullName: 'Oumar Kane' });
  const file = await text(await csvOf('people', await siteSeenBy(api.site, { role: 'clerk', regionIds: [state.id] })));
  expect(file.match(/Mariem Sow|Oumar Kane/g)).toEqual(['Mariem Sow']);
});

test('a fault keeps its code, and fails a file that has begun rather than ending it short', async () => {
  await api.make.course({ students: await api.make.students(1) });
  for (const table of ['history', 'attendance']) await sql`drop table ${sql.id(table)}`.execute(api.site.db);
  const missingTable = { code: expect.stringMatching(/SQLITE_ERROR|ER_NO_SUCH_TABLE/) };

  await expect(readBriefly(api.site, listHistory, {})).rejects.toMatchObject(missingTable);
  await expect(text(await csvOf('marks'))).rejects.toMatchObject(missingTable);
  await nothingIsLeftOnDisk();
});

test('long work is dropped if its caller has left when its turn comes', async () => {
  const dropped = { code: 'unreadable_request' };
  await expect(readAtLength(api.site, findLikelyPairs, {}, () => true)).rejects.toMatchObject(dropped);
  await expect(readAsFile(api.site, tableAsCsv, {}, () => true)).rejects.toMatchObject(dropped);
  await nothingIsLeftOnDisk();
});
