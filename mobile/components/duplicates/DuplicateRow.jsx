import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { send } from '../../stores/register';
import { ActionRow, confirm, notify, useAction, useLanguage } from '../ui';
import { openComparison } from './openComparison';
import OtherRecordSheet from './OtherRecordSheet';

// For a student who has a second record: an administrator goes on to merge the two, and a clerk flags them.
const DuplicateRow = ({ student }) => {
  const { t } = useLanguage();
  const mayMerge = useCan('administer');
  const [isOpen, setOpen] = useState(false);
  const title = t(mayMerge ? 'duplicates.mergeWith' : 'duplicates.flag');

  const compare = (other) => {
    setOpen(false);
    openComparison(student.id, other.id);
  };

  const [flag] = useAction(async (other) => {
    const message = t('duplicates.flagMessage', { name: student.fullName, other: other.fullName });
    if (!(await confirm({ title: t('duplicates.flagQuestion'), message, confirmLabel: t('duplicates.flagBoth') })))
      return;
    await send('post', `/duplicates/${student.id}/${other.id}/flag`);
    setOpen(false);
    notify.success(t('duplicates.flagSent'));
  });

  return (
    <>
      <ActionRow icon={mayMerge ? 'git-merge-outline' : 'flag-outline'} title={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <OtherRecordSheet
          student={student}
          title={title}
          onPick={mayMerge ? compare : flag}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DuplicateRow;
