import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { emptyFolder } from '../../../../../backend/__tests__/support/operator.js';
import { bodyOf } from '../../../../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../../../../dev/logins.js';
import { ownerOf } from '../../engine.js';
import { createKeyring } from '../../keys/keyring.js';
import { createDatabases } from '../../storage/databases.js';
import { asExpoDatabase } from './nodeSqlite.js';
import { createPhone } from './phone.js';
import { newKey, ringStoreOn } from './ringStore.js';

/**
 * A device's keyring and databases, in a folder. SQLite has no cipher here, so each file only remembers its key and
 * refuses any other. A test sets `uptime`, `isFull`, and `stepsToLive`, after which the app is killed.
 */
export const createLockedPhone = async () => {
  const folder = await emptyFolder();
  const [rings, keys, connections] = [new Map(), new Map(), new Map()];
  const pathOf = (name) => path.join(folder, name);
  const step = () => {
    if (device.stepsToLive-- <= 0) throw new Error('The app was killed.');
  };

  const store = ringStoreOn(rings, () => {
    step();
    if (device.isFull) throw new Error('There is no room.');
  });

  const files = {
    async open({ name, key }) {
      step();
      if (keys.has(name) && keys.get(name) !== key) throw new Error('file is not a database');
      keys.set(name, key);
      connections.set(name, new Database(pathOf(name)));
      const sqlite = asExpoDatabase(connections.get(name), step);
      return { ...sqlite, execAsync: (text) => sqlite.execAsync(text.replace('= full', '= off')) };
    },
    locate: ({ name }) => ({ path: pathOf(name), key: '' }),
    exists: async ({ name }) => existsSync(pathOf(name)),
    async remove({ name }) {
      step();
      rmSync(pathOf(name));
    },
  };

  const device = {
    pathOf,
    rings,
    uptime: 0,
    faults: [],
    fileNames: () => readdirSync(folder).filter((name) => name.endsWith('.db')),
    textOf: (name) => readFileSync(pathOf(name), 'utf8'),

    restart() {
      connections.forEach((connection) => connection.close());
      const keyring = createKeyring({ store, newKey, uptime: () => device.uptime });
      const databases = createDatabases({ files, keyring, onFault: (error) => device.faults.push(error) });
      return Object.assign(device, { keyring, databases, faults: [], stepsToLive: Infinity });
    },

    /** Opens the ring's database, and gives the engine on it. */
    async open({ url }, session, ring) {
      await device.databases.open(ring);
      const phone = createPhone(url, connections.get(ring ? `sanara-${ring.id}.db` : 'sanara.db'));
      return Object.assign(await phone.start(session), { ring });
    },

    async signIn(backend, { role = 'clerk', password = TEST_PASSWORD } = {}) {
      const session = await bodyOf(backend.nobody.post('/auth/login', { email: TEST_USERS[role].email, password }));
      const ring = await device.keyring.signIn({ owner: ownerOf(session), password, deviceKeys: session.deviceKeys });
      return device.open(backend, session, ring);
    },
  };
  return device.restart();
};
