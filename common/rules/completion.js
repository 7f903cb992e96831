import { daysOf } from './dates.js';

// Completion counts presence against every session. Unlike in the attendance rate, an excuse is a miss.
// `terms` is `{ today, completionPercent }`.

/** True once a course has ended with at least one session. Until then nobody has completed it, or failed to. */
export const completionIsSettled = ({ endDate, sessionCount }, { today }) => endDate < today && sessionCount > 0;

/** An archived course has the share that it was archived with. */
export const completionPercentOf = (course, terms) => course.completionPercent ?? terms.completionPercent;

/** A session whose roll is missing still counts, or one roll of five would complete the course. */
export const sessionsCounted = ({ plannedSessions, sessionCount }) => Math.max(plannedSessions ?? 0, sessionCount);

/** True when a course has so few rolls for its days that some may be missing, and no plan or import says. */
export const sessionsInDoubt = (course) =>
  !course.plannedSessions &&
  !course.importedSessions &&
  course.sessionCount > 0 &&
  course.sessionCount < daysOf(course) / 2;

export const sessionsNeeded = (course, terms) =>
  Math.ceil((sessionsCounted(course) * completionPercentOf(course, terms)) / 100);

export const hasCompleted = (course, { presentCount }, terms) =>
  completionIsSettled(course, terms) && presentCount >= sessionsNeeded(course, terms);

const toHundredths = (value) => Math.round(value * 100) / 100 || 0;

/** The points gained between the two tests, or null unless the student sat both. */
export const scoreGain = ({ scoreBefore, scoreAfter }) =>
  scoreBefore == null || scoreAfter == null ? null : toHundredths(scoreAfter - scoreBefore);

/** `{ count, before, after, gain }`: the means over those who sat both tests, or null when nobody did. */
export const meanScores = (enrollments) => {
  const tested = enrollments.filter((enrollment) => scoreGain(enrollment) !== null);
  if (tested.length === 0) return null;
  const mean = (scoreOf) => toHundredths(tested.reduce((sum, row) => sum + scoreOf(row), 0) / tested.length);
  return {
    count: tested.length,
    before: mean((row) => row.scoreBefore),
    after: mean((row) => row.scoreAfter),
    gain: mean(scoreGain),
  };
};
