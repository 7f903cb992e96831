import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { WRITES } from '../common/writes/index.js';
import { createPhone } from '../mobile/services/offline/__tests__/support/phone.js';
import { newKey, ringStoreOn } from '../mobile/services/offline/__tests__/support/ringStore.js';
import { ownerOf } from '../mobile/services/offline/engine.js';
import { createKeyring } from '../mobile/services/offline/keys/keyring.js';
import { apiClient, bodyOf } from './apiClient.js';
import { goOnFieldTrip } from './fieldTrip.js';
import { TEST_PASSWORD, TEST_USERS } from './logins.js';
import { recordMaker } from './records.js';
import { startStandIn } from './standIn.js';

const CHOSEN_ON_ARRIVAL = ['id', 'enrollmentId', 'enrolledAt', 'updatedAt', 'uploadedAt'];

/** A ring that the password, a PIN and the site's keys each open. */
const makeLock = async (session) => {
  const [rings, pin] = [new Map(), '271828'];
  const keyring = createKeyring({ store: ringStoreOn(rings), newKey });
  const opened = await keyring.signIn({
    owner: ownerOf(session),
    password: TEST_PASSWORD,
    deviceKeys: session.deviceKeys,
  });
  await keyring.setPin(opened, pin);
  return { rings: [...rings], pin, opened };
};

const requireEveryKind = (unsent) => {
  const missing = Object.keys(WRITES).filter((kind) => WRITES[kind].queued && !unsent.includes(kind));
  if (missing.length > 0) throw new Error(`Add these writes to dev/fieldTrip.js: ${missing.join(', ')}.`);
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
  const { routes, files } = await goOnFieldTrip({ admin, make }, phone);

  await sql`pragma wal_checkpoint(truncate)`.execute(site.db);
  await mkdir(folder);
  await writeFile(path.join(folder, 'server.sqlite.gz'), gzipSync(await readFile(path.join(dataDir, 'sanara.sqlite'))));
  await writeFile(path.join(folder, 'device.sqlite.gz'), gzipSync(phone.database.serialize()));

  const [unsent, lock] = [phone.unsent.map(({ kind }) => kind), await makeLock(phone.session)];
  requireEveryKind(unsent);
  const expected = { unsent, held: phone.reasons(), drafts: {}, answers: {}, files, lock };
  for (const { name } of phone.rows('drafts')) expected.drafts[name] = await phone.loadDraft(name);
  await phone.reconnect();
  await phone.sendFiles();
  for (const route of routes) {
    const { text } = await admin.get(route);
    expected.answers[route] = JSON.parse(text, (key, value) => (CHOSEN_ON_ARRIVAL.includes(key) ? undefined : value));
  }
  await writeFile(path.join(folder, 'expected.json'), JSON.stringify(expected, null, 2));
  await stop();
  await rm(dataDir, { recursive: true });
};
