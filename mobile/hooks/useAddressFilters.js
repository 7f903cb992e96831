import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { filterSchema } from '../../common/rules/filters.js';

const TYPING_PAUSE = 250;

// Anyone can edit an address, so a value that no query would accept is left out.
const isUsable = (name, value) =>
  typeof value === 'string' && value !== '' && (filterSchema.fields[name]?.isValidSync(value) ?? true);

/**
 * Keeps a screen's filters, search and sort in its address, so that they survive a reload and Back.
 * `filters` holds those that are set, as text; `setFilters` merges changes in, and null removes one.
 * `viewNames`, such as a tab, are kept there too, but are not filters to clear. Spread `sorting` on a RecordList.
 */
export const useAddressFilters = (filterNames, viewNames = []) => {
  const navigation = useNavigation();
  const address = useLocalSearchParams();
  // A change of address draws every open screen again, so the search reaches it only once typing pauses.
  const [typed, setTyped] = useState(null);

  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => {
      navigation.setParams({ search: typed || undefined });
      setTyped(null);
    }, TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [navigation, typed]);

  const values = { ...address, search: typed ?? address.search };
  const filters = Object.fromEntries(
    [...filterNames, ...viewNames, 'sort', 'order']
      .filter((name) => isUsable(name, values[name]))
      .map((name) => [name, values[name]]),
  );

  const setFilters = (changes) => {
    const names = Object.keys(changes);
    const isTyping = names.length === 1 && Boolean(changes.search);
    if ('search' in changes) setTyped(isTyping ? changes.search : null);
    if (isTyping) return;
    navigation.setParams(Object.fromEntries(names.map((name) => [name, changes[name]?.toString() || undefined])));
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
