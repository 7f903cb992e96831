import fc from 'fast-check';
import winston from 'winston';
import { startBackend } from '../../../../backend/__tests__/support/backend.js';
import { SHARED_READS } from '../../../../common/queries/index.js';
import { flatten } from '../../../../common/records/answers.js';
import { RECORDS } from '../../../../common/records/index.js';
import { MARKS } from '../../../../common/rules/attendance.js';
import { requestFor } from '../../../../common/writes/index.js';
import { DECISIONS } from '../review/decisions.js';
import { LOST, SERVER_FAULT } from '../review/hold.js';
import { expectSameAsServer } from './support/field.js';
import { expectQueueShown } from './support/overlay.js';
import { createWorld, play, STEP_NAMES, stories } from './support/simulation.js';
import { unwatched } from './support/watchedValues.js';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 6);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SILENT_LOG = winston.createLogger({ silent: true });

const factsOf = ({ input: { id, courseId, studentIds, sessionDate, records, ...values } }) =>
  records?.flatMap(({ studentId, marked, status, scoreAfter }) => {
    if (!sessionDate) return { record: `${courseId}/${studentId} scoreAfter`, value: String(scoreAfter) };
    return marked ? { record: `${courseId}/${studentId}/${sessionDate} status`, value: status } : [];
  }) ??
  studentIds?.map((studentId) => ({ record: `${courseId}/${studentId} enrolled`, value: 'yes' })) ??
  Object.entries(flatten(values)).map(([field, value]) => ({
    record: `${id ?? courseId} ${field}`,
    value: String(value),
  }));

const expectQueueShownAfterPull = async ({ phones }, step) => {
  const phone = phones[step.phone];
  if (phone.unsent.length > 0 && phone.requests.some(({ url }) => url === '/changes')) await expectQueueShown(phone);
};

const settle = async ({ phones, site }) => {
  const readStamp = async () => (await site.db.selectFrom('serverState').select('stamp').executeTakeFirst()).stamp;
  for (let round = 0; round < 10; round++) {
    const before = await readStamp();
    for (const phone of phones) {
      await phone.reconnect();
      for (const reviewCase of phone.cases().filter(({ situation }) => [LOST, SERVER_FAULT].includes(situation)))
        await phone.decide(DECISIONS.sendAgain(reviewCase)).catch((error) => error.held || Promise.reject(error));
    }
    if (before === (await readStamp())) return;
  }
  throw new Error('The phones never stop sending.');
};

/** The world's facts, in which two records that turned out to be one person have one id. */
const factsIn = ({ promised, applied, erased, givenUp, phones, samePeople }) => {
  const swaps = [];
  const unite = (text) => swaps.reduce((united, [from, to]) => united.replace(from, to), text);
  for (const pair of samePeople) swaps.push(pair.map(unite));
  const united = (facts) => facts.map((fact) => ({ ...fact, record: unite(fact.record) }));
  const isErased = ({ phone, record, about = record }, index) =>
    erased.some(
      (erasure) => unite(about).includes(unite(erasure.about)) && (erasure.phone !== phone || index < erasure.until),
    );
  const isExcused = (fact, index) => fact.wasKilled || givenUp.includes(fact.record) || isErased(fact, index);
  return {
    promised: united(promised.map((fact, index) => ({ ...fact, isExcused: isExcused(fact, index) }))),
    applied: united(applied),
    held: united(phones.flatMap((phone) => phone.held.flatMap(factsOf))),
  };
};

const countOf = ({ record, value }, facts) =>
  facts.filter((fact) => fact.record === record && fact.value === value).length;

const expectPromisesKept = ({ promised, applied, held }) => {
  for (const [index, fact] of promised.entries()) {
    const { phone, record, value, isExcused } = fact;
    const places = countOf(fact, [...applied, ...held]);
    // One roll call can mark two records that are then merged, and only the stronger mark is kept.
    const isRival = (other, place) => place > index || (place < index && other.saving === fact.saving);
    const isSuperseded = promised.filter(isRival).some((other) => other.phone === phone && other.record === record);
    if (places === 0 && !isSuperseded && !isExcused) throw new Error(`Lost: ${record} ${value}`);
    // One step gives the same score to all, and two of them may be merged.
    if (places > countOf(fact, promised) && /^N?\d+$/.test(value)) throw new Error(`Counted twice: ${record} ${value}`);
  }
};

/** A field never takes a value more often than users typed it there. "Enroll again" types no enrollment. */
const expectNothingUntyped = ({ promised, applied }) => {
  for (const fact of applied.filter(({ value }) => value !== 'yes'))
    if (countOf(fact, applied) > countOf(fact, promised)) throw new Error(`Nobody typed: ${fact.record} ${fact.value}`);
};

/** A mark under review is the last that its phone made for that student and day, unless a kill cut that save short. */
const expectNoStaleMarks = ({ phones, promised, samePeople }) => {
  const isPlainMark = ({ record }) => record.endsWith('status') && !samePeople.flat().some((id) => record.includes(id));
  for (const phone of phones) {
    for (const { record, value } of phone.held.flatMap(factsOf).filter(isPlainMark)) {
      const last = promised.findLast((fact) => fact.phone === phone && fact.record === record);
      if (!last.wasKilled && last.value !== value) throw new Error(`Stale under review: ${record} ${value}`);
    }
  }
};

