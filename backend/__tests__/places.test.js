import { asObjects } from '../../common/schema/packing.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { outcomeOf } from './support/accounts.js';
import { backendPerFile } from './support/backend.js';
import { clientWith, makeTwoStates } from './support/twoStates.js';

const api = backendPerFile();
let here, away, local, resident, visitor, outsider, ours, theirs;

beforeEach(async () => {
  const { make } = api;
  ({ here, away, local } = await makeTwoStates(api));
  resident = await make.student(here.at);
  visitor = await make.student(away.at);
  outsider = await make.student({ ...away.at, nationalId: String(Date.now()) });
  ours = await make.course({ ...here.at, students: [visitor] });
  theirs = await make.course({ ...away.at, students: [resident, visitor, outsider] });
  await make.session(theirs, day(-1), [resident, visitor, outsider], ['present', 'present', 'present']);
});

const idsAt = async (client, path) => (await bodyOf(client.get(path))).items.map(({ id }) => id).sort();

it.each(['state', 'department', 'municipality', 'village'])(
  'shows a user of one %s its courses, and those who live or study there',
  async (level) => {
    const user = await clientWith(api, { regionIds: [here[level].id] });
    expect(await idsAt(user, '/students')).toEqual([resident.id, visitor.id].sort());
    expect(await idsAt(user, '/courses')).toEqual([ours.id]);
    expect(await bodyOf(user.get('/dashboard'))).toMatchObject({ students: 2, courses: { active: 1 } });
    await user.get(`/students/${outsider.id}`).expect(404);
    await user.get(`/courses/${theirs.id}/enrollments`).expect(404);
    const { fullName, gender, birthDate, nationalId } = outsider;
    const likely = await bodyOf(user.get('/likely-matches', { fullName, gender, birthDate, nationalId, ...away.at }));
    expect(likely.items.map(({ id }) => id)).not.toContain(outsider.id);
  },
);

it('shows someone registered elsewhere to that clerk alone, and in no figure', async () => {
  const { id } = await bodyOf(local.post('/students', await api.make.studentFields(away.at)));
  expect(await idsAt(local, '/students')).toContain(id);
  expect((await bodyOf(local.get('/dashboard'))).students).toBe(2);
  await (await clientWith(api, { regionIds: [here.state.id] })).get(`/students/${id}`).expect(404);
  await local.delete(`/students/${id}`).expect(204);
});

it('gives of a course elsewhere its title, its dates and the student’s own counts', async () => {
  await bodyOf(
    api.admin.put(`/courses/${theirs.id}/scores`, { records: [{ studentId: resident.id, scoreBefore: 7 }] }),
  );
  expect((await bodyOf(local.get(`/students/${resident.id}`))).enrollments).toMatchObject([
    { title: theirs.title, endDate: theirs.endDate, presentCount: 1, scoreBefore: null, elsewhere: true },
  ]);
  const { items } = await bodyOf(local.get('/students', { sort: 'courseCount' }));
  expect(items.map(({ courseCount }) => courseCount)).toEqual([1, 2]);
});

it('counts a student’s marks in every place when a limited clerk adds one', async () => {
  const sheet = { sessionDate: day(0), records: [{ studentId: visitor.id, status: 'present' }] };
  await bodyOf(local.put(`/courses/${ours.id}/attendance`, sheet));
  expect((await bodyOf(api.admin.get(`/students/${visitor.id}`))).presentCount).toBe(2);
});

it('cuts a teacher’s history, but keeps one who teaches elsewhere from being deleted', async () => {
  const { id } = await api.make.teacher();
  await api.make.course({ ...away.at, leadTeacherId: id });
  expect(await bodyOf(local.get(`/teachers/${id}`))).toMatchObject({ history: [], courseCount: 0 });
  expect(await outcomeOf(local.delete(`/teachers/${id}`))).toBe('409 in_use');
});

it('refuses what reaches outside, and changes nothing', async () => {
  const { make, admin } = api;
  const twin = await make.studentFields({ ...here.at, nationalId: outsider.nationalId });
  expect([
    await outcomeOf(local.post('/courses', await make.courseFields(away.at))),
    await outcomeOf(local.put(`/courses/${ours.id}`, { ...ours, ...away.at })),
    await outcomeOf(local.delete(`/students/${resident.id}`)),
    await outcomeOf(local.delete(`/students/${visitor.id}`)),
    await outcomeOf(local.post('/students', twin)),
    await outcomeOf(local.post('/students', { ...twin, nationalId: null, id: outsider.id })),
  ]).toEqual([
    '400 outside_places',
    '400 outside_places',
    '409 reaches_outside',
    '409 reaches_outside',
    '409 national_id_taken',
    '409 id_taken',
  ]);
  expect(await idsAt(admin, `/courses?regionId=${away.state.id}`)).toEqual([theirs.id]);
  expect((await bodyOf(admin.get(`/courses/${theirs.id}`))).enrolledCount).toBe(3);
});

