import { once } from 'node:events';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { sql } from 'kysely';
import { insertRows } from '../../common/writes/writer.js';
import { refreshStatistics } from '../config/database.js';
import { readConfig } from '../config/environment.js';
import { explainFault } from '../config/faults.js';
import { atTheEnd, backendOnDisk, emptyFolder, refusal, sanara, serverProcess } from './support/operator.js';
import { createTestDatabase, MYSQL_SERVER, onServer } from './support/testDatabase.js';

const serve = async (settings) => sanara({ SANARA_DATA: await emptyFolder(), ...settings }, 'serve');

test.each([
  ['PORT', '70000'],
  ['PORT', '0x50'],
  ['DATABASE_URL', 'postgres://db/sanara'],
  ['DATABASE_URL', 'mysql://sanara:100%@db/sanara'],
  ['SANARA_DATA', '/opt/sanara/node_modules/sanara/data'],
  ['SNAPSHOT_DIR', 'node_modules/snapshots'],
  ['SNAPSHOTS_KEPT', '-1'],
  ['SNAPSHOT_RESERVE_MB', '1 GB'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '10.0.0.1/33'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name} must`);
});

test.each([
  'ER_ACCESS_DENIED_ERROR',
  'ER_PLUGIN_IS_NOT_LOADED',
  'ER_NOT_SUPPORTED_AUTH_MODE',
  'AUTH_SWITCH_PLUGIN_ERROR',
  'ER_ACCOUNT_HAS_BEEN_LOCKED',
  'ER_MUST_CHANGE_PASSWORD_LOGIN',
  'ER_HOST_NOT_PRIVILEGED',
])('%s from MySQL is explained as a refused account', (code) => {
  expect(explainFault({ code }, { databaseUrl: 'mysql://db/sanara' })).toContain('refused the account');
});

test('only a proxy on the same machine is believed, unless others are named', () => {
  const trusted = (TRUST_PROXY) => readConfig({ TRUST_PROXY }).trustProxy;
  expect(['', 'none', '10.0.0.0/8, ::1'].map(trusted)).toEqual([['loopback'], [], ['10.0.0.0/8', '::1']]);
});

test('every setting is in the example file and in the manual', async () => {
  const names = new Set();
  readConfig(new Proxy({}, { get: (_env, name) => void names.add(name) }));
  expect(names).toContain('PORT');
  for (const file of ['.env.example', 'docs/operations.md']) {
    const text = await readFile(new URL(`../../${file}`, import.meta.url), 'utf8');
    expect([...names].filter((name) => !text.includes(name))).toEqual([]);
  }
});

describe('the command explains in one sentence', () => {
  test('a bad setting in .env, and an .env that cannot be read', async () => {
    const [mistyped, unreadable] = [await emptyFolder(), await emptyFolder()];
    await writeFile(path.join(mistyped, '.env'), 'SNAPSHOTS_KEPT=seven');
    await mkdir(path.join(unreadable, '.env'));
    expect(await serve({ cwd: mistyped })).toEqual(refusal('SNAPSHOTS_KEPT must be a number'));
    expect(await serve({ cwd: unreadable })).toEqual(refusal('cannot be read'));
  });

  test('a taken port, and a database that does not answer, without its password', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    const { port } = other.address();
    const onTakenPort = await serve({ PORT: port });
    await once(other.close(), 'close');
    expect(onTakenPort).toEqual(refusal('already in use'));

    const outcome = await serve({ DATABASE_URL: `mysql://sanara:hidden@127.0.0.1:${port}/sanara` });
    expect(outcome).toEqual(refusal('cannot be reached'));
    expect(outcome.stderr).not.toContain('hidden');
  });

  test('a data folder that cannot be made or written, and a damaged database', async () => {
    const folder = await emptyFolder();
    const file = path.join(folder, 'sanara.sqlite');
    await writeFile(file, 'not a database'.repeat(100));
    expect(await serve({ SANARA_DATA: path.join(file, 'data') })).toEqual(refusal('cannot use'));
    expect(await serve({ SANARA_DATA: folder })).toEqual(refusal('is damaged'));
    await rename(file, path.join(folder, 'documents'));
    expect(await serve({ SANARA_DATA: folder })).toEqual(refusal('cannot use .*documents'));
  });

  test('a database that is newer than the program', async () => {
    const { site, settings } = await backendOnDisk();
    await insertRows(site.db, 'kysely_migration', [{ name: '999-future', timestamp: new Date().toISOString() }]);
    expect(await serve(settings)).toEqual(refusal('newer version'));
    expect(await sanara(settings, 'backup', path.join(site.dataDir, 'a.zip'))).toEqual(refusal('newer version'));
  });

  test('a SQLite that was built for another version of Node', async () => {
    const otherNode = path.join(await emptyFolder(), 'otherNode.cjs');
    const fault = "Object.assign(new Error('NODE_MODULE_VERSION'), { code: 'ERR_DLOPEN_FAILED' })";
    await writeFile(otherNode, `process.dlopen = () => { throw ${fault}; };`);
    expect(await serve({ NODE_OPTIONS: `--require "${otherNode}"` })).toEqual(refusal('npm rebuild better-sqlite3'));
  });

  if (MYSQL_SERVER) {
    test('a MySQL server that DATABASE_CA does not vouch for', async () => {
      const DATABASE_CA = path.join(await emptyFolder(), 'ca.pem');
      await writeFile(DATABASE_CA, rootCertificates[0]);
      const DATABASE_URL = new URL('sanara', MYSQL_SERVER).href;
      expect(await serve({ DATABASE_URL, DATABASE_CA })).toEqual(refusal('check DATABASE_CA'));
    });

    test('a MySQL database or account that does not exist', async () => {
      const url = new URL('sanara_never_created', MYSQL_SERVER);
      expect(await serve({ DATABASE_URL: url.href })).toEqual(refusal('create it first'));
      Object.assign(url, { username: 'sanara_nobody', password: 'mistyped' });
      expect(await serve({ DATABASE_URL: url.href })).toEqual(refusal('refused the account'));
    });
  }
});

