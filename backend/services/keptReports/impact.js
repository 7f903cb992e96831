import { findRows } from '../../../common/queries/rows.js';
import { validateFilters } from '../../../common/rules/filters.js';
import { readHiddenIds } from '../../../common/scope/sensitive.js';
import { currentRecords, linesOf, readKeptRecords } from './keptRecords.js';
import { readAllKept, singlesOut } from './keptReports.js';

/** How many kept reports count a student, a course, or the session of a course on one date. */
export const countImpact = async (db, query, context) => {
  const { studentId = null, courseId, sessionDate } = validateFilters(query);
  const enrollments = courseId ? [{ courseId }] : await findRows(db, 'enrollments', { studentId });
  const courses = await findRows(db, 'courses', { id: enrollments.map((enrollment) => enrollment.courseId) });
  const courseIds = courses.map(({ id }) => id);
  const studentIds = [studentId, ...(await findRows(db, 'merges', { studentId })).map(({ id }) => id)];
  const hiddenIds = await readHiddenIds(db);

  const counts = async (report) => {
    const lines = linesOf(report);
    // That such a report counts someone would tell their answer.
    if (lines.some(({ filters }) => singlesOut(filters, hiddenIds))) return false;
    const covers = (first, last = first) => first <= report.to && lines.some(({ from }) => from <= last);
    // Even outside the period, a session decides who completes a course that ends in it.
    const isConcerned = ({ startDate, endDate }) =>
      sessionDate
        ? sessionDate <= report.terms.today && (covers(sessionDate) || covers(endDate))
        : report.hasRecords || covers(startDate, endDate);
    if (!courses.some(isConcerned)) return false;
    const records = report.hasRecords
      ? await readKeptRecords(db, { reportId: report.id, courseId: courseIds })
      : await currentRecords(db, report, { lines, courseIds }, context);
    return [...records.values()].some((students) => !studentId || studentIds.some((id) => id in students));
  };

  let keptReports = 0;
  for (const report of courses.length > 0 ? await readAllKept(db) : []) if (await counts(report)) keptReports += 1;
  return { keptReports };
};
