import { randomUUID } from 'node:crypto';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { addTestUser } from '../../dev/standIn.js';
import { countAdministrators } from '../services/accounts/userQueries.js';
import { changeUser, logIn, outcomeOf, signedInAs } from './support/accounts.js';
import { backendPerTest } from './support/backend.js';
import { tableText } from './support/tableText.js';

const backend = backendPerTest();
const AISSATA = { email: 'aissata@sanara.test', name: 'Aïssata Kane', role: 'clerk', password: 'first-password' };
const pathOf = (role) => `/users/${backend.sessions[role].user.id}`;

test('a temporary password opens nothing but /auth until it is replaced', async () => {
  const created = await backend.admin.post('/users', AISSATA).expect(201);
  expect(created.body).toMatchObject({ name: AISSATA.name, active: true, mustChangePassword: true });
  const aissata = await signedInAs(backend, AISSATA, AISSATA.password);
  const changeTo = (newPassword) => aissata.post('/auth/password', { currentPassword: AISSATA.password, newPassword });

  expect(await outcomeOf(aissata.get('/students'))).toBe('403 password_change_required');
  expect((await changeTo(AISSATA.password)).body.fieldCodes).toEqual({ newPassword: 'password_unchanged' });
  await changeTo('her own password').expect(200);

  await aissata.get('/students').expect(200);
  await logIn(backend, AISSATA, AISSATA.password).expect(401);
  await backend.admin.put(`/users/${created.body.id}`, { ...created.body, role: 'viewer' }).expect(200);
});

test('neither a password nor its hash reaches a reply, the history or a stored answer', async () => {
  const created = await backend.admin.post('/users', AISSATA).set('Idempotency-Key', 'one');
  const reset = await backend.admin.post(`/users/${created.body.id}/password`, AISSATA).set('Idempotency-Key', 'two');
  const replies = [created, reset, await backend.admin.get('/users'), await backend.admin.get('/changes')];
  await backend.admin.delete(`/users/${created.body.id}`).expect(204);

  const seen = replies.map(({ text }) => text).join() + (await tableText(backend, ['history', 'storedAnswers']));
  expect(seen).toContain(AISSATA.email);
  expect(seen).not.toMatch(/first-password|\$2b\$/);
});

test('bad values are refused on their fields', async () => {
  const faultsOf = async (changes) => (await backend.admin.post('/users', { ...AISSATA, ...changes })).body.fieldCodes;

  expect(await faultsOf({ email: ' CLERK@sanara.test ' })).toEqual({ email: 'email_taken' });
  expect(await faultsOf({ email: 'nobody', role: 'chief' })).toEqual({ email: 'email_invalid', role: 'invalid' });
  expect(await faultsOf({ password: 'short' })).toEqual({ password: 'password_short' });
  expect(await faultsOf({ password: 'س'.repeat(37) })).toEqual({ password: 'password_long' });
  expect(await faultsOf({ password: 12345678, name: {} })).toEqual({ password: 'invalid', name: 'invalid' });
  expect(await faultsOf({ id: backend.sessions.clerk.user.id })).toEqual({ id: 'id_taken' });
  await backend.admin.post(`/users/${randomUUID()}/password`, AISSATA).expect(404);
});

test('the list is searched by name or e-mail, filtered by role and paged', async () => {
  const namesFor = async (query) => (await bodyOf(backend.admin.get('/users', query))).items.map(({ name }) => name);

  expect(await namesFor({ search: 'traore helene' })).toEqual([TEST_USERS.viewer.name]);
  expect(await namesFor({ search: 'clerk@sanara' })).toEqual([TEST_USERS.clerk.name]);
  expect(await namesFor({ role: 'admin' })).toEqual([TEST_USERS.admin.name]);
  expect(await namesFor({ pageSize: 1, page: 2 })).toEqual([TEST_USERS.clerk.name]);
});

test('a change of role holds from the next request, leaves the e-mail alone, and needs the latest copy', async () => {
  const { body } = await changeUser(backend, 'clerk', { role: 'viewer', email: 'other@sanara.test' });

  expect(body).toMatchObject({ role: 'viewer', email: TEST_USERS.clerk.email });
  expect(await outcomeOf(backend.clerk.post('/teachers', {}))).toBe('403 forbidden');
  const stale = await backend.admin.put(pathOf('clerk'), backend.sessions.clerk.user).expect(409);
  expect(stale.body.current).toEqual(body);
});

