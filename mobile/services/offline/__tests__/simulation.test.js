import fc from 'fast-check';
import { sql } from 'kysely';
import winston from 'winston';
import { startBackend } from '../../../../backend/__tests__/support/backend.js';
import { MARKS } from '../../../../common/rules/attendance.js';
import { SERVER_FAULT } from '../queue/serverFaults.js';
import { expectSameAsServer } from './support/field.js';
import { createWorld, play, stories } from './support/simulation.js';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 6);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SILENT_LOG = winston.createLogger({ silent: true });

// The name and value of a record, as the simulation's `promised` facts spell them.
const FACTS = {
  students: 'new.id, new.phone',
  evaluations: 'new.courseId, new.comment',
  enrollments: "concat(new.courseId, '/', new.studentId), 'enrolled'",
  attendance:
    "concat(new.courseId, '/', new.studentId, '/', new.sessionDate), case when new.marked then new.status end",
};

/** The database itself logs each value that is applied, whatever the code under test believes. */
const logAppliedValues = async (db) => {
  const run = (text) => sql.raw(text).execute(db);
  await run('create table applied (record text, value text)');
  for (const [table, fact] of Object.entries(FACTS)) {
    const log = (event, condition) =>
      run(`create trigger ${table}_${event} after ${event} on ${table} for each row
        begin insert into applied select ${fact} from serverState where ${condition}; end`);
    await log('insert', 'true');
    if (table !== 'enrollments') await log('update', 'new.updatedAt <> old.updatedAt');
  }
};

const factsOf = ({ input: { id, phone, courseId, comment, studentIds, sessionDate, records } }) =>
  records?.map((row) => `${courseId}/${row.studentId}/${sessionDate} ${row.status}`) ??
  studentIds?.map((studentId) => `${courseId}/${studentId} enrolled`) ?? [
    id ? `${id} ${phone}` : `${courseId} ${comment}`,
  ];

const settle = async ({ phones, site }) => {
  const readStamp = async () => (await site.db.selectFrom('serverState').select('stamp').executeTakeFirst()).stamp;
  for (let round = 0; round < 10; round++) {
    const before = await readStamp();
    for (const phone of phones) {
      await phone.reconnect();
      const setAside = phone.held.filter(({ refusal }) => refusal.code === SERVER_FAULT);
      await phone.retry(setAside.map(({ id }) => id)).catch((refusal) => expect(refusal.held).toBe(true));
    }
    if (before === (await readStamp())) return;
  }
  throw new Error('The phones never stop sending.');
};

const expectPromisesKept = async ({ site, promised, erased }) => {
  const applied = (await site.db.selectFrom('applied').selectAll().execute()).map(
    (row) => `${row.record} ${row.value}`,
  );
  for (const [index, { phone, record, value }] of promised.entries()) {
    const fact = `${record} ${value}`;
    const places = [...applied, ...phone.held.flatMap(factsOf)].filter((other) => other === fact).length;
    // A later edit on the same phone takes the place of one under review.
    const isOvertaken =
      promised.slice(index + 1).some((later) => later.phone === phone && later.record === record) ||
      erased.some((id) => record.includes(id));
    if (places === 0 && !isOvertaken && value) throw new Error(`Lost: ${fact}`);
    if (places > 1 && /^\d+$/.test(value)) throw new Error(`Counted twice: ${fact}`);
  }
};

/** A mark under review is the last that its phone made for that student and day, unless a kill cut that save short. */
const expectNoStaleMarks = ({ phones, promised }) => {
  for (const phone of phones) {
    for (const { courseId, sessionDate, records = [] } of phone.held.map(({ input }) => input)) {
      for (const { studentId, status } of records.filter((row) => row.marked)) {
        const record = `${courseId}/${studentId}/${sessionDate}`;
        const { value } = promised.findLast((fact) => fact.phone === phone && fact.record === record);
        if (value && value !== status) throw new Error(`Stale under review: ${record} ${status}`);
      }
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
      await logAppliedValues(backend.site.db);
      sabotage?.(backend.site);
      const world = await createWorld(backend);
      await play(world, story);
      await settle(world);

      await expectPromisesKept(world);
      expectNoStaleMarks(world);
      await expectCountersTrue(world);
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
  'seed %i: through faults and kills, five phones end equal to the server with nothing lost or counted twice',
  (seed) => fc.assert(simulate(), { seed, numRuns: 1, unbiased: true, endOnFailure: true }),
);

test('the simulation fails when the server forgets its idempotency keys', async () => {
  const forgetKeys = (site) => {
    const blind = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => ({ ...result, rows: result.rows.filter((row) => !('body' in row)) }),
    };
    Object.assign(site, { db: site.db.withPlugin(blind), reader: site.reader.withPlugin(blind) });
  };
  const { errorInstance } = await fc.check(simulate(forgetKeys), {
    seed: 1,
    numRuns: 50,
    unbiased: true,
    endOnFailure: true,
  });
  expect(errorInstance.message).toMatch(/^Counted twice/);
});
