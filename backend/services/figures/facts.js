import { sql } from 'kysely';
import { matching } from '../../../common/queries/conditions.js';
import { everywhere } from '../../../common/scope/within.js';
import { perStatement } from '../../../common/writes/writer.js';
import { crowdFacts, enrollmentFacts } from './courseFacts.js';
import { outcomeFacts } from './outcomeFacts.js';
import { readMany } from './readMany.js';

const PEOPLE_PER_READ = 1000;
const USUAL_COLUMNS = ['id', 'gender', 'birthDate', 'firstPresentEver'];

/**
 * Every figure counts facts. A fact is `{ person, course, on }` and what happened to that person in that course on that
 * date. A source takes `(db, reading)`, and gives those dated from `reading.from` to `reading.to`.
 */
const SOURCES = [enrollmentFacts, crowdFacts, outcomeFacts];

/** YYYYMMDD, so that an age is a subtraction. */
export const dayNumber = (date) => (date.slice(0, 4) * 10_000 + date.slice(5, 7) * 100 + Number(date.slice(8))) | 0;

// Numbers are told apart far more quickly than ids. `pass` and `countedIn` are where a count leaves its mark.
const newPerson = (id, number) => ({
  id,
  number,
  gender: '',
  bornOn: 0,
  firstCameOn: 0,
  row: null,
  pass: 0,
  countedIn: 0,
});

const describePeople = async (db, engine, people, columns) => {
  // SQLite would rather take the primary key, and then visit the table.
  const students = engine === 'sqlite' ? sql`students indexed by students_reported` : 'students';
  for (const ids of perStatement([...people.keys()].sort(), PEOPLE_PER_READ)) {
    const query = db.selectFrom(students).where('id', 'in', ids);
    const rows = await (columns.length > 0
      ? query.select([...new Set([...USUAL_COLUMNS, ...columns])]).execute()
      : readMany(query, USUAL_COLUMNS, engine));
    for (const row of rows) {
      const person = people.get(row.id);
      // The same two strings for all, which are then compared without being read.
      person.gender = row.gender === 'female' ? 'female' : 'male';
      person.bornOn = dayNumber(row.birthDate);
      person.firstCameOn = row.firstPresentEver ? dayNumber(row.firstPresentEver) : 0;
      person.row = row;
    }
  }
};

/**
 * The facts of a period, in the courses that `db` sees and that pass `wantsCourse`. None is dated after today.
 * - `studentColumns`: what each person's `row` must hold besides the usual
 * - `figures`: if only some will be counted, those, which can spare a source
 * - `sliceOf(date)`: what happens to an enrollment makes one fact for as long as this gives the same value
 */
export const readFacts = async (db, { to, wantsCourse, studentColumns = [], ...asked }, { engine }) => {
  const [people, courses] = [new Map(), new Map()];
  const keep = (known, value) => known.set(value.id, value).get(value.id);
  const reading = {
    ...asked,
    engine,
    to: to < asked.terms.today ? to : asked.terms.today,

    personOf(id) {
      let person = people.get(id);
      if (!person) people.set(id, (person = newPerson(id, people.size)));
      return person;
    },

    /** The wanted courses that meet an SQL condition, by id. */
    async coursesWhere(condition) {
      const query = db.selectFrom('courses').selectAll().where(condition).orderBy('id');
      const rows = await query.where(matching(asked.courseIds ? { id: asked.courseIds } : {})).execute();
      const courseOf = (row) =>
        courses.get(row.id) ?? keep(courses, { ...row, startedOn: dayNumber(row.startDate), pass: 0, countedIn: 0 });
      return new Map(rows.filter(wantsCourse).map((row) => [row.id, courseOf(row)]));
    },
  };

  // Whoever sees a course sees all of its roll.
  const whole = everywhere(db);
  let facts = [];
  for (const source of SOURCES) facts = facts.concat(await source(whole, reading));
  await describePeople(whole, engine, people, studentColumns);
  return { facts, peopleCount: people.size, terms: asked.terms };
};
