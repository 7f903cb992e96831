import { matching } from '../../../common/queries/conditions.js';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { groupBy } from '../figures/breakdowns.js';

const pairOf = ({ courseId, studentId }) => `${courseId}/${studentId}`;

/** What is on file for a few hundred entries of a figure, at most. */
export const readPapers = async (db, entries) => {
  const studentId = [...new Set(entries.flatMap(({ student }) => student?.id ?? []))];
  const courseId = [...new Set(entries.flatMap(({ facts }) => facts.map(({ course }) => course.id)))];
  const read = (table, columns, match) => db.selectFrom(table).select(columns).where(matching(match)).execute();

  const documents = groupBy(await read('documents', ['studentId', 'kind'], { studentId }), (row) => row.studentId);
  const enrollments = groupBy(
    await read('enrollments', ['courseId', 'studentId', 'presentCount', ...SCORE_FIELDS], { studentId }),
    pairOf,
  );
  const certified = groupBy(
    await read('certificates', ['courseId', 'studentId'], { studentId, revokedAt: null }),
    pairOf,
  );
  const sheets = groupBy(
    await read('attachments', ['courseId'], { courseId, kind: 'signedSheet' }),
    (row) => row.courseId,
  );

  return {
    ofStudent: (id) => (documents.get(id) ?? []).map(({ kind }) => kind).sort(),
    ofCourse: (id) => ({ signedSheets: sheets.get(id)?.length ?? 0 }),
    ofEnrollment(enrollment) {
      const pair = pairOf(enrollment);
      const { presentCount: daysPresent = 0, scoreBefore, scoreAfter } = enrollments.get(pair)?.[0] ?? {};
      return { daysPresent, scoreBefore, scoreAfter, certificate: certified.has(pair) };
    },
  };
};
