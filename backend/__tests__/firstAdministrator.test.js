import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_USERS } from '../../dev/logins.js';
import { addTestUser } from '../../dev/standIn.js';
import { openSite } from '../config/site.js';
import { setupLink } from '../services/accounts/setup.js';
import { logIn, outcomeOf } from './support/accounts.js';
import { backendPerTest } from './support/backend.js';
import { sanara, settingsOf } from './support/operator.js';

// On disk, so that a second process can open the same site.
const backend = backendPerTest({ users: {}, sqliteFile: undefined });
const CHIEF = { email: 'chief@sanara.test', name: 'Khadija Sow', password: 'a long password' };
const ORGANISATION = { organisationName: 'Centre de formation', timeZone: 'Africa/Nouakchott' };
const needsSetup = async () => (await bodyOf(backend.nobody.get('/auth/options'))).needsSetup;

describe('the set-up link', () => {
  const keyOfLink = async () => new URL(await setupLink(backend.site, backend.url)).hash.slice(1);
  const setUp = (body) => backend.nobody.post('/auth/setup', { ...CHIEF, ...ORGANISATION, ...body });

  test('creates one administrator however many use it at once, names the organisation and signs in', async () => {
    const key = await keyOfLink();
    const replies = await Promise.all([1, 2, 3, 4].map((n) => setUp({ key, email: `chief${n}@sanara.test` })));

    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    const chief = apiClient(backend.url, replies.find(({ ok }) => ok).body.token);
    expect(await bodyOf(chief.get('/settings'))).toMatchObject(ORGANISATION);
    expect((await bodyOf(chief.get('/users'))).total).toBe(1);
    expect(await setupLink(backend.site, backend.url)).toBeNull();
  });

  test('needs its key, and is not spent by a refusal', async () => {
    const key = await keyOfLink();
    for (const wrong of [undefined, '', key.slice(1), [key]]) {
      expect(await outcomeOf(setUp({ key: wrong }))).toBe('403 setup_link_invalid');
    }
    expect((await setUp({ key, timeZone: 'Africa/Atlantis' })).body.fieldCodes).toEqual({
      timeZone: 'time_zone_invalid',
    });

    expect(await needsSetup()).toBe(true);
    await setUp({ key }).expect(201);
  });

  test('is the same from a second backend or after a restart', async () => {
    const again = await openSite(backend.site.config);
    const link = await setupLink(again, backend.url);
    await again.close();

    expect(link).toBe(`${backend.url}/setup#${await keyOfLink()}`);
  });

  test('comes with the time zones, named in the language asked for', async () => {
    const { items } = await bodyOf(backend.nobody.get('/time-zones', { lang: 'ar' }));

    expect(items.find(({ id }) => id === ORGANISATION.timeZone).country).toBe('موريتانيا');
  });
});

describe('sanara admin', () => {
  const run = async (email, input) => {
    const running = sanara({ cwd: backend.site.dataDir, ...settingsOf(backend.site) }, 'admin', email);
    running.child.stdin.end(input);
    const { code, stdout, stderr } = await running;
    return { exitCode: code, said: (stdout + stderr).trim() };
  };

  test('creates an administrator from standard input while the server runs', async () => {
    const outcome = await run('Chief@sanara.test', `${CHIEF.password}\r\n`);

    expect(outcome).toEqual({
      exitCode: 0,
      said: expect.stringMatching(/^Created the administrator chief@sanara.test.\nThis is a new, empty register/),
    });
    const { user } = await bodyOf(logIn(backend, CHIEF, CHIEF.password));
    expect(user).toMatchObject({ role: 'admin', mustChangePassword: false });
    expect(await needsSetup()).toBe(false);
  });

  test('gives an existing account the role and the password, and ends its sign-ins', async () => {
    const { token } = await addTestUser(backend.site, TEST_USERS.clerk);

    expect((await run(TEST_USERS.clerk.email, CHIEF.password)).said).toMatch(/^Made .* an active administrator/);
    const { user } = await bodyOf(logIn(backend, TEST_USERS.clerk, CHIEF.password));
    expect(user).toMatchObject({ ...TEST_USERS.clerk, role: 'admin' });
    await apiClient(backend.url, token).get('/auth/me').expect(401);
  });

  test.each([
    ['chief', '', 'Enter a valid e-mail address.'],
    [CHIEF.email, 'short', 'A password has at least 8 characters.'],
    [CHIEF.email, '', 'No password was given.'],
  ])('refuses %s with the password "%s" in one sentence', async (email, input, said) => {
    expect(await run(email, input)).toEqual({ exitCode: 1, said });
    expect(await needsSetup()).toBe(true);
  });
});
