import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { attachDocument, pdfOfSize } from '../../dev/sampleFiles.js';
import { bytesOf } from './support/files.js';
import { atTheEnd, backendOnDisk, emptyFolder, serverProcess } from './support/operator.js';
import { createTestDatabase, MYSQL_SERVER } from './support/testDatabase.js';

const onMysql = MYSQL_SERVER ? test : test.skip;

const statusesOf = async (requests) => (await Promise.all(requests)).map(({ status }) => status);

/** `on(index, role)` is a client of the first backend for an even index, and of the second for an odd one. */
const twoBackends = async () => {
  const first = await backendOnDisk();
  const urls = [first.url, (await serverProcess(first.settings)).url];
  return { ...first, on: (index, role) => apiClient(urls[index % 2], first.sessions[role]?.token) };
};

const signIn = (client, password, address) =>
  client.post('/auth/login', { email: TEST_USERS.clerk.email, password }).set('X-Forwarded-For', address);

onMysql('backends started at the same moment on an empty database become one site', async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  atTheEnd(drop);
  const settings = { SANARA_DATA: await emptyFolder(), DATABASE_URL: databaseUrl };
  const starts = await Promise.allSettled([1, 2, 3].map(() => serverProcess(settings)));
  expect(starts.map(({ reason }) => reason)).toEqual([undefined, undefined, undefined]);
  const answers = await Promise.all(starts.map(({ value }) => bodyOf(apiClient(value.url).get('/health'))));
  expect(new Set(answers.map(({ serverId }) => serverId)).size).toBe(1);
});

test('two backends share seats, repeated writes, documents and sign-outs', async () => {
  const { on, make } = await twoBackends();
  const [course, students] = [await make.course({ capacity: 5 }), await make.students(16)];
  const enrolling = students.map(({ id }, index) =>
    on(index, 'clerk').post(`/courses/${course.id}/enrollments`, { studentIds: [id] }),
  );
  expect((await statusesOf(enrolling)).filter((status) => status === 409)).toHaveLength(11);
  expect((await bodyOf(on(1, 'clerk').get(`/courses/${course.id}`))).enrolledCount).toBe(5);

  const fields = await make.studentFields();
  const repeats = [0, 1, 2, 3].map((index) => on(index, 'clerk').post('/students', fields).set('Idempotency-Key', 'k'));
  expect(await statusesOf(repeats)).toEqual([201, 201, 201, 201]);
  expect((await bodyOf(on(1, 'clerk').get('/students'))).total).toBe(17);

  for (const [index, bytes] of [pdfOfSize(), pdfOfSize()].entries()) {
    await bodyOf(attachDocument(on(index, 'clerk'), students[0], 'undertaking', bytes));
    const reading = on(index + 1, 'clerk').get(`/students/${students[0].id}/documents/undertaking`);
    expect(await bytesOf(reading)).toEqual(bytes);
  }

  await bodyOf(on(0, 'clerk').post('/auth/logout'));
  expect((await on(1, 'clerk').get('/students')).status).toBe(401);
});

test('two backends count wrong passwords together, by the address that the proxy gives', async () => {
  const { on } = await twoBackends();
  for (let index = 0; index < 10; index++) await signIn(on(index), 'mistyped', '192.0.2.1').expect(401);
  expect(await statusesOf([0, 1].map((index) => signIn(on(index), TEST_PASSWORD, '192.0.2.1')))).toEqual([429, 429]);
  expect((await signIn(on(1), TEST_PASSWORD, '192.0.2.9, 192.0.2.1')).status).toBe(429);
  expect((await signIn(on(1), TEST_PASSWORD, '192.0.2.2')).status).toBe(200);
});

test('a caller that is not a trusted proxy cannot name another address', async () => {
  const { nobody } = await backendOnDisk({ trustProxy: [] });
  for (let index = 0; index < 10; index++) await signIn(nobody, 'mistyped', `192.0.2.${index}`).expect(401);
  expect((await signIn(nobody, TEST_PASSWORD, '192.0.2.99')).status).toBe(429);
});
