import { findRow } from '../../../../common/queries/rows.js';
import { todayOf } from '../../../../common/queries/settings.js';

const HOUR = 3_600_000;

/** The date that a sheet opens on at that instant. */
const usualDate = async (db, courseId, instant) => {
  const [today, course] = [await todayOf(db, instant), await findRow(db, 'courses', { id: courseId })];
  return course?.endDate < today ? course.endDate : today;
};

/** For a sheet dated by the device's clock, its likelier date now that the server has told the time, or null. */
export const likelierDate = async ({ db, now, clockOffset }, { input, savedAt, clock }) => {
  const drift = clockOffset - clock.offset;
  const corrected = Date.parse(savedAt) + drift;
  // A clock that was put right before the server saw it shows no drift, only a save at an impossible time.
  const isImpossible = corrected > Date.parse(now) + HOUR || corrected < Date.parse(clock.syncedAt) - HOUR;
  if (!isImpossible && Math.abs(drift) < HOUR) return null;
  const date = await usualDate(db, input.courseId, isImpossible ? now : corrected);
  return date === input.sessionDate ? null : date;
};
