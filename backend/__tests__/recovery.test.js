import { once } from 'node:events';
import { bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { codeIn, startMailServer } from '../../dev/mailServer.js';
import { createLogger } from '../config/logger.js';
import { changeUser, logIn, outcomeOf, withClockAhead } from './support/accounts.js';
import { backendPerTest } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { tableText } from './support/tableText.js';

const logged = [];
const log = createLogger('http').on('data', (entry) => logged.push(entry));
log.transports[0].silent = true;
const backend = backendPerTest({ log });
const { email } = TEST_USERS.clerk;
const WRONG_CODE = '400 recovery_code_wrong';
let mail;

beforeEach(async () => {
  logged.length = 0;
  mail = await startMailServer();
  await backend.admin.put('/settings/email', mail.settings).set('Idempotency-Key', 'mail').expect(200);
});
afterEach(() => mail.stop());

const askForCode = (body) => backend.nobody.post('/auth/recovery', { email, ...body });
const check = (code, body) => backend.nobody.post('/auth/recovery/check', { email, code, ...body });
const recover = (code) => backend.nobody.post('/auth/recovery/password', { email, code, newPassword: 'remembered' });
const mailedCode = async () => {
  await askForCode().expect(204);
  return codeIn(await mail.nextLetter());
};

describe('a forgotten password', () => {
  test('is replaced with a mailed code, which works once and ends every sign-in', async () => {
    const code = await mailedCode();
    expect(await tableText(backend, ['recoveryCodes'])).not.toContain(code);
    await check(code.replace(/\d/g, (digit) => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `)).expect(204);
    const outcomes = await Promise.all([recover(code), recover(code)].map(outcomeOf));

    expect(outcomes.sort()).toEqual(['204', WRONG_CODE]);
    await logIn(backend, { email }, 'remembered').expect(200);
    await logIn(backend, { email }).expect(401);
    await backend.clerk.get('/auth/me').expect(401);
    expect(logged).toContainEqual(expect.objectContaining({ route: '/auth/recovery/password' }));
    for (const secret of [code, 'remembered', email, backend.sessions.clerk.token]) {
      expect(JSON.stringify(logged)).not.toContain(secret);
    }
  });

  test('is not replaced with a code from when the clock was a year ahead', async () => {
    expect(await outcomeOf(recover(await withClockAhead(mailedCode)))).toBe(WRONG_CODE);
  });

  test('gets a letter in the language asked for, where names stay text', async () => {
    const organisationName = 'مركز "الصيد" <x@y.test>, Bcc: z@y.test';
    await backend.admin.put('/settings', { organisationName }).expect(200);
    await askForCode({ lang: 'ar' });

    const letter = await mail.nextLetter();
    expect(letter.subject).toBe('رمزك في صنّارة');
    expect(letter.from.value).toEqual([{ name: organisationName, address: mail.settings.sender }]);
    expect(letter.to.value).toEqual([{ name: TEST_USERS.clerk.name, address: email }]);
  });

  const SPENT_BY = {
    'five wrong tries': () => Promise.all([1, 2, 3, 4, 5].map((digit) => check(String(digit).repeat(8)))),
    'its time': () =>
      backend.site.db
        .updateTable('recoveryCodes')
        .set({ expiresAt: new Date(0).toISOString() })
        .execute(),
    'a newer code': mailedCode,
    'a change of password': () =>
      backend.clerk.post('/auth/password', { currentPassword: TEST_PASSWORD, newPassword: 'came back to me' }),
    deactivation: () => changeUser(backend, 'clerk', { active: false }),
  };

  test.each(Object.keys(SPENT_BY))('cannot be replaced with a code after %s', async (cause) => {
    const code = await mailedCode();
    await SPENT_BY[cause]();

    expect(await outcomeOf(recover(code))).toBe(WRONG_CODE);
  });

  test('cannot be replaced with someone else’s code', async () => {
    await mailedCode();
    await askForCode(TEST_USERS.viewer);

    expect(await outcomeOf(recover(codeIn(await mail.nextLetter())))).toBe(WRONG_CODE);
  });

  test('gets the same replies and limits with or without an account, but a letter only with one', async () => {
    const repliesTo = async (address) => {
      const replies = [];
      for (let round = 0; round < 4; round++) replies.push(await askForCode(address), await check('00000000', address));
      return replies.map(({ status, text }) => ({ status, text }));
    };

    const unknown = await repliesTo({ email: 'nobody@sanara.test' });

    expect(await repliesTo({ email })).toEqual(unknown);
    expect(unknown.map(({ status }) => status)).toEqual([204, 400, 204, 400, 204, 400, 429, 400]);
    for (let sent = 0; sent < 3; sent++) expect((await mail.nextLetter()).to.value[0].address).toBe(email);
    expect(mail.letters).toEqual([]);
  });

  test('gets the usual reply when the mail server is down, and the log names nobody', async () => {
    await mail.stop();
    await askForCode().expect(204);

    while (!logged.some(({ message }) => message === 'recovery code not sent')) await once(log, 'data');
    expect(JSON.stringify(logged)).not.toMatch(/clerk@|Ibrahima|\d{8}|smtp-secret/);
  });

  test('is left to an administrator when there are no mail settings', async () => {
    await backend.admin.delete('/settings/email').expect(204);

    expect(await bodyOf(backend.nobody.get('/auth/options'))).toEqual({ needsSetup: false, sendsMail: false });
    expect(await outcomeOf(askForCode())).toBe('409 mail_not_set_up');
  });
});

describe('mail settings', () => {
  const sendTest = (changes) =>
    backend.admin.post('/settings/email/test', { ...mail.settings, password: '', ...changes });

  test('keep their password out of replies, the change feed, history and stored answers', async () => {
    const replies = await Promise.all(
      ['/settings/email', '/settings', '/changes'].map((path) => backend.admin.get(path)),
    );

    expect(replies[0].body).toMatchObject({ host: '127.0.0.1', hasPassword: true });
    expect(replies.map(({ text }) => text).join()).not.toContain(mail.settings.password);
    expect(await tableText(backend, ['history', 'storedAnswers', 'settings'])).not.toContain(mail.settings.password);
  });

  test('keep the saved password when it is left blank, and are tested on the administrator', async () => {
    await backend.admin.put('/settings/email', await bodyOf(backend.admin.get('/settings/email'))).expect(200);
    await sendTest({ lang: 'fr' }).expect(200, { sentTo: TEST_USERS.admin.email });

    expect((await mail.nextLetter()).subject).toBe('Test de Sanara');
  });

  test('never carry the saved password to another server or account', async () => {
    for (const change of [
      { host: 'localhost' },
      { port: backend.url.split(':')[2] },
      { security: 'tls' },
      { username: 'other' },
    ]) {
      const saving = backend.admin.put('/settings/email', { ...mail.settings, password: null, ...change });
      expect(await outcomeOf(saving)).toBe('400 mail_password_again');
      expect(await outcomeOf(sendTest(change))).toBe('400 mail_password_again');
    }
    expect(mail.passwordsHeard).toEqual([]);
  });

  test('say why a test failed, and never fall back to an unencrypted connection', async () => {
    const { password } = mail.settings;
    expect(await outcomeOf(sendTest({ password, security: 'starttls' }))).toBe('409 mail_not_secure');
    expect(mail.passwordsHeard).toEqual([]);
    expect(await outcomeOf(sendTest({ password: 'mistyped' }))).toBe('409 mail_login_refused');
    await mail.stop();
    expect(await outcomeOf(sendTest())).toBe('409 mail_unreachable');
  });
});

test('the settings tell how the last letter sent with them fared', async () => {
  const lastSending = async () => (await bodyOf(backend.admin.get('/settings/email'))).lastSending;
  const save = (settings) => bodyOf(backend.admin.put('/settings/email', settings));
  await save({ ...mail.settings, password: 'mistyped' });
  expect(await lastSending()).toBeNull();
  await askForCode();
  await eventually(async () => expect(await lastSending()).toMatchObject({ fault: 'mail_login_refused' }));

  await backend.admin.post('/settings/email/test', mail.settings).expect(200);
  expect(await lastSending()).toMatchObject({ fault: 'mail_login_refused' });
  await save(mail.settings);
  expect(await lastSending()).toEqual({ at: expect.any(String), fault: null });

  await backend.site.db.updateTable('mailSettings').set({ password: null }).execute();
  expect(await lastSending()).toBeNull();
  expect((await bodyOf(backend.nobody.get('/auth/options'))).sendsMail).toBe(false);
});
