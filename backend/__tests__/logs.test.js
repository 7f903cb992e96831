import { once } from 'node:events';
import { sql } from 'kysely';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { attachDocument } from '../../dev/sampleFiles.js';
import { describeForLog } from '../config/logger.js';
import { backendOnDisk, emptyFolder, sanara, serverProcess } from './support/operator.js';

test('the log tells each request and failure, but no password, token, code, name or national ID', async () => {
  const { site, settings, make } = await backendOnDisk();
  const server = await serverProcess(settings);
  const { email } = TEST_USERS.admin;
  const nobody = apiClient(server.url);
  await nobody.post('/auth/login', { email, password: 'mistyped-secret' }).expect(401);
  await nobody.post('/auth/login').type('json').send('{"password": unquoted-secret}').expect(400);
  await nobody.post('/auth/recovery/check', { email, code: '48151623' });
  await nobody.get('/certificates/K7QM2XWD9TBF');
  await fetch(`${server.url}/students?search=Zeinabou`).then((page) => page.text());
  const { token } = await bodyOf(nobody.post('/auth/login', { email, password: TEST_PASSWORD }));

  const admin = apiClient(server.url, token);
  const fields = await make.studentFields({ fullName: 'Zeinabou', nationalId: '9081726354' });
  const student = await bodyOf(admin.post('/students', fields));
  await admin.get('/students', { search: fields.nationalId }).expect(200);
  await admin.get('/students/Zeinabou').expect(404);
  await admin.get('/Zeinabou').expect(404);
  await bodyOf(attachDocument(admin, student, 'undertaking'));
  await admin.get(`/students/${student.id}/documents/undertaking`).expect(200);
  // MySQL's message for this failure quotes the name.
  await sql`create unique index one_name on students (fullName)`.execute(site.db);
  await admin.post('/students', { ...fields, nationalId: null }).expect(500);
  await server.stop();

  const log = server.output();
  const entries = log.match(/^\{.*/gm).map((line) => JSON.parse(line));
  const entryWith = (details) => expect.objectContaining(details);
  expect(entries).toContainEqual(entryWith({ message: 'request', method: 'GET', route: '/students/:id', status: 404 }));
  expect(entries).toContainEqual(
    entryWith({ message: 'request failed', route: '/students', code: expect.any(String) }),
  );
  const hidden = ['-secret', TEST_PASSWORD, token, '48151623', 'K7QM2XWD9TBF', 'Zeinabou', fields.nationalId];
  for (const text of [...hidden, email, TEST_USERS.admin.name]) expect(log).not.toContain(text);
});

test('a line of an error’s message is left out even when it looks like a line of its stack', () => {
  const described = describeForLog(new Error('Bad comment: met\n  at Zeinabou’s, 10:30:15\nand left'));
  expect(described.frames[0]).toContain('logs.test.js');
  expect(JSON.stringify(described)).not.toContain('Zeinabou');
});

test('the server goes on when its log can no longer be written', async () => {
  const serving = sanara({ SANARA_DATA: await emptyFolder() }, 'serve');
  const [greeting] = await once(serving.child.stdout, 'data');
  serving.child.stdout.destroy();
  const nobody = apiClient(greeting.match(/http:[^,]+/)[0]);
  for (let call = 0; call < 3; call++) await nobody.get('/health').expect(200);
  serving.child.kill();
  expect((await serving).code).toBe(0);
});
