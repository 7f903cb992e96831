import { StackActions, useNavigation } from '@react-navigation/native';
import { queryOf } from '../../hooks/useRead';
import { waitAtMost } from '../../services/offline/tasks.js';
import { isLocal, queryClient } from '../../stores/queryClient';

const UNNOTICED_WAIT = 100;

const FIRST_READS = {
  students: ['/students/:id'],
  teachers: ['/teachers/:id'],
  courses: ['/courses/:id', '/courses/:id/enrollments'],
};

/** Gives `open(id)` for a section's records. It reads the device's copy first, so that the screen is drawn once, and full. */
export const useOpenRecord = (section) => {
  const navigation = useNavigation();

  return async (id) => {
    const reads = FIRST_READS[section]
      .filter(isLocal)
      .map((route) => queryClient.prefetchQuery(queryOf(route, { id })));
    await waitAtMost(UNNOTICED_WAIT, Promise.all(reads));
    // A second tap meanwhile opens nothing more. Naming the screen spares matching an address against every route.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(`${section}/[id]/index`, { id }));
  };
};
