import { jest } from '@jest/globals';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { attachDocument, attachToCourse } from '../../dev/sampleFiles.js';
import { insertRows } from '../../common/writes/writer.js';
import { adoptKey, keyToShow } from '../services/backups/recoveryKey.js';
import { backendPerTest } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { storeSummary } from './support/randomProgrammes.js';
import { clientWith, makeTwoStates } from './support/twoStates.js';

const api = backendPerTest();

const countsAt = async (client, path, query) =>
  Object.fromEntries((await bodyOf(client.get(path, query))).items.map(({ line, count }) => [line, count]));
const toDo = (query, client = api.clerk) => countsAt(client, '/to-do', query);
const siteToDo = () => countsAt(api.admin, '/site/to-do');
const listed = async (line, client = api.clerk) => (await bodyOf(client.get(`/to-do/${line}`))).items;

/** A course of four days that ended yesterday, with everyone present on the first `rolls` of them. */
const endedCourse = async (rolls, students, fields) => {
  const course = await api.make.course({ startDate: day(-4), endDate: day(-1), students, ...fields });
  const present = students.map(() => 'present');
  for (let roll = 0; roll < rolls; roll++) await api.make.session(course, day(roll - 4), students, present);
  return course;
};

it('lists the ended courses whose rolls are missing, and no other', async () => {
  const students = await api.make.students(1);
  await endedCourse(0, students, { title: 'No roll' });
  await endedCourse(1, students, { title: 'Doubtful' });
  const short = await endedCourse(3, students, { title: 'Short', plannedSessions: 4 });
  await endedCourse(1, students, { plannedSessions: 1 });
  await endedCourse(2, students);
  await endedCourse(0, students, { endDate: day(0) });
  const crowd = await endedCourse(0, [], { kind: 'awareness' });
  await bodyOf(api.admin.put(`/courses/${crowd.id}/head-count`, { ...crowd, headCountFemale: 9, headCountMale: 0 }));
  await bodyOf(api.admin.post(`/courses/${(await endedCourse(0, students)).id}/archive`));
  await storeSummary(api.site, (await endedCourse(0, students)).id, 1, { [students[0].id]: 1 });

  expect(await toDo()).toEqual({ rolls: 3 });
  expect((await listed('rolls')).map(({ title }) => title).sort()).toEqual(['Doubtful', 'No roll', 'Short']);
  await api.make.session(short, day(-1), students, ['absent']);
  expect(await toDo()).toEqual({ rolls: 2 });
});

it('asks for each kind of paper only once the programme has used one', async () => {
  const [awa, binta, absentee] = await api.make.students(3);
  const [first, second] = [await endedCourse(2, [awa, binta]), await endedCourse(2, [awa, binta])];
  await bodyOf(api.admin.post(`/courses/${second.id}/enrollments`, { studentIds: [absentee.id] }));
  await storeSummary(api.site, (await endedCourse(0, [absentee])).id, 2, { [absentee.id]: 2 });
  expect(await toDo()).toEqual({});

  const { items: issued } = await bodyOf(api.admin.post(`/courses/${first.id}/certificates`));
  await bodyOf(api.admin.post(`/certificates/${issued[0].code}/revoke`));
  await bodyOf(attachDocument(api.admin, awa, 'undertaking'));
  const attachSheet = (course, date) => bodyOf(attachToCourse(api.admin, course, { kind: 'signedSheet', ...date }));
  await attachSheet(first, { sessionDate: day(-4) });
  await attachSheet(first, { sessionDate: day(-4) });
  await bodyOf(attachToCourse(api.admin, second));
  expect(await toDo()).toEqual({ certificates: 1, undertakings: 1, signedSheets: 2 });
  expect(await listed('certificates')).toMatchObject([{ id: second.id, missing: 2 }]);
  expect(await listed('undertakings')).toMatchObject([{ studentId: binta.id, fullName: binta.fullName }]);

  await attachSheet(second);
  expect(await listed('signedSheets')).toMatchObject([{ id: first.id, missing: 1 }]);
  await attachSheet(first, { sessionDate: day(-3) });
  await bodyOf(attachDocument(api.admin, binta, 'undertaking'));
  await bodyOf(api.admin.post(`/courses/${second.id}/certificates`));
  expect(await toDo()).toEqual({});
});

it('takes for a dropout whoever was present once, then absent from the last two sessions of a running course', async () => {
  const STATUSES = { p: 'present', a: 'absent', e: 'excused' };
  const patterns = ['ppaa', 'paaa', 'aaaa', 'pppa', 'paae', 'paea', 'paap'];
  const students = await Promise.all(patterns.map((fullName) => api.make.student({ fullName })));
  for (const endDate of [day(0), day(-1)]) {
    const course = await api.make.course({ students, endDate });
    for (const session of [0, 1, 2, 3]) {
      const statuses = patterns.map((pattern) => STATUSES[pattern[session]]);
      await api.make.session(course, day(session - 5), students, statuses);
    }
  }
  expect(await toDo()).toEqual({ dropouts: 2 });
  expect(await listed('dropouts')).toMatchObject([
    { fullName: 'paaa', lastPresentOn: day(-5) },
    { fullName: 'ppaa', lastPresentOn: day(-4) },
  ]);
  expect(await toDo({ from: day(-9), to: day(0) })).toEqual({});
});

