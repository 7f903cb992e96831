import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { backendPerTest } from '../../../../backend/__tests__/support/backend.js';
import { makeTwoStates } from '../../../../backend/__tests__/support/twoStates.js';
import { attachDocument } from '../../../../dev/sampleFiles.js';
import { DECISIONS } from '../review/decisions.js';
import {
  admitWalkIn,
  amend,
  bodyOf,
  changeRecord,
  day,
  expectSameAsServer,
  mergeInto,
  openStudent,
} from './support/field.js';
import { createPhone } from './support/phone.js';

const api = backendPerTest();
let here, away, local, phone;

beforeEach(async () => {
  ({ here, away, local } = await makeTwoStates(api));
  await api.make.basics();
  phone = await createPhone(api.url).start({ ...api.sessions.clerk, ...local });
});

const situations = () => phone.cases().map(({ situation }) => situation);

it('keeps work on a student who has moved away under review, and sends it when they come back', async () => {
  const [edited, removed, deleted] = await api.make.students(3, here.at);
  await phone.sync();
  phone.network = 'down';
  for (const student of [edited, deleted]) await (await openStudent(phone, student))({ phone: '22334455' });
  await (
    await openStudent(phone, removed, 'deleteStudent')
  )();
  for (const { id } of [edited, removed]) await amend(api, `/students/${id}`, away.at);
  await bodyOf(api.admin.delete(`/students/${deleted.id}`));

  await phone.reconnect();
  expect(phone.rows('students')).toEqual([]);
  expect(situations()).toEqual(['out_of_sight', 'edited_after_deletion', 'out_of_sight']);

  await amend(api, `/students/${edited.id}`, here.at);
  await phone.sync();
  expect((await bodyOf(api.admin.get(`/students/${edited.id}`))).phone).toBe('22334455');
  await expectSameAsServer(api, phone);
});

it('keeps the drafts of what has left its sight for 30 days of syncing, but not of what is deleted', async () => {
  const [moved, deleted] = await api.make.students(2, here.at);
  const course = await api.make.course({ ...here.at, students: [moved] });
  await phone.sync();
  const drafts = {
    [`student:${moved.id}`]: { fullName: 'Awa S' },
    [`sheet:${course.id}`]: { [day()]: { edits: { [moved.id]: 'absent' } } },
  };
  const readDrafts = () => Object.fromEntries(phone.rows('drafts').map(({ name, value }) => [name, JSON.parse(value)]));
  for (const name in drafts) await phone.keepDraft(name, drafts[name]);
  await phone.keepDraft(`student:${deleted.id}`, { fullName: 'Binta B' });
  for (const path of [`/students/${moved.id}`, `/courses/${course.id}`]) await amend(api, path, away.at);
  await bodyOf(api.admin.delete(`/students/${deleted.id}`));
  await phone.sync();
  expect([phone.rows('students'), readDrafts()]).toEqual([[], drafts]);

  await amend(api, `/users/${local.user.id}`, { regionIds: [here.village.id] });
  const syncOn = (days) => {
    phone.link.now = () => `${day(days)}T12:00:00.000Z`;
    return phone.sync();
  };
  for (let days = 1; days <= 30; days++) await syncOn(days);
  expect(readDrafts()).toEqual(drafts);
  await syncOn(31);
  expect(readDrafts()).toEqual({});
});

it('does not take a document for deleted when its student has only moved away', async () => {
  const student = await api.make.student(here.at);
  const seen = await bodyOf(attachDocument(api.admin, student, 'undertaking'));
  await phone.sync();
  phone.network = 'down';
  await phone.save('deleteDocument', { seen });
  await amend(api, `/students/${student.id}`, away.at);
  await phone.reconnect();
  expect(situations()).toEqual(['out_of_sight']);
});

it('settles a clash with an unseen national ID by a lookup, keeping the enrollment and the mark', async () => {
  const holder = await api.make.student({ ...away.at, nationalId: '1234567890' });
  const course = await api.make.course(here.at);
  await phone.sync();
  phone.network = 'down';
  await admitWalkIn(
    phone,
    course,
    await api.make.studentFields({ ...here.at, id: randomUUID(), nationalId: '1234567890' }),
  );
  await phone.reconnect();
  expect(situations()).toEqual(['national_id_taken']);
  expect(phone.cases()[0].cause.releasedFrom).toBeFalsy();

  const { items } = await bodyOf(local.post('/students/lookup', { nationalId: '1234567890' }));
  await phone.decide(DECISIONS.sameAsUnseen(phone.cases()[0], items[0]));
  await phone.sync();
  expect(phone.held).toEqual([]);
  expect(await phone.read('/students/:id', holder)).toMatchObject({ ...away.at, presentCount: 1 });
  await expectSameAsServer(api, phone);
});