/** A device has no ids for enrollments and marks. */
const expectSameAnswers = async ({ admin, courses }, phone) => {
  const comparable = (answer) => JSON.stringify(answer, (key, value) => (/^(id|enrollmentId)$/.test(key) ? 0 : value));
  for (const path in SHARED_READS) {
    const table = path.match(/^\/([\w-]+)\/:id/)?.[1].replace(/-(\w)/, (_, letter) => letter.toUpperCase());
    for (const { id } of table ? phone.rows(table).slice(-3) : [{}]) {
      const params = {
        id,
        ...(path.includes(':teacherId') && { teacherId: courses[0].leadTeacherId }),
        ...(path.includes(':line') && { line: 'dropouts' }),
      };
      const { ok, body } = await admin.get(requestFor({ method: 'get', path }, params).url);
      const answer = await phone.read(path, params).catch((refusal) => refusal.code);
      expect([path, JSON.parse(comparable(answer))]).toEqual([path, JSON.parse(comparable(ok ? body : body.code))]);
    }
  }
};

const expectCountersTrue = async ({ site }) => {
  const all = (table) => site.db.selectFrom(table).selectAll().execute();
  const marks = await all('attendance');
  const marksOf = (match) => marks.filter((mark) => Object.entries(match).every(([key, value]) => mark[key] === value));
  const recount = (match) =>
    Object.fromEntries(MARKS.map((status) => [`${status}Count`, marksOf({ ...match, status }).length]));

  for (const student of await all('students')) expect(student).toMatchObject(recount({ studentId: student.id }));
  for (const { courseId, studentId, ...counts } of await all('enrollments'))
    expect(counts).toMatchObject(recount({ courseId, studentId }));
  for (const { id, sessionCount } of await all('courses')) {
    expect(sessionCount).toBe(new Set(marksOf({ courseId: id }).map((mark) => mark.sessionDate)).size);
  }
};

const simulate = (sabotage) =>
  fc.asyncProperty(stories, async (story) => {
    const backend = await startBackend({ log: SILENT_LOG });
    try {
      const world = await createWorld(backend);
      await play(world, story, sabotage ?? expectQueueShownAfterPull);
      for (const phone of world.phones) await expectQueueShown(phone);
      await settle(world);
      await unwatched(world);

      expectPromisesKept(factsIn(world));
      if (sabotage) return;
      expectNothingUntyped(factsIn(world));
      expectNoStaleMarks(world);
      await expectCountersTrue(world);
      await expectSameAnswers(world, world.phones[0]);
      for (const phone of world.phones) {
        await expectSameAsServer(world, phone);
        expect(phone.held.filter(({ input }) => input.id === phone.ownStudent.id)).toEqual([]);
        phone.database.close();
      }
    } finally {
      await backend.stop();
    }
  });

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'seed %i: through faults, kills, merges and restores, the phones end equal to the server with nothing lost or counted twice',
  (seed) => fc.assert(simulate(), { seed, numRuns: 1, unbiased: true, endOnFailure: true }),
);

const QUIET_STEP = { phone: 0, network: ['up'], batchSize: 100, killPhoneAt: Infinity, killServerAt: Infinity };

// A story goes on past refusals, so a step that is always refused would otherwise prove nothing, unnoticed.
test('each step that writes does change the register', async () => {
  const needingEarlierSteps = ['sync', 'signOut', 'decide', 'freeStuckRequest', 'backUp'];
  const backend = await startBackend({ log: SILENT_LOG });
  const readAll = (table) => backend.site.db.selectFrom(table).selectAll().execute();
  const readRegister = async () => JSON.stringify(await Promise.all([...Object.keys(RECORDS), 'users'].map(readAll)));
  const changesRegister = async (world, action) => {
    const before = await readRegister();
    for (const number of [0, 9, 66, 19, 20]) {
      await play(world, [{ ...QUIET_STEP, action, number }]);
      await world.phones[0].sync();
      if (before !== (await readRegister())) return true;
    }
    return false;
  };

  try {
    const [world, idle] = [await createWorld(backend), []];
    for (const action of STEP_NAMES)
      if (!needingEarlierSteps.includes(action) && !(await changesRegister(world, action))) idle.push(action);
    expect(idle).toEqual([]);
  } finally {
    await backend.stop();
  }
});

test('the simulation fails when the server forgets its idempotency keys', async () => {
  const forgetKeys = ({ site }) => site.db.deleteFrom('storedAnswers').execute();
  const story = [{ ...QUIET_STEP, action: 'walkIn', number: 1, network: ['replyLost'] }];
  const once = { examples: [[story]], numRuns: 1, endOnFailure: true };

  await fc.assert(simulate(), once);
  expect((await fc.check(simulate(forgetKeys), once)).errorInstance.message).toMatch(/^Counted twice/);
});
