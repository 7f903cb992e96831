import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { courseSchema } from '../../../common/rules/courses.js';
import { useSubmit } from '../../hooks/useSubmit';
import { newId, send } from '../../stores/register';
import { useSync } from '../../stores/syncStore';
import { recordSaver } from '../records/recordSaver';
import { useOpenedVersion } from '../records/useOpenedVersion';
import { Button, Form, Notice, notify, Screen, useLanguage, useLeaveGuard } from '../ui';
import { goBack } from '../ui/screen/goBack';
import CourseFields from './CourseFields';

const BLANK = { ...courseSchema.getDefault(), title: '', kind: 'training' };

const toFormValues = (course = BLANK) => ({
  ...Object.fromEntries(Object.keys(BLANK).map((name) => [name, course[name]])),
  capacity: String(course.capacity ?? ''),
});

const saveCourse = recordSaver('/courses/:id', {
  create: (course) => send('post', '/courses', course),
  update: (course) => send('put', `/courses/${course.id}`, course),
});

// The form of a new course, or of `course` as it was when the form opened.
const CourseForm = ({ frame, course }) => {
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  const [id] = useState(course?.id ?? newId);
  const [staff, setStaff] = useState(course?.staff);
  const form = useForm({ defaultValues: toFormValues(course), resolver: yupResolver(courseSchema) });
  const { updatedAt, theirs, catchUp } = useOpenedVersion(form, course, toFormValues);
  const leave = useLeaveGuard(form.formState.isDirty);

  const [submit, isSaving] = useSubmit(form, async (values) => {
    try {
      await saveCourse({ ...values, id, updatedAt });
      notify.success(t('shell.saved'));
      leave(() => (course ? goBack(frame.back) : router.replace(`/courses/${id}`)));
    } catch (error) {
      if (error.current) {
        catchUp(error.current);
        setStaff(error.current.staff);
      }
      throw error;
    }
  });

  return (
    <Screen {...frame} footer={<Button label={t('actions.save')} loading={isSaving} onPress={submit} />}>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('courses.form.needsConnection')} />}
      {theirs && <Notice tone="warning" title={t('errors.updated_elsewhere')} message={t('staleForm.message')} />}
      <Form onSubmit={submit}>
        <CourseFields form={form} staff={staff} theirs={theirs ?? {}} autoFocus={!course} />
      </Form>
    </Screen>
  );
};

export default CourseForm;
