import { fileURLToPath } from 'node:url';
import { jest } from '@jest/globals';
import winston from 'winston';
import { countRows } from '../../../common/queries/rows.js';
import { apiClient, bodyOf } from '../../../dev/apiClient.js';
import { TEST_USERS } from '../../../dev/logins.js';
import * as commitGroups from '../../services/writes/commitGroups.js';
import { addLists, clerkCalls, fileOf, HEADINGS, idOf, line } from './importFiles.js';

// Gives each test a backend on which a part is two steps. The test says what happens before the nth of them.
export let partsBegun = 0;
let events = {};
export const beforePart = (given) => ([partsBegun, events] = [0, given]);

// Jest would take a relative path from the test's file.
const mock = (path, factory) => jest.unstable_mockModule(fileURLToPath(new URL(path, import.meta.url)), factory);

jest.resetModules();
mock('../../services/imports/parts/sizes.js', () => ({ STEPS_PER_BATCH: 2, PART_MS: 0 }));
mock('../../services/writes/commitGroups.js', () => ({
  ...commitGroups,
  async inTurn(site, request, run) {
    if (request.isLong) await events[++partsBegun]?.();
    return commitGroups.inTurn(site, request, run);
  },
}));
const { addTestUser } = await import('../../../dev/standIn.js');
export const { backendOnDisk, backUp, restore, serverProcess } = await import('./operator.js');

export const backend = {};
beforeEach(async () => {
  beforePart({});
  await addLists(Object.assign(backend, await backendOnDisk({ log: winston.createLogger({ silent: true }) })));
});

export const { send, run, students, names } = clerkCalls(backend);

export const NAMES = ['Awa Sy', 'Binta Wade', 'Coumba Tall', 'Demba Sow', 'Fatou Ba', 'Hawa Kane'];
export const listOf = (cellsOf = () => ({})) =>
  fileOf(...NAMES.map((name, index) => ({ name, id: `7700${index}`, ...cellsOf(name) })));
export const LIST = listOf();
export const PAST_COURSES = [
  `${HEADINGS};Formation;Du;Au;Séances;Présences`,
  ...['Fumage', 'Salage'].flatMap((title) =>
    NAMES.map((name) => `${line({ name })};${title};13/03/2023;17/03/2023;5;4`),
  ),
];

export const count = (table, match = {}) => countRows(backend.site.reader, table, match);
export const named = async (search) => (await students({ search }))[0];
export const edit = async (name, values) => {
  const student = await named(name);
  await bodyOf(backend.clerk.put(`/students/${student.id}`, { ...student, ...values }));
};
export const pastImports = async () => (await bodyOf(backend.clerk.get('/imports/students'))).items;
export const undo = (id, user = backend.clerk) => bodyOf(user.delete(`/imports/${id}`));
export const breakDown = () => Promise.reject(new Error('The connection was lost.'));
export const clerkOf = async (village) => {
  const regionIds = [await idOf(backend, 'regions', village)];
  const { token } = await addTestUser(backend.site, { ...TEST_USERS.clerk, email: 'limited@example.org', regionIds });
  return apiClient(backend.url, token);
};
