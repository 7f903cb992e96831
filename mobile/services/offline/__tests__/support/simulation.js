import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { startSignIn } from '../../../../../backend/services/accounts/signIns.js';
import { overServers } from '../../review/reviewChanges.js';
import { admitWalkIn, amend, day, editStudent, takeAttendance } from './field.js';
import { NETWORKS } from './network.js';
import { createPhone } from './phone.js';

const PHONES = 5;
const STATUSES = ['present', 'absent', 'excused', null];

const pick = (items, number) => items[number % items.length];

/** Counts a save as `promised` once the screen would say that it is saved or under review. */
const promising = async ({ promised }, phone, facts, saving) => {
  const refusal = await saving.then(
    () => null,
    (error) => error,
  );
  const wasKilled = phone.signal.aborted;
  if (refusal && !refusal.held && !wasKilled) throw refusal;
  // A save cut short promises no value, but may still have replaced an earlier one.
  for (const [record, value] of facts) promised.push({ phone, record, value: wasKilled ? null : value });
};

/** Syncs a few times with a server that always fails on one of the queued writes, before or after applying it. */
const syncPastFault = async (phone, number) => {
  const key = pick(phone.unsent, number >> 2)?.writeKey;
  const fault = pick(['serverError', 'serverError', 'serverError', 'appliedThenError'], number >> 8);
  phone.network = ({ headers }) =>
    key && headers['Idempotency-Key'] === key && headers['Sanara-Epoch'] !== 'none' ? fault : 'up';
  await Promise.allSettled([phone.sync()]);
  await Promise.allSettled([phone.sync()]);
  await phone.sync();
};

// Each takes the world, a phone, and what the step's numbers chose. A `tag` is a value that no other write has.
const ACTIONS = {
  async walkIn(world, phone, { tag, number }) {
    const [id, [course]] = [randomUUID(), world.courses];
    const fields = await world.make.studentFields({ id, phone: tag, nationalId: number % 4 === 0 ? '1' : null });
    const facts = [
      [id, tag],
      [`${course.id}/${id}`, 'enrolled'],
      [`${course.id}/${id}/${day()}`, 'present'],
    ];
    world.students.push({ id });
    await promising(world, phone, facts, admitWalkIn(phone, course, fields));
  },
  edit: (world, phone, { student, tag }) =>
    promising(world, phone, [[student.id, tag]], editStudent(phone, student, { phone: tag })),
  editOwn: (world, phone, { tag }) => ACTIONS.edit(world, phone, { student: phone.ownStudent, tag }),
  enroll: (world, phone, { student, course }) =>
    promising(
      world,
      phone,
      [[`${course.id}/${student.id}`, 'enrolled']],
      phone.save('enrollStudents', { courseId: course.id, studentIds: [student.id] }),
    ),
  async mark(world, phone, { course, number }) {
    const sessionDate = course.endDate < day() ? course.endDate : day();
    const roll = (await phone.read('/courses/:id/enrollments', { id: course.id })).items;
    const statuses = roll.map(({ studentId }, index) => [studentId, pick(STATUSES, number >> index)]);
    const facts = statuses
      .filter(([, status]) => status)
      .map(([id, status]) => [`${course.id}/${id}/${sessionDate}`, status]);
    await promising(world, phone, facts, takeAttendance(phone, course, Object.fromEntries(statuses), { sessionDate }));
  },
  async evaluate(world, phone, { course, tag }) {
    const [stored] = (await phone.read('/courses/:id/evaluations', { id: course.id })).items;
    const evaluation = {
      courseId: course.id,
      teacherId: course.leadTeacherId,
      score: 3,
      comment: tag,
      updatedAt: stored?.updatedAt,
    };
    await promising(world, phone, [[course.id, tag]], phone.save('saveEvaluation', evaluation));
  },
  async erase(world, phone, { student }) {
    const stored = await phone.read('/students/:id', student);
    world.erased.push(student.id);
    await phone.save('deleteStudent', stored);
  },
  applyMine: (_world, phone) =>
    phone.replace(
      phone.held.filter(({ refusal }) => refusal.code === 'updated_elsewhere').map(({ id }) => id),
      overServers,
    ),
  sync: (_world, phone, { number }) => (number % 3 === 0 ? syncPastFault(phone, number) : phone.sync()),
  syncWhileSaving: (world, phone, chosen) =>
    Promise.allSettled([phone.sync(), ACTIONS.editOwn(world, phone, chosen), ACTIONS.mark(world, phone, chosen)]),
  signOut: (_world, phone) => phone.clear(),
  archive: ({ admin, courses }, _phone, { number }) =>
    admin.post(`/courses/${courses[1].id}/${pick(['archive', 'unarchive'], number)}`),
  unenroll: ({ admin }, _phone, { course, student }) => admin.delete(`/courses/${course.id}/enrollments/${student.id}`),
  addSeats: (world) => amend(world, `/courses/${world.courses[0].id}`, { capacity: ++world.courses[0].capacity }),
};