it('stores a user’s limits, keeps them when left out, and lifts them for an administrator', async () => {
  const limits = { regionIds: [here.state.id, away.village.id], figuresOnly: true };
  const account = { name: 'Donor', email: 'donor@example.org', password: 'temporary one', role: 'viewer', ...limits };
  const add = (changes) => api.admin.post('/users', { ...account, ...changes });
  expect((await add({ role: 'clerk' })).body.fieldCodes).toEqual({ figuresOnly: 'figures_only_viewer' });
  expect(await outcomeOf(add({ regionIds: [ours.id] }))).toBe('400 missing_regions');

  const change = ({ id, updatedAt }, changes) => bodyOf(api.admin.put(`/users/${id}`, { updatedAt, ...changes }));
  const renamed = await change(await bodyOf(add()), { name: 'Ministry' });
  expect(renamed).toMatchObject(limits);
  expect(await change(renamed, { role: 'admin' })).toMatchObject({ regionIds: [], figuresOnly: false });
});

it('gives a figures-only viewer the figures of their places, and no student or copy', async () => {
  const donor = await clientWith(api, { role: 'viewer', figuresOnly: true, regionIds: [away.state.id] });
  expect((await bodyOf(donor.get('/dashboard'))).students).toBe(3);
  expect((await bodyOf(donor.get('/reports/period', { from: day(-9), to: day(0) }))).totals.people).toBe(3);
  expect(await idsAt(donor, '/courses')).toEqual([theirs.id]);
  for (const path of ['/students', '/changes', `/courses/${theirs.id}/enrollments`]) await donor.get(path).expect(403);
});

it('lets a clerk enroll an outsider only after looking them up by a whole number, which is logged and limited', async () => {
  const { id, fullName, nationalId, updatedAt } = outsider;
  await bodyOf(api.admin.put(`/students/${id}`, { phone: '+221 77 123 45 67', updatedAt }));
  const lookUp = async (asked) => (await bodyOf(local.post('/students/lookup', asked))).items;
  const enroll = () => outcomeOf(local.post(`/courses/${ours.id}/enrollments`, { studentIds: [id] }));
  expect(await lookUp({ nationalId: nationalId.slice(1) })).toEqual([]);
  expect(await lookUp({ phone: '71234567' })).toEqual([]);
  await local.post('/students/lookup', {}).expect(400);
  expect(await enroll()).toBe('400 missing_students');

  for (const asked of [{ nationalId }, { phone: '77 123 45 67' }, { phone: '00221771234567' }])
    expect(await lookUp(asked)).toEqual([{ id, fullName, ...away.at }]);
  await local.get(`/students/${id}`).expect(404);
  expect(await enroll()).toBe('201');
  await local.get(`/students/${id}`).expect(200);
  const { items } = await bodyOf(api.admin.get('/history', { action: 'lookup', userId: local.user.id }));
  expect(items.map(({ studentId }) => studentId)).toEqual([id, id, id, null, null]);

  for (let count = 6; count < 60; count++) await lookUp({ nationalId });
  await local.post('/students/lookup', { nationalId }).expect(429);
});

it('shows a kept report only to those who see all that it counts', async () => {
  const keep = async (client, filters) =>
    (await bodyOf(client.post('/reports/kept', { from: day(-9), to: day(0), ...filters }))).id;
  const [national, ofState, own] = [
    await keep(api.admin),
    await keep(api.admin, { regionId: here.state.id }),
    await keep(local),
  ];
  expect(await idsAt(local, '/reports/kept')).toEqual([ofState, own].sort());
  await local.get(`/reports/kept/${national}/report.xlsx`).expect(404);
  expect(await idsAt(await clientWith(api, { regionIds: [here.village.id] }), '/reports/kept')).toEqual([]);
  expect(await bodyOf(api.admin.get(`/reports/kept/${own}`))).toMatchObject({
    regionIds: [here.state.id],
    totals: { people: 0 },
  });
});

