import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { hasVillages } from '../places/villageSearch';
import useAddTrainingFields from '../reference/useAddTrainingFields';
import { useLanguage } from '../ui';

/** The steps of setting up, given the dashboard's unfiltered figures. Each has buttons if this user may take it now. */
export const useFirstSteps = ({ students, teachers, courses }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const mayAdminister = useCan('administer');
  const [addFields, isAdding] = useAddTrainingFields();
  // From the first student on, it is To do that asks for the key.
  const asksForKey = mayAdminister && students === 0;
  const { data: backups } = useRead('/backups', {}, { enabled: asksForKey });
  const { data: clerks } = useRead('/users', { role: 'clerk', pageSize: 1 }, { enabled: mayAdminister });

  const link = (label, path) => ({ label: t(label), onPress: () => router.push(path) });
  const step = (name, isDone, actions, hint = `dashboard.start.${name}Hint`) => ({
    title: t(`dashboard.start.${name}`),
    hint: t(hint),
    isDone,
    actions,
  });
  const listStep = (name, hasItems, actions) => {
    const isDone = students > 0 || hasItems;
    return mayAdminister ? step(name, isDone, actions) : step(name, isDone, null, 'dashboard.start.askAdministrator');
  };

  const lists = [
    listStep('places', hasVillages(reference), [
      link('dashboard.start.addPlaces', '/settings/regions'),
      link('actions.import', '/import/places'),
    ]),
    listStep('specialties', reference.specialties.length > 0, [
      { label: t('dashboard.start.addFields'), loading: isAdding, onPress: addFields },
    ]),
  ];
  const afterLists = (...actions) => lists.every(({ isDone }) => isDone) && actions;
  const addStudents = afterLists(link('students.add', '/students/new'), link('actions.import', '/import/students'));

  return [
    ...lists,
    asksForKey && {
      title: t('recoveryKey.title'),
      hint: t('recoveryKey.stepHint'),
      isDone: backups?.encrypted,
      actions: [link('recoveryKey.off.action', '/settings/backups')],
    },
    step('student', students > 0, addStudents, 'students.emptyHint'),
    step('teacher', teachers > 0, afterLists(link('teachers.add', '/teachers/new'))),
    step('course', courses.active + courses.archived > 0, afterLists(link('courses.add', '/courses/new'))),
    mayAdminister && clerks && step('clerk', clerks.total > 0, [link('users.add', '/settings/users/new')]),
  ].filter(Boolean);
};