const WEIGHTS = { mark: 5, sync: 5, walkIn: 2, edit: 2, editOwn: 3, enroll: 2, evaluate: 2, syncWhileSaving: 2 };
const OF_THE_OFFICE = ['archive', 'unenroll', 'addSeats'];

const sometimes = (arbitrary) => fc.oneof({ arbitrary: fc.constant(Infinity), weight: 5 }, arbitrary);

export const stories = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
    phone: fc.nat(PHONES - 1),
    number: fc.nat(4095),
    /** What happens to the step's requests, in turn. */
    network: fc.array(fc.constantFrom('up', 'up', 'up', 'up', 'down', 'replyLost', ...Object.keys(NETWORKS)), {
      minLength: 1,
      maxLength: 4,
    }),
    killPhoneAt: sometimes(fc.nat(120)),
    killServerAt: sometimes(fc.nat(30)),
  }),
  { maxLength: 100, size: 'max' },
);

/** Stops the server's next transactions dead at a chosen statement, as the end of its process would. */
const makeMortal = (site) => {
  const server = { statementsToLive: Infinity };
  site.db = site.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (server.statementsToLive-- <= 0) throw new Error('The server was killed.');
      return result;
    },
  });
  return server;
};

export const createWorld = async (backend) => {
  const { make, site } = backend;
  const students = await make.students(5);
  const shared = { students: students.slice(0, 3), capacity: 5, leadTeacherId: (await make.teacher()).id };
  const courses = [await make.course(shared), await make.course({ ...shared, endDate: day(-1) })];
  const phones = [];
  for (const ownStudent of await make.students(PHONES)) {
    const phone = await createPhone(backend.url).start(await startSignIn(site, backend.sessions.clerk.user));
    await phone.sync();
    phones.push(Object.assign(phone, { ownStudent, pageSize: 20 }));
  }
  return { ...backend, students, courses, phones, server: makeMortal(site), promised: [], erased: [] };
};

export const play = async (world, story) => {
  for (const [index, step] of story.entries()) {
    const { action, number } = step;
    const phone = world.phones[step.phone];
    const chosen = {
      number,
      tag: String(20_000_000 + index),
      student: pick(world.students, number),
      course: pick(world.courses, number >> 6),
    };
    Object.assign(phone, {
      network: () => pick(step.network, phone.requests.length - 1),
      requests: [],
      statementsToLive: step.killPhoneAt,
    });
    if (!OF_THE_OFFICE.includes(action)) world.server.statementsToLive = step.killServerAt;
    try {
      await ACTIONS[action](world, phone, chosen);
    } catch (error) {
      const isExpected = phone.signal.aborted || (error.status !== undefined && error.code !== 'device_storage');
      if (!isExpected) throw error;
    }
    world.server.statementsToLive = phone.statementsToLive = Infinity;
    if (phone.signal.aborted) await phone.start();
  }
};
