import { inRegion, matching, whereAll } from '../../../common/queries/conditions.js';
import { answerConditions } from '../../../common/queries/questions.js';
import { findRow } from '../../../common/queries/rows.js';
import { FILTER_TABLES } from '../../../common/rules/periodReport.js';
import { everywhere } from '../../../common/scope/within.js';

// An index finds these few far sooner than one more column can be read of everybody.
const studentsWhere = async (db, ...conditions) => {
  const rows = await whereAll(everywhere(db).selectFrom('students'), conditions).select('id').execute();
  return new Set(rows.map(({ id }) => id));
};

/**
 * What each filter asks, given `(value, filters, db, options)`: a test of a fact's `course` or of its `person`, the student
 * `columns` that the test reads, and the fields that it `restsOn`.
 */
const FILTER_RULES = {
  projectId: (id) => ({ course: ({ projectId }) => projectId === id, restsOn: 'courses.projectId' }),
  specialtyId: (id) => ({ course: ({ specialtyId }) => specialtyId === id, restsOn: 'courses.specialtyId' }),
  gender: (wanted) => ({ person: ({ gender }) => gender === wanted, restsOn: 'students.gender' }),
  placeBy: () => ({}),

  kind(list) {
    const kinds = list.split(',');
    return { course: ({ kind }) => kinds.includes(kind), restsOn: 'courses.kind' };
  },

  async cooperativeId(cooperativeId, _filters, db) {
    const members = await studentsWhere(db, matching({ cooperativeId }));
    return { person: ({ id }) => members.has(id), restsOn: 'students.cooperativeId' };
  },

  async answer(answer, _filters, db, { idsByAnswer = new Map(), ...options }) {
    const conditions = await answerConditions(db, answer, options);
    if (!idsByAnswer.has(answer)) idsByAnswer.set(answer, await studentsWhere(db, ...conditions));
    const ids = idsByAnswer.get(answer);
    return { person: ({ id }) => ids.has(id), restsOn: ['students.answers', 'followUps.answers'] };
  },

  async regionId(id, { placeBy }, db) {
    const column = `${(await findRow(db, 'regions', { id }))?.level ?? 'village'}Id`;
    const isHeldThere = (course) => course[column] === id;
    if (placeBy !== 'home') return { course: isHeldThere, restsOn: 'courses.villageId' };
    const residents = await studentsWhere(db, await inRegion(db, 'students', id));
    return {
      person: (person) => (person.id ? residents.has(person.id) : isHeldThere(person.row)),
      restsOn: 'students.villageId',
    };
  },
};

/** The filters, with each village or cooperative that has been merged replaced by the one kept. */
export const followMerges = async (db, filters) => {
  const followed = { ...filters };
  for (const [name, id] of Object.entries(filters))
    if (FILTER_TABLES[name]) followed[name] = (await findRow(db, 'listMerges', { id }))?.intoId ?? id;
  return followed;
};

/** Turns checked filters into tests of a course and of a person. `narrow` applies both to a list of facts. */
export const prepareFilters = async (db, filters, options = {}) => {
  const rules = [];
  for (const [name, value] of Object.entries(await followMerges(db, filters)))
    rules.push(await FILTER_RULES[name](value, filters, db, options));
  const all = (part) => rules.flatMap((rule) => rule[part] ?? []);
  const [courseTests, personTests] = [all('course'), all('person')];
  const wantsCourse = (course) => courseTests.every((test) => test(course));
  const wantsPerson = (person) => personTests.every((test) => test(person));

  const narrow = (facts) => {
    if (courseTests.length + personTests.length === 0) return facts;
    // A course's facts lie together, so it is tested once.
    let [last, isWanted] = [null, false];
    return facts.filter(({ course, person }) => {
      if (course !== last) [last, isWanted] = [course, wantsCourse(course)];
      return isWanted && wantsPerson(person);
    });
  };
  return {
    wantsCourse,
    wantsPerson,
    narrowsCourses: courseTests.length > 0,
    narrow,
    studentColumns: all('columns'),
    restsOn: all('restsOn'),
  };
};
