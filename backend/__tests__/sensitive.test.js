import { fieldsWhere } from '../../common/records/columns.js';
import { RECORDS } from '../../common/records/index.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { OPERATIONS } from './support/apiDescription.js';
import { backendPerFile } from './support/backend.js';
import { textIn } from './support/files.js';
import { makeOneOfEverything } from './support/oneOfEverything.js';
import { clientWith } from './support/twoStates.js';

const api = backendPerFile();
const SECRETS = { illness: 'Bilharzia', debt: 'Owes the trader', note: 'Her husband has left' };
const READS = OPERATIONS.filter(
  ({ method, 'x-access': least }) => method === 'get' && ['viewer', 'figures'].includes(least),
);
let addressOf, canoe, student, illness, boat, disability;

beforeAll(async () => {
  const ask = (name, facts) => bodyOf(api.admin.post('/questions', { about: 'student', type: 'text', name, ...facts }));
  const everything = await makeOneOfEverything(api);
  const { id } = everything.records.students;
  [addressOf, canoe] = [everything.addressOf, everything.records.questions];
  const courseId = everything.records.courses.id;
  [illness, boat] = [await ask('Illness', { sensitive: true }), await ask('Boat')];
  disability = await ask('Disability', { type: 'yesNo', sensitive: true });
  const debt = await ask('Debt', { about: 'followUp', sensitive: true });

  const { updatedAt } = await bodyOf(api.clerk.get(`/students/${id}`));
  const answers = { [illness.id]: SECRETS.illness, [boat.id]: 'Jaam Rek', [disability.id]: true };
  student = await bodyOf(api.clerk.put(`/students/${id}`, { updatedAt, answers }));
  const visit = { studentId: id, courseId, visitDate: day(), outcome: 'interviewed', note: SECRETS.note };
  await bodyOf(api.clerk.post('/follow-ups', { ...visit, answers: { [debt.id]: SECRETS.debt } }));
});

/** By each of the `traces`, the routes that give it to a caller. */
const routesTelling = async (caller, traces) => {
  const telling = Object.fromEntries(traces.map((trace) => [trace, []]));
  for (const { path, query } of READS) {
    const asked = { ...query, from: day(-9), to: day() };
    const { status, body } = await caller.get(addressOf(path), asked).responseType('blob');
    expect([path, status]).toEqual([path, Math.min(status, 499)]);
    const text = body.length ? await textIn(body) : '';
    for (const trace of traces) if (text.includes(trace)) telling[trace].push(path);
  }
  return telling;
};

it('gives a clerk what is sensitive, and a viewer only the rest, by every route', async () => {
  const usual = ['/students', '/students/:id', '/students/:id/history', '/students/export.xlsx', '/changes'];
  expect(await routesTelling(api.clerk, Object.values(SECRETS))).toEqual({
    [SECRETS.illness]: expect.arrayContaining(usual),
    [SECRETS.debt]: expect.arrayContaining([
      '/follow-ups',
      '/courses/:id/history',
      '/changes',
      '/exports/register.xlsx',
    ]),
    [SECRETS.note]: expect.arrayContaining(['/follow-ups', '/students/:id/history', '/changes']),
  });
  for (const viewer of [api.viewer, await clientWith(api, { role: 'viewer', regionIds: [student.stateId] })]) {
    const { 'Jaam Rek': open, ...secret } = await routesTelling(viewer, ['Jaam Rek', ...Object.values(SECRETS)]);
    expect(Object.values(secret).flat()).toEqual([]);
    expect(open).toEqual(expect.arrayContaining(usual));
  }
}, 120_000);

it.each(READS.filter(({ queryNames }) => queryNames.includes('answer')))(
  'lets no viewer single people out through $name',
  async ({ path, query }) => {
    for (const value of [true, 'notAsked']) {
      const asked = { ...query, answer: `${disability.id}:${value}` };
      expect((await api.viewer.get(addressOf(path), asked).expect(403)).body.code).toBe('sensitive_filter');
    }
  },
);

it.each([true, false])('gives a data key with names %s only the open answers', async (withNames) => {
  const program = apiClient(api.url, (await bodyOf(api.admin.post('/data-keys', { name: 'Survey', withNames }))).key);
  let text = '';
  for (const { path } of OPERATIONS.filter((operation) => operation.path.startsWith('/data/')))
    text += (await program.get(path).expect(200)).text;
  expect(text).toContain(`answers.${canoe.id}`);
  expect(text.includes('Jaam Rek')).toBe(withNames);
  expect([disability.id, ...Object.values(SECRETS)].filter((trace) => text.includes(trace))).toEqual([]);
  await program.get('/data/people.csv', { answer: `${disability.id}:true` }).expect(403);
});

it('has a viewer’s copy rebuilt when what is sensitive changes, and no clerk’s', async () => {
  const cursors = [(await bodyOf(api.viewer.get('/changes'))).cursor, (await bodyOf(api.clerk.get('/changes'))).cursor];
  await bodyOf(api.admin.put(`/questions/${boat.id}`, { updatedAt: boat.updatedAt, sensitive: true }));
  expect((await api.viewer.get('/changes', { cursor: cursors[0] })).body.code).toBe('access_changed');
  await api.clerk.get('/changes', { cursor: cursors[1] }).expect(200);
  for (const path of ['/changes', `/students/${student.id}/history`])
    expect((await api.viewer.get(path).expect(200)).text).not.toContain('Jaam Rek');
});

it('repeats no sensitive answer to a clerk who has become a viewer', async () => {
  const clerk = await clientWith(api, {});
  const edit = () => clerk.put(`/students/${student.id}`, { updatedAt: 'older' }).set('Idempotency-Key', 'late');
  expect((await edit()).text).toContain(SECRETS.illness);
  await api.site.db.updateTable('users').set({ role: 'viewer' }).where('id', '=', clerk.user.id).execute();
  for (const { text } of [await edit(), await clerk.get('/writes/late')])
    expect([text.includes('updated_elsewhere'), text.includes(SECRETS.illness)]).toEqual([true, false]);
});

it('hides by names that no other column has', async () => {
  const hidden = Object.entries(RECORDS).flatMap(([table, record]) =>
    fieldsWhere(record, ({ sensitive, about }) => sensitive || about).map((column) => [table, column]),
  );
  const named = (await api.site.db.introspection.getTables()).flatMap(({ name: table, columns }) =>
    columns.filter(({ name }) => hidden.some(([, column]) => column === name)).map(({ name }) => [table, name]),
  );
  expect(named.sort()).toEqual(hidden.sort());
});
