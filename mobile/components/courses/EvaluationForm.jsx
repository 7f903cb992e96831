import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { Button, EmptyState, notify, Screen, useAction, useLanguage, useLeaveGuard } from '../ui';
import EvaluationCard from './EvaluationCard';

// A score and a comment for each of a course's teachers, as they were when the form opened.
const EvaluationForm = ({ frame, course }) => {
  const { t } = useLanguage();
  const [staff] = useState(course.staff);
  const [savers] = useState(() => new Map());
  const [dirty, setDirty] = useState({});
  const noteDirty = useCallback((id, isDirty) => setDirty((others) => ({ ...others, [id]: isDirty })), []);
  // A teacher left untouched needs no score.
  const changed = staff.filter(({ teacherId }) => dirty[teacherId]);
  const leave = useLeaveGuard(changed.length > 0);

  const [submit, isSaving] = useAction(async () => {
    let held;
    for (const { teacherId } of changed) {
      const saved = await savers.get(teacherId)();
      if (!saved) return;
      held ??= saved.held;
    }
    if (held) notify.failure(held);
    else if (changed.length > 0) notify.success(t('shell.saved'));
    leave(() => router.dismissTo(frame.back));
  });

  return (
    <Screen
      {...frame}
      subtitle={course.title}
      footer={staff.length > 0 && <Button label={t('actions.save')} loading={isSaving} onPress={submit} />}
    >
      {staff.length === 0 && <EmptyState icon="school-outline" title={t('courses.staff.empty')} />}
      {staff.map((member) => (
        <EvaluationCard
          key={member.teacherId}
          ref={(save) => void savers.set(member.teacherId, save)}
          courseId={course.id}
          member={member}
          onDirty={noteDirty}
        />
      ))}
    </Screen>
  );
};

export default EvaluationForm;
