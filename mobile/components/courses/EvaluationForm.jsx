import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { evaluationSchema } from '../../../common/rules/teachers.js';
import { useSubmit } from '../../hooks/useSubmit';
import { save } from '../../stores/register';
import { Button, EmptyState, notify, Screen, useLanguage, useLeaveGuard } from '../ui';
import EvaluationCard from './EvaluationCard';

const valuesOf = (evaluation) => ({
  score: evaluation?.score ?? null,
  comment: evaluation?.comment ?? '',
  updatedAt: evaluation?.updatedAt ?? null,
});

const changedIds = (typed, saved) =>
  Object.keys(saved).filter((id) => typed[id].score !== saved[id].score || typed[id].comment !== saved[id].comment);

// A teacher left untouched needs no score.
const checkChanged = (typed, { saved }, options) => {
  const schemas = changedIds(typed, saved).map((id) => [id, evaluationSchema]);
  return yupResolver(object(Object.fromEntries(schemas)))(typed, {}, options);
};

// A score and a comment for each of a course's teachers, as they were when the form opened.
const EvaluationForm = ({ frame, course }) => {
  const { t } = useLanguage();
  const [staff] = useState(course.staff);
  const [saved, setSaved] = useState(() =>
    Object.fromEntries(staff.map((member) => [member.teacherId, valuesOf(member.evaluation)])),
  );
  const [clashes, setClashes] = useState({});
  const form = useForm({ defaultValues: saved, context: { saved }, resolver: checkChanged });
  const leave = useLeaveGuard(form.formState.isDirty);

  /** Gives the refusal if the evaluation now waits under review. */
  const saveOne = async (teacherId, evaluation) => {
    const typed = { ...form.getValues(teacherId) };
    let held;
    try {
      await save('saveEvaluation', { courseId: course.id, teacherId, ...evaluation });
    } catch (error) {
      if (!error.held && error.code === 'updated_elsewhere') {
        form.setValue(`${teacherId}.updatedAt`, valuesOf(error.current).updatedAt);
        setClashes((others) => ({ ...others, [teacherId]: error.current }));
      }
      if (!error.held) throw error;
      held = error;
    }
    setSaved((others) => ({ ...others, [teacherId]: typed }));
    return held;
  };

  const [submit, isSaving] = useSubmit(form, async (values) => {
    const ids = changedIds(form.getValues(), saved);
    let held;
    for (const id of ids) held = (await saveOne(id, values[id])) ?? held;
    if (held) notify.failure(held);
    else if (ids.length > 0) notify.success(t('shell.saved'));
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
          control={form.control}
          member={member}
          clash={clashes[member.teacherId]}
        />
      ))}
    </Screen>
  );
};

export default EvaluationForm;
