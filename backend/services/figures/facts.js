import { reportedStudents } from '../../../common/queries/plannerHints.js';
import { matching } from '../../../common/queries/conditions.js';
import { dayNumber } from '../../../common/rules/dates.js';
import { everywhere } from '../../../common/scope/within.js';
import { perStatement } from '../../../common/writes/writer.js';
import { namedColumns, readColumns } from '../storage/batches.js';
import { crowdFacts, enrollmentFacts } from './courseFacts.js';
import { outcomeFacts } from './outcomeFacts.js';

const PEOPLE_PER_READ = 1000;
const USUAL_COLUMNS = ['id', 'gender', 'birthDate', 'firstPresentEver'];

/**
 * Every figure counts facts. A fact is `{ person, course, on }` and what happened to that person in that course on that
 * date. A source takes `(db, reading)`, and gives those dated from `reading.from` to `reading.to`.
 */
const SOURCES = [enrollmentFacts, crowdFacts, outcomeFacts];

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

// With the row spread first, V8 would give each course a shape of its own, and every count would be slower.
const newCourse = (row) => ({ startedOn: dayNumber(row.startDate), pass: 0, countedIn: 0, amounts: null, ...row });

const describePeople = async (db, engine, people, extraColumns) => {
  const students = db.selectFrom(reportedStudents(engine));
  const columns = namedColumns([...USUAL_COLUMNS, ...extraColumns]);
  for (const ids of perStatement([...people.keys()].sort(), PEOPLE_PER_READ)) {
    const read = await readColumns(students.where('id', 'in', ids), columns, engine);
    const { id, gender, birthDate, firstPresentEver, ...others } = read;
    for (let at = 0; at < id.length; at++) {
      const person = people.get(id[at]);
      // The same two strings for all, which are then compared without being read.
      person.gender = gender[at] === 'female' ? 'female' : 'male';
      person.bornOn = dayNumber(birthDate[at]);
      person.firstCameOn = firstPresentEver[at] ? dayNumber(firstPresentEver[at]) : 0;
      if (extraColumns.length > 0) person.row = { id: person.id, gender: person.gender, birthDate: birthDate[at] };
      for (const name in others) person.row[name] = others[name][at];
    }
  }
};

/**
 * The facts of a period, in the courses that `db` sees and that pass `wantsCourse`. None is dated after today.
 * - `studentColumns`: what each person's `row` must hold besides their id, gender and birth date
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
      const courseOf = (row) => courses.get(row.id) ?? keep(courses, newCourse(row));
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
