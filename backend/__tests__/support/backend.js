import { apiClient } from '../../../dev/apiClient.js';
import { recordMaker } from '../../../dev/records.js';
import { startStandIn } from '../../../dev/standIn.js';
import { createTestDatabase } from './testDatabase.js';

/** A backend on an empty database, with a client for `nobody`, `viewer`, `clerk` and `admin`, and `make`. */
export const startBackend = async (options) => {
  const { databaseUrl, drop } = await createTestDatabase();
  const standIn = await startStandIn({ databaseUrl, ...options });
  const clients = Object.fromEntries(
    Object.entries(standIn.sessions).map(([name, { token }]) => [name, apiClient(standIn.url, token)]),
  );
  return {
    ...standIn,
    ...clients,
    nobody: apiClient(standIn.url),
    make: recordMaker(clients.admin),
    stop: () => standIn.stop().then(drop),
  };
};

const backendWithin = (before, after) => (options) => {
  const backend = {};
  before(async () => Object.assign(backend, await startBackend(options)));
  after(() => backend.stop());
  return backend;
};

// Each gives an object that holds a running backend by the time a test reads it.
export const backendPerTest = backendWithin(beforeEach, afterEach);
export const backendPerFile = backendWithin(beforeAll, afterAll);
