import { useMemo } from 'react';
import { indexReference, REFERENCE_TABLES } from '../../common/rules/reference.js';
import { useLanguage } from '../stores/languageStore';
import { useRead } from './useRead';

const NO_LISTS = Object.fromEntries(REFERENCE_TABLES.map((table) => [table, []]));

// Thousands of places are indexed once, however many components ask.
let latest = {};
const sharedIndex = (lists, language) => {
  if (latest.lists !== lists || latest.language !== language) {
    latest = { lists, language, index: indexReference(lists, language) };
  }
  return latest.index;
};

/** The reference lists with their look-ups. They are empty until `query` has its data. */
export const useReference = () => {
  const { language } = useLanguage();
  const { data, error, isPending, refetch } = useRead('/reference');

  return useMemo(
    () => ({ ...sharedIndex(data ?? NO_LISTS, language), query: { data, error, isPending, refetch } }),
    [data, error, isPending, refetch, language],
  );
};
