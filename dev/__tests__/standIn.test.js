import { backendPerTest } from '../../backend/__tests__/support/backend.js';
import { bodyOf } from '../apiClient.js';
import { addDemoProgramme } from '../demoProgramme.js';

const api = backendPerTest();

it('fails with 401, 403 or a timeout when told to', async () => {
  for (const status of [401, 403]) {
    api.failWith(status);
    await api.admin.get('/students').expect(status);
  }
  api.failWith('timeout');
  await expect(api.admin.get('/students').timeout(100)).rejects.toThrow(/Timeout/);
  api.failWith(null);
  await api.admin.get('/students').expect(200);
});

it('holds a demo programme with a course of every status', async () => {
  await addDemoProgramme(api.admin);
  const { items } = await bodyOf(api.viewer.get('/courses'));
  expect(new Set(items.map(({ status }) => status))).toEqual(new Set(['planned', 'active', 'finished', 'archived']));
});
