import { randomUUID } from 'node:crypto';
import { apiClient } from '../../dev/apiClient.js';
import { addTestUser } from '../../dev/standIn.js';
import { ROUTES } from '../routes/index.js';
import { OPERATIONS, signatureOf } from './support/apiDescription.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();

// Each route's rule is stated apart from the code, as `x-access` in docs/openapi.yaml.
const REFUSED = {
  anyone: {},
  'signed in': { nobody: 401 },
  figures: { nobody: 401, temporary: 403 },
  viewer: { nobody: 401, temporary: 403, figuresOnly: 403 },
  clerk: { nobody: 401, temporary: 403, figuresOnly: 403, viewer: 403 },
  admin: { nobody: 401, temporary: 403, figuresOnly: 403, viewer: 403, clerk: 403 },
};

const ACCOUNTS = {
  temporary: { role: 'admin', mustChangePassword: true },
  figuresOnly: { role: 'viewer', figuresOnly: true },
};

// New ones for each route, since a route may end the sign-in that calls it.
const callerAs = async (who) => {
  if (who === 'nobody') return api.nobody;
  const account = ACCOUNTS[who] ?? { role: who };
  const { token } = await addTestUser(api.site, { email: `${randomUUID()}@sanara.test`, name: who, ...account });
  return apiClient(api.url, token);
};

it.each(ROUTES)('$method $path admits only those that its stated rule names', async ({ method, path }) => {
  const rule = OPERATIONS.find((operation) => signatureOf(operation) === signatureOf({ method, path }))?.['x-access'];
  expect(Object.keys(REFUSED)).toContain(rule);

  const refused = {};
  for (const who of ['nobody', 'temporary', 'figuresOnly', 'viewer', 'clerk', 'admin']) {
    const { status } = await (await callerAs(who))[method](path.replace(/:\w+/g, () => randomUUID()));
    expect(status).toBeLessThan(500);
    if ([401, 403].includes(status)) refused[who] = status;
  }
  expect(refused).toEqual(REFUSED[rule]);
});
