import { StackActions, useNavigation } from '@react-navigation/native';
import { queryOf } from '../../hooks/useRead';
import { useStableCallback } from '../../hooks/useStableCallback';
import { readAhead } from '../../stores/readAhead';
import { foldedRollOf, storyOf } from './recordReads';

const FIRST_READS = {
  'students/[id]/index': (id) => [['/students/:id', { id }], ...Object.values(storyOf(id))],
  'teachers/[id]/index': (id) => [['/teachers/:id', { id }]],
  'courses/[id]/index': (id) => [['/courses/:id', { id }], foldedRollOf(id)],
  'courses/[id]/attendance': (id) => [
    ['/courses/:id', { id }],
    ['/courses/:id/enrollments', { id }],
    ['/courses/:id/sessions', { id }],
  ],
};

/** Gives `open({ id })`, which shows one of a section's records, or a `page` of it. */
export const useOpenRecord = (section, page = 'index') => {
  const navigation = useNavigation();
  const screen = `${section}/[id]/${page}`;

  return useStableCallback(async ({ id }) => {
    await readAhead(...FIRST_READS[screen](id).map((read) => queryOf(...read)));
    // A second tap meanwhile opens nothing more. Naming the screen spares matching an address against every route.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(screen, { id }));
  });
};
