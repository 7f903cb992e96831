import { sql } from 'kysely';

export const QUESTION_IDS = [1, 2].map((number) => `00000000-0000-4000-8000-00000000000${number}`);
const ANSWERS = Object.fromEntries(QUESTION_IDS.map((id) => [`answers.${id}`, `json_extract(@.answers, '$."${id}"')`]));

// For each table, the SQL that names a row, and that of each value watched. The `promised` facts spell them alike.
const WATCHED = {
  students: ['new.id', { fullName: '@.fullName', phone: '@.phone', ...ANSWERS }],
  courses: ['new.id', { title: '@.title', headCountMale: '@.headCountMale' }],
  teachers: ['new.id', { name: '@.name', phone: '@.phone' }],
  followUps: ['new.id', { note: '@.note' }],
  handovers: ['new.id', { quantity: '@.quantity' }],
  evaluations: ['new.courseId', { comment: "nullif(@.comment, '')" }],
  enrollments: [
    "concat(new.courseId, '/', new.studentId)",
    { enrolled: "'yes'", scoreAfter: 'cast(@.scoreAfter as integer)' },
  ],
  attendance: [
    "concat(new.courseId, '/', new.studentId, '/', new.sessionDate)",
    { status: 'case when @.marked then @.status end' },
  ],
};

/** The database itself logs each value that changes, whatever the code under test believes. `stop` gives the log. */
export const watchValues = async (db) => {
  const run = (text) => sql.raw(text).execute(db);
  await run('create table applied (record text, value text)');
  for (const [table, [row, values]] of Object.entries(WATCHED)) {
    for (const event of ['insert', 'update']) {
      const inserts = Object.entries(values).map(([field, value]) => {
        const [now, before] = [
          value.replaceAll('@', 'new'),
          event === 'update' ? value.replaceAll('@', 'old') : 'null',
        ];
        return `insert into applied select concat(${row}, ' ${field}'), ${now} from serverState
          where coalesce(${now}, '') <> coalesce(${before}, '');`;
      });
      await run(
        `create trigger ${table}_${event} after ${event} on ${table} for each row begin ${inserts.join('')} end`,
      );
    }
  }
  return async function stop() {
    const { rows } = await run('select * from applied');
    for (const table in WATCHED) for (const event of ['insert', 'update']) await run(`drop trigger ${table}_${event}`);
    await run('drop table applied');
    return rows;
  };
};

/** Brings `world.applied` up to date, and leaves out of it what `work` does. */
export const unwatched = async (world, work = async () => {}) => {
  world.applied = [...world.applied, ...(await world.stopWatching())];
  await work().finally(async () => (world.stopWatching = await watchValues(world.site.db)));
};
