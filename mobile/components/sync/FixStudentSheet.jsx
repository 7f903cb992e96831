import { useEffect } from 'react';
import { showFaults, useSubmit } from '../../hooks/useSubmit';
import { confirmDiscard } from '../../stores/confirmDiscard';
import { createAgain, edit } from '../../stores/reviewStore';
import StudentFields from '../students/StudentFields';
import { useStudentEditor } from '../students/useStudentEditor';
import { Button, Form, Notice, Sheet, useLanguage } from '../ui';
import { announceSent } from './announceSent';
import { describeObjection } from './describeWrite';

// The student form, opened on a held registration or edit with the server's objection on its field.
const FixStudentSheet = ({ reviewCase, title, onClose }) => {
  const { t } = useLanguage();
  const { refusal } = reviewCase.cause;
  const { form } = useStudentEditor({ record: reviewCase.values });
  const { isDirty } = form.formState;
  const fixStudent = reviewCase.decisions.includes('createAgain') ? createAgain : edit;
  const [submit, busy] = useSubmit(form, (values) => fixStudent(reviewCase, values).then(announceSent).then(onClose));

  useEffect(() => {
    showFaults(form, refusal.fieldCodes);
  }, [form, refusal.fieldCodes]);

  return (
    <Sheet
      tall
      title={title}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label={t('actions.save')} loading={busy} onPress={submit} />}
    >
      <Form onSubmit={submit}>
        {refusal.fieldCodes && <Notice tone="warning" message={describeObjection(refusal)} />}
        <StudentFields form={form} studentId={reviewCase.cause.input.id} />
      </Form>
    </Sheet>
  );
};

export default FixStudentSheet;
