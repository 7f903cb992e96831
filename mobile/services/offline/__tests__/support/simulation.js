import fc from 'fast-check';
import { day } from './field.js';
import { IN_THE_FIELD } from './fieldSteps.js';
import { NETWORKS, stuckIn } from './network.js';
import { addAnotherState, AT_THE_OFFICE, signIn } from './officeSteps.js';
import { createPhone } from './phone.js';
import { pick } from './steps.js';
import { QUESTION_IDS, watchValues } from './watchedValues.js';

const PHONES = 4;

const WEIGHTS = {
  mark: 9,
  sync: 12,
  leaveFormOpen: 9,
  decide: 7,
  walkIn: 5,
  edit: 5,
  editOwn: 4,
  answer: 5,
  freeStuckRequest: 4,
  backUp: 1,
  restore: 1,
};
export const STEP_NAMES = Object.keys({ ...IN_THE_FIELD, ...AT_THE_OFFICE });
const ACTIONS = STEP_NAMES.flatMap((name) => Array(WEIGHTS[name] ?? 2).fill(name));

const sometimes = (arbitrary) => fc.oneof({ arbitrary: fc.constant(Infinity), weight: 5 }, arbitrary);

export const stories = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    phone: fc.nat(PHONES - 1),
    number: fc.nat(4095),
    /** What happens to the step's requests, in turn. */
    network: fc.array(fc.constantFrom(...Array(6).fill('up'), 'down', 'replyLost', 'stuck', ...Object.keys(NETWORKS)), {
      minLength: 1,
      maxLength: 4,
    }),
    batchSize: fc.constantFrom(1, 2, 3, 100),
    killPhoneAt: sometimes(fc.nat(80)),
    killServerAt: sometimes(fc.nat(30)),
  }),
  { minLength: 20, maxLength: 100, size: 'max' },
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
  const shared = {
    students: students.slice(0, 3),
    kind: 'awareness',
    capacity: 5,
    leadTeacherId: (await make.teacher()).id,
  };
  const { body: item } = await backend.admin.post('/items', { name: 'Net' });
  const ownStudents = await make.students(PHONES);
  for (const id of QUESTION_IDS)
    await backend.admin.post('/questions', { id, about: 'student', type: 'number', name: id }).expect(201);
  const stopWatching = await watchValues(site.db);
  const courses = [await make.course(shared), await make.course({ ...shared, endDate: day(-1) })];
  const promised = courses.map(({ id, title }) => ({ record: `${id} title`, value: title }));
  const places = await addAnotherState(backend, courses[0]);
  const phones = [];
  for (const ownStudent of ownStudents) {
    const account = phones.length < PHONES / 2 ? 'clerk' : 'local';
    const phone = await createPhone(backend.url).start(await signIn(backend, account));
    await phone.sync();
    phones.push(Object.assign(phone, { account, ownStudent, pageSize: 20, forms: [] }));
  }
  const lists = { promised, applied: [], erased: [], samePeople: [], givenUp: [], stuck: [] };
  const world = {
    ...backend,
    ...lists,
    ...places,
    item,
    students,
    courses,
    phones,
    stopWatching,
    nextTag: 20_000_000,
    server: makeMortal(site),
  };
  await AT_THE_OFFICE.backUp(world);
  return world;
};

const playInTheField = async (world, step, chosen) => {
  const phone = world.phones[step.phone];
  Object.assign(phone, {
    network() {
      const fate = pick(step.network, phone.requests.length - 1);
      return fate === 'stuck' ? stuckIn(world.stuck) : fate;
    },
    requests: [],
    statementsToLive: step.killPhoneAt,
  });
  phone.link.paces.writes.size = step.batchSize;
  world.server.statementsToLive = step.killServerAt;
  try {
    await IN_THE_FIELD[step.action](world, phone, chosen);
  } catch (error) {
    const isExpected = phone.signal.aborted || (error.status !== undefined && error.code !== 'device_storage');
    if (!isExpected) throw error;
  }
  world.server.statementsToLive = phone.statementsToLive = Infinity;
  if (phone.signal.aborted) await phone.start();
};

export const play = async (world, story, afterStep) => {
  for (const step of story) {
    const { action, number } = step;
    const chosen = {
      number,
      tag: String(world.nextTag++),
      student: pick(world.students, number),
      course: pick(world.courses, number >> 6),
    };
    await (AT_THE_OFFICE[action] ? AT_THE_OFFICE[action](world, chosen) : playInTheField(world, step, chosen));
    await afterStep?.(world, step);
  }
};
