import { useSyncExternalStore } from 'react';
import { dateIn } from '../../common/rules/dates.js';
import { DEFAULT_SETTINGS } from '../../common/rules/settings.js';
import { link, useSync } from '../stores/syncStore';
import { useRead } from './useRead';

/** The organisation's date by the server's clock, as YYYY-MM-DD. Each attempt to sync looks at the clock again. */
export const useToday = () => {
  const { data: settings = DEFAULT_SETTINGS } = useRead('/settings');
  return useSyncExternalStore(useSync.subscribe, () => dateIn(settings.timeZone, link.now()));
};
