import { useLocalSearchParams } from 'expo-router';
import { useRead } from '../../hooks/useRead';

export const useKitQueries = () => {
  const { id } = useLocalSearchParams();
  const queries = {
    course: useRead('/courses/:id', { id }),
    roll: useRead('/courses/:id/kits', { id }),
    lists: useRead('/reference'),
    // Today's date depends on them.
    settings: useRead('/settings'),
  };
  return { id, queries };
};
