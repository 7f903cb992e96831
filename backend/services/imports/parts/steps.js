import { toColumns } from '../../../../common/records/columns.js';
import { courses as courseRecord } from '../../../../common/records/courses.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { perStatement } from '../../../../common/writes/writer.js';
import { groupBy } from '../../figures/breakdowns.js';
import { newId } from '../../writes/newId.js';

// What a settled file comes to, as steps for takeSteps.js. Each needs only those before it, so a part can end anywhere.

/** Steps cross between threads as the bytes of JSON, which the main one parses a batch at a time. */
export const asBatches = (steps, size) =>
  perStatement(steps, size).map((batch) => new TextEncoder().encode(JSON.stringify(batch)));

export const stepsIn = (batch) => JSON.parse(new TextDecoder().decode(batch));

const itemSteps = ({ items }) => items.map((item) => ({ what: 'item', item }));

/** Gives each new row its record's `id`. */
const newcomerSteps = ({ rows }) =>
  rows
    .filter(({ outcome }) => outcome === 'new')
    // By name, rows pass through the largest indexes once, instead of hopping about them.
    .sort((first, second) => (first.fields.fullName < second.fields.fullName ? -1 : 1))
    .map((row) => ({ what: 'newcomer', id: (row.id = newId()), row: row.row, fields: row.fields }));

// By id, which is near the order in which they are stored.
const changeSteps = ({ updates }) =>
  [...updates]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([id, { updatedAt, ...fields }]) => ({ what: 'change', id, updatedAt, fields }));

export const placeSteps = ({ newRegions }) => newRegions.map((region) => ({ what: 'place', region }));

export const studentSteps = ({ seats, ...people }) => {
  if (seats?.needed > seats?.free) throw new Refusal(409, 'course_full');
  const newcomers = newcomerSteps(people);
  const roll = seats?.needed > 0 ? [{ what: 'roll', ...seats, newIds: newcomers.map(({ id }) => id) }] : [];
  return [...itemSteps(people), ...newcomers, ...changeSteps(people), ...roll];
};

/** Gives a course just the seats that it needs, and its `id`. */
const courseStep = ([course, { length: joining }]) => {
  const { stored, sessions, enrolled } = course;
  course.id = stored?.id ?? newId();
  const capacity = enrolled + joining;
  if (stored) {
    const added = capacity - stored.capacity;
    return added > 0 ? { what: 'seats', id: course.id, updatedAt: stored.updatedAt, capacity, added } : [];
  }
  const fields = { ...course, capacity, subjectIds: [], plannedSessions: sessions, importedSessions: sessions };
  return { what: 'course', course: { id: course.id, ...toColumns(courseRecord, fields) } };
};

export const participationSteps = ({ people, courses }) => {
  const first = [...itemSteps(people), ...[...courses].flatMap(courseStep), ...changeSteps(people)];
  const newcomers = newcomerSteps(people);
  const participations = [...courses.values()].flat().map(({ person, course, result: { daysPresent, ...scores } }) => ({
    what: 'participation',
    enrollment: { courseId: course.id, studentId: person.id, importedDays: daysPresent, ...scores },
    courseVersion: course.stored?.updatedAt,
  }));
  // Person by person, so that each one's days are counted once.
  const byPerson = groupBy([...newcomers, ...participations], ({ id, enrollment }) => id ?? enrollment.studentId);
  return [...first, ...[...byPerson.values()].flat()];
};
