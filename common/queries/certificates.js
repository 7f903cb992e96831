import { PRINTED_STANDINGS, standingOf, stillHolds, tidyCode } from '../rules/certificates.js';
import {
  completionIsSettled,
  completionPercentOf,
  hasCompleted,
  meanScores,
  scoreGain,
  sessionsCounted,
  sessionsNeeded,
} from '../rules/completion.js';
import { found } from '../rules/refusal.js';
import { listEnrollments } from './enrollments.js';
import { findRow } from './rows.js';
import { completionTerms } from './settings.js';

// `outdated`: something that it prints has been corrected since. `flagged`: the marks no longer make a completion.
// Both stay valid in public until an administrator acts.
const BEST_FIRST = ['valid', 'outdated', 'flagged', 'revoked'];

const statusOf = ({ revokedAt, completed, facts }, current) => {
  if (revokedAt) return 'revoked';
  if (!completed) return 'flagged';
  return stillHolds(facts, current) ? 'valid' : 'outdated';
};

const namesOf = (db, table, id) =>
  db.selectFrom(table).select(['name', 'nameAr', 'nameFr', 'nameEn']).where('id', '=', id).executeTakeFirst();

/** What a certificate issued now would say of a course, or nothing if it is gone. */
export const readCourseFacts = async (db, id) => {
  const course = await findRow(db, 'courses', { id });
  if (!course) return null;
  const { title, kind, startDate, endDate } = course;
  const specialty = await namesOf(db, 'specialties', course.specialtyId);
  return { title, kind, startDate, endDate, specialty, place: await namesOf(db, 'regions', course.villageId) };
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
    .select([
      'fullName',
      'gender',
      'endDate',
      'archivedAt',
      'sessionCount',
      'plannedSessions',
      'completionPercent',
      'enrollments.presentCount',
    ])
    .where(`certificates.${column}`, '=', value)
    .orderBy('issuedAt', 'desc')
    .orderBy('code')
    .execute();
  const courseFacts = new Map();
  for (const id of new Set(rows.map(({ courseId }) => courseId))) courseFacts.set(id, await readCourseFacts(db, id));
  const certificates = rows.map((row) => {
    const { code, courseId, studentId, issuedAt, revokedAt, fullName, gender } = row;
    const completed = hasCompleted(row, row, terms);
    const certificate = { code, courseId, studentId, facts: JSON.parse(row.facts), issuedAt, revokedAt, completed };
    const status = statusOf(certificate, { fullName, gender, ...courseFacts.get(courseId) });
    return { ...certificate, archived: Boolean(row.archivedAt), status };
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
    const { studentId, fullName, namesake, gender, presentCount, scoreBefore, scoreAfter } = enrollment;
    const completed = hasCompleted(course, enrollment, terms);
    const certificates = issued.filter((certificate) => certificate.studentId === studentId);
    const scores = { scoreBefore, scoreAfter, gain: scoreGain(enrollment) };
    const standing = standingOf(course, completed, certificates);
    return { studentId, fullName, namesake, gender, presentCount, completed, ...scores, standing, certificates };
  });
  return {
    settled: completionIsSettled(course, terms),
    completionPercent: completionPercentOf(course, terms),
    sessionCount: course.sessionCount,
    sessionsCounted: sessionsCounted(course),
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

export const findCertificate = async (db, code) => found(await findRow(db, 'certificates', { code: tidyCode(code) }));

/** One certificate for each student who has completed the course and holds one, in the order of the roll. */
export const readPrintRun = async (db, courseId, now) => {
  const { items } = await getResults(db, { id: courseId }, now);
  return items.filter(({ standing }) => PRINTED_STANDINGS.includes(standing)).map((item) => item.certificates[0]);
};

/** All that anyone who has the code may learn. */
export const verifyCertificate = async (db, { code }) => {
  const { facts, revokedAt } = await findCertificate(db, code);
  const { fullName, title, startDate, endDate } = JSON.parse(facts);
  return { valid: !revokedAt, fullName, courseTitle: title, startDate, endDate };
};
