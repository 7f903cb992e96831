import { Factory, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import loadModule from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import wasmAddress from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm';
import { AccessHandlePoolVFS } from '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js';
import { expose, proxy } from 'comlink';

// The folder in which release 0.2.1 kept its files.
const POOL = 'expo-sqlite';
// A new database, its journal, and the journal of one that it takes over.
const SPARE_FILES = 3;
// The second is Safari's.
const HELD_FILE_ERRORS = ['NoModificationAllowedError', 'InvalidStateError'];
const PAUSE_MS = 50;
const MOST_TRIES = 200;

// A closing page gives up its claim on the storage before its worker lets go of the files.
const openPool = async (wasm, tries = 1) => {
  try {
    return await AccessHandlePoolVFS.create(POOL, wasm);
  } catch (error) {
    if (!HELD_FILE_ERRORS.includes(error.name) || tries === MOST_TRIES) throw error;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    return openPool(wasm, tries + 1);
  }
};

const load = async () => {
  const wasm = await loadModule({ locateFile: () => wasmAddress });
  const sqlite = Factory(wasm);
  // A browser compiles each function when it first runs. This has that done while the page is still loading.
  const db = await sqlite.open_v2(':memory:');
  await sqlite.exec(db, 'pragma user_version; select type, count(*) from sqlite_schema group by type');
  await sqlite.close(db);
  return { wasm, sqlite };
};

const loaded = load();

const start = async () => {
  const { wasm, sqlite } = await loaded;
  const pool = await openPool(wasm);
  sqlite.vfs_register(pool);
  // Puts the cipher between SQLite and the pool, and makes that the default.
  wasm.ccall('sqlite3mc_vfs_create', 'int', ['string', 'int'], [POOL, 1]);
  return { sqlite, pool };
};

let starting;

// Not before the page asks, since another tab may have the files.
const started = () => (starting ??= start());

const connectionTo = (sqlite, opened) => {
  let db = opened;
  const prepared = new Map();

  const prepare = async (sql) => {
    for await (const statement of sqlite.statements(db, sql, { unscoped: true })) return statement;
  };

  const run = async (sql, parameters) => {
    if (!db) throw new Error('The database is closed.');
    if (!prepared.has(sql)) prepared.set(sql, await prepare(sql));
    const statement = prepared.get(sql);
    parameters.forEach((value, index) => sqlite.bind(statement, index + 1, value ?? null));
    const rows = [];
    for (let columns; (await sqlite.step(statement)) === SQLITE_ROW;) {
      columns ??= sqlite.column_names(statement);
      const row = {};
      sqlite.row(statement).forEach((value, index) => (row[columns[index]] = value));
      rows.push(row);
    }
    await sqlite.reset(statement);
    sqlite.clear_bindings(statement);
    return rows;
  };

  const forget = async (sql) => {
    const statement = prepared.get(sql);
    if (prepared.delete(sql)) await sqlite.finalize(statement);
  };

  return {
    run,
    forget,
    runOnce: (sql, parameters) => run(sql, parameters).finally(() => forget(sql)),
    exec: (sql) => sqlite.exec(db, sql),
    async close() {
      db = null;
      for (const sql of prepared.keys()) await forget(sql);
      await sqlite.close(opened);
    },
  };
};

expose({
  warmUp: () => void started(),

  async open(name) {
    const { sqlite, pool } = await started();
    // With full storage, a database that is already there still opens.
    await pool.addCapacity(pool.getSize() + SPARE_FILES - pool.getCapacity()).catch(() => {});
    return proxy(connectionTo(sqlite, await sqlite.open_v2(name)));
  },

  async exists(name) {
    const answer = new DataView(new ArrayBuffer(4));
    (await started()).pool.jAccess(name, 0, answer);
    return answer.getInt32(0, true) === 1;
  },

  async remove(name) {
    for (const file of [name, `${name}-journal`]) (await started()).pool.jDelete(file);
  },
});
