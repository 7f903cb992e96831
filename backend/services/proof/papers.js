import { matching } from '../../../common/queries/conditions.js';
import { groupBy } from '../figures/breakdowns.js';

const pairOf = ({ courseId, studentId }) => `${courseId}/${studentId}`;

/** What is on file for a few hundred entries of a figure, at most. */
export const readPapers = async (db, entries) => {
  const studentId = [...new Set(entries.flatMap(({ student }) => student?.id ?? []))];
  const read = (table, columns, match) => db.selectFrom(table).select(columns).where(matching(match)).execute();

  const documents = groupBy(await read('documents', ['studentId', 'kind'], { studentId }), (row) => row.studentId);
  const enrollments = groupBy(
    await read('enrollments', ['courseId', 'studentId', 'presentCount'], { studentId }),
    pairOf,
  );
  const certified = groupBy(
    await read('certificates', ['courseId', 'studentId'], { studentId, revokedAt: null }),
    pairOf,
  );

  return {
    ofStudent: (id) => (documents.get(id) ?? []).map(({ kind }) => kind).sort(),
    ofCourse: () => ({}),
    ofEnrollment(courseId, id) {
      const pair = pairOf({ courseId, studentId: id });
      return { daysPresent: enrollments.get(pair)?.[0].presentCount ?? 0, certificate: certified.has(pair) };
    },
  };
};
