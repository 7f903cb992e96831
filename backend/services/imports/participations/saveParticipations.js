import { toColumns } from '../../../../common/records/columns.js';
import { courses as courseRecord } from '../../../../common/records/courses.js';
import { ancestryUnder } from '../../../../common/rules/reference.js';
import { COUNTERS } from '../../../../common/writes/counters.js';
import { inBatches } from '../../storage/batches.js';
import { readVillages, savePeople } from '../students/saveStudents.js';

/** Adds the new courses, each with just the seats that it needs, and gives every course its `id`. Gives the new ids. */
const saveCourses = async (tx, courses) => {
  const villages = await readVillages(tx.db, [...courses.keys()]);
  const added = [];
  for (const [course, { length: joining }] of courses) {
    const { stored, sessions, villageId, enrolled } = course;
    course.id = stored?.id ?? tx.newId();
    const capacity = enrolled + joining;
    // No edit of anyone's, so the import that added the course can still take it back.
    if (stored?.capacity < capacity) await tx.derive('courses', { id: course.id }, { capacity });
    if (stored) continue;
    const fields = { ...course, capacity, subjectIds: [], plannedSessions: sessions, importedSessions: sessions };
    const ancestry = ancestryUnder(villages.get(villageId));
    added.push({ id: course.id, ...toColumns(courseRecord, fields), ...ancestry, updatedAt: tx.now });
  }
  await tx.insert('courses', added);
  return added.map(({ id }) => id);
};

export const saveParticipations = async (tx, { people, courses, listedIds }) => {
  const saved = await savePeople(tx, people);
  saved.itemIds.courses = await saveCourses(tx, courses);

  const enrollments = [...courses.values()].flat().map(({ person, course, result: { daysPresent, ...scores } }) => ({
    ...{ id: tx.newId(), courseId: course.id, studentId: person.id, enrolledAt: tx.now },
    ...{ importedDays: daysPresent, ...scores },
  }));
  await inBatches(enrollments, (batch) => tx.insert('enrollments', batch));

  const courseIds = [...courses.keys()].map(({ id }) => id);
  const studentIds = [...new Set(enrollments.map(({ studentId }) => studentId))];
  const recount = (table, column, ids) =>
    inBatches(ids, async (batch) => void (await tx.derive(table, { [column]: batch }, COUNTERS[table])));
  await recount('enrollments', 'courseId', courseIds);
  await recount('students', 'id', studentIds);
  await recount('courses', 'id', courseIds);
  return { ...saved, courseIds, listedIds };
};
