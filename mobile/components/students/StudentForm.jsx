import { router } from 'expo-router';
import { useState } from 'react';
import { useSubmit } from '../../hooks/useSubmit';
import { newId, save } from '../../stores/register';
import { recordSaver } from '../records/recordSaver';
import UpdatedElsewhere from '../records/UpdatedElsewhere';
import { useOpenedVersion } from '../records/useOpenedVersion';
import { Button, Form, notify, Screen, useLanguage, useLeaveGuard } from '../ui';
import MissingLists from './MissingLists';
import SaveButtons from './SaveButtons';
import StudentDraft from './StudentDraft';
import StudentFields from './StudentFields';
import { toFormValues, useStudentForm } from './useStudentForm';

const saveStudent = recordSaver('/students/:id', {
  create: (student) => save('createStudent', student),
  update: (student) => save('updateStudent', student),
});

// The screen that edits `student`, or without one, registers people one after another.
const StudentForm = ({ student }) => {
  const { t } = useLanguage();
  const form = useStudentForm(student);
  const version = useOpenedVersion(form, student, toFormValues);
  const leave = useLeaveGuard(form.formState.isDirty);
  const [id, setId] = useState(student?.id ?? newId);
  const [isSeries, setSeries] = useState(false);

  const openOn = (record) => version.reopen({ opened: toFormValues(record), updatedAt: record?.updatedAt });

  const startNext = ({ villageId, cooperativeId, specialtyId }) => {
    openOn({ villageId, cooperativeId, specialtyId });
    setId(newId());
    form.setFocus('fullName');
  };

  const [submit, busy] = useSubmit(form, async (values, addsAnother) => {
    try {
      const { queued } = await saveStudent({ ...values, id, updatedAt: version.updatedAt });
      const saved = student ? 'shell.saved' : `students.registered.${values.gender}`;
      notify.success(t(queued ? 'students.savedOnDevice' : saved, { name: values.fullName }));
      if (addsAnother) startNext(values);
      else leave(() => router[student ? 'dismissTo' : 'replace'](`/students/${id}`));
    } catch (error) {
      if (error.held) leave(() => router.replace('/review'));
      else if (error.current) version.catchUp(error.current);
      throw error;
    }
  });

  const finish = (addsAnother = isSeries) => {
    setSeries(addsAnother);
    submit(addsAnother);
  };

  return (
    <Screen
      title={t(student ? 'students.editTitle' : 'students.newTitle')}
      back={student ? `/students/${id}` : '/students'}
      width="form"
      footer={
        student ? (
          <Button label={t('actions.save')} loading={busy} onPress={finish} />
        ) : (
          <SaveButtons isSeries={isSeries} busy={busy} onSave={finish} />
        )
      }
    >
      <MissingLists />
      <StudentDraft
        control={form.control}
        studentId={student?.id}
        newId={student ? undefined : id}
        version={version}
        onStartOver={() => openOn(student)}
      />
      <UpdatedElsewhere theirs={version.theirs} />
      <Form onSubmit={finish}>
        <StudentFields form={form} autoFocus={!student} studentId={id} />
      </Form>
    </Screen>
  );
};

export default StudentForm;