if (MYSQL_SERVER) {
  // MySQL 8 asks more of an account's first sign-in since it started than of later ones.
  test('it starts with a MySQL account that has a password and has never signed in', async () => {
    const { databaseUrl, drop } = await createTestDatabase();
    const url = new URL(databaseUrl);
    const name = url.pathname.slice(1);
    await onServer(`create user ${name}@localhost identified by 'a long password'`);
    atTheEnd(() => onServer(`drop user ${name}@localhost`).then(drop));
    await onServer(`grant all on ${name}.* to ${name}@localhost`);
    Object.assign(url, { username: name, password: 'a long password' });

    const server = await serverProcess({ SANARA_DATA: await emptyFolder(), DATABASE_URL: url.href });
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
  });
}

test('SQLite plans reads by fresh statistics, also once a table has grown', async () => {
  const { site } = await backendOnDisk({ databaseUrl: undefined, users: {} });
  const planAfter = async (length, idsOf) => {
    const entry = { at: '', action: 'create', entity: 'attendance', stamp: 1 };
    await insertRows(
      site.db,
      'history',
      Array.from({ length }, (_, index) => ({ ...entry, ...idsOf(`${index}`) })),
    );
    await refreshStatistics(site);
    const query = `explain query plan select * from history where studentId = '${length}' and courseId = '1'`;
    return (await sql.raw(query).execute(site.reader)).rows[0].detail;
  };
  expect(await planAfter(50, (id) => ({ studentId: id, courseId: 'same' }))).toContain('history_student');
  expect(await planAfter(3000, (id) => ({ studentId: 'same', courseId: id }))).toContain('history_course');
});
