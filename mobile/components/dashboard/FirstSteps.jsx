import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { hasVillages } from '../places/villageSearch';
import useAddTrainingFields from '../reference/useAddTrainingFields';
import { Card, EmptyState, Rows, useLanguage } from '../ui';
import FirstStep from './FirstStep';

// What an empty register needs next, with buttons for the steps that this user may take.
const FirstSteps = () => {
  const { t } = useLanguage();
  const reference = useReference();
  const mayEdit = useCan('edit');
  const mayAdminister = useCan('administer');
  const [addFields, isAdding] = useAddTrainingFields();
  const { data: backups } = useRead('/backups', {}, { enabled: mayAdminister });

  if (!mayEdit) {
    return (
      <Card>
        <EmptyState
          icon="stats-chart-outline"
          title={t('students.emptyForViewer')}
          message={t('dashboard.start.forViewer')}
        />
      </Card>
    );
  }

  const link = (label, path) => ({ label: t(label), onPress: () => router.push(path) });
  const listStep = (name, isDone, actions) => ({
    title: t(`dashboard.start.${name}`),
    hint: t(`dashboard.start.${mayAdminister ? `${name}Hint` : 'askAdministrator'}`),
    isDone,
    actions: mayAdminister && actions,
  });
  const lists = [
    listStep('places', hasVillages(reference), [
      link('dashboard.start.addPlaces', '/settings/regions'),
      link('actions.import', '/import/places'),
    ]),
    listStep('specialties', reference.specialties.length > 0, [
      { label: t('dashboard.start.addFields'), loading: isAdding, onPress: addFields },
    ]),
  ];
  const keyStep = {
    title: t('recoveryKey.title'),
    hint: t('recoveryKey.stepHint'),
    isDone: backups?.encrypted,
    actions: [link('recoveryKey.off.action', '/settings/backups')],
  };
  // The guide goes with the first student, so that step comes last.
  const steps = [
    ...lists,
    ...(mayAdminister ? [keyStep] : []),
    {
      title: t('dashboard.start.student'),
      hint: t('students.emptyHint'),
      actions: lists.every(({ isDone }) => isDone) && [
        link('students.add', '/students/new'),
        link('actions.import', '/import/students'),
      ],
    },
  ];
  const next = steps.find(({ isDone }) => !isDone);

  return (
    <Rows title={t('dashboard.start.title')}>
      {steps.map((step, index) => (
        <FirstStep key={step.title} number={index + 1} isNext={step === next} {...step} />
      ))}
    </Rows>
  );
};

export default FirstSteps;