it('refuses a course or a village elsewhere at once, with no connection', async () => {
  await phone.sync();
  phone.network = 'down';
  const refusal = { code: 'outside_places' };
  await expect(phone.save('createCourse', await api.make.courseFields(away.at))).rejects.toMatchObject(refusal);
  await expect(phone.save('proposeVillage', { name: 'Dar', parentId: away.municipality.id })).rejects.toMatchObject(
    refusal,
  );
  await phone.save('proposeVillage', { name: 'Dar', parentId: here.municipality.id });
  await phone.reconnect();
  expect(phone.held).toEqual([]);
});

it('rebuilds the copy when its user’s places change', async () => {
  const [, outsider] = [await api.make.student(here.at), await api.make.student(away.at)];
  await phone.sync();
  await amend(api, `/users/${local.user.id}`, { regionIds: [away.department.id] });
  await phone.sync();
  expect(phone.rows('students').map(({ id }) => id)).toEqual([outsider.id]);
  await expectSameAsServer(api, phone);
});

it.each([Number(process.env.SIMULATION_FIRST_SEED ?? 1)])(
  'seed %i: holds just what its user sees, even when records move during a pull',
  async (seed) => {
    const { admin, make } = api;
    const students = [...(await make.students(3, here.at)), ...(await make.students(4, away.at))];
    const courses = [];
    for (const { at } of [here, away, away])
      courses.push(await make.course({ ...at, students: students.slice(courses.length + 1, courses.length + 4) }));
    const placeFor = (number) => [here, away][number % 2].at;
    const upload = (path) => admin.post(path).attach('file', Buffer.from('%PDF-1.4\n%%EOF'), 'signed.pdf');
    const move = async (path, number) => (await admin.get(path)).ok && amend(api, path, placeFor(number));
    const changes = [
      (student, _course, number) => move(`/students/${student.id}`, number),
      (_student, course, number) => move(`/courses/${course.id}`, number),
      (student, course) => admin.post(`/courses/${course.id}/enrollments`, { studentIds: [student.id] }),
      (student, course) => admin.delete(`/courses/${course.id}/enrollments/${student.id}`),
      (student, course) => make.session(course, day(0), [student], ['present']).catch(() => {}),
      (student, course) =>
        admin.put(`/courses/${course.id}/scores`, { records: [{ studentId: student.id, scoreAfter: 9 }] }),
      (student) => upload(`/students/${student.id}/documents/undertaking`),
      (student) => admin.delete(`/students/${student.id}/documents/undertaking`),
    ];
    const steps = fc
      .sample(fc.tuple(...[changes, students, courses, [0, 1]].map((items) => fc.constantFrom(...items))), {
        seed,
        numRuns: 60,
        unbiased: true,
      })
      .map(
        ([change, ...given]) =>
          () =>
            change(...given),
      );
    steps.push(
      () => mergeInto(api, students[5], students[0]),
      ...[`/students/${students[1].id}`, ...courses.map(({ id }) => `/courses/${id}`)].map(
        (path) => () => admin.delete(path),
      ),
    );

    phone.pageSize = 3;
    while (steps.length > 0) {
      const meanwhile = steps.splice(0, 1 + (steps.length % 5));
      phone.network = async () => (await meanwhile.shift()?.(), 'up');
      while (meanwhile.length > 0) await phone.sync();
      await expectSameAsServer(api, phone);
      for (const route of ['/dashboard', '/courses', '/students'])
        expect(await phone.read(route, {})).toEqual(await bodyOf(local.get(route)));
    }
  },
);

it('goes on syncing when a course moves away while an edit of it is still queued', async () => {
  const course = await api.make.course({ ...here.at, students: await api.make.students(1, here.at) });
  await phone.sync();
  phone.network = ({ url }) => (url === '/writes' ? 'diskFull' : 'up');
  await changeRecord(phone, 'updateCourse', course, { capacity: 60 });
  await amend(api, `/courses/${course.id}`, away.at);
  await Promise.allSettled([phone.sync()]);
  expect(phone.rows('courses')).toMatchObject([{ villageId: '' }]);

  await phone.reconnect();
  expect(situations()).toEqual(['out_of_sight']);
});

it('goes on sending after a rebuild that takes the record of a draft out of sight', async () => {
  const student = await api.make.student(here.at);
  await phone.sync();
  await (
    await openStudent(phone, student)
  )({ phone: '22334455' });
  await phone.keepDraft(`student:${student.id}`, { fullName: 'Awa S' });
  await amend(api, `/users/${local.user.id}`, { regionIds: [away.department.id] });
  await phone.sync();

  await phone.save('createCourse', await api.make.courseFields(away.at));
  await phone.sync();
  expect([phone.unsent, phone.held, phone.rows('drafts').length]).toEqual([[], [], 1]);
});
