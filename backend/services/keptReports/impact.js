import { findRows } from '../../../common/queries/rows.js';
import { validateFilters } from '../../../common/rules/filters.js';
import { readHiddenIds } from '../../../common/scope/sensitive.js';
import { everywhere } from '../../../common/scope/within.js';
import { groupBy } from '../figures/breakdowns.js';
import { rowsAmong } from '../storage/batches.js';
import { currentRecords, linesOf, readKeptRecords } from './keptRecords.js';
import { readAllKept, singlesOut } from './keptReports.js';

/** Those who would never have come to this course without what is deleted, and who have come to others. */
const readReturners = async (db, { courseId, sessionDate }) => {
  const losing = (await findRows(db, 'enrollments', { courseId })).filter(({ presentCount, firstPresentOn }) =>
    sessionDate ? presentCount === 1 && firstPresentOn === sessionDate : presentCount > 0,
  );
  const theirs = await findRows(everywhere(db), 'enrollments', { studentId: losing.map(({ studentId }) => studentId) });
  const othersOf = groupBy(theirs, (other) => other.courseId !== courseId && other.presentCount > 0 && other.studentId);
  return losing.flatMap(({ studentId, firstPresentOn }) => {
    const others = othersOf.get(studentId) ?? [];
    const [nextOn] = others.map((other) => other.firstPresentOn).sort();
    return nextOn ? { studentId, firstPresentOn, nextOn, courseIds: others.map((other) => other.courseId) } : [];
  });
};

/** How many kept reports would differ without a student, a course, or the session of a course on one date. */
export const countImpact = async (db, query, context) => {
  const { studentId = null, courseId, sessionDate } = validateFilters(query);
  const enrollments = courseId ? [{ courseId }] : await findRows(db, 'enrollments', { studentId });
  const courses = await findRows(db, 'courses', { id: enrollments.map((enrollment) => enrollment.courseId) });
  const courseIds = courses.map(({ id }) => id);
  const studentIds = [studentId, ...(await findRows(db, 'merges', { studentId })).map(({ id }) => id)];
  const hiddenIds = await readHiddenIds(db);
  const returners = courseId ? await readReturners(db, { courseId, sessionDate }) : [];

  const recordsIn = async (report, lines, ids) => [
    ...(report.hasRecords
      ? await readKeptRecords(db, { reportId: report.id, courseId: ids })
      : await currentRecords(db, report, { lines, courseIds: ids }, context)
    ).values(),
  ];

  // Without a presence from before the period, someone who came back in it becomes a first-timer.
  const gainsFirstTimers = async (report, lines) => {
    const starts = lines.filter(({ figure }) => figure === 'firstTime').map(({ from }) => from);
    const moved = returners.filter(
      ({ firstPresentOn, nextOn }) =>
        nextOn <= report.to && starts.some((from) => firstPresentOn < from && from <= nextOn),
    );
    if (moved.length === 0) return false;
    const records = await recordsIn(report, lines, [...new Set(moved.flatMap((returner) => returner.courseIds))]);
    return records.some((students) => moved.some((returner) => returner.studentId in students));
  };

  const counts = async (report) => {
    const lines = linesOf(report);
    // That such a report counts someone would tell their answer.
    if (lines.some(({ filters }) => singlesOut(filters, hiddenIds))) return false;
    if (await gainsFirstTimers(report, lines)) return true;
    const covers = (first, last = first) => first <= report.to && lines.some(({ from }) => from <= last);
    // Even outside the period, a session decides who completes a course that ends in it.
    const isConcerned = ({ startDate, endDate }) =>
      sessionDate
        ? sessionDate <= report.terms.today && (covers(sessionDate) || covers(endDate))
        : report.hasRecords || covers(startDate, endDate);
    if (!courses.some(isConcerned)) return false;
    const records = await recordsIn(report, lines, courseIds);
    return records.some((students) => !studentId || studentIds.some((id) => id in students));
  };

  let keptReports = 0;
  for (const report of courses.length > 0 ? await readAllKept(db) : []) if (await counts(report)) keptReports += 1;
  return { keptReports };
};

/** How many kept reports remember any of these courses, which may be thousands. */
export const countReportsOfCourses = async (db, courseIds) => {
  const rows = await rowsAmong(everywhere(db), 'keptRecords', 'courseId', courseIds, ['reportId']);
  return new Set(rows.map(({ reportId }) => reportId)).size;
};