it('tells an import only that an ID is held elsewhere, and adds people from elsewhere only into a course', async () => {
  const placeOf = ({ state }) => `${state.name},Department,Municipality,Village`;
  const file = [
    'Name,Gender,Birth date,National ID,State,Department,Municipality,Village,Specialty',
    `Oumar Sy,M,1990,${outsider.nationalId},${placeOf(here)},Net mending`,
    `Binta Fall,F,1991,,${placeOf(here)},Net mending`,
    `Demba Kane,M,1982,,${placeOf(away)},Net mending`,
  ];
  const send = (options) =>
    bodyOf(
      local
        .post('/imports/students')
        .field('options', JSON.stringify(options))
        .attach('file', Buffer.from(file.join('\n')), 'list.csv'),
    );
  const first = await send({});
  expect(first).toMatchObject({
    created: 1,
    problems: [{ code: 'national_id_elsewhere' }, { code: 'outside_places' }],
  });
  expect(JSON.stringify(first)).not.toContain(outsider.id);
  const second = await send({ courseId: ours.id });
  expect(second).toMatchObject({ created: 1, enrolled: 2, failed: 1 });

  await (await clientWith(api, { regionIds: [here.state.id] })).delete(`/imports/${second.id}`).expect(404);
  expect(await bodyOf(local.delete(`/imports/${second.id}`))).toMatchObject({ removed: 1 });
});

it('no longer repeats the details of a student who has moved away', async () => {
  const move = () =>
    bodyOf(local.put(`/students/${resident.id}`, { ...resident, ...away.at }).set('Idempotency-Key', 'moved'));
  expect(await move()).toMatchObject({ fullName: resident.fullName });
  expect(await move()).toEqual({ id: resident.id });
  expect((await bodyOf(local.get('/writes/moved'))).body).toEqual({ id: resident.id });
});

it('repeats in a batch no conflict about a student or a course that has moved away', async () => {
  const records = { students: resident, courses: ours };
  const writes = Object.entries(records).map(([table, record]) => ({
    key: table,
    method: 'PUT',
    path: `/${table}/${record.id}`,
    body: { ...record, phone: '22334455', capacity: 77, updatedAt: '2020-01-01T00:00:00.000Z' },
  }));
  const send = async () => (await bodyOf(local.post('/writes', { writes }))).results.map(({ body }) => body);
  expect(await send()).toMatchObject([{ current: { id: resident.id } }, { current: { id: ours.id } }]);

  for (const { path } of writes)
    await bodyOf(api.admin.put(path, { ...(await bodyOf(api.admin.get(path))), ...away.at }));
  for (const body of [...(await send()), (await bodyOf(local.get('/writes/courses'))).body])
    expect([body.code, body.current]).toEqual(['out_of_sight', undefined]);
});

it('repeats the id of a visit, and not that of its student, once both are out of sight', async () => {
  const visit = { studentId: visitor.id, courseId: ours.id, visitDate: day(0), outcome: 'notFound' };
  const send = () => bodyOf(local.post('/follow-ups', visit).set('Idempotency-Key', 'visit'));
  const { id } = await send();
  const path = `/courses/${ours.id}`;
  await bodyOf(api.admin.put(path, { ...(await bodyOf(api.admin.get(path))), ...away.at }));
  expect(await send()).toEqual({ id });
});

it('feeds a device what comes into sight, and tells a departure from a deletion', async () => {
  const { admin } = api;
  let cursor;
  const pull = async () => {
    const sent = {};
    for (let page; !page || page.more; { cursor } = page) {
      page = await bodyOf(local.get('/changes', { cursor, limit: cursor ? 2 : 5000 }));
      for (const batch of page.batches) (sent[batch.table] ??= []).push(...asObjects(batch));
    }
    return sent;
  };
  expect((await pull()).courses).toMatchObject([here.at, { title: theirs.title, villageId: '', capacity: 0 }]);

  await bodyOf(admin.put(`/students/${outsider.id}`, { ...outsider, ...here.at }));
  await bodyOf(admin.delete(`/courses/${ours.id}/enrollments/${visitor.id}`));
  await bodyOf(admin.delete(`/students/${resident.id}`));
  await bodyOf(admin.delete(`/students/${(await api.make.student(away.at)).id}`));
  const { tombstones, students, enrollments, attendance } = await pull();
  expect(
    tombstones.filter(({ entity }) => entity === 'students').map(({ rowKey, departed }) => [rowKey, departed]),
  ).toEqual([
    [resident.id, undefined],
    [visitor.id, 1],
  ]);
  expect([students, enrollments, attendance]).toMatchObject([
    [{ id: outsider.id }],
    [{ studentId: outsider.id }],
    undefined,
  ]);
});
