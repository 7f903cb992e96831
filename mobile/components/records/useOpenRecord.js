import { StackActions, useNavigation } from '@react-navigation/native';
import { queryOf } from '../../hooks/useRead';
import { useStableCallback } from '../../hooks/useStableCallback';
import { readAhead } from '../../stores/readAhead';

const FIRST_READS = {
  students: ['/students/:id'],
  teachers: ['/teachers/:id'],
  courses: ['/courses/:id', '/courses/:id/enrollments'],
};

/** Gives `open({ id })`, which shows one of a section's records. */
export const useOpenRecord = (section) => {
  const navigation = useNavigation();

  return useStableCallback(async ({ id }) => {
    await readAhead(...FIRST_READS[section].map((route) => queryOf(route, { id })));
    // A second tap meanwhile opens nothing more. Naming the screen spares matching an address against every route.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(`${section}/[id]/index`, { id }));
  });
};