it('follows a report’s period and filters, and the user’s places', async () => {
  const { here, away, local } = await makeTwoStates(api);
  const { id: projectId } = await bodyOf(api.admin.post('/projects', { name: 'River', startDate: day(-99) }));
  const ours = await endedCourse(0, [], { ...here.at, projectId });
  await endedCourse(0, [], { ...away.at, kind: 'rehabilitation' });
  await endedCourse(0, [], { ...away.at, startDate: day(-40), endDate: day(-30) });

  expect(await toDo({ from: day(-29), to: day(0) })).toEqual({ rolls: 2 });
  expect(await toDo({ from: day(-30), to: day(-5) })).toEqual({ rolls: 1 });
  for (const filter of [{ projectId }, { regionId: here.state.id }, { kind: 'awareness,rehabilitation' }])
    expect(await toDo(filter)).toEqual({ rolls: 1 });
  expect(await toDo({}, local)).toEqual({ rolls: 1 });
  expect(await listed('rolls', local)).toMatchObject([{ id: ours.id }]);
});

it('tells an administrator of the recovery key, proposals and duplicates until each is settled', async () => {
  const twins = await api.make.students(2, { fullName: 'Awa Ba' });
  const { villageId } = await api.make.basics();
  const proposed = await bodyOf(api.clerk.post('/cooperative-proposals', { name: 'Takku', villageId }));
  expect(await siteToDo()).toEqual({ recoveryKey: 1, proposals: 1, duplicates: 1 });

  await adoptKey(api.site, await keyToShow(api.site));
  await bodyOf(api.admin.post(`/cooperatives/${proposed.id}/confirm`));
  await bodyOf(api.admin.post(`/duplicates/${twins[0].id}/${twins[1].id}/dismiss`));
  expect(await siteToDo()).toEqual({});
});

it('does not wait for the duplicates of a large register, and follows the pairs that go and come', async () => {
  const [twin] = await api.make.students(2, { fullName: 'Awa Ba' });
  const row = await api.site.db.selectFrom('students').selectAll().executeTakeFirst();
  const stranger = (_, index) => ({ ...row, id: `id ${index}`, villageId: `${index}`, birthDate: day(-index - 5000) });
  await insertRows(api.site.db, 'students', Array.from({ length: 2000 }, stranger));

  expect(await bodyOf(api.admin.get('/site/to-do'))).toMatchObject({ total: 1, isSearching: true });
  await eventually(async () => expect(await siteToDo()).toMatchObject({ duplicates: 1 }));
  await api.admin.delete(`/students/${twin.id}`).expect(204);
  expect(await bodyOf(api.admin.get('/site/to-do'))).toMatchObject({ total: 1, isSearching: false });

  await api.make.student({ fullName: 'Awa Ba' });
  const clock = performance.now.bind(performance);
  const later = jest.spyOn(performance, 'now').mockImplementation(() => clock() + 15_000);
  await eventually(async () => expect(await siteToDo()).toMatchObject({ duplicates: 1 }));
  later.mockImplementation(() => clock() + 60_000);
  expect(await bodyOf(api.admin.get('/site/to-do'))).toMatchObject({ isSearching: false });
  later.mockRestore();
});

it('counts the devices silent for a week, with what they last said was unsent', async () => {
  const fallSilent = async (role, days, ...reports) => {
    const { user, get } = await clientWith(api, { role });
    const signIn = api.site.db.selectFrom('signIns').selectAll().where('userId', '=', user.id);
    for (const unsent of reports) {
      await get('/changes', { unsent }).expect(200);
      await eventually(async () =>
        expect(await signIn.execute()).toMatchObject([{ unsentCount: unsent, lastSyncAt: expect.any(String) }]),
      );
    }
    const lastSyncAt = new Date(Date.now() - days * 86_400_000).toISOString();
    await api.site.db.updateTable('signIns').set({ lastSyncAt }).where('userId', '=', user.id).execute();
  };
  await fallSilent('clerk', 8, 40, 12);
  await fallSilent('clerk', 8, 5, 0);
  await fallSilent('clerk', 6, 3);
  await fallSilent('viewer', 8, 0);

  const { items: lines } = await bodyOf(api.admin.get('/site/to-do'));
  expect(lines).toContainEqual({ line: 'silentDevices', count: 2, unsentCount: 12 });
  const { items } = await bodyOf(api.admin.get('/devices', { silent: true }));
  expect(items.map(({ unsentCount }) => unsentCount).sort()).toEqual([0, 12]);
  for (const { id } of items) await api.admin.delete(`/devices/${id}`).expect(204);
  expect(await siteToDo()).toEqual({ recoveryKey: 1 });
});
