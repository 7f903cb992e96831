import { useEffect } from 'react';
import { useSubmit } from '../../hooks/useSubmit';
import { confirmDiscard } from '../../stores/confirmDiscard';
import { fixStudent } from '../../stores/reviewStore';
import StudentFields from '../students/StudentFields';
import { useStudentForm } from '../students/useStudentForm';
import { Button, Form, Sheet, useLanguage } from '../ui';
import { announceSent } from './announceSent';

// The student form, opened on a held registration or edit with the server's objection on its field.
const FixStudentSheet = ({ reviewCase, title, onClose }) => {
  const { t } = useLanguage();
  const { input, refusal } = reviewCase.cause;
  const form = useStudentForm(input);
  const { isDirty } = form.formState;
  const [submit, busy] = useSubmit(form, (values) => fixStudent(reviewCase, values).then(announceSent).then(onClose));

  useEffect(() => {
    for (const [field, code] of Object.entries(refusal.fieldCodes ?? {})) form.setError(field, { message: code });
  }, [form, refusal.fieldCodes]);

  return (
    <Sheet
      tall
      title={title}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label={t('actions.save')} loading={busy} onPress={submit} />}
    >
      <Form onSubmit={submit}>
        <StudentFields form={form} />
      </Form>
    </Sheet>
  );
};

export default FixStudentSheet;