test('deactivating ends sign-ins, and reactivating does not revive them', async () => {
  await changeUser(backend, 'clerk', { active: false });
  expect(await outcomeOf(logIn(backend, TEST_USERS.clerk))).toBe('401 wrong_credentials');
  await changeUser(backend, 'clerk', { active: true });

  expect(await outcomeOf(backend.clerk.get('/students'))).toBe('401 device_revoked');
  await logIn(backend, TEST_USERS.clerk).expect(200);
});

test('a deleted user is signed out, keeps their records, and frees their address', async () => {
  const student = await bodyOf(backend.clerk.post('/students', await backend.make.studentFields()));
  await backend.admin.delete(pathOf('clerk')).expect(204);
  await backend.admin.post('/users', { ...TEST_USERS.clerk, password: TEST_PASSWORD }).expect(201);

  expect(await outcomeOf(backend.clerk.get('/auth/me'))).toBe('401 device_revoked');
  await backend.admin.get(`/students/${student.id}`).expect(200);
});

test('a new temporary password ends every sign-in of its user', async () => {
  await backend.admin.post(`${pathOf('clerk')}/password`, { password: 'handed-over' }).expect(200);

  expect(await outcomeOf(backend.clerk.get('/auth/me'))).toBe('401 signed_out');
  expect((await bodyOf(logIn(backend, TEST_USERS.clerk, 'handed-over'))).user.mustChangePassword).toBe(true);
});

test('the last active administrator cannot be demoted, deactivated or deleted', async () => {
  await changeUser(backend, 'clerk', { role: 'admin', active: false });

  expect(await outcomeOf(changeUser(backend, 'admin', { role: 'clerk' }))).toBe('409 last_administrator');
  expect(await outcomeOf(changeUser(backend, 'admin', { active: false }))).toBe('409 last_administrator');
  expect(await outcomeOf(backend.admin.delete(pathOf('admin')))).toBe('409 last_administrator');
  expect(await bodyOf(backend.admin.get('/auth/me'))).toEqual(backend.sessions.admin.user);
});

test('when ten administrators step down at once, one remains', async () => {
  const sessions = [backend.sessions.admin];
  for (let n = 1; n < 10; n++) {
    sessions.push(await addTestUser(backend.site, { ...TEST_USERS.admin, email: `admin${n}@sanara.test` }));
  }
  const stepDown = ({ token, user }, index) => {
    const [client, path] = [apiClient(backend.url, token), `/users/${user.id}`];
    return outcomeOf(index % 2 ? client.delete(path) : client.put(path, { ...user, role: 'viewer' }));
  };

  const outcomes = await Promise.all(sessions.map(stepDown));

  expect(outcomes.filter((outcome) => !outcome.startsWith('20'))).toEqual(['409 last_administrator']);
  expect(await countAdministrators(backend.site.db)).toBe(1);
});

test('users and devices sort by each of their columns, either way', async () => {
  const valuesOf = async (path, sort, field = sort) => {
    const inOrder = async (order) =>
      (await bodyOf(backend.admin.get(path, { sort, order }))).items.map((item) => item[field]);
    const ascending = await inOrder('asc');
    expect((await inOrder('desc')).reverse()).toEqual(ascending);
    return ascending;
  };
  await backend.admin.post('/users', AISSATA).expect(201);
  await backend.nobody.post('/auth/login', { ...AISSATA, device: 'itel A60' }).expect(200);
  await backend.nobody.post('/auth/login', { ...AISSATA, device: 'TECNO KG5' }).expect(200);
  await backend.admin.put(pathOf('viewer'), { ...backend.sessions.viewer.user, active: false }).expect(200);

  expect((await valuesOf('/users', 'name'))[0]).toBe(AISSATA.name);
  expect((await valuesOf('/users', 'email'))[1]).toBe(AISSATA.email);
  expect(await valuesOf('/users', 'role')).toEqual(['admin', 'clerk', 'clerk', 'viewer']);
  expect(await valuesOf('/users', 'status', 'mustChangePassword')).toEqual([false, false, true, false]);
  expect((await valuesOf('/devices', 'userName'))[0]).toBe(AISSATA.name);
  expect((await valuesOf('/devices', 'device')).slice(3)).toEqual(['itel A60', 'TECNO KG5']);
  expect((await valuesOf('/devices', 'createdAt', 'device')).at(-1)).toBe('TECNO KG5');
  expect((await valuesOf('/devices', 'status')).slice(3)).toEqual(['signedIn', 'revoked']);
});
