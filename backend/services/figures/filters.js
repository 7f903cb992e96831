import { whereAll } from '../../../common/queries/conditions.js';
import { answerConditions } from '../../../common/queries/questions.js';
import { findRow } from '../../../common/queries/rows.js';
import { FILTER_TABLES } from '../../../common/rules/periodReport.js';
import { everywhere } from '../../../common/scope/within.js';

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

  cooperativeId: (id) => ({
    person: ({ row }) => row.cooperativeId === id,
    columns: ['cooperativeId'],
    restsOn: 'students.cooperativeId',
  }),

  async answer(answer, _filters, db, { idsByAnswer = new Map(), ...options }) {
    const students = whereAll(everywhere(db).selectFrom('students'), await answerConditions(db, answer, options));
    if (!idsByAnswer.has(answer))
      idsByAnswer.set(answer, new Set((await students.select('id').execute()).map(({ id }) => id)));
    const ids = idsByAnswer.get(answer);
    return { person: ({ id }) => ids.has(id), restsOn: ['students.answers', 'followUps.answers'] };
  },

  async regionId(id, { placeBy }, db) {
    const column = `${(await findRow(db, 'regions', { id }))?.level ?? 'village'}Id`;
    return placeBy === 'home'
      ? { person: ({ row }) => row[column] === id, columns: [column], restsOn: 'students.villageId' }
      : { course: (course) => course[column] === id, restsOn: 'courses.villageId' };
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
