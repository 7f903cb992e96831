import { byKey, findRows } from '../../../../common/queries/rows.js';
import { fieldsWhere } from '../../../../common/records/columns.js';
import { POINTERS, RECORDS } from '../../../../common/records/index.js';
import { everywhere } from '../../../../common/scope/within.js';
import { inBatches, rowsAmong } from '../../storage/batches.js';

const RESULT_FIELDS = fieldsWhere(RECORDS.enrollments, ({ pointsAt }) => !pointsAt);

export const pointersAt = (table) => POINTERS.filter(({ pointsAt }) => pointsAt === table);
export const seatOf = ({ courseId, studentId }) => `${courseId} ${studentId}`;

/** The tables whose rows tie a student to a course, with their two fields. */
const TIES = pointersAt('students').flatMap(({ table, field }) =>
  pointersAt('courses')
    .filter((course) => course.table === table && table !== 'enrollments')
    .map((course) => ({ table, studentField: field, courseField: course.field })),
);

const findTied = async (db, courseIds) => {
  const tied = new Set();
  for (const { table, studentField, courseField } of TIES) {
    const columns = [`${courseField} as courseId`, `${studentField} as studentId`];
    for (const row of await rowsAmong(db, table, courseField, courseIds, columns)) tied.add(seatOf(row));
  }
  return tied;
};

const findEdited = async (db, { stamps }, courseIds) => {
  const later = db
    .selectFrom('history')
    .select(['courseId', 'studentId'])
    .where('stamp', '>', stamps[0])
    .where('stamp', 'not in', stamps);
  const entries = await inBatches(courseIds, (batch) =>
    later.where('entity', '=', 'enrollments').where('courseId', 'in', batch).execute(),
  );
  return new Set(entries.map(seatOf));
};

/** A step for each enrollment that the import made in these courses, with the `reason` why it must stay, if it must. */
export const planEnrollments = async (db, past, courseIds, isListed) => {
  const courses = byKey(await rowsAmong(db, 'courses', 'id', courseIds, ['id', 'archivedAt']), 'id');
  const ids = [...courses.keys()];
  const tied = await findTied(everywhere(db), ids);
  // A summary came with its results. Any other enrollment got them afterwards.
  const isSummary = past.kind === 'participations';
  const edited = isSummary ? await findEdited(db, past, ids) : new Set();

  const reasonFor = (enrollment) => {
    const { id, courseId, studentId } = enrollment;
    if (courses.get(courseId).archivedAt) return 'archived';
    if (edited.has(seatOf(enrollment))) return 'changed';
    if (tied.has(seatOf(enrollment))) return 'used';
    if (!isSummary && RESULT_FIELDS.some((field) => enrollment[field] !== null)) return 'used';
    return isListed(id) || isListed(studentId, courseId) ? 'listed' : undefined;
  };
  const made = await inBatches(ids, (courseId) =>
    findRows(db, 'enrollments', { courseId, enrolledAt: past.importedAt }),
  );
  return made.map((enrollment) => ({
    ...{ what: 'enrollment', table: 'students', id: enrollment.studentId, courseId: enrollment.courseId },
    reason: reasonFor(enrollment),
  }));
};
