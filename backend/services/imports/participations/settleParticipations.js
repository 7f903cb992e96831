import { byKey } from '../../../../common/queries/rows.js';
import { MAX_CAPACITY } from '../../../../common/rules/courses.js';
import { RESULT_FIELDS } from '../../../../common/rules/imports.js';
import { SCORE_FIELDS } from '../../../../common/rules/results.js';
import { groupBy } from '../../figures/breakdowns.js';
import { rowsAmong } from '../../storage/batches.js';
import { itemsNeededBy, settlePeople } from '../students/settleStudents.js';
import { groupPeople } from './groupPeople.js';
import { settleCourses } from './settleCourses.js';

const MOST_COURSES_LISTED = 500;
const ENROLLMENT_COLUMNS = ['id', 'courseId', 'studentId', 'importedDays as daysPresent', ...SCORE_FIELDS];

/** By course, those who are on its roll already, by their id. Each course is told how many are `enrolled`. */
const readRolls = async (db, courses) => {
  const ids = courses.map(({ stored }) => stored?.id);
  const enrollments = await rowsAmong(db, 'enrollments', 'courseId', ids, ENROLLMENT_COLUMNS);
  const rolls = groupBy(enrollments, ({ courseId }) => courseId);
  for (const course of courses) course.enrolled = rolls.get(course.stored?.id)?.length ?? 0;
  return new Map(courses.map((course) => [course, byKey(rolls.get(course.stored?.id) ?? [], 'studentId')]));
};

/** The fault that keeps one more person out of a course. */
const whyClosed = ({ stored, sessions }, roll) => {
  if (stored && !stored.importedSessions) return { field: 'courseTitle', code: 'course_not_summary' };
  if (stored?.archivedAt) return { field: 'courseTitle', code: 'course_archived' };
  if (stored && stored.importedSessions !== sessions)
    return { field: 'sessions', code: 'sessions_differ', values: { sessions: stored.importedSessions } };
  return roll.size >= MAX_CAPACITY ? { field: 'courseTitle', code: 'course_too_large' } : undefined;
};

/**
 * Gives the entries that have a `person`: the row that `settlePeople` gave for them. The other rows of someone whose
 * first row failed or was left out go the same way.
 */
const withPeople = (people, { rows, repeats }, findings) => {
  const [settled, repeated, failed] = [rows, repeats, findings.problems].map((list) => byKey(list, 'row'));
  const firstRowOf = (row) => (repeated.has(row) ? firstRowOf(repeated.get(row).match.row) : row);
  return people.flatMap(({ row: own, entries }) => {
    const first = firstRowOf(own);
    if (settled.has(first)) return entries.map((entry) => Object.assign(entry, { person: settled.get(first) }));
    for (const { row } of entries.filter((entry) => entry.row !== first)) {
      if (failed.has(first)) findings.fail(row, [{ field: null, code: 'person_failed', values: { row: first } }]);
      else findings.leaveOut(row, 'skipped');
    }
    return [];
  });
};

/** How a preview tells who a new participation is of. Only a person's first row can change their record. */
const aboutPerson = ({ row, person }) => {
  const { reason, match, changes, action } = person;
  if (row === person.row) return { reason: reason === 'registered' ? 'returning' : reason, match, changes, action };
  if (person.id) return { reason: 'returning', match, action: 'same' };
  return { reason: 'repeat_person', match: { row: person.row, fullName: person.fields.fullName }, action: 'same' };
};

const describeCourse = ([{ stored, isAmbiguous, ...course }, rows]) => {
  const { capacity, importedSessions, archivedAt, updatedAt, ...known } = stored ?? { id: null };
  return { ...course, ...known, row: rows[0].row, count: rows.length };
};

/** Here a `new` row is a participation to add, whoever it is of, and a `known` one is in the register already. */
export const settleParticipations = async (db, plan, findings, request) => {
  const fitting = await settleCourses(db, plan, findings);
  const grouped = groupPeople(fitting, findings, plan.layout);
  const people = await settlePeople(db, { ...plan, entries: grouped }, findings, request);
  const entries = withPeople(grouped, people, findings).sort((a, b) => a.row - b.row);
  const rolls = await readRolls(db, [...new Set(entries.map(({ course }) => course))]);

  const [rows, added, listedIds] = [[], [], []];
  const settleRow = (entry) => {
    const { row, fields, person, course, result } = entry;
    const roll = rolls.get(course);
    const earlier = roll.get(person.id ?? person);
    const differs =
      earlier && RESULT_FIELDS.some((field) => result[field] !== null && result[field] !== earlier[field]);
    if (earlier?.row) {
      const match = { row: earlier.row, fullName: fields.fullName };
      const fault = { field: null, code: 'participation_repeated', values: { row: earlier.row }, match };
      const isBroughtBack = findings.choiceFor(row).action === 'read';
      return differs || isBroughtBack ? findings.fail(row, [fault]) : findings.leaveOut(row, 'repeat');
    }
    if (earlier) {
      if (differs) findings.notice('result_kept', row);
      listedIds.push(earlier.id);
      return rows.push({ row, ...aboutPerson(entry), outcome: 'known', reason: 'recorded', id: person.id });
    }
    const fault = whyClosed(course, roll);
    if (fault) return findings.fail(row, [fault]);

    if (course.stored) findings.notice('course_joined', row);
    roll.set(person.id ?? person, { row, ...result });
    added.push(entry);
    const { title, startDate, endDate, sessions } = course;
    const participation = { title, startDate, endDate, sessions, ...result };
    return rows.push({ row, ...aboutPerson(entry), outcome: 'new', fields, participation });
  };
  entries.forEach(settleRow);

  const courses = groupBy(added, ({ course }) => course);
  const newCourses = [...courses.keys()].filter(({ stored }) => !stored);
  // Nobody is registered for a row that is not imported.
  const newcomers = [...new Set(added.map(({ person }) => person))].filter(({ id }) => !id);
  const users = [...newcomers.map(({ fields }) => fields), ...people.updates.values(), ...newCourses];
  const items = itemsNeededBy(users, plan.newItems);
  return {
    rows,
    courses,
    listedIds,
    people: { rows: newcomers, updates: people.updates, items },
    summary: {
      created: added.length,
      updated: people.updates.size,
      newStudents: newcomers.length,
      newCourses: newCourses.length,
      newItems: items.length,
    },
    preview: { courses: [...courses].slice(0, MOST_COURSES_LISTED).map(describeCourse) },
  };
};
