import { router } from 'expo-router';
import { ActionRow, Badge, useLanguage } from '../ui';
import LongRows from './LongRows';

// What undoing an import takes back, or has to leave and why. With `onLeave`, a student's line opens their page.
const UndoSteps = ({ steps, onLeave, ...card }) => {
  const { t } = useLanguage();
  if (steps.length === 0) return null;

  const open = (id) => {
    onLeave();
    router.push(`/students/${id}`);
  };
  const renderStep = ({ what, table, id, name, reason, enrolled }) => (
    <ActionRow
      key={`${what} ${id}`}
      title={name}
      note={(what !== 'record' || enrolled) && t(`imports.undo.what.${enrolled ? 'enrolled' : what}`)}
      end={reason && <Badge label={t(`imports.undo.${reason}`)} />}
      onPress={onLeave && table === 'students' ? () => open(id) : undefined}
    />
  );

  return <LongRows {...card} items={steps} renderItem={renderStep} />;
};

export default UndoSteps;
