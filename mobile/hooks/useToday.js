import { dateIn } from '../../common/rules/dates.js';
import { DEFAULT_SETTINGS } from '../../common/rules/settings.js';
import { useRead } from './useRead';

/** The organisation's date, as YYYY-MM-DD. */
export const useToday = () => {
  const { data: settings = DEFAULT_SETTINGS } = useRead('/settings');
  return dateIn(settings.timeZone, new Date());
};
