import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { VERSION } from '../../../../../backend/config/version.js';
import { prepareDatabase } from '../../storage/database.js';
import { openEngine, ownerOf } from '../../engine.js';
import { clearDevice } from '../../queue/erasure.js';
import { createHttpClient } from '../../link/httpClient.js';
import { createLink } from '../../link/link.js';
import { casesOf } from '../../review/cases.js';
import { DECISIONS } from '../../review/decisions.js';
import { createRoom } from '../../storage/room.js';
import { NETWORKS, WRITE_FAULTS } from './network.js';
import { asExpoDatabase } from './nodeSqlite.js';

const ADAPTERS = { ...NETWORKS, ...WRITE_FAULTS };
// A database in memory has no journal on disk.
const NO_SPARE_FILES = { hold: async () => {}, release: async () => {} };

/**
 * The app's engine on an in-memory database. A test sets `network` (a name in ADAPTERS, or a function from a request
 * to one or to an adapter), `clockError`, `pageSize`, and `statementsToLive`, after which the app is killed.
 */
export const createPhone = (url, database = new Database(':memory:')) => {
  let controller;

  const kill = () => {
    controller?.abort();
    if (database.inTransaction) database.exec('rollback');
  };

  const phone = {
    database,
    version: VERSION,
    quickMs: Infinity,
    network: 'up',
    clockError: 0,
    patience: 30_000,
    statementsToLive: Infinity,
    requests: [],
    changes: [],

    async start(session = phone.session) {
      kill();
      controller = new AbortController();
      const { signal } = controller;
      const onStatement = () => {
        if (!signal.aborted && phone.statementsToLive-- === 0) kill();
        if (signal.aborted) throw new Error('The app was killed.');
      };
      const adapter = async (config) => {
        if (config.url === '/changes') config.params.limit = phone.pageSize ?? config.params.limit;
        phone.requests.push(config);
        const network = typeof phone.network === 'function' ? await phone.network(config) : phone.network;
        return (ADAPTERS[network] ?? network)(config);
      };
      const link = createLink({ deviceTime: () => Date.now() + phone.clockError, quickMs: phone.quickMs });
      const client = createHttpClient({
        baseURL: `${url}/api`,
        headers: { Authorization: `Bearer ${session.token}`, 'Sanara-App': phone.version },
        proxy: false,
        adapter,
        onReply: link.onReply,
        onFailure: link.onFailure,
      });

      Object.assign(phone, { session, link, client, signal, statementsToLive: Infinity });
      const db = await prepareDatabase(asExpoDatabase(database, onStatement));
      phone.room = createRoom(db, NO_SPARE_FILES, (status) => Object.assign(phone, status));
      const engine = await openEngine({
        db,
        client,
        link,
        room: phone.room,
        signal,
        newId: randomUUID,
        owner: ownerOf(session),
        userId: session.user.id,
        onStatus: (status) => Object.assign(phone, status),
        onChange: (tables) => phone.changes.push(tables),
        onUser: (user) => Object.assign(phone, { user }),
        requestSync: () => {},
        patience: phone.patience,
      });
      return Object.assign(phone, engine);
    },

    async clear({ isLost = false } = {}) {
      kill();
      await clearDevice(await prepareDatabase(asExpoDatabase(database)), { isLost });
    },

    save: async (kind, input) => (await phone.saveAll([[kind, input]]))[0],

    reconnect() {
      phone.network = 'up';
      return phone.sync();
    },

    rows: (table) =>
      database
        .prepare(`select * from ${table}`)
        .all()
        .map((row) => ({ ...row })),
    reasons: () => phone.held.map(({ kind, refusal }) => `${kind}: ${refusal.code}`),
    cases: () => casesOf(phone.held),

    /** Takes a decision of decisions.js for the first case that offers it. */
    choose(name, ...choices) {
      const offering = phone.cases().find((reviewCase) => reviewCase.decisions.includes(name));
      return phone.decide(DECISIONS[name](offering, ...choices));
    },
  };
  return phone;
};
