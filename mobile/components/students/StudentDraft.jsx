import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useDraft } from '../../hooks/useDraft';
import { Notice, useLanguage } from '../ui';

// Keeps the half-filled form on the device, and says when it was brought back. Apart, so that only it is drawn on each key.
const StudentDraft = ({ control, studentId = 'new', newId, version, onStartOver }) => {
  const { t } = useLanguage();
  const { isDirty, defaultValues } = useFormState({ control });
  const values = useWatch({ control });
  const [isRestored, setRestored] = useState(false);
  const [wasDirty, setWasDirty] = useState(isDirty);

  if (wasDirty !== isDirty) {
    setWasDirty(isDirty);
    if (!isDirty) setRestored(false);
  }

  useDraft(`student:${studentId}`, {
    isDirty,
    value: { values, opened: defaultValues, updatedAt: version.updatedAt, newId },
    onRestore: (draft) => {
      version.reopen(draft);
      setRestored(true);
    },
  });

  return (
    isRestored && (
      <Notice message={t('students.draftRestored')} action={{ label: t('students.startOver'), onPress: onStartOver }} />
    )
  );
};

export default StudentDraft;
