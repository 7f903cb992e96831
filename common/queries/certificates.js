import { CORRECTABLE_FACTS, standingOf } from '../rules/certificates.js';
import { completionIsSettled, hasCompleted, meanScores, scoreGain, sessionsNeeded } from '../rules/completion.js';
import { found } from '../rules/refusal.js';
import { completionTerms } from './completion.js';
import { listEnrollments } from './enrollments.js';
import { findRow } from './rows.js';

// `outdated`: a name, title or date has been corrected since. `flagged`: the marks no longer make a completion.
// Both stay valid in public until an administrator acts.
const BEST_FIRST = ['valid', 'outdated', 'flagged', 'revoked'];

const statusOf = (row, facts, completed) => {
  if (row.revokedAt) return 'revoked';
  if (!completed) return 'flagged';
  return CORRECTABLE_FACTS.every((fact) => facts[fact] === row[fact]) ? 'valid' : 'outdated';
};

/** The certificates whose `column` has that value, best first, each held against the register as it is now. */
export const readCertificates = async (db, column, value, terms) => {
  // A revoked certificate outlives its enrollment and its course.
  const rows = await db
    .selectFrom('certificates')
    .innerJoin('students', 'students.id', 'certificates.studentId')
    .leftJoin('courses', 'courses.id', 'certificates.courseId')
    .leftJoin('enrollments', (join) =>
      join
        .onRef('enrollments.courseId', '=', 'certificates.courseId')
        .onRef('enrollments.studentId', '=', 'certificates.studentId'),
    )
    .selectAll('certificates')
    .select([...CORRECTABLE_FACTS, 'sessionCount', 'enrollments.presentCount'])
    .where(`certificates.${column}`, '=', value)
    .orderBy('issuedAt', 'desc')
    .orderBy('code')
    .execute();
  const certificates = rows.map((row) => {
    const { code, courseId, studentId, issuedAt, revokedAt } = row;
    const facts = JSON.parse(row.facts);
    const completed = hasCompleted(row, row, terms);
    return {
      code,
      courseId,
      studentId,
      facts,
      issuedAt,
      revokedAt,
      completed,
      status: statusOf(row, facts, completed),
    };
  });
  return BEST_FIRST.flatMap((status) => certificates.filter((certificate) => certificate.status === status));
};

/** A course's roll with each student's completion, scores and certificates. A merge can leave one with several. */
export const getResults = async (db, { id }, now) => {
  const course = found(await findRow(db, 'courses', { id }));
  const terms = await completionTerms(db, now);
  const { items: roll } = await listEnrollments(db, { id });
  const issued = await readCertificates(db, 'courseId', id, terms);
  const items = roll.map((enrollment) => {
    const { studentId, fullName, gender, presentCount, scoreBefore, scoreAfter } = enrollment;
    const completed = hasCompleted(course, enrollment, terms);
    const certificates = issued.filter((certificate) => certificate.studentId === studentId);
    const scores = { scoreBefore, scoreAfter, gain: scoreGain(enrollment) };
    const standing = standingOf(completed, certificates);
    return { studentId, fullName, gender, presentCount, completed, ...scores, standing, certificates };
  });
  return {
    settled: completionIsSettled(course, terms),
    completionPercent: terms.completionPercent,
    sessionCount: course.sessionCount,
    sessionsNeeded: sessionsNeeded(course, terms),
    meanScores: meanScores(roll),
    items,
    total: items.length,
  };
};

const listCertificatesOf =
  (table, column) =>
  async (db, { id }, now) => {
    found(await findRow(db, table, { id }));
    const items = await readCertificates(db, column, id, await completionTerms(db, now));
    return { items, total: items.length };
  };

export const listCourseCertificates = listCertificatesOf('courses', 'courseId');
export const listStudentCertificates = listCertificatesOf('students', 'studentId');
