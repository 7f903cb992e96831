import { useLocalSearchParams } from 'expo-router';
import { useRead } from '../../hooks/useRead';

/** The course named in the address, and its results. */
export const useResultQueries = () => {
  const { id } = useLocalSearchParams();
  return { id, queries: { course: useRead('/courses/:id', { id }), results: useRead('/courses/:id/results', { id }) } };
};
