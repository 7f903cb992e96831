import { dateIn } from '../rules/dates.js';
import { DEFAULT_SETTINGS } from '../rules/settings.js';
import { findRow } from './rows.js';

export const getSettings = async (db) => {
  const rows = await db.selectFrom('settings').select(['id', 'value']).execute();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ id, value }) => [id, JSON.parse(value)])) };
};

const readTimeZone = async (db) => {
  const zone = await findRow(db, 'settings', { id: 'timeZone' });
  return zone ? JSON.parse(zone.value) : DEFAULT_SETTINGS.timeZone;
};

// The writes that share a transaction ask only once.
const zoneOfTransaction = new WeakMap();

/** The date at the instant `now` in the organisation's time zone. */
export const todayOf = async (db, now) => {
  const zone = zoneOfTransaction.get(db) ?? (await readTimeZone(db));
  if (db.isTransaction) zoneOfTransaction.set(db, zone);
  return dateIn(zone, now);
};

/** The `terms` that the rules of completion take. */
export const completionTerms = async (db, now) => {
  const { timeZone, completionPercent } = await getSettings(db);
  return { today: dateIn(timeZone, now), completionPercent };
};
