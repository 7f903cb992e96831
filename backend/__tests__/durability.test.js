import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import winston from 'winston';
import { countRows, findRow } from '../../common/queries/rows.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { seededChance } from '../../dev/inventedPeople.js';
import { TEST_USERS } from '../../dev/logins.js';
import { recordMaker } from '../../dev/records.js';
import { addTestUser } from '../../dev/standIn.js';
import { attachDocument, pdfOfSize } from '../../dev/sampleFiles.js';
import { openSite } from '../config/site.js';
import { documentPath } from '../services/storage/fileStore.js';
import {
  atTheEnd,
  backUp,
  contentsOf,
  digest,
  emptyFolder,
  filledBackend,
  restore,
  serverProcess,
  storedFiles,
} from './support/operator.js';
import { createTestDatabase } from './support/testDatabase.js';

const KILLS = Number(process.env.TEST_KILLS ?? 3);

const expectSoundDatabase = async ({ db, engine }) => {
  if (engine === 'sqlite')
    expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
};

/** Adds students and replaces their documents until the server dies. `promised` gets what each may now hold. */
const workUntilKilled = async (client, fields, promised, onUpload) => {
  const answerTo = (request) => request.catch(() => null);
  for (let created; (created = await answerTo(client.post('/students', fields)));) {
    expect(created.status).toBe(201);
    const { id } = created.body;
    promised.set(id, [null]);
    for (const bytes of [pdfOfSize(50_000), pdfOfSize(50_000)]) {
      promised.get(id).push(digest(bytes));
      const uploaded = await answerTo(attachDocument(client, { id }, 'undertaking', bytes));
      if (!uploaded) return;
      expect(uploaded.ok).toBe(true);
      promised.set(id, [digest(bytes)]);
      onUpload();
    }
  }
};

test(
  `${KILLS} kills during writes and uploads lose nothing acknowledged, and leave no record without its file`,
  async () => {
    const [dataDir, { databaseUrl, drop }] = [await emptyFolder(), await createTestDatabase()];
    atTheEnd(drop);
    // Closed in between, so that each server has to recover the database by itself.
    const withSite = (work) => openSite({ dataDir, databaseUrl }).then((site) => work(site).finally(site.close));
    const { token } = await withSite((site) => addTestUser(site, TEST_USERS.admin));
    const [chance, promised] = [seededChance('kills'), new Map()];

    for (let kill = 0, fields; kill < KILLS; kill++) {
      const server = await serverProcess({ SANARA_DATA: dataDir, DATABASE_URL: databaseUrl ?? '' });
      const client = apiClient(server.url, token);
      fields ??= await recordMaker(client).studentFields();
      let clerks;
      await new Promise((onUpload, reject) => {
        clerks = Promise.all([1, 2, 3, 4].map(() => workUntilKilled(client, fields, promised, onUpload)));
        clerks.catch(reject);
      });
      await sleep(chance.below(150));
      await server.stop('SIGKILL');
      await clerks;
    }

    await withSite(async (site) => {
      for (const [id, possible] of promised) {
        expect(await countRows(site.db, 'students', { id })).toBe(1);
        const record = await findRow(site.db, 'documents', { studentId: id });
        expect(possible).toContain(record ? digest(await readFile(documentPath(site, record.fileKey))) : null);
      }
      await expectSoundDatabase(site);
    });
  },
  60_000 + KILLS * 10_000,
);

describe('when SQLite has no room to grow', () => {
  const setUp = async () => {
    const backend = await filledBackend({ databaseUrl: undefined, log: winston.createLogger({ silent: true }) });
    return { ...backend, limitPages: (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(backend.site.db) };
  };

  test('a write is told that the disk is full, reads go on, and the same write lands once there is room', async () => {
    const { site, admin, make, limitPages } = await setUp();
    const fields = await make.studentFields();
    const create = (key) => admin.post('/students', fields).set('Idempotency-Key', `${key}`);
    await limitPages(1);
    let saved = 0;
    while ((await create(saved)).ok) saved++;

    expect(await create(saved)).toMatchObject({ status: 507, body: { code: 'disk_full' } });
    expect((await bodyOf(admin.get('/students'))).total).toBe(3 + saved);
    await limitPages(1_000_000);
    expect((await create(saved)).status).toBe(201);
    await expectSoundDatabase(site);
  });

  test('a restore fails whole, and takes its files away again', async () => {
    const [source, { site, limitPages }] = [await setUp(), await setUp()];
    await source.make.students(60);
    const before = [await contentsOf(site), await storedFiles(site)];
    await limitPages(1);
    await expect(restore(site, await backUp(source.site))).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect([await contentsOf(site), await storedFiles(site)]).toEqual(before);
  });
});
