import { router } from 'expo-router';

/** If the two are merged, the record `id` is the one kept. */
export const openComparison = (id, otherId) =>
  router.push({ pathname: '/duplicates/compare', params: { id, otherId } });
