import { dateIn } from '../rules/dates.js';
import { getSettings } from './settings.js';

/** The `terms` that the rules of completion take. */
export const completionTerms = async (db, now) => {
  const { timeZone, completionPercent } = await getSettings(db);
  return { today: dateIn(timeZone, now), completionPercent };
};
