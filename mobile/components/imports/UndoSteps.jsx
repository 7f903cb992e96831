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
  const noteOf = ({ what, enrolled, courseTitle }) => {
    if (courseTitle) return t('imports.undo.what.enrollment', { title: courseTitle });
    return (what === 'change' || enrolled) && t(`imports.undo.what.${enrolled ? 'enrolled' : what}`);
  };
  const renderStep = ({ table, id, courseId, name, reason, ...step }) => (
    <ActionRow
      key={`${step.what} ${id} ${courseId}`}
      title={name}
      note={table === 'courses' ? t('field.course') : noteOf(step)}
      end={reason && <Badge label={t(`imports.undo.${reason}`)} />}
      onPress={onLeave && table === 'students' ? () => open(id) : undefined}
    />
  );

  return <LongRows {...card} items={steps} renderItem={renderStep} />;
};

export default UndoSteps;
