import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { filterSchema } from '../../common/rules/filters.js';
import { reportFilterSchema } from '../../common/rules/periodReport.js';
import { afterPaint } from '../services/afterPaint';
import { newKey } from '../services/ids';
import { seal, unseal } from '../services/offline/keys/sealing.js';
import { useLanguage } from '../stores/languageStore';
import { useSession } from '../stores/sessionStore';
import { useStableCallback } from './useStableCallback';

const TYPING_PAUSE = 250;
const RULES = { ...filterSchema.fields, ...reportFilterSchema.fields };

// Anyone can edit an address, so a value that no query would accept is left out.
const isUsable = (name, value) =>
  typeof value === 'string' && value !== '' && (RULES[name]?.isValidSync(value) ?? true);

// A search is often a name or a national ID, and a browser's history keeps every address. So it goes there sealed under
// the user's key, or where they have none, under one that ends with the page or their sign-in.
let passingKey = null;
useSession.subscribe(({ user }) => user || (passingKey = null));

const sealingKey = () => useSession.getState().ring?.key ?? (passingKey ??= newKey());

const withSearchSealed = (params) =>
  'search' in params
    ? { ...params, search: undefined, sealedSearch: params.search && seal(sealingKey(), params.search) }
    : params;

const withSearchOpened = ({ sealedSearch, ...params }) =>
  sealedSearch ? { ...params, search: unseal(sealingKey(), sealedSearch) } : params;

/**
 * Keeps a screen's filters, search and sort in its address, so that they survive a reload and Back.
 * `filters` holds those that are set, as text; `setFilters` merges changes in, and null removes one.
 * `viewNames`, such as a tab, are kept there too, but are not filters to clear. Spread `sorting` on a RecordList.
 */
export const useAddressFilters = (filterNames, viewNames = []) => {
  const navigation = useNavigation();
  const { language } = useLanguage();
  const address = useLocalSearchParams();
  // A change of address renders every navigator again, so a filter reaches it once it is drawn, or typing pauses.
  const [waiting, setWaiting] = useState(null);

  const writeAddress = useStableCallback((params) => {
    navigation.setParams(withSearchSealed({ ...waiting, ...params }));
    setWaiting(null);
  });

  useEffect(() => {
    if (waiting) return afterPaint(writeAddress, waiting.search ? TYPING_PAUSE : 0);
  }, [waiting, writeAddress]);

  const values = { ...withSearchOpened(address), ...waiting };
  const filters = Object.fromEntries(
    [...filterNames, ...viewNames, 'sort', 'order']
      .filter((name) => isUsable(name, values[name]))
      .map((name) => [name, values[name]]),
  );
  // Villages and specialties sort by the names that this language shows.
  if (filters.sort) filters.lang = language;

  const setFilters = (changes) => {
    const names = Object.keys(changes);
    const params = Object.fromEntries(names.map((name) => [name, changes[name]?.toString() || undefined]));
    if (names.every((name) => filterNames.includes(name))) setWaiting((earlier) => ({ ...earlier, ...params }));
    else writeAddress(params);
  };

  return {
    filters,
    setFilters,
    isFiltered: filterNames.some((name) => name in filters),
    clearFilters: () => setFilters(Object.fromEntries(filterNames.map((name) => [name, null]))),
    sorting: {
      sort: { key: filters.sort, descending: filters.order === 'desc' },
      onSort: ({ key, descending }) => setFilters({ sort: key, order: descending ? 'desc' : null }),
    },
  };
};
