import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { teacherSchema } from '../../../common/rules/teachers.js';
import { useReference } from '../../hooks/useReference';
import { useSubmit } from '../../hooks/useSubmit';
import { newId, send } from '../../stores/register';
import { referenceOptions } from '../places/referenceOptions';
import { recordSaver } from '../records/recordSaver';
import UpdatedElsewhere from '../records/UpdatedElsewhere';
import { useOpenedVersion } from '../records/useOpenedVersion';
import { genderOptions } from '../students/genderOptions';
import {
  Button,
  ChoiceField,
  Columns,
  Form,
  FormField,
  MultiSelectField,
  notify,
  Screen,
  useLanguage,
  useLeaveGuard,
} from '../ui';
import { roleOptions } from './roleOptions';

const toFormValues = (teacher = {}) => ({
  name: teacher.name ?? '',
  gender: teacher.gender ?? null,
  role: teacher.role ?? 'teacher',
  phone: teacher.phone ?? '',
  specialtyIds: teacher.specialtyIds ?? [],
  qualifications: teacher.qualifications?.join('\n') ?? '',
});

// Without `active`, whose default would bring an inactive teacher back at each edit.
const resolver = yupResolver(teacherSchema.omit(['active']));

const saveTeacher = recordSaver('/teachers/:id', {
  create: (teacher) => send('post', '/teachers', teacher),
  update: (teacher) => send('put', `/teachers/${teacher.id}`, teacher),
});

// The screen that edits `teacher`, or without one, adds a teacher.
const TeacherForm = ({ teacher }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const form = useForm({ defaultValues: toFormValues(teacher), resolver });
  const version = useOpenedVersion(form, teacher, toFormValues);
  const leave = useLeaveGuard(form.formState.isDirty);
  const [id] = useState(teacher?.id ?? newId);
  const { control } = form;

  const [save, busy] = useSubmit(form, async (values) => {
    try {
      await saveTeacher({ ...values, id, updatedAt: version.updatedAt });
    } catch (error) {
      if (error.current) version.catchUp(error.current);
      throw error;
    }
    notify.success(t('shell.saved'));
    leave(() => router[teacher ? 'dismissTo' : 'replace'](`/teachers/${id}`));
  });

  return (
    <Screen
      title={t(teacher ? 'teachers.editTitle' : 'teachers.newTitle')}
      back={teacher ? `/teachers/${id}` : '/teachers'}
      width="form"
      footer={<Button label={t('actions.save')} loading={busy} onPress={save} />}
    >
      <UpdatedElsewhere theirs={version.theirs} />
      <Form onSubmit={save}>
        <FormField
          control={control}
          name="name"
          label={t('field.fullName')}
          autoFocus={!teacher}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
        <Columns
          start={
            <FormField
              control={control}
              name="gender"
              as={ChoiceField}
              label={t('field.gender')}
              options={genderOptions(t)}
            />
          }
          end={
            <FormField
              control={control}
              name="role"
              as={ChoiceField}
              label={t('field.role')}
              options={roleOptions(t)}
            />
          }
        />
        <FormField control={control} name="phone" label={t('field.phone')} optional keypad="tel" autoComplete="off" />
        <FormField
          control={control}
          name="specialtyIds"
          as={MultiSelectField}
          label={t('field.specialties')}
          optional
          options={referenceOptions(reference, reference.specialties)}
        />
        <FormField
          control={control}
          name="qualifications"
          label={t('field.qualifications')}
          hint={t('teachers.qualificationsHint')}
          optional
          multiline
        />
      </Form>
    </Screen>
  );
};

export default TeacherForm;
