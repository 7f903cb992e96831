import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { Card, EmptyState, Rows, useLanguage } from '../ui';
import FirstStep from './FirstStep';
import { useFirstSteps } from './useFirstSteps';

// What a new register needs next. Once it has a student, only the steps that are left are shown, under the charts.
const FirstSteps = ({ figures }) => {
  const { t } = useLanguage();
  const mayEdit = useCan('edit');
  const steps = useFirstSteps(figures);
  const hasLists = Boolean(useReference().query.data);
  const isEmpty = figures.students === 0;
  const left = steps.filter(({ isDone }) => !isDone);

  if (!mayEdit && isEmpty) {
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
  if (!mayEdit || !hasLists || left.length === 0) return null;

  return (
    <Rows title={t('dashboard.start.title')}>
      {(isEmpty ? steps : left).map((step, index) => (
        <FirstStep key={step.title} number={index + 1} isNext={step === left[0]} {...step} />
      ))}
    </Rows>
  );
};

export default FirstSteps;
